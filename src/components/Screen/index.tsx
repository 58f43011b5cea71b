import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {
  useContext,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ScreenHeader, type ScreenHeaderProps} from 'components/ScreenHeader';
import {useFocusedInputScroll} from 'hooks/useFocusedInputScroll';
import {colors, sizes, spacing} from 'theme/tokens';

interface Props extends ScreenHeaderProps {
  /** False for a screen that fills the height or contains its own list. */
  isScrollable?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
  /** The main actions, fixed above the keyboard, tab bar or home indicator. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: safe areas, header, content and footer. */
export function Screen({
  isScrollable = true,
  scrollRef: parentScrollRef,
  footer,
  children,
  ...headerProps
}: Props): ReactElement {
  const ownScrollRef = useRef<ScrollView>(null);
  const scrollRef = parentScrollRef ?? ownScrollRef;
  useFocusedInputScroll(scrollRef);
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaPadding = {
    paddingTop: insets.top + spacing.xs,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.screen, safeAreaPadding]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.column, styles.header]}>
          <ScreenHeader {...headerProps} />
        </View>
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.scrollContent]}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill]}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.column, styles.footer]}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  fill: {flex: 1},
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  header: {paddingBottom: spacing.sm},
  scrollContent: {flexGrow: 1, paddingBottom: spacing.md},
  footer: {gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm},
});

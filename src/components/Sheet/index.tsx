import {useEffect, useRef, type ReactElement, type ReactNode} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from 'components/IconButton';
import {Row, Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {ToastHost} from 'components/Toast';
import {useFocusedInputScroll} from 'hooks/useFocusedInputScroll';
import {useTranslation} from 'i18n/useTranslation';
import {colors, radii, sizes, spacing} from 'theme/tokens';

const MAX_TITLE_SCALE = 1.6;

interface Props {
  title: string;
  onDismiss(): void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal bottom sheet that is open while it is mounted. */
export function Sheet({
  title,
  onDismiss,
  footer,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  useFocusedInputScroll(scrollRef);
  // KeyboardAvoidingView does not avoid a keyboard that is open when it mounts.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onDismiss}>
      <GestureHandlerRootView style={styles.backdrop}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View
            style={[styles.fill, {minHeight: insets.top + spacing.lg}]}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onDismiss}
          />
          <View
            onAccessibilityEscape={onDismiss}
            style={[styles.sheet, {paddingBottom: insets.bottom + spacing.md}]}>
            <Row style={styles.header}>
              <Text
                variant="title"
                role="heading"
                maxScale={MAX_TITLE_SCALE}
                style={styles.fill}>
                {title}
              </Text>
              <IconButton
                icon="close"
                accessibilityLabel={t('common.close')}
                onPress={onDismiss}
              />
            </Row>
            <ScrollView
              ref={scrollRef}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            {footer ? (
              <Stack gap="xs" style={styles.footer}>
                {footer}
              </Stack>
            ) : null}
          </View>
        </KeyboardAvoidingView>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  backdrop: {flex: 1, backgroundColor: colors.backdrop},
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radii.header,
    borderTopRightRadius: radii.header,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  header: {padding: spacing.xs, paddingLeft: spacing.md},
  content: {gap: spacing.sm, paddingHorizontal: spacing.md},
  footer: {paddingHorizontal: spacing.md, paddingTop: spacing.md},
});

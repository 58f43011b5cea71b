import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useTranslation} from 'i18n/useTranslation';
import {colors, radii, sizes, spacing} from 'theme/tokens';
import type {TabParams} from './routes';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Home: 'home-variant',
  Solve: 'crosshairs',
  Practice: 'dumbbell',
  Progress: 'chart-line',
  History: 'history',
};

/** Five labels fit a 320-point screen in every language up to this scale. */
const MAX_LABEL_SCALE = 1.05;

/** iOS has no trait for `tab`, so VoiceOver would read a tab as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const label = t(`common.tabs.${name}`);
          const isSelected = index === state.index;
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              aria-selected={isSelected}
              accessibilityLabel={label}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => {
                // `useScrollToTop` listens for this event.
                navigation.emit({
                  type: 'tabPress',
                  target: route.key,
                  canPreventDefault: true,
                });
                navigation.navigate(name);
              }}
              style={styles.tab}>
              <View style={[styles.indicator, isSelected && styles.selected]}>
                <Icon
                  name={TAB_ICONS[name]}
                  color={isSelected ? colors.accentText : colors.textSecondary}
                />
              </View>
              <Text
                variant="caption"
                weight="bold"
                tone={isSelected ? 'accent' : 'secondary'}
                maxScale={MAX_LABEL_SCALE}
                numberOfLines={1}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
    backgroundColor: colors.bar,
  },
  tabs: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    flexDirection: 'row',
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 1,
    paddingVertical: spacing.xxs + 1,
    borderRadius: radii.control,
  },
  indicator: {
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: 2,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  selected: {backgroundColor: colors.accentTint},
});

import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme/tokens';

export const styles = StyleSheet.create({
  flexibleText: {flex: 1},
  shrinkingText: {flexShrink: 1},
  labels: {columnGap: spacing.xs},
  stackedLabels: {
    flexDirection: 'column',
    flexWrap: 'nowrap',
    alignItems: 'stretch',
  },
  percent: {minWidth: 40},
  tile: {
    flexGrow: 1,
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
  goalRow: {
    gap: spacing.xxs,
    marginHorizontal: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.control,
  },
});

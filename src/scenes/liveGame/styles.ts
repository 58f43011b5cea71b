import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme/tokens';

export const styles = StyleSheet.create({
  panels: {flexGrow: 1},
  panel: {
    padding: spacing.sm,
    borderRadius: radii.header,
    borderWidth: 2,
    backgroundColor: colors.card,
  },
  pointsArea: {flexGrow: 1},
  statisticLabel: {flexShrink: 1},
  pointButton: {
    flex: 3,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
  },
  turnButton: {
    flex: 2,
    flexDirection: 'column',
    gap: spacing.xxs,
    borderRadius: radii.card,
  },
  sheetCell: {flex: 1, paddingVertical: 2},
  sheetBall: {width: 14, height: 14, borderRadius: radii.pill},
  sheetLeading: {width: spacing.lg},
});

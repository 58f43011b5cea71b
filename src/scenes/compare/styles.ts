import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme/tokens';

export const styles = StyleSheet.create({
  table: {gap: 0, padding: spacing.xxs},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  stackedRow: {
    flexDirection: 'column',
    alignItems: 'stretch',
    paddingVertical: spacing.xs,
  },
  selectedRow: {
    borderColor: colors.accentFill,
    backgroundColor: colors.accentTint,
  },
  nameCell: {flex: 1},
  numberCell: {width: '15%'},
  statusCell: {width: '19%', alignItems: 'flex-end'},
});

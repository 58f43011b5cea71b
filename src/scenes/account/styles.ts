import {StyleSheet} from 'react-native';
import {colors, spacing} from 'theme/tokens';

export const styles = StyleSheet.create({
  accountCard: {gap: spacing.xxs, paddingBottom: spacing.xs},
  offerCard: {paddingVertical: spacing.xxs, paddingRight: spacing.xxs},
  divider: {
    height: 1,
    backgroundColor: colors.cardBorder,
  },
  offerRow: {flex: 1, marginRight: 0},
});

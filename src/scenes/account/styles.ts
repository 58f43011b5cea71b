import {StyleSheet} from 'react-native';
import {colors, spacing} from 'theme/tokens';

export const styles = StyleSheet.create({
  listCard: {gap: 0, padding: spacing.xxs},
  identity: {padding: spacing.sm},
  divider: {
    height: 1,
    marginHorizontal: spacing.sm,
    marginVertical: spacing.xxs,
    backgroundColor: colors.cardBorder,
  },
  flexible: {flex: 1},
});

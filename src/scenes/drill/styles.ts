import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme/tokens';

export const styles = StyleSheet.create({
  shrinking: {flexShrink: 1},
  attempt: {
    flex: 1,
    maxWidth: 36,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  madeAttempt: {backgroundColor: colors.successTint},
  missedAttempt: {backgroundColor: colors.accentTint},
  currentAttempt: {borderWidth: 2, borderColor: colors.text},
  controls: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
  missButton: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.raised,
  },
  ballDot: {width: 18, height: 18, borderRadius: radii.pill},
  starRing: {
    marginVertical: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.raised,
  },
});

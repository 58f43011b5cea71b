import {StyleSheet} from 'react-native';
import type {LiveGame, Side} from 'domain/liveGame/liveGame';
import {ballColors, colors, radii, spacing} from 'theme/tokens';

export function getBallColor(game: LiveGame, side: Side): string {
  return side === game.firstSide ? ballColors.white : ballColors.yellow;
}

export const styles = StyleSheet.create({
  panels: {flexGrow: 1, maxHeight: 460},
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

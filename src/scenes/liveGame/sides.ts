import type {TFunction} from 'i18next';
import type {LiveGame, Side} from 'domain/liveGame/liveGame';
import {ballColors} from 'theme/tokens';

export function getBallColor(game: LiveGame, side: Side): string {
  return side === game.firstSide ? ballColors.white : ballColors.yellow;
}

export function getSideNames(
  game: LiveGame,
  t: TFunction,
): Record<Side, string> {
  return {
    player: t('games.you'),
    opponent: game.opponent || t('games.opponent'),
  };
}

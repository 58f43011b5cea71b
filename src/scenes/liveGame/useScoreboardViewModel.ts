import type {UnknownAction} from '@reduxjs/toolkit';
import {useAppDispatch} from 'data/hooks';
import {
  addLivePoint,
  clearLiveGame,
  endLiveTurn,
  undoLiveAction,
} from 'data/liveGame/slice';
import {
  getScoreboard,
  SIDES,
  type LiveGame,
  type Scoreboard,
  type Side,
} from 'domain/liveGame/liveGame';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useKeepAwake} from 'hooks/useKeepAwake';
import {useTranslation} from 'i18n/useTranslation';
import {useAppNavigation} from 'navigation/routes';
import {useServices} from 'services/ServicesContext';
import {getSideNames} from './sides';

interface ScoreboardViewModel {
  board: Scoreboard;
  names: Record<Side, string>;
  /** Null until a side has reached its target. */
  targetText: string | null;
  addPoint(): void;
  endTurn(): void;
  undoAction(): void;
  finishGame(): void;
  discardGame(): void;
}

export function useScoreboardViewModel(game: LiveGame): ScoreboardViewModel {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {haptics} = useServices();
  useKeepAwake();

  const board = getScoreboard(game);
  const names = getSideNames(game, t);
  const finishedNames = SIDES.filter(
    side => board.scores[side].hasReachedTarget,
  ).map(side => names[side]);
  const targetText =
    finishedNames.length > 0
      ? t('games.live.targetReached', {name: finishedNames.join(', ')})
      : null;

  useAnnouncement(
    [
      names[board.activeSide],
      t('games.pointCount', {count: board.scores[board.activeSide].points}),
      t('games.live.currentRun', {run: board.currentRun}),
      targetText,
    ]
      .filter(Boolean)
      .join(', '),
  );

  function dispatchWithFeedback(action: UnknownAction): void {
    haptics.trigger('selection');
    dispatch(action);
  }

  return {
    board,
    names,
    targetText,
    addPoint: () => dispatchWithFeedback(addLivePoint()),
    endTurn: () => dispatchWithFeedback(endLiveTurn()),
    undoAction: () => dispatchWithFeedback(undoLiveAction()),
    finishGame: () => navigation.navigate('GameForm', {isLiveGame: true}),
    discardGame() {
      navigation.pop();
      dispatch(clearLiveGame());
    },
  };
}

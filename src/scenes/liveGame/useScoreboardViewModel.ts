import type {UnknownAction} from '@reduxjs/toolkit';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {useAppDispatch} from 'data/hooks';
import {
  addLivePoint,
  clearLiveGame,
  endLiveTurn,
  undoLiveAction,
} from 'data/liveGame/slice';
import {
  getScoreboard,
  type LiveGame,
  type Scoreboard,
  type Side,
} from 'domain/liveGame/liveGame';
import {useKeepAwake} from 'hooks/useKeepAwake';
import {useAppNavigation} from 'navigation/routes';
import {useServices} from 'services/ServicesContext';
import {getSideNames} from './sides';

interface ScoreboardViewModel {
  board: Scoreboard;
  names: Record<Side, string>;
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
  const announcement = [
    names[board.activeSide],
    t('games.pointCount', {count: board.scores[board.activeSide].points}),
    t('games.live.currentRun', {run: board.currentRun}),
  ].join(', ');
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  function dispatchWithFeedback(action: UnknownAction): void {
    haptics.trigger('selection');
    dispatch(action);
  }

  return {
    board,
    names,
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

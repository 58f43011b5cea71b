import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {
  getPositionTallies,
  getSystemStatistics,
  mergeStatistics,
} from 'domain/progress/accuracy';
import {createAttemptIndex} from 'domain/progress/attemptIndex';
import {
  comparePractice,
  getRollingAverage,
  sortGames,
} from 'domain/progress/average';
import {evaluateGoals} from 'domain/progress/goals';
import {findMissPatterns} from 'domain/progress/missPatterns';
import {listOpponents} from 'domain/progress/opponents';
import {getTrend, type Period} from 'domain/progress/trend';
import type {Attempt, Game} from 'domain/records/schemas';
import {createBatchSelector} from '../records/batches';
import {selectEntities} from '../records/selectors';
import type {RootState} from '../store';

function selectGames(state: RootState): readonly Game[] {
  return selectEntities(state, 'game');
}

function selectAttempts(state: RootState): readonly Attempt[] {
  return selectEntities(state, 'attempt');
}

const selectAttemptBatches = createSelector(
  [createBatchSelector('attempt'), createBatchSelector('drillResult')],
  (attemptBatches, resultBatches) => [...attemptBatches, ...resultBatches],
);
const getBatchStatistics = weakMapMemoize(getSystemStatistics);
const getBatchIndex = weakMapMemoize(createAttemptIndex);

/** Oldest first. */
const selectSortedGames = createSelector([selectGames], sortGames);

/** The average of the last 10 games, or null without a game. */
export const selectAverage = createSelector([selectSortedGames], games =>
  getRollingAverage(games),
);

export const selectOpponents = createSelector(
  [selectSortedGames],
  listOpponents,
);

export const selectTrend = createSelector(
  [
    selectSortedGames,
    (_state: RootState, period: Period) => period,
    (_state: RootState, _period: Period, today: string) => today,
  ],
  getTrend,
);

export const selectPracticeComparison = createSelector(
  [selectGames],
  comparePractice,
);

export const selectSystemStatistics = createSelector(
  [selectAttemptBatches],
  batches => mergeStatistics(batches.map(batch => getBatchStatistics(batch))),
);

export const selectMissPatterns = createSelector(
  [selectSystemStatistics],
  findMissPatterns,
);

export const selectPositionTallies = createSelector(
  [selectAttempts],
  getPositionTallies,
);

/** `today` is the local date as `yyyy-mm-dd`. */
export const selectGoalProgress = createSelector(
  [
    (state: RootState) => selectEntities(state, 'goal'),
    selectSortedGames,
    selectAttemptBatches,
    (_state: RootState, today: string) => today,
  ],
  (goals, sortedGames, batches, today) => {
    const attemptIndexes = goals.some(goal => goal.metric === 'systemAccuracy')
      ? batches.map(batch => getBatchIndex(batch))
      : [];
    return evaluateGoals(goals, {sortedGames, attemptIndexes}, today);
  },
);

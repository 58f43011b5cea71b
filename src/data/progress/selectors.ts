import {createSelector} from '@reduxjs/toolkit';
import {
  getPositionTallies,
  getSystemStatistics,
} from 'domain/progress/accuracy';
import {
  comparePractice,
  getRollingAverage,
  sortGames,
} from 'domain/progress/average';
import {evaluateGoals} from 'domain/progress/goals';
import {findMissPatterns} from 'domain/progress/missPatterns';
import {listOpponents} from 'domain/progress/opponents';
import {getTrend, type Period} from 'domain/progress/trend';
import type {Attempt, DrillResult, Game} from 'domain/records/schemas';
import {selectEntities} from '../records/selectors';
import type {RootState} from '../store';

function selectGames(state: RootState): readonly Game[] {
  return selectEntities(state, 'game');
}

function selectAttempts(state: RootState): readonly Attempt[] {
  return selectEntities(state, 'attempt');
}

function selectDrillResults(state: RootState): readonly DrillResult[] {
  return selectEntities(state, 'drillResult');
}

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
  [selectAttempts, selectDrillResults],
  getSystemStatistics,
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
    selectAttempts,
    selectDrillResults,
    (_state: RootState, today: string) => today,
  ],
  (goals, sortedGames, attempts, drillResults, today) =>
    evaluateGoals(goals, {sortedGames, attempts, drillResults}, today),
);

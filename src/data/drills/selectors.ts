import {createSelector} from '@reduxjs/toolkit';
import {getUtcDate} from 'domain/daily/utcDate';
import {findDrill, type Drill} from 'domain/drills/catalogue';
import {createPlanItems, type PlanItem} from 'domain/drills/plan';
import {summarizeResults} from 'domain/drills/stars';
import {getWeekId, getWeeklyFocus} from 'domain/drills/weeklyFocus';
import {getCalendarDate} from 'domain/records/calendarDate';
import {
  selectAverage,
  selectGoalProgress,
  selectMissPatterns,
  selectSystemStatistics,
} from '../progress/selectors';
import {selectEntities} from '../records/selectors';
import type {RootState} from '../store';
import {selectAttemptsByDrillId, selectStartedPlan} from './slice';

export interface PlanEntry extends PlanItem {
  readonly drill: Drill;
  readonly isDone: boolean;
}

export interface Plan {
  readonly entries: readonly PlanEntry[];
  /** False while the plan still follows every new record. */
  readonly isStarted: boolean;
}

export const selectDrillSummaries = createSelector(
  [(state: RootState) => selectEntities(state, 'drillResult')],
  summarizeResults,
);

export const selectUnfinishedDrills = createSelector(
  [selectAttemptsByDrillId],
  attemptsByDrillId =>
    Object.keys(attemptsByDrillId).flatMap(id => findDrill(id) ?? []),
);

function createEntries(
  items: readonly PlanItem[],
  isItemDone: (item: PlanItem) => boolean,
): PlanEntry[] {
  return items.flatMap(item => {
    const drill = findDrill(item.drillId);
    return drill ? {...item, drill, isDone: isItemDone(item)} : [];
  });
}

/** Null if no plan was started this week, or if it is finished. */
const selectOngoingPlan = createSelector(
  [
    selectStartedPlan,
    selectDrillSummaries,
    (_state: RootState, now: Date) => getWeekId(getUtcDate(now)),
  ],
  (plan, summaries, weekId): Plan | null => {
    if (plan?.weekId !== weekId) {
      return null;
    }
    const entries = createEntries(
      plan.items,
      ({drillId}) =>
        (summaries.get(drillId)?.lastPlayedAt ?? '') >= plan.startedAt,
    );
    return entries.every(entry => entry.isDone)
      ? null
      : {entries, isStarted: true};
  },
);

const selectProposedPlan = createSelector(
  [
    selectSystemStatistics,
    selectMissPatterns,
    (state: RootState, now: Date) =>
      selectGoalProgress(state, getCalendarDate(now)),
    selectAverage,
    (_state: RootState, now: Date) => getWeeklyFocus(getUtcDate(now)),
    selectDrillSummaries,
  ],
  (
    statistics,
    missPatterns,
    goals,
    average,
    focusSystemId,
    summaries,
  ): Plan => {
    const items = createPlanItems({
      statistics,
      missPatterns,
      activeGoals: goals
        .filter(({status}) => status === 'active')
        .map(({goal}) => goal),
      average,
      focusSystemId,
      summaries,
    });
    return {entries: createEntries(items, () => false), isStarted: false};
  },
);

/** The plan always has an entry that is not done: a finished plan gives way to the next. */
export function selectPlan(state: RootState, now: Date): Plan {
  return selectOngoingPlan(state, now) ?? selectProposedPlan(state, now);
}

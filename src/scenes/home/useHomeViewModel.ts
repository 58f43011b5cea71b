import {selectPuzzleDate, selectStreak} from 'data/daily/selectors';
import {
  selectPlan,
  selectUnfinishedDrills,
  type PlanEntry,
} from 'data/drills/selectors';
import {useAppSelector} from 'data/hooks';
import {selectSystemStatistics} from 'data/progress/selectors';
import {selectEntityById} from 'data/records/selectors';
import {selectHasRecords} from 'data/sync/selectors';
import type {StreakSummary} from 'domain/daily/streak';
import {getUtcDate} from 'domain/daily/utcDate';
import type {Drill} from 'domain/drills/catalogue';
import {getWeeklyFocus} from 'domain/drills/weeklyFocus';
import type {DailyEntry} from 'domain/records/schemas';
import type {SystemId} from 'domain/systems/systemIds';
import {useCurrentMinute} from 'hooks/useCurrentMinute';
import {useFocusedSelector} from 'hooks/useFocusedSelector';

interface HomeViewModel {
  now: Date;
  isNewPlayer: boolean;
  streak: StreakSummary;
  puzzleDate: string;
  entry: DailyEntry | undefined;
  focusSystemId: SystemId;
  focusAccuracy: number | null;
  nextPlanEntry: PlanEntry | undefined;
  /** The most recently started unfinished drill, unless it is `nextPlanEntry`. */
  unfinishedDrill: Drill | undefined;
}

export function useHomeViewModel(): HomeViewModel {
  const now = useCurrentMinute();
  const today = getUtcDate(now);
  const puzzleDate = useAppSelector(state => selectPuzzleDate(state, today));
  const focusSystemId = getWeeklyFocus(today);
  const plan = useFocusedSelector(state => selectPlan(state, now));
  const nextPlanEntry = plan.entries.find(entry => !entry.isDone);
  return {
    now,
    isNewPlayer: !useAppSelector(selectHasRecords),
    streak: useFocusedSelector(state => selectStreak(state, today)),
    puzzleDate,
    entry: useFocusedSelector(state =>
      selectEntityById(state, 'dailyEntry', puzzleDate),
    ),
    focusSystemId,
    focusAccuracy: useFocusedSelector(
      state => selectSystemStatistics(state)[focusSystemId].accuracy,
    ),
    nextPlanEntry,
    unfinishedDrill: useAppSelector(selectUnfinishedDrills)
      .filter(drill => drill !== nextPlanEntry?.drill)
      .pop(),
  };
}

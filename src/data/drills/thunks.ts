import {getUtcDate} from 'domain/daily/utcDate';
import type {Drill} from 'domain/drills/catalogue';
import {
  countMade,
  listMisses,
  type AttemptOutcome,
} from 'domain/drills/session';
import {getStar} from 'domain/drills/stars';
import {getWeekId} from 'domain/drills/weeklyFocus';
import {LIMITS} from 'domain/records/limits';
import {deleteRecord, saveRecord} from '../records/thunks';
import type {AppThunk} from '../store';
import {selectDrillSummaries, selectPlan} from './selectors';
import {selectDrillAttempts, setDrillAttempts, setStartedPlan} from './slice';

export interface FinishedDrill {
  readonly resultId: string;
  readonly attempts: readonly AttemptOutcome[];
  /** The best before this result, or null on the first play. */
  readonly previousBestCount: number | null;
  /** True if this result completed the plan. */
  readonly isPlanFinished: boolean;
}

/** Stores the plan as it stands, so that the results of practice do not reorder it. */
function startPlan(now: Date): AppThunk {
  return (dispatch, getState) => {
    const {entries, isStarted} = selectPlan(getState(), now);
    if (!isStarted) {
      dispatch(
        setStartedPlan({
          weekId: getWeekId(getUtcDate(now)),
          startedAt: now.toISOString(),
          items: entries.map(({drillId, reason}) => ({drillId, reason})),
        }),
      );
    }
  };
}

/** Adds one attempt. The tenth saves the result and returns it. */
export function recordDrillAttempt(
  {id: drillId, systemId}: Drill,
  outcome: AttemptOutcome,
): AppThunk<FinishedDrill | null> {
  return (dispatch, getState, {clock}) => {
    const attempts = [...selectDrillAttempts(getState(), drillId), outcome];
    if (attempts.length < LIMITS.drillAttemptCount) {
      dispatch(setDrillAttempts({drillId, attempts}));
      return null;
    }
    const now = clock.getNow();
    const previous = selectDrillSummaries(getState()).get(drillId);
    const made = countMade(attempts);
    dispatch(startPlan(now));
    const resultId = dispatch(
      saveRecord('drillResult', {
        drillId,
        systemId,
        date: now.toISOString(),
        made,
        missTypes: listMisses(attempts),
        star: getStar(made),
      }),
    );
    dispatch(setDrillAttempts({drillId, attempts: []}));
    return {
      resultId,
      attempts,
      previousBestCount: previous?.bestMadeCount ?? null,
      isPlanFinished: !selectPlan(getState(), now).isStarted,
    };
  };
}

export function undoDrillAttempt({id: drillId}: Drill): AppThunk {
  return (dispatch, getState) => {
    const attempts = selectDrillAttempts(getState(), drillId).slice(0, -1);
    dispatch(setDrillAttempts({drillId, attempts}));
  };
}

/** Deletes a result and restores its first nine attempts. */
export function reopenDrill(
  {id: drillId}: Drill,
  {resultId, attempts}: FinishedDrill,
): AppThunk {
  return dispatch => {
    dispatch(deleteRecord('drillResult', resultId));
    dispatch(setDrillAttempts({drillId, attempts: attempts.slice(0, -1)}));
  };
}

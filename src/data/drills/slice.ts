import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DrillId} from 'domain/drills/catalogue';
import type {PlanItem} from 'domain/drills/plan';
import type {AttemptOutcome} from 'domain/drills/session';

export interface StartedPlan {
  weekId: string;
  /** An ISO instant. A result from then on completes its item. */
  startedAt: string;
  items: PlanItem[];
}

interface DrillsState {
  /** The attempts of each unfinished drill. */
  attemptsByDrillId: Partial<Record<DrillId, AttemptOutcome[]>>;
  startedPlan: StartedPlan | null;
}

const initialState: DrillsState = {attemptsByDrillId: {}, startedPlan: null};
const NO_ATTEMPTS: readonly AttemptOutcome[] = [];

export const drillsSlice = createSlice({
  name: 'drills',
  initialState,
  reducers: {
    setDrillAttempts(
      state,
      {
        payload,
      }: PayloadAction<{drillId: DrillId; attempts: readonly AttemptOutcome[]}>,
    ) {
      if (payload.attempts.length === 0) {
        delete state.attemptsByDrillId[payload.drillId];
      } else {
        state.attemptsByDrillId[payload.drillId] = [...payload.attempts];
      }
    },
    setStartedPlan(state, {payload}: PayloadAction<StartedPlan | null>) {
      state.startedPlan = payload;
    },
  },
  selectors: {
    selectAttemptsByDrillId: state => state.attemptsByDrillId,
    selectDrillAttempts: (state, drillId: DrillId): readonly AttemptOutcome[] =>
      state.attemptsByDrillId[drillId] ?? NO_ATTEMPTS,
    selectStartedPlan: state => state.startedPlan,
  },
});

export const {setDrillAttempts, setStartedPlan} = drillsSlice.actions;
export const {selectAttemptsByDrillId, selectDrillAttempts, selectStartedPlan} =
  drillsSlice.selectors;

import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** `retrying` is the wait after a failed exchange with the server. */
export type SyncPhase = 'idle' | 'syncing' | 'retrying' | 'offline';

const initialState: {phase: SyncPhase} = {phase: 'syncing'};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncPhaseChanged(state, {payload: phase}: PayloadAction<SyncPhase>) {
      state.phase = phase;
    },
  },
  selectors: {selectSyncPhase: state => state.phase},
});

export const {syncPhaseChanged} = syncSlice.actions;
export const {selectSyncPhase} = syncSlice.selectors;

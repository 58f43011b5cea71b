import {createSelector} from '@reduxjs/toolkit';
import {
  resolveTable,
  STANDARD_TABLE,
  type ResolvedTable,
} from 'domain/calibration/resolveTable';
import type {TableProfile} from 'domain/records/schemas';
import {getBallColors} from 'domain/table/ballColors';
import {convertFromStoredLayout} from 'domain/table/coordinates';
import {separateBalls} from 'domain/table/placement';
import {selectEntityById} from '../records/selectors';
import type {RootState} from '../store';
import {selectSetup} from './slice';

/** A synced position can come from another client, so its balls are separated first. */
export const selectEditorBalls = createSelector(
  [
    (state: RootState) => selectSetup(state).cue,
    (state: RootState) => selectSetup(state).ob1,
    (state: RootState) => selectSetup(state).ob2,
  ],
  (cue, ob1, ob2) => separateBalls(convertFromStoredLayout({cue, ob1, ob2})),
);

export const selectEditorBallColors = createSelector(
  [selectSetup],
  getBallColors,
);

/** Returns undefined for the standard table. */
export function selectActiveProfile(
  state: RootState,
): TableProfile | undefined {
  return selectEntityById(
    state,
    'tableProfile',
    selectSetup(state).tableProfileId,
  );
}

/** The physics and offsets of the chosen table profile. */
export const selectActiveTable = createSelector(
  [selectActiveProfile],
  (profile): ResolvedTable =>
    profile ? resolveTable(profile) : STANDARD_TABLE,
);

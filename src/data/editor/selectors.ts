import {createSelector} from '@reduxjs/toolkit';
import {
  resolveTable,
  STANDARD_TABLE,
  type ResolvedTable,
} from 'domain/calibration/resolveTable';
import type {Position, TableProfile} from 'domain/records/schemas';
import type {SolveRequest} from 'domain/solver/types';
import {getBallColors} from 'domain/table/ballColors';
import {convertFromStoredLayout} from 'domain/table/coordinates';
import {separateBalls} from 'domain/table/placement';
import type {TableView} from 'domain/table/tableView';
import {selectEntityById} from '../records/selectors';
import type {RootState} from '../store';
import {selectEditorPositionId, selectIsViewTurned, selectSetup} from './slice';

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

export const selectEditorView = createSelector(
  [selectIsViewTurned],
  (isTurned): TableView => ({isVertical: true, isTurned}),
);

/** Returns undefined if the balls match no saved position, or it was deleted. */
export function selectEditorPosition(state: RootState): Position | undefined {
  const positionId = selectEditorPositionId(state);
  return positionId === null
    ? undefined
    : selectEntityById(state, 'position', positionId);
}

/** Keeps its identity until something that affects the solution changes. */
export const selectSolveRequest = createSelector(
  [
    selectEditorBalls,
    selectActiveTable,
    (state: RootState) => selectSetup(state).systemId,
    (state: RootState) => selectSetup(state).spin,
    (state: RootState) => selectSetup(state).speedLevel,
    (state: RootState) => selectSetup(state).thicknessEighths,
  ],
  (
    balls,
    table,
    systemId,
    spin,
    speedLevel,
    thicknessEighths,
  ): SolveRequest => ({
    balls,
    table,
    systemId,
    spin,
    speedLevel,
    thicknessEighths,
  }),
);

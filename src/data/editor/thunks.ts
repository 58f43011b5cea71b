import type {MissType} from 'domain/records/schemas';
import type {SystemId} from 'domain/systems/systemIds';
import {saveRecord} from '../records/thunks';
import type {AppThunk} from '../store';
import {selectEditorPosition} from './selectors';
import {linkPosition, selectSetup} from './slice';

/** Saves the editor's setup. If its balls match a saved position, that record is updated. */
export function saveEditorPosition(
  note: string,
  systemId: SystemId | null,
): AppThunk {
  return (dispatch, getState, {clock}) => {
    const position = selectEditorPosition(getState());
    const id = dispatch(
      saveRecord('position', {
        ...selectSetup(getState()),
        id: position?.id,
        createdAt: position?.createdAt ?? clock.getNow().toISOString(),
        systemId,
        note,
      }),
    );
    dispatch(linkPosition(id));
  };
}

/** Logs an attempt at the editor's position. A null `missType` is a made shot. */
export function logAttempt(
  systemId: SystemId,
  missType: MissType | null,
): AppThunk {
  return (dispatch, getState, {clock}) => {
    dispatch(
      saveRecord('attempt', {
        positionId: selectEditorPosition(getState())?.id ?? null,
        systemId,
        made: missType === null,
        missType,
        date: clock.getNow().toISOString(),
      }),
    );
  };
}

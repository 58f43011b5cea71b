import {createAction, type UnknownAction} from '@reduxjs/toolkit';
import {upsertRecords} from './collection';
import {setSyncStatus} from './syncStatus';
import type {RecordsState, TypedRecord} from './types';

export const recordsWritten = createAction<TypedRecord[]>('records/written');
export const allRecordsQueued = createAction('records/allQueued');
export const recordsCleared = createAction('records/cleared');

function writeRecords(
  state: RecordsState,
  typedRecords: TypedRecord[],
): RecordsState {
  const recordsByType = new Map<string, TypedRecord[]>();
  typedRecords.forEach(typedRecord => {
    const records = recordsByType.get(typedRecord.type) ?? [];
    records.push(typedRecord);
    recordsByType.set(typedRecord.type, records);
  });
  let nextState = state;
  recordsByType.forEach((records, type) => {
    nextState = {
      ...nextState,
      [type]: upsertRecords(type, state[type] ?? [], records),
    };
  });
  return nextState;
}

function queueAllRecords(state: RecordsState): RecordsState {
  return Object.fromEntries(
    Object.entries(state).map(([type, collection]) => [
      type,
      collection?.map(chunk =>
        chunk.map(record => setSyncStatus(record, 'pending')),
      ),
    ]),
  );
}

/** A plain reducer, because Immer would traverse and freeze every record. */
export function recordsReducer(
  state: RecordsState = {},
  action: UnknownAction,
): RecordsState {
  if (recordsWritten.match(action)) {
    return writeRecords(state, action.payload);
  }
  if (allRecordsQueued.match(action)) {
    return queueAllRecords(state);
  }
  return recordsCleared.match(action) ? {} : state;
}

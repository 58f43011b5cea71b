import {v4 as createUuid} from 'uuid';
import type {RecordData, RecordType} from 'domain/records/schemas';
import type {JsonObject} from '../json';
import type {AppThunk, RootState} from '../store';
import {findRecord} from './collection';
import {parsePayload, restoreUnknownFields} from './payload';
import {recordsWritten} from './reducer';
import type {StoredRecord, TypedRecord} from './types';
import {createVersion} from './version';

const STREAK_ID = 'streak';
const ID_PATTERN = /^[\w.:-]{1,64}$/;

/** A payload. With an `id` it replaces that record; without one it is new. */
type RecordInput<Type extends RecordType> = RecordData<Type> & {
  id?: string;
};

/** Returns undefined for a new record. Daily entries and the streak have the same id on every device. */
function resolveId(
  type: RecordType,
  payload: JsonObject,
  id?: string,
): string | undefined {
  if (type === 'dailyEntry') {
    return payload.date as string;
  }
  if (type === 'streak') {
    return STREAK_ID;
  }
  if (id !== undefined && !ID_PATTERN.test(id)) {
    throw new Error(`Invalid ${type} record (id "${id}" is not ${ID_PATTERN})`);
  }
  return id;
}

function assertRehydrated(state: RootState): void {
  if (!state.storage.isLoaded) {
    throw new Error('Records cannot change before the stored state is loaded');
  }
}

/** Saves all of `inputs`, or throws and saves none if one is invalid. Returns their ids. */
export function saveRecords<Type extends RecordType>(
  type: Type,
  inputs: readonly RecordInput<Type>[],
): AppThunk<string[]> {
  return (dispatch, getState, {clock}) => {
    assertRehydrated(getState());
    const collection = getState().records[type];
    const now = clock.getNow();
    const typedRecords = inputs.map((input): TypedRecord => {
      const entity = parsePayload(type, input);
      const knownId = resolveId(type, entity, input.id);
      const isNew = knownId === undefined;
      const id = knownId ?? createUuid();
      const previous = isNew ? undefined : findRecord(collection, id);
      entity.id = id;
      if (previous?.entity) {
        restoreUnknownFields(type, previous.entity, entity);
      }
      const {updatedAt, revision} = createVersion(now, previous);
      return {
        type,
        isNew,
        record: {id, updatedAt, revision, syncStatus: 'pending', entity},
      };
    });
    dispatch(recordsWritten(typedRecords));
    return typedRecords.map(({record}) => record.id);
  };
}

/** Creates or replaces one record and returns its id. Throws if `input` is invalid. */
export function saveRecord<Type extends RecordType>(
  type: Type,
  input: RecordInput<Type>,
): AppThunk<string> {
  return dispatch => dispatch(saveRecords(type, [input]))[0];
}

/** Replaces the record with a tombstone. Records that link to it do not change. */
export function deleteRecord(type: RecordType, id: string): AppThunk {
  return (dispatch, getState, {clock}) => {
    assertRehydrated(getState());
    const previous = findRecord(getState().records[type], id);
    if (!previous?.entity) {
      return;
    }
    const record: StoredRecord = {
      id,
      ...createVersion(clock.getNow(), previous),
      syncStatus: 'pending',
      entity: null,
    };
    dispatch(recordsWritten([{type, record}]));
  };
}

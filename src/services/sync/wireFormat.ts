import {isStoredRecord} from 'data/persistence/format';
import type {StoredRecord, TypedRecord} from 'data/records/types';
import {RECORD_SCHEMAS, type RecordType} from 'domain/records/schemas';
import type {SyncRecord} from '../api/types';

export function toSyncRecord({type, record}: TypedRecord): SyncRecord {
  const {id, updatedAt, revision, entity} = record;
  const data = entity && {...entity};
  delete data?.id;
  return {type, id, updatedAt, revision, data};
}

/** Keeps every field and type, whether or not this release knows it. */
export function fromSyncRecord(syncRecord: SyncRecord): TypedRecord {
  const {type, id, updatedAt, revision, data} = syncRecord;
  const record: StoredRecord = {
    id,
    updatedAt,
    revision,
    syncStatus: 'synced',
    entity: data && {...data, id},
  };
  // Once stored, a malformed envelope would make the next start fail.
  if (typeof type !== 'string' || !isStoredRecord(record)) {
    throw new Error('The server sent a malformed record envelope');
  }
  if (data && !RECORD_SCHEMAS[type as RecordType]?.safeParse(data).success) {
    record.hasSchemaMismatch = true;
  }
  return {type, record};
}

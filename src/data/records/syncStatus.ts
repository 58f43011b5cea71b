import type {StoredRecord, SyncStatus} from './types';

/** Returns a copy of `record` with `syncStatus` and without an earlier rejection. */
export function setSyncStatus(
  record: StoredRecord,
  syncStatus: Exclude<SyncStatus, 'failed'>,
): StoredRecord {
  const copy = {...record, syncStatus};
  delete copy.rejectedField;
  return copy;
}

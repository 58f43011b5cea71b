import {lruMemoize} from '@reduxjs/toolkit';
import type {
  Chunk,
  RecordsState,
  SyncStatus,
  TypedRecord,
} from '../records/types';
import type {RootState} from '../store';

type RecordLister = (records: RecordsState) => readonly TypedRecord[];

/** Caches by chunk, so that a change rescans only the chunks that it replaced. */
function createRecordLister(syncStatus: SyncStatus): RecordLister {
  const matchCache = new WeakMap<Chunk, TypedRecord[]>();
  return lruMemoize((records: RecordsState) => {
    const typedRecords: TypedRecord[] = [];
    Object.entries(records).forEach(([type, collection]) => {
      collection?.forEach(chunk => {
        const matches =
          matchCache.get(chunk) ??
          chunk
            .filter(record => record.syncStatus === syncStatus)
            .map(record => ({type, record}));
        matchCache.set(chunk, matches);
        typedRecords.push(...matches);
      });
    });
    return typedRecords;
  });
}

const listPendingRecords = createRecordLister('pending');
const listFailedRecords = createRecordLister('failed');

/** Returns the sync queue. */
export function selectPendingRecords(state: RootState): readonly TypedRecord[] {
  return listPendingRecords(state.records);
}

export function selectFailedRecords(state: RootState): readonly TypedRecord[] {
  return listFailedRecords(state.records);
}

/** Counts the changes that exist only on this device. */
export function selectUnsyncedCount(state: RootState): number {
  return selectPendingRecords(state).length + selectFailedRecords(state).length;
}

export function selectHasRecords(state: RootState): boolean {
  return Object.values(state.records).some(collection =>
    collection?.some(chunk => chunk.some(record => record.entity !== null)),
  );
}

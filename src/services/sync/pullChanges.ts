import {selectAccount} from 'data/account/slice';
import type {TypedRecord} from 'data/records/types';
import {mergePulledRecords, resetSyncProgress} from 'data/sync/thunks';
import {hasStatus} from '../api/ApiError';
import type {Connection} from './Connection';
import {fromSyncRecord} from './wireFormat';

/** Each merge recomputes the visible statistics, so several pages share one. */
const RECORDS_PER_MERGE = 5000;

/** Pulls pages up to one merge. Returns true if the server has more. */
async function pullPages({api, auth, store}: Connection): Promise<boolean> {
  const records: TypedRecord[] = [];
  let {cursor} = selectAccount(store.getState());
  let hasMore = true;
  try {
    while (hasMore && records.length < RECORDS_PER_MERGE) {
      const page = await api.pull(auth, cursor);
      records.push(...page.records.map(fromSyncRecord));
      ({cursor, hasMore} = page);
    }
  } finally {
    // The pages before a failure count, so that a weak network still progresses.
    if (cursor !== null && !auth.signal.aborted) {
      store.dispatch(mergePulledRecords(records, cursor));
    }
  }
  return hasMore;
}

async function pullAllPages(connection: Connection): Promise<void> {
  let hasMore = true;
  while (hasMore && !connection.auth.signal.aborted) {
    hasMore = await pullPages(connection);
  }
}

/** Merges every change after the stored cursor. */
export async function pullChanges(connection: Connection): Promise<void> {
  try {
    await pullAllPages(connection);
  } catch (error) {
    if (!hasStatus(error, 409) || connection.auth.signal.aborted) {
      throw error;
    }
    // The database was restored from a backup, which may lack synced records.
    connection.store.dispatch(resetSyncProgress());
    await pullAllPages(connection);
  }
}

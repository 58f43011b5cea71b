import {cursorChanged} from '../account/slice';
import {findRecord} from '../records/collection';
import {
  allRecordsQueued,
  recordsCleared,
  recordsWritten,
} from '../records/reducer';
import {setSyncStatus} from '../records/syncStatus';
import type {StoredRecord, TypedRecord} from '../records/types';
import {compareVersions} from '../records/version';
import type {AppThunk} from '../store';
import {selectFailedRecords} from './selectors';

/** The server's answer for the version `sent`. */
export type PushOutcome = {sent: TypedRecord} & (
  | {status: 'accepted'}
  | {status: 'superseded'; winner: StoredRecord}
  | {status: 'rejected'; field: string | null}
);

/** Keeps the newer of the local and the pulled version, then advances the cursor. */
export function mergePulledRecords(
  pulledRecords: readonly TypedRecord[],
  cursor: string,
): AppThunk {
  return (dispatch, getState) => {
    const {records} = getState();
    const changes: TypedRecord[] = [];
    pulledRecords.forEach(pulled => {
      const {type, record} = pulled;
      const local = findRecord(records[type], record.id);
      if (local === undefined || compareVersions(record, local) > 0) {
        changes.push(pulled);
      } else if (
        compareVersions(record, local) === 0 &&
        local.syncStatus !== 'synced'
      ) {
        changes.push({type, record: setSyncStatus(local, 'synced')});
      }
    });
    dispatch(recordsWritten(changes));
    dispatch(cursorChanged(cursor));
  };
}

function resolveOutcome(outcome: PushOutcome): StoredRecord {
  const {record} = outcome.sent;
  switch (outcome.status) {
    case 'accepted':
      return setSyncStatus(record, 'synced');
    case 'superseded':
      return outcome.winner;
    case 'rejected':
      return {
        ...record,
        syncStatus: 'failed',
        rejectedField: outcome.field ?? undefined,
      };
  }
}

/**
 * Applies each outcome unless the record was edited after it was sent, in which
 * case it stays pending. Returns the number of records that became failed.
 */
export function applyPushOutcomes(
  outcomes: readonly PushOutcome[],
): AppThunk<number> {
  return (dispatch, getState) => {
    const {records} = getState();
    const changes = outcomes
      .filter(({sent: {type, record}}) => {
        const local = findRecord(records[type], record.id);
        return local !== undefined && compareVersions(local, record) === 0;
      })
      .map(outcome => ({
        type: outcome.sent.type,
        record: resolveOutcome(outcome),
      }));
    dispatch(recordsWritten(changes));
    return changes.filter(({record}) => record.syncStatus === 'failed').length;
  };
}

export function retryFailedRecords(): AppThunk {
  return (dispatch, getState) => {
    const changes = selectFailedRecords(getState()).map(({type, record}) => ({
      type,
      record: setSyncStatus(record, 'pending'),
    }));
    dispatch(recordsWritten(changes));
  };
}

/** Assumes that the server has none of this device's records. */
export function resetSyncProgress(): AppThunk {
  return dispatch => {
    dispatch(allRecordsQueued());
    dispatch(cursorChanged(null));
  };
}

/** Removes all records without tombstones, so that no server deletes them. */
export function discardLocalRecords(): AppThunk {
  return dispatch => {
    dispatch(recordsCleared());
    dispatch(cursorChanged(null));
  };
}

import {cursorChanged, selectAccount} from 'data/account/slice';
import type {TypedRecord} from 'data/records/types';
import {selectPendingRecords} from 'data/sync/selectors';
import {applyPushOutcomes, type PushOutcome} from 'data/sync/thunks';
import {hasStatus} from '../api/ApiError';
import type {PushResponse, PushResult} from '../api/types';
import type {Connection} from './Connection';
import {fromSyncRecord, toSyncRecord} from './wireFormat';

const MAX_BATCH_RECORD_COUNT = 500;
/** Far below the server's 2 MB, so that a weak network sends it before the timeout. */
const MAX_BATCH_CHARACTER_COUNT = 160_000;
const REFUSAL_STATUSES = [400, 413, 422];

function takeBatch(
  queue: readonly TypedRecord[],
  startIndex: number,
): TypedRecord[] {
  const batch = queue.slice(startIndex, startIndex + MAX_BATCH_RECORD_COUNT);
  let characterCount = 0;
  const overflowIndex = batch.findIndex(({record}) => {
    characterCount += JSON.stringify(record).length;
    return characterCount > MAX_BATCH_CHARACTER_COUNT;
  });
  return overflowIndex < 0 ? batch : batch.slice(0, Math.max(overflowIndex, 1));
}

function toOutcome(sent: TypedRecord, result: PushResult): PushOutcome {
  switch (result.status) {
    case 'accepted':
      return {sent, status: 'accepted'};
    case 'superseded':
      return {
        sent,
        status: 'superseded',
        winner: fromSyncRecord(result.winner).record,
      };
    case 'rejected':
      return {sent, status: 'rejected', field: result.field};
  }
}

/** Makes the next pull omit the pushed records, unless another device's changes precede them. */
function advanceCursor(
  {auth, store}: Connection,
  {previousCursor, cursor}: PushResponse,
): void {
  if (
    !auth.signal.aborted &&
    selectAccount(store.getState()).cursor === previousCursor
  ) {
    store.dispatch(cursorChanged(cursor));
  }
}

/** Bisects a batch that is refused as a whole, so that only the cause fails. */
async function sendBatch(
  connection: Connection,
  batch: TypedRecord[],
): Promise<PushOutcome[]> {
  try {
    const {api, auth} = connection;
    const response = await api.push(auth, batch.map(toSyncRecord));
    advanceCursor(connection, response);
    return batch.map((sent, index) => toOutcome(sent, response.results[index]));
  } catch (error) {
    if (!hasStatus(error, ...REFUSAL_STATUSES)) {
      throw error;
    }
    if (batch.length === 1) {
      const field = error.details.field ?? null;
      return [{sent: batch[0], status: 'rejected', field}];
    }
    const middleIndex = batch.length >> 1;
    return [
      ...(await sendBatch(connection, batch.slice(0, middleIndex))),
      ...(await sendBatch(connection, batch.slice(middleIndex))),
    ];
  }
}

/** Sends the records that are pending now, one batch at a time. */
export async function pushChanges(
  connection: Connection,
  onRejection: () => void,
): Promise<void> {
  const {auth, store} = connection;
  const queue = selectPendingRecords(store.getState());
  let sentCount = 0;
  while (sentCount < queue.length && !auth.signal.aborted) {
    const batch = takeBatch(queue, sentCount);
    const outcomes = await sendBatch(connection, batch);
    if (auth.signal.aborted) {
      return;
    }
    if (store.dispatch(applyPushOutcomes(outcomes)) > 0) {
      onRejection();
    }
    sentCount += batch.length;
  }
}

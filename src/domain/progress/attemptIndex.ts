import {getMonth} from 'domain/records/calendarDate';
import type {Attempt, DrillResult} from 'domain/records/schemas';
import type {SystemId} from 'domain/systems/systemIds';
import {addToTally, type Tally} from './accuracy';
import {compareStrings} from './ordering';

type AttemptRecord = Attempt | DrillResult;

interface MonthBucket extends Tally {
  records: AttemptRecord[];
}

/**
 * Records by system and UTC month (`yyyy-mm`). A query then sorts only the
 * months that it spans, since sorting all records takes too long on Hermes.
 */
export type AttemptIndex = Partial<Record<SystemId, Map<string, MonthBucket>>>;

/** Indexes the records of `systemIds` only. */
export function createAttemptIndex(
  attempts: readonly Attempt[],
  drillResults: readonly DrillResult[],
  systemIds: readonly SystemId[],
): AttemptIndex {
  const index: AttemptIndex = {};
  systemIds.forEach(systemId => {
    index[systemId] = new Map();
  });
  function addRecord(record: AttemptRecord): void {
    const buckets = index[record.systemId];
    if (buckets === undefined) {
      return;
    }
    const month = getMonth(record.date);
    let bucket = buckets.get(month);
    if (bucket === undefined) {
      bucket = {attemptCount: 0, madeCount: 0, records: []};
      buckets.set(month, bucket);
    }
    addToTally(bucket, record);
    bucket.records.push(record);
  }
  attempts.forEach(addRecord);
  drillResults.forEach(addRecord);
  return index;
}

/**
 * Returns the tally of everything up to `startInstant`, and the later records
 * up to `endInstant`, oldest first.
 */
export function queryAttempts(
  index: AttemptIndex,
  systemId: SystemId,
  startInstant: string,
  endInstant: string,
): {startTally: Tally; records: AttemptRecord[]} {
  const startMonth = getMonth(startInstant);
  const endMonth = getMonth(endInstant);
  const startTally = {attemptCount: 0, madeCount: 0};
  const records: AttemptRecord[] = [];
  index[systemId]?.forEach((bucket, month) => {
    if (month < startMonth) {
      startTally.attemptCount += bucket.attemptCount;
      startTally.madeCount += bucket.madeCount;
    } else if (month <= endMonth) {
      bucket.records.forEach(record => {
        if (record.date <= startInstant) {
          addToTally(startTally, record);
        } else if (record.date <= endInstant) {
          records.push(record);
        }
      });
    }
  });
  records.sort(
    (first, second) =>
      compareStrings(first.date, second.date) ||
      compareStrings(first.id, second.id),
  );
  return {startTally, records};
}

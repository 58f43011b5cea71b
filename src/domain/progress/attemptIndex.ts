import {getMonth} from 'domain/records/calendarDate';
import type {SystemId} from 'domain/systems/systemIds';
import {addToTally, type AttemptRecord, type Tally} from './accuracy';
import {compareStrings} from './ordering';

interface MonthBucket extends Tally {
  records: AttemptRecord[];
}

/**
 * Records by system and UTC month (`yyyy-mm`). A query then sorts only the
 * months that it spans, since sorting all records takes too long on Hermes.
 */
export type AttemptIndex = Partial<Record<SystemId, Map<string, MonthBucket>>>;

export function createAttemptIndex(
  records: readonly AttemptRecord[],
): AttemptIndex {
  const index: AttemptIndex = {};
  // On Hermes an indexed loop is faster than `forEach` and `for...of`.
  for (let offset = 0; offset < records.length; offset++) {
    const record = records[offset];
    const buckets = (index[record.systemId] ??= new Map());
    const month = getMonth(record.date);
    let bucket = buckets.get(month);
    if (bucket === undefined) {
      bucket = {attemptCount: 0, madeCount: 0, records: []};
      buckets.set(month, bucket);
    }
    addToTally(bucket, record);
    bucket.records.push(record);
  }
  return index;
}

/**
 * Returns the tally of everything up to `startInstant`, and the later records
 * up to `endInstant`, oldest first.
 */
export function queryAttempts(
  indexes: readonly AttemptIndex[],
  systemId: SystemId,
  startInstant: string,
  endInstant: string,
): {startTally: Tally; records: AttemptRecord[]} {
  const startMonth = getMonth(startInstant);
  const endMonth = getMonth(endInstant);
  const startTally = {attemptCount: 0, madeCount: 0};
  const records: AttemptRecord[] = [];
  function addBucket(bucket: MonthBucket, month: string): void {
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
  }
  indexes.forEach(index => index[systemId]?.forEach(addBucket));
  records.sort(
    (first, second) =>
      compareStrings(first.date, second.date) ||
      compareStrings(first.id, second.id),
  );
  return {startTally, records};
}

import {LIMITS} from 'domain/records/limits';
import {
  MISS_TYPES,
  type Attempt,
  type DrillResult,
  type MissType,
} from 'domain/records/schemas';
import {SYSTEM_IDS, type SystemId} from 'domain/systems/systemIds';

export const MIN_ACCURACY_ATTEMPT_COUNT = 5;

export type AttemptRecord = Attempt | DrillResult;

export interface Tally {
  attemptCount: number;
  madeCount: number;
}

export interface SystemStatistics extends Tally {
  systemId: SystemId;
  /** A 0-1 ratio, or null below `MIN_ACCURACY_ATTEMPT_COUNT` attempts. */
  accuracy: number | null;
  /** A miss that was logged without a type is in none of these counts. */
  missCounts: Record<MissType, number>;
}

export type StatisticsBySystem = Record<SystemId, SystemStatistics>;

export function getAccuracy({attemptCount, madeCount}: Tally): number | null {
  return attemptCount < MIN_ACCURACY_ATTEMPT_COUNT
    ? null
    : madeCount / attemptCount;
}

export function addToTally(tally: Tally, record: AttemptRecord): void {
  if (typeof record.made === 'number') {
    tally.attemptCount += LIMITS.drillAttemptCount;
    tally.madeCount += record.made;
  } else {
    tally.attemptCount += 1;
    tally.madeCount += record.made ? 1 : 0;
  }
}

function createStatistics(): StatisticsBySystem {
  return Object.fromEntries(
    SYSTEM_IDS.map(systemId => [
      systemId,
      {
        systemId,
        attemptCount: 0,
        madeCount: 0,
        accuracy: null,
        missCounts: {short: 0, long: 0, thin: 0, thick: 0, kiss: 0},
      },
    ]),
  ) as StatisticsBySystem;
}

function updateAccuracies(statistics: StatisticsBySystem): void {
  Object.values(statistics).forEach(system => {
    system.accuracy = getAccuracy(system);
  });
}

/** Counts each logged attempt, and each of a drill's attempts, once. */
export function getSystemStatistics(
  records: readonly AttemptRecord[],
): StatisticsBySystem {
  const statistics = createStatistics();
  // On Hermes an indexed loop is faster than `forEach` and `for...of`.
  for (let index = 0; index < records.length; index++) {
    const record = records[index];
    const system = statistics[record.systemId];
    addToTally(system, record);
    if ('missTypes' in record) {
      for (const missType of record.missTypes) {
        system.missCounts[missType] += 1;
      }
    } else if (!record.made && record.missType !== null) {
      system.missCounts[record.missType] += 1;
    }
  }
  updateAccuracies(statistics);
  return statistics;
}

/** Adds up the statistics of disjoint sets of records. */
export function mergeStatistics(
  parts: readonly StatisticsBySystem[],
): StatisticsBySystem {
  const statistics = createStatistics();
  parts
    .flatMap(part => Object.values(part))
    .forEach(part => {
      const system = statistics[part.systemId];
      system.attemptCount += part.attemptCount;
      system.madeCount += part.madeCount;
      MISS_TYPES.forEach(missType => {
        system.missCounts[missType] += part.missCounts[missType];
      });
    });
  updateAccuracies(statistics);
  return statistics;
}

/** Returns the tally of each saved position's id that an attempt links to. */
export function getPositionTallies(
  attempts: readonly Attempt[],
): Map<string, Tally> {
  const tallies = new Map<string, Tally>();
  attempts.forEach(attempt => {
    if (attempt.positionId === null) {
      return;
    }
    const tally = tallies.get(attempt.positionId) ?? {
      attemptCount: 0,
      madeCount: 0,
    };
    addToTally(tally, attempt);
    tallies.set(attempt.positionId, tally);
  });
  return tallies;
}

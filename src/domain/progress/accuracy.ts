import {LIMITS} from 'domain/records/limits';
import type {Attempt, DrillResult, MissType} from 'domain/records/schemas';
import {SYSTEM_IDS, type SystemId} from 'domain/systems/systemIds';

export const MIN_ACCURACY_ATTEMPT_COUNT = 5;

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

export function addToTally(tally: Tally, record: Attempt | DrillResult): void {
  if (typeof record.made === 'number') {
    tally.attemptCount += LIMITS.drillAttemptCount;
    tally.madeCount += record.made;
  } else {
    tally.attemptCount += 1;
    tally.madeCount += record.made ? 1 : 0;
  }
}

function createStatistics(systemId: SystemId): SystemStatistics {
  return {
    systemId,
    attemptCount: 0,
    madeCount: 0,
    accuracy: null,
    missCounts: {short: 0, long: 0, thin: 0, thick: 0, kiss: 0},
  };
}

/** Counts each logged attempt, and each of a drill's attempts, once. */
export function getSystemStatistics(
  attempts: readonly Attempt[],
  drillResults: readonly DrillResult[],
): StatisticsBySystem {
  const statistics = Object.fromEntries(
    SYSTEM_IDS.map(systemId => [systemId, createStatistics(systemId)]),
  ) as StatisticsBySystem;
  attempts.forEach(attempt => {
    const system = statistics[attempt.systemId];
    addToTally(system, attempt);
    if (!attempt.made && attempt.missType !== null) {
      system.missCounts[attempt.missType] += 1;
    }
  });
  drillResults.forEach(result => {
    const system = statistics[result.systemId];
    addToTally(system, result);
    result.missTypes.forEach(missType => {
      system.missCounts[missType] += 1;
    });
  });
  Object.values(statistics).forEach(system => {
    system.accuracy = getAccuracy(system);
  });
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

import {LIMITS} from 'domain/records/limits';
import type {MissType} from 'domain/records/schemas';
import {findNextThreshold, type EarnedStar} from './stars';

export type AttemptOutcome = 'made' | MissType;

export function countMade(attempts: readonly AttemptOutcome[]): number {
  return attempts.filter(outcome => outcome === 'made').length;
}

export function listMisses(attempts: readonly AttemptOutcome[]): MissType[] {
  return attempts.filter(outcome => outcome !== 'made');
}

/** Returns the next star that the remaining attempts can reach, or null. */
export function findReachableStar(
  attempts: readonly AttemptOutcome[],
): {star: EarnedStar; missingCount: number} | null {
  const madeCount = countMade(attempts);
  const threshold = findNextThreshold(madeCount);
  if (!threshold) {
    return null;
  }
  const missingCount = threshold.madeCount - madeCount;
  return missingCount <= LIMITS.drillAttemptCount - attempts.length
    ? {star: threshold.star, missingCount}
    : null;
}

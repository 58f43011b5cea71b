import {MISS_TYPES, type MissType} from 'domain/records/schemas';
import {SYSTEM_IDS, type SystemId} from 'domain/systems/systemIds';
import type {StatisticsBySystem, SystemStatistics} from './accuracy';

export const MIN_PATTERN_MISS_COUNT = 8;
export const MIN_PATTERN_SHARE = 0.3;

export interface MissPattern {
  systemId: SystemId;
  missType: MissType;
  /** Misses of this type. */
  count: number;
  /** All misses of the system. */
  missCount: number;
  /** `count / missCount` */
  share: number;
}

function listSystemPatterns(system: SystemStatistics): MissPattern[] {
  const missCount = system.attemptCount - system.madeCount;
  if (missCount < MIN_PATTERN_MISS_COUNT) {
    return [];
  }
  return MISS_TYPES.map(missType => {
    const count = system.missCounts[missType];
    const share = count / missCount;
    return {systemId: system.systemId, missType, count, missCount, share};
  }).filter(pattern => pattern.share >= MIN_PATTERN_SHARE);
}

/** Returns every pattern, ordered by share and then by count, descending. */
export function findMissPatterns(
  statistics: StatisticsBySystem,
): MissPattern[] {
  return SYSTEM_IDS.flatMap(id => listSystemPatterns(statistics[id])).sort(
    (first, second) => second.share - first.share || second.count - first.count,
  );
}

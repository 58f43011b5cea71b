import type {DrillResult, Star} from 'domain/records/schemas';

export type EarnedStar = Exclude<Star, 'none'>;

interface StarThreshold {
  readonly star: EarnedStar;
  /** The least number of made attempts, out of ten. */
  readonly madeCount: number;
}

/** In ascending order. */
const STAR_THRESHOLDS: readonly StarThreshold[] = [
  {star: 'bronze', madeCount: 5},
  {star: 'silver', madeCount: 7},
  {star: 'gold', madeCount: 9},
];

export function getStar(madeCount: number): Star {
  const reached = STAR_THRESHOLDS.filter(
    threshold => madeCount >= threshold.madeCount,
  );
  return reached[reached.length - 1]?.star ?? 'none';
}

/** Returns the lowest star above that of `madeCount`, or null after gold. */
export function findNextThreshold(madeCount: number): StarThreshold | null {
  return (
    STAR_THRESHOLDS.find(threshold => threshold.madeCount > madeCount) ?? null
  );
}

/** The summary of all results of one drill. */
interface DrillSummary {
  readonly bestMadeCount: number;
  /** An ISO instant. */
  readonly lastPlayedAt: string;
}

/** Keyed by drill id. A drill without a result is absent. */
export type DrillSummaries = ReadonlyMap<string, DrillSummary>;

export function summarizeResults(
  results: readonly DrillResult[],
): DrillSummaries {
  const summaries = new Map<string, DrillSummary>();
  for (const {drillId, made, date} of results) {
    const previous = summaries.get(drillId);
    summaries.set(drillId, {
      bestMadeCount: Math.max(made, previous?.bestMadeCount ?? 0),
      lastPlayedAt:
        previous && previous.lastPlayedAt > date ? previous.lastPlayedAt : date,
    });
  }
  return summaries;
}

export function getBestStar(summaries: DrillSummaries, drillId: string): Star {
  return getStar(summaries.get(drillId)?.bestMadeCount ?? 0);
}

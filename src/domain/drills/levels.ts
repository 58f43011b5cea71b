export const DRILL_LEVELS = ['easy', 'intermediate', 'advanced'] as const;
export type DrillLevel = (typeof DRILL_LEVELS)[number];

const MIN_EASY_PROBABILITY = 0.55;
const MIN_INTERMEDIATE_PROBABILITY = 0.35;
const MIN_INTERMEDIATE_AVERAGE = 0.5;
const MIN_ADVANCED_AVERAGE = 0.9;

/** Returns the level of a shot with this simulated success probability. */
export function getShotLevel(successProbability: number): DrillLevel {
  if (successProbability >= MIN_EASY_PROBABILITY) {
    return 'easy';
  }
  return successProbability >= MIN_INTERMEDIATE_PROBABILITY
    ? 'intermediate'
    : 'advanced';
}

/** `average` is null for a player without games. */
export function getPlayerLevel(average: number | null): DrillLevel {
  if (average === null || average < MIN_INTERMEDIATE_AVERAGE) {
    return 'easy';
  }
  return average < MIN_ADVANCED_AVERAGE ? 'intermediate' : 'advanced';
}

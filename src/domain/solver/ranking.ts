import {getTipCount} from 'domain/systems/strokeSetting';
import {SYSTEMS} from 'domain/systems/registry';
import {SYSTEM_IDS} from 'domain/systems/systemIds';
import type {ShotPlan, Solution, SolutionStatus, SolveResult} from './types';

/** A difference in success probability that matters to a player. */
export const SIGNIFICANT_ADVANTAGE = 0.1;
const MIN_RAIL_FIRST_PROBABILITY = 0.2;
const STATUS_ORDER: readonly SolutionStatus[] = [
  'scores',
  'kiss',
  'noPoint',
  'outOfRange',
];

/** Returns what a stroke's difficulty takes off its success probability in the ranking. */
export function getDifficultyPenalty(
  {aim, setting}: ShotPlan,
  railCount: number,
): number {
  const excessCount =
    Math.max(setting.speedLevel - 3, 0) +
    Math.max(railCount - 4, 0) +
    Math.max(-setting.verticalTips, 0);
  const isVeryThin = aim.systemId === 'ballFirst' && aim.value < 1 / 8;
  return (
    0.05 * excessCount +
    (isVeryThin ? 0.15 : 0) +
    (getTipCount(setting) > 3 ? 0.03 : 0)
  );
}

export function getRankingScore({shot, successProbability}: Solution): number {
  return shot
    ? successProbability - getDifficultyPenalty(shot.plan, shot.rails.length)
    : -1;
}

/** Orders solutions by status, then by success probability less difficulty. */
export function sortSolutions(solutions: readonly Solution[]): Solution[] {
  // Ties are broken explicitly, because the sort in Hermes 0.12 is not stable.
  return [...solutions].sort(
    (left, right) =>
      STATUS_ORDER.indexOf(left.status) - STATUS_ORDER.indexOf(right.status) ||
      getRankingScore(right) - getRankingScore(left) ||
      SYSTEM_IDS.indexOf(left.systemId) - SYSTEM_IDS.indexOf(right.systemId) ||
      solutions.indexOf(left) - solutions.indexOf(right),
  );
}

/** Sorts, then puts a nearly-best diamond system first: a number is easier to repeat than a thickness. */
export function rankSolutions(solutions: readonly Solution[]): Solution[] {
  const sorted = sortSolutions(solutions);
  const minScore = getRankingScore(sorted[0]) - SIGNIFICANT_ADVANTAGE;
  const promoted = sorted.find(
    solution =>
      solution.status === 'scores' &&
      SYSTEMS[solution.systemId].family === 'railFirst' &&
      solution.successProbability >= MIN_RAIL_FIRST_PROBABILITY &&
      getRankingScore(solution) >= minScore,
  );
  return promoted
    ? [promoted, ...sorted.filter(solution => solution !== promoted)]
    : sorted;
}

/** Returns the first other system that scores without a kiss, or else a clean route of the same one. */
export function findKissAlternative(
  result: Pick<SolveResult, 'ranking' | 'swappedSolution'>,
  solution: Solution,
): Solution | null {
  const scoring = result.ranking.filter(({status}) => status === 'scores');
  return (
    scoring.find(({systemId}) => systemId !== solution.systemId) ??
    scoring[0] ??
    result.swappedSolution
  );
}

/** Returns a 0-1 probability as a percentage in steps of 5. */
export function getDisplayedPercent(probability: number): number {
  return 5 * Math.round(probability * 20);
}

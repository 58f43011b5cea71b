import {BUDGETS} from './budgets';
import type {CandidatePool} from './candidates';
import {measureSuccessProbability} from './createSolution';
import {getRankingScore, SIGNIFICANT_ADVANTAGE} from './ranking';
import {refinePool, selectRoutes} from './refine';
import {
  createBallPool,
  describeCandidate,
  scanUntilScoring,
  type Search,
} from './searchSystem';
import type {Steps} from './simulator';
import type {Solution} from './types';

/** Returns the ranking score that a shot needs to be worth showing beside `best`. */
function getRequiredScore(best: Solution): number {
  return best.status === 'scores'
    ? getRankingScore(best) + SIGNIFICANT_ADVANTAGE
    : -Infinity;
}

/** Returns the shot that would clearly beat `best` if the first ball could pass through the others. */
export function* findNaturalShot(
  search: Search,
  pools: readonly CandidatePool[],
  best: Solution,
): Steps<Solution | null> {
  const budget = BUDGETS.naturalShot * search.effort;
  let natural: Solution | null = null;
  let minScore = getRequiredScore(best);
  for (const pool of pools) {
    if (minScore > 1) {
      break;
    }
    yield* refinePool(pool, 'kissFree', budget, minScore);
    const [candidate] = selectRoutes(pool.candidates.kissFree, 1, minScore);
    if (!candidate) {
      continue;
    }
    const probability = yield* measureSuccessProbability(
      search.simulator,
      candidate.stroke,
      'kissFree',
    );
    if (probability - candidate.penalty >= minScore) {
      natural = yield* describeCandidate(search, candidate);
      minScore = probability - candidate.penalty;
    }
  }
  return natural;
}

/** Returns a ball-first shot on the second object ball, if it clearly beats `best`. */
export function* findSwappedSolution(
  search: Search,
  best: Solution,
): Steps<Solution | null> {
  const hasNoScoringShot = best.status !== 'scores';
  const minScore = getRequiredScore(best);
  const minProbability = hasNoScoringShot
    ? 0
    : best.successProbability + SIGNIFICANT_ADVANTAGE;
  if (minProbability > 1) {
    return null;
  }
  let pool = createBallPool(search, 2, BUDGETS.swappedScan);
  yield* pool.scanLines();
  if (hasNoScoringShot) {
    pool = yield* scanUntilScoring(search, pool, 2);
  }
  const budget = BUDGETS.swappedRefinement * search.effort;
  yield* refinePool(pool, 'real', budget, minScore);
  const [candidate] = selectRoutes(pool.candidates.real, 1, minScore);
  if (!candidate) {
    return null;
  }
  const solution = yield* describeCandidate(search, candidate);
  const isBetter =
    getRankingScore(solution) >= minScore &&
    solution.successProbability >= minProbability;
  return isBetter ? solution : null;
}

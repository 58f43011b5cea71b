import {
  SETTING_STEP,
  snapTipPosition,
  SPEED_LEVEL_RANGE,
} from 'domain/systems/strokeSetting';
import {SYSTEM_IDS, type SystemId} from 'domain/systems/systemIds';
import {clampToRange, roundToStep} from 'domain/table/numbers';
import {validateLayout} from 'domain/table/placement';
import type {CandidatePool} from './candidates';
import {measureSuccessProbability} from './createSolution';
import {
  findKissAlternative,
  getRankingScore,
  rankSolutions,
  SIGNIFICANT_ADVANTAGE,
} from './ranking';
import {refinePool, selectRoutes} from './refine';
import {
  BUDGETS,
  describeCandidate,
  scanBall,
  searchSystem,
  type Search,
} from './searchSystem';
import {runToCompletion, Simulator, type Steps} from './simulator';
import type {Solution, SolveRequest, SolveResult, SolveSteps} from './types';

/** Validates the position and rounds the constraints to displayable values. */
export function createSearch(request: SolveRequest, effort = 1): Search {
  const {spin, speedLevel} = request;
  const balls = validateLayout(request.balls);
  return {
    request: {
      ...request,
      balls,
      spin: spin && snapTipPosition(spin),
      speedLevel:
        speedLevel &&
        clampToRange(roundToStep(speedLevel, SETTING_STEP), SPEED_LEVEL_RANGE),
    },
    simulator: new Simulator(balls, request.table.constants),
    effort,
  };
}

/** Returns the score that a shot needs to be worth offering beside `best`. */
function getRequiredScore(best: Solution): number {
  return best.status === 'scores'
    ? getRankingScore(best) + SIGNIFICANT_ADVANTAGE
    : -Infinity;
}

/** Returns the shot that would be clearly the best if it did not have a kiss. */
function* findNaturalShot(
  search: Search,
  pools: readonly CandidatePool[],
  requiredScore: number,
): Steps<Solution | null> {
  let natural: Solution | null = null;
  let bestScore = requiredScore;
  for (const pool of pools) {
    const candidates = pool.candidates.kissFree;
    if (bestScore < 1 && candidates.length > 0) {
      const budget = candidates[0].line.reading ? 100 : BUDGETS.naturalShot;
      yield* refinePool(pool, 'kissFree', budget * search.effort);
      const [candidate] = selectRoutes(candidates, 1);
      const score =
        measureSuccessProbability(
          search.simulator,
          candidate.plan,
          'kissFree',
        ) +
        candidate.adjustment -
        candidate.line.getBonus(candidate.plan);
      if (score >= bestScore) {
        natural = describeCandidate(search, candidate);
        bestScore = score;
      }
      yield null;
    }
  }
  return natural;
}

function* findSwappedSolution(
  search: Search,
  requiredScore: number,
): Steps<Solution | null> {
  if (requiredScore > 1) {
    return null;
  }
  const pool = yield* scanBall(search, 2, BUDGETS.swappedScan);
  yield* refinePool(pool, 'real', BUDGETS.swappedRefinement * search.effort);
  const [candidate] = selectRoutes(pool.candidates.real, 1);
  const solution = candidate ? describeCandidate(search, candidate) : null;
  return solution && getRankingScore(solution) >= requiredScore
    ? solution
    : null;
}

function* solveAllSystems(search: Search): SolveSteps {
  const requestedId = search.request.systemId;
  const solutions: Solution[] = [];
  const pools: CandidatePool[] = [];
  let otherRoutes: Solution[] = [];
  for (const systemId of SYSTEM_IDS) {
    const result = yield* searchSystem(search, systemId);
    const [solution, ...others] = result.solutions;
    solutions.push(solution);
    otherRoutes = otherRoutes.concat(others);
    if (!requestedId || systemId === requestedId) {
      pools.push(result.pool);
    }
  }
  const ranking = rankSolutions(solutions);
  const selected =
    ranking.find(({systemId}) => systemId === requestedId) ?? ranking[0];
  const kissShot =
    selected.status === 'kiss'
      ? selected
      : yield* findNaturalShot(search, pools, getRequiredScore(selected));
  const swappedSolution = yield* findSwappedSolution(
    search,
    getRequiredScore(ranking[0]),
  );
  return {
    ranking,
    selected,
    otherRoutes,
    swappedSolution,
    kissWarning: kissShot && {
      solution: kissShot,
      alternative: findKissAlternative({ranking, swappedSolution}, kissShot),
    },
  };
}

/**
 * Starts a solve of all eight systems. `effort` multiplies the search budgets.
 * @throws PlacementError at once if `request.balls` is not a legal layout.
 */
export function solveInSteps(request: SolveRequest, effort = 1): SolveSteps {
  return solveAllSystems(createSearch(request, effort));
}

/** Runs `solveInSteps` to its end without yielding. */
export function solvePosition(request: SolveRequest, effort = 1): SolveResult {
  return runToCompletion(solveInSteps(request, effort));
}

/** Returns the solution that `solvePosition` gives for one system, without solving the others. */
export function solveSystem(
  request: SolveRequest,
  systemId: SystemId,
): Solution {
  return runToCompletion(searchSystem(createSearch(request), systemId))
    .solutions[0];
}

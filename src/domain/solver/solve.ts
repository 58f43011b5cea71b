import {SYSTEM_IDS, type SystemId} from 'domain/systems/systemIds';
import {findNaturalShot, findSwappedSolution} from './alternatives';
import {findKissAlternative, rankSolutions} from './ranking';
import {
  createSearch,
  searchSystem,
  type Search,
  type SystemResult,
} from './searchSystem';
import {runToCompletion} from './simulator';
import type {Solution, SolveRequest, SolveResult, SolveSteps} from './types';

function* solveAllSystems(search: Search): SolveSteps {
  const requestedId = search.request.systemId;
  const firstId = requestedId ?? 'ballFirst';
  const results: SystemResult[] = [];
  for (const systemId of [
    firstId,
    ...SYSTEM_IDS.filter(id => id !== firstId),
  ]) {
    results.push(yield* searchSystem(search, systemId));
  }

  const ranking = rankSolutions(results.map(({solutions}) => solutions[0]));
  const selected = requestedId ? results[0].solutions[0] : ranking[0];
  const pools = (requestedId ? [results[0]] : results).map(({pool}) => pool);
  const kissSolution =
    selected.status === 'kiss'
      ? selected
      : yield* findNaturalShot(search, pools, selected);
  const swappedSolution = yield* findSwappedSolution(
    search,
    requestedId === 'ballFirst' ? selected : ranking[0],
  );
  return {
    ranking,
    selected,
    otherRoutes: results.flatMap(({solutions}) => solutions.slice(1)),
    swappedSolution,
    kissWarning: kissSolution && {
      solution: kissSolution,
      alternative: findKissAlternative(
        {ranking, swappedSolution},
        kissSolution,
      ),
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
  const steps = searchSystem(createSearch(request), systemId);
  return runToCompletion(steps).solutions[0];
}

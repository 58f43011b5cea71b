import type {Solution, SolveResult} from './types';

/** Returns every solution of a result. Screens refer to one by its index in this list. */
export function listSolutions(result: SolveResult): Solution[] {
  return [
    ...result.ranking,
    ...result.otherRoutes,
    result.kissWarning?.solution,
    result.swappedSolution,
  ].filter(solution => solution !== undefined && solution !== null);
}

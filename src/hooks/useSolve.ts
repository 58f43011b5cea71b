import {useEffect, useMemo, useState} from 'react';
import {startSolve} from 'domain/solver/startSolve';
import type {Solution, SolveRequest, SolveResult} from 'domain/solver/types';

/** Lets several screens show one solve. */
const resultCache = new WeakMap<SolveRequest, SolveResult>();

interface SolveState {
  /** A provisional route, available before `result`. */
  firstRoute: Solution | null;
  result: SolveResult | null;
}

/** Solves `request` between frames. A new request or an unmount cancels the solve. */
export function useSolve(request: SolveRequest): SolveState {
  const [progress, setProgress] = useState<
    SolveState & {request: SolveRequest}
  >();
  const cachedResult = useMemo(() => resultCache.get(request), [request]);

  useEffect(() => {
    if (cachedResult) {
      return;
    }
    return startSolve(request, {
      getTimeMs: () => performance.now(),
      onFirstRoute: firstRoute =>
        setProgress({request, firstRoute, result: null}),
      onResult(result) {
        resultCache.set(request, result);
        setProgress({request, firstRoute: null, result});
      },
    });
  }, [request, cachedResult]);

  return progress?.request === request && !cachedResult
    ? progress
    : {firstRoute: null, result: cachedResult ?? null};
}

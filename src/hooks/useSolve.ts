import {useEffect, useState} from 'react';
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
  const [progress, setProgress] = useState<{
    request: SolveRequest;
    firstRoute: Solution | null;
  }>();

  useEffect(() => {
    if (resultCache.has(request)) {
      return;
    }
    return startSolve(request, {
      getTimeMs: () => performance.now(),
      onFirstRoute: firstRoute => setProgress({request, firstRoute}),
      onResult(result) {
        resultCache.set(request, result);
        setProgress({request, firstRoute: null});
      },
    });
  }, [request]);

  return {
    firstRoute: progress?.request === request ? progress.firstRoute : null,
    result: resultCache.get(request) ?? null,
  };
}

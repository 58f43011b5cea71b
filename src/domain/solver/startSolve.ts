import {solveInSteps} from './solve';
import type {Solution, SolveRequest, SolveResult, SolveSteps} from './types';

export interface SolveCallbacks {
  readonly getTimeMs: () => number;
  /** Receives a provisional scoring route while the search continues. */
  readonly onFirstRoute: (solution: Solution) => void;
  readonly onResult: (result: SolveResult) => void;
}

/**
 * A phone runs one timer callback per frame, so short slices lengthen the solve.
 * With its last step, a slice still fits in a 60 Hz frame.
 */
const SLICE_DURATION_MS = 10;

/** Advances `steps` for one slice. Returns the result once the solve is complete. */
export function runSlice(
  steps: SolveSteps,
  {getTimeMs, onFirstRoute}: Omit<SolveCallbacks, 'onResult'>,
): SolveResult | null {
  const startMs = getTimeMs();
  do {
    const step = steps.next();
    if (step.done) {
      return step.value;
    }
    if (step.value) {
      onFirstRoute(step.value);
      return null;
    }
  } while (getTimeMs() - startMs < SLICE_DURATION_MS);
  return null;
}

/**
 * Solves in slices between which the interface runs. Returns a function that cancels it.
 * @throws PlacementError at once if `request.balls` is not a legal layout.
 */
export function startSolve(
  request: SolveRequest,
  callbacks: SolveCallbacks,
): () => void {
  const steps = solveInSteps(request);
  let isCancelled = false;
  const continueSolve = (): void => {
    if (isCancelled) {
      return;
    }
    const result = runSlice(steps, callbacks);
    if (result) {
      callbacks.onResult(result);
    } else {
      setTimeout(continueSolve, 0);
    }
  };
  setTimeout(continueSolve, 0);
  return () => {
    isCancelled = true;
  };
}

import type {PhysicsConstants} from 'domain/physics/constants';
import {
  simulateShot,
  type ShotOptions,
  type ShotResult,
} from 'domain/physics/simulateShot';
import type {Stroke} from 'domain/physics/types';
import {isCleanPoint} from 'domain/physics/verdict';
import type {BallLayout} from 'domain/table/coordinates';
import {applyStrokeError, type StrokeError} from './strokeErrors';

/** A computation that yields after every few milliseconds of work. */
export type Steps<Result> = Generator<null, Result, void>;

/** In `kissFree` mode the first ball leaves play once it is hit. */
export type SimulationMode = 'real' | 'kissFree';

const MODE_OPTIONS: Readonly<Record<SimulationMode, ShotOptions>> = {
  real: {},
  kissFree: {ignoresKisses: true},
};

/** About 1 ms under Hermes. */
const SIMULATIONS_PER_STEP = 30;

/** Simulates strokes on one position and counts them, since budgets are counts. */
export class Simulator {
  simulationCount = 0;
  private yieldedCount = 0;

  constructor(
    readonly balls: BallLayout,
    private readonly constants: PhysicsConstants,
  ) {}

  simulate(stroke: Stroke, mode: SimulationMode): ShotResult {
    this.simulationCount += 1;
    return simulateShot(this.balls, stroke, this.constants, MODE_OPTIONS[mode]);
  }

  /** Returns true once for each step's worth of simulations. */
  takeYieldRequest(): boolean {
    if (this.simulationCount - this.yieldedCount < SIMULATIONS_PER_STEP) {
      return false;
    }
    this.yieldedCount = this.simulationCount;
    return true;
  }

  /** Returns how many of `errors`, applied to `stroke`, still give a clean point. */
  countSuccesses(
    stroke: Stroke,
    errors: readonly StrokeError[],
    mode: SimulationMode,
  ): number {
    let successCount = 0;
    for (let index = 0; index < errors.length; index++) {
      const result = this.simulate(
        applyStrokeError(stroke, errors[index]),
        mode,
      );
      successCount += isCleanPoint(result.verdict) ? 1 : 0;
    }
    return successCount;
  }
}

export function runToCompletion<Result>(
  steps: Generator<unknown, Result, void>,
): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) {
      return step.value;
    }
  }
}

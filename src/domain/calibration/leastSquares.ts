import {clampToRange, getDotProduct, type Range} from 'domain/table/numbers';

export interface LeastSquaresProblem {
  /** Must return the same number of residuals for all parameters. */
  readonly getResiduals: (parameters: readonly number[]) => number[];
  readonly initialParameters: readonly number[];
  /** The finite-difference step of each parameter. */
  readonly steps: readonly number[];
  readonly bounds?: readonly Range[];
  readonly maxIterationCount: number;
}

export interface LeastSquaresFit {
  readonly parameters: readonly number[];
  readonly residuals: readonly number[];
  /** The sum of the squared residuals. */
  readonly cost: number;
}

const MIN_RELATIVE_IMPROVEMENT = 1e-5;
const MAX_DAMPING = 1e4;
/** Gives a column of zeros the coefficient zero. */
const MIN_PIVOT = 1e-12;

/**
 * Returns the coefficients with which `columns` best add up to `values`.
 * `damping` inflates the diagonal of the normal equations by that fraction.
 */
export function solveLinearLeastSquares(
  columns: readonly (readonly number[])[],
  values: readonly number[],
  damping: number = 0,
): number[] {
  const rows = columns.map((column, index) => {
    const row = [...columns, values].map(other => getDotProduct(column, other));
    row[index] = row[index] * (1 + damping) + MIN_PIVOT;
    return row;
  });
  // Gauss-Jordan elimination. The system is positive definite, so it needs no pivoting.
  rows.forEach((pivotRow, pivot) => {
    for (const row of rows.filter(candidate => candidate !== pivotRow)) {
      const factor = row[pivot] / pivotRow[pivot];
      pivotRow.forEach((value, column) => (row[column] -= factor * value));
    }
  });
  return rows.map((row, index) => row[rows.length] / row[index]);
}

/** Returns the forward-difference derivatives of `residuals`, one column per parameter. */
export function getJacobian(
  getResiduals: LeastSquaresProblem['getResiduals'],
  {parameters, residuals}: Omit<LeastSquaresFit, 'cost'>,
  steps: readonly number[],
): number[][] {
  return steps.map((step, index) => {
    const moved = [...parameters];
    moved[index] += step;
    return getResiduals(moved).map(
      (value, row) => (value - residuals[row]) / step,
    );
  });
}

/** Finds a local minimum by the Levenberg-Marquardt method, within `bounds`. Deterministic. */
export function fitLeastSquares(problem: LeastSquaresProblem): LeastSquaresFit {
  const {getResiduals, steps, bounds, maxIterationCount} = problem;
  const evaluateFit = (parameters: readonly number[]): LeastSquaresFit => {
    const residuals = getResiduals(parameters);
    return {parameters, residuals, cost: getDotProduct(residuals, residuals)};
  };
  const clampParameter = (value: number, index: number): number =>
    bounds ? clampToRange(value, bounds[index]) : value;

  let fit = evaluateFit(problem.initialParameters);
  let damping = 1e-3;
  for (let iteration = 0; iteration < maxIterationCount; iteration++) {
    const {parameters, residuals, cost} = fit;
    const columns = getJacobian(getResiduals, fit, steps).map(
      (column, index) => {
        // A parameter that its bound stops from descending is left out of this iteration.
        const descent =
          -Math.sign(getDotProduct(column, residuals)) * steps[index];
        const isBlocked =
          clampParameter(parameters[index] + descent, index) ===
          parameters[index];
        return isBlocked ? column.fill(0) : column;
      },
    );

    while (fit.cost >= cost && damping <= MAX_DAMPING) {
      const changes = solveLinearLeastSquares(columns, residuals, damping);
      const candidate = evaluateFit(
        parameters.map((value, index) =>
          clampParameter(value - changes[index], index),
        ),
      );
      const isBetter = candidate.cost < cost;
      fit = isBetter ? candidate : fit;
      damping *= isBetter ? 0.2 : 10;
    }
    if (!(cost - fit.cost > MIN_RELATIVE_IMPROVEMENT * cost)) {
      break;
    }
  }
  return fit;
}

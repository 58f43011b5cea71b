import {fitLeastSquares, solveLinearLeastSquares} from './leastSquares';

const ROSENBROCK = {
  getResiduals: ([x, y]) => [10 * (y - x * x), 1 - x],
  initialParameters: [-1.2, 1],
  steps: [1e-7, 1e-7],
  maxIterationCount: 100,
};

test('a linear fit recovers the intercept and slope of a line', () => {
  const [intercept, slope] = solveLinearLeastSquares(
    [
      [1, 1, 1],
      [0, 1, 2],
    ],
    [3, 5, 7],
  );
  expect(intercept).toBeCloseTo(3, 6);
  expect(slope).toBeCloseTo(2, 6);
});

test('a nonlinear fit finds the minimum of the Rosenbrock function', () => {
  const [x, y] = fitLeastSquares(ROSENBROCK).parameters;
  expect(x).toBeCloseTo(1, 4);
  expect(y).toBeCloseTo(1, 4);
});

test('the other parameters still converge when one is at its bound', () => {
  const [x, y] = fitLeastSquares({
    ...ROSENBROCK,
    bounds: [
      {min: -2, max: 0.5},
      {min: -2, max: 2},
    ],
  }).parameters;
  expect(x).toBe(0.5);
  expect(y).toBeCloseTo(0.25, 4);
});

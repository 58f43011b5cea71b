import {createStrokeErrors} from './strokeErrors';

test.each([
  ['directionRad', 0, (0.2 * Math.PI) / 180],
  ['speedFactor', 1, 0.06],
  ['sideOffset', 0, 0.04],
  ['verticalOffset', 0, 0.04],
])('%s varies about %d with deviation %d', (name, mean, deviation) => {
  const errors = createStrokeErrors(1, 2000);
  const variance =
    errors.reduce((total, error) => total + (error[name] - mean) ** 2, 0) /
    errors.length;
  expect(Math.sqrt(variance) / deviation).toBeCloseTo(1, 1);
});

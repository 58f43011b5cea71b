/** A closed interval. */
export interface Range {
  readonly min: number;
  readonly max: number;
}

export function isWithinRange(value: number, range: Range): boolean {
  return value >= range.min && value <= range.max;
}

export function clampToRange(value: number, range: Range): number {
  return Math.min(Math.max(value, range.min), range.max);
}

/** Rounds to a multiple of `step`, whose reciprocal must be an integer. Never returns -0. */
export function roundToStep(value: number, step: number): number {
  const stepsPerUnit = Math.round(1 / step);
  return Math.round(value * stepsPerUnit) / stepsPerUnit + 0;
}

/** Returns `count` evenly spaced values from `range.min` to `range.max`. */
export function divideRange(range: Range, count: number): number[] {
  const step = (range.max - range.min) / (count - 1);
  return Array.from({length: count}, (_, index) => range.min + index * step);
}

/** Returns the multiples of `step` from `range.min` to `range.max`. */
export function listSteps({min, max}: Range, step: number): number[] {
  return Array.from({length: Math.round((max - min) / step) + 1}, (_, index) =>
    roundToStep(min + index * step, step),
  );
}

export function convertToDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

export function convertToRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function getDotProduct(
  left: readonly number[],
  right: readonly number[],
): number {
  let sum = 0;
  for (let index = 0; index < left.length; index++) {
    sum += left[index] * right[index];
  }
  return sum;
}

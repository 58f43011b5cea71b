import type {Stroke} from 'domain/physics/types';
import {convertToRadians} from 'domain/table/numbers';

/** The standard deviations of an accurate player's stroke. */
const STROKE_DEVIATIONS = {
  directionRad: convertToRadians(0.2),
  speedRatio: 0.06,
  /** In ball radii, on each axis. */
  tipOffset: 0.04,
} as const;

export interface StrokeError {
  readonly directionRad: number;
  readonly speedFactor: number;
  readonly sideOffset: number;
  readonly verticalOffset: number;
}

/** Returns element `index` of the van der Corput sequence, in (0, 1) for `index` > 0. */
export function getRadicalInverse(index: number, base: number): number {
  let value = 0;
  let weight = 1 / base;
  for (let rest = index; rest > 0; rest = Math.floor(rest / base)) {
    value += (rest % base) * weight;
    weight /= base;
  }
  return value;
}

/** Applies the Box-Muller transform to two uniform values. */
function createNormalPair(radial: number, angular: number): [number, number] {
  const radius = Math.sqrt(-2 * Math.log(radial));
  const angleRad = 2 * Math.PI * angular;
  return [radius * Math.cos(angleRad), radius * Math.sin(angleRad)];
}

/**
 * Returns normal stroke errors from the Halton sequence, starting at `seed`.
 * Every prefix covers the distribution more evenly than random samples would.
 */
export function createStrokeErrors(seed: number, count: number): StrokeError[] {
  return Array.from({length: count}, (_, offset) => {
    const [u2, u3, u5, u7] = [2, 3, 5, 7].map(base =>
      getRadicalInverse(seed + offset, base),
    );
    const [direction, side] = createNormalPair(u3, u2);
    const [speed, vertical] = createNormalPair(u5, u7);
    return {
      directionRad: direction * STROKE_DEVIATIONS.directionRad,
      speedFactor: 1 + speed * STROKE_DEVIATIONS.speedRatio,
      sideOffset: side * STROKE_DEVIATIONS.tipOffset,
      verticalOffset: vertical * STROKE_DEVIATIONS.tipOffset,
    };
  });
}

export function applyStrokeError(stroke: Stroke, error: StrokeError): Stroke {
  return {
    speed: stroke.speed * error.speedFactor,
    directionRad: stroke.directionRad + error.directionRad,
    sideOffset: stroke.sideOffset + error.sideOffset,
    verticalOffset: stroke.verticalOffset + error.verticalOffset,
  };
}

import fc from 'fast-check';
import {MAX_X, MAX_Y, MIN_X, MIN_Y} from 'domain/physics/motion';
import type {Stroke} from 'domain/physics/types';
import {getDistance, type BallLayout} from 'domain/table/coordinates';
import {BALL_DIAMETER} from 'domain/table/dimensions';

export interface Shot {
  readonly balls: BallLayout;
  readonly stroke: Stroke;
}

const GRID_SIZE = 1_000_000;

/** Uniform in value, whereas `fc.double` is uniform in bit pattern. */
export function createUniformArbitrary(
  min: number,
  max: number,
): fc.Arbitrary<number> {
  return fc
    .noBias(fc.integer({min: 0, max: GRID_SIZE}))
    .map(step => min + ((max - min) * step) / GRID_SIZE);
}

const centreArbitrary = fc.record({
  x: createUniformArbitrary(MIN_X, MAX_X),
  y: createUniformArbitrary(MIN_Y, MAX_Y),
});

export const layoutArbitrary: fc.Arbitrary<BallLayout> = fc
  .tuple(centreArbitrary, centreArbitrary, centreArbitrary)
  .filter(balls =>
    balls.every(
      (ball, index) =>
        getDistance(ball, balls[(index + 1) % 3]) > BALL_DIAMETER,
    ),
  );

/** A playing stroke that hits the first ball, at any thickness. */
export const shotArbitrary: fc.Arbitrary<Shot> = fc
  .record({
    balls: layoutArbitrary,
    aimOffset: createUniformArbitrary(-BALL_DIAMETER, BALL_DIAMETER),
    speed: createUniformArbitrary(1.5, 4.6),
    sideOffset: createUniformArbitrary(-0.35, 0.35),
    verticalOffset: createUniformArbitrary(-0.35, 0.35),
  })
  .map(({balls, aimOffset, ...stroke}) => {
    const [cue, first] = balls;
    const directionRad =
      Math.atan2(first.y - cue.y, first.x - cue.x) +
      Math.asin(aimOffset / getDistance(cue, first));
    return {balls, stroke: {...stroke, directionRad}};
  });

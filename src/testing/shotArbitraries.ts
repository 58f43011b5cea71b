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

function hasNoOverlap(balls: BallLayout): boolean {
  return balls.every(
    (ball, index) =>
      getDistance(ball, balls[(index + 1) % 3]) > BALL_DIAMETER - 1e-12,
  );
}

export const layoutArbitrary: fc.Arbitrary<BallLayout> = fc
  .tuple(centreArbitrary, centreArbitrary, centreArbitrary)
  .filter(hasNoOverlap);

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

const gridCoordinateArbitrary = fc
  .constantFrom(0, 1, 2, 2.01)
  .map(diameters => MIN_X + diameters * BALL_DIAMETER);
const gridCentreArbitrary = fc.record({
  x: gridCoordinateArbitrary,
  y: gridCoordinateArbitrary,
});

/** Balls that touch each other and the cushions of a corner, often struck exactly along an axis. */
export const crowdedShotArbitrary: fc.Arbitrary<Shot> = fc.record({
  balls: fc
    .tuple(gridCentreArbitrary, gridCentreArbitrary, gridCentreArbitrary)
    .filter(hasNoOverlap),
  stroke: fc.record({
    speed: fc.constantFrom(1.5, 2.8, 4.6),
    directionRad: fc.oneof(
      fc.integer({min: -4, max: 4}).map(step => (step * Math.PI) / 4),
      createUniformArbitrary(-Math.PI, Math.PI),
    ),
    sideOffset: fc.constantFrom(-0.3, 0, 0.3),
    verticalOffset: fc.constantFrom(-0.4, 0, 0.4),
  }),
});

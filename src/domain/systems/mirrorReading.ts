import type {BallLayout, Point} from 'domain/table/coordinates';
import {
  BALL_DIAMETER,
  BALL_RADIUS,
  DIAMOND_SPACING,
  TABLE_WIDTH,
} from 'domain/table/dimensions';
import {isWithinRange, roundToStep} from 'domain/table/numbers';
import {
  orientDirection,
  orientPoint,
  orientRail,
  type Orientation,
} from 'domain/table/orientation';
import {getApproachAngleDeg} from 'domain/table/rails';
import {FORMULA_STEP, readRailAim} from './aim';
import {getHitDirection} from './ballFirst';
import type {MirrorReading, MirrorSystemDef} from './types';

const HALF_BALL = 0.5;

/** Returns the distance in diamonds from a line's first contact to the NW corner. */
function getCornerDistance(cue: Point, directionRad: number): number {
  const slope = -Math.tan(directionRad);
  const distanceToNorth = TABLE_WIDTH - BALL_RADIUS - cue.y;
  const distanceToWest = cue.x - BALL_RADIUS;
  const distance = Math.max(
    distanceToWest - distanceToNorth / slope,
    distanceToNorth - distanceToWest * slope,
  );
  return (distance + BALL_RADIUS) / DIAMOND_SPACING;
}

/** Aims half ball at the first ball's mirror image, on each side that the system allows. */
export function readMirrorSystem(
  balls: BallLayout,
  system: MirrorSystemDef,
  orientation: Orientation,
): MirrorReading[] {
  const cue = orientPoint(balls[0], orientation);
  const ball = orientPoint(balls[1], orientation);
  const image = system.getImage(ball);
  const gap = roundToStep(
    (TABLE_WIDTH - BALL_RADIUS - ball.y) / BALL_DIAMETER,
    FORMULA_STEP,
  );
  return system.imageSides.flatMap(side => {
    const directionRad = getHitDirection(cue, image, side, HALF_BALL);
    const isTowardCorner = directionRad > Math.PI / 2 && directionRad < Math.PI;
    const aim = readRailAim(
      balls[0],
      system.id,
      orientDirection(directionRad, orientation),
    );
    if (!isTowardCorner || !aim) {
      return [];
    }
    const approachAngleDeg = Math.round(
      getApproachAngleDeg(orientRail(aim.rail, orientation), directionRad),
    );
    return {
      kind: 'mirror',
      aim: {...aim, value: roundToStep(aim.value, FORMULA_STEP)},
      image: orientPoint(image, orientation),
      approachAngleDeg,
      gap,
      isInRange:
        isWithinRange(approachAngleDeg, system.approachRangeDeg) &&
        (!system.gapRange || isWithinRange(gap, system.gapRange)) &&
        getCornerDistance(cue, directionRad) >= system.minCornerDistance,
    };
  });
}

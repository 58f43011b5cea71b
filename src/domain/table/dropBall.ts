import {
  getDistance,
  type BallIndex,
  type BallLayout,
  type Point,
} from './coordinates';
import {BALL_DIAMETER} from './dimensions';
import {clampToTable, moveToTouching} from './placement';

/** A finger cannot place a ball exactly, so near misses become frozen balls. */
const MAX_CUSHION_CORRECTION = 1.5 * BALL_DIAMETER;
const MAX_OVERLAP_CORRECTION = 0.35 * BALL_DIAMETER;

export type Drop =
  {point: Point; problem: null} | {problem: 'offTable' | 'overlap'};

/** Returns where a ball released at `point` comes to rest, or why it is refused. */
export function resolveDrop(
  balls: BallLayout,
  ballIndex: BallIndex,
  point: Point,
): Drop {
  const clampedPoint = clampToTable(point);
  if (getDistance(point, clampedPoint) > MAX_CUSHION_CORRECTION) {
    return {problem: 'offTable'};
  }
  const freePoint = moveToTouching(balls, ballIndex, clampedPoint);
  return freePoint &&
    getDistance(freePoint, clampedPoint) <= MAX_OVERLAP_CORRECTION
    ? {point: freePoint, problem: null}
    : {problem: 'overlap'};
}

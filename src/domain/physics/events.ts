import type {Point} from 'domain/table/coordinates';
import {MAX_X, MAX_Y, MIN_X, MIN_Y, type MovingBall} from './motion';
import type {BallEvent, CushionEvent, Rail} from './types';

/** A ball with a smaller gap to a cushion than this, in metres, is frozen to it. */
const FROZEN_TOLERANCE = 0.0002;
/** A ball with a smaller normal speed than this, in m/s, runs along the cushion. */
const MIN_CONTACT_SPEED = 1e-9;

function isFrozenToRail({x, y}: Point, rail: Rail): boolean {
  const gaps = {W: x - MIN_X, E: MAX_X - x, S: y - MIN_Y, N: MAX_Y - y};
  return gaps[rail] < FROZEN_TOLERANCE;
}

/**
 * Returns the cue ball's contact with `rail`, or null if the rules do not count
 * it. `startCentre` is where the stroke was played, or null after any contact.
 */
export function createCushionEvent(
  cue: MovingBall,
  rail: Rail,
  startCentre: Point | null,
): CushionEvent | null {
  const {time, x, y, vx, vy} = cue;
  const normalSpeed = rail === 'W' || rail === 'E' ? vx : vy;
  const isParallel =
    normalSpeed < MIN_CONTACT_SPEED && normalSpeed > -MIN_CONTACT_SPEED;
  return isParallel ||
    (startCentre !== null && isFrozenToRail(startCentre, rail))
    ? null
    : {type: 'cushion', time, rail, x, y, vx, vy};
}

export function createBallEvent(
  ball: MovingBall,
  other: MovingBall,
): BallEvent {
  return {
    type: 'ball',
    time: ball.time,
    ball: ball.index,
    otherBall: other.index,
    x: ball.x,
    y: ball.y,
    vx: ball.vx,
    vy: ball.vy,
    otherX: other.x,
    otherY: other.y,
  };
}

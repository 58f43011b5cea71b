import {BALL_DIAMETER} from 'domain/table/dimensions';
import {getTravelTime, NEVER, type MovingBall} from './motion';

const {sqrt} = Math;

const SQUARED_DIAMETER = BALL_DIAMETER * BALL_DIAMETER;
/** Balls with a smaller gap than this, in metres, are touching. */
const CONTACT_TOLERANCE = 1e-8;
/** Touching balls that close more slowly than this, in m/s, are moving in parallel. */
const MIN_CLOSING_SPEED = 1e-9;
/** A grazing contact, the slowest case, halves its distance in each iteration. */
const MAX_ITERATION_COUNT = 100;

/**
 * Returns when `ball` first touches `other` between `ball.time` and the end of
 * either segment, or `NEVER`. `other.time` must not be later than `ball.time`.
 */
export function findContactTime(ball: MovingBall, other: MovingBall): number {
  const endTime = ball.endTime < other.endTime ? ball.endTime : other.endTime;
  if (endTime === NEVER || !ball.isSolid || !other.isSolid) {
    return NEVER;
  }

  // The motion of `ball` relative to `other`.
  let time = ball.time;
  const lag = time - other.time;
  const {vx: otherVx, vy: otherVy, ax: otherAx, ay: otherAy} = other;
  let x = ball.x - other.x - (otherVx + 0.5 * otherAx * lag) * lag;
  let y = ball.y - other.y - (otherVy + 0.5 * otherAy * lag) * lag;
  let vx = ball.vx - otherVx - otherAx * lag;
  let vy = ball.vy - otherVy - otherAy * lag;
  const ax = ball.ax - otherAx;
  const ay = ball.ay - otherAy;

  // The offset across the initial velocity is monotonic, so there is no contact
  // if it exceeds one diameter on the same side at both ends. Offsets are
  // scaled by the speed to avoid a square root.
  const duration = endTime - time;
  const startOffset = vx * y - vy * x;
  const endOffset =
    startOffset + 0.5 * (vx * ay - vy * ax) * duration * duration;
  const squaredLimit = SQUARED_DIAMETER * (vx * vx + vy * vy);
  if (
    startOffset * startOffset > squaredLimit &&
    endOffset * endOffset > squaredLimit &&
    startOffset * endOffset > 0
  ) {
    return NEVER;
  }

  // Conservative advancement: the balls cannot touch before their gap along the
  // current line of centres closes. Converges quadratically to the first contact.
  for (let count = 0; count < MAX_ITERATION_COUNT; count++) {
    const distance = sqrt(x * x + y * y);
    const gap = distance - BALL_DIAMETER;
    const closingSpeed = -(x * vx + y * vy) / distance;
    const isTouching = gap < CONTACT_TOLERANCE;
    if (isTouching && closingSpeed > MIN_CLOSING_SPEED) {
      return time;
    }
    const step = getTravelTime(
      isTouching ? CONTACT_TOLERANCE : gap,
      closingSpeed,
      -(x * ax + y * ay) / distance,
    );
    time += step;
    if (!(time <= endTime)) {
      return NEVER;
    }
    x += (vx + 0.5 * ax * step) * step;
    y += (vy + 0.5 * ay * step) * step;
    vx += ax * step;
    vy += ay * step;
  }
  return NEVER;
}

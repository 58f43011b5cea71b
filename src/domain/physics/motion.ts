import type {BallIndex, Point} from 'domain/table/coordinates';
import {BALL_RADIUS, TABLE_LENGTH, TABLE_WIDTH} from 'domain/table/dimensions';
import {GRAVITY, type PhysicsConstants} from './constants';
import type {BallState, Rail, Stroke} from './types';

const {cos, exp, sin, sqrt} = Math;
/** A global such as `Infinity` costs an interpreter one lookup per use. */
export const NEVER = Infinity;

/** The bounds of a ball's centre. */
export const MIN_X = BALL_RADIUS;
export const MAX_X = TABLE_LENGTH - BALL_RADIUS;
export const MIN_Y = BALL_RADIUS;
export const MAX_Y = TABLE_WIDTH - BALL_RADIUS;
/** Squared speeds in (m/s)² below this value are rounding noise. */
const NEGLIGIBLE_SQUARED_SPEED = 1e-18;

/** A ball with its current segment of constant acceleration. */
export interface MovingBall extends BallState {
  readonly index: BallIndex;
  ax: number;
  ay: number;
  isSliding: boolean;
  /** When the segment ends unless a ball interrupts it: `NEVER` at rest. */
  endTime: number;
  /** The cushion that ends the segment, or null if the ball starts to roll or stops. */
  endRail: Rail | null;
  /** False for a ball that other balls pass through. */
  isSolid: boolean;
}

export function createRestingBall(index: BallIndex, centre: Point): MovingBall {
  return {
    time: 0,
    x: centre.x,
    y: centre.y,
    vx: 0,
    vy: 0,
    rollX: 0,
    rollY: 0,
    sideSpin: 0,
    index,
    ax: 0,
    ay: 0,
    isSliding: false,
    endTime: NEVER,
    endRail: null,
    isSolid: true,
  };
}

export function applyStroke(ball: BallState, stroke: Stroke): void {
  const {speed, directionRad, sideOffset, verticalOffset} = stroke;
  ball.vx = speed * cos(directionRad);
  ball.vy = speed * sin(directionRad);
  ball.rollX = 2.5 * verticalOffset * ball.vx;
  ball.rollY = 2.5 * verticalOffset * ball.vy;
  ball.sideSpin = 2.5 * sideOffset * speed;
}

/** Returns the first time at which a point has moved forward by `gap`, or `NEVER`. */
export function getTravelTime(
  gap: number,
  speed: number,
  acceleration: number,
): number {
  const distance = gap > 0 ? gap : 0;
  const squaredArrivalSpeed = speed * speed + 2 * acceleration * distance;
  if (speed > 0) {
    return squaredArrivalSpeed < 0
      ? NEVER
      : (2 * distance) / (speed + sqrt(squaredArrivalSpeed));
  }
  return acceleration > 0
    ? (sqrt(squaredArrivalSpeed) - speed) / acceleration
    : NEVER;
}

/** Starts a segment from the ball's state: sets its acceleration, end time and end rail. */
export function planSegment(
  ball: MovingBall,
  constants: PhysicsConstants,
): void {
  const {x, y, vx, vy} = ball;
  const slipX = vx - ball.rollX;
  const slipY = vy - ball.rollY;
  const squaredSlip = slipX * slipX + slipY * slipY;
  let ax: number;
  let ay: number;
  let duration: number;
  let endRail: Rail | null = null;

  const isSliding = squaredSlip > NEGLIGIBLE_SQUARED_SPEED;
  ball.isSliding = isSliding;
  if (isSliding) {
    // The slip decays 7/2 times as fast as the centre decelerates.
    duration = sqrt(squaredSlip) / (3.5 * GRAVITY * constants.slidingFriction);
    ax = slipX / (-3.5 * duration);
    ay = slipY / (-3.5 * duration);
  } else {
    const squaredSpeed = vx * vx + vy * vy;
    if (squaredSpeed <= NEGLIGIBLE_SQUARED_SPEED) {
      ball.vx = ball.vy = ball.rollX = ball.rollY = ball.ax = ball.ay = 0;
      ball.endTime = NEVER;
      return;
    }
    duration = sqrt(squaredSpeed) / (GRAVITY * constants.rollingFriction);
    ax = -vx / duration;
    ay = -vy / duration;
  }

  // A cushion is reachable only if the segment ends beyond it or reverses on that axis.
  const endVx = vx + ax * duration;
  const endX = x + 0.5 * (vx + endVx) * duration;
  const reversesX = vx * endVx < -NEGLIGIBLE_SQUARED_SPEED;
  if (endX > MAX_X || reversesX) {
    const time = getTravelTime(MAX_X - x, vx, ax);
    if (time < duration) {
      duration = time;
      endRail = 'E';
    }
  }
  if (endX < MIN_X || reversesX) {
    const time = getTravelTime(x - MIN_X, -vx, -ax);
    if (time < duration) {
      duration = time;
      endRail = 'W';
    }
  }
  const endVy = vy + ay * duration;
  const endY = y + 0.5 * (vy + endVy) * duration;
  const reversesY = vy * endVy < -NEGLIGIBLE_SQUARED_SPEED;
  if (endY > MAX_Y || reversesY) {
    const time = getTravelTime(MAX_Y - y, vy, ay);
    if (time < duration) {
      duration = time;
      endRail = 'N';
    }
  }
  if (endY < MIN_Y || reversesY) {
    const time = getTravelTime(y - MIN_Y, -vy, -ay);
    if (time < duration) {
      duration = time;
      endRail = 'S';
    }
  }

  ball.ax = ax;
  ball.ay = ay;
  ball.endTime = ball.time + duration;
  ball.endRail = endRail;
}

/** Moves the ball along its current segment to `time`. */
export function advanceBall(
  ball: MovingBall,
  time: number,
  constants: PhysicsConstants,
): void {
  const elapsed = time - ball.time;
  const {vx, vy, isSliding} = ball;
  const changeX = ball.ax * elapsed;
  const changeY = ball.ay * elapsed;
  ball.time = time;
  ball.x += (vx + 0.5 * changeX) * elapsed;
  ball.y += (vy + 0.5 * changeY) * elapsed;
  ball.vx = vx + changeX;
  ball.vy = vy + changeY;

  ball.rollX = isSliding ? ball.rollX - 2.5 * changeX : vx + changeX;
  ball.rollY = isSliding ? ball.rollY - 2.5 * changeY : vy + changeY;
  ball.sideSpin *= exp(-constants.sideSpinDecayRate * elapsed);
}

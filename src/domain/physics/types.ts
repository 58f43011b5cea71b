import type {BallIndex} from 'domain/table/coordinates';

/** W is x = 0, E is x = length, S is y = 0 and N is y = width. */
export type Rail = 'N' | 'S' | 'W' | 'E';

/** A level-cue stroke. Seen from above, x points right and y points up. */
export interface Stroke {
  /** Initial cue ball speed in m/s. */
  readonly speed: number;
  /** Counter-clockwise from the x axis. */
  readonly directionRad: number;
  /** Tip offset in ball radii, positive right of centre. */
  readonly sideOffset: number;
  /** Tip offset in ball radii, positive above centre. */
  readonly verticalOffset: number;
}

/** A cushion contact of the cue ball, with its centre and its incoming velocity. */
export interface CushionEvent {
  readonly type: 'cushion';
  readonly time: number;
  readonly rail: Rail;
  readonly x: number;
  readonly y: number;
  readonly vx: number;
  readonly vy: number;
}

/**
 * A contact of two balls, where `ball < otherBall`. `x` and `y` are the centre
 * of `ball`, and `vx` and `vy` are its incoming velocity.
 */
export interface BallEvent {
  readonly type: 'ball';
  readonly time: number;
  readonly ball: BallIndex;
  readonly otherBall: BallIndex;
  readonly x: number;
  readonly y: number;
  readonly vx: number;
  readonly vy: number;
  readonly otherX: number;
  readonly otherY: number;
}

export type ShotEvent = CushionEvent | BallEvent;

/**
 * A ball's state at `time`, in SI units. Spin is stored as surface speed
 * (angular velocity times radius), so a rolling ball has `roll` equal to `v`.
 */
export interface BallState {
  time: number;
  x: number;
  y: number;
  vx: number;
  vy: number;
  rollX: number;
  rollY: number;
  /** Positive is counter-clockwise, as after a stroke right of centre. */
  sideSpin: number;
}

/** Constant acceleration from `time` until the start of the ball's next segment. */
export interface MotionSegment extends Readonly<BallState> {
  readonly ax: number;
  readonly ay: number;
}

/** A recorded shot: the segments of each ball, in the order of the input balls. */
export interface ShotMotion {
  readonly segments: readonly (readonly MotionSegment[])[];
  /** Seconds. */
  readonly duration: number;
}

import type {Point} from 'domain/table/coordinates';
import {resolveBallImpact} from './collision';
import type {PhysicsConstants} from './constants';
import {findContactTime} from './contactTime';
import {resolveCushionImpact} from './cushion';
import {createBallEvent, createCushionEvent} from './events';
import {getChordOffset, getHeadingOffset} from './missDistance';
import {
  advanceBall,
  applyStroke,
  createRestingBall,
  NEVER,
  planSegment,
  type MovingBall,
} from './motion';
import type {MotionSegment, ShotEvent, ShotMotion, Stroke} from './types';
import {
  createVerdict,
  REQUIRED_RAIL_COUNT,
  updateVerdict,
  type Verdict,
} from './verdict';

export interface ShotOptions {
  /**
   * `decided` (the default) stops at a point, a kiss, an early contact with the
   * second ball, the seventh rail, or when the cue ball stops. `rest` runs until
   * every ball stops.
   */
  readonly until?: 'decided' | 'rest';
  /** Also stops when `verdict.railCount` reaches this value. */
  readonly maxRailCount?: number;
  /** Takes the first ball out of play at its first contact: the natural shot. */
  readonly ignoresKisses?: boolean;
}

export interface ShotResult {
  /** The cue ball's cushion contacts and all ball contacts, in time order. */
  readonly events: readonly ShotEvent[];
  /** Equal to `judgeShot(events)`. */
  readonly verdict: Verdict;
  /**
   * Element `i` is the cue ball's closest approach to the second ball after
   * rail `3 + i`, centre to centre in metres, and positive when it passes on the
   * right. Within one diameter it is the offset of the hit. It is `Infinity` for
   * a leg that was not travelled after the first ball.
   */
  readonly missDistances: readonly number[];
  /** The simulated time in seconds. */
  readonly duration: number;
}

export interface RecordedShot extends ShotResult, ShotMotion {}

/** Bounds the run time. Real shots have fewer than 100 steps. */
const MAX_STEP_COUNT = 5000;

function copySegment(ball: MovingBall): MotionSegment {
  const {time, x, y, vx, vy, rollX, rollY, sideSpin, ax, ay} = ball;
  return {time, x, y, vx, vy, rollX, rollY, sideSpin, ax, ay};
}

/** The event loop. Its state is in local variables, which an interpreter reads fastest. */
function runShot(
  centres: readonly Point[],
  stroke: Stroke,
  constants: PhysicsConstants,
  options: ShotOptions,
  segments: MotionSegment[][] | null,
): ShotResult {
  const {until, maxRailCount, ignoresKisses} = options;
  const stopsWhenDecided = until !== 'rest';
  const cue = createRestingBall(0, centres[0]);
  const ball1 = createRestingBall(1, centres[1] ?? cue);
  const ball2 = createRestingBall(2, centres[2] ?? cue);
  ball1.isSolid = centres.length > 1;
  ball2.isSolid = centres.length > 2;
  const events: ShotEvent[] = [];
  const verdict = createVerdict();
  const missDistances = [NEVER, NEVER, NEVER, NEVER];
  /** The second ball, from the first contact until the verdict is final. */
  let target: MovingBall | null = null;
  let contactTime01 = NEVER;
  let contactTime02 = NEVER;
  let contactTime12 = NEVER;
  let time = 0;

  applyStroke(cue, stroke);
  let ball = cue;
  let other: MovingBall | null = null;

  for (let stepCount = 0; stepCount < MAX_STEP_COUNT; stepCount++) {
    // Only the balls of the last step, and the pairs that contain them, change.
    planSegment(ball, constants);
    segments?.[ball.index].push(copySegment(ball));
    if (other !== null) {
      planSegment(other, constants);
      segments?.[other.index].push(copySegment(other));
      if (ignoresKisses && other.index === verdict.firstBall) {
        other.isSolid = false;
        other.endTime = segments === null ? NEVER : other.endTime;
      }
    }
    if (ball === cue) {
      contactTime01 = findContactTime(cue, ball1);
      contactTime02 = findContactTime(cue, ball2);
    }
    if (ball === ball1 || other === ball1) {
      contactTime01 = findContactTime(ball1, cue);
      contactTime12 = findContactTime(ball1, ball2);
    }
    if (ball === ball2 || other === ball2) {
      contactTime02 = findContactTime(ball2, cue);
      contactTime12 = findContactTime(ball2, ball1);
    }
    if (stopsWhenDecided && cue.endTime === NEVER) {
      break;
    }

    // A ball contact precedes a cushion contact at the same instant.
    ball = ball1.endTime < cue.endTime ? ball1 : cue;
    ball = ball2.endTime < ball.endTime ? ball2 : ball;
    other = null;
    let nextTime = ball.endTime;
    if (nextTime === NEVER) {
      break;
    }
    if (contactTime12 <= nextTime) {
      nextTime = contactTime12;
      ball = ball1;
      other = ball2;
    }
    if (contactTime02 <= nextTime) {
      nextTime = contactTime02;
      ball = cue;
      other = ball2;
    }
    if (contactTime01 <= nextTime) {
      nextTime = contactTime01;
      ball = cue;
      other = ball1;
    }
    time = nextTime;

    const {x: startX, y: startY, endRail: rail} = ball;
    advanceBall(ball, time, constants);
    if (
      ball === cue &&
      target !== null &&
      verdict.railCount >= REQUIRED_RAIL_COUNT
    ) {
      const leg = verdict.railCount - REQUIRED_RAIL_COUNT;
      const closest = missDistances[leg];
      const offset =
        other === target
          ? getHeadingOffset(cue, target)
          : getChordOffset(startX, startY, cue, target);
      if (other === target || offset * offset < closest * closest) {
        missDistances[leg] = offset;
      }
    }

    let event: ShotEvent | null = null;
    if (other !== null) {
      advanceBall(other, time, constants);
      event = createBallEvent(ball, other);
      resolveBallImpact(ball, other, constants);
    } else if (rail !== null) {
      if (ball === cue) {
        event = createCushionEvent(
          cue,
          rail,
          events.length === 0 ? centres[0] : null,
        );
      }
      resolveCushionImpact(ball, rail, constants);
    }

    if (event !== null) {
      events.push(event);
      updateVerdict(verdict, event);
      const isDecided = verdict.endEvent !== null || verdict.kiss !== null;
      if (
        (isDecided && stopsWhenDecided) ||
        verdict.railCount === maxRailCount
      ) {
        break;
      }
      const {firstBall} = verdict;
      target =
        isDecided || firstBall === null
          ? null
          : firstBall === 1
            ? ball2
            : ball1;
    }
  }
  return {events, verdict, missDistances, duration: time};
}

const DEFAULT_OPTIONS: ShotOptions = {};

/**
 * Simulates a stroke from event to event. `centres` holds the cue ball and up
 * to two object balls, in a valid placement; `[cue]` is the empty table.
 */
export function simulateShot(
  centres: readonly Point[],
  stroke: Stroke,
  constants: PhysicsConstants,
  options: ShotOptions = DEFAULT_OPTIONS,
): ShotResult {
  return runShot(centres, stroke, constants, options, null);
}

/** Runs `simulateShot` and also returns the motion of every ball. */
export function recordShot(
  centres: readonly Point[],
  stroke: Stroke,
  constants: PhysicsConstants,
  options: ShotOptions = DEFAULT_OPTIONS,
): RecordedShot {
  const segments = centres.map((centre, index) =>
    index === 0 ? [] : [copySegment(createRestingBall(0, centre))],
  );
  return {...runShot(centres, stroke, constants, options, segments), segments};
}

import type {BallEvent, CushionEvent, Rail} from 'domain/physics/types';
import {
  getApproachAngleDeg,
  isLongRail,
  OPPOSITE_RAILS,
} from 'domain/table/rails';

export type ShotFamily =
  | 'threeRailBank'
  | 'twoRailBank'
  | 'ticky'
  | 'oneRailBank'
  | 'doubleRail'
  | 'bounding'
  | 'reverse'
  | 'crossTable'
  | 'doubleCushion'
  | 'twiceAround'
  | 'thinOutsideAngle'
  | 'insideAngle'
  | 'longInsideAngle'
  | 'sideAngle'
  | 'outsideAngle';

export interface Route {
  /** The cue ball's cushion contacts before the second ball. */
  readonly rails: readonly CushionEvent[];
  /** How many of `rails` precede `contact`. */
  readonly leadingRailCount: number;
  /** The cue ball's contact with the first ball. */
  readonly contact: BallEvent;
  /** Positive for right spin. */
  readonly sideTips: number;
}

const COUNTER_CLOCKWISE_RAILS: Readonly<Record<Rail, Rail>> = {
  N: 'W',
  W: 'S',
  S: 'E',
  E: 'N',
};
const TWICE_AROUND_RAIL_COUNT = 5;
/** A thin outside angle meets its first rail within 12° of the normal. */
const MIN_THIN_APPROACH_DEG = 78;

/** Returns true if `contact` moves counter-clockwise around the table. */
function isMovingCounterClockwise({rail, vx, vy}: CushionEvent): boolean {
  return {N: -vx, W: -vy, S: vx, E: vy}[rail] > 0;
}

function classifyBank({rails, leadingRailCount}: Route): ShotFamily {
  if (leadingRailCount > 1) {
    return leadingRailCount === 2 ? 'twoRailBank' : 'threeRailBank';
  }
  return rails[0].rail === rails[1].rail ? 'ticky' : 'oneRailBank';
}

/** Classifies a route whose first two rails are opposite. */
function classifyCrossing({rails, sideTips}: Route): ShotFamily {
  // Left spin runs counter-clockwise.
  const reverseTips = isMovingCounterClockwise(rails[0]) ? sideTips : -sideTips;
  if (rails[2].rail === rails[0].rail) {
    return 'crossTable';
  }
  return reverseTips > 0 ? 'reverse' : 'doubleCushion';
}

/** Classifies a route whose first two rails are adjacent. */
function classifyCircuit({rails, contact}: Route): ShotFamily | null {
  const [first, second, third] = rails;
  if (third.rail === first.rail) {
    return 'doubleRail';
  }
  if (rails.length >= TWICE_AROUND_RAIL_COUNT) {
    return 'twiceAround';
  }
  const passesOnRight =
    contact.vx * (contact.otherY - contact.y) >
    contact.vy * (contact.otherX - contact.x);
  const isCounterClockwise =
    COUNTER_CLOCKWISE_RAILS[first.rail] === second.rail;
  const isOutsideHit = passesOnRight === isCounterClockwise;
  const approachDeg = getApproachAngleDeg(
    first.rail,
    Math.atan2(first.vy, first.vx),
  );
  if (isOutsideHit && approachDeg >= MIN_THIN_APPROACH_DEG) {
    return 'thinOutsideAngle';
  }
  if (third.rail === OPPOSITE_RAILS[second.rail]) {
    return isLongRail(first.rail) ? null : 'insideAngle';
  }
  if (isOutsideHit) {
    return 'outsideAngle';
  }
  return isLongRail(first.rail) ? 'sideAngle' : 'longInsideAngle';
}

/** Names a route as players do. Returns null if no name fits or it has under three rails. */
export function classifyRoute(route: Route): ShotFamily | null {
  const [first, second, third] = route.rails;
  if (!third) {
    return null;
  }
  if (route.leadingRailCount > 0) {
    return classifyBank(route);
  }
  if (first.rail === second.rail || second.rail === third.rail) {
    return 'bounding';
  }
  return second.rail === OPPOSITE_RAILS[first.rail]
    ? classifyCrossing(route)
    : classifyCircuit(route);
}

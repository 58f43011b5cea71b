import type {Rail} from 'domain/physics/types';
import type {Point} from 'domain/table/coordinates';
import {
  BALL_DIAMETER,
  BALL_RADIUS,
  DIAMOND_SPACING,
  TABLE_LENGTH,
  TABLE_WIDTH,
} from 'domain/table/dimensions';
import {roundToStep} from 'domain/table/numbers';

export const SETUP_DIAMOND_STEP = 0.25;
export const SETUP_BALL_STEP = 0.5;
/** A centre nearer to a cushion than this, in diamonds, is placed by its gap. */
export const MIN_SETUP_DIAMONDS = 0.5;

/** One coordinate of a ball, measured from the nearer cushion. */
interface SetupDistance {
  readonly rail: Rail;
  /** `diamonds` measures to the ball's centre, and `balls` the gap to its edge. */
  readonly unit: 'diamonds' | 'balls';
  readonly amount: number;
}

function describeCoordinate(
  coordinate: number,
  tableSize: number,
  [lowRail, highRail]: readonly [Rail, Rail],
): SetupDistance {
  const rail = coordinate <= tableSize / 2 ? lowRail : highRail;
  const distance = Math.min(coordinate, tableSize - coordinate);
  const diamonds = roundToStep(distance / DIAMOND_SPACING, SETUP_DIAMOND_STEP);
  if (diamonds >= MIN_SETUP_DIAMONDS) {
    return {rail, unit: 'diamonds', amount: diamonds};
  }
  const gap = (distance - BALL_RADIUS) / BALL_DIAMETER;
  return {rail, unit: 'balls', amount: roundToStep(gap, SETUP_BALL_STEP)};
}

/** Returns a ball's distances from the nearer short rail and the nearer long rail. */
export function describeSetup(ball: Point): [SetupDistance, SetupDistance] {
  return [
    describeCoordinate(ball.x, TABLE_LENGTH, ['W', 'E']),
    describeCoordinate(ball.y, TABLE_WIDTH, ['S', 'N']),
  ];
}

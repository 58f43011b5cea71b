import {
  BALL_INDICES,
  getDirection,
  getDistance,
  translatePoint,
  type BallIndex,
  type BallLayout,
  type Point,
} from './coordinates';
import {
  BALL_DIAMETER,
  BALL_RADIUS,
  DIAMOND_SPACING,
  TABLE_LENGTH,
  TABLE_WIDTH,
} from './dimensions';
import {clampToRange} from './numbers';

/** Coordinates rounded to 0.1 mm can put a frozen ball this far inside a cushion or ball. */
const ROUNDING_TOLERANCE = 0.0002;
/** Keeps a moved ball clear of its neighbour despite floating-point error. */
const TOUCHING_DISTANCE = BALL_DIAMETER + 1e-9;
const MAX_SEPARATION_PASS_COUNT = 64;
/** The bounds of a ball's centre. */
export const X_RANGE = {min: BALL_RADIUS, max: TABLE_LENGTH - BALL_RADIUS};
export const Y_RANGE = {min: BALL_RADIUS, max: TABLE_WIDTH - BALL_RADIUS};
const BREAK_SPOT_OFFSET = 0.1825;

/** The opening position. The first object ball is the red. */
export const BREAK_LAYOUT: BallLayout = [
  {x: 2 * DIAMOND_SPACING, y: TABLE_WIDTH / 2 - BREAK_SPOT_OFFSET},
  {x: 6 * DIAMOND_SPACING, y: TABLE_WIDTH / 2},
  {x: 2 * DIAMOND_SPACING, y: TABLE_WIDTH / 2},
];

export type PlacementProblem = 'nonFinite' | 'offTable' | 'overlap';

/** Returns the nearest ball centre that is inside the cushions. */
export function clampToTable(point: Point): Point {
  return {
    x: clampToRange(point.x, X_RANGE),
    y: clampToRange(point.y, Y_RANGE),
  };
}

export function areBallsTouching(ball: Point, otherBall: Point): boolean {
  return getDistance(ball, otherBall) <= BALL_DIAMETER + ROUNDING_TOLERANCE;
}

export function replaceBall(
  balls: BallLayout,
  ballIndex: BallIndex,
  point: Point,
): BallLayout {
  const [cue, first, second] = balls.map((ball, index) =>
    index === ballIndex ? point : ball,
  );
  return [cue, first, second];
}

function findOverlappedBall(
  balls: BallLayout,
  ballIndex: BallIndex,
  point: Point,
  tolerance: number,
): BallIndex | undefined {
  return BALL_INDICES.find(
    index =>
      index !== ballIndex &&
      getDistance(point, balls[index]) < BALL_DIAMETER - tolerance,
  );
}

/** Returns why ball `ballIndex` cannot be dropped at `point`, or null if it can. */
export function findPlacementProblem(
  balls: BallLayout,
  ballIndex: BallIndex,
  point: Point,
): PlacementProblem | null {
  if (!Number.isFinite(point.x) || !Number.isFinite(point.y)) {
    return 'nonFinite';
  }
  if (getDistance(point, clampToTable(point)) > ROUNDING_TOLERANCE) {
    return 'offTable';
  }
  return findOverlappedBall(balls, ballIndex, point, ROUNDING_TOLERANCE) ===
    undefined
    ? null
    : 'overlap';
}

/**
 * Moves `point` out of the cushions and the other balls until ball `ballIndex`
 * only touches them. Returns null if it is wedged between them.
 */
export function moveToTouching(
  balls: BallLayout,
  ballIndex: BallIndex,
  point: Point,
): Point | null {
  let movedPoint = clampToTable(point);
  for (let pass = 0; pass < MAX_SEPARATION_PASS_COUNT; pass++) {
    const otherIndex = findOverlappedBall(balls, ballIndex, movedPoint, 0);
    if (otherIndex === undefined) {
      return movedPoint;
    }
    const otherBall = balls[otherIndex];
    movedPoint = clampToTable(
      translatePoint(
        otherBall,
        getDirection(otherBall, movedPoint),
        TOUCHING_DISTANCE,
      ),
    );
  }
  return null;
}

/** Moves every ball that overlaps a cushion or another ball to touching. */
export function separateBalls(balls: BallLayout): BallLayout {
  return BALL_INDICES.reduce<BallLayout>(
    (layout, index) =>
      replaceBall(
        layout,
        index,
        moveToTouching(layout, index, layout[index]) ?? layout[index],
      ),
    [clampToTable(balls[0]), clampToTable(balls[1]), clampToTable(balls[2])],
  );
}

import {
  MIN_SETUP_DIAMONDS,
  SETUP_BALL_STEP,
  SETUP_DIAMOND_STEP,
} from 'domain/drills/setup';
import {getDistance, type Point} from 'domain/table/coordinates';
import {
  BALL_DIAMETER,
  BALL_RADIUS,
  DIAMOND_SPACING,
  TABLE_LENGTH,
  TABLE_WIDTH,
} from 'domain/table/dimensions';

const GAP_STEP_COUNTS = [1, 2, 3];

/** Returns the coordinates that a player can set by eye along one axis. */
function listCoordinates(tableSize: number): number[] {
  const gapDistances = GAP_STEP_COUNTS.map(
    count => BALL_RADIUS + count * SETUP_BALL_STEP * BALL_DIAMETER,
  );
  const coordinates = gapDistances.flatMap(distance => [
    distance,
    tableSize - distance,
  ]);
  const maxDiamonds =
    Math.round(tableSize / DIAMOND_SPACING) - MIN_SETUP_DIAMONDS;
  for (
    let diamonds = MIN_SETUP_DIAMONDS;
    diamonds <= maxDiamonds;
    diamonds += SETUP_DIAMOND_STEP
  ) {
    coordinates.push(diamonds * DIAMOND_SPACING);
  }
  return coordinates;
}

const SETUP_GRID: readonly Point[] = listCoordinates(TABLE_LENGTH).flatMap(x =>
  listCoordinates(TABLE_WIDTH).map(y => ({x, y})),
);

export function getDiamondDistance(from: Point, to: Point): number {
  return getDistance(from, to) / DIAMOND_SPACING;
}

export function listGridPoints(centre: Point, radiusDiamonds: number): Point[] {
  return SETUP_GRID.filter(
    point => getDiamondDistance(point, centre) <= radiusDiamonds,
  );
}

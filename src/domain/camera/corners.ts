import {getDirection, getDistance, type Point} from 'domain/table/coordinates';
import {getDiagonal, type PhotoSize} from './photoSize';

export const CORNER_COUNT = 4;

export interface CornerProblem {
  /** `collinearCorner` also covers a corner inside the triangle of the others. */
  readonly type: 'repeatedCorner' | 'collinearCorner';
  /** The index of the tap to correct. */
  readonly tapIndex: number;
}

/** In photo diagonals. */
const MIN_CORNER_DISTANCE = 0.03;
/** The least distance of a corner from the line between its neighbours, in photo diagonals. */
const MIN_CORNER_PROTRUSION = 0.008;

/**
 * Sorts pixels counter-clockwise as they appear in the photo. A camera above
 * the table keeps that sense, so a mapping in this order never mirrors.
 */
export function sortCorners(corners: readonly Point[]): Point[] {
  const centre = {
    x: corners.reduce((sum, {x}) => sum + x, 0) / corners.length,
    y: corners.reduce((sum, {y}) => sum + y, 0) / corners.length,
  };
  // Pixel y points down, so counter-clockwise is the decreasing direction.
  return [...corners].sort(
    (first, second) =>
      getDirection(centre, second) - getDirection(centre, first),
  );
}

/** Returns how far sorted corner `index` lies outside the line between its neighbours. */
function getProtrusion(sortedCorners: readonly Point[], index: number): number {
  const corner = sortedCorners[index];
  const previous = sortedCorners[(index + CORNER_COUNT - 1) % CORNER_COUNT];
  const next = sortedCorners[(index + 1) % CORNER_COUNT];
  const doubleArea =
    (next.x - previous.x) * (corner.y - previous.y) -
    (next.y - previous.y) * (corner.x - previous.x);
  return doubleArea / getDistance(previous, next);
}

/** Checks up to four corner taps, in any order. Returns null if they are usable so far. */
export function findCornerProblem(
  corners: readonly Point[],
  size: PhotoSize,
): CornerProblem | null {
  const diagonal = getDiagonal(size);
  const repeatedIndex = corners.findIndex((corner, index) =>
    corners
      .slice(0, index)
      .some(
        other => getDistance(corner, other) < MIN_CORNER_DISTANCE * diagonal,
      ),
  );
  if (repeatedIndex >= 0) {
    return {type: 'repeatedCorner', tapIndex: repeatedIndex};
  }
  if (corners.length < CORNER_COUNT) {
    return null;
  }
  const sortedCorners = sortCorners(corners);
  const protrusions = sortedCorners.map((_, index) =>
    getProtrusion(sortedCorners, index),
  );
  const minProtrusion = Math.min(...protrusions);
  if (minProtrusion >= MIN_CORNER_PROTRUSION * diagonal) {
    return null;
  }
  const flattestCorner = sortedCorners[protrusions.indexOf(minProtrusion)];
  return {type: 'collinearCorner', tapIndex: corners.indexOf(flattestCorner)};
}

/** Converts corner pixels to a profile's `cornerPoints`. */
export function convertToCornerPoints(
  corners: readonly Point[],
  size: PhotoSize,
): number[] {
  // A tap on the photo's edge can exceed it by a rounding error.
  return corners
    .flatMap(({x, y}) => [x / size.width, y / size.height])
    .map(fraction => Math.min(fraction, 1));
}

export function convertFromCornerPoints(
  cornerPoints: readonly number[],
  size: PhotoSize,
): Point[] {
  return Array.from({length: CORNER_COUNT}, (_, index) => ({
    x: cornerPoints[2 * index] * size.width,
    y: cornerPoints[2 * index + 1] * size.height,
  }));
}

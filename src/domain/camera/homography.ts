import type {Point} from 'domain/table/coordinates';
import {TABLE_LENGTH, TABLE_WIDTH} from 'domain/table/dimensions';
import {
  decomposeVector,
  scaleVector,
  subtractVectors,
  type Vector,
} from './vector';

/**
 * The columns of the matrix that maps a table point (x, y, 1), at the height
 * of the cushion noses, to homogeneous photo pixels.
 */
export type Homography = readonly [
  xAxis: Vector,
  yAxis: Vector,
  origin: Vector,
];

/** The corners of the playing surface, counter-clockwise seen from above. */
export const TABLE_CORNERS: readonly Point[] = [
  {x: 0, y: 0},
  {x: TABLE_LENGTH, y: 0},
  {x: TABLE_LENGTH, y: TABLE_WIDTH},
  {x: 0, y: TABLE_WIDTH},
];

function convertToVector(pixel: Point): Vector {
  return [pixel.x, pixel.y, 1];
}

/** `cornerPixels` must be a convex quadrilateral in the order of `TABLE_CORNERS`. */
export function computeHomography(cornerPixels: readonly Point[]): Homography {
  const [origin, xEnd, opposite, yEnd] = cornerPixels.map(convertToVector);
  // In a rectangle, origin = xEnd + yEnd - opposite, which gives each corner's relative depth.
  const [xEndDepth, yEndDepth] = decomposeVector(origin, [
    xEnd,
    yEnd,
    opposite,
  ]);
  const getAxis = (end: Vector, depth: number, length: number): Vector =>
    scaleVector(subtractVectors(scaleVector(end, depth), origin), 1 / length);
  return [
    getAxis(xEnd, xEndDepth, TABLE_LENGTH),
    getAxis(yEnd, yEndDepth, TABLE_WIDTH),
    origin,
  ];
}

export function projectToPhoto(homography: Homography, point: Point): Point {
  const [xAxis, yAxis, origin] = homography;
  const [x, y, depth] = origin.map(
    (value, row) => value + point.x * xAxis[row] + point.y * yAxis[row],
  );
  return {x: x / depth, y: y / depth};
}

/** The inverse of `projectToPhoto`. Returns null if `pixel` is above the horizon. */
export function projectToTable(
  homography: Homography,
  pixel: Point,
): Point | null {
  const [x, y, weight] = decomposeVector(convertToVector(pixel), homography);
  return weight > 0 ? {x: x / weight, y: y / weight} : null;
}

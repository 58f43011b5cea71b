import type {Rail} from 'domain/physics/types';
import {interpolatePoint, type Point} from 'domain/table/coordinates';
import {
  DIAMOND_SETBACK,
  DIAMOND_SPACING,
  TABLE_LENGTH,
  TABLE_WIDTH,
} from 'domain/table/dimensions';
import {isLongRail} from 'domain/table/rails';

/** A system number and its point on the diamond line. */
interface ScaleAnchor {
  readonly value: number;
  readonly point: Point;
  readonly rail: Rail;
}

/** A rail numbering: anchors in increasing value, interpolated linearly. */
export type Scale = readonly ScaleAnchor[];

/** The distance in diamonds from a corner of the cloth to that of the diamond lines. */
export const CORNER_OVERHANG = DIAMOND_SETBACK / DIAMOND_SPACING;

const DIAMOND_LINE_COORDINATES: Readonly<Record<Rail, number>> = {
  N: TABLE_WIDTH + DIAMOND_SETBACK,
  S: -DIAMOND_SETBACK,
  W: -DIAMOND_SETBACK,
  E: TABLE_LENGTH + DIAMOND_SETBACK,
};
/** Lets a line through an anchor cross the scale despite floating-point error. */
const FRACTION_TOLERANCE = 1e-9;

/** Numbers `rail` with `values`, at `positions` in diamonds from the W or S end. */
export function createScale(
  rail: Rail,
  values: readonly number[],
  positions: readonly number[] = values,
): Scale {
  const across = DIAMOND_LINE_COORDINATES[rail];
  return values.map((value, index) => {
    const along = positions[index] * DIAMOND_SPACING;
    const point = isLongRail(rail)
      ? {x: along, y: across}
      : {x: across, y: along};
    return {value, point, rail};
  });
}

/** Returns the point of `value`. Beyond either end, the last interval continues. */
export function getScalePoint(scale: Scale, value: number): Point {
  let index = 1;
  while (index < scale.length - 1 && scale[index].value < value) {
    index++;
  }
  const from = scale[index - 1];
  const to = scale[index];
  const fraction = (value - from.value) / (to.value - from.value);
  return interpolatePoint(from.point, to.point, fraction);
}

/** Returns the number at which the ray from `origin` crosses `scale`, or null. */
export function readScale(
  scale: Scale,
  origin: Point,
  directionRad: number,
): number | null {
  const rayX = Math.cos(directionRad);
  const rayY = Math.sin(directionRad);
  for (let index = 1; index < scale.length; index++) {
    const from = scale[index - 1];
    const to = scale[index];
    const spanX = to.point.x - from.point.x;
    const spanY = to.point.y - from.point.y;
    const offsetX = from.point.x - origin.x;
    const offsetY = from.point.y - origin.y;
    const determinant = rayX * spanY - rayY * spanX;
    const distance = (offsetX * spanY - offsetY * spanX) / determinant;
    const fraction = (offsetX * rayY - offsetY * rayX) / determinant;
    if (distance > 0 && Math.abs(fraction - 0.5) <= 0.5 + FRACTION_TOLERANCE) {
      return from.value + fraction * (to.value - from.value);
    }
  }
  return null;
}

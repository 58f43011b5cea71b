import {DIAMOND_SPACING, TABLE_WIDTH} from './dimensions';

/**
 * The origin is a corner of the playing surface and x is the long axis.
 * Values are in metres unless a name says otherwise.
 */
export interface Point {
  readonly x: number;
  readonly y: number;
}

/** Ball centres in metres: cue ball, first object ball, second object ball. */
export type BallLayout = readonly [Point, Point, Point];
export type BallIndex = 0 | 1 | 2;
export const BALL_INDICES: readonly BallIndex[] = [0, 1, 2];

/** Ball centres in table widths (x 0-2, y 0-1), the unit of stored positions. */
export interface StoredLayout {
  readonly cue: Point;
  readonly ob1: Point;
  readonly ob2: Point;
}

export function scalePoint(point: Point, factor: number): Point {
  return {x: point.x * factor, y: point.y * factor};
}

export function convertMetresToDiamonds(point: Point): Point {
  return scalePoint(point, 1 / DIAMOND_SPACING);
}

export function convertDiamondsToMetres(point: Point): Point {
  return scalePoint(point, DIAMOND_SPACING);
}

export function convertToStoredLayout(balls: BallLayout): StoredLayout {
  const [cue, ob1, ob2] = balls.map(ball => scalePoint(ball, 1 / TABLE_WIDTH));
  return {cue, ob1, ob2};
}

export function convertFromStoredLayout(layout: StoredLayout): BallLayout {
  return [
    scalePoint(layout.cue, TABLE_WIDTH),
    scalePoint(layout.ob1, TABLE_WIDTH),
    scalePoint(layout.ob2, TABLE_WIDTH),
  ];
}

export function getDistance(from: Point, to: Point): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

/** Returns the angle from the x axis, counter-clockwise seen from above. */
export function getDirection(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

/** Returns the point at `fraction` of the way from `from` to `to`. */
export function interpolatePoint(
  from: Point,
  to: Point,
  fraction: number,
): Point {
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
  };
}

export function translatePoint(
  point: Point,
  directionRad: number,
  distance: number,
): Point {
  return {
    x: point.x + distance * Math.cos(directionRad),
    y: point.y + distance * Math.sin(directionRad),
  };
}

export function swapObjectBalls(balls: BallLayout): BallLayout {
  return [balls[0], balls[2], balls[1]];
}

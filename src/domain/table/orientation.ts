import type {Rail} from 'domain/physics/types';
import type {Point} from './coordinates';
import {TABLE_LENGTH, TABLE_WIDTH} from './dimensions';
import {isLongRail, OPPOSITE_RAILS} from './rails';

/**
 * One of the table's four symmetries. Each is its own inverse, so the same
 * call converts to and from the orientation in which a system is defined.
 */
export interface Orientation {
  readonly isXFlipped: boolean;
  readonly isYFlipped: boolean;
}

export const ORIENTATIONS: readonly Orientation[] = [
  {isXFlipped: false, isYFlipped: false},
  {isXFlipped: true, isYFlipped: false},
  {isXFlipped: false, isYFlipped: true},
  {isXFlipped: true, isYFlipped: true},
];

export const BASE_ORIENTATION = ORIENTATIONS[0];

export function orientPoint(point: Point, orientation: Orientation): Point {
  return {
    x: orientation.isXFlipped ? TABLE_LENGTH - point.x : point.x,
    y: orientation.isYFlipped ? TABLE_WIDTH - point.y : point.y,
  };
}

export function orientDirection(
  directionRad: number,
  orientation: Orientation,
): number {
  const flippedRad = orientation.isXFlipped
    ? Math.PI - directionRad
    : directionRad;
  return orientation.isYFlipped ? -flippedRad : flippedRad;
}

/** A single reflection swaps left and right; two make a rotation. */
export function isMirrored(orientation: Orientation): boolean {
  return orientation.isXFlipped !== orientation.isYFlipped;
}

/** Returns the orientation in which `directionRad` has decreasing x and increasing y. */
export function getDirectionOrientation(directionRad: number): Orientation {
  return {
    isXFlipped: Math.cos(directionRad) > 0,
    isYFlipped: Math.sin(directionRad) < 0,
  };
}

export function orientRail(rail: Rail, orientation: Orientation): Rail {
  const isFlipped = isLongRail(rail)
    ? orientation.isYFlipped
    : orientation.isXFlipped;
  return isFlipped ? OPPOSITE_RAILS[rail] : rail;
}

import {getDirection, getDistance, type Point} from 'domain/table/coordinates';
import {BALL_DIAMETER} from 'domain/table/dimensions';
import {convertToDegrees, convertToRadians} from 'domain/table/numbers';
import {SOURCES} from './sources';
import type {BallFirstSystemDef, HitSide} from './types';

export const BALL_FIRST: BallFirstSystemDef = {
  id: 'ballFirst',
  family: 'ballFirst',
  formula: 'thickness = 1 - sin(cut angle)',
  aimRange: {min: 0.02, max: 1},
  standardSetting: {speedLevel: 2.5, sideTips: 0, verticalTips: 2},
  evidence: 'published',
  sources: [
    SOURCES.alciatoreThirtyDegreeRule,
    SOURCES.pooltoolThirtyDegreeRule,
  ],
};

export function convertThicknessToCutAngle(thickness: number): number {
  return convertToDegrees(Math.asin(1 - thickness));
}

export function convertCutAngleToThickness(cutAngleDeg: number): number {
  return 1 - Math.sin(convertToRadians(cutAngleDeg));
}

export function getOppositeSide(side: HitSide): HitSide {
  return side === 'left' ? 'right' : 'left';
}

/** Returns the direction from `cue` that hits `side` of `ball` at `thickness`. */
export function getHitDirection(
  cue: Point,
  ball: Point,
  side: HitSide,
  thickness: number,
): number {
  const sine = (BALL_DIAMETER * (1 - thickness)) / getDistance(cue, ball);
  const angleRad = Math.asin(Math.min(sine, 1));
  return getDirection(cue, ball) + (side === 'left' ? angleRad : -angleRad);
}

/** The inverse of `getHitDirection`. Returns null if the line misses `ball`. */
export function readHit(
  cue: Point,
  ball: Point,
  directionRad: number,
): {side: HitSide; thickness: number} | null {
  const angleRad = directionRad - getDirection(cue, ball);
  const offset = getDistance(cue, ball) * Math.sin(angleRad);
  const thickness = 1 - Math.abs(offset) / BALL_DIAMETER;
  return thickness >= 0 && Math.cos(angleRad) > 0
    ? {side: offset > 0 ? 'left' : 'right', thickness}
    : null;
}

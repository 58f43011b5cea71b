import type {Rail} from 'domain/physics/types';
import {convertToDegrees} from './numbers';

export const OPPOSITE_RAILS: Readonly<Record<Rail, Rail>> = {
  N: 'S',
  S: 'N',
  W: 'E',
  E: 'W',
};

export function isLongRail(rail: Rail): boolean {
  return rail === 'N' || rail === 'S';
}

/** Returns the acute angle between `rail` and a line of travel. */
export function getApproachAngleDeg(rail: Rail, directionRad: number): number {
  const normalComponent = isLongRail(rail)
    ? Math.sin(directionRad)
    : Math.cos(directionRad);
  return convertToDegrees(Math.asin(Math.abs(normalComponent)));
}

import {convertToDegrees} from 'domain/table/numbers';
import type {Shot} from './types';

/**
 * Returns the angle between the aim line of a ball-first shot and the cue
 * ball's direction as it reaches the first rail. The shot must reach a rail.
 */
export function getDeflectionDeg({stroke, rails: [firstRail]}: Shot): number {
  const turnRad = Math.atan2(firstRail.vy, firstRail.vx) - stroke.directionRad;
  return convertToDegrees(Math.acos(Math.cos(turnRad)));
}

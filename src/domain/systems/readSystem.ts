import type {BallLayout} from 'domain/table/coordinates';
import {ORIENTATIONS, type Orientation} from 'domain/table/orientation';
import {readDiamondSystem} from './diamondReading';
import {readMirrorSystem} from './mirrorReading';
import {SYSTEMS} from './registry';
import type {RailSystemId, SystemReading} from './types';

export function readOrientation(
  balls: BallLayout,
  systemId: RailSystemId,
  orientation: Orientation,
): SystemReading[] {
  const system = SYSTEMS[systemId];
  return system.family === 'railFirst'
    ? readDiamondSystem(balls, system, orientation)
    : readMirrorSystem(balls, system, orientation);
}

/**
 * Returns a system's numbers for a position in all four orientations, in-range
 * readings first. It is cheap enough to call while a ball is dragged.
 */
export function readSystem(
  balls: BallLayout,
  systemId: RailSystemId,
): SystemReading[] {
  const readings = ORIENTATIONS.flatMap(orientation =>
    readOrientation(balls, systemId, orientation),
  );
  return [
    ...readings.filter(reading => reading.isInRange),
    ...readings.filter(reading => !reading.isInRange),
  ];
}

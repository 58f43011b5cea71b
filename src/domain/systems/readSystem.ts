import type {BallLayout} from 'domain/table/coordinates';
import {ORIENTATIONS} from 'domain/table/orientation';
import {readDiamondSystem} from './diamondReading';
import {readMirrorSystem} from './mirrorReading';
import {SYSTEMS} from './registry';
import type {RailSystemId, SystemReading} from './types';

/**
 * Returns a system's numbers for a position in all four orientations, in-range
 * readings first. It is cheap enough to call while a ball is dragged.
 */
export function readSystem(
  balls: BallLayout,
  systemId: RailSystemId,
): SystemReading[] {
  const system = SYSTEMS[systemId];
  const readings = ORIENTATIONS.flatMap<SystemReading>(orientation =>
    system.family === 'railFirst'
      ? readDiamondSystem(balls, system, orientation)
      : readMirrorSystem(balls, system, orientation),
  );
  return [
    ...readings.filter(reading => reading.isInRange),
    ...readings.filter(reading => !reading.isInRange),
  ];
}

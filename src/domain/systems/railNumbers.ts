import type {Rail} from 'domain/physics/types';
import type {Point} from 'domain/table/coordinates';
import type {Range} from 'domain/table/numbers';
import {
  orientPoint,
  orientRail,
  type Orientation,
} from 'domain/table/orientation';
import {addOffset, getAimPoint} from './aim';
import {SYSTEMS} from './registry';
import {getScalePoint, type Scale} from './scale';
import type {RailSystemId, SystemReading} from './types';

/** A system number at its point on the diamond line of the real table. */
export interface RailNumber {
  readonly role: 'start' | 'aim' | 'arrival';
  readonly value: number;
  readonly point: Point;
  /** True for End-Rail's factors, which the ten-per-diamond notation does not scale. */
  readonly isFactor: boolean;
}

export interface RailLabel extends RailNumber {
  readonly rail: Rail;
}

/** Labels extend this far beyond a range, so that its ends can be interpolated. */
const LABEL_RANGE_MARGIN = 0.5;

/**
 * Returns the numbers to print on the rails. Corner-5 and Reverse have start
 * and arrival numbers on the same rail; identical labels appear once.
 */
export function listRailLabels(
  systemId: RailSystemId,
  orientation: Orientation,
): RailLabel[] {
  const system = SYSTEMS[systemId];
  const labels: RailLabel[] = [];
  const addScale = (
    role: RailNumber['role'],
    scale: Scale,
    range: Range,
    isFactor: boolean,
  ): void => {
    for (const anchor of scale) {
      const {value} = anchor;
      const point = orientPoint(anchor.point, orientation);
      const isDuplicate = labels.some(
        label =>
          label.value === value &&
          label.point.x === point.x &&
          label.point.y === point.y,
      );
      const excess = Math.max(range.min - value, value - range.max);
      if (excess <= LABEL_RANGE_MARGIN && !isDuplicate) {
        const rail = orientRail(anchor.rail, orientation);
        labels.push({role, value, point, isFactor, rail});
      }
    }
  };
  for (const scale of system.aimScales) {
    addScale('aim', scale, system.aimRange, false);
  }
  if (system.family === 'railFirst') {
    const isFactor = system.hasFactorOperands;
    addScale('start', system.startScale, system.startRange, isFactor);
    addScale('arrival', system.arrivalScale, system.arrivalRange, isFactor);
  }
  return labels;
}

/** Returns a reading's aim marker, moved by `offset`, and its start and arrival markers. */
export function listMarkers(reading: SystemReading, offset = 0): RailNumber[] {
  const {systemId, orientation} = reading.aim;
  const system = SYSTEMS[systemId];
  const value = addOffset(reading.aim.value, offset);
  const aimMarker: RailNumber = {
    role: 'aim',
    value,
    point: getAimPoint({...reading.aim, value}),
    isFactor: false,
  };
  if (reading.kind !== 'diamond' || system.family !== 'railFirst') {
    return [aimMarker];
  }
  const createMarker = (
    role: 'start' | 'arrival',
    scale: Scale,
  ): RailNumber => ({
    role,
    value: reading[role],
    point: orientPoint(getScalePoint(scale, reading[role]), orientation),
    isFactor: system.hasFactorOperands,
  });
  return [
    aimMarker,
    createMarker('start', system.startScale),
    createMarker('arrival', system.arrivalScale),
  ];
}

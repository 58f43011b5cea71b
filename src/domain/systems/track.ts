import type {PhysicsConstants} from 'domain/physics/constants';
import {simulateShot} from 'domain/physics/simulateShot';
import type {CushionEvent, Rail, ShotEvent} from 'domain/physics/types';
import {
  getDirection,
  getDistance,
  interpolatePoint,
  type Point,
} from 'domain/table/coordinates';
import {DIAMOND_SPACING} from 'domain/table/dimensions';
import {
  divideRange,
  isWithinRange,
  listSteps,
  roundToStep,
  type Range,
} from 'domain/table/numbers';
import {clampToTable} from 'domain/table/placement';
import {FINE_AIM_STEP, FORMULA_STEP} from './aim';
import {getScalePoint, readScale} from './scale';
import {createStroke} from './strokeSetting';
import type {DiamondSystemDef} from './types';

/** A start and an arrival of a diamond system. */
export interface Track {
  readonly start: number;
  readonly arrival: number;
}

/** The direction from the cloth into each cushion. */
const RAIL_NORMALS_RAD: Readonly<Record<Rail, number>> = {
  E: 0,
  N: Math.PI / 2,
  W: Math.PI,
  S: -Math.PI / 2,
};
/** A track's cue ball stands this far from the start number, along the aim line. */
const CUE_DISTANCE = 0.3;

export function getCushionEvents(events: readonly ShotEvent[]): CushionEvent[] {
  return events.filter(event => event.type === 'cushion');
}

/**
 * Returns the arrival number of contacts in the base orientation, or null if
 * they do not follow the system's rails.
 */
export function readArrival(
  system: DiamondSystemDef,
  contacts: readonly CushionEvent[],
): number | null {
  if (system.rails.some((rail, index) => contacts[index]?.rail !== rail)) {
    return null;
  }
  const contact = contacts[system.arrivalRailIndex];
  const sightRad =
    system.arrivalSight === 'through'
      ? Math.atan2(contact.vy, contact.vx)
      : RAIL_NORMALS_RAD[contact.rail];
  return readScale(system.arrivalScale, contact, sightRad);
}

export function isTrackInRange(
  system: DiamondSystemDef,
  {start, arrival}: Track,
): boolean {
  const aim = roundToStep(system.computeAim(start, arrival), FORMULA_STEP);
  const span = roundToStep(start - arrival, FINE_AIM_STEP);
  return (
    isWithinRange(start, system.startRange) &&
    isWithinRange(arrival, system.arrivalRange) &&
    isWithinRange(aim, system.aimRange) &&
    (!system.spanRange || isWithinRange(span, system.spanRange))
  );
}

function combineTracks(
  system: DiamondSystemDef,
  listValues: (range: Range) => number[],
): Track[] {
  return listValues(system.startRange)
    .flatMap(start =>
      listValues(system.arrivalRange).map(arrival => ({start, arrival})),
    )
    .filter(track => isTrackInRange(system, track));
}

/** Returns the in-range tracks of a `gridSize` by `gridSize` grid over the system's range. */
export function listTracks(
  system: DiamondSystemDef,
  gridSize: number,
): Track[] {
  return combineTracks(system, range =>
    divideRange(range, gridSize).map(value => roundToStep(value, FORMULA_STEP)),
  );
}

/** Returns every in-range track that the app can display. */
export function listAllTracks(system: DiamondSystemDef): Track[] {
  return combineTracks(system, range => listSteps(range, FORMULA_STEP));
}

/** Returns the cue ball and direction of the line from `start` through `aim`. */
export function getTrackLine(
  system: DiamondSystemDef,
  start: number,
  aim: number,
): {cue: Point; directionRad: number} {
  const startPoint = getScalePoint(system.startScale, start);
  const aimPoint = getScalePoint(system.aimScales[0], aim);
  const fraction = CUE_DISTANCE / getDistance(startPoint, aimPoint);
  return {
    cue: clampAlongLine(startPoint, aimPoint, fraction),
    directionRad: getDirection(startPoint, aimPoint),
  };
}

/** Returns the first point from `fraction` onward at which a ball fits on the table. */
function clampAlongLine(from: Point, to: Point, fraction: number): Point {
  const point = interpolatePoint(from, to, fraction);
  return getDistance(point, clampToTable(point)) === 0 || fraction >= 0.5
    ? clampToTable(point)
    : clampAlongLine(from, to, fraction + 0.02);
}

/** Plays the standard stroke from `start` through `aim` and returns its arrival number. */
export function simulateArrival(
  system: DiamondSystemDef,
  start: number,
  aim: number,
  constants: PhysicsConstants,
): number | null {
  const {cue, directionRad} = getTrackLine(system, start, aim);
  const stroke = createStroke(directionRad, system.standardSetting);
  const {events} = simulateShot([cue], stroke, constants, {
    maxRailCount: system.rails.length,
  });
  return readArrival(system, getCushionEvents(events));
}

/** Returns the distance in diamonds along the rail between two arrival numbers. */
export function getArrivalDistance(
  system: DiamondSystemDef,
  arrival: number,
  otherArrival: number,
): number {
  return (
    getDistance(
      getScalePoint(system.arrivalScale, arrival),
      getScalePoint(system.arrivalScale, otherArrival),
    ) / DIAMOND_SPACING
  );
}

/** Returns by how many diamonds the formula's aim misses the track's arrival, or Infinity on other rails. */
export function measureArrivalError(
  system: DiamondSystemDef,
  {start, arrival}: Track,
  constants: PhysicsConstants,
): number {
  const aim = roundToStep(system.computeAim(start, arrival), FORMULA_STEP);
  const simulatedArrival = simulateArrival(system, start, aim, constants);
  return simulatedArrival === null
    ? Infinity
    : getArrivalDistance(system, arrival, simulatedArrival);
}

import {STANDARD_CONSTANTS} from 'domain/physics/constants';
import {recordShot} from 'domain/physics/simulateShot';
import {getPolyline} from 'domain/physics/trajectory';
import type {CushionEvent} from 'domain/physics/types';
import {FORMULA_STEP} from 'domain/systems/aim';
import {CORNER5} from 'domain/systems/corner5';
import {getScalePoint, readScale} from 'domain/systems/scale';
import {createStroke} from 'domain/systems/strokeSetting';
import {getCushionEvents, getTrackLine} from 'domain/systems/track';
import type {Point} from 'domain/table/coordinates';
import {clampToRange, roundToStep, type Range} from 'domain/table/numbers';
import {clampToTable} from 'domain/table/placement';

/** The Corner-5 arrival numbers that a player can mark. */
export const ARRIVAL_RANGE: Range = {min: 0, max: 6};

/** Returns a guided shot's path on the standard table, up to its third rail. */
export function traceGuidedShot({start, aim}: {start: number; aim: number}): {
  cue: Point;
  path: Point[];
  rails: CushionEvent[];
} {
  const {cue, directionRad} = getTrackLine(CORNER5, start, aim);
  const stroke = createStroke(directionRad, CORNER5.standardSetting);
  const recording = recordShot([cue], stroke, STANDARD_CONSTANTS, {
    maxRailCount: CORNER5.rails.length,
  });
  return {
    cue,
    path: getPolyline(recording, 0),
    rails: getCushionEvents(recording.events),
  };
}

/** Returns the cue ball's centre when it touches the third rail at `arrival`. */
export function getArrivalContact(arrival: number): Point {
  return clampToTable(getScalePoint(CORNER5.arrivalScale, arrival));
}

/** Returns the markable arrival number that is nearest to being opposite `point`. */
export function readMarkedArrival(point: Point): number {
  const x = clampToRange(point.x, {
    min: getArrivalContact(ARRIVAL_RANGE.min).x,
    max: getArrivalContact(ARRIVAL_RANGE.max).x,
  });
  const arrival = readScale(CORNER5.arrivalScale, {x, y: 0}, -Math.PI / 2);
  return roundToStep(arrival ?? ARRIVAL_RANGE.min, FORMULA_STEP);
}

import {
  getDirection,
  type BallLayout,
  type Point,
} from 'domain/table/coordinates';
import {roundToStep} from 'domain/table/numbers';
import {
  getDirectionOrientation,
  orientDirection,
  orientPoint,
  orientRail,
} from 'domain/table/orientation';
import {getHitDirection, readHit} from './ballFirst';
import {SYSTEMS} from './registry';
import {getScalePoint, readScale} from './scale';
import type {SystemId} from './systemIds';
import type {Aim, RailAim, RailSystemId} from './types';

/** Thickness and fine aim are displayed and searched in these steps. */
export const FINE_AIM_STEP = 0.01;
/** A formula's operands and result are rounded to this step. */
export const FORMULA_STEP = 0.1;

/** Returns the point on the diamond line through which `aim` is played. */
export function getAimPoint(aim: RailAim): Point {
  const {aimScales} = SYSTEMS[aim.systemId];
  const baseRail = orientRail(aim.rail, aim.orientation);
  const scale =
    aimScales.find(anchors => anchors[0].rail === baseRail) ?? aimScales[0];
  return orientPoint(getScalePoint(scale, aim.value), aim.orientation);
}

export function convertAimToDirection(balls: BallLayout, aim: Aim): number {
  return aim.systemId === 'ballFirst'
    ? getHitDirection(balls[0], balls[aim.ballIndex], aim.side, aim.value)
    : getDirection(balls[0], getAimPoint(aim));
}

/** Returns the unrounded aim of a line from `cue`, or null if it crosses no aim number. */
export function readRailAim(
  cue: Point,
  systemId: RailSystemId,
  directionRad: number,
): RailAim | null {
  const orientation = getDirectionOrientation(directionRad);
  for (const scale of SYSTEMS[systemId].aimScales) {
    const value = readScale(
      scale,
      orientPoint(cue, orientation),
      orientDirection(directionRad, orientation),
    );
    if (value !== null) {
      const rail = orientRail(scale[0].rail, orientation);
      return {systemId, orientation, rail, value};
    }
  }
  return null;
}

/**
 * Returns a direction as a system's aim, to 0.01. Returns null if the line
 * misses the first object ball (ball-first) or the system's aim numbers.
 */
export function convertDirectionToAim(
  balls: BallLayout,
  systemId: SystemId,
  directionRad: number,
): Aim | null {
  if (systemId !== 'ballFirst') {
    const aim = readRailAim(balls[0], systemId, directionRad);
    return aim && setAimValue(aim, aim.value);
  }
  const hit = readHit(balls[0], balls[1], directionRad);
  return (
    hit && {
      systemId,
      ballIndex: 1,
      side: hit.side,
      value: roundToStep(hit.thickness, FINE_AIM_STEP),
    }
  );
}

/** Returns true if two aims are at the same rail in the same orientation. */
export function isSameRailRoute(aim: RailAim, other: RailAim): boolean {
  return (
    aim.rail === other.rail &&
    aim.orientation.isXFlipped === other.orientation.isXFlipped &&
    aim.orientation.isYFlipped === other.orientation.isYFlipped
  );
}

/** Returns a copy of `aim` with `value` rounded to a displayable step. */
export function setAimValue<Type extends Aim>(aim: Type, value: number): Type {
  return {...aim, value: roundToStep(value, FINE_AIM_STEP)};
}

/** Adds two decimal values without binary rounding error. */
export function addOffset(value: number, offset: number): number {
  return roundToStep(value + offset, 1e-9);
}

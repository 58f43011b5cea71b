import {
  convertAimToDirection,
  FINE_AIM_STEP,
  FORMULA_STEP,
  getAimPoint,
  isSameRailRoute,
  readRailAim,
} from 'domain/systems/aim';
import {BALL_FIRST} from 'domain/systems/ballFirst';
import {SYSTEMS} from 'domain/systems/registry';
import type {SystemId} from 'domain/systems/systemIds';
import type {Aim, BallAim, RailAim, RailSystemId} from 'domain/systems/types';
import {
  getDirection,
  getDistance,
  type BallLayout,
  type Point,
} from 'domain/table/coordinates';
import {DIAMOND_SPACING, TABLE_WIDTH} from 'domain/table/dimensions';
import {clampToRange, listSteps} from 'domain/table/numbers';
import {
  ORIENTATIONS,
  orientPoint,
  orientRail,
  type Orientation,
} from 'domain/table/orientation';

/** A touch this far beside the line through the first ball, in metres, is the thinnest hit. */
const THINNEST_TOUCH_OFFSET = DIAMOND_SPACING;
const NEUTRAL_RAIL_AIM_RATIO = 0.9;
/** The corner that the cue ball travels toward in the base orientation. */
const BASE_CORNER: Point = {x: 0, y: TABLE_WIDTH};

/** The aims that one slider covers, in its order. */
export interface AimGroup {
  /** The corner that the cue ball travels toward. Null for ball-first. */
  readonly orientation: Orientation | null;
  readonly aims: readonly Aim[];
}

/** An element of the groups that `listAimGroups` returns. */
export interface AimSelection {
  readonly groupIndex: number;
  readonly aimIndex: number;
}

/** From the thinnest hit on the left, through a full hit, to the thinnest on the right. */
function listBallAims(): BallAim[] {
  const values = listSteps(BALL_FIRST.aimRange, FINE_AIM_STEP);
  const createAim = (side: BallAim['side'], value: number): BallAim => ({
    systemId: 'ballFirst',
    ballIndex: 1,
    side,
    value,
  });
  return [
    ...values.map(value => createAim('left', value)),
    ...values
      .slice(0, -1)
      .reverse()
      .map(value => createAim('right', value)),
  ];
}

/** Returns true if the direction of `aim` reads back as the same rail and orientation. */
function isReachable(cue: Point, aim: RailAim): boolean {
  const aimPoint = getAimPoint(aim);
  const readAim = readRailAim(cue, aim.systemId, getDirection(cue, aimPoint));
  return (
    // A line along an axis belongs to two orientations.
    Math.min(Math.abs(aimPoint.x - cue.x), Math.abs(aimPoint.y - cue.y)) >
      0.001 &&
    readAim !== null &&
    isSameRailRoute(readAim, aim)
  );
}

function listRailAims(
  cue: Point,
  systemId: RailSystemId,
  orientation: Orientation,
  step: number,
): RailAim[] {
  // Reversing puts Umbrella's short rail first, so its aims run around the corner.
  // A scale's two ends are left out, because a rounded direction can miss them.
  return [...SYSTEMS[systemId].aimScales]
    .reverse()
    .flatMap(scale =>
      listSteps({min: scale[0].value, max: scale[scale.length - 1].value}, step)
        .slice(1, -1)
        .map(value => ({
          systemId,
          orientation,
          rail: orientRail(scale[0].rail, orientation),
          value,
        })),
    )
    .filter(aim => isReachable(cue, aim));
}

/** Returns every aim of a system in a position. No group is empty. */
export function listAimGroups(
  balls: BallLayout,
  systemId: SystemId,
  railStep = FORMULA_STEP,
): AimGroup[] {
  if (systemId === 'ballFirst') {
    return [{orientation: null, aims: listBallAims()}];
  }
  return ORIENTATIONS.map(orientation => ({
    orientation,
    aims: listRailAims(balls[0], systemId, orientation, railStep),
  })).filter(({aims}) => aims.length > 1);
}

/** Returns a full hit, or a rail aim near the end of its slider, where few answers lie. */
export function selectNeutralAim(
  groups: readonly AimGroup[],
  groupIndex: number,
): AimSelection {
  const {orientation, aims} = groups[groupIndex];
  const ratio = orientation ? NEUTRAL_RAIL_AIM_RATIO : 0.5;
  return {groupIndex, aimIndex: Math.floor(aims.length * ratio)};
}

/** Aims toward the far corner. That depends on the cue ball alone, so it gives no answer away. */
export function selectInitialAim(
  [cue]: BallLayout,
  groups: readonly AimGroup[],
): AimSelection {
  const cornerDistances = groups.map(({orientation}) =>
    orientation ? getDistance(orientPoint(cue, orientation), BASE_CORNER) : 0,
  );
  return selectNeutralAim(
    groups,
    cornerDistances.indexOf(Math.max(...cornerDistances)),
  );
}

/** Magnifies the first ball, which is too small on the screen to touch a part of. */
function selectTouchedThickness(
  [cue, ball]: BallLayout,
  {aims}: AimGroup,
  point: Point,
): AimSelection {
  const leftOffset =
    getDistance(cue, point) *
    Math.sin(getDirection(cue, point) - getDirection(cue, ball));
  const ratio = clampToRange(0.5 - leftOffset / (2 * THINNEST_TOUCH_OFFSET), {
    min: 0,
    max: 1,
  });
  return {groupIndex: 0, aimIndex: Math.round(ratio * (aims.length - 1))};
}

/** Returns the aim that a touch at `point` asks for. */
export function selectTouchedAim(
  balls: BallLayout,
  groups: readonly AimGroup[],
  point: Point,
): AimSelection {
  if (groups[0].orientation === null) {
    return selectTouchedThickness(balls, groups[0], point);
  }
  const touchRad = getDirection(balls[0], point);
  let selection = {groupIndex: 0, aimIndex: 0};
  let maxCosine = -Infinity;
  groups.forEach(({aims}, groupIndex) => {
    aims.forEach((aim, aimIndex) => {
      const cosine = Math.cos(convertAimToDirection(balls, aim) - touchRad);
      if (cosine > maxCosine) {
        maxCosine = cosine;
        selection = {groupIndex, aimIndex};
      }
    });
  });
  return selection;
}

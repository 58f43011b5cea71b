import {convertAimToDirection} from 'domain/systems/aim';
import {
  getDirection,
  getDistance,
  type BallLayout,
  type Point,
} from 'domain/table/coordinates';
import {DIAMOND_SPACING, TABLE_WIDTH} from 'domain/table/dimensions';
import {clampToRange} from 'domain/table/numbers';
import {orientPoint} from 'domain/table/orientation';
import type {AimGroup} from './aimOptions';

/** A touch this far beside the line through the first ball, in metres, is the thinnest hit. */
const THINNEST_TOUCH_OFFSET = DIAMOND_SPACING;
const NEUTRAL_RAIL_AIM_RATIO = 0.9;
/** The corner that the cue ball travels toward in the base orientation. */
const BASE_CORNER: Point = {x: 0, y: TABLE_WIDTH};

/** An element of the groups that `listAimGroups` returns. */
export interface AimSelection {
  readonly groupIndex: number;
  readonly aimIndex: number;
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

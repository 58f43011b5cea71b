import {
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
  type BallLayout,
  type Point,
} from 'domain/table/coordinates';
import {listSteps} from 'domain/table/numbers';
import {
  ORIENTATIONS,
  orientRail,
  type Orientation,
} from 'domain/table/orientation';

/** The aims that one slider covers, in its order. */
export interface AimGroup {
  /** The corner that the cue ball travels toward. Null for ball-first. */
  readonly orientation: Orientation | null;
  readonly aims: readonly Aim[];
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

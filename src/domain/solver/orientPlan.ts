import {getOppositeSide} from 'domain/systems/ballFirst';
import {orientSetting} from 'domain/systems/strokeSetting';
import type {Aim} from 'domain/systems/types';
import type {BallLayout} from 'domain/table/coordinates';
import {
  isMirrored,
  orientPoint,
  orientRail,
  type Orientation,
} from 'domain/table/orientation';
import type {ShotPlan} from './types';

export function orientLayout(
  [cue, first, second]: BallLayout,
  orientation: Orientation,
): BallLayout {
  return [
    orientPoint(cue, orientation),
    orientPoint(first, orientation),
    orientPoint(second, orientation),
  ];
}

export function orientAim(aim: Aim, orientation: Orientation): Aim {
  if (aim.systemId === 'ballFirst') {
    return isMirrored(orientation)
      ? {...aim, side: getOppositeSide(aim.side)}
      : aim;
  }
  return {
    ...aim,
    rail: orientRail(aim.rail, orientation),
    orientation: {
      isXFlipped: aim.orientation.isXFlipped !== orientation.isXFlipped,
      isYFlipped: aim.orientation.isYFlipped !== orientation.isYFlipped,
    },
  };
}

/** Returns the same shot for the layout that `orientLayout` gives. */
export function orientPlan(plan: ShotPlan, orientation: Orientation): ShotPlan {
  return {
    aim: orientAim(plan.aim, orientation),
    setting: orientSetting(plan.setting, orientation),
  };
}

import type {PhysicsConstants} from 'domain/physics/constants';
import {recordShot} from 'domain/physics/simulateShot';
import {getPositionAt} from 'domain/physics/trajectory';
import type {Stroke} from 'domain/physics/types';
import {
  BALL_DIAMETER,
  BALL_RADIUS,
  DIAMOND_SPACING,
  TABLE_LENGTH,
  TABLE_WIDTH,
} from 'domain/table/dimensions';
import {roundToStep, type Range} from 'domain/table/numbers';
import {isMirrored, type Orientation} from 'domain/table/orientation';

/** Where the tip meets the cue ball. Positive is right of and above the centre. */
export interface TipPosition {
  readonly sideTips: number;
  readonly verticalTips: number;
}

/** A stroke without its direction, in the units that the player reads. */
export interface StrokeSetting extends TipPosition {
  readonly speedLevel: number;
}

/** Tips and speed levels are displayed and searched in half steps. */
export const SETTING_STEP = 0.5;
export const SPEED_LEVEL_RANGE: Range = {min: 1, max: 5};
/** One tip as a fraction of the ball radius. */
export const TIP_OFFSET = 0.15;
/** The miscue limit, half a ball radius from the centre. */
export const MAX_TIP_COUNT = 0.5 / TIP_OFFSET;
/** Cue ball speeds in m/s for levels 1, 1.5, ... 5. */
const SPEEDS = [1.5, 1.8, 2.1, 2.45, 2.8, 3.2, 3.6, 4.1, 4.6];
const LAG_VERTICAL_TIPS = 2;

/** Returns the cue ball speed in m/s. */
export function getSpeed(speedLevel: number): number {
  return SPEEDS[Math.round((speedLevel - 1) / SETTING_STEP)];
}

/** Returns the distance of the tip from the ball's centre, in tips. */
export function getTipCount({sideTips, verticalTips}: TipPosition): number {
  return Math.sqrt(sideTips * sideTips + verticalTips * verticalTips);
}

/** Returns the nearest position in half tips that is within the miscue limit. */
export function snapTipPosition(tip: TipPosition): TipPosition {
  const tipCount = getTipCount(tip);
  for (let radius = Math.min(tipCount, MAX_TIP_COUNT); ; radius -= 0.1) {
    const scale = radius > 0 ? radius / tipCount : 0;
    const snappedTip = {
      sideTips: roundToStep(tip.sideTips * scale, SETTING_STEP),
      verticalTips: roundToStep(tip.verticalTips * scale, SETTING_STEP),
    };
    if (!(getTipCount(snappedTip) > MAX_TIP_COUNT)) {
      return snappedTip;
    }
  }
}

/** Returns the tip's clock position to the half hour, or null at the centre. */
export function getClockPosition(
  tip: TipPosition,
): {hour: number; minute: number} | null {
  if (getTipCount(tip) === 0) {
    return null;
  }
  const angleRad = Math.atan2(tip.sideTips, tip.verticalTips);
  const halfHourCount = (Math.round((angleRad * 12) / Math.PI) + 24) % 24;
  return {
    hour: Math.floor(halfHourCount / 2) || 12,
    minute: (halfHourCount % 2) * 30,
  };
}

export function orientSetting(
  setting: StrokeSetting,
  orientation: Orientation,
): StrokeSetting {
  // Subtracting from zero keeps a centred tip at +0.
  return isMirrored(orientation)
    ? {...setting, sideTips: 0 - setting.sideTips}
    : setting;
}

export function createStroke(
  directionRad: number,
  setting: StrokeSetting,
): Stroke {
  return {
    speed: getSpeed(setting.speedLevel),
    directionRad,
    sideOffset: setting.sideTips * TIP_OFFSET,
    verticalOffset: setting.verticalTips * TIP_OFFSET,
  };
}

/**
 * Returns how far a lag from the head string runs at `speedLevel`, to 0.1: the
 * short rails that it reaches, plus the fraction of the next table length.
 */
export function countLagRails(
  speedLevel: number,
  constants: PhysicsConstants,
): number {
  const cue = {x: 2 * DIAMOND_SPACING, y: TABLE_WIDTH / 2};
  const setting = {speedLevel, sideTips: 0, verticalTips: LAG_VERTICAL_TIPS};
  const lag = recordShot([cue], createStroke(0, setting), constants, {
    until: 'rest',
  });
  const lastRailX = lag.events[lag.events.length - 1]?.x ?? BALL_RADIUS;
  const restX = getPositionAt(lag, 0, lag.duration).x;
  const fraction = Math.abs(restX - lastRailX) / (TABLE_LENGTH - BALL_DIAMETER);
  return roundToStep(lag.events.length + fraction, 0.1);
}

import {FINE_AIM_STEP, setAimValue} from 'domain/systems/aim';
import {BALL_FIRST} from 'domain/systems/ballFirst';
import {SYSTEMS} from 'domain/systems/registry';
import {
  getTipCount,
  MAX_TIP_COUNT,
  orientSetting,
  SETTING_STEP,
  SPEED_LEVEL_RANGE,
  type StrokeSetting,
} from 'domain/systems/strokeSetting';
import type {Aim, SystemReading} from 'domain/systems/types';
import {isWithinRange, roundToStep, type Range} from 'domain/table/numbers';
import {orientRail} from 'domain/table/orientation';
import {areBallsTouching} from 'domain/table/placement';
import {convertEighthsToThickness} from './playShot';
import {getRadicalInverse} from './strokeErrors';
import type {ShotPlan, SolveRequest} from './types';

/** An interval of aims, such as one side of a ball, and the strokes to try on it. */
export interface SearchLine {
  readonly aim: Aim;
  readonly range: Range;
  readonly scanStep: number;
  /** The settings of the first scan. Refinement may reach any allowed setting. */
  readonly settings: readonly StrokeSetting[];
  readonly isSettingAllowed: (setting: StrokeSetting) => boolean;
  /** How the cue ball's contacts must begin: rails by letter, balls by index. */
  readonly routePrefix: string;
  readonly reading: SystemReading | null;
  /** Success probability that is worth giving up because `plan` is easier to repeat. */
  readonly getBonus: (plan: ShotPlan) => number;
}

const THICKNESS_SCAN_STEP = 0.1;
const SCANNED_THICKNESS_COUNT = 10;
const WHOLE_EIGHTH_BONUS = 0.05;
/** The fine aim stays within this many diamonds of the formula. */
const FINE_AIM_RADIUS = 0.5;
const RAIL_SCAN_STEP = 0.04;
const HEADLINE_BONUS = 0.03;
const STANDARD_SETTING_BONUS = 0.03;
/** How far a rail system's stroke may differ from its standard one. */
const MAX_SETTING_CHANGE: StrokeSetting = {
  speedLevel: 1.5,
  sideTips: 0.5,
  verticalTips: 1,
};

export function getSettingKey(setting: StrokeSetting): string {
  return `${setting.speedLevel},${setting.sideTips},${setting.verticalTips}`;
}

export function listNeighbourSettings(setting: StrokeSetting): StrokeSetting[] {
  const {speedLevel, sideTips, verticalTips} = setting;
  return [-SETTING_STEP, SETTING_STEP].flatMap(step => [
    {speedLevel: speedLevel + step, sideTips, verticalTips},
    {speedLevel, sideTips: sideTips + step, verticalTips},
    {speedLevel, sideTips, verticalTips: verticalTips + step},
  ]);
}

function applyConstraints(
  request: SolveRequest,
  setting: StrokeSetting,
): StrokeSetting {
  const {sideTips, verticalTips} = request.spin ?? setting;
  const speedLevel = request.speedLevel ?? setting.speedLevel;
  return {speedLevel, sideTips, verticalTips};
}

function isSameSetting(setting: StrokeSetting, other: StrokeSetting): boolean {
  return (
    setting.speedLevel === other.speedLevel &&
    setting.sideTips === other.sideTips &&
    setting.verticalTips === other.verticalTips
  );
}

function isPlayable(request: SolveRequest, setting: StrokeSetting): boolean {
  return (
    getTipCount(setting) <= MAX_TIP_COUNT &&
    isWithinRange(setting.speedLevel, SPEED_LEVEL_RANGE) &&
    isSameSetting(setting, applyConstraints(request, setting))
  );
}

/** Returns up to `count` distinct settings, spread evenly but favouring follow and medium speed. */
function sampleSettings(request: SolveRequest, count: number): StrokeSetting[] {
  const settings = new Map<string, StrokeSetting>();
  for (let index = 1; index <= 4 * count && settings.size < count; index++) {
    const side = getRadicalInverse(index, 2);
    const vertical = getRadicalInverse(index, 3);
    const speed = getRadicalInverse(index, 5);
    const setting = applyConstraints(request, {
      speedLevel: roundToStep(1 + 2.2 * speed + 2 * speed ** 6, SETTING_STEP),
      sideTips: roundToStep(3.2 * Math.cos(Math.PI * side), SETTING_STEP),
      verticalTips: roundToStep(
        3 - 3.5 * vertical - 2.7 * vertical ** 6,
        SETTING_STEP,
      ),
    });
    if (isPlayable(request, setting)) {
      settings.set(getSettingKey(setting), setting);
    }
  }
  return Array.from(settings.values());
}

/** Returns a line for each side of a ball, sized to a scan of about `simulationCount`. */
export function createBallLines(
  request: SolveRequest,
  ballIndex: 1 | 2,
  simulationCount: number,
): SearchLine[] {
  // The rules forbid playing into a ball that the cue ball touches.
  if (areBallsTouching(request.balls[0], request.balls[ballIndex])) {
    return [];
  }
  const thickness =
    request.thicknessEighths &&
    convertEighthsToThickness(request.thicknessEighths);
  const countPerLine = simulationCount / 2;
  const settings = sampleSettings(
    request,
    countPerLine / (thickness ? 1 : SCANNED_THICKNESS_COUNT),
  );
  const affordableStep = roundToStep(
    settings.length / countPerLine,
    FINE_AIM_STEP,
  );
  return (['left', 'right'] as const).map(side => ({
    aim: {systemId: 'ballFirst', ballIndex, side, value: 0.5},
    range: thickness ? {min: thickness, max: thickness} : BALL_FIRST.aimRange,
    scanStep: Math.min(
      Math.max(affordableStep, FINE_AIM_STEP),
      THICKNESS_SCAN_STEP,
    ),
    settings,
    isSettingAllowed: setting => isPlayable(request, setting),
    routePrefix: String(ballIndex),
    reading: null,
    getBonus: ({aim}) =>
      aim.value === convertEighthsToThickness(Math.round(aim.value * 8))
        ? WHOLE_EIGHTH_BONUS
        : 0,
  }));
}

/** Returns how the cue ball's contacts begin in a shot by the aim's system. */
export function getRoutePrefix({aim}: Pick<SystemReading, 'aim'>): string {
  const system = SYSTEMS[aim.systemId];
  const rails = system.rails.map(rail => orientRail(rail, aim.orientation));
  if (system.family === 'ticky') {
    return `${aim.rail}1${aim.rail}`;
  }
  return system.family === 'umbrella'
    ? `${aim.rail}${rails.find(rail => rail !== aim.rail)}1`
    : rails.join('');
}

/** Returns the formula's aim with the calibrated offset, and the system's standard stroke. */
export function createHeadlinePlan(
  request: SolveRequest,
  {aim}: SystemReading,
): ShotPlan {
  const offset = request.table.calibratedOffsets[aim.systemId];
  const {standardSetting} = SYSTEMS[aim.systemId];
  return {
    aim: setAimValue(aim, aim.value + offset),
    setting: applyConstraints(
      request,
      orientSetting(standardSetting, aim.orientation),
    ),
  };
}

/** Returns the aims and strokes near a rail system's formula. */
export function createRailLine(
  request: SolveRequest,
  reading: SystemReading,
): SearchLine {
  const {aim, setting: standard} = createHeadlinePlan(request, reading);
  const isSettingAllowed = (setting: StrokeSetting): boolean =>
    isPlayable(request, setting) &&
    (['speedLevel', 'sideTips', 'verticalTips'] as const).every(
      name =>
        Math.abs(setting[name] - standard[name]) <= MAX_SETTING_CHANGE[name],
    );
  const faster = {...standard, speedLevel: standard.speedLevel + 1};
  return {
    aim,
    range: {min: aim.value - FINE_AIM_RADIUS, max: aim.value + FINE_AIM_RADIUS},
    scanStep: RAIL_SCAN_STEP,
    settings: [standard, faster].filter(isSettingAllowed),
    isSettingAllowed,
    routePrefix: getRoutePrefix(reading),
    reading,
    getBonus: plan =>
      (plan.aim.value === aim.value ? HEADLINE_BONUS : 0) +
      (isSameSetting(plan.setting, standard) ? STANDARD_SETTING_BONUS : 0),
  };
}

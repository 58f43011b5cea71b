import {setAimValue} from 'domain/systems/aim';
import {SYSTEMS} from 'domain/systems/registry';
import {orientSetting, type StrokeSetting} from 'domain/systems/strokeSetting';
import type {SystemReading} from 'domain/systems/types';
import {orientRail} from 'domain/table/orientation';
import type {SearchLine} from './searchLine';
import {applyConstraints, isPlayable, isSameSetting} from './settings';
import type {ShotPlan, SolveRequest} from './types';

/** The fine aim stays within this many diamonds of the headline. */
const FINE_AIM_RADIUS = 0.5;
const SCAN_STEP = 0.04;
const HEADLINE_BONUS = 0.03;
const STANDARD_SETTING_BONUS = 0.03;
/** How far the stroke may differ from the system's standard one. */
const MAX_SETTING_CHANGE: StrokeSetting = {
  speedLevel: 1.5,
  sideTips: 0.5,
  verticalTips: 1,
};
const SETTING_NAMES = ['speedLevel', 'sideTips', 'verticalTips'] as const;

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

/** Returns the aims and strokes near a rail system's headline. */
export function createRailLine(
  request: SolveRequest,
  reading: SystemReading,
): SearchLine {
  const {aim, setting: standard} = createHeadlinePlan(request, reading);
  const range = {
    min: aim.value - FINE_AIM_RADIUS,
    max: aim.value + FINE_AIM_RADIUS,
  };
  const isSettingAllowed = (setting: StrokeSetting): boolean =>
    isPlayable(request, setting) &&
    SETTING_NAMES.every(
      name =>
        Math.abs(setting[name] - standard[name]) <= MAX_SETTING_CHANGE[name],
    );
  // The standard speed reaches the first ball, but not always the second.
  const faster = {...standard, speedLevel: standard.speedLevel + 1};
  return {
    aim,
    range,
    reading,
    routePrefix: getRoutePrefix(reading),
    listScans: () =>
      [standard, faster]
        .filter(isSettingAllowed)
        .map(setting => ({setting, range, step: SCAN_STEP}))
        .values(),
    isSettingAllowed,
    getEasiestAim: () => aim.value,
    getBonus: plan =>
      (plan.aim.value === aim.value ? HEADLINE_BONUS : 0) +
      (isSameSetting(plan.setting, standard) ? STANDARD_SETTING_BONUS : 0),
  };
}

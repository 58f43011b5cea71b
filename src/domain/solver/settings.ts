import {
  getTipCount,
  MAX_TIP_COUNT,
  SETTING_STEP,
  SPEED_LEVEL_RANGE,
  type StrokeSetting,
} from 'domain/systems/strokeSetting';
import {isWithinRange, roundToStep} from 'domain/table/numbers';
import {getRadicalInverse} from './strokeErrors';
import type {SolveRequest} from './types';

/** The displayable speed levels, and tip positions within the miscue limit. */
const SPEED_LEVEL_COUNT = 9;
const TIP_POSITION_COUNT = 137;
/** About one sample in five is a repeat or beyond the miscue limit. */
const SAMPLES_PER_SETTING = 1.25;
/** Sampling ends once it has drawn each playable setting this often on average. */
const MAX_REPEAT_COUNT = 8;

/** Returns an integer that is different for each displayable setting. */
export function getSettingKey(setting: StrokeSetting): number {
  const {speedLevel, sideTips, verticalTips} = setting;
  return 2 * (400 * speedLevel + 20 * sideTips + verticalTips);
}

export function isSameSetting(
  setting: StrokeSetting,
  other: StrokeSetting,
): boolean {
  return getSettingKey(setting) === getSettingKey(other);
}

/** Replaces the spin and speed of `setting` with those that the player fixed. */
export function applyConstraints(
  request: SolveRequest,
  setting: StrokeSetting,
): StrokeSetting {
  const {sideTips, verticalTips} = request.spin ?? setting;
  const speedLevel = request.speedLevel ?? setting.speedLevel;
  return {speedLevel, sideTips, verticalTips};
}

export function isPlayable(
  request: SolveRequest,
  setting: StrokeSetting,
): boolean {
  return (
    getTipCount(setting) <= MAX_TIP_COUNT &&
    isWithinRange(setting.speedLevel, SPEED_LEVEL_RANGE) &&
    isSameSetting(setting, applyConstraints(request, setting))
  );
}

export function countPlayableSettings(request: SolveRequest): number {
  return (
    (request.spin ? 1 : TIP_POSITION_COUNT) *
    (request.speedLevel ? 1 : SPEED_LEVEL_COUNT)
  );
}

export function listNeighbourSettings(setting: StrokeSetting): StrokeSetting[] {
  const {speedLevel, sideTips, verticalTips} = setting;
  return [-SETTING_STEP, SETTING_STEP].flatMap(step => [
    {speedLevel: speedLevel + step, sideTips, verticalTips},
    {speedLevel, sideTips: sideTips + step, verticalTips},
    {speedLevel, sideTips, verticalTips: verticalTips + step},
  ]);
}

/**
 * Maps a Halton point to a setting. The density follows that of the most
 * reliable shots: strong side spin is common and draw is rare.
 */
function createSampleSetting(index: number): StrokeSetting {
  const side = getRadicalInverse(index, 2);
  const depth = getRadicalInverse(index, 3);
  const speed = getRadicalInverse(index, 5);
  return {
    speedLevel: roundToStep(1.5 + 3.7 * speed ** 1.2, SETTING_STEP),
    sideTips: roundToStep(3.2 * Math.cos(Math.PI * side), SETTING_STEP),
    verticalTips: roundToStep(3 - 3.5 * depth - 2.7 * depth ** 6, SETTING_STEP),
  };
}

/** Yields about `count` distinct playable settings, or fewer if there are not as many. */
export function* sampleSettings(
  request: SolveRequest,
  count: number,
): Generator<StrokeSetting, void, void> {
  const visitedKeys = new Set<number>();
  const sampleCount = Math.min(
    SAMPLES_PER_SETTING * count,
    MAX_REPEAT_COUNT * countPlayableSettings(request),
  );
  for (let index = 1; index <= sampleCount; index++) {
    const setting = applyConstraints(request, createSampleSetting(index));
    const key = getSettingKey(setting);
    if (!visitedKeys.has(key) && isPlayable(request, setting)) {
      visitedKeys.add(key);
      yield setting;
    }
  }
}

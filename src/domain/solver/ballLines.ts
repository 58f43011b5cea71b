import {FINE_AIM_STEP} from 'domain/systems/aim';
import {BALL_FIRST} from 'domain/systems/ballFirst';
import {clampToRange, type Range} from 'domain/table/numbers';
import {areBallsTouching} from 'domain/table/placement';
import {convertEighthsToThickness} from './playShot';
import type {Scan, SearchLine} from './searchLine';
import {countPlayableSettings, isPlayable, sampleSettings} from './settings';
import type {SolveRequest} from './types';

export interface ScanSize {
  /** Approximate, for both sides of the ball together. */
  readonly simulationCount: number;
  /** The largest thickness step. Below an eighth, the whole range is scanned. */
  readonly maxStep: number;
}

export const EIGHTH = 1 / 8;
/** Nine in ten of the most reliable shots have a thickness in this range. */
const COMMON_RANGE: Range = {min: EIGHTH, max: 5 * EIGHTH};
const EXTENDED_RANGE: Range = {min: EIGHTH, max: 1};
/** One setting in this many is scanned over the extended range. */
const EXTENDED_SCAN_INTERVAL = 3;
/** The mean number of eighths that a setting is scanned at. */
const SCANNED_EIGHTH_COUNT = 6;
const MIN_SAMPLE_COUNT = 20;
const WHOLE_EIGHTH_BONUS = 0.05;

function roundToEighth(thickness: number): number {
  return convertEighthsToThickness(Math.round(thickness * 8));
}

function* listEighthScans(
  request: SolveRequest,
  simulationCount: number,
): Generator<Scan, void, void> {
  const settingCount = simulationCount / SCANNED_EIGHTH_COUNT;
  let index = 0;
  for (const setting of sampleSettings(request, settingCount)) {
    const isExtended = index++ % EXTENDED_SCAN_INTERVAL === 0;
    yield {
      setting,
      range: isExtended ? EXTENDED_RANGE : COMMON_RANGE,
      step: EIGHTH,
    };
  }
}

function* listFineScans(
  request: SolveRequest,
  simulationCount: number,
  range: Range,
  step: number,
): Generator<Scan, void, void> {
  const aimCount = (range.max - range.min) / step + 1;
  // Sampling repeats settings, so a small set needs extra samples to be covered.
  const settingCount = Math.max(simulationCount / aimCount, MIN_SAMPLE_COUNT);
  for (const setting of sampleSettings(request, settingCount)) {
    yield {setting, range, step};
  }
}

/** Returns a line for each side of the ball at `ballIndex`. */
export function createBallLines(
  request: SolveRequest,
  ballIndex: 1 | 2,
  size: ScanSize,
): SearchLine[] {
  // The rules forbid playing into a ball that the cue ball touches.
  if (areBallsTouching(request.balls[0], request.balls[ballIndex])) {
    return [];
  }
  const thickness =
    request.thicknessEighths &&
    convertEighthsToThickness(request.thicknessEighths);
  const range = thickness
    ? {min: thickness, max: thickness}
    : BALL_FIRST.aimRange;
  const countPerSide = size.simulationCount / 2;
  // When few settings are playable, the budget goes into a finer step.
  const step = clampToRange(countPlayableSettings(request) / countPerSide, {
    min: FINE_AIM_STEP,
    max: size.maxStep,
  });
  return (['left', 'right'] as const).map(side => ({
    aim: {systemId: 'ballFirst', ballIndex, side, value: range.max},
    range,
    reading: null,
    routePrefix: String(ballIndex),
    listScans: () =>
      step === EIGHTH && !thickness
        ? listEighthScans(request, countPerSide)
        : listFineScans(request, countPerSide, range, step),
    isSettingAllowed: setting => isPlayable(request, setting),
    getEasiestAim: roundToEighth,
    getBonus: ({aim}) =>
      aim.value === roundToEighth(aim.value) ? WHOLE_EIGHTH_BONUS : 0,
  }));
}

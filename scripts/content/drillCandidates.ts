import {STANDARD_CONSTANTS} from 'domain/physics/constants';
import {recordShot} from 'domain/physics/simulateShot';
import {getPositionAt} from 'domain/physics/trajectory';
import {convertEighthsToThickness} from 'domain/solver/playShot';
import type {ShotPlan} from 'domain/solver/types';
import {readDiamondSystem} from 'domain/systems/diamondReading';
import {readMirrorSystem} from 'domain/systems/mirrorReading';
import {getScalePoint} from 'domain/systems/scale';
import {
  createStroke,
  getTipCount,
  type StrokeSetting,
} from 'domain/systems/strokeSetting';
import {getTrackLine} from 'domain/systems/track';
import type {
  DiamondSystemDef,
  MirrorSystemDef,
  RailSystemDef,
  SystemReading,
} from 'domain/systems/types';
import {
  convertDiamondsToMetres,
  getDistance,
  interpolatePoint,
  translatePoint,
  type BallLayout,
  type Point,
} from 'domain/table/coordinates';
import {DIAMOND_SPACING} from 'domain/table/dimensions';
import {BASE_ORIENTATION} from 'domain/table/orientation';
import type {LayoutSketch, TrackSketch} from './drillSketches';
import {getDiamondDistance, listGridPoints} from './setupGrid';
import {listFormulaAims} from './verifyShot';

export interface Candidate {
  readonly balls: BallLayout;
  readonly plan: ShotPlan;
  /** The departure from the sketch and from a plain stroke. About 1 per diamond. */
  readonly cost: number;
}

const DEFAULT_CUE_DISTANCE = 1;
/** Changes of speed level and of tip height. */
const STROKE_CHANGES = [0, 0.5, 1].flatMap(speedChange =>
  [0, -0.5, 0.5].map(heightChange => [speedChange, heightChange]),
);
const MIN_BALL_DISTANCE = 0.24 * DIAMOND_SPACING;

function isSeparated([cue, first, second]: BallLayout): boolean {
  return (
    getDistance(first, second) >= MIN_BALL_DISTANCE &&
    getDiamondDistance(cue, first) >= 1 &&
    getDiamondDistance(cue, second) >= 0.75
  );
}

/** Returns the formula's aim with the standard stroke and with small changes of it. */
function listFormulaCandidates(
  {standardSetting}: RailSystemDef,
  balls: BallLayout,
  reading: SystemReading,
  cost: number,
): Candidate[] {
  return (reading.isInRange ? listFormulaAims(reading.aim) : []).flatMap(aim =>
    STROKE_CHANGES.map(([speedChange, heightChange]) => ({
      balls,
      plan: {
        aim,
        setting: {
          speedLevel: standardSetting.speedLevel + speedChange,
          sideTips: standardSetting.sideTips,
          verticalTips: standardSetting.verticalTips + heightChange,
        },
      },
      cost: cost + speedChange + Math.abs(heightChange),
    })),
  );
}

/** Returns the three grid points nearest to the line, around `cueDistance` along it. */
function listCuePoints(system: DiamondSystemDef, sketch: TrackSketch): Point[] {
  const {start, arrival, cueDistance = DEFAULT_CUE_DISTANCE} = sketch;
  const {directionRad} = getTrackLine(
    system,
    start,
    system.computeAim(start, arrival),
  );
  const origin = getScalePoint(system.startScale, start);
  const getLineDistance = ({x, y}: Point): number =>
    Math.abs(
      (x - origin.x) * Math.sin(directionRad) -
        (y - origin.y) * Math.cos(directionRad),
    );
  return listGridPoints(
    translatePoint(origin, directionRad, cueDistance * DIAMOND_SPACING),
    0.7,
  )
    .filter(point => getDiamondDistance(point, origin) >= 0.6)
    .sort((first, second) => getLineDistance(first) - getLineDistance(second))
    .slice(0, 3);
}

function getPathPoint(system: DiamondSystemDef, sketch: TrackSketch): Point {
  const {standardSetting} = system;
  const {
    start,
    arrival,
    pathPosition,
    speedLevel = standardSetting.speedLevel,
  } = sketch;
  const {cue, directionRad} = getTrackLine(
    system,
    start,
    system.computeAim(start, arrival),
  );
  const railCount = Math.floor(pathPosition);
  const shot = recordShot(
    [cue],
    createStroke(directionRad, {...standardSetting, speedLevel}),
    STANDARD_CONSTANTS,
    {until: 'rest'},
  );
  const vertices = [...shot.events, getPositionAt(shot, 0, shot.duration)];
  return interpolatePoint(
    vertices[railCount - 1],
    vertices[railCount],
    pathPosition - railCount,
  );
}

export function* generateTrackCandidates(
  system: DiamondSystemDef,
  sketch: TrackSketch,
): Generator<Candidate> {
  const target = getPathPoint(system, sketch);
  const points = listGridPoints(target, 1);
  for (const cue of listCuePoints(system, sketch)) {
    for (const [index, first] of points.entries()) {
      for (const second of points.slice(index + 1)) {
        const balls = [cue, first, second] as const;
        const distance = getDiamondDistance(
          interpolatePoint(first, second, 0.5),
          target,
        );
        if (distance > 0.6 || !isSeparated(balls)) {
          continue;
        }
        for (const reading of readDiamondSystem(
          balls,
          system,
          BASE_ORIENTATION,
        )) {
          const numberError =
            Math.abs(reading.start - sketch.start) +
            Math.abs(reading.arrival - sketch.arrival);
          if (numberError < 0.35) {
            yield* listFormulaCandidates(
              system,
              balls,
              reading,
              distance + 8 * numberError,
            );
          }
        }
      }
    }
  }
}

/** Yields the layouts whose balls are within `radii` diamonds of the sketch's. */
function* generateLayouts(
  sketch: LayoutSketch,
  radii: readonly number[],
): Generator<Omit<Candidate, 'plan'>> {
  const targets = sketch.balls.map(([x, y]) => convertDiamondsToMetres({x, y}));
  const [cues, firsts, seconds] = targets.map((target, index) =>
    listGridPoints(target, radii[index]),
  );
  for (const cue of cues) {
    for (const first of firsts) {
      for (const second of seconds) {
        const balls = [cue, first, second] as const;
        const cost = balls.reduce(
          (sum, ball, index) => sum + getDiamondDistance(ball, targets[index]),
          0,
        );
        if (isSeparated(balls)) {
          yield {balls, cost};
        }
      }
    }
  }
}

export function* generateMirrorCandidates(
  system: MirrorSystemDef,
  sketch: LayoutSketch,
): Generator<Candidate> {
  for (const {balls, cost} of generateLayouts(sketch, [0.55, 0.3, 0.8])) {
    for (const reading of readMirrorSystem(balls, system, BASE_ORIENTATION)) {
      yield* listFormulaCandidates(system, balls, reading, cost);
    }
  }
}

const BALL_FIRST_SETTINGS: readonly StrokeSetting[] = [2, 2.5, 3, 3.5]
  .flatMap(speedLevel =>
    [-3, -2, -1, 0, 1, 2, 3].flatMap(sideTips =>
      [0, 1, 2].map(verticalTips => ({speedLevel, sideTips, verticalTips})),
    ),
  )
  .filter(setting => getTipCount(setting) > 0 && getTipCount(setting) < 3.3);

/** Yields whole eighths of thickness with whole tips. */
export function* generateBallFirstCandidates(
  sketch: LayoutSketch,
): Generator<Candidate> {
  for (const {balls, cost} of generateLayouts(sketch, [0.1, 0.3, 0.55])) {
    for (const side of ['left', 'right'] as const) {
      for (const eighths of [2, 3, 4, 5]) {
        const value = convertEighthsToThickness(eighths);
        for (const setting of BALL_FIRST_SETTINGS) {
          yield {
            balls,
            plan: {
              aim: {systemId: 'ballFirst', ballIndex: 1, side, value},
              setting,
            },
            cost: cost + 0.1 * Math.abs(eighths - 4) + 0.2 * setting.speedLevel,
          };
        }
      }
    }
  }
}

import {STANDARD_CONSTANTS} from 'domain/physics/constants';
import {getHeadingOffset} from 'domain/physics/missDistance';
import {recordShot} from 'domain/physics/simulateShot';
import type {CushionEvent, MotionSegment} from 'domain/physics/types';
import {
  getDirection,
  interpolatePoint,
  type BallLayout,
  type Point,
} from 'domain/table/coordinates';
import {divideRange, roundToStep} from 'domain/table/numbers';
import {
  orientPoint,
  orientRail,
  type Orientation,
} from 'domain/table/orientation';
import {FORMULA_STEP} from './aim';
import {readScale} from './scale';
import {createStroke} from './strokeSetting';
import {getCushionEvents, isTrackInRange, readArrival} from './track';
import type {DiamondReading, DiamondSystemDef} from './types';

/** The balls may lie on the leg after the third rail or after the fourth. */
const LEG_RAIL_COUNTS = [3, 4];
const SHOT_OPTIONS = {maxRailCount: 5};
const SCAN_DIRECTION_COUNT = 6;
const BOUNDARY_BISECTION_COUNT = 4;
const MAX_ITERATION_COUNT = 6;
/** A path this close to the target, in metres, passes through it. */
const TARGET_TOLERANCE = 0.002;

interface Path {
  readonly directionRad: number;
  readonly contacts: readonly CushionEvent[];
  /** The first three rails, such as `NWS`. */
  readonly route: string;
  readonly segments: readonly MotionSegment[];
}

/**
 * Returns the signed distance from `target` to the line on which the cue ball
 * settles after rail `railCount`, or NaN if it does not reach that rail.
 */
function getLegOffset(path: Path, railCount: number, target: Point): number {
  if (path.contacts.length < railCount) {
    return NaN;
  }
  const endTime = path.contacts[railCount]?.time ?? Infinity;
  const movingSegments = path.segments.filter(
    ({time, vx, vy}) => time < endTime && (vx !== 0 || vy !== 0),
  );
  return getHeadingOffset(movingSegments[movingSegments.length - 1], target);
}

/** Finds the path between two others whose leg crosses `target`, by false position. */
function findCrossingPath(
  bracket: readonly [Path, Path],
  getOffset: (path: Path) => number,
  simulatePath: (directionRad: number) => Path,
): Path | null {
  let [low, high] = bracket;
  for (let count = 0; count < MAX_ITERATION_COUNT; count++) {
    const lowOffset = getOffset(low);
    const highOffset = getOffset(high);
    if (!(lowOffset * highOffset <= 0)) {
      return null;
    }
    const fraction = lowOffset / (lowOffset - highOffset);
    const path = simulatePath(
      low.directionRad + fraction * (high.directionRad - low.directionRad),
    );
    const offset = getOffset(path);
    if (Math.abs(offset) < TARGET_TOLERANCE) {
      return path;
    }
    if (offset * lowOffset > 0) {
      low = path;
    } else {
      high = path;
    }
  }
  return null;
}

/** Returns directions toward W and N that span the system's aim numbers. */
function listScanDirections(system: DiamondSystemDef, cue: Point): number[] {
  const scale = system.aimScales[0];
  const ends = [scale[0], scale[scale.length - 1]].map(({point}) =>
    getDirection(cue, {
      x: Math.min(point.x, cue.x),
      y: Math.max(point.y, cue.y),
    }),
  );
  const range = {min: Math.min(...ends), max: Math.max(...ends)};
  return divideRange(range, SCAN_DIRECTION_COUNT);
}

/** Returns the paths from `low` up to `high`, bisecting where the rail order changes. */
function subdivideInterval(
  low: Path,
  high: Path,
  simulatePath: (directionRad: number) => Path,
  depth: number,
): Path[] {
  if (depth === 0 || low.route === high.route) {
    return [low];
  }
  const middle = simulatePath((low.directionRad + high.directionRad) / 2);
  return [
    ...subdivideInterval(low, middle, simulatePath, depth - 1),
    ...subdivideInterval(middle, high, simulatePath, depth - 1),
  ];
}

function createReading(
  system: DiamondSystemDef,
  orientation: Orientation,
  cue: Point,
  path: Path,
): DiamondReading | null {
  const exactStart = readScale(
    system.startScale,
    cue,
    path.directionRad + Math.PI,
  );
  const exactArrival = readArrival(system, path.contacts);
  if (exactStart === null || exactArrival === null) {
    return null;
  }
  const start = roundToStep(exactStart, FORMULA_STEP);
  const arrival = roundToStep(exactArrival, FORMULA_STEP);
  return {
    kind: 'diamond',
    start,
    arrival,
    isInRange: isTrackInRange(system, {start, arrival}),
    aim: {
      systemId: system.id,
      orientation,
      rail: orientRail(system.rails[0], orientation),
      value: roundToStep(system.computeAim(start, arrival), FORMULA_STEP),
    },
  };
}

/**
 * Reads start and arrival from each standard-stroke path on the empty standard
 * table that passes through the midpoint of the object balls.
 */
export function readDiamondSystem(
  balls: BallLayout,
  system: DiamondSystemDef,
  orientation: Orientation,
): DiamondReading[] {
  const cue = orientPoint(balls[0], orientation);
  const target = orientPoint(
    interpolatePoint(balls[1], balls[2], 0.5),
    orientation,
  );
  const simulatePath = (directionRad: number): Path => {
    const stroke = createStroke(directionRad, system.standardSetting);
    const shot = recordShot([cue], stroke, STANDARD_CONSTANTS, SHOT_OPTIONS);
    const contacts = getCushionEvents(shot.events);
    return {
      directionRad,
      contacts,
      route: contacts
        .slice(0, system.rails.length)
        .map(({rail}) => rail)
        .join(''),
      segments: shot.segments[0],
    };
  };
  const paths = listScanDirections(system, cue)
    .map(simulatePath)
    .flatMap((path, index, scanned) =>
      subdivideInterval(
        path,
        scanned[index + 1] ?? path,
        simulatePath,
        BOUNDARY_BISECTION_COUNT,
      ),
    )
    .filter(path => path.route === system.rails.join(''));
  const readings: DiamondReading[] = [];
  for (const railCount of LEG_RAIL_COUNTS) {
    const getOffset = (path: Path): number =>
      getLegOffset(path, railCount, target);
    for (let index = 1; index < paths.length; index++) {
      const bracket = [paths[index - 1], paths[index]] as const;
      const path = findCrossingPath(bracket, getOffset, simulatePath);
      const reading = path && createReading(system, orientation, cue, path);
      if (reading) {
        readings.push(reading);
      }
    }
  }
  return readings;
}

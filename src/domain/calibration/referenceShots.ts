import type {PhysicsConstants} from 'domain/physics/constants';
import {getChordOffset} from 'domain/physics/missDistance';
import {recordShot, simulateShot} from 'domain/physics/simulateShot';
import {convertAimToDirection} from 'domain/systems/aim';
import {
  BALL_FIRST,
  convertCutAngleToThickness,
  getHitDirection,
} from 'domain/systems/ballFirst';
import {CORNER5} from 'domain/systems/corner5';
import {readMirrorSystem} from 'domain/systems/mirrorReading';
import {SYSTEMS} from 'domain/systems/registry';
import {createStroke} from 'domain/systems/strokeSetting';
import type {SystemId} from 'domain/systems/systemIds';
import {
  getCushionEvents,
  listTracks,
  readArrival,
  simulateArrival,
  type Track,
} from 'domain/systems/track';
import type {
  DiamondSystemDef,
  MirrorSystemDef,
  MirrorSystemId,
} from 'domain/systems/types';
import {convertDiamondsToMetres, type Point} from 'domain/table/coordinates';
import {BASE_ORIENTATION} from 'domain/table/orientation';

/**
 * Plays a typical shot of a system with `offset` added to its aim. Returns where
 * it arrives, in a unit of its own, or null if it takes another route.
 */
export type ReferenceShot = (
  offset: number,
  constants: PhysicsConstants,
) => number | null;

/** The cue ball's x and y, then the first ball's, in diamonds. */
type Placement = readonly [number, number, number, number];

const TRACK_GRID_SIZE = 3;
const MIRROR_PLACEMENTS: Record<MirrorSystemId, readonly Placement[]> = {
  ticky: [
    [5, 2, 2, 3.7],
    [4, 2, 1.5, 3.7],
    [5, 1, 2, 3.65],
  ],
  umbrella: [
    [5, 1, 1, 3],
    [4, 1, 0.8, 2.5],
    [5, 0.5, 0.6, 1.5],
  ],
};
const BALL_FIRST_PLACEMENT: Placement = [6.5, 1, 4, 2.2];
/** Thinner than half ball, where the deflection hardly depends on the cut angle. */
const BALL_FIRST_CUT_ANGLE_DEG = 55;

function getCentres([cueX, cueY, x, y]: Placement): [Point, Point] {
  return [
    convertDiamondsToMetres({x: cueX, y: cueY}),
    convertDiamondsToMetres({x, y}),
  ];
}

/** The shot returns its arrival number. */
export function createTrackShot(
  system: DiamondSystemDef,
  {start, arrival}: Track,
): ReferenceShot {
  const aim = system.computeAim(start, arrival);
  return (offset, constants) =>
    simulateArrival(system, start, aim + offset, constants);
}

/** The shot returns the cue ball's signed distance in metres from `ball` after the system's rails. */
export function createMirrorShot(
  system: MirrorSystemDef,
  cue: Point,
  ball: Point,
): ReferenceShot {
  const balls = [cue, ball, ball] as const;
  const [{aim}] = readMirrorSystem(balls, system, BASE_ORIENTATION);
  const railCount = system.rails.length;
  return (offset, constants) => {
    const directionRad = convertAimToDirection(balls, {
      ...aim,
      value: aim.value + offset,
    });
    const stroke = createStroke(directionRad, system.standardSetting);
    const {events, segments} = recordShot([cue], stroke, constants, {
      maxRailCount: railCount + 1,
    });
    if (events.length <= railCount) {
      return null;
    }
    const points = [
      ...segments[0].filter(({time}) => time >= events[railCount - 1].time),
      events[railCount],
    ];
    return points
      .slice(1)
      .map((end, index) =>
        getChordOffset(points[index].x, points[index].y, end, ball),
      )
      .reduce((closest, distance) =>
        Math.abs(distance) < Math.abs(closest) ? distance : closest,
      );
  };
}

/** An outside-angle shot with running spin, read on Corner-5's third rail. */
const playBallFirstShot: ReferenceShot = (offset, constants) => {
  const [cue, ball] = getCentres(BALL_FIRST_PLACEMENT);
  const thickness = convertCutAngleToThickness(
    BALL_FIRST_CUT_ANGLE_DEG + offset,
  );
  const stroke = createStroke(getHitDirection(cue, ball, 'right', thickness), {
    ...BALL_FIRST.standardSetting,
    sideTips: CORNER5.standardSetting.sideTips,
  });
  const {events} = simulateShot([cue, ball], stroke, constants, {
    ignoresKisses: true,
    maxRailCount: CORNER5.rails.length,
  });
  return readArrival(CORNER5, getCushionEvents(events));
};

export function listReferenceShots(systemId: SystemId): ReferenceShot[] {
  const system = SYSTEMS[systemId];
  switch (system.family) {
    case 'ballFirst':
      return [playBallFirstShot];
    case 'railFirst':
      return listTracks(system, TRACK_GRID_SIZE).map(track =>
        createTrackShot(system, track),
      );
    default:
      return MIRROR_PLACEMENTS[system.id].map(placement =>
        createMirrorShot(system, ...getCentres(placement)),
      );
  }
}

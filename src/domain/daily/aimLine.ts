import {
  convertAimToDirection,
  FORMULA_STEP,
  getAimPoint,
} from 'domain/systems/aim';
import type {RailNumber} from 'domain/systems/railNumbers';
import {SYSTEMS} from 'domain/systems/registry';
import {getScalePoint, readScale} from 'domain/systems/scale';
import type {Aim, RailAim} from 'domain/systems/types';
import {
  getDistance,
  translatePoint,
  type BallLayout,
  type Point,
} from 'domain/table/coordinates';
import {roundToStep} from 'domain/table/numbers';
import {orientDirection, orientPoint} from 'domain/table/orientation';

/** What a player sees along the cue, without the path that follows. */
interface AimLine {
  readonly points: readonly Point[];
  /** The start number, if the line has one, then the aim number. */
  readonly markers: readonly RailNumber[];
}

function listStartMarkers(
  cue: Point,
  aim: RailAim,
  directionRad: number,
): RailNumber[] {
  const system = SYSTEMS[aim.systemId];
  if (system.family !== 'railFirst') {
    return [];
  }
  const start = readScale(
    system.startScale,
    orientPoint(cue, aim.orientation),
    orientDirection(directionRad, aim.orientation) + Math.PI,
  );
  return start === null
    ? []
    : [
        {
          role: 'start',
          value: roundToStep(start, FORMULA_STEP),
          point: orientPoint(
            getScalePoint(system.startScale, start),
            aim.orientation,
          ),
          isFactor: system.hasFactorOperands,
        },
      ];
}

export function getAimLine(balls: BallLayout, aim: Aim): AimLine {
  const [cue] = balls;
  const directionRad = convertAimToDirection(balls, aim);
  if (aim.systemId === 'ballFirst') {
    const distance = getDistance(cue, balls[aim.ballIndex]);
    return {
      points: [cue, translatePoint(cue, directionRad, distance)],
      markers: [],
    };
  }
  const startMarkers = listStartMarkers(cue, aim, directionRad);
  const aimPoint = getAimPoint(aim);
  return {
    points: [startMarkers[0]?.point ?? cue, aimPoint],
    markers: [
      ...startMarkers,
      {role: 'aim', value: aim.value, point: aimPoint, isFactor: false},
    ],
  };
}

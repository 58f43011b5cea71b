import type {DrillId} from 'domain/drills/catalogue';
import type {MissType} from 'domain/records/schemas';
import type {ShotFamily} from 'domain/solver/shotFamily';
import type {SystemId} from 'domain/systems/systemIds';

/** x and y in diamonds, in the orientation in which the systems are defined. */
type Diamonds = readonly [number, number];

interface BaseSketch {
  readonly missType: MissType;
  /** Reflects the finished drill, so that a set is played in every direction. */
  readonly flip?: 'x' | 'y' | 'xy';
}

/** A diamond system's line, with both object balls on one leg of its path. */
export interface TrackSketch extends BaseSketch {
  readonly start: number;
  readonly arrival: number;
  /** Diamonds from the start number to the cue ball. */
  readonly cueDistance?: number;
  /** The balls' position along the path in rails: 3.5 is midway from rail 3 to rail 4. */
  readonly pathPosition: number;
  /** The speed of that path, where the standard stroke stops too early. */
  readonly speedLevel?: number;
}

/** Approximate positions of the cue ball, the first ball and the second ball. */
export interface LayoutSketch extends BaseSketch {
  readonly balls: readonly [Diamonds, Diamonds, Diamonds];
  /** Ball-first only. */
  readonly family?: ShotFamily;
  /** The cushion contacts before the point. Defaults to three. */
  readonly railCount?: number;
}

export type DrillSketch = TrackSketch | LayoutSketch;

/**
 * Returns the success probabilities to aim for in drills 1 to 8. Three crossings
 * magnify any side spin, so no Cross-Table shot is easy.
 */
export function getTargetProbabilities(systemId: SystemId): number[] {
  return systemId === 'crossTable'
    ? [0.3, 0.25, 0.23, 0.21, 0.18, 0.25, 0.23, 0.2]
    : [0.85, 0.68, 0.52, 0.42, 0.3, 0.72, 0.47, 0.28];
}

// prettier-ignore
export const DRILL_SKETCHES: Readonly<Record<DrillId, DrillSketch>> = {
  'ballFirst-1': {missType: 'thick', family: 'outsideAngle', balls: [[6, 2.25], [4, 2.75], [7.5, 3.5]]},
  'ballFirst-2': {missType: 'long', family: 'sideAngle', balls: [[3, 1.25], [2.5, 3], [3.5, 0.35]], flip: 'x'},
  'ballFirst-3': {missType: 'short', family: 'insideAngle', balls: [[3.5, 1.5], [1, 2], [7, 0.5]], flip: 'y'},
  'ballFirst-4': {missType: 'thin', family: 'doubleCushion', balls: [[3.5, 1.5], [2.5, 3.25], [0.5, 2.5]]},
  'ballFirst-5': {missType: 'kiss', family: 'twiceAround', railCount: 5, balls: [[5.5, 1], [4.5, 3], [1.5, 0.5]], flip: 'xy'},
  'ballFirst-6': {missType: 'short', family: 'thinOutsideAngle', balls: [[2.5, 1.5], [1.5, 3.5], [1.5, 0.5]], flip: 'xy'},
  'ballFirst-7': {missType: 'thin', family: 'longInsideAngle', balls: [[4, 1], [1, 1.5], [7.5, 3]], flip: 'x'},
  'ballFirst-8': {missType: 'thin', family: 'doubleRail', balls: [[3.5, 1.25], [1.25, 3.8], [4, 3.25]], flip: 'y'},

  'corner5-1': {missType: 'short', start: 5, arrival: 2, pathPosition: 3.15},
  'corner5-2': {missType: 'long', start: 4, arrival: 3, pathPosition: 3.15, flip: 'y'},
  'corner5-3': {missType: 'short', start: 5, arrival: 2, pathPosition: 3.92, flip: 'x'},
  'corner5-4': {missType: 'long', start: 6, arrival: 4, pathPosition: 3.5, flip: 'xy'},
  'corner5-5': {missType: 'short', start: 7, arrival: 3, pathPosition: 4.75},
  'corner5-6': {missType: 'long', start: 3.5, arrival: 1.5, pathPosition: 3.12, flip: 'x'},
  'corner5-7': {missType: 'short', start: 6, arrival: 2.5, cueDistance: 3, pathPosition: 3.35, flip: 'y'},
  'corner5-8': {missType: 'long', start: 7, arrival: 5, pathPosition: 3.8, flip: 'x'},

  'plus-1': {missType: 'short', start: 3, arrival: 6, pathPosition: 3.25},
  'plus-2': {missType: 'long', start: 3, arrival: 5, pathPosition: 3.15, flip: 'x'},
  'plus-3': {missType: 'short', start: 4, arrival: 7, pathPosition: 3.55, flip: 'y'},
  'plus-4': {missType: 'long', start: 2.5, arrival: 5, pathPosition: 3.85, flip: 'xy'},
  'plus-5': {missType: 'short', start: 3.5, arrival: 6.5, pathPosition: 4.6},
  'plus-6': {missType: 'long', start: 2.5, arrival: 6.5, cueDistance: 2.4, pathPosition: 3.5, flip: 'xy'},
  'plus-7': {missType: 'short', start: 4, arrival: 6, cueDistance: 2.5, pathPosition: 3.4, flip: 'x'},
  'plus-8': {missType: 'long', start: 4.5, arrival: 7, pathPosition: 4.35, flip: 'y'},

  'reverse-1': {missType: 'short', start: 5, arrival: 1, pathPosition: 3.3},
  'reverse-2': {missType: 'long', start: 4, arrival: 1, pathPosition: 3.6, flip: 'x'},
  'reverse-3': {missType: 'short', start: 6, arrival: 1, pathPosition: 3.8, flip: 'y'},
  'reverse-4': {missType: 'long', start: 6, arrival: 0.5, pathPosition: 3.15, flip: 'xy'},
  'reverse-5': {missType: 'short', start: 5.5, arrival: 1, pathPosition: 4.6},
  'reverse-6': {missType: 'long', start: 4.5, arrival: 0.7, pathPosition: 3.15, flip: 'y'},
  'reverse-7': {missType: 'short', start: 6, arrival: 0.8, cueDistance: 2.5, pathPosition: 3.4, flip: 'x'},
  'reverse-8': {missType: 'long', start: 4, arrival: 0.8, pathPosition: 4.5, flip: 'xy'},

  'crossTable-1': {missType: 'short', start: 5.5, arrival: 1, pathPosition: 3.85, speedLevel: 3},
  'crossTable-2': {missType: 'long', start: 7, arrival: 4, pathPosition: 3.5, speedLevel: 3, flip: 'x'},
  'crossTable-3': {missType: 'short', start: 6, arrival: 4.5, pathPosition: 3.45, speedLevel: 3, flip: 'y'},
  'crossTable-4': {missType: 'long', start: 5, arrival: 2, pathPosition: 3.85, speedLevel: 3, flip: 'xy'},
  'crossTable-5': {missType: 'short', start: 7.5, arrival: 3, pathPosition: 3.2},
  'crossTable-6': {missType: 'long', start: 3.5, arrival: 2, pathPosition: 3.7, flip: 'y'},
  'crossTable-7': {missType: 'short', start: 6, arrival: 3, cueDistance: 2.8, pathPosition: 3.7, flip: 'x'},
  'crossTable-8': {missType: 'long', start: 7.5, arrival: 1.5, pathPosition: 3.5, speedLevel: 3, flip: 'xy'},

  'endRail-1': {missType: 'short', start: 3, arrival: 7, pathPosition: 3.15},
  'endRail-2': {missType: 'long', start: 4, arrival: 8, pathPosition: 3.35, flip: 'x'},
  'endRail-3': {missType: 'short', start: 5, arrival: 7, pathPosition: 3.25, flip: 'y'},
  'endRail-4': {missType: 'long', start: 3, arrival: 5, pathPosition: 3.15, flip: 'xy'},
  'endRail-5': {missType: 'short', start: 3.5, arrival: 8, pathPosition: 4.15},
  'endRail-6': {missType: 'long', start: 3, arrival: 9, cueDistance: 2.4, pathPosition: 3.4, flip: 'y'},
  'endRail-7': {missType: 'short', start: 3.5, arrival: 6, cueDistance: 3, pathPosition: 3.2, flip: 'x'},
  'endRail-8': {missType: 'long', start: 5.5, arrival: 6, pathPosition: 3.12, flip: 'xy'},

  'ticky-1': {missType: 'thick', balls: [[3, 2.25], [1, 3.7], [0.5, 3.25]]},
  'ticky-2': {missType: 'thin', balls: [[4.5, 2], [2, 3.7], [0.5, 3.25]], flip: 'x'},
  'ticky-3': {missType: 'thick', balls: [[3.5, 1.5], [1, 3.7], [1.25, 2.25]], flip: 'y'},
  'ticky-4': {missType: 'thick', balls: [[6.5, 2], [3.5, 3.7], [0.75, 3]], flip: 'xy'},
  'ticky-5': {missType: 'thin', balls: [[5, 0.75], [1.5, 3.7], [3, 1.5]]},
  'ticky-6': {missType: 'thin', balls: [[2.5, 3], [1.5, 3.7], [0.75, 3]], flip: 'xy'},
  'ticky-7': {missType: 'kiss', balls: [[6, 1.5], [1.5, 3.7], [0.75, 3]], flip: 'y'},
  'ticky-8': {missType: 'thick', balls: [[4, 2.25], [2, 3.7], [4, 1]], flip: 'x'},

  'umbrella-1': {missType: 'thick', balls: [[3, 1.25], [0.3, 2], [0.5, 0.75]], railCount: 4},
  'umbrella-2': {missType: 'thin', balls: [[4, 1], [0.75, 1.5], [1.25, 0.35]], flip: 'x'},
  'umbrella-3': {missType: 'kiss', balls: [[5, 0.5], [1.5, 1], [2.25, 0.5]], flip: 'y'},
  'umbrella-4': {missType: 'thin', balls: [[3, 0.75], [2, 3.7], [5, 3.25]], flip: 'xy'},
  'umbrella-5': {missType: 'thick', balls: [[4.5, 1], [0.75, 2.25], [2.5, 2]]},
  'umbrella-6': {missType: 'thin', balls: [[2, 1], [1.5, 3.7], [3, 3.5]], flip: 'x'},
  'umbrella-7': {missType: 'thick', balls: [[4, 1.5], [1, 0.75], [2.5, 0.35]], flip: 'xy'},
  'umbrella-8': {missType: 'thin', balls: [[3, 0.5], [2.5, 3], [4.5, 2.5]], flip: 'y'},
};

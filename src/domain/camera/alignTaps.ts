import {
  BALL_INDICES,
  getDistance,
  type BallLayout,
  type Point,
} from 'domain/table/coordinates';
import {BALL_DIAMETER, BALL_RADIUS} from 'domain/table/dimensions';
import {
  clampToTable,
  findPlacementProblem,
  separateBalls,
} from 'domain/table/placement';
import {CORNER_COUNT, findCornerProblem, type CornerProblem} from './corners';
import type {PhotoSize} from './photoSize';
import {fitPhotoView, locateBall, type PhotoView} from './photoView';

/** Four corners, then three balls. */
export const TAP_COUNT = CORNER_COUNT + BALL_INDICES.length;

interface TapProblem {
  readonly type: CornerProblem['type'] | 'ballOffTable' | 'repeatedBall';
  /** The index of the tap to correct. */
  readonly tapIndex: number;
}

export interface Alignment {
  /** Null until four usable corners exist. */
  readonly view: PhotoView | null;
  /** A legal layout in the order of the ball taps. Null until all taps are usable. */
  readonly balls: BallLayout | null;
  readonly problem: TapProblem | null;
}

/** A ball that maps deeper into a cushion or another ball is a wrong tap, not an imprecise one. */
const MAX_CUSHION_OVERLAP = 2 * BALL_DIAMETER;
const MIN_CENTRE_DISTANCE = BALL_RADIUS / 2;

/** Maps the taps made so far, in photo pixels, to the table. */
export function alignTaps(
  taps: readonly Point[],
  size: PhotoSize,
  quarterTurnCount = 0,
): Alignment {
  const corners = taps.slice(0, CORNER_COUNT);
  const cornerProblem = findCornerProblem(corners, size);
  if (cornerProblem || corners.length < CORNER_COUNT) {
    return {view: null, balls: null, problem: cornerProblem};
  }
  const view = fitPhotoView(corners, size, quarterTurnCount);
  const rejectBall = (
    type: TapProblem['type'],
    ballIndex: number,
  ): Alignment => ({
    view,
    balls: null,
    problem: {type, tapIndex: CORNER_COUNT + ballIndex},
  });

  const centres: Point[] = [];
  for (const pixel of taps.slice(CORNER_COUNT)) {
    const centre = locateBall(view, pixel);
    if (
      !centre ||
      getDistance(centre, clampToTable(centre)) > MAX_CUSHION_OVERLAP
    ) {
      return rejectBall('ballOffTable', centres.length);
    }
    if (
      centres.some(other => getDistance(centre, other) < MIN_CENTRE_DISTANCE)
    ) {
      return rejectBall('repeatedBall', centres.length);
    }
    centres.push(centre);
  }
  if (taps.length < TAP_COUNT) {
    return {view, balls: null, problem: null};
  }

  const balls = separateBalls([centres[0], centres[1], centres[2]]);
  const wedgedIndex = BALL_INDICES.find(index =>
    findPlacementProblem(balls, index, balls[index]),
  );
  return wedgedIndex === undefined
    ? {view, balls, problem: null}
    : rejectBall('repeatedBall', wedgedIndex);
}

/** Replaces tap `tapIndex`, or appends it if it is the next one. */
export function replaceTap(
  taps: readonly Point[],
  tapIndex: number,
  pixel: Point,
): Point[] {
  return [...taps.slice(0, tapIndex), pixel, ...taps.slice(tapIndex + 1)];
}

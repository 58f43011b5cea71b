import fc from 'fast-check';
import {alignTaps} from 'domain/camera/alignTaps';
import {TABLE_CORNERS} from 'domain/camera/homography';
import {getDiagonal, type PhotoSize} from 'domain/camera/photoSize';
import {
  getDistance,
  translatePoint,
  type BallLayout,
  type Point,
} from 'domain/table/coordinates';
import {
  BALL_RADIUS,
  CUSHION_NOSE_HEIGHT,
  TABLE_LENGTH,
  TABLE_WIDTH,
} from 'domain/table/dimensions';
import {convertToRadians} from 'domain/table/numbers';
import {BASE_ORIENTATION, orientPoint} from 'domain/table/orientation';
import {projectPoint, type PinholeCamera} from './pinholeCamera';
import {createUniformArbitrary, layoutArbitrary} from './shotArbitraries';

/** The directions in degrees from the table's centre to the player. */
export const VIEWPOINTS = {
  end: [-10, 10],
  corner: [15, 60],
  side: [75, 105],
} as const;
export type Viewpoint = keyof typeof VIEWPOINTS;

export const LANDSCAPE_SIZE: PhotoSize = {width: 1440, height: 1080};
export const PORTRAIT_SIZE: PhotoSize = {width: 1080, height: 1440};
const TABLE_CENTRE = {x: TABLE_LENGTH / 2, y: TABLE_WIDTH / 2};
const FRAME_MARGIN_PX = 30;
const HALF_TURN = {isXFlipped: true, isYFlipped: true};

export interface TablePhoto {
  readonly camera: PinholeCamera;
  readonly balls: BallLayout;
  /** Four corners in random order, then the balls. */
  readonly taps: readonly Point[];
}

export function listExactTaps(
  camera: PinholeCamera,
  balls: BallLayout,
): Point[] {
  return [
    ...TABLE_CORNERS.map(corner =>
      projectPoint(camera, corner, CUSHION_NOSE_HEIGHT),
    ),
    ...balls.map(ball => projectPoint(camera, ball, BALL_RADIUS)),
  ];
}

function isTableInFrame(camera: PinholeCamera): boolean {
  const {width, height} = camera.size;
  return TABLE_CORNERS.every(corner => {
    const {x, y, scale} = projectPoint(camera, corner, CUSHION_NOSE_HEIGHT);
    return scale > 0 && Math.min(x, y, width - x, height - y) > FRAME_MARGIN_PX;
  });
}

/** A standing player with a 23-30 mm lens steps back until the table fits, and then up to 0.3 m more. */
function createCameraArbitrary(
  viewpoint: Viewpoint,
  size: PhotoSize,
): fc.Arbitrary<PinholeCamera> {
  const [minAzimuthDeg, maxAzimuthDeg] = VIEWPOINTS[viewpoint];
  return fc
    .record({
      azimuthDeg: createUniformArbitrary(minAzimuthDeg, maxAzimuthDeg),
      azimuthSign: fc.constantFrom(1, -1),
      halfTurnCount: fc.constantFrom(0, 1),
      height: createUniformArbitrary(0.65, 1.05),
      focalLength: createUniformArbitrary(0.53, 0.7),
      rollRad: createUniformArbitrary(-0.05, 0.05),
      targetDistance: createUniformArbitrary(0, 0.5),
      extraDistance: createUniformArbitrary(0, 0.3),
    })
    .map(values => {
      const azimuthRad =
        values.azimuthSign * convertToRadians(values.azimuthDeg) +
        values.halfTurnCount * Math.PI;
      const target = translatePoint(
        TABLE_CENTRE,
        azimuthRad,
        values.targetDistance,
      );
      const createCamera = (distance: number): PinholeCamera => {
        const {x, y} = translatePoint(TABLE_CENTRE, azimuthRad, distance);
        return {
          position: [x, y, values.height],
          target: [target.x, target.y, 0],
          rollRad: values.rollRad,
          focalLengthPx: values.focalLength * getDiagonal(size),
          size,
        };
      };
      let distance = 1;
      while (!isTableInFrame(createCamera(distance))) {
        distance += 0.1;
      }
      return createCamera(distance + values.extraDistance);
    });
}

/** Each tap has a normal error with a standard deviation of `tapErrorPx` in x and in y. */
export function createPhotoArbitrary(
  viewpoint: Viewpoint,
  tapErrorPx: number,
  size = LANDSCAPE_SIZE,
): fc.Arbitrary<TablePhoto> {
  const errorArbitrary = fc.record({
    directionRad: createUniformArbitrary(0, 2 * Math.PI),
    // The length of a two-dimensional normal error, by the Box-Muller transform.
    distance: createUniformArbitrary(1e-6, 1).map(
      value => tapErrorPx * Math.sqrt(-2 * Math.log(value)),
    ),
  });
  return fc
    .record({
      camera: createCameraArbitrary(viewpoint, size),
      balls: layoutArbitrary,
      cornerOrder: fc.shuffledSubarray([0, 1, 2, 3], {minLength: 4}),
      errors: fc.array(errorArbitrary, {minLength: 7, maxLength: 7}),
    })
    .map(({camera, balls, cornerOrder, errors}) => {
      const exactTaps = listExactTaps(camera, balls);
      const taps = [...cornerOrder, 4, 5, 6].map(index =>
        translatePoint(
          exactTaps[index],
          errors[index].directionRad,
          errors[index].distance,
        ),
      );
      return {camera, balls, taps};
    });
}

/**
 * Returns each ball's error in millimetres, or Infinity if the taps are
 * refused. A table looks the same after a half turn, so the better of the two counts.
 */
export function measureBallErrors({camera, balls, taps}: TablePhoto): number[] {
  const mappedBalls = alignTaps(taps, camera.size).balls;
  if (!mappedBalls) {
    return balls.map(() => Infinity);
  }
  const [errors, turnedErrors] = [BASE_ORIENTATION, HALF_TURN].map(
    orientation =>
      balls.map(
        (ball, index) =>
          1000 *
          getDistance(orientPoint(ball, orientation), mappedBalls[index]),
      ),
  );
  return Math.max(...errors) < Math.max(...turnedErrors)
    ? errors
    : turnedErrors;
}

import type {Point} from 'domain/table/coordinates';
import {divideRange, getDotProduct} from 'domain/table/numbers';
import type {Homography} from './homography';
import {getDiagonal, type PhotoSize} from './photoSize';
import {
  decomposeVector,
  getCrossProduct,
  getLength,
  scaleVector,
  type Vector,
} from './vector';

export interface CameraPose {
  /** The point of the table's plane below the camera. */
  readonly position: Point;
  /** Metres above the cushion noses. */
  readonly height: number;
  /** The sum of the squared standardised residuals. Lower is more plausible. */
  readonly cost: number;
}

/** A phone's main camera (26 mm equivalent), in photo diagonals. */
const TYPICAL_FOCAL_LENGTH = 0.6;
/** A phone at eye level, in metres above the cushion noses. */
const TYPICAL_HEIGHT = 0.85;
/** Standard deviations. Those of the two priors are of the natural logarithm. */
const FOCAL_LENGTH_DEVIATION = 0.35;
const HEIGHT_DEVIATION = 0.35;
const AXIS_DEVIATION = 0.02;
const LOG_FOCAL_LENGTH_RATIOS = divideRange({min: -1.2, max: 1.2}, 121);

function computePose(
  homography: Homography,
  size: PhotoSize,
  logFocalLengthRatio: number,
): CameraPose {
  const focalLength =
    getDiagonal(size) * TYPICAL_FOCAL_LENGTH * Math.exp(logFocalLengthRatio);
  // The table's axes and origin in the camera's frame, up to a common scale.
  const [xAxis, yAxis, origin] = homography.map(([x, y, depth]): Vector => [
    (x - (depth * size.width) / 2) / focalLength,
    (y - (depth * size.height) / 2) / focalLength,
    depth,
  ]);
  const normal = getCrossProduct(xAxis, yAxis);
  const zAxis = scaleVector(normal, 1 / Math.sqrt(getLength(normal)));
  const [x, y, height] = decomposeVector(scaleVector(origin, -1), [
    xAxis,
    yAxis,
    zAxis,
  ]);
  const xLength = getLength(xAxis);
  const yLength = getLength(yAxis);
  const residuals = [
    getDotProduct(xAxis, yAxis) / (xLength * yLength) / AXIS_DEVIATION,
    Math.log(xLength / yLength) / AXIS_DEVIATION,
    logFocalLengthRatio / FOCAL_LENGTH_DEVIATION,
    Math.log(height / TYPICAL_HEIGHT) / HEIGHT_DEVIATION,
  ];
  const cost = residuals.reduce((sum, residual) => sum + residual ** 2, 0);
  return {position: {x, y}, height, cost};
}

/**
 * Finds the pinhole camera for which the table's axes are closest to
 * perpendicular and equal in scale. From the middle of a rail, any rectangle
 * fits some focal length, so priors on focal length and height break the tie.
 */
export function estimatePose(
  homography: Homography,
  size: PhotoSize,
): CameraPose {
  return LOG_FOCAL_LENGTH_RATIOS.map(ratio =>
    computePose(homography, size, ratio),
  ).reduce((best, pose) => (pose.cost < best.cost ? pose : best));
}

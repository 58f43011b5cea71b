import {interpolatePoint, type Point} from 'domain/table/coordinates';
import {
  BALL_RADIUS,
  CUSHION_NOSE_HEIGHT,
  DIAMOND_SPACING,
  TABLE_LENGTH,
  TABLE_WIDTH,
} from 'domain/table/dimensions';
import {CORNER_COUNT, sortCorners} from './corners';
import {
  computeHomography,
  projectToPhoto,
  projectToTable,
  type Homography,
} from './homography';
import type {PhotoSize} from './photoSize';
import {estimatePose, type CameraPose} from './pose';

/** How a photo shows the table. */
export interface PhotoView {
  readonly homography: Homography;
  readonly pose: CameraPose;
}

/**
 * Fits the table to four corner pixels, in any order, that `findCornerProblem`
 * accepts. Without `quarterTurnCount`, the long side is the more plausible one
 * and the camera is nearer the W end, as for an upright diagram.
 */
export function fitPhotoView(
  corners: readonly Point[],
  size: PhotoSize,
  quarterTurnCount = 0,
): PhotoView {
  const sortedCorners = sortCorners(corners);
  const views = sortedCorners.map((_, index): PhotoView => {
    const homography = computeHomography([
      ...sortedCorners.slice(index),
      ...sortedCorners.slice(0, index),
    ]);
    return {homography, pose: estimatePose(homography, size)};
  });
  // Views two apart differ by a half turn, so they have the same cost.
  const bestIndex = views[0].pose.cost <= views[1].pose.cost ? 0 : 1;
  const isNearerWest = views[bestIndex].pose.position.x <= TABLE_LENGTH / 2;
  const defaultIndex = isNearerWest ? bestIndex : bestIndex + 2;
  return views[(defaultIndex + quarterTurnCount) % CORNER_COUNT];
}

/** Returns the centre of the ball at `pixel`, or null if it is above the horizon. */
export function locateBall(view: PhotoView, pixel: Point): Point | null {
  const {position, height} = view.pose;
  const nosePoint = projectToTable(view.homography, pixel);
  // The line of sight continues below the noses to the height of a ball's centre.
  const fraction = (height + CUSHION_NOSE_HEIGHT - BALL_RADIUS) / height;
  return nosePoint && interpolatePoint(position, nosePoint, fraction);
}

/** Returns the end pixels of the lines that join opposite diamonds. */
export function listGridLines(view: PhotoView): [Point, Point][] {
  const listDiamonds = (railLength: number): number[] =>
    Array.from(
      {length: Math.round(railLength / DIAMOND_SPACING) - 1},
      (_, index) => (index + 1) * DIAMOND_SPACING,
    );
  const getPixel = (x: number, y: number): Point =>
    projectToPhoto(view.homography, {x, y});
  return [
    ...listDiamonds(TABLE_LENGTH).map((x): [Point, Point] => [
      getPixel(x, 0),
      getPixel(x, TABLE_WIDTH),
    ]),
    ...listDiamonds(TABLE_WIDTH).map((y): [Point, Point] => [
      getPixel(0, y),
      getPixel(TABLE_LENGTH, y),
    ]),
  ];
}

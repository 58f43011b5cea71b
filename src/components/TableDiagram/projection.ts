import type {Point} from 'domain/table/coordinates';
import {BALL_RADIUS} from 'domain/table/dimensions';
import {
  convertFromView,
  convertToView,
  getViewSize,
  type TableView,
} from 'domain/table/tableView';

/** From the cushion nose to the outer edge in metres; wider than real, to hold numbers. */
export const FRAME_WIDTH = 0.155;
const MIN_BALL_RADIUS = 2.4;
/** Leaves room for the mark that identifies a ball without its colour. */
const MIN_MARKED_BALL_RADIUS = 6;

/** Maps table metres to the points of a diagram, whose y axis points down. */
export interface Projection {
  readonly view: TableView;
  readonly width: number;
  readonly height: number;
  /** Points per metre. */
  readonly scale: number;
  readonly ballRadius: number;
  readonly isHighContrast: boolean;
}

/** Returns the width of a diagram divided by its height. */
export function getAspectRatio(view: TableView): number {
  const {width, height} = getViewSize(view);
  return (width + 2 * FRAME_WIDTH) / (height + 2 * FRAME_WIDTH);
}

export function createProjection(
  view: TableView,
  width: number,
  isHighContrast: boolean,
): Projection {
  const scale = width / (getViewSize(view).width + 2 * FRAME_WIDTH);
  const minRadius = isHighContrast
    ? Math.min(MIN_MARKED_BALL_RADIUS, width / 28)
    : MIN_BALL_RADIUS;
  return {
    view,
    width,
    height: width / getAspectRatio(view),
    scale,
    ballRadius: Math.max(BALL_RADIUS * scale, minRadius),
    isHighContrast,
  };
}

export function projectPoint(projection: Projection, point: Point): Point {
  'worklet';
  const {x, y} = convertToView(point, projection.view);
  return {
    x: (x + FRAME_WIDTH) * projection.scale,
    y: projection.height - (y + FRAME_WIDTH) * projection.scale,
  };
}

export function unprojectPoint(projection: Projection, point: Point): Point {
  return convertFromView(
    {
      x: point.x / projection.scale - FRAME_WIDTH,
      y: (projection.height - point.y) / projection.scale - FRAME_WIDTH,
    },
    projection.view,
  );
}

/** Returns SVG path data for a polyline of table points. */
export function createPathData(
  projection: Projection,
  points: readonly Point[],
): string {
  return points
    .map((point, index) => {
      const {x, y} = projectPoint(projection, point);
      return `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`;
    })
    .join('');
}

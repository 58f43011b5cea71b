import type {Point} from './coordinates';
import {TABLE_LENGTH, TABLE_WIDTH} from './dimensions';
import {orientPoint} from './orientation';

/** How the table lies on the screen. Every view is a rotation, never a reflection. */
export interface TableView {
  readonly isVertical: boolean;
  /** Rotated by 180 degrees. */
  readonly isTurned: boolean;
}

export const HORIZONTAL_VIEW: TableView = {isVertical: false, isTurned: false};

/** Returns the size of the playing surface in a view, in metres. */
export function getViewSize({isVertical}: TableView): {
  width: number;
  height: number;
} {
  'worklet';
  return isVertical
    ? {width: TABLE_WIDTH, height: TABLE_LENGTH}
    : {width: TABLE_LENGTH, height: TABLE_WIDTH};
}

/** Returns metres from the left cushion (x) and from the bottom cushion (y) of a view. */
export function convertToView(point: Point, view: TableView): Point {
  'worklet';
  const x = view.isTurned ? TABLE_LENGTH - point.x : point.x;
  const y = view.isTurned ? TABLE_WIDTH - point.y : point.y;
  return view.isVertical ? {x: TABLE_WIDTH - y, y: x} : {x, y};
}

export function convertFromView(point: Point, view: TableView): Point {
  return orientPoint(
    view.isVertical ? {x: point.y, y: TABLE_WIDTH - point.x} : point,
    {
      isXFlipped: view.isTurned,
      isYFlipped: view.isTurned,
    },
  );
}

export type ViewSide = 'left' | 'right' | 'top' | 'bottom';

/** Returns the side of a view whose cushion is nearest to `point`. */
export function getNearestSide(point: Point, view: TableView): ViewSide {
  const {x, y} = convertToView(point, view);
  const {width, height} = getViewSize(view);
  if (Math.min(x, width - x) < Math.min(y, height - y)) {
    return x < width / 2 ? 'left' : 'right';
  }
  return y < height / 2 ? 'bottom' : 'top';
}

/** The unit vectors of the four arrow buttons, with y pointing up. */
export const VIEW_DIRECTIONS = [
  {name: 'left', x: -1, y: 0},
  {name: 'up', x: 0, y: 1},
  {name: 'down', x: 0, y: -1},
  {name: 'right', x: 1, y: 0},
] as const;

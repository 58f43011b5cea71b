import {useRef, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import type {Point} from 'domain/table/coordinates';

/** The finger travel in points that turns a tap into a drag. */
const DRAG_THRESHOLD = 4;
const DRAG_RANGE: [number, number] = [-DRAG_THRESHOLD, DRAG_THRESHOLD];

export interface TouchSurfaceProps {
  onTap(point: Point): void;
  onDrag(point: Point, startPoint: Point): void;
  onDrop?(point: Point, startPoint: Point): void;
  onCancel?(): void;
  /** Leaves vertical drags to an enclosing scroll view. */
  isHorizontal?: boolean;
}

/** Covers its parent, and reports taps and drags in the parent's coordinates. */
export function TouchSurface({
  onTap,
  onDrag,
  onDrop,
  onCancel,
  isHorizontal,
}: TouchSurfaceProps): ReactElement {
  const startPoint = useRef<Point>({x: 0, y: 0});
  const reportDrag = ({x, y}: Point): void =>
    onDrag({x, y}, startPoint.current);
  const pan = usePanGesture({
    disableReanimated: true,
    minDistance: isHorizontal ? undefined : DRAG_THRESHOLD,
    activeOffsetX: isHorizontal ? DRAG_RANGE : undefined,
    failOffsetY: isHorizontal ? DRAG_RANGE : undefined,
    maxPointers: 1,
    onBegin: ({x, y}) => {
      startPoint.current = {x, y};
    },
    onActivate: reportDrag,
    onUpdate: reportDrag,
    onDeactivate: ({x, y, canceled}) =>
      canceled ? onCancel?.() : onDrop?.({x, y}, startPoint.current),
  });
  const tap = useTapGesture({
    disableReanimated: true,
    onActivate: ({x, y}) => onTap({x, y}),
  });
  return (
    <GestureDetector gesture={useCompetingGestures(pan, tap)}>
      <View style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

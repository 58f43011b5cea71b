import {useRef, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import type {Point} from 'domain/table/coordinates';
import {unprojectPoint} from './projection';
import {useProjection} from './ProjectionContext';

/** The finger travel in points that turns a tap into a drag. */
const DRAG_THRESHOLD = 4;

/** All points are in table metres and can lie outside the cushions. */
interface Props {
  onTap(point: Point): void;
  onDrag(point: Point, startPoint: Point): void;
  onDrop?(point: Point, startPoint: Point): void;
  onCancel?(): void;
}

export function TableGestures({
  onTap,
  onDrag,
  onDrop,
  onCancel,
}: Props): ReactElement {
  const projection = useProjection();
  const startPoint = useRef<Point>({x: 0, y: 0});
  const reportDrag = (event: Point): void =>
    onDrag(unprojectPoint(projection, event), startPoint.current);
  const pan = usePanGesture({
    disableReanimated: true,
    minDistance: DRAG_THRESHOLD,
    maxPointers: 1,
    onBegin: event => {
      startPoint.current = unprojectPoint(projection, event);
    },
    onActivate: reportDrag,
    onUpdate: reportDrag,
    onDeactivate: event =>
      event.canceled
        ? onCancel?.()
        : onDrop?.(unprojectPoint(projection, event), startPoint.current),
  });
  const tap = useTapGesture({
    disableReanimated: true,
    onActivate: event => onTap(unprojectPoint(projection, event)),
  });
  return (
    <GestureDetector gesture={useCompetingGestures(pan, tap)}>
      <View style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

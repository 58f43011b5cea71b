import {useRef, useState} from 'react';
import {usePanGesture, type PanGesture} from 'react-native-gesture-handler';
import type {PhotoSize} from 'domain/camera/photoSize';
import {getDistance, type Point} from 'domain/table/coordinates';
import {clampToRange} from 'domain/table/numbers';
import {sizes} from 'theme/tokens';

/** The finger travel in points that turns a tap into a drag. */
const DRAG_THRESHOLD = 4;
/** A marker moves this fraction of the finger's travel, for precision. */
const DRAG_RATIO = 0.5;
const GRAB_RADIUS = sizes.touchTarget / 2;

interface HeldMarker {
  tapIndex: number;
  point: Point;
}

/** All coordinates are in points of the frame. */
interface Options {
  frameSize: PhotoSize;
  markers: readonly Point[];
  /** The marker that a tap places, or null if all are placed. */
  nextIndex: number | null;
  onRelease(marker: HeldMarker): void;
}

function findNearbyMarker(
  markers: readonly Point[],
  touch: Point,
): HeldMarker | null {
  const distances = markers.map(marker => getDistance(marker, touch));
  const minDistance = Math.min(...distances);
  const tapIndex = distances.indexOf(minDistance);
  return minDistance <= GRAB_RADIUS
    ? {tapIndex, point: markers[tapIndex]}
    : null;
}

/**
 * A touch places the next marker, and a drag that starts on a marker moves it.
 * A tap never grabs, so a ball that touches another can still be marked.
 */
export function useMarkerGesture({
  frameSize,
  markers,
  nextIndex,
  onRelease,
}: Options): {
  gesture: PanGesture;
  heldMarker: HeldMarker | null;
} {
  const [heldMarker, setHeldMarker] = useState<HeldMarker | null>(null);
  // Several gesture events can arrive between two renders.
  const heldMarkerRef = useRef<HeldMarker | null>(null);
  const startTouch = useRef<Point>({x: 0, y: 0});

  function holdMarker(marker: HeldMarker | null): void {
    heldMarkerRef.current = marker && {
      tapIndex: marker.tapIndex,
      point: {
        x: clampToRange(marker.point.x, {min: 0, max: frameSize.width}),
        y: clampToRange(marker.point.y, {min: 0, max: frameSize.height}),
      },
    };
    setHeldMarker(heldMarkerRef.current);
  }

  const gesture = usePanGesture({
    disableReanimated: true,
    minDistance: DRAG_THRESHOLD,
    maxPointers: 1,
    onBegin: ({x, y}) => {
      startTouch.current = {x, y};
      holdMarker(
        nextIndex === null
          ? findNearbyMarker(markers, {x, y})
          : {tapIndex: nextIndex, point: {x, y}},
      );
    },
    onActivate: () =>
      holdMarker(
        findNearbyMarker(markers, startTouch.current) ?? heldMarkerRef.current,
      ),
    onUpdate: ({changeX, changeY}) => {
      const marker = heldMarkerRef.current;
      if (marker) {
        const x = marker.point.x + changeX * DRAG_RATIO;
        const y = marker.point.y + changeY * DRAG_RATIO;
        holdMarker({...marker, point: {x, y}});
      }
    },
    onFinalize: () => {
      const marker = heldMarkerRef.current;
      holdMarker(null);
      const previousPoint = marker && markers.at(marker.tapIndex);
      const isUnmoved =
        previousPoint && getDistance(previousPoint, marker.point) === 0;
      if (marker && !isUnmoved) {
        onRelease(marker);
      }
    },
  });
  return {gesture, heldMarker};
}

import type {Point} from 'domain/table/coordinates';
import type {MotionSegment, ShotMotion} from './types';

/** The largest distance in metres between a curved path and its polyline. */
const POLYLINE_TOLERANCE = 0.0005;

function getSegmentPoint(segment: MotionSegment, elapsed: number): Point {
  'worklet';
  return {
    x: segment.x + (segment.vx + 0.5 * segment.ax * elapsed) * elapsed,
    y: segment.y + (segment.vy + 0.5 * segment.ay * elapsed) * elapsed,
  };
}

/** Returns a ball's centre at `time`, which is clamped to the recording. */
export function getPositionAt(
  motion: ShotMotion,
  ballIndex: number,
  time: number,
): Point {
  'worklet';
  const segments = motion.segments[ballIndex];
  const clampedTime = Math.min(Math.max(time, 0), motion.duration);
  let index = segments.length - 1;
  while (segments[index].time > clampedTime) {
    index -= 1;
  }
  return getSegmentPoint(segments[index], clampedTime - segments[index].time);
}

/** Returns the number of chords that approximate a segment within the tolerance. */
function getChordCount(segment: MotionSegment, duration: number): number {
  const {vx, vy, ax, ay} = segment;
  const isStraight =
    Math.abs(vx * ay - vy * ax) < 1e-9 &&
    vx * (vx + ax * duration) + vy * (vy + ay * duration) > -1e-9;
  if (isStraight) {
    return 1;
  }
  const acceleration = Math.sqrt(ax * ax + ay * ay);
  return Math.ceil(
    duration * Math.sqrt(acceleration / (8 * POLYLINE_TOLERANCE)),
  );
}

/** Returns the path of a ball's centre from the stroke until `endTime`. */
export function getPolyline(
  motion: ShotMotion,
  ballIndex: number,
  endTime: number = motion.duration,
): Point[] {
  const segments = motion.segments[ballIndex];
  const points: Point[] = [{x: segments[0].x, y: segments[0].y}];
  segments.forEach((segment, index) => {
    const segmentEndTime = segments[index + 1]?.time ?? motion.duration;
    const duration = Math.min(segmentEndTime, endTime) - segment.time;
    if (duration <= 0 || (segment.ax === 0 && segment.ay === 0)) {
      return;
    }
    const chordCount = getChordCount(segment, duration);
    for (let chord = 1; chord <= chordCount; chord++) {
      points.push(getSegmentPoint(segment, (duration * chord) / chordCount));
    }
  });
  return points;
}

import type {Point} from 'domain/table/coordinates';
import type {BallState} from './types';

const {sqrt} = Math;

/**
 * Returns the distance from `target` to the chord between a start point and
 * `end`. It is positive when the chord passes to the right of `target`.
 */
export function getChordOffset(
  startX: number,
  startY: number,
  end: Point,
  target: Point,
): number {
  const chordX = end.x - startX;
  const chordY = end.y - startY;
  const targetX = target.x - startX;
  const targetY = target.y - startY;
  const projection = chordX * targetX + chordY * targetY;
  const squaredLength = chordX * chordX + chordY * chordY;
  const fraction =
    projection <= 0
      ? 0
      : projection >= squaredLength
        ? 1
        : projection / squaredLength;
  const dx = targetX - fraction * chordX;
  const dy = targetY - fraction * chordY;
  const distance = sqrt(dx * dx + dy * dy);
  return chordX * targetY > chordY * targetX ? distance : -distance;
}

/** Returns the offset of the ball's line of travel from `target`, signed as above. */
export function getHeadingOffset(ball: BallState, target: Point): number {
  const {vx, vy} = ball;
  const speed = sqrt(vx * vx + vy * vy);
  return speed > 0
    ? (vx * (target.y - ball.y) - vy * (target.x - ball.x)) / speed
    : 0;
}

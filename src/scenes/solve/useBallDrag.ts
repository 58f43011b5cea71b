import {useState} from 'react';
import type {TouchSurfaceProps} from 'components/TouchSurface';
import {
  BALL_INDICES,
  getDistance,
  type BallIndex,
  type BallLayout,
  type Point,
} from 'domain/table/coordinates';
import {BALL_DIAMETER} from 'domain/table/dimensions';
import {clampToTable, replaceBall} from 'domain/table/placement';
import type {BallPlacement} from './useBallPlacement';

/** A drag that starts within this many points of a ball picks it up. */
const GRAB_RADIUS = 26;

interface BallDrag {
  /** The layout with the dragged ball under the finger. It can overlap. */
  displayedBalls: BallLayout;
  isDragging: boolean;
  gestureProps: TouchSurfaceProps;
}

function findNearestBall(
  balls: BallLayout,
  point: Point,
  maxDistance: number,
): BallIndex | undefined {
  const distances = balls.map(ball => getDistance(ball, point));
  const minDistance = Math.min(...distances, maxDistance);
  return BALL_INDICES.find(index => distances[index] === minDistance);
}

/** `scale` is the diagram's points per metre. */
export function useBallDrag(placement: BallPlacement, scale: number): BallDrag {
  const {balls, selectedIndex, selectBall} = placement;
  const [draggedBalls, setDraggedBalls] = useState<BallLayout | null>(null);

  /** A grabbed ball keeps its offset from the finger. Otherwise the selected ball follows it. */
  function resolveDrag(point: Point, startPoint: Point): [BallIndex, Point] {
    const ballIndex = findNearestBall(balls, startPoint, GRAB_RADIUS / scale);
    if (ballIndex === undefined) {
      return [selectedIndex, point];
    }
    const {x, y} = balls[ballIndex];
    return [
      ballIndex,
      {x: x + point.x - startPoint.x, y: y + point.y - startPoint.y},
    ];
  }

  return {
    displayedBalls: draggedBalls ?? balls,
    isDragging: draggedBalls !== null,
    gestureProps: {
      onTap(point) {
        const tappedIndex = findNearestBall(balls, point, 0.8 * BALL_DIAMETER);
        if (tappedIndex === undefined || tappedIndex === selectedIndex) {
          placement.placeSelectedBall(point);
        } else {
          selectBall(tappedIndex);
        }
      },
      onDrag(point, startPoint) {
        const [ballIndex, centre] = resolveDrag(point, startPoint);
        selectBall(ballIndex);
        setDraggedBalls(replaceBall(balls, ballIndex, clampToTable(centre)));
      },
      onDrop(point, startPoint) {
        placement.dropBall(...resolveDrag(point, startPoint));
        setDraggedBalls(null);
      },
      onCancel: () => setDraggedBalls(null),
    },
  };
}

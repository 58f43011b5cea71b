import {
  BALL_INDICES,
  getDistance,
  type BallIndex,
  type BallLayout,
} from './coordinates';
import {BALL_DIAMETER, BALL_RADIUS} from './dimensions';
import {
  findPlacementProblem,
  separateBalls,
  X_RANGE,
  Y_RANGE,
  type PlacementProblem,
} from './placement';

const BALL_NAMES = ['cue ball', 'first object ball', 'second object ball'];

export class PlacementError extends Error {
  constructor(
    readonly ballIndex: BallIndex,
    readonly problem: PlacementProblem,
    message: string,
  ) {
    super(message);
    this.name = 'PlacementError';
  }
}

function formatBall(balls: BallLayout, ballIndex: BallIndex): string {
  const {x, y} = balls[ballIndex];
  return `${BALL_NAMES[ballIndex]} (balls[${ballIndex}]) at (${x}, ${y})`;
}

function formatProblem(
  balls: BallLayout,
  ballIndex: BallIndex,
  problem: PlacementProblem,
): string {
  const subject = `The ${formatBall(balls, ballIndex)}`;
  if (problem === 'nonFinite') {
    return `${subject} has a non-finite coordinate.`;
  }
  if (problem === 'offTable') {
    return `${subject} is off the table: x must be ${BALL_RADIUS} to ${X_RANGE.max.toFixed(5)} m and y ${BALL_RADIUS} to ${Y_RANGE.max.toFixed(5)} m.`;
  }
  const overlappedBalls = BALL_INDICES.filter(
    index =>
      index !== ballIndex &&
      getDistance(balls[index], balls[ballIndex]) < BALL_DIAMETER,
  ).map(index => formatBall(balls, index));
  return `${subject} overlaps the ${overlappedBalls.join(' and the ')}: centres must be at least ${BALL_DIAMETER} m apart.`;
}

/**
 * Returns `balls` with rounding overlaps removed.
 * @throws PlacementError if a ball is non-finite, off the table or overlapping.
 */
export function validateLayout(balls: BallLayout): BallLayout {
  for (const index of BALL_INDICES) {
    const problem = findPlacementProblem(balls, index, balls[index]);
    if (problem) {
      throw new PlacementError(
        index,
        problem,
        formatProblem(balls, index, problem),
      );
    }
  }
  return separateBalls(balls);
}

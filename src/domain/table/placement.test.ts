import {getDistance} from './coordinates';
import {BALL_DIAMETER, BALL_RADIUS} from './dimensions';
import {
  BREAK_LAYOUT,
  findPlacementProblem,
  moveToTouching,
  replaceBall,
} from './placement';

describe('findPlacementProblem', () => {
  test('blocks a drop on another ball', () => {
    expect(findPlacementProblem(BREAK_LAYOUT, 0, BREAK_LAYOUT[1])).toBe(
      'overlap',
    );
  });

  test("allows a drop on the ball's own position", () => {
    expect(findPlacementProblem(BREAK_LAYOUT, 1, BREAK_LAYOUT[1])).toBeNull();
  });
});

describe('moveToTouching', () => {
  test('slides a ball along a cushion until it clears its neighbour', () => {
    const balls = replaceBall(BREAK_LAYOUT, 1, {x: 1, y: 0.05});
    const point = moveToTouching(balls, 0, {x: 1.03, y: 0});
    expect(point.y).toBe(BALL_RADIUS);
    expect(getDistance(point, balls[1])).toBeCloseTo(BALL_DIAMETER, 6);
  });

  test('returns null for a ball wedged between a ball and a cushion', () => {
    const balls = replaceBall(BREAK_LAYOUT, 1, {x: 0.07, y: 0.07});
    expect(moveToTouching(balls, 0, {x: 0, y: 0})).toBeNull();
  });
});

import {getDistance} from './coordinates';
import {BALL_DIAMETER, BALL_RADIUS} from './dimensions';
import {
  BREAK_LAYOUT,
  findPlacementProblem,
  moveToTouching,
  replaceBall,
  validateLayout,
} from './placement';

describe('validateLayout', () => {
  test('returns a legal layout unchanged', () => {
    expect(validateLayout(BREAK_LAYOUT)).toEqual(BREAK_LAYOUT);
  });

  test.each([
    [0, {x: NaN, y: 0.5}, /cue ball .* \(NaN, 0.5\) has a non-finite/],
    [1, {x: 1, y: Infinity}, /first object ball .* \(1, Infinity\)/],
    [2, {x: 2.9, y: 0.5}, /second object ball .* \(2.9, 0.5\) is off the/],
    [0, {x: 1, y: 0.03}, /cue ball .* \(1, 0.03\) is off the table/],
    [0, {x: 2.1, y: 0.71}, /cue ball .* \(2.1, 0.71\) overlaps the first/],
  ])('names ball %i and the value %j', (index, point, message) => {
    expect(() =>
      validateLayout(replaceBall(BREAK_LAYOUT, index, point)),
    ).toThrow(message);
  });

  test('moves a ball rounded 0.1 mm into a cushion to touching', () => {
    const balls = replaceBall(BREAK_LAYOUT, 0, {x: 1, y: BALL_RADIUS - 1e-4});
    expect(validateLayout(balls)[0]).toEqual({x: 1, y: BALL_RADIUS});
  });

  test('separates balls rounded into each other against a cushion', () => {
    const [cue, first] = validateLayout([
      {x: 1, y: 0.0307},
      {x: 1, y: 0.0921},
      {x: 2, y: 1},
    ]);
    expect(cue.y).toBe(BALL_RADIUS);
    expect(getDistance(cue, first)).toBeGreaterThanOrEqual(BALL_DIAMETER);
  });
});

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

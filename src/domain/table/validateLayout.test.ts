import {getDistance} from './coordinates';
import {BALL_DIAMETER, BALL_RADIUS} from './dimensions';
import {BREAK_LAYOUT, replaceBall} from './placement';
import {validateLayout} from './validateLayout';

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
  expect(() => validateLayout(replaceBall(BREAK_LAYOUT, index, point))).toThrow(
    message,
  );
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

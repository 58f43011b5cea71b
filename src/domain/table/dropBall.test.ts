import {BALL_DIAMETER, BALL_RADIUS} from './dimensions';
import {resolveDrop} from './dropBall';

const BALLS = [
  {x: 0.5, y: 0.5},
  {x: 1, y: 0.5},
  {x: 2, y: 1},
] as const;

test('a drop on free cloth stays where it is', () => {
  expect(resolveDrop(BALLS, 0, {x: 1.5, y: 0.7}).point).toEqual({
    x: 1.5,
    y: 0.7,
  });
});

test('a drop on the cushion freezes the ball to it', () => {
  expect(resolveDrop(BALLS, 0, {x: 1.5, y: -0.02}).point).toEqual({
    x: 1.5,
    y: BALL_RADIUS,
  });
});

test('a drop beyond the cushion is refused', () => {
  expect(resolveDrop(BALLS, 0, {x: 1.5, y: -0.2})).toEqual({
    problem: 'offTable',
  });
});

test('a slight overlap moves the ball to touching', () => {
  expect(resolveDrop(BALLS, 0, {x: 1.05, y: 0.5}).point.x).toBeCloseTo(
    1 + BALL_DIAMETER,
    6,
  );
});

test('a drop on another ball is refused', () => {
  expect(resolveDrop(BALLS, 0, {x: 1.01, y: 0.5})).toEqual({
    problem: 'overlap',
  });
});

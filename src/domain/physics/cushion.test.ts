import {STANDARD_CONSTANTS} from './constants';
import {resolveCushionImpact} from './cushion';

function simulateRebound(state, constants = STANDARD_CONSTANTS) {
  const ball = {
    time: 0,
    x: 1,
    y: 1,
    vx: 1,
    vy: 2,
    rollX: 0,
    rollY: 0,
    sideSpin: 0,
    ...state,
  };
  resolveCushionImpact(ball, 'N', constants);
  return ball;
}

test('an elastic cushion without friction is an exact mirror', () => {
  const spin = {rollX: 0.5, rollY: 1, sideSpin: -1.5};
  const constants = {
    ...STANDARD_CONSTANTS,
    cushionRestitution: 1,
    cushionRestitutionLoss: 0,
    cushionFriction: 0,
  };
  expect(simulateRebound(spin, constants)).toMatchObject({
    vx: 1,
    vy: -2,
    ...spin,
  });
});

test('right spin sends a square hit to the right of the line of play', () => {
  expect(simulateRebound({vx: 0, sideSpin: 1.5}).vx).toBeGreaterThan(0.3);
});

test('a faster ball loses a larger share of its speed', () => {
  expect(-simulateRebound({vx: 0, vy: 4}).vy / 4).toBeLessThan(
    -simulateRebound({vx: 0, vy: 1}).vy,
  );
});

test('a slow ball with strong follow spin stays on the cushion', () => {
  const ball = simulateRebound({vx: 0, vy: 0.02, rollY: 1});
  expect(ball.vy).toBeCloseTo(0, 12);
  expect(ball.rollY).toBeCloseTo(0, 12);
});

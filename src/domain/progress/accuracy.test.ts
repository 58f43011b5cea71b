import {
  createAttempts,
  createDrillResult,
  MADE,
} from 'testing/progressFixtures';
import {getPositionTallies, getSystemStatistics} from './accuracy';

test('there is no accuracy with four attempts', () => {
  expect(
    getSystemStatistics(createAttempts(4, MADE)).corner5.accuracy,
  ).toBeNull();
});

test('there is an accuracy from five attempts', () => {
  const attempts = [...createAttempts(4, MADE), ...createAttempts(1)];
  expect(getSystemStatistics(attempts).corner5.accuracy).toBe(0.8);
});

test('attempts count only for their own system', () => {
  expect(getSystemStatistics(createAttempts(5)).plus.attemptCount).toBe(0);
});

test('a drill result adds its ten attempts to the logged ones', () => {
  expect(
    getSystemStatistics([...createAttempts(2), createDrillResult()]).corner5,
  ).toMatchObject({
    attemptCount: 12,
    madeCount: 7,
    missCounts: {short: 4, long: 1},
  });
});

test('a position counts only the attempts that link to it', () => {
  const tallies = getPositionTallies([
    ...createAttempts(2, {positionId: 'a', ...MADE}),
    ...createAttempts(1, {positionId: 'a'}),
    ...createAttempts(4),
  ]);
  expect([...tallies]).toEqual([['a', {attemptCount: 3, madeCount: 2}]]);
});

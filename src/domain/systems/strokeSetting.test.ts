import {STANDARD_CONSTANTS} from 'domain/physics/constants';
import {
  countLagRails,
  createStroke,
  getClockPosition,
  getSpeed,
  snapTipPosition,
} from './strokeSetting';

test('whole speed levels are 1.5 to 4.6 m/s', () => {
  expect([1, 2, 3, 4, 5].map(getSpeed)).toEqual([1.5, 2.1, 2.8, 3.6, 4.6]);
});

test('one tip is 0.15 ball radii', () => {
  const setting = {speedLevel: 2, sideTips: -2, verticalTips: 1};
  expect(createStroke(0, setting)).toMatchObject({
    sideOffset: -0.3,
    verticalOffset: 0.15,
  });
});

test.each([
  [1.2, -0.3, 1, -0.5],
  [3.5, 0, 3, 0],
  [3.5, 3.5, 2, 2],
  [-0.1, 0, 0, 0],
])('snaps the tip (%d, %d) to (%d, %d)', (side, vertical, ...expected) => {
  const tip = snapTipPosition({sideTips: side, verticalTips: vertical});
  expect([tip.sideTips, tip.verticalTips]).toEqual(expected);
});

test.each([
  [0, 2, {hour: 12, minute: 0}],
  [-2, 2, {hour: 10, minute: 30}],
  [3, 0, {hour: 3, minute: 0}],
  [0, -1, {hour: 6, minute: 0}],
  [0, 0, null],
])('the tip (%d, %d) is at %j', (sideTips, verticalTips, expected) => {
  expect(getClockPosition({sideTips, verticalTips})).toEqual(expected);
});

test('each speed level lags further than the one below', () => {
  const railCounts = [1, 2, 3, 4, 5].map(level =>
    countLagRails(level, STANDARD_CONSTANTS),
  );
  railCounts.slice(1).forEach((railCount, index) => {
    expect(railCount).toBeGreaterThan(railCounts[index]);
  });
});

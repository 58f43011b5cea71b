import {getWeekId, getWeeklyFocus} from './weeklyFocus';

test.each([
  ['2027-01-04', 'corner5'],
  ['2027-01-10', 'corner5'],
  ['2027-01-11', 'plus'],
  ['2027-02-15', 'umbrella'],
  ['2027-02-22', 'ballFirst'],
])('the focus on %s is %s', (date, expectedSystemId) => {
  expect(getWeeklyFocus(date)).toBe(expectedSystemId);
});

test.each(['2026-12-28', '2026-12-31', '2027-01-01', '2027-01-03'])(
  '%s is in ISO week 53',
  date => {
    expect(getWeekId(date)).toBe('2026-W53');
    expect(getWeeklyFocus(date)).toBe('endRail');
  },
);

test('the same week number in another year is another week', () => {
  expect(getWeekId('2027-01-11')).not.toBe(getWeekId('2028-01-11'));
});

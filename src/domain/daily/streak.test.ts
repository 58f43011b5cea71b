import fc from 'fast-check';
import {listDates} from 'testing/dates';
import {computeStreak, resolvePuzzleDate} from './streak';

const THREE_DAYS = listDates('2027-03-01', 3);

test('a new player has no streak and one freeze', () => {
  expect(computeStreak([], '2027-03-01')).toMatchObject({
    current: 0,
    best: 0,
    freezes: 1,
  });
});

test('today is not missed until it ends', () => {
  expect(computeStreak(THREE_DAYS, '2027-03-04')).toMatchObject({
    current: 3,
    freezes: 1,
  });
});

test('a missed day uses a freeze and keeps the count', () => {
  expect(computeStreak(THREE_DAYS, '2027-03-05')).toMatchObject({
    current: 3,
    freezes: 0,
  });
});

test('the entry after a frozen day adds one', () => {
  expect(
    computeStreak([...THREE_DAYS, '2027-03-05'], '2027-03-05').current,
  ).toBe(4);
});

test('a missed day without a freeze resets the count and keeps the best', () => {
  expect(computeStreak(THREE_DAYS, '2027-03-06')).toMatchObject({
    current: 0,
    best: 3,
    freezes: 0,
  });
});

test('the entry after a reset starts at one', () => {
  expect(
    computeStreak([...THREE_DAYS, '2027-09-01'], '2027-09-01'),
  ).toMatchObject({current: 1, best: 3});
});

test.each([
  ['2027-03-09', 7, 1],
  ['2027-03-10', 7, 0],
  ['2027-03-11', 0, 0],
])(
  'two freezes cover two missed days: on %s the count is %i with %i left',
  (today, current, freezes) => {
    expect(computeStreak(listDates('2027-03-01', 7), today)).toMatchObject({
      current,
      freezes,
    });
  },
);

test.each([
  [6, 1],
  [7, 2],
  [21, 2],
])('%i consecutive days give %i freezes', (dayCount, expectedFreezes) => {
  const dates = listDates('2027-03-01', dayCount);
  expect(computeStreak(dates, dates.at(-1)).freezes).toBe(expectedFreezes);
});

test('a frozen day does not count toward the next freeze', () => {
  const dates = [...THREE_DAYS, ...listDates('2027-03-05', 4)];
  expect(computeStreak(dates.slice(0, -1), '2027-03-07').freezes).toBe(0);
  expect(computeStreak(dates, '2027-03-08').freezes).toBe(1);
});

test.each([
  ['a year end', ['2026-12-30', '2026-12-31', '2027-01-01']],
  ['a leap day', ['2028-02-28', '2028-02-29', '2028-03-01']],
  ['a daylight saving change', ['2027-03-27', '2027-03-28', '2027-03-29']],
])('the streak continues across %s', (_name, dates) => {
  expect(computeStreak(dates, dates[2])).toMatchObject({
    current: 3,
    freezes: 1,
  });
});

test('a freeze covers a missed day at a year end', () => {
  expect(
    computeStreak(['2026-12-30', '2027-01-01'], '2027-01-01'),
  ).toMatchObject({current: 2, freezes: 0});
});

test('merged entries of two devices restore the freezes that each used alone', () => {
  const phoneDates = ['2027-03-01', '2027-03-03', '2027-03-04'];
  const tabletDates = ['2027-03-02', '2027-03-04'];
  expect(
    computeStreak([...phoneDates, ...tabletDates], '2027-03-04'),
  ).toMatchObject({current: 4, freezes: 1});
});

test('the order of the entries does not matter', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(listDates('2026-12-15', 30)), dates => {
      expect(computeStreak(dates, '2027-01-14')).toEqual(
        computeStreak([...dates].sort(), '2027-01-14'),
      );
    }),
    {seed: 1},
  );
});

test.each(['2027-03-02', '2027-02-20', '1970-01-01'])(
  'a clock set back to %s keeps the streak and the puzzle date',
  today => {
    expect(computeStreak(THREE_DAYS, today)).toEqual(
      computeStreak(THREE_DAYS, '2027-03-03'),
    );
    expect(resolvePuzzleDate(THREE_DAYS, today)).toBe('2027-03-03');
  },
);

test('the recent days mark entries, freezes and the open day', () => {
  const {recentDays} = computeStreak(THREE_DAYS, '2027-03-05');
  expect(recentDays.map(day => day.status)).toEqual([
    'empty',
    'empty',
    'played',
    'played',
    'played',
    'frozen',
    'open',
  ]);
});

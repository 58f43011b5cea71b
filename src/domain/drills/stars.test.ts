import {
  findNextThreshold,
  getBestStar,
  getStar,
  summarizeResults,
} from './stars';

test.each([
  [0, 'none'],
  [4, 'none'],
  [5, 'bronze'],
  [6, 'bronze'],
  [7, 'silver'],
  [8, 'silver'],
  [9, 'gold'],
  [10, 'gold'],
])('%i of 10 earns the star %s', (madeCount, expectedStar) => {
  expect(getStar(madeCount)).toBe(expectedStar);
});

test.each([
  [4, 'bronze'],
  [5, 'silver'],
  [8, 'gold'],
  [9, undefined],
])('the next star after %i made is %s', (madeCount, expectedStar) => {
  expect(findNextThreshold(madeCount)?.star).toBe(expectedStar);
});

const RESULTS = [
  {drillId: 'plus-1', made: 3, date: '2027-01-09T10:00:00.000Z'},
  {drillId: 'plus-1', made: 8, date: '2027-01-05T10:00:00.000Z'},
  {drillId: 'plus-2', made: 10, date: '2027-01-10T10:00:00.000Z'},
];

test('a worse result keeps the best star', () => {
  expect(getBestStar(summarizeResults(RESULTS), 'plus-1')).toBe('silver');
});

test('the last play is the latest date in any order of results', () => {
  expect(summarizeResults(RESULTS).get('plus-1').lastPlayedAt).toBe(
    RESULTS[0].date,
  );
});

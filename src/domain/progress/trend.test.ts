import {addDays} from 'date-fns/addDays';
import {getCalendarDate} from 'domain/records/calendarDate';
import {createGame} from 'testing/progressFixtures';
import {getTrend} from './trend';

const TODAY = '2027-01-11';
const GAMES = [
  createGame({date: '2026-12-10', points: 10}),
  createGame({date: '2026-12-11', points: 30}),
  createGame({date: '2027-01-05', points: 20}),
  createGame({date: '2027-01-05', points: 40}),
];

test('a period has one point per date, whose window includes earlier games', () => {
  expect(getTrend(GAMES, 'month', TODAY).points).toEqual([
    {date: '2026-12-11', average: 0.5},
    {date: '2027-01-05', average: 0.625},
  ]);
});

test('the change is the last point minus the first', () => {
  expect(getTrend(GAMES, 'all', TODAY).change).toBe(0.375);
});

test('the summary counts only the games of the period', () => {
  expect(getTrend(GAMES, 'month', TODAY).summary.gameCount).toBe(3);
});

test('a period without games has no points and no change', () => {
  expect(getTrend(GAMES, 'month', '2028-01-01')).toMatchObject({
    points: [],
    change: null,
  });
});

test('a long history is sampled from its first to its last date', () => {
  const games = Array.from({length: 1000}, (_, index) =>
    createGame({date: getCalendarDate(addDays(new Date(2020, 0, 1), index))}),
  );
  const dates = getTrend(games, 'all', TODAY).points.map(point => point.date);
  expect([dates.length, dates[0], dates.at(-1)]).toEqual([
    60,
    games[0].date,
    games[999].date,
  ]);
});

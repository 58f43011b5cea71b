import {createGame} from 'testing/progressFixtures';
import {
  comparePractice,
  getHighRunRange,
  getRollingAverage,
  sortGames,
  summarizeGames,
} from './average';

function getAverageOf(games) {
  return getRollingAverage(sortGames(games));
}

test('there is no average without a game', () => {
  expect(getAverageOf([])).toBeNull();
});

test('the average divides total points by total innings', () => {
  const games = [
    createGame({points: 20, innings: 40}),
    createGame({points: 10, innings: 10}),
  ];
  expect(getAverageOf(games)).toBe(0.6);
});

test('the average is rounded to three decimals', () => {
  expect(getAverageOf([createGame({points: 2, innings: 3})])).toBe(0.667);
});

describe('the last-10 window', () => {
  const oldestGame = createGame({date: '2026-01-01', points: 200, innings: 40});
  const createGames = count => Array.from({length: count}, () => createGame());

  test('includes the tenth most recent game', () => {
    expect(getAverageOf([...createGames(9), oldestGame])).toBe(0.95);
  });

  test('excludes the eleventh, even if it was logged last', () => {
    const backdatedGame = {
      ...oldestGame,
      createdAt: '2027-02-01T00:00:00.000Z',
    };
    expect(getAverageOf([...createGames(10), backdatedGame])).toBe(0.5);
  });

  test('orders the games of one date by creation time', () => {
    const earlierGame = createGame({
      points: 200,
      createdAt: '2027-01-10T08:00:00.000Z',
    });
    expect(getAverageOf([...createGames(10), earlierGame])).toBe(0.5);
  });
});

test('the order of games does not depend on their arrival order', () => {
  const games = [createGame(), createGame(), createGame()];
  expect(sortGames([...games].reverse())).toEqual(sortGames(games));
});

test('a summary has the best game and the highest recorded run', () => {
  const summary = summarizeGames([
    createGame({points: 30, innings: 60, highRun: 7}),
    createGame({points: 15, innings: 20, highRun: null}),
  ]);
  expect(summary).toEqual({
    gameCount: 2,
    average: 0.563,
    bestAverage: 0.75,
    highRun: 7,
  });
});

test('games are compared by whether they have a linked drill', () => {
  const comparison = comparePractice([
    createGame({points: 30, linkedDrillIds: ['plus-1']}),
    createGame({points: 10}),
    createGame({points: 20}),
  ]);
  expect(comparison).toMatchObject({
    linked: {gameCount: 1, average: 0.75},
    unlinked: {gameCount: 2, average: 0.375},
  });
});

test('25 points in 10 innings need a high run from 3 to 25', () => {
  expect(getHighRunRange(25, 10)).toEqual({min: 3, max: 25});
});

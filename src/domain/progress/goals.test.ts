import fc from 'fast-check';
import {
  createAttempts,
  createDrillResult,
  createGame,
  MADE,
} from 'testing/progressFixtures';
import {createAttemptIndex} from './attemptIndex';
import {sortGames} from './average';
import {evaluateGoals, suggestTargets} from './goals';

/** Returns the instant of a local time in January 2027. */
function getInstant(day, hour = 12, minute = 0) {
  return new Date(2027, 0, day, hour, minute).toISOString();
}

const AVERAGE_GOAL = {
  id: 'goal',
  metric: 'average',
  systemId: null,
  target: 0.7,
  createdAt: getInstant(10),
  deadline: '2027-01-20',
};
const ACCURACY_GOAL = {
  ...AVERAGE_GOAL,
  metric: 'systemAccuracy',
  systemId: 'corner5',
  target: 0.6,
};

function evaluateGoal(
  goal,
  {games = [], attempts = [], drillResults = [], today = '2027-01-20'},
) {
  return evaluateGoals(
    [goal],
    {
      sortedGames: sortGames(games),
      attemptIndexes: [attempts, drillResults].map(createAttemptIndex),
    },
    today,
  )[0];
}

function createDatedGame(day, points, hour = 12) {
  const date = `2027-01-${String(day).padStart(2, '0')}`;
  return createGame({date, points, createdAt: getInstant(day, hour)});
}

describe('an average goal', () => {
  test('is active through its deadline, with the current average', () => {
    expect(
      evaluateGoal(AVERAGE_GOAL, {games: [createDatedGame(11, 14)]}),
    ).toMatchObject({
      status: 'active',
      value: 0.35,
      ratio: 0.5,
    });
  });

  test('expires the day after its deadline', () => {
    expect(evaluateGoal(AVERAGE_GOAL, {today: '2027-01-21'})).toMatchObject({
      status: 'expired',
      value: null,
      ratio: 0,
    });
  });

  test('is met by exactly the target on the deadline', () => {
    expect(
      evaluateGoal(AVERAGE_GOAL, {games: [createDatedGame(20, 28)]}).status,
    ).toBe('met');
  });

  test('stays met when the average drops and the deadline passes', () => {
    const games = [createDatedGame(12, 30), createDatedGame(12, 0, 18)];
    expect(
      evaluateGoal(AVERAGE_GOAL, {games, today: '2028-01-01'}),
    ).toMatchObject({
      status: 'met',
      value: 0.75,
      metDate: '2027-01-12',
    });
  });

  test('is not met by a game after its deadline', () => {
    const games = [createDatedGame(11, 20), createDatedGame(21, 80)];
    expect(
      evaluateGoal(AVERAGE_GOAL, {games, today: '2027-01-21'}),
    ).toMatchObject({status: 'expired', value: 0.5});
  });

  test('is not met by a peak earlier on the day of its creation', () => {
    const games = [createDatedGame(10, 40, 9), createDatedGame(10, 0, 10)];
    expect(evaluateGoal(AVERAGE_GOAL, {games}).status).toBe('active');
  });
});

describe('an accuracy goal', () => {
  test('is not met below five attempts', () => {
    const attempts = createAttempts(4, {...MADE, date: getInstant(11)});
    expect(evaluateGoal(ACCURACY_GOAL, {attempts})).toMatchObject({
      status: 'active',
      value: null,
    });
  });

  test('includes the attempts from before its creation', () => {
    const attempts = [
      ...createAttempts(5, {date: '2026-03-01T12:00:00.000Z'}),
      ...createAttempts(5, {...MADE, date: getInstant(11)}),
    ];
    expect(evaluateGoal(ACCURACY_GOAL, {attempts})).toMatchObject({
      status: 'active',
      value: 0.5,
    });
  });

  test('stays met after misses later on the same day', () => {
    const attempts = [
      ...createAttempts(20, {date: getInstant(11, 18)}),
      ...createAttempts(5, {...MADE, date: getInstant(11, 17)}),
    ];
    expect(evaluateGoal(ACCURACY_GOAL, {attempts})).toMatchObject({
      status: 'met',
      metDate: '2027-01-11',
    });
  });

  test.each([
    ['the last local minute of its deadline', getInstant(20, 23, 59), 'met'],
    ['the first minute after it', getInstant(21, 0, 0), 'expired'],
  ])('counts a drill up to the deadline: %s', (_name, date, status) => {
    const drillResults = [createDrillResult({date})];
    expect(
      evaluateGoal(ACCURACY_GOAL, {drillResults, today: '2027-01-21'}).status,
    ).toBe(status);
  });

  test('is met by an accuracy that is displayed as the target', () => {
    const attempts = [
      ...createAttempts(19, {date: getInstant(5)}),
      ...createAttempts(28, {...MADE, date: getInstant(11)}),
    ];
    expect(evaluateGoal(ACCURACY_GOAL, {attempts}).status).toBe('met');
  });

  test('agrees with a replay of all attempts in time order', () => {
    const goal = {...ACCURACY_GOAL, deadline: '2027-03-15'};
    const deadlineDay = 31 + 28 + 15;
    const shots = fc.uniqueArray(
      fc.record({day: fc.integer({min: -60, max: 120}), made: fc.boolean()}),
      {
        selector: shot => shot.day,
        maxLength: 40,
        size: 'max',
      },
    );
    fc.assert(
      fc.property(shots, list => {
        const isReachedOn = lastDay => {
          const counted = list.filter(shot => shot.day <= lastDay);
          const madeCount = counted.filter(shot => shot.made).length;
          return (
            counted.length >= 5 &&
            Math.round((100 * madeCount) / counted.length) >= 60
          );
        };
        const days = Array.from(
          {length: deadlineDay - 9},
          (_, index) => 10 + index,
        );
        const attempts = list.flatMap(({day, made}) =>
          createAttempts(1, {made, date: getInstant(day)}),
        );
        expect(evaluateGoal(goal, {attempts}).status === 'met').toBe(
          days.some(isReachedOn),
        );
      }),
      {seed: 1},
    );
  });
});

test('active goals come first by deadline, then the most recently ended', () => {
  const deadlines = ['2027-01-12', '2027-03-01', '2027-01-15', '2027-02-01'];
  const goals = deadlines.map(deadline => ({...AVERAGE_GOAL, deadline}));
  const records = {sortedGames: [], attemptIndexes: []};
  expect(
    evaluateGoals(goals, records, '2027-01-20').map(({goal}) => goal.deadline),
  ).toEqual(['2027-02-01', '2027-03-01', '2027-01-15', '2027-01-12']);
});

test('suggested targets are round values above the current one', () => {
  expect(suggestTargets('average', 0.589)).toEqual([0.65, 0.7, 0.8]);
});

test('no suggested accuracy exceeds 100%', () => {
  expect(suggestTargets('systemAccuracy', 0.94)).toEqual([1]);
});

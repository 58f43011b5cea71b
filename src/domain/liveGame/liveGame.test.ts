import fc from 'fast-check';
import {
  addPoint,
  createLiveGame,
  endTurn,
  getScoreboard,
  undoAction,
} from './liveGame';

function createGame(runs = [0], setup = {}) {
  const defaults = {
    opponent: '',
    firstSide: 'player',
    targets: {player: null, opponent: null},
  };
  return {...createLiveGame({...defaults, ...setup}, '2027-01-11'), runs};
}

const TARGETS = {targets: {player: 5, opponent: 3}};

test('a point extends the current run', () => {
  expect(addPoint(createGame([2, 1])).runs).toEqual([2, 2]);
});

test('ending a turn passes the table to the other side', () => {
  expect(getScoreboard(endTurn(createGame([2])))).toMatchObject({
    activeSide: 'opponent',
    currentRun: 0,
    inning: 1,
  });
});

test('each side has its points, innings, high run and average', () => {
  expect(getScoreboard(createGame([2, 0, 0, 1, 3, 0, 0])).scores).toMatchObject(
    {
      player: {points: 5, innings: 3, highRun: 3, average: 1.667},
      opponent: {points: 1, innings: 3, highRun: 1, average: 0.333},
    },
  );
});

test('the turn in progress counts as an inning once it has a point', () => {
  expect(getScoreboard(createGame([0, 0, 1])).scores.player.innings).toBe(2);
});

test('the first run belongs to the side that breaks', () => {
  expect(
    getScoreboard(createGame([4, 0], {firstSide: 'opponent'})).scores,
  ).toMatchObject({
    opponent: {points: 4},
    player: {points: 0, average: null},
  });
});

test('a side cannot score beyond its target', () => {
  expect(addPoint(createGame([5], TARGETS)).runs).toEqual([5]);
});

test('the second side gets an equalising inning', () => {
  expect(addPoint(endTurn(createGame([5], TARGETS))).runs).toEqual([5, 1]);
});

test.each([
  ['after the equalising inning', [5, 1]],
  ['when the second side reaches its target', [0, 3]],
])('no turn follows %s', (_name, runs) => {
  expect(endTurn(createGame(runs, TARGETS)).runs).toEqual(runs);
});

test('points stop at the limit of a stored game', () => {
  expect(addPoint(createGame([999])).runs).toEqual([999]);
});

test('innings stop at the limit of a stored game', () => {
  const game = endTurn(createGame(Array(2 * 999).fill(0)));
  expect(getScoreboard(game).inning).toBe(999);
});

test('undo does nothing in a new game', () => {
  expect(undoAction(createGame())).toEqual(createGame());
});

test('undo reverts any action', () => {
  const action = fc.constantFrom(addPoint, endTurn);
  fc.assert(
    fc.property(fc.array(action), action, (actions, lastAction) => {
      const game = actions.reduce((state, apply) => apply(state), createGame());
      expect(undoAction(lastAction(game))).toEqual(game);
    }),
    {seed: 1},
  );
});

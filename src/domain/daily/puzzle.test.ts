import {createHash} from 'node:crypto';
import {getRoute} from 'domain/solver/candidates';
import {readSystem} from 'domain/systems/readSystem';
import {SYSTEM_IDS} from 'domain/systems/systemIds';
import {ORIENTATIONS} from 'domain/table/orientation';
import {listDates} from 'testing/dates';
import {getExpectedRoute} from 'testing/expectedRoute';
import {listAimGroups} from './aimOptions';
import {getAimDifference, playPuzzleShot} from './answer';
import {createPuzzle, getPuzzle, PUZZLE_BANK} from './puzzle';

const PUZZLES = ORIENTATIONS.flatMap(orientation =>
  PUZZLE_BANK.map(stored => createPuzzle(stored, orientation)),
);
const BASE_PUZZLES = PUZZLES.slice(0, PUZZLE_BANK.length);

test('every stored answer decodes', () => {
  expect(BASE_PUZZLES.map(({answers}) => answers.length)).toEqual(
    PUZZLE_BANK.map(({answers}) => answers.length),
  );
});

test('every answer scores without a kiss, by its own system, in every orientation', () => {
  const failures = PUZZLES.flatMap(puzzle =>
    puzzle.answers.filter(aim => {
      const {outcome, recording} = playPuzzleShot(puzzle, aim);
      return (
        outcome !== 'point' || !getExpectedRoute(aim).test(getRoute(recording))
      );
    }),
  );
  expect(failures).toEqual([]);
});

function isNearFormula(balls, aim, tolerance) {
  return readSystem(balls, aim.systemId).some(
    reading =>
      reading.isInRange &&
      (getAimDifference(aim, reading.aim) ?? Infinity) <= tolerance,
  );
}

test('every first answer is a whole eighth, or the in-range result of its formula', () => {
  const failures = BASE_PUZZLES.filter(puzzle => {
    const [aim] = puzzle.answers;
    return aim.systemId === 'ballFirst'
      ? !playPuzzleShot(puzzle, aim).hit.isWholeEighth
      : !isNearFormula(
          puzzle.balls,
          aim,
          aim.systemId === 'crossTable' ? 0.1 : 0,
        );
  });
  expect(failures).toEqual([]);
});

test('every other rail answer is within the tolerance of an in-range formula', () => {
  const failures = BASE_PUZZLES.flatMap(({balls, answers}) =>
    answers
      .slice(1)
      .filter(
        aim => aim.systemId !== 'ballFirst' && !isNearFormula(balls, aim, 0.5),
      ),
  );
  expect(failures).toEqual([]);
});

test('every first answer can be chosen exactly', () => {
  for (const {balls, answers} of BASE_PUZZLES) {
    const aims = listAimGroups(balls, answers[0].systemId).flatMap(
      group => group.aims,
    );
    expect(aims.filter(({value}) => value === answers[0].value)).toContainEqual(
      answers[0],
    );
  }
});

test('any three weeks feature all eight systems', () => {
  const systemIds = listDates('2027-01-01', 400).map(
    date => getPuzzle(date).answers[0].systemId,
  );
  for (let index = 0; index + 21 <= systemIds.length; index++) {
    expect(new Set(systemIds.slice(index, index + 21)).size).toBe(
      SYSTEM_IDS.length,
    );
  }
});

test('no position repeats within a leap year, even when reflected', () => {
  const positions = listDates('2028-01-01', 366).map(date => {
    const [cue, first, second] = getPuzzle(date).balls;
    return [first, second]
      .flatMap(({x, y}) =>
        [x - cue.x, y - cue.y].map(offset => Math.abs(offset).toFixed(3)),
      )
      .join();
  });
  expect(new Set(positions).size).toBe(366);
});

test('a date before 1970 has a puzzle', () => {
  expect(getPuzzle('1969-12-31').balls).toHaveLength(3);
});

test('the released date-to-puzzle mapping has not changed', () => {
  const positions = JSON.stringify(
    listDates('2027-01-01', PUZZLES.length).map(date => getPuzzle(date).balls),
  );
  expect(createHash('sha256').update(positions).digest('hex')).toBe(
    '4f8004dd51282013947ae73a02cdefa866fce71e8c0e42c85467278b74f3378c',
  );
});

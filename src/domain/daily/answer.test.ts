import {orientAim} from 'domain/solver/orientPlan';
import {setAimValue} from 'domain/systems/aim';
import {
  convertCutAngleToThickness,
  convertThicknessToCutAngle,
} from 'domain/systems/ballFirst';
import {SYSTEM_IDS} from 'domain/systems/systemIds';
import {listDates} from 'testing/dates';
import {listAimGroups} from './aimOptions';
import {createEntry, reviewAnswer, reviewEntry} from './answer';
import {getPuzzle} from './puzzle';

const DATE = '2027-03-01';

/** Returns a puzzle with `answer` whose far corner position lets no nearby aim score. */
function createMissingPuzzle(answer) {
  return {
    balls: [
      {x: 2.5, y: 0.2},
      {x: 2.7, y: 0.05},
      {x: 2.75, y: 1.35},
    ],
    ballFirstSetting: {speedLevel: 1, sideTips: 0, verticalTips: 0},
    answers: [answer],
  };
}

describe('a rail answer', () => {
  const answer = {
    systemId: 'corner5',
    orientation: {isXFlipped: false, isYFlipped: false},
    rail: 'N',
    value: 2.7,
  };
  const puzzle = createMissingPuzzle(answer);

  test.each([
    [2.2, 'close', 0.5],
    [3.2, 'close', 0.5],
    [2.1, 'wrongAim', 0.6],
    [3.3, 'wrongAim', 0.6],
  ])('an aim of %d for 2.7 is %s by %d', (value, verdict, difference) => {
    expect(reviewAnswer(puzzle, setAimValue(answer, value))).toMatchObject({
      verdict,
      difference,
    });
  });

  test('the same number on the opposite rail is wrong', () => {
    const aim = orientAim(answer, {isXFlipped: false, isYFlipped: true});
    expect(reviewAnswer(puzzle, aim).verdict).toBe('wrongRoute');
  });

  test('the same number by another system is wrong, and shows the first answer', () => {
    expect(reviewAnswer(puzzle, {...answer, systemId: 'ticky'})).toMatchObject({
      verdict: 'wrongSystem',
      answer,
    });
  });

  test('the nearest of two answers counts', () => {
    const otherAnswer = setAimValue(answer, 4);
    const review = reviewAnswer(
      {...puzzle, answers: [answer, otherAnswer]},
      setAimValue(answer, 3.7),
    );
    expect(review).toMatchObject({verdict: 'close', answer: otherAnswer});
  });
});

describe('a ball-first answer', () => {
  const answer = {
    systemId: 'ballFirst',
    ballIndex: 1,
    side: 'left',
    value: 0.5,
  };
  const puzzle = createMissingPuzzle(answer);

  test.each([
    [27, 'close'],
    [33, 'close'],
    [26.8, 'wrongAim'],
    [33.2, 'wrongAim'],
  ])('a cut of %d° for 30° is %s', (cutAngleDeg, verdict) => {
    const aim = {...answer, value: convertCutAngleToThickness(cutAngleDeg)};
    expect(reviewAnswer(puzzle, aim).verdict).toBe(verdict);
  });

  test('the same thickness on the other side is wrong', () => {
    expect(reviewAnswer(puzzle, {...answer, side: 'right'}).verdict).toBe(
      'wrongRoute',
    );
  });

  test('the entry stores the cut angle', () => {
    expect(createEntry(DATE, {...answer, value: 0.25}).answer).toBeCloseTo(
      convertThicknessToCutAngle(0.25),
      2,
    );
  });
});

test('a shot that scores is correct even if no answer lists it', () => {
  const puzzle = getPuzzle(DATE);
  const [aim, otherAim] = [
    puzzle.answers[0],
    {...puzzle.answers[0], value: 99},
  ];
  expect(reviewAnswer({...puzzle, answers: [otherAim]}, aim).verdict).toBe(
    'point',
  );
});

test('an entry replays the aim that was submitted', () => {
  for (const date of listDates(DATE, 12)) {
    const puzzle = getPuzzle(date);
    for (const {aims} of SYSTEM_IDS.flatMap(id =>
      listAimGroups(puzzle.balls, id),
    )) {
      for (const aim of [aims[0], aims[1], aims.at(-1)]) {
        expect(
          reviewEntry(puzzle, createEntry(date, aim)).playerShot.plan.aim,
        ).toEqual(aim);
      }
    }
  }
});

test('an entry whose direction misses the first ball has no review', () => {
  const entry = createEntry(DATE, {
    systemId: 'ballFirst',
    ballIndex: 1,
    side: 'left',
    value: 0.5,
  });
  expect(
    reviewEntry(getPuzzle(DATE), {
      ...entry,
      directionRad: entry.directionRad + 1,
    }),
  ).toBeNull();
});

import {isCleanPoint, judgeShot} from './verdict';

/** Parses rails (`N`) and ball pairs (`01`) separated by spaces. Times are indices. */
function judgeContacts(text) {
  return judgeShot(
    text.split(' ').map((name, time) =>
      name.length === 1
        ? {type: 'cushion', time, rail: name}
        : {
            type: 'ball',
            time,
            ball: Number(name[0]),
            otherBall: Number(name[1]),
          },
    ),
  );
}

test.each([
  ['ball, three rails, ball', '01 N W S 02'],
  ['three rails, then both balls', 'N W S 01 02'],
  ['rails on both sides of the first ball', 'N 01 N W 02'],
  ['the balls in the other order', '02 N W S 01'],
  ['the same rail three times', '01 N N N 02'],
  ['six rails', '01 N W S E N W 02'],
  ['object balls that meet after the point', '01 N W S 02 12'],
])('%s is a clean point', (_name, text) => {
  expect(isCleanPoint(judgeContacts(text))).toBe(true);
});

test.each([
  ['ball, rail, rail, ball, rail', '01 N W 02 S'],
  ['the second ball touched early and again later', '01 N W 02 S 02'],
  ['the first ball hit twice with three rails', '01 N W S 01'],
  ['rails alone', 'N W S E'],
  ['the second ball after the seventh rail', '01 N W S E N W S 02'],
])('%s is no point', (_name, text) => {
  expect(judgeContacts(text).isPoint).toBe(false);
});

test.each([
  ['the second ball', '01 N 12 W S 02'],
  ['the cue ball again', '01 N 01 W S 02'],
])(
  'a first ball that meets %s is a kiss, and the point stands',
  (_name, text) => {
    const verdict = judgeContacts(text);
    expect(verdict).toMatchObject({isPoint: true, kiss: {time: 2}});
    expect(isCleanPoint(verdict)).toBe(false);
  },
);

test('the rail count stops at the second ball', () => {
  expect(judgeContacts('01 N W S E 02 N W')).toMatchObject({
    railCount: 4,
    endEvent: {time: 5},
  });
});

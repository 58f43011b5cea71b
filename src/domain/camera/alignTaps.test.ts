import fc from 'fast-check';
import {getDistance, type BallLayout} from 'domain/table/coordinates';
import {BALL_DIAMETER, BALL_RADIUS} from 'domain/table/dimensions';
import type {PinholeCamera} from 'testing/pinholeCamera';
import {
  createPhotoArbitrary,
  LANDSCAPE_SIZE,
  listExactTaps,
  measureBallErrors,
  PORTRAIT_SIZE,
} from 'testing/tablePhotos';
import {alignTaps} from './alignTaps';

const END_CAMERA: PinholeCamera = {
  position: [-1.26, 0.71, 0.9],
  target: [0.94, 0.71, 0],
  rollRad: 0,
  focalLengthPx: 1080,
  size: LANDSCAPE_SIZE,
};
const BALLS: BallLayout = [
  {x: 2.4, y: 0.3},
  {x: 1.2, y: 1.1},
  {x: 0.4, y: 0.5},
];
const TAPS = listExactTaps(END_CAMERA, BALLS);

function alignBalls(balls: BallLayout) {
  return alignTaps(listExactTaps(END_CAMERA, balls), LANDSCAPE_SIZE);
}

function getMaxErrorMm(camera: PinholeCamera) {
  const taps = listExactTaps(camera, BALLS);
  return Math.max(...measureBallErrors({camera, balls: BALLS, taps}));
}

describe.each(['end', 'corner', 'side'] as const)('from the %s', viewpoint => {
  test.each([
    [1, 15],
    [2, 30],
  ])(
    '%i px of tap error gives a median error under %i mm',
    (tapErrorPx, limitMm) => {
      const errors = fc
        .sample(createPhotoArbitrary(viewpoint, tapErrorPx), {
          seed: 7,
          numRuns: 100,
        })
        .flatMap(measureBallErrors)
        .sort((first, second) => first - second);
      expect(errors[errors.length / 2]).toBeLessThan(limitMm);
    },
  );

  test('exact taps in any corner order map within 3 mm, unmirrored', () => {
    fc.assert(
      fc.property(createPhotoArbitrary(viewpoint, 0, PORTRAIT_SIZE), photo => {
        expect(Math.max(...measureBallErrors(photo))).toBeLessThan(3);
      }),
      {seed: 7, numRuns: 60},
    );
  });
});

test('the long side is found from the exact middle of a short rail', () => {
  expect(getMaxErrorMm(END_CAMERA)).toBeLessThan(1);
});

test('the long side is found from the exact middle of a long rail', () => {
  expect(
    getMaxErrorMm({
      ...END_CAMERA,
      position: [1.42, -2.2, 0.9],
      target: [1.42, 0.7, 0],
    }),
  ).toBeLessThan(1);
});

test('a phone held sideways gives the same position', () => {
  expect(
    getMaxErrorMm({...END_CAMERA, rollRad: Math.PI / 2, size: PORTRAIT_SIZE}),
  ).toBeLessThan(1);
});

test('the end nearer the camera becomes the W end', () => {
  const camera: PinholeCamera = {
    ...END_CAMERA,
    position: [4.1, 0.6, 0.9],
    target: [1.9, 0.7, 0],
  };
  const {balls} = alignTaps(listExactTaps(camera, BALLS), LANDSCAPE_SIZE);
  expect(balls![2].x).toBeCloseTo(2.84 - BALLS[2].x, 2);
});

test('two quarter turns rotate the position by a half turn', () => {
  const {balls} = alignTaps(TAPS, LANDSCAPE_SIZE, 2);
  expect(getDistance(balls![0], {x: 0.44, y: 1.12})).toBeLessThan(0.001);
});

test('one quarter turn exchanges the long and short sides', () => {
  const {balls} = alignTaps(TAPS, LANDSCAPE_SIZE, 1);
  expect(getDistance(balls![0], {x: 0.6, y: 0.22})).toBeLessThan(0.02);
});

test('six taps give a view but no layout', () => {
  expect(alignTaps(TAPS.slice(0, 6), LANDSCAPE_SIZE)).toEqual({
    view: expect.anything(),
    balls: null,
    problem: null,
  });
});

test('a ball slightly inside a cushion is moved to touching', () => {
  const {balls} = alignBalls([{x: 2.4, y: 0.01}, BALLS[1], BALLS[2]]);
  expect(balls![0].y).toBeCloseTo(BALL_RADIUS, 6);
});

test('slightly overlapping balls are moved to touching', () => {
  const {balls} = alignBalls([BALLS[0], BALLS[1], {x: 1.24, y: 1.1}]);
  expect(getDistance(balls![1], balls![2])).toBeCloseTo(BALL_DIAMETER, 6);
});

test('a ball far outside the cushions is refused', () => {
  expect(alignBalls([BALLS[0], {x: 1.2, y: 1.7}, BALLS[2]]).problem).toEqual({
    type: 'ballOffTable',
    tapIndex: 5,
  });
});

test('a ball above the horizon is refused', () => {
  const taps = [...TAPS.slice(0, 4), {x: 720, y: 0}];
  expect(alignTaps(taps, LANDSCAPE_SIZE).problem?.type).toBe('ballOffTable');
});

test('a ball tapped twice is refused', () => {
  expect(alignBalls([BALLS[0], BALLS[1], BALLS[0]]).problem).toEqual({
    type: 'repeatedBall',
    tapIndex: 6,
  });
});

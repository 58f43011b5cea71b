import {
  convertFromCornerPoints,
  convertToCornerPoints,
  findCornerProblem,
} from './corners';

const SIZE = {width: 1440, height: 1080};
const [NEAR_LEFT, FAR_LEFT, FAR_RIGHT, NEAR_RIGHT] = [
  {x: 180, y: 810},
  {x: 540, y: 270},
  {x: 900, y: 270},
  {x: 1260, y: 810},
];

test('corners in a crossing order are accepted', () => {
  expect(
    findCornerProblem([NEAR_LEFT, FAR_RIGHT, NEAR_RIGHT, FAR_LEFT], SIZE),
  ).toBeNull();
});

test('a repeated corner is reported as soon as it is tapped', () => {
  expect(findCornerProblem([NEAR_LEFT, {x: 190, y: 800}], SIZE)).toEqual({
    type: 'repeatedCorner',
    tapIndex: 1,
  });
});

test('a corner on the line between two others is reported', () => {
  expect(
    findCornerProblem(
      [NEAR_LEFT, {x: 700, y: 812}, NEAR_RIGHT, FAR_LEFT],
      SIZE,
    ),
  ).toEqual({type: 'collinearCorner', tapIndex: 1});
});

test('a corner inside the triangle of the others is reported', () => {
  expect(
    findCornerProblem(
      [NEAR_LEFT, NEAR_RIGHT, {x: 600, y: 600}, FAR_LEFT],
      SIZE,
    ),
  ).toEqual({type: 'collinearCorner', tapIndex: 2});
});

test('four corners on one line are reported', () => {
  const corners = [100, 900, 400, 1300].map(x => ({x, y: 500}));
  expect(findCornerProblem(corners, SIZE)?.type).toBe('collinearCorner');
});

test('stored corner points scale to a photo of another resolution', () => {
  const cornerPoints = convertToCornerPoints(
    [NEAR_LEFT, FAR_LEFT, FAR_RIGHT, NEAR_RIGHT],
    SIZE,
  );
  expect(
    convertFromCornerPoints(cornerPoints, {width: 720, height: 540})[1],
  ).toEqual({x: 270, y: 135});
});

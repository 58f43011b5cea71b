import {convertFromView, convertToView, getNearestSide} from './tableView';

const VIEWS = [false, true].flatMap(isVertical =>
  [false, true].map(isTurned => ({isVertical, isTurned})),
);

test.each(VIEWS)('converting to and from %j returns the point', view => {
  const point = convertFromView(convertToView({x: 0.7, y: 0.2}, view), view);
  expect(point).toEqual({x: expect.closeTo(0.7), y: expect.closeTo(0.2)});
});

test.each(VIEWS)('%j keeps left and right', view => {
  const [origin, xUnit, yUnit] = [
    {x: 0, y: 0},
    {x: 1, y: 0},
    {x: 0, y: 1},
  ].map(point => convertToView(point, view));
  const determinant =
    (xUnit.x - origin.x) * (yUnit.y - origin.y) -
    (xUnit.y - origin.y) * (yUnit.x - origin.x);
  expect(determinant).toBeCloseTo(1);
});

test('the y = 0 rail is on the right of the vertical view', () => {
  expect(
    getNearestSide({x: 1, y: 0.03}, {isVertical: true, isTurned: false}),
  ).toBe('right');
});

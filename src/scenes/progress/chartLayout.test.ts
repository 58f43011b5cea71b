import fc from 'fast-check';
import {createChartLayout, listValueTicks} from './chartLayout';

const PLOT = {left: 0, right: 100, top: 0, bottom: 50};

test('two to six value ticks enclose any averages', () => {
  const average = fc
    .oneof(fc.nat(3000), fc.nat(999_000))
    .map(value => value / 1000);
  fc.assert(
    fc.property(fc.array(average, {minLength: 1}), values => {
      const ticks = listValueTicks(values);
      expect(ticks[0]).toBeLessThanOrEqual(Math.min(...values));
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(...values));
      expect([2, 3, 4, 5, 6]).toContain(ticks.length);
    }),
    {seed: 1, numRuns: 500},
  );
});

test('points are spaced by date', () => {
  const points = ['2027-01-01', '2027-01-02', '2027-01-05'].map(date => ({
    date,
    average: 0.5,
  }));
  const {positions} = createChartLayout(points, undefined, PLOT, 3);
  expect(positions.map(({x}) => x)).toEqual([0, 25, 100]);
});

test('a single point is centred', () => {
  const {positions} = createChartLayout(
    [{date: '2027-01-01', average: 0}],
    undefined,
    PLOT,
    3,
  );
  expect(positions).toEqual([{x: 50, y: 50}]);
});

test('the value axis includes the goal', () => {
  const {getY} = createChartLayout(
    [{date: '2027-01-01', average: 0.4}],
    1.2,
    PLOT,
    3,
  );
  expect(getY(1.2)).toBeGreaterThan(PLOT.top);
});

import {scanAims} from './scanAims';

/** A shot that scores within `halfWidth` of `centre`, and misses in proportion. */
function createSimulation(centre, halfWidth) {
  return value => ({
    verdict: {isPoint: Math.abs(value - centre) <= halfWidth, kiss: null},
    missDistances: [value - centre, Infinity],
  });
}

test('returns the middle of a wide window', () => {
  const simulateAim = createSimulation(0.5, 0.15);
  expect(scanAims({min: 0, max: 1}, 0.1, simulateAim)).toEqual([0.5]);
});

test('finds a window that lies between two samples', () => {
  const simulateAim = createSimulation(0.43, 0.005);
  expect(scanAims({min: 0, max: 1}, 0.1, simulateAim)).toEqual([0.43]);
});

test('centres a window that holds one sample near its edge', () => {
  const simulateAim = createSimulation(0.43, 0.04);
  expect(scanAims({min: 0, max: 1}, 0.1, simulateAim)).toEqual([0.43]);
});

test('returns nothing when every aim misses on one side', () => {
  expect(scanAims({min: 0, max: 1}, 0.1, createSimulation(2, 0.1))).toEqual([]);
});

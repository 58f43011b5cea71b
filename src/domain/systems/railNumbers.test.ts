import {BASE_ORIENTATION} from 'domain/table/orientation';
import {listRailLabels} from './railNumbers';

test('Corner-5 start 5 is at the corner behind the cue ball', () => {
  const label = listRailLabels('corner5', {
    isXFlipped: true,
    isYFlipped: false,
  }).find(({role, value}) => role === 'start' && value === 5);
  expect(label.point.x).toBeCloseTo(-0.08);
  expect(label.point.y).toBeCloseTo(-0.08);
});

test('a number that is both a start and an arrival is labelled once', () => {
  const values = listRailLabels('plus', BASE_ORIENTATION)
    .filter(({rail}) => rail === 'S')
    .map(({value}) => value);
  expect(values).toEqual([...new Set(values)]);
});

test("End-Rail's start and arrival are factors, and its aim is not", () => {
  for (const {role, isFactor} of listRailLabels('endRail', BASE_ORIENTATION)) {
    expect(isFactor).toBe(role !== 'aim');
  }
});

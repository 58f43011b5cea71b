import {GUIDED_SHOTS} from './guidedShots';
import {
  getBaseOffset,
  getTotalOffset,
  replaceObservations,
  setTotalOffset,
} from './profileEdits';
import {resolveTable, STANDARD_SETTINGS} from './resolveTable';

const LONG_ARRIVALS = GUIDED_SHOTS.map(({arrival}) => arrival + 0.3);

test('a typed total stores only the part that calibration does not give', () => {
  expect(setTotalOffset({}, 'corner5', 0.3, 0.5)).toEqual({corner5: 0.2});
});

test('a total equal to the calibrated offset removes the manual offset', () => {
  expect(setTotalOffset({corner5: 0.2, plus: 1}, 'corner5', 0.3, 0.3)).toEqual({
    plus: 1,
  });
});

test('the base offset does not depend on the manual offset', () => {
  const calibrated = {...STANDARD_SETTINGS, observedArrivals: LONG_ARRIVALS};
  const edited = {...calibrated, offsets: {corner5: -1}};
  expect(getBaseOffset(edited, resolveTable(edited), 'corner5')).toBe(
    getTotalOffset(resolveTable(calibrated), 'corner5'),
  );
});

test('a calibration replaces the manual Corner-5 offset', () => {
  const settings = replaceObservations(
    {...STANDARD_SETTINGS, offsets: {corner5: 0.5}},
    LONG_ARRIVALS,
  );
  expect(settings.offsets).toEqual({});
});

test('a calibration keeps the total of another system that was set by hand', () => {
  const settings = replaceObservations(
    {...STANDARD_SETTINGS, offsets: {plus: 0.4}},
    LONG_ARRIVALS,
  );
  expect(getTotalOffset(resolveTable(settings), 'plus')).toBe(0.4);
});

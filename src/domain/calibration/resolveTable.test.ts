import fc from 'fast-check';
import {STANDARD_CONSTANTS} from 'domain/physics/constants';
import {simulateShot} from 'domain/physics/simulateShot';
import {CORNER5} from 'domain/systems/corner5';
import {simulateArrival} from 'domain/systems/track';
import {GUIDED_SHOTS} from './guidedShots';
import {resolveTable, STANDARD_SETTINGS, STANDARD_TABLE} from './resolveTable';

function resolveDeviation(deviation) {
  const observedArrivals = GUIDED_SHOTS.map(shot => shot.arrival + deviation);
  return resolveTable({...STANDARD_SETTINGS, observedArrivals});
}

function getLagDuration(settings) {
  const stroke = {
    speed: 1.5,
    directionRad: 0,
    sideOffset: 0,
    verticalOffset: 0.3,
  };
  const {constants} = resolveTable({...STANDARD_SETTINGS, ...settings});
  return simulateShot([{x: 0.7, y: 0.7}], stroke, constants).duration;
}

test('the reference levels give the standard table', () => {
  expect(resolveTable(STANDARD_SETTINGS)).toEqual(STANDARD_TABLE);
});

test('arrivals as expected give the standard table', () => {
  expect(resolveDeviation(0)).toEqual(STANDARD_TABLE);
});

test.each(['clothSpeed', 'cushionResponse'])(
  'a higher %s keeps the ball moving longer',
  name => {
    expect(getLagDuration({[name]: 5})).toBeGreaterThan(getLagDuration({}));
    expect(getLagDuration({[name]: 1})).toBeLessThan(getLagDuration({}));
  },
);

test('shots that all arrive long give an offset that shortens them', () => {
  const {constants, calibratedOffsets} = resolveDeviation(0.3);
  for (const {start, aim, arrival} of GUIDED_SHOTS) {
    const play = offset =>
      simulateArrival(CORNER5, start, aim + offset, constants);
    expect(play(0) - arrival).toBeGreaterThan(0.2);
    expect(Math.abs(play(calibratedOffsets.corner5) - arrival)).toBeLessThan(
      0.15,
    );
  }
});

test.each([-1, 1.5])(
  'a deviation of %d, beyond the bounds, goes into the Corner-5 offset',
  deviation => {
    const {constants, manualOffsets} = resolveDeviation(deviation);
    const {start, aim, arrival} = GUIDED_SHOTS[1];
    const explained = simulateArrival(CORNER5, start, aim, constants) - arrival;
    expect(Math.abs(manualOffsets.corner5)).toBeGreaterThan(0.5);
    expect(
      Math.abs(explained + manualOffsets.corner5 - deviation),
    ).toBeLessThan(0.2);
    expect(manualOffsets.plus).toBe(0);
  },
);

test('a manual offset changes nothing but that offset', () => {
  expect(resolveTable({...STANDARD_SETTINGS, offsets: {corner5: 0.5}})).toEqual(
    {
      ...STANDARD_TABLE,
      manualOffsets: {...STANDARD_TABLE.manualOffsets, corner5: 0.5},
    },
  );
});

test('inconsistent arrivals are ignored', () => {
  expect(
    resolveTable({...STANDARD_SETTINGS, observedArrivals: [3, 4, 3]}),
  ).toEqual(STANDARD_TABLE);
});

test('every valid profile gives bounded constants and offsets', () => {
  const level = fc.integer({min: 1, max: 5});
  const createTenthsArbitrary = (min, max) =>
    fc.integer({min, max}).map(value => value / 10);
  fc.assert(
    fc.property(
      level,
      level,
      createTenthsArbitrary(-20, 60),
      fc.array(createTenthsArbitrary(0, 7), {minLength: 3, maxLength: 3}),
      (clothSpeed, cushionResponse, deviation, noise) => {
        const observedArrivals = GUIDED_SHOTS.map(
          ({arrival}, index) => arrival + deviation + noise[index],
        );
        const {constants, calibratedOffsets, manualOffsets} = resolveTable({
          clothSpeed,
          cushionResponse,
          observedArrivals,
          offsets: {},
        });
        const {ballFirst, ...railOffsets} = calibratedOffsets;
        const gripRatio =
          constants.cushionGrip / STANDARD_CONSTANTS.cushionGrip;
        expect(Math.abs(gripRatio - 1)).toBeLessThan(0.3001);
        expect(Math.abs(ballFirst)).toBeLessThan(10);
        expect(
          Math.max(...Object.values(railOffsets).map(Math.abs)),
        ).toBeLessThan(1);
        expect(Math.abs(manualOffsets.corner5 - deviation)).toBeLessThan(1.5);
      },
    ),
    {seed: 1, numRuns: 60},
  );
});

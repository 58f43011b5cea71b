import {STANDARD_CONSTANTS} from 'domain/physics/constants';
import {CORNER5} from 'domain/systems/corner5';
import {simulateArrival} from 'domain/systems/track';
import {findInconsistentShot, GUIDED_SHOTS} from './guidedShots';

test.each(GUIDED_SHOTS)(
  '$start - $aim arrives at $arrival by formula and by simulation',
  ({start, aim, arrival}) => {
    expect(CORNER5.computeAim(start, arrival)).toBe(aim);
    expect(
      simulateArrival(CORNER5, start, aim, STANDARD_CONSTANTS),
    ).toBeCloseTo(arrival, 1);
  },
);

test.each([
  {deviations: [0, 0, 0], expected: null},
  {deviations: [1, 1.2, 1.4], expected: null},
  {deviations: [0.1, 1.2, 0], expected: 1},
  {deviations: [0.5, 0.4, -0.6], expected: 2},
])(
  'deviations $deviations ask to repeat shot $expected',
  ({deviations, expected}) => {
    const observedArrivals = GUIDED_SHOTS.map(
      (shot, index) => shot.arrival + deviations[index],
    );
    expect(findInconsistentShot({observedArrivals})).toBe(expected);
  },
);

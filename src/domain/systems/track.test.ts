import {STANDARD_CONSTANTS} from 'domain/physics/constants';
import {DIAMOND_SYSTEMS, SYSTEMS} from './registry';
import {isTrackInRange, listAllTracks, measureArrivalError} from './track';

test.each([
  ['corner5', 5, 2, 3],
  ['plus', 3, 6, 3],
  ['reverse', 4, 1, 2],
  ['crossTable', 7, 4, 6],
  ['endRail', 4, 7, 2.8],
])('%s from %d to %d aims at %d', (systemId, start, arrival, expected) => {
  expect(SYSTEMS[systemId].computeAim(start, arrival)).toBeCloseTo(expected);
});

test.each(DIAMOND_SYSTEMS)(
  '$id arrives within tolerance across its range',
  system => {
    const errors = listAllTracks(system).map(track =>
      measureArrivalError(system, track, STANDARD_CONSTANTS),
    );
    expect(errors.length).toBeGreaterThan(100);
    expect(Math.max(...errors)).toBeLessThanOrEqual(
      system.id === 'corner5' ? 0.35 : 0.4,
    );
  },
);

test.each([
  [{start: 5, arrival: 4}, true],
  [{start: 5, arrival: 4.1}, false],
  [{start: 7.1, arrival: 3}, false],
  [{start: 5, arrival: 0.9}, false],
])('Corner-5 track %j has isInRange %s', (track, expected) => {
  expect(isTrackInRange(SYSTEMS.corner5, track)).toBe(expected);
});

import {STANDARD_CONSTANTS} from 'domain/physics/constants';
import {recordShot} from 'domain/physics/simulateShot';
import {getPositionAt} from 'domain/physics/trajectory';
import {convertDiamondsToMetres} from 'domain/table/coordinates';
import {BASE_ORIENTATION} from 'domain/table/orientation';
import {readOrientation, readSystem} from './readSystem';
import {DIAMOND_SYSTEMS} from './registry';
import {createStroke} from './strokeSetting';
import {getTrackLine, listTracks, simulateArrival} from './track';

function createLayout(cue, first) {
  return [cue, first, [7, 2]].map(([x, y]) => convertDiamondsToMetres({x, y}));
}

test.each(DIAMOND_SYSTEMS)(
  '$id reads the start and arrival of balls that lie on one of its paths',
  system => {
    const tracks = listTracks(system, 5);
    const {start, arrival} = tracks[Math.floor(tracks.length / 2)];
    const aim = system.computeAim(start, arrival);
    const {cue, directionRad} = getTrackLine(system, start, aim);
    const stroke = createStroke(directionRad, system.standardSetting);
    const shot = recordShot([cue], stroke, STANDARD_CONSTANTS, {
      maxRailCount: 4,
    });
    const time = (shot.events[2].time + shot.duration) / 2;
    const {x, y} = getPositionAt(shot, 0, time);

    const balls = [cue, {x: x - 0.04, y}, {x: x + 0.04, y}];
    const [reading] = readOrientation(balls, system.id, BASE_ORIENTATION);

    expect(reading.start).toBe(start);
    const expected = simulateArrival(system, start, aim, STANDARD_CONSTANTS);
    expect(Math.abs(reading.arrival - expected)).toBeLessThan(0.07);
  },
);

test.each([
  ['ticky', [5, 2], [2, 3.7], 1.7],
  ['ticky', [4, 2], [1.5, 3.7], 1.2],
  ['umbrella', [4, 1], [0.8, 2.5], 0.6],
  ['umbrella', [5, 0.5], [0.6, 1.5], 1.6],
])(
  '%s from %j to a ball at %j aims at %d',
  (systemId, cue, first, expected) => {
    const balls = createLayout(cue, first);
    const [reading] = readOrientation(balls, systemId, BASE_ORIENTATION);
    expect(reading).toMatchObject({
      isInRange: true,
      aim: {rail: 'N', value: expected},
    });
  },
);

test('a ticky with a gap of over two balls is out of range', () => {
  const readings = readSystem(createLayout([5, 2], [2, 3.5]), 'ticky');
  expect(readings[0].isInRange).toBe(false);
});

test('an umbrella whose line meets the short rail first is read there', () => {
  const balls = createLayout([2, 0.5], [2, 3]);
  const [reading] = readOrientation(balls, 'umbrella', BASE_ORIENTATION);
  expect(reading).toMatchObject({isInRange: true, aim: {rail: 'W'}});
});

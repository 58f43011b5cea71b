import {convertDiamondsToMetres} from 'domain/table/coordinates';
import {
  BASE_ORIENTATION,
  ORIENTATIONS,
  orientRail,
} from 'domain/table/orientation';
import {convertAimToDirection, convertDirectionToAim, getAimPoint} from './aim';
import {convertThicknessToCutAngle} from './ballFirst';
import {SYSTEM_IDS} from './systemIds';
import {SYSTEMS} from './registry';

const BALLS = [
  {x: 1.42, y: 0.6},
  {x: 2, y: 1},
  {x: 0.5, y: 0.3},
];

test('half ball is a 30° cut', () => {
  expect(convertThicknessToCutAngle(0.5)).toBeCloseTo(30, 9);
});

test('hitting the left side aims counter-clockwise of the centre', () => {
  const aim = {systemId: 'ballFirst', ballIndex: 1, side: 'left'};
  expect(convertAimToDirection(BALLS, {...aim, value: 0.5})).toBeGreaterThan(
    convertAimToDirection(BALLS, {...aim, value: 1}),
  );
});

test.each(['left', 'right'])(
  'a %s hit is read back from its direction',
  side => {
    const aim = {systemId: 'ballFirst', ballIndex: 1, side, value: 0.38};
    const directionRad = convertAimToDirection(BALLS, aim);
    expect(convertDirectionToAim(BALLS, 'ballFirst', directionRad)).toEqual(
      aim,
    );
  },
);

test('a direction away from the first ball is no ball-first aim', () => {
  const directionRad = Math.atan2(-0.4, -0.58);
  expect(convertDirectionToAim(BALLS, 'ballFirst', directionRad)).toBeNull();
});

test.each(SYSTEM_IDS.filter(id => id !== 'ballFirst'))(
  'a %s aim is read back from its direction in every orientation',
  systemId => {
    for (const orientation of ORIENTATIONS) {
      const rail = orientRail(SYSTEMS[systemId].rails[0], orientation);
      const aim = {systemId, orientation, rail, value: 2.86};
      const directionRad = convertAimToDirection(BALLS, aim);
      expect(convertDirectionToAim(BALLS, systemId, directionRad)).toEqual(aim);
    }
  },
);

test('Corner-5 number 6 is at diamond 5.5, behind the nose', () => {
  const aim = {systemId: 'corner5', orientation: BASE_ORIENTATION, rail: 'N'};
  const point = getAimPoint({...aim, value: 6});
  expect(point.x).toBeCloseTo(convertDiamondsToMetres({x: 5.5, y: 0}).x);
  expect(point.y).toBeCloseTo(1.5);
});

import {getAimPoint} from 'domain/systems/aim';
import {SYSTEM_IDS} from 'domain/systems/systemIds';
import {listDates} from 'testing/dates';
import {getAimLine} from './aimLine';
import {listAimGroups} from './aimOptions';
import {selectInitialAim, selectTouchedAim} from './aimSelection';
import {getPuzzle} from './puzzle';

const BALLS = [
  {x: 2.695, y: 0.09},
  {x: 1.4, y: 0.09},
  {x: 1.1, y: 0.4},
];
const CORNER5_AIM = {
  systemId: 'corner5',
  orientation: {isXFlipped: false, isYFlipped: false},
  rail: 'N',
  value: 3,
};

function getTouchedAim(systemId, point) {
  const groups = listAimGroups(BALLS, systemId);
  const {groupIndex, aimIndex} = selectTouchedAim(BALLS, groups, point);
  return groups[groupIndex].aims[aimIndex];
}

test('a touch on a diamond aims at its number', () => {
  expect(getTouchedAim('corner5', getAimPoint(CORNER5_AIM))).toEqual(
    CORNER5_AIM,
  );
});

test('a touch beyond a system’s numbers takes the nearest one', () => {
  expect(getTouchedAim('corner5', {x: 0, y: 1})).toEqual({
    ...CORNER5_AIM,
    value: 0.1,
  });
});

test.each([
  [0.09 + 0.18, {side: 'right', value: 0.5}],
  [0.09 - 0.18, {side: 'left', value: 0.5}],
  [0.09, {value: 1}],
  [1.4, {side: 'right', value: 0.02}],
])('a ball-first touch at y = %d gives %j', (y, expectedAim) => {
  expect(getTouchedAim('ballFirst', {x: 1.4, y})).toMatchObject(expectedAim);
});

test('the line of aim reads its start number', () => {
  expect(getAimLine(BALLS, CORNER5_AIM).markers).toMatchObject([
    {role: 'start', value: 5},
    {role: 'aim', value: 3},
  ]);
});

test('every system has an initial aim in every position of the bank', () => {
  for (const date of listDates('2027-01-01', 378)) {
    const {balls} = getPuzzle(date);
    for (const systemId of SYSTEM_IDS) {
      const groups = listAimGroups(balls, systemId);
      const {groupIndex, aimIndex} = selectInitialAim(balls, groups);
      expect(groups[groupIndex].aims[aimIndex].systemId).toBe(systemId);
    }
  }
});

import {createDrillResult} from 'testing/progressFixtures';
import {listRecentDrillIds} from './recentDrills';

function createResult(drillId, day) {
  return createDrillResult({
    drillId,
    date: new Date(2027, 0, day, 20).toISOString(),
  });
}

test('drills of the game day and the seven days before are listed once, latest first', () => {
  const results = [
    createResult('plus-1', 2),
    createResult('plus-2', 3),
    createResult('plus-3', 9),
    createResult('plus-3', 10),
    createResult('plus-4', 11),
  ];
  expect(listRecentDrillIds(results, '2027-01-10')).toEqual([
    'plus-3',
    'plus-2',
  ]);
});

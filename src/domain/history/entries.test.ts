import {createGame} from 'testing/progressFixtures';
import {POSITION} from 'testing/recordFixtures';
import {groupByMonth, listHistoryEntries} from './entries';

const ROWS = groupByMonth(
  listHistoryEntries(
    [
      createGame({id: 'december', date: '2026-12-31'}),
      createGame({id: 'early', date: '2027-01-02', points: 10}),
      createGame({id: 'late', date: '2027-01-09', points: 20}),
    ],
    [
      {
        ...POSITION,
        id: 'position',
        createdAt: new Date(2027, 0, 1, 0, 30).toISOString(),
      },
    ],
  ),
);

test('games and positions are grouped by local month, newest first', () => {
  expect(ROWS.map(row => row.month ?? row.record.id)).toEqual([
    '2027-01',
    'late',
    'early',
    'position',
    '2026-12',
    'december',
  ]);
});

test('a month header summarises the games of its month', () => {
  expect(ROWS[0].summary).toMatchObject({gameCount: 2, average: 0.375});
});

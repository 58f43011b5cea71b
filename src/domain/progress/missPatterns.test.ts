import {createAttempts, MADE} from 'testing/progressFixtures';
import {getSystemStatistics} from './accuracy';
import {findMissPatterns} from './missPatterns';

function createMisses(shortCount, missCount, systemId = 'corner5') {
  return [
    ...createAttempts(shortCount, {systemId, missType: 'short'}),
    ...createAttempts(missCount - shortCount, {systemId, missType: null}),
  ];
}

function findPatterns(attempts) {
  return findMissPatterns(getSystemStatistics(attempts));
}

test.each([
  [7, 7, false],
  [2, 8, false],
  [3, 8, true],
  [3, 10, true],
  [3, 11, false],
  [29, 100, false],
  [30, 100, true],
])('%i of %i misses is a pattern: %s', (count, missCount, isPattern) => {
  expect(findPatterns(createMisses(count, missCount))).toHaveLength(
    isPattern ? 1 : 0,
  );
});

test('made attempts do not dilute a pattern', () => {
  expect(
    findPatterns([...createMisses(4, 8), ...createAttempts(50, MADE)]),
  ).toEqual([
    {
      systemId: 'corner5',
      missType: 'short',
      count: 4,
      missCount: 8,
      share: 0.5,
    },
  ]);
});

test('patterns are ordered by share, then by count', () => {
  const patterns = findPatterns([
    ...createMisses(4, 8, 'corner5'),
    ...createMisses(10, 20, 'plus'),
    ...createMisses(6, 8, 'ticky'),
  ]);
  expect(patterns.map(pattern => pattern.systemId)).toEqual([
    'ticky',
    'plus',
    'corner5',
  ]);
});

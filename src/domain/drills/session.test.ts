import {findReachableStar} from './session';

function createAttempts(madeCount, missCount) {
  return [...Array(madeCount).fill('made'), ...Array(missCount).fill('short')];
}

test.each([
  [0, 0, {star: 'bronze', missingCount: 5}],
  [5, 3, {star: 'silver', missingCount: 2}],
  [5, 4, null],
  [9, 0, null],
])(
  'after %i made and %i missed the reachable star is %j',
  (madeCount, missCount, expected) => {
    expect(findReachableStar(createAttempts(madeCount, missCount))).toEqual(
      expected,
    );
  },
);

import {
  findKissAlternative,
  getDifficultyPenalty,
  getDisplayedPercent,
  rankSolutions,
} from './ranking';

function createPlan({thickness = 0.5, ...setting} = {}) {
  return {
    aim: {systemId: 'ballFirst', value: thickness},
    setting: {speedLevel: 3, sideTips: 0, verticalTips: 0, ...setting},
  };
}

function createSolution(systemId, successProbability, status = 'scores') {
  const shot = {plan: createPlan(), rails: []};
  return {systemId, successProbability, status, shot};
}

test.each([
  [{}, 4, 0],
  [{speedLevel: 5}, 3, 0.1],
  [{}, 6, 0.1],
  [{verticalTips: -2}, 3, 0.1],
  [{thickness: 0.12}, 3, 0.15],
  [{sideTips: 2.5, verticalTips: 2}, 3, 0.03],
])('%j over %i rails costs %d', (overrides, railCount, expected) => {
  expect(getDifficultyPenalty(createPlan(overrides), railCount)).toBeCloseTo(
    expected,
  );
});

test.each([
  ['corner5', 0.52, 0.6, 'corner5'],
  ['corner5', 0.48, 0.6, 'ballFirst'],
  ['corner5', 0.15, 0.18, 'ballFirst'],
  ['umbrella', 0.52, 0.6, 'ballFirst'],
])(
  '%s at %d against ball-first at %d puts %s first',
  (systemId, probability, ballFirstProbability, expected) => {
    const [first] = rankSolutions([
      createSolution('ballFirst', ballFirstProbability),
      createSolution(systemId, probability),
    ]);
    expect(first.systemId).toBe(expected);
  },
);

test('an out-of-range result follows even a miss', () => {
  const ranking = rankSolutions([
    createSolution('corner5', 0.9, 'outOfRange'),
    createSolution('ballFirst', 0, 'noPoint'),
  ]);
  expect(ranking.map(({status}) => status)).toEqual(['noPoint', 'outOfRange']);
});

describe('findKissAlternative', () => {
  const kiss = createSolution('ballFirst', 0, 'kiss');
  const cleanRoute = createSolution('ballFirst', 0.5);

  test('prefers another system to a better route of the same one', () => {
    const plus = createSolution('plus', 0.3);
    const result = {ranking: [cleanRoute, plus], swappedSolution: null};
    expect(findKissAlternative(result, kiss)).toBe(plus);
  });

  test('falls back to a clean route of the same system', () => {
    const ranking = [cleanRoute, createSolution('plus', 0, 'noPoint')];
    const result = {ranking, swappedSolution: null};
    expect(findKissAlternative(result, kiss)).toBe(cleanRoute);
  });
});

test('a probability is displayed in steps of 5%', () => {
  expect([0.02, 0.58, 0.97].map(getDisplayedPercent)).toEqual([0, 60, 95]);
});

import {SYSTEM_IDS} from 'domain/systems/systemIds';
import {findDrill, listSystemDrills} from './catalogue';
import {createPlanItems} from './plan';

const ACCURACIES = {ballFirst: 0.7, corner5: 0.2, plus: 0.6, ticky: 0.4};

function createPlan({accuracies = ACCURACIES, summaries = {}, ...input} = {}) {
  return createPlanItems({
    statistics: Object.fromEntries(
      SYSTEM_IDS.map(id => [id, {accuracy: accuracies[id] ?? null}]),
    ),
    missPatterns: [],
    activeGoals: [],
    average: null,
    focusSystemId: 'reverse',
    summaries: new Map(Object.entries(summaries)),
    ...input,
  }).map(({drillId, reason}) => ({...findDrill(drillId), reason}));
}

function listValues(plan, name) {
  return plan.map(item => item[name]);
}

test('the plan alternates between the two weakest systems', () => {
  expect(listValues(createPlan(), 'systemId')).toEqual([
    'corner5',
    'ticky',
    'corner5',
    'ticky',
    'corner5',
  ]);
});

test('a weak system’s reason gives its accuracy', () => {
  expect(createPlan()[1].reason).toEqual({type: 'weakSystem', accuracy: 0.4});
});

test.each([
  [null, 'easy'],
  [0.499, 'easy'],
  [0.5, 'intermediate'],
  [0.899, 'intermediate'],
  [0.9, 'advanced'],
])('an average of %s gives %s drills', (average, level) => {
  expect(listValues(createPlan({average}).slice(0, 4), 'level')).toEqual(
    Array(4).fill(level),
  );
});

test('a miss pattern puts a drill that trains it first, and is its reason', () => {
  const [item] = createPlan({
    missPatterns: [{systemId: 'corner5', missType: 'long'}],
  });
  expect(item).toMatchObject({
    missType: 'long',
    reason: {type: 'missPattern', missType: 'long'},
  });
});

test('an accuracy goal adds a drill of its system', () => {
  const activeGoals = [
    {metric: 'systemAccuracy', systemId: 'plus', target: 0.8},
  ];
  expect(createPlan({activeGoals})[2]).toMatchObject({
    systemId: 'plus',
    reason: {type: 'accuracyGoal', target: 0.8},
  });
});

test('an average goal adds a ball-first drill', () => {
  const activeGoals = [{metric: 'average', systemId: null, target: 0.7}];
  expect(createPlan({activeGoals})[2]).toMatchObject({
    systemId: 'ballFirst',
    reason: {type: 'averageGoal', target: 0.7},
  });
});

test('many goals for one system give five distinct drills', () => {
  const activeGoals = Array(9).fill({
    metric: 'systemAccuracy',
    systemId: 'corner5',
    target: 0.5,
  });
  expect(new Set(listValues(createPlan({activeGoals}), 'id')).size).toBe(5);
});

test('without enough attempts the plan is the Weekly Focus, then easy drills', () => {
  const plan = createPlan({accuracies: {}, average: 1.2});
  expect(plan.map(({id, reason}) => [id, reason.type])).toEqual([
    ['reverse-1', 'weeklyFocus'],
    ['reverse-2', 'weeklyFocus'],
    ['ballFirst-1', 'basics'],
    ['corner5-1', 'basics'],
    ['plus-1', 'basics'],
  ]);
});

test('one measured system is completed by the Weekly Focus', () => {
  expect(
    listValues(createPlan({accuracies: {ticky: 0.3}}), 'systemId'),
  ).toEqual(['ticky', 'ticky', 'reverse', 'reverse', 'ballFirst']);
});

test('a goal counts before there are enough attempts', () => {
  const activeGoals = [
    {metric: 'systemAccuracy', systemId: 'umbrella', target: 0.5},
  ];
  expect(createPlan({accuracies: {}, activeGoals})[0].systemId).toBe(
    'umbrella',
  );
});

test('a played drill comes after the unplayed ones of its level', () => {
  const summaries = {
    'corner5-1': {bestMadeCount: 3, lastPlayedAt: '2027-01-01T00:00:00.000Z'},
  };
  expect(createPlan({summaries})[4].id).toBe('corner5-1');
});

test('gold stars on a whole level move the plan to the next level', () => {
  const summaries = Object.fromEntries(
    listSystemDrills('corner5')
      .filter(drill => drill.level === 'easy')
      .map(({id}) => [
        id,
        {bestMadeCount: 9, lastPlayedAt: '2027-01-01T00:00:00.000Z'},
      ]),
  );
  expect(createPlan({summaries})[0].level).toBe('intermediate');
});

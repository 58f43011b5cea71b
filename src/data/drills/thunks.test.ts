import {findDrill} from 'domain/drills/catalogue';
import {createMemoryStorage} from 'testing/memoryStorage';
import {ATTEMPT, GAME} from 'testing/recordFixtures';
import {createTestStore} from 'testing/testStore';
import {selectEntities} from '../records/selectors';
import {saveRecord, saveRecords} from '../records/thunks';
import {selectPlan} from './selectors';
import {selectDrillAttempts} from './slice';
import {recordDrillAttempt, reopenDrill, undoDrillAttempt} from './thunks';

const DRILL = findDrill('corner5-1');
const SEVEN_MADE = [...Array(7).fill('made'), 'short', 'kiss', 'short'];
const AVERAGE_GOAL = {
  metric: 'average',
  systemId: null,
  target: 0.8,
  deadline: '2027-02-01',
  createdAt: '2027-01-01T00:00:00.000Z',
};

/** Starts on a Monday, with a clock that advances by one second at each reading. */
async function createPlayer(storage = createMemoryStorage()) {
  let timeMs = Date.parse('2027-01-11T12:00:00.000Z');
  const clock = {getNow: () => new Date((timeMs += 1000))};
  const store = await createTestStore({storage, clock});
  return {
    store,
    recordAttempts: (outcomes, drill = DRILL) =>
      outcomes
        .map(outcome => store.dispatch(recordDrillAttempt(drill, outcome)))
        .at(-1),
    getAttempts: (drill = DRILL) =>
      selectDrillAttempts(store.getState(), drill.id),
    getResults: () => selectEntities(store.getState(), 'drillResult'),
    getEntries: (now = clock.getNow()) =>
      selectPlan(store.getState(), now).entries,
  };
}

describe('a drill in progress', () => {
  test('the tenth attempt saves one result and ends the session', async () => {
    const {recordAttempts, getResults, getAttempts} = await createPlayer();
    recordAttempts(SEVEN_MADE);
    expect(getResults()).toMatchObject([
      {
        drillId: DRILL.id,
        made: 7,
        missTypes: ['short', 'kiss', 'short'],
        star: 'silver',
      },
    ]);
    expect(getAttempts()).toEqual([]);
  });

  test('attempts survive a restart', async () => {
    const storage = createMemoryStorage();
    const {store, recordAttempts} = await createPlayer(storage);
    recordAttempts(['made', 'thin']);
    await store.flush();
    expect((await createPlayer(storage)).getAttempts()).toEqual([
      'made',
      'thin',
    ]);
  });

  test('starting another drill keeps the attempts', async () => {
    const {recordAttempts, getAttempts} = await createPlayer();
    recordAttempts(['made']);
    recordAttempts(['long'], findDrill('plus-1'));
    expect(getAttempts()).toEqual(['made']);
  });

  test('undo removes the last attempt', async () => {
    const {store, recordAttempts, getAttempts} = await createPlayer();
    recordAttempts(['made', 'long']);
    store.dispatch(undoDrillAttempt(DRILL));
    expect(getAttempts()).toEqual(['made']);
  });

  test('reopening deletes the result and restores nine attempts', async () => {
    const {store, recordAttempts, getAttempts, getResults} =
      await createPlayer();
    store.dispatch(reopenDrill(DRILL, recordAttempts(SEVEN_MADE)));
    expect(getResults()).toEqual([]);
    expect(getAttempts()).toEqual(SEVEN_MADE.slice(0, 9));
  });

  test('a result reports the best before it', async () => {
    const {recordAttempts} = await createPlayer();
    expect(recordAttempts(SEVEN_MADE).previousBestCount).toBeNull();
    expect(recordAttempts(Array(10).fill('made')).previousBestCount).toBe(7);
  });
});

describe('the plan', () => {
  const listIds = entries => entries.map(entry => entry.drillId);

  test('an item is done once its drill is played', async () => {
    const {recordAttempts, getEntries} = await createPlayer();
    recordAttempts(SEVEN_MADE, getEntries()[1].drill);
    expect(getEntries().map(entry => entry.isDone)).toEqual([
      false,
      true,
      false,
      false,
      false,
    ]);
  });

  test('new statistics do not reorder a started plan', async () => {
    const {store, recordAttempts, getEntries} = await createPlayer();
    const entries = getEntries();
    recordAttempts(SEVEN_MADE, entries[0].drill);
    store.dispatch(
      saveRecords('attempt', Array(9).fill({...ATTEMPT, systemId: 'ticky'})),
    );
    expect(listIds(getEntries())).toEqual(listIds(entries));
  });

  test('the last item finishes the plan, and a new one follows', async () => {
    const {recordAttempts, getEntries} = await createPlayer();
    const results = getEntries().map(({drill}) =>
      recordAttempts(SEVEN_MADE, drill),
    );
    expect(results.map(result => result.isPlanFinished)).toEqual([
      false,
      false,
      false,
      false,
      true,
    ]);
    expect(getEntries().map(entry => entry.isDone)).toEqual(
      Array(5).fill(false),
    );
  });

  test('a result from before the plan completes no item', async () => {
    const {store, recordAttempts, getEntries} = await createPlayer();
    const result = {
      drillId: 'corner5-1',
      systemId: 'corner5',
      date: '2027-01-02T00:00:00.000Z',
      made: 1,
      missTypes: Array(9).fill('short'),
      star: 'none',
    };
    store.dispatch(saveRecord('drillResult', result));
    recordAttempts(SEVEN_MADE, findDrill('umbrella-8'));
    expect(
      getEntries().find(entry => entry.drillId === 'corner5-1').isDone,
    ).toBe(false);
  });

  test.each([
    ['2027-01-17T23:59:00.000Z', 1],
    ['2027-01-18T00:00:00.000Z', 0],
  ])(
    'a new week makes a new plan: at %s, %i item is done',
    async (instant, doneCount) => {
      const {recordAttempts, getEntries} = await createPlayer();
      recordAttempts(SEVEN_MADE, getEntries()[0].drill);
      expect(
        getEntries(new Date(instant)).filter(entry => entry.isDone),
      ).toHaveLength(doneCount);
    },
  );

  test('a new goal enters a plan that is not started, at the level of the games', async () => {
    const {store, getEntries} = await createPlayer();
    store.dispatch(saveRecord('game', GAME));
    store.dispatch(saveRecord('goal', AVERAGE_GOAL));
    expect(getEntries()[0]).toMatchObject({
      reason: {type: 'averageGoal'},
      drill: {level: 'intermediate'},
    });
  });

  test('an expired goal adds nothing', async () => {
    const {store, getEntries} = await createPlayer();
    store.dispatch(
      saveRecord('goal', {...AVERAGE_GOAL, deadline: '2027-01-05'}),
    );
    expect(getEntries()[0].reason.type).toBe('weeklyFocus');
  });
});

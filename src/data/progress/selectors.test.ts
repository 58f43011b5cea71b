import {ATTEMPT, GAME, POSITION} from 'testing/recordFixtures';
import {createTestStore} from 'testing/testStore';
import {selectHistoryEntries} from '../history/selectors';
import {BATCH_SIZE} from '../records/batches';
import {deleteRecord, saveRecord, saveRecords} from '../records/thunks';
import {
  selectAverage,
  selectPracticeComparison,
  selectSystemStatistics,
} from './selectors';

describe('after a game with a linked drill is deleted', () => {
  let state;
  beforeAll(async () => {
    const store = await createTestStore();
    store.dispatch(saveRecord('game', GAME));
    const id = store.dispatch(
      saveRecord('game', {...GAME, points: 40, linkedDrillIds: ['plus-1']}),
    );
    store.dispatch(deleteRecord('game', id));
    state = store.getState();
  });

  test('its link to the drill is gone', () => {
    expect(selectPracticeComparison(state).linked.gameCount).toBe(0);
  });

  test('the average excludes it', () => {
    expect(selectAverage(state)).toBe(0.5);
  });
});

describe('after a position with attempts is deleted', () => {
  let state;
  beforeAll(async () => {
    const store = await createTestStore();
    const positionId = store.dispatch(saveRecord('position', POSITION));
    store.dispatch(
      saveRecords('attempt', Array(5).fill({...ATTEMPT, positionId})),
    );
    store.dispatch(deleteRecord('position', positionId));
    state = store.getState();
  });

  test('History has no entry for it', () => {
    expect(selectHistoryEntries(state)).toEqual([]);
  });

  test('its attempts stay in the statistics', () => {
    expect(selectSystemStatistics(state).corner5.attemptCount).toBe(5);
  });
});

describe('with more attempts than one batch holds', () => {
  const MISS = {...ATTEMPT, made: false, missType: 'long'};
  let store;
  let firstId;
  const getStatistics = () => selectSystemStatistics(store.getState()).corner5;
  beforeEach(async () => {
    store = await createTestStore();
    [firstId] = store.dispatch(
      saveRecords('attempt', Array(BATCH_SIZE + 1).fill(MISS)),
    );
    getStatistics();
  });

  test('a new attempt joins the memoised statistics', () => {
    store.dispatch(
      saveRecord('attempt', {...MISS, made: true, missType: null}),
    );

    expect(getStatistics()).toMatchObject({
      attemptCount: BATCH_SIZE + 2,
      accuracy: 1 / (BATCH_SIZE + 2),
      missCounts: {long: BATCH_SIZE + 1},
    });
  });

  test('an edit in the first batch changes them', () => {
    store.dispatch(
      saveRecord('attempt', {...MISS, id: firstId, missType: 'short'}),
    );

    expect(getStatistics().missCounts).toMatchObject({
      short: 1,
      long: BATCH_SIZE,
    });
  });

  test('a deletion in the first batch changes them', () => {
    store.dispatch(deleteRecord('attempt', firstId));

    expect(getStatistics().attemptCount).toBe(BATCH_SIZE);
  });
});

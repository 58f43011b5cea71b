import {ATTEMPT, GAME, POSITION} from 'testing/recordFixtures';
import {createTestStore} from 'testing/testStore';
import {selectHistoryEntries} from '../history/selectors';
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

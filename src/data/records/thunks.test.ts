import {ATTEMPT, GAME, POSITION} from 'testing/recordFixtures';
import {createTestStore, TEST_NOW} from 'testing/testStore';
import {findRecord} from './collection';
import {recordsWritten} from './reducer';
import {selectEntities, selectEntityById} from './selectors';
import {deleteRecord, saveRecord, saveRecords} from './thunks';

function writeSyncedRecord(store, type, entity, envelope = {}) {
  const record = {
    id: entity.id,
    updatedAt: 1,
    revision: 'a',
    syncStatus: 'synced',
    entity,
    ...envelope,
  };
  store.dispatch(recordsWritten([{type, record}]));
}

let store;
beforeEach(async () => {
  store = await createTestStore();
});

describe('saveRecord', () => {
  it('returns the id of the new record', () => {
    const id = store.dispatch(saveRecord('game', GAME));
    expect(selectEntityById(store.getState(), 'game', id)).toEqual({
      ...GAME,
      id,
    });
  });

  it('replaces the record whose id is given', () => {
    const id = store.dispatch(saveRecord('game', GAME));
    store.dispatch(saveRecord('game', {...GAME, id, points: 25}));
    expect(selectEntities(store.getState(), 'game')).toEqual([
      {...GAME, id, points: 25},
    ]);
  });

  it('names the invalid field', () => {
    expect(() =>
      store.dispatch(saveRecord('game', {...GAME, innings: 0})),
    ).toThrow('Invalid game record (innings:');
  });

  it('removes NUL and unpaired surrogates from text', () => {
    const id = store.dispatch(
      saveRecord('game', {...GAME, opponent: 'a\0🎱\ud83c'}),
    );
    expect(selectEntityById(store.getState(), 'game', id).opponent).toBe(
      'a🎱\ufffd',
    );
  });

  it('uses the date as the id of a daily entry', () => {
    const entry = {
      date: '2027-01-11',
      systemId: 'corner5',
      answer: 3,
      directionRad: 1,
      correct: true,
    };
    expect(store.dispatch(saveRecord('dailyEntry', entry))).toBe('2027-01-11');
  });

  it('keeps a single streak record', () => {
    const streak = {current: 1, best: 1, freezes: 1, lastDate: '2027-01-11'};
    store.dispatch(saveRecord('streak', streak));
    store.dispatch(saveRecord('streak', streak));
    expect(selectEntities(store.getState(), 'streak')).toHaveLength(1);
  });

  it('preserves fields from a later release at any depth', () => {
    const cue = {...POSITION.cue, z: 1};
    writeSyncedRecord(store, 'position', {...POSITION, id: 'p', cue, tag: 'a'});
    store.dispatch(saveRecord('position', {...POSITION, id: 'p', note: 'n'}));
    expect(selectEntities(store.getState(), 'position')).toEqual([
      {...POSITION, id: 'p', cue, tag: 'a', note: 'n'},
    ]);
  });

  it('does not restore a known field that the edit removed', () => {
    const profile = {
      id: 't',
      name: 'Club',
      clothSpeed: 3,
      cushionResponse: 3,
      observedArrivals: null,
      offsets: {corner5: 0.5},
      cornerPoints: null,
    };
    store.dispatch(saveRecord('tableProfile', profile));
    store.dispatch(saveRecord('tableProfile', {...profile, offsets: {}}));
    expect(
      selectEntityById(store.getState(), 'tableProfile', 't').offsets,
    ).toEqual({});
  });

  it('supersedes a version whose updatedAt is in the future', () => {
    const updatedAt = TEST_NOW.getTime() + 86_400_000;
    writeSyncedRecord(store, 'game', {...GAME, id: 'g'}, {updatedAt});
    store.dispatch(saveRecord('game', {...GAME, id: 'g'}));
    expect(findRecord(store.getState().records.game, 'g')).toMatchObject({
      updatedAt: updatedAt + 1,
      syncStatus: 'pending',
    });
  });
});

describe('saveRecords', () => {
  it('saves nothing when one input is invalid', () => {
    expect(() =>
      store.dispatch(saveRecords('game', [GAME, {...GAME, points: -1}])),
    ).toThrow('points');
    expect(selectEntities(store.getState(), 'game')).toEqual([]);
  });

  it('leaves the previous state unchanged', () => {
    store.dispatch(saveRecords('attempt', Array(300).fill(ATTEMPT)));
    const previousState = store.getState();
    const [id] = store.dispatch(saveRecords('attempt', [ATTEMPT]));
    expect(selectEntities(previousState, 'attempt')).toHaveLength(300);
    expect(selectEntityById(previousState, 'attempt', id)).toBeUndefined();
  });
});

describe('deleteRecord', () => {
  it('leaves a pending tombstone without a payload', () => {
    writeSyncedRecord(store, 'game', {...GAME, id: 'g'});
    store.dispatch(deleteRecord('game', 'g'));
    expect(findRecord(store.getState().records.game, 'g')).toMatchObject({
      entity: null,
      syncStatus: 'pending',
    });
  });

  it('hides the record from selectors', () => {
    const id = store.dispatch(saveRecord('game', GAME));
    store.dispatch(deleteRecord('game', id));
    expect(selectEntities(store.getState(), 'game')).toEqual([]);
    expect(selectEntityById(store.getState(), 'game', id)).toBeUndefined();
  });
});

describe('selectEntities', () => {
  it('returns the same array after a change of sync status', () => {
    store.dispatch(saveRecord('game', GAME));
    const [entity] = selectEntities(store.getState(), 'game');
    const games = selectEntities(store.getState(), 'game');
    writeSyncedRecord(store, 'game', entity);
    expect(selectEntities(store.getState(), 'game')).toBe(games);
  });

  it('hides a payload that does not match the schema', () => {
    const entity = {...ATTEMPT, id: 'a', systemId: 'future'};
    writeSyncedRecord(store, 'attempt', entity, {hasSchemaMismatch: true});
    expect(selectEntities(store.getState(), 'attempt')).toEqual([]);
  });

  it('shows a flagged payload once the schema accepts it', () => {
    const entity = {...ATTEMPT, id: 'a'};
    writeSyncedRecord(store, 'attempt', entity, {hasSchemaMismatch: true});
    expect(selectEntities(store.getState(), 'attempt')).toEqual([entity]);
  });
});

import fc from 'fast-check';
import {LIMITS} from 'domain/records/limits';
import {createMemoryStorage} from 'testing/memoryStorage';
import {ATTEMPT, GAME, POSITION} from 'testing/recordFixtures';
import {createTestStore, TEST_NOW} from 'testing/testStore';
import {retryStorageRead, selectStorageStatus} from './persistence/slice';
import {selectEntities} from './records/selectors';
import {deleteRecord, saveRecord, saveRecords} from './records/thunks';
import {selectSettings, updateSettings} from './settings/slice';
import {createAppStore} from './store';

const ONE_MINUTE_MS = 60_000;
const crashReporter = {captureError: jest.fn(), recordNavigation() {}};

async function createStorageWithGame() {
  const storage = createMemoryStorage();
  const store = await createTestStore({storage});
  store.dispatch(saveRecord('game', {...GAME, id: 'game-1'}));
  await store.flush();
  return createMemoryStorage(storage.values);
}

async function startStore(storage, migrations) {
  const clock = {getNow: () => TEST_NOW};
  const store = createAppStore({storage, clock, crashReporter}, migrations);
  await jest.advanceTimersByTimeAsync(0);
  return store;
}

async function restartStore(storage) {
  const store = await createTestStore({
    storage: createMemoryStorage(storage.values),
  });
  return store.getState();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('loading', () => {
  const failures = {
    'a failed read': storage => {
      storage.getMany = () => Promise.reject(new Error('I/O error'));
    },
    'a truncated chunk': ({values}) => values.set('records/game/0', '[{"id'),
    'a chunk of the wrong shape': ({values}) =>
      values.set('records/game/0', '[null]'),
    'a missing chunk': ({values}) => values.delete('records/game/0'),
    'a missing manifest': ({values}) => values.delete('manifest'),
    'a corrupt slice': ({values}) => values.set('slice/settings', '{'),
    'a failed migration': (_storage, migrations) =>
      migrations.push(() => {
        throw new Error('Migration failed');
      }),
  };

  it.each(Object.keys(failures))('writes nothing after %s', async name => {
    const storage = await createStorageWithGame();
    const migrations = [];
    failures[name](storage, migrations);
    const expectedValues = new Map(storage.values);
    const store = await startStore(storage, migrations);
    store.dispatch(updateSettings({textScale: 1.3}));
    await store.flush();
    await jest.advanceTimersByTimeAsync(ONE_MINUTE_MS);
    expect(selectStorageStatus(store.getState())).toBe('readFailed');
    expect(storage.values).toEqual(expectedValues);
  });

  it('writes nothing over a newer format', async () => {
    const storage = await createStorageWithGame();
    storage.values.set('manifest', '{"formatVersion":99}');
    const expectedValues = new Map(storage.values);
    const store = await startStore(storage);
    await jest.advanceTimersByTimeAsync(ONE_MINUTE_MS);
    expect(selectStorageStatus(store.getState())).toBe('newerFormat');
    expect(storage.values).toEqual(expectedValues);
  });

  it('keeps waiting for a slow read', async () => {
    const storage = await createStorageWithGame();
    storage.getMany = () => new Promise(() => {});
    const store = await startStore(storage);
    await jest.advanceTimersByTimeAsync(ONE_MINUTE_MS);
    expect(selectStorageStatus(store.getState())).toBe('loading');
  });

  it('loads the records when a retry succeeds', async () => {
    const storage = await createStorageWithGame();
    jest.spyOn(storage, 'getMany').mockRejectedValueOnce(new Error('Locked'));
    const store = await startStore(storage);
    store.dispatch(retryStorageRead());
    await store.waitUntilLoaded();
    expect(selectStorageStatus(store.getState())).toBe('ready');
    expect(selectEntities(store.getState(), 'game')).toHaveLength(1);
  });

  it('refuses a save until the stored state is loaded', async () => {
    const store = await startStore(createMemoryStorage([['manifest', '']]));
    expect(() => store.dispatch(saveRecord('game', GAME))).toThrow('loaded');
  });

  it('does not quote stored text in the crash report', async () => {
    const storage = await createStorageWithGame();
    storage.values.set('records/game/0', 'private note');
    await startStore(storage);
    expect(crashReporter.captureError.mock.lastCall[0].message).toBe(
      'Stored value "records/game/0" is missing or is not JSON',
    );
  });

  it('gives defaults to fields that the stored slice lacks', async () => {
    const storage = await createStorageWithGame();
    storage.values.set('slice/settings', '{"reminder":{"weekdays":[3]}}');
    expect(selectSettings(await restartStore(storage))).toMatchObject({
      textScale: 1,
      reminder: {weekdays: [3], hour: 19},
    });
  });
});

describe('writing', () => {
  it('stores a change without an explicit flush', async () => {
    const storage = createMemoryStorage();
    const store = await startStore(storage);
    store.dispatch(updateSettings({language: 'tr'}));
    await jest.advanceTimersByTimeAsync(100);
    expect(selectSettings(await restartStore(storage)).language).toBe('tr');
  });

  it('reports a failed write', async () => {
    const storage = createMemoryStorage();
    storage.setMany = () => Promise.reject(new Error('Disk full'));
    const store = await startStore(storage);
    await jest.advanceTimersByTimeAsync(ONE_MINUTE_MS);
    expect(selectStorageStatus(store.getState())).toBe('writeFailed');
  });

  it('retries a failed write until it succeeds', async () => {
    const storage = createMemoryStorage();
    const store = await startStore(storage);
    const setMany = jest.spyOn(storage, 'setMany');
    setMany.mockRejectedValue(new Error('Disk full'));
    store.dispatch(saveRecord('game', GAME));
    await jest.advanceTimersByTimeAsync(ONE_MINUTE_MS);
    setMany.mockRestore();
    await jest.advanceTimersByTimeAsync(ONE_MINUTE_MS);
    expect(selectStorageStatus(store.getState())).toBe('ready');
    expect(selectEntities(await restartStore(storage), 'game')).toHaveLength(1);
  });

  it('writes only the last chunk for a new attempt', async () => {
    const storage = createMemoryStorage();
    const store = await startStore(storage);
    store.dispatch(saveRecords('attempt', Array(600).fill(ATTEMPT)));
    await store.flush();
    const setMany = jest.spyOn(storage, 'setMany');
    store.dispatch(saveRecord('attempt', ATTEMPT));
    await store.flush();
    expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual(
      [['records/attempt/2']],
    );
  });

  it('keeps values under 500 kB with the longest notes', async () => {
    const storage = createMemoryStorage();
    const store = await startStore(storage);
    // JSON escapes a control character to six bytes.
    const note = '\u0001'.repeat(LIMITS.maxNoteLength);
    store.dispatch(
      saveRecords('position', Array(100).fill({...POSITION, note})),
    );
    await store.flush();
    const byteCounts = [...storage.values.values()].map(value =>
      Buffer.byteLength(value),
    );
    expect(Math.max(...byteCounts)).toBeLessThan(500_000);
  });

  it('leaves a slice from a later release in storage', async () => {
    const storage = await createStorageWithGame();
    storage.values.set('slice/future', '{"a":1}');
    const store = await startStore(storage);
    store.dispatch(saveRecord('game', GAME));
    await store.flush();
    expect(storage.values.get('slice/future')).toBe('{"a":1}');
  });

  it('restarts with the last flushed state or a later one, whenever it is killed', async () => {
    const stepArbitrary = fc.record({
      operation: fc.constantFrom('add', 'delete', 'flush'),
      count: fc.integer({min: 1, max: 40}),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary), async steps => {
        const storage = createMemoryStorage();
        const store = await startStore(storage);
        const getGames = () => selectEntities(store.getState(), 'game');
        let acceptableStates = [getGames()];
        for (const {operation, count} of steps) {
          if (operation === 'add') {
            store.dispatch(saveRecords('game', Array(count).fill(GAME)));
          } else if (operation === 'delete') {
            store.dispatch(deleteRecord('game', getGames()[count]?.id ?? ''));
          } else {
            await store.flush();
            acceptableStates = [];
          }
          acceptableStates.push(getGames());
          await jest.advanceTimersByTimeAsync(count % 3);
          expect(acceptableStates).toContainEqual(
            selectEntities(await restartStore(storage), 'game'),
          );
        }
      }),
      {seed: 1, numRuns: 25},
    );
  });
});

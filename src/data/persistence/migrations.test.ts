import {RECORD_SCHEMAS} from 'domain/records/schemas';
import {createMemoryStorage} from 'testing/memoryStorage';
import {createTestStore} from 'testing/testStore';
import {selectEntities} from '../records/selectors';
import {selectSettings} from '../settings/slice';
import FORMAT_1_VALUES from './formatVersion1.fixture.json';
import {SnapshotStorage} from './SnapshotStorage';

function createFormat1Storage() {
  return createMemoryStorage(
    Object.entries(FORMAT_1_VALUES).map(([key, value]) => [
      key,
      JSON.stringify(value),
    ]),
  );
}

describe('format version 1', () => {
  it.each(Object.keys(RECORD_SCHEMAS))('loads a valid %s', async type => {
    const store = await createTestStore({storage: createFormat1Storage()});
    const entities = selectEntities(store.getState(), type);
    expect(entities).toMatchObject([
      FORMAT_1_VALUES[`records/${type}/0`][0].entity,
    ]);
    expect(RECORD_SCHEMAS[type].safeParse(entities[0]).error).toBeUndefined();
  });

  it('loads the settings', async () => {
    const store = await createTestStore({storage: createFormat1Storage()});
    expect(selectSettings(store.getState())).toMatchObject(
      FORMAT_1_VALUES['slice/settings'],
    );
  });
});

describe('migrations', () => {
  const migrations = [
    snapshot => ({...snapshot, steps: ['to 2']}),
    snapshot => ({...snapshot, steps: [...snapshot.steps, 'to 3']}),
  ];

  it('run in order from the stored version', async () => {
    const snapshotStorage = new SnapshotStorage(
      createFormat1Storage(),
      migrations,
    );
    expect((await snapshotStorage.read()).steps).toEqual(['to 2', 'to 3']);
  });

  it('do not run again after their result is stored', async () => {
    const storage = createFormat1Storage();
    const firstRun = new SnapshotStorage(storage, migrations);
    await firstRun.write({...(await firstRun.read()), steps: ['stored']});
    const secondRun = new SnapshotStorage(storage, migrations);
    expect((await secondRun.read()).steps).toEqual(['stored']);
  });
});

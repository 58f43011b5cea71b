import {getScoreboard} from 'domain/liveGame/liveGame';
import {RECORD_SCHEMAS} from 'domain/records/schemas';
import {createMemoryStorage} from 'testing/memoryStorage';
import {createTestStore, TEST_NOW} from 'testing/testStore';
import {selectPlan} from '../drills/selectors';
import {selectSolveRequest} from '../editor/selectors';
import {selectLiveGame} from '../liveGame/slice';
import {selectEntities} from '../records/selectors';
import FORMAT_1_VALUES from './formatVersion1.fixture.json';
import {SnapshotStorage} from './SnapshotStorage';

const SLICE_NAMES = ['account', 'drills', 'editor', 'liveGame', 'settings'];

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

  it.each(SLICE_NAMES)('loads the %s slice', async name => {
    const store = await createTestStore({storage: createFormat1Storage()});
    expect(store.getState()[name]).toMatchObject(
      FORMAT_1_VALUES[`slice/${name}`],
    );
  });

  it('continues the live game', async () => {
    const store = await createTestStore({storage: createFormat1Storage()});
    expect(getScoreboard(selectLiveGame(store.getState()))).toMatchObject({
      activeSide: 'player',
      scores: {player: {points: 3}, opponent: {points: 3}},
    });
  });

  it('continues the started plan', async () => {
    const store = await createTestStore({storage: createFormat1Storage()});
    expect(selectPlan(store.getState(), TEST_NOW)).toMatchObject({
      isStarted: true,
      entries: FORMAT_1_VALUES['slice/drills'].startedPlan.items,
    });
  });

  it('solves with the stored editor setup', async () => {
    const store = await createTestStore({storage: createFormat1Storage()});
    expect(selectSolveRequest(store.getState())).toMatchObject({
      systemId: 'ballFirst',
      thicknessEighths: 4,
      table: {manualOffsets: {corner5: 0.5}},
    });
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

import {millisecondsInDay} from 'date-fns/constants';
import {deleteRecord, saveRecord} from 'data/records/thunks';
import {selectUnsyncedCount} from 'data/sync/selectors';
import {createRandom} from 'testing/random';
import {GAME} from 'testing/recordFixtures';
import {advanceTime, SyncDevice} from 'testing/syncDevice';
import {TEST_NOW} from 'testing/testStore';
import {FakeSyncServer} from '../../../dev/FakeSyncServer';
import {ApiError} from '../api/ApiError';
import {toSyncRecord} from './wireFormat';

const SCHEDULE_COUNT = 1000;
const STEP_COUNT = 20;
const EMAIL = 'player@example.com';
const SEED = 20_270_111;
const RECORD_IDS = ['a', 'b', 'c', 'd'];

function pickItem(items) {
  return items[Math.floor(Math.random() * items.length)];
}

function waitRandomTime() {
  return new Promise(resolve => setTimeout(resolve, Math.random() * 400));
}

/** Delays every request and response, and injects a fault into some. */
function addFaults(request, network) {
  return async (...args) => {
    const fault = network.isFaulty
      ? pickItem(['none', 'none', 'none', '5xx', 'dropped', 'repeated'])
      : 'none';
    await waitRandomTime();
    if (fault === '5xx') {
      throw new ApiError(503);
    }
    if (fault === 'repeated') {
      setTimeout(() => request(...args).catch(() => {}), Math.random() * 5000);
    }
    const response = await request(...args);
    await waitRandomTime();
    if (fault === 'dropped') {
      throw new ApiError(null);
    }
    return response;
  };
}

function selectNewest(first, second) {
  const isSecondNewer =
    first === undefined ||
    second.updatedAt > first.updatedAt ||
    (second.updatedAt === first.updatedAt && second.revision > first.revision);
  return isSecondNewer ? second : first;
}

function sortById(records) {
  return [...records].sort((first, second) => (first.id < second.id ? -1 : 1));
}

async function runSchedule() {
  const server = new FakeSyncServer();
  server.pageSize = 2;
  const network = {isFaulty: true};
  const api = {
    ...server.api,
    push: addFaults(server.api.push, network),
    pull: addFaults(server.api.pull, network),
  };
  // Clocks a day apart that tick in whole seconds, which also produces ties.
  let elapsedSeconds = 0;
  const devices = [-millisecondsInDay, 0, pickItem([0, millisecondsInDay])].map(
    offsetMs =>
      new SyncDevice(api, {
        getNow: () => new Date(+TEST_NOW + offsetMs + elapsedSeconds * 1000),
      }),
  );
  for (const device of devices) {
    await device.start();
    await device.signIn(EMAIL);
    await device.store.flush();
  }

  const winners = new Map();
  async function writeRecord(device, id, thunk) {
    const previous = device.getRecord('game', id);
    device.store.dispatch(thunk);
    const record = device.getRecord('game', id);
    if (record !== previous) {
      const written = toSyncRecord({type: 'game', record});
      expect(selectNewest(previous, written)).toBe(written);
      winners.set(id, selectNewest(winners.get(id), written));
      await device.store.flush();
    }
  }
  const saveGame = (device, id, points) =>
    writeRecord(device, id, saveRecord('game', {...GAME, id, points}));
  const advanceRandomTime = () => advanceTime(Math.random() * 1500);
  const operations = [
    saveGame,
    saveGame,
    saveGame,
    (device, id) => writeRecord(device, id, deleteRecord('game', id)),
    device => device.setConnected(!device.isConnected),
    device => device.restart(),
    () => (elapsedSeconds += 1),
    () => Math.random() < 0.2 && server.restoreBackup(EMAIL, pickItem([0, 2])),
    advanceRandomTime,
  ];
  for (let step = 0; step < STEP_COUNT; step++) {
    await pickItem(operations)(pickItem(devices), pickItem(RECORD_IDS), step);
    await advanceTime(Math.random() * 400);
  }

  // Only reconnection and the clients' own timers drive the convergence.
  network.isFaulty = false;
  devices
    .filter(device => !device.isConnected)
    .forEach(device => device.setConnected(true));
  await advanceTime(0);
  for (let round = 0; round < 200 && jest.getTimerCount() > 0; round++) {
    await advanceTime(300_000);
  }

  const expectedRecords = sortById(winners.values());
  expect(jest.getTimerCount()).toBe(0);
  expect(sortById(server.listRecords(EMAIL))).toEqual(expectedRecords);
  for (const device of devices) {
    const state = device.store.getState();
    const records = (state.records.game ?? [])
      .flat()
      .map(record => toSyncRecord({type: 'game', record}));
    expect(sortById(records)).toEqual(expectedRecords);
    expect(selectUnsyncedCount(state)).toBe(0);
    expect(device.errors).toEqual([]);
    device.client.stop();
  }
}

describe('three clients on a faulty network', () => {
  const {random} = Math;
  const {NODE_ENV} = process.env;
  beforeAll(() => {
    jest.useFakeTimers();
    // Redux's development checks would take most of the time.
    process.env.NODE_ENV = 'production';
  });
  afterAll(() => {
    Math.random = random;
    process.env.NODE_ENV = NODE_ENV;
  });

  it(`converge on every winning write in ${SCHEDULE_COUNT} schedules`, async () => {
    // Replacing Math.random also seeds the revisions and the jitter.
    Math.random = createRandom(SEED);
    for (let index = 0; index < SCHEDULE_COUNT; index++) {
      await runSchedule().catch(error => {
        error.message = `Schedule ${index}: ${error.message}`;
        throw error;
      });
    }
  });
});

import {recordsWritten} from 'data/records/reducer';
import {deleteRecord, saveRecord, saveRecords} from 'data/records/thunks';
import {selectFailedRecords, selectUnsyncedCount} from 'data/sync/selectors';
import {selectSyncPhase} from 'data/sync/slice';
import {retryFailedRecords} from 'data/sync/thunks';
import {ATTEMPT, GAME, POSITION} from 'testing/recordFixtures';
import {advanceTime, SyncDevice} from 'testing/syncDevice';
import {FakeSyncServer} from '../../../dev/FakeSyncServer';
import {ApiError} from '../api/ApiError';

const EMAIL = 'player@example.com';

let server;
let device;
let api;

async function createSignedInDevice(deviceApi = server.api) {
  const newDevice = await new SyncDevice(deviceApi).start();
  await newDevice.signIn(EMAIL);
  await advanceTime(0);
  return newDevice;
}

function saveGame(fields = {}) {
  return device.store.dispatch(saveRecord('game', {...GAME, ...fields}));
}

/** Pushes as another device would, including a later release. */
async function pushToServer(record) {
  const {token} = JSON.parse((await createSignedInDevice()).token);
  await server.api.push({token}, [{updatedAt: 1, revision: 'a', ...record}]);
  await advanceTime(0);
}

function saveInvalidGame() {
  const entity = {...GAME, id: 'bad', points: -1};
  const envelope = {updatedAt: 1, revision: 'a', syncStatus: 'pending'};
  device.store.dispatch(
    recordsWritten([{type: 'game', record: {id: 'bad', ...envelope, entity}}]),
  );
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = new FakeSyncServer();
  api = {
    ...server.api,
    push: jest.fn(server.api.push),
    pull: jest.fn(server.api.pull),
  };
  device = await createSignedInDevice(api);
});
afterEach(() => jest.clearAllTimers());

describe('triggers', () => {
  it('sends a burst of edits in one request', async () => {
    saveGame();
    saveGame();
    await advanceTime(500);
    expect(api.push.mock.calls.map(([, batch]) => batch.length)).toEqual([2]);
  });

  it('shows a change on another open device', async () => {
    const otherDevice = await createSignedInDevice();
    const id = saveGame();
    await advanceTime(500);
    expect(otherDevice.getEntities('game')).toEqual([{...GAME, id}]);
  });

  it('sends nothing while offline', async () => {
    device.setConnected(false);
    saveGame();
    await advanceTime(60_000);
    expect(api.push).not.toHaveBeenCalled();
    expect(selectSyncPhase(device.store.getState())).toBe('offline');
  });

  it('sends the stored queue after a restart', async () => {
    device.setConnected(false);
    saveGame();
    await device.store.flush();
    await device.restart();
    device.setConnected(true);
    await advanceTime(0);
    expect(server.listRecords(EMAIL)).toHaveLength(1);
  });

  it('receives no live updates in the background, and pulls on return', async () => {
    device.client.setForeground(false);
    await advanceTime(0);
    await pushToServer({type: 'game', id: 'g', data: GAME});
    expect(device.getEntities('game')).toHaveLength(0);
    device.client.setForeground(true);
    await advanceTime(0);
    expect(device.getEntities('game')).toHaveLength(1);
  });

  it('sends an edit at once when the app leaves the foreground', async () => {
    saveGame();
    device.client.setForeground(false);
    await advanceTime(0);
    expect(server.listRecords(EMAIL)).toHaveLength(1);
  });

  it('pulls what it missed while the socket was closed', async () => {
    server.closeSockets();
    await pushToServer({type: 'game', id: 'g', data: GAME});
    await advanceTime(1000);
    expect(device.getEntities('game')).toHaveLength(1);
  });
});

describe('retries', () => {
  it.each([null, 408, 429, 500, 503])('retries status %s', async status => {
    api.push.mockRejectedValueOnce(new ApiError(status));
    saveGame();
    await advanceTime(500);
    expect(selectSyncPhase(device.store.getState())).toBe('retrying');
    await advanceTime(1000);
    expect(selectUnsyncedCount(device.store.getState())).toBe(0);
  });

  it('backs off although edits continue', async () => {
    api.push.mockRejectedValue(new ApiError(503));
    for (let second = 0; second < 60; second++) {
      saveGame();
      await advanceTime(1000);
    }
    expect(api.push.mock.calls.length).toBeLessThanOrEqual(7);
  });

  it('waits as long as the server asks', async () => {
    api.push.mockRejectedValueOnce(new ApiError(429, {retryAfterSeconds: 30}));
    saveGame();
    await advanceTime(500);
    await advanceTime(29_000);
    expect(api.push).toHaveBeenCalledTimes(1);
  });

  it('skips the wait on reconnection', async () => {
    api.push.mockRejectedValueOnce(new ApiError(503));
    saveGame();
    await advanceTime(500);
    device.setConnected(true);
    await advanceTime(0);
    expect(server.listRecords(EMAIL)).toHaveLength(1);
  });

  it('keeps the pages that arrived before a failure', async () => {
    device.store.dispatch(saveRecords('attempt', Array(5).fill(ATTEMPT)));
    await advanceTime(500);
    server.pageSize = 2;
    api.pull.mockImplementationOnce(server.api.pull);
    api.pull.mockRejectedValueOnce(new ApiError(null));
    const newDevice = await createSignedInDevice(api);
    expect(newDevice.getEntities('attempt')).toHaveLength(2);
  });
});

describe('push', () => {
  it('keeps a record pending if it was edited during the request', async () => {
    const id = saveGame();
    api.push.mockImplementationOnce((...args) => {
      saveGame({id, points: 30});
      return server.api.push(...args);
    });
    await advanceTime(500);
    expect(device.getRecord('game', id)).toMatchObject({
      syncStatus: 'pending',
      entity: {points: 30},
    });
  });

  it('does not pull the records that it pushed', async () => {
    device.store.dispatch(saveRecords('attempt', Array(600).fill(ATTEMPT)));
    await advanceTime(500);
    api.pull.mockClear();
    await device.client.syncNow();
    expect((await api.pull.mock.results[0].value).records).toEqual([]);
  });

  it('pulls a change that another device made just before the push', async () => {
    api.push.mockImplementationOnce(async (auth, batch) => {
      await server.api.push(auth, [
        {type: 'game', id: 'other', updatedAt: 1, revision: 'a', data: GAME},
      ]);
      return server.api.push(auth, batch);
    });
    saveGame();
    await advanceTime(500);
    await device.client.syncNow();
    expect(device.getEntities('game')).toHaveLength(2);
  });

  it('sends at most 500 records in a request', async () => {
    device.store.dispatch(saveRecords('attempt', Array(501).fill(ATTEMPT)));
    await advanceTime(500);
    expect(api.push.mock.calls.map(([, batch]) => batch.length)).toEqual([
      500, 1,
    ]);
  });

  it('keeps requests with long notes under 2 MB', async () => {
    const position = {...POSITION, note: '🎱'.repeat(2000)};
    device.store.dispatch(saveRecords('position', Array(300).fill(position)));
    await advanceTime(500);
    const byteCounts = api.push.mock.calls.map(([, batch]) =>
      Buffer.byteLength(JSON.stringify(batch)),
    );
    expect(Math.max(...byteCounts)).toBeLessThan(2_000_000);
    expect(server.listRecords(EMAIL)).toHaveLength(300);
  });

  it('marks a refused record as failed and syncs the others', async () => {
    saveInvalidGame();
    const id = saveGame();
    await advanceTime(500);
    expect(selectFailedRecords(device.store.getState())).toMatchObject([
      {type: 'game', record: {id: 'bad', rejectedField: 'data.points'}},
    ]);
    expect(device.getRecord('game', id).syncStatus).toBe('synced');
    expect(device.notices).toEqual(['recordRejected']);
  });

  it('sends a failed record again only on request', async () => {
    saveInvalidGame();
    await advanceTime(500);
    await advanceTime(600_000);
    expect(api.push).toHaveBeenCalledTimes(1);
    device.store.dispatch(retryFailedRecords());
    await advanceTime(500);
    expect(api.push).toHaveBeenCalledTimes(2);
  });

  it('isolates the record for which a whole request is refused', async () => {
    api.push.mockImplementation((auth, batch) =>
      batch.some(record => record.id === 'c')
        ? Promise.reject(new ApiError(422))
        : server.api.push(auth, batch),
    );
    ['a', 'b', 'c', 'd', 'e'].forEach(id => saveGame({id}));
    await advanceTime(500);
    expect(server.listRecords(EMAIL).map(({id}) => id)).toEqual([...'abde']);
    expect(device.getRecord('game', 'c').syncStatus).toBe('failed');
  });
});

describe('pull', () => {
  it('applies a tombstone', async () => {
    const otherDevice = await createSignedInDevice();
    const id = saveGame();
    await advanceTime(500);
    otherDevice.store.dispatch(deleteRecord('game', id));
    await advanceTime(500);
    expect(device.getEntities('game')).toEqual([]);
  });

  it('returns an unknown field to the server after an edit', async () => {
    await pushToServer({type: 'game', id: 'g', data: {...GAME, venue: 'Club'}});
    saveGame({id: 'g', points: 21});
    await advanceTime(500);
    expect(server.listRecords(EMAIL)[0].data).toEqual({
      ...GAME,
      points: 21,
      venue: 'Club',
    });
  });

  it('uploads everything after a database restore, unknown types included', async () => {
    await pushToServer({type: 'lesson', id: 'l', data: {title: 'Ticky'}});
    saveGame();
    await advanceTime(500);
    const expectedRecords = server.listRecords(EMAIL);
    await device.store.flush();
    await device.restart();
    server.restoreBackup(EMAIL, 0);
    await device.client.syncNow();
    expect(server.listRecords(EMAIL)).toEqual(expectedRecords);
  });

  it('does not store a malformed envelope', async () => {
    const records = [{type: 'game', id: 'g', data: GAME}];
    api.pull.mockResolvedValueOnce({records, cursor: 'c', hasMore: false});
    await device.client.syncNow();
    expect(device.getRecord('game', 'g')).toBeUndefined();
    expect(device.errors).toHaveLength(1);
  });
});

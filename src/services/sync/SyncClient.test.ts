import {selectAccount} from 'data/account/slice';
import {saveRecord} from 'data/records/thunks';
import {GAME} from 'testing/recordFixtures';
import {advanceTime, SyncDevice} from 'testing/syncDevice';
import {FakeSyncServer} from '../../../dev/FakeSyncServer';
import {ApiError} from '../api/ApiError';

const FIRST_EMAIL = 'first@example.com';
const SECOND_EMAIL = 'second@example.com';

let server;
let api;
let device;

const getSession = () => selectAccount(device.store.getState()).session;
const getLocalIds = () => device.getEntities('game').map(({id}) => id);
const getServerIds = email => server.listRecords(email).map(({id}) => id);
const saveGame = id => device.store.dispatch(saveRecord('game', {...GAME, id}));

async function switchAccount(policy) {
  await device.client.signOut();
  await device.signIn(SECOND_EMAIL, policy);
  await advanceTime(0);
}

/** Holds the next response of `route` until the returned function is called. */
function holdResponse(route) {
  let release;
  const released = new Promise(resolve => (release = resolve));
  jest.spyOn(api, route).mockImplementationOnce(async (...args) => {
    const response = await server.api[route](...args);
    return (await released) ?? response;
  });
  return release;
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = new FakeSyncServer();
  api = {...server.api};
  device = await new SyncDevice(api).start();
  saveGame('first');
  await device.signIn(FIRST_EMAIL);
  await advanceTime(0);
});
afterEach(() => jest.clearAllTimers());

describe('sign-in', () => {
  it('adds the records made while signed out to the account', () => {
    expect(getServerIds(FIRST_EMAIL)).toEqual(['first']);
  });

  it('needs a choice only for another account', () => {
    const {user} = selectAccount(device.store.getState());
    expect(device.client.hasOtherAccountRecords(user)).toBe(false);
    expect(device.client.hasOtherAccountRecords({id: 'other'})).toBe(true);
  });

  it('copies synced records into another account on merge', async () => {
    await switchAccount('merge');
    expect(getServerIds(SECOND_EMAIL)).toEqual(['first']);
  });

  it('removes records from the device, but no account, on replace', async () => {
    await switchAccount('replace');
    await device.store.flush();
    expect(getLocalIds()).toEqual([]);
    expect([...device.storage.values.keys()]).not.toContain('records/game/0');
    expect(server.listRecords(FIRST_EMAIL)).toMatchObject([{data: GAME}]);
    expect(getServerIds(SECOND_EMAIL)).toEqual([]);
  });
});

describe('a response after an account switch', () => {
  it('is discarded for a pull', async () => {
    const release = holdResponse('pull');
    device.client.syncNow();
    await advanceTime(0);
    await switchAccount('replace');
    const expectedState = device.store.getState();
    release();
    await advanceTime(0);
    expect(device.store.getState()).toBe(expectedState);
  });

  it('is discarded for a push', async () => {
    const release = holdResponse('push');
    saveGame('second');
    await advanceTime(500);
    device.setConnected(false);
    await switchAccount('merge');
    release();
    await advanceTime(0);
    expect(device.getRecord('game', 'second').syncStatus).toBe('pending');
  });

  it('does not sign out on a 401', async () => {
    const release = holdResponse('pull');
    device.client.syncNow();
    await advanceTime(0);
    await switchAccount('merge');
    release(Promise.reject(new ApiError(401)));
    await advanceTime(0);
    expect(getSession()).toBe('signedIn');
  });
});

describe('tokens', () => {
  it('signs out on a 401 and keeps the records', async () => {
    server.revokeTokens(FIRST_EMAIL);
    saveGame('second');
    await advanceTime(1000);
    expect(getSession()).toBe('expired');
    expect(device.token).toBeNull();
    expect(device.notices).toEqual(['sessionExpired']);
    expect(getLocalIds()).toEqual(['first', 'second']);
  });

  it('revokes the token on sign-out', async () => {
    const {token} = JSON.parse(device.token);
    await device.client.signOut();
    await expect(server.api.pull({token}, null)).rejects.toMatchObject({
      status: 401,
    });
  });

  it('signs out while the server is unreachable', async () => {
    api.signOut = () => Promise.reject(new ApiError(null));
    await device.client.signOut();
    expect([getSession(), device.token]).toEqual(['signedOut', null]);
  });

  it('discards a token that survived a reinstall', async () => {
    device.storage.values.clear();
    await device.restart();
    expect(device.token).toBeNull();
  });

  it('signs out when a device backup is restored without the token', async () => {
    await device.store.flush();
    device.token = null;
    await device.restart();
    await advanceTime(0);
    expect(getSession()).toBe('expired');
    expect(getLocalIds()).toEqual(['first']);
  });

  it('does not send records with the token of another account', async () => {
    const otherDevice = await new SyncDevice(api).start();
    await otherDevice.signIn(SECOND_EMAIL);
    saveGame('second');
    await device.store.flush();
    device.token = otherDevice.token;
    await device.restart();
    await advanceTime(1000);
    expect(getSession()).toBe('expired');
    expect(getServerIds(SECOND_EMAIL)).toEqual([]);
  });
});

describe('account data', () => {
  it('exports a change that was still pending', async () => {
    saveGame('second');
    const {records} = JSON.parse(await device.client.exportAccount());
    expect(records.map(({id}) => id)).toEqual(['first', 'second']);
  });

  it('refuses to export an incomplete copy', async () => {
    api.push = () => Promise.reject(new ApiError(503));
    saveGame('second');
    await expect(device.client.exportAccount()).rejects.toThrow(ApiError);
  });

  it('refuses a restore file over 50 MB without uploading it', async () => {
    await expect(
      device.client.importAccount({byteCount: 51 * 2 ** 20}),
    ).rejects.toMatchObject({details: {code: 'payload_too_large'}});
  });

  it('keeps the records for a later account after deletion', async () => {
    await device.client.deleteAccount();
    expect(getServerIds(FIRST_EMAIL)).toEqual([]);
    await device.signIn(SECOND_EMAIL, 'replace');
    await advanceTime(0);
    expect(getServerIds(SECOND_EMAIL)).toEqual(['first']);
  });

  it('stays signed in when deletion fails', async () => {
    api.deleteAccount = () => Promise.reject(new ApiError(503));
    await expect(device.client.deleteAccount()).rejects.toThrow(ApiError);
    expect(getSession()).toBe('signedIn');
  });
});

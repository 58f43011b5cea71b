import {setImmediate} from 'node:timers/promises';
import {findRecord} from 'data/records/collection';
import {selectEntities} from 'data/records/selectors';
import {SyncClient} from 'services/sync/SyncClient';
import {FAKE_SIGN_IN_CODE} from '../../dev/FakeSyncServer';
import {createMemoryStorage} from './memoryStorage';
import {createTestStore, TEST_NOW} from './testStore';

/** Advances Jest's fake timers, and runs the promise callbacks before and after. */
export async function advanceTime(durationMs) {
  await setImmediate();
  jest.advanceTimersByTime(durationMs);
  await setImmediate();
}

/** The app's real store and sync client, with stand-ins for the phone's services. */
export class SyncDevice {
  storage = createMemoryStorage();
  token = null;
  isConnected = true;
  notices = [];
  errors = [];
  store;
  client;
  private connectivityListeners = new Set();

  constructor(
    readonly api,
    private readonly clock = {getNow: () => TEST_NOW},
  ) {}

  async start() {
    this.store = await createTestStore({
      storage: this.storage,
      clock: this.clock,
    });
    this.client = new SyncClient({
      api: this.api,
      store: this.store,
      crashReporter: {captureError: error => this.errors.push(error)},
      connectivity: {
        subscribe: listener => {
          this.connectivityListeners.add(listener);
          listener(this.isConnected);
          return () => this.connectivityListeners.delete(listener);
        },
      },
      tokenStorage: {
        readToken: async () => this.token,
        writeToken: async token => void (this.token = token),
        clearToken: async () => void (this.token = null),
      },
    });
    this.client.start(notice => this.notices.push(notice));
    return this;
  }

  /** Kills the app, so that changes that are not yet stored are lost, and starts it. */
  async restart() {
    this.client.stop();
    this.storage = createMemoryStorage(this.storage.values);
    await this.start();
  }

  async signIn(email, policy = 'merge') {
    const grant = await this.client.verifyCode({
      email,
      code: FAKE_SIGN_IN_CODE,
    });
    await this.client.signIn(grant, policy);
  }

  setConnected(isConnected) {
    this.isConnected = isConnected;
    this.connectivityListeners.forEach(listener => listener(isConnected));
  }

  getEntities(type) {
    return selectEntities(this.store.getState(), type);
  }

  getRecord(type, id) {
    return findRecord(this.store.getState().records[type], id);
  }
}

import {createAppStore} from 'data/store';
import {createMemoryStorage} from './memoryStorage';

export const TEST_NOW = new Date('2027-01-11T12:00:00.000Z');

/** Returns a loaded store. Pass the same `storage` again to simulate a restart. */
export async function createTestStore({
  storage = createMemoryStorage(),
  clock = {getNow: () => TEST_NOW},
} = {}) {
  const crashReporter = {captureError() {}, recordNavigation() {}};
  const store = createAppStore({storage, clock, crashReporter});
  await store.waitUntilLoaded();
  return store;
}

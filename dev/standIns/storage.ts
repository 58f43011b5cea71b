import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage, TokenStorage} from 'services/types';
import {readEnvironment} from '../preview/environment';

const TOKEN_KEY = 'railsight.token';

// The library's browser implementation uses IndexedDB.
const database = createAsyncStorage('railsight-preview');

function throwIfFailing(operation: 'read' | 'write'): void {
  if (readEnvironment().storageFailure === operation) {
    throw new Error(`Simulated storage ${operation} failure`);
  }
}

export const storage: KeyValueStorage = {
  getAllKeys: () => database.getAllKeys(),
  async getMany(keys) {
    throwIfFailing('read');
    return database.getMany(keys);
  },
  async setMany(entries) {
    throwIfFailing('write');
    await database.setMany(entries);
  },
  removeMany: keys => database.removeMany(keys),
};

export const tokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async token => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};

export async function clearStorage(): Promise<void> {
  await tokenStorage.clearToken();
  await database.clear();
}

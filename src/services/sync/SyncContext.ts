import {createContext, useContext} from 'react';
import type {SyncClient} from './SyncClient';

export const SyncContext = createContext<SyncClient | null>(null);

/** Throws in a build without a server, where no screen offers an account. */
export function useSyncClient(): SyncClient {
  const client = useContext(SyncContext);
  if (client === null) {
    throw new Error('useSyncClient requires a SyncProvider and an apiUrl');
  }
  return client;
}

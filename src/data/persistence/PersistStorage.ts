import type {UnknownAction} from '@reduxjs/toolkit';
import type {Storage} from 'redux-persist';
import {getBackoffDelayMs} from 'services/backoff';
import type {CrashReporter} from 'services/types';
import {NewerFormatError, type Snapshot} from './migrations';
import {readFailed, writeFailed, writeRecovered} from './slice';
import type {SnapshotStorage} from './SnapshotStorage';

const MAX_WRITE_RETRY_DELAY_MS = 15_000;

interface PersistStorageOptions {
  snapshotStorage: SnapshotStorage;
  crashReporter: CrashReporter;
  dispatch(action: UnknownAction): void;
  waitForReadRetry(): Promise<void>;
}

/** The storage engine of redux-persist: it retries reads and queues writes. */
export class PersistStorage implements Storage {
  private queuedSnapshot: Snapshot | null = null;
  private activeWrite: Promise<void> | null = null;

  constructor(private readonly options: PersistStorageOptions) {}

  /**
   * Stays pending until a read succeeds. After a rejection, redux-persist would
   * overwrite the stored state with the initial state.
   */
  async getItem(): Promise<Snapshot> {
    const {snapshotStorage, crashReporter, dispatch} = this.options;
    for (;;) {
      try {
        return await snapshotStorage.read();
      } catch (error) {
        crashReporter.captureError(error);
        const retry = this.options.waitForReadRetry();
        const isNewerFormat = error instanceof NewerFormatError;
        dispatch(readFailed(isNewerFormat ? 'newerFormat' : 'readFailed'));
        await retry;
      }
    }
  }

  /** Resolves when `state`, or a later state, is stored. */
  setItem(_key: string, state: Snapshot): Promise<void> {
    const {_persist, ...snapshot} = state;
    this.queuedSnapshot = snapshot;
    this.activeWrite ??= this.drainQueue();
    return this.activeWrite;
  }

  removeItem(): Promise<void> {
    return Promise.reject(new Error('The stored state cannot be purged'));
  }

  private async drainQueue(): Promise<void> {
    const {snapshotStorage, crashReporter, dispatch} = this.options;
    let failureCount = 0;
    while (this.queuedSnapshot !== null) {
      const snapshot = this.queuedSnapshot;
      this.queuedSnapshot = null;
      try {
        await snapshotStorage.write(snapshot);
        if (failureCount > 0) {
          failureCount = 0;
          dispatch(writeRecovered());
        }
      } catch (error) {
        this.queuedSnapshot ??= snapshot;
        failureCount += 1;
        if (failureCount === 1) {
          crashReporter.captureError(error);
          dispatch(writeFailed());
        }
        const delayMs = getBackoffDelayMs(
          failureCount,
          MAX_WRITE_RETRY_DELAY_MS,
        );
        await new Promise<void>(resolve => setTimeout(resolve, delayMs));
      }
    }
    this.activeWrite = null;
  }
}

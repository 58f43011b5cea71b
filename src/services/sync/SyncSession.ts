import type {AppStore} from 'data/store';
import {selectPendingRecords} from 'data/sync/selectors';
import {
  selectSyncPhase,
  syncPhaseChanged,
  type SyncPhase,
} from 'data/sync/slice';
import {ApiError, hasStatus} from '../api/ApiError';
import type {ApiClient} from '../api/types';
import {getBackoffDelayMs} from '../backoff';
import type {AppServices, Unsubscribe} from '../types';
import type {Connection} from './Connection';
import {LiveUpdates} from './LiveUpdates';
import {pullChanges} from './pullChanges';
import {pushChanges} from './pushChanges';

/** Lets a burst of edits share one request. */
const EDIT_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 300_000;

interface SessionOptions extends Pick<
  AppServices,
  'connectivity' | 'crashReporter'
> {
  api: ApiClient;
  store: AppStore;
  /** Resolves to null if this device has no token for the account. */
  readToken(): Promise<string | null>;
  onUnauthorized(): void;
  onRejection(): void;
}

/** Keeps the store in step with one account, from sign-in until `stop`. */
export class SyncSession {
  private readonly abortController = new AbortController();
  private readonly subscriptions: Unsubscribe[] = [];
  private readonly liveUpdates: LiveUpdates;
  private timer?: ReturnType<typeof setTimeout>;
  private activeRun: Promise<void> | null = null;
  private isCycleRequested = false;
  private isConnected = true;
  private isForeground = true;
  private failureCount = 0;
  private token: string | null = null;

  constructor(private readonly options: SessionOptions) {
    this.liveUpdates = new LiveUpdates(options.api, () => this.syncNow());
  }

  start(): void {
    const {connectivity, store} = this.options;
    this.subscriptions.push(
      store.subscribe(() => this.schedulePendingRecords()),
      connectivity.subscribe(isConnected => {
        this.isConnected = isConnected;
        this.reconnect();
      }),
    );
    this.syncNow();
  }

  /** Cancels all requests. A response that still arrives is discarded. */
  stop(): void {
    this.abortController.abort();
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.cancelTimer();
    this.liveUpdates.disconnect();
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    if (isForeground || this.hasPendingRecords) {
      this.reconnect();
    } else {
      this.liveUpdates.disconnect();
    }
  }

  /** Skips any wait. Resolves after a full cycle, whether or not it succeeded. */
  syncNow(): Promise<void> {
    this.isCycleRequested = true;
    // The microtask assigns `activeRun` before the run dispatches anything.
    this.activeRun ??= Promise.resolve().then(() => this.runCycles());
    return this.activeRun;
  }

  /** Like `syncNow`, but rejects if the cycle did not complete. */
  async syncOrThrow(): Promise<void> {
    await this.syncNow();
    if (this.isStopped) {
      throw new ApiError(401, {code: 'unauthorized'});
    }
    if (selectSyncPhase(this.options.store.getState()) !== 'idle') {
      throw new ApiError(null);
    }
  }

  /** Runs `request` with the session's token. A 401 ends the session. */
  async runAuthorizedRequest<Result>(
    request: (connection: Connection) => Promise<Result>,
  ): Promise<Result> {
    const {api, store, readToken, onUnauthorized} = this.options;
    const {signal} = this.abortController;
    try {
      this.token ??= await readToken();
      if (this.token === null) {
        throw new ApiError(401, {code: 'unauthorized'});
      }
      return await request({api, store, auth: {token: this.token, signal}});
    } catch (error) {
      if (hasStatus(error, 401) && !this.isStopped) {
        onUnauthorized();
      }
      throw error;
    }
  }

  private get isStopped(): boolean {
    return this.abortController.signal.aborted;
  }

  private get hasPendingRecords(): boolean {
    return selectPendingRecords(this.options.store.getState()).length > 0;
  }

  private async runCycles(): Promise<void> {
    while (this.isCycleRequested && !this.isStopped) {
      this.isCycleRequested = false;
      this.cancelTimer();
      if (this.isConnected) {
        await this.runCycle();
      } else {
        this.setPhase('offline');
      }
    }
    this.activeRun = null;
    this.schedulePendingRecords();
  }

  private async runCycle(): Promise<void> {
    this.setPhase('syncing');
    try {
      await this.runAuthorizedRequest(async connection => {
        // Pulling first stores a cursor before any record counts as synced, so
        // that a later database restore is always detected.
        await pullChanges(connection);
        await pushChanges(connection, this.options.onRejection);
        if (this.isForeground && !this.isStopped) {
          this.liveUpdates.connect(connection.auth.token);
        }
      });
      this.failureCount = 0;
      this.setPhase('idle');
    } catch (error) {
      this.scheduleRetry(error);
    }
  }

  private scheduleRetry(error: unknown): void {
    this.failureCount += 1;
    let delayMs = getBackoffDelayMs(this.failureCount, MAX_RETRY_DELAY_MS);
    if (error instanceof ApiError) {
      const retryAfterMs = (error.details.retryAfterSeconds ?? 0) * 1000;
      delayMs = Math.max(delayMs, retryAfterMs);
    } else if (this.failureCount === 1) {
      this.options.crashReporter.captureError(error);
    }
    this.scheduleCycle(delayMs);
    this.setPhase('retrying');
  }

  /** An edit does not shorten the wait after a failure. */
  private schedulePendingRecords(): void {
    const isIdle = this.activeRun === null && this.failureCount === 0;
    if (isIdle && this.isConnected && this.hasPendingRecords) {
      this.scheduleCycle(EDIT_DELAY_MS);
    }
  }

  /** Does nothing if a cycle is already scheduled. */
  private scheduleCycle(delayMs: number): void {
    if (!this.isStopped) {
      this.timer ??= setTimeout(() => this.syncNow(), delayMs);
    }
  }

  private cancelTimer(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  private setPhase(phase: SyncPhase): void {
    if (!this.isStopped) {
      this.options.store.dispatch(syncPhaseChanged(phase));
    }
  }

  /** A socket from before a network or foreground change may be dead without having closed. */
  private reconnect(): void {
    this.failureCount = 0;
    this.liveUpdates.disconnect();
    this.syncNow();
  }
}

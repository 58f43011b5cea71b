import type {ApiClient} from '../api/types';
import {getBackoffDelayMs} from '../backoff';
import type {Unsubscribe} from '../types';

/** A network that blocks WebSockets degrades to polling at this interval. */
const MAX_RECONNECT_DELAY_MS = 60_000;

/**
 * Calls `requestSync` when another device has pushed, and after the socket
 * closes. That sync detects a revoked token, and calls `connect` if it succeeds.
 */
export class LiveUpdates {
  private closeSocket: Unsubscribe | null = null;
  private timer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;

  constructor(
    private readonly api: ApiClient,
    private readonly requestSync: () => void,
  ) {}

  /** Does nothing if the socket is open. */
  connect(token: string): void {
    clearTimeout(this.timer);
    this.closeSocket ??= this.api.subscribeToEvents(token, {
      onReady: () => {
        this.failureCount = 0;
        this.requestSync();
      },
      onChanged: this.requestSync,
      onClose: () => {
        this.closeSocket = null;
        this.failureCount += 1;
        this.timer = setTimeout(
          this.requestSync,
          getBackoffDelayMs(this.failureCount, MAX_RECONNECT_DELAY_MS),
        );
      },
    });
  }

  disconnect(): void {
    clearTimeout(this.timer);
    this.closeSocket?.();
    this.closeSocket = null;
  }
}

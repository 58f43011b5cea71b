import {
  accountDeleted,
  selectAccount,
  sessionExpired,
  signedIn,
  signedOut,
  type LocalRecordPolicy,
  type User,
} from 'data/account/slice';
import type {AppStore} from 'data/store';
import {selectHasRecords} from 'data/sync/selectors';
import {discardLocalRecords, resetSyncProgress} from 'data/sync/thunks';
import {ApiError} from '../api/ApiError';
import type {ApiClient, ImportResponse, VerifyResponse} from '../api/types';
import type {AppServices, PickedFile} from '../types';
import {readToken, writeToken} from './credentials';
import {SyncSession} from './SyncSession';

export const MAX_IMPORT_MEGABYTES = 50;

/** An event that the player must be told about. */
export type SyncNotice = 'recordRejected' | 'sessionExpired';
type NoticeListener = (notice: SyncNotice) => void;

interface SyncClientOptions extends Pick<
  AppServices,
  'connectivity' | 'crashReporter' | 'tokenStorage'
> {
  api: ApiClient;
  store: AppStore;
}

/** The account operations. It runs a `SyncSession` while the player is signed in. */
export class SyncClient {
  readonly requestCode: ApiClient['requestCode'];
  /** Returns a grant for `signIn` or `revokeGrant`. It does not sign in. */
  readonly verifyCode: ApiClient['verifyCode'];
  private session: SyncSession | null = null;
  private onNotice?: NoticeListener;

  constructor(private readonly options: SyncClientOptions) {
    this.requestCode = options.api.requestCode;
    this.verifyCode = options.api.verifyCode;
  }

  /** Resumes the stored session. The store must be loaded. */
  start(onNotice: NoticeListener): void {
    this.onNotice = onNotice;
    const {user, session} = selectAccount(this.options.store.getState());
    if (user !== null && session === 'signedIn') {
      this.startSession(user);
    } else {
      // iOS keeps the keychain across reinstalls.
      this.clearToken();
    }
  }

  stop(): void {
    this.session?.stop();
    this.session = null;
  }

  setForeground(isForeground: boolean): void {
    this.session?.setForeground(isForeground);
  }

  async syncNow(): Promise<void> {
    await this.session?.syncNow();
  }

  /** Returns true if `signIn` as `user` needs the player's choice of policy. */
  hasOtherAccountRecords(user: User): boolean {
    const state = this.options.store.getState();
    const owner = selectAccount(state).user;
    return owner !== null && owner.id !== user.id && selectHasRecords(state);
  }

  /** `policy` applies only if this device's records belong to another account. */
  async signIn(
    {token, user}: VerifyResponse,
    policy: LocalRecordPolicy,
  ): Promise<void> {
    const {store, tokenStorage} = this.options;
    this.stop();
    await writeToken(tokenStorage, user.id, token);
    const owner = selectAccount(store.getState()).user;
    if (owner?.id !== user.id) {
      const isReplacing = owner !== null && policy === 'replace';
      store.dispatch(isReplacing ? discardLocalRecords() : resetSyncProgress());
    }
    store.dispatch(signedIn({id: user.id, email: user.email}));
    this.startSession(user);
  }

  /** Without a connection the token stays valid, but no device holds it. */
  revokeGrant({token}: Pick<VerifyResponse, 'token'>): void {
    this.options.api.signOut({token}).catch(() => {});
  }

  /** Keeps the records and the queue, and works offline. */
  async signOut(): Promise<void> {
    const {store, tokenStorage} = this.options;
    const {user} = selectAccount(store.getState());
    this.stop();
    store.dispatch(signedOut());
    const token = user && (await readToken(tokenStorage, user.id));
    if (token !== null) {
      this.revokeGrant({token});
    }
    await this.clearToken();
  }

  /** Resolves to the text of the export file, with this device's changes in it. */
  async exportAccount(): Promise<string> {
    const session = this.getSession();
    await session.syncOrThrow();
    return session.runAuthorizedRequest(({api, auth}) =>
      api.exportAccount(auth),
    );
  }

  async importAccount(file: PickedFile): Promise<ImportResponse> {
    if ((file.byteCount ?? 0) > MAX_IMPORT_MEGABYTES * 2 ** 20) {
      throw new ApiError(413, {code: 'payload_too_large'});
    }
    const session = this.getSession();
    // The server can restore a deleted record only after it has the tombstone.
    await session.syncOrThrow();
    const result = await session.runAuthorizedRequest(({api, auth}) =>
      api.importAccount(auth, file),
    );
    await session.syncNow();
    return result;
  }

  /** Deletes the server's copy. This device keeps its records, as if never signed in. */
  async deleteAccount(): Promise<void> {
    const {store} = this.options;
    await this.getSession().runAuthorizedRequest(({api, auth: {token}}) =>
      // No abort signal: the deletion itself revokes the token and ends the session.
      api.deleteAccount({token}),
    );
    this.stop();
    store.dispatch(accountDeleted());
    store.dispatch(resetSyncProgress());
    await this.clearToken();
  }

  private getSession(): SyncSession {
    if (this.session === null) {
      throw new ApiError(401, {code: 'unauthorized'});
    }
    return this.session;
  }

  private startSession(user: User): void {
    const {store, tokenStorage} = this.options;
    this.session = new SyncSession({
      ...this.options,
      readToken: () => readToken(tokenStorage, user.id),
      onRejection: () => this.onNotice?.('recordRejected'),
      onUnauthorized: () => {
        this.stop();
        store.dispatch(sessionExpired());
        this.clearToken();
        this.onNotice?.('sessionExpired');
      },
    });
    this.session.start();
  }

  /** A token that cannot be cleared now is cleared by the next `start`. */
  private clearToken(): Promise<void> {
    const {tokenStorage, crashReporter} = this.options;
    return tokenStorage
      .clearToken()
      .catch(error => crashReporter.captureError(error));
  }
}

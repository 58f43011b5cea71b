import type {PickedFile, Unsubscribe} from '../types';
import type {components} from './schema';

type Schemas = components['schemas'];

type CodeRequest = Schemas['CodeRequest'];
type CodeResponse = Schemas['CodeResponse'];
type VerifyRequest = Schemas['VerifyRequest'];
export type VerifyResponse = Schemas['VerifyResponse'];
export type SyncRecord = Schemas['SyncRecord'];
export type PushResponse = Schemas['PushResponse'];
export type PushResult = PushResponse['results'][number];
export type PullResponse = Schemas['PullResponse'];
export type ImportResponse = Schemas['ImportResponse'];
export type ErrorResponse = Schemas['ErrorResponse'];

export interface Authorization {
  token: string;
  /** Cancels the request. */
  signal?: AbortSignal;
}

export interface EventListener {
  /** The connection is authenticated. Changes before this are not announced. */
  onReady(): void;
  onChanged(): void;
  onClose(): void;
}

/** The server's routes. Each promise rejects with an `ApiError`. */
export interface ApiClient {
  requestCode(request: CodeRequest): Promise<CodeResponse>;
  verifyCode(request: VerifyRequest): Promise<VerifyResponse>;
  signOut(auth: Authorization): Promise<void>;
  push(auth: Authorization, records: SyncRecord[]): Promise<PushResponse>;
  pull(auth: Authorization, cursor: string | null): Promise<PullResponse>;
  /** `listener` is not called after the subscription is cancelled. */
  subscribeToEvents(token: string, listener: EventListener): Unsubscribe;
  /** Resolves to the text of the export file. */
  exportAccount(auth: Authorization): Promise<string>;
  importAccount(auth: Authorization, file: PickedFile): Promise<ImportResponse>;
  deleteAccount(auth: Authorization): Promise<void>;
}

import type {AppStore} from 'data/store';
import type {ApiClient, Authorization} from '../api/types';

/** What a transfer needs. Once `auth.signal` is aborted, it must not change the store. */
export interface Connection {
  api: ApiClient;
  auth: Required<Authorization>;
  store: AppStore;
}

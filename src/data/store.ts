import {
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {
  FLUSH,
  PERSIST,
  persistReducer,
  persistStore,
  REHYDRATE,
  type PersistConfig,
} from 'redux-persist';
import type {AppServices, Clock} from 'services/types';
import {MIGRATIONS, type Migration} from './persistence/migrations';
import {PersistStorage} from './persistence/PersistStorage';
import {restoreSlices} from './persistence/restoreSlices';
import {retryStorageRead} from './persistence/slice';
import {SnapshotStorage} from './persistence/SnapshotStorage';
import {recordsWritten} from './records/reducer';
import {persistedReducers, rootReducer} from './rootReducer';

export type RootState = ReturnType<typeof rootReducer>;

interface ThunkServices {
  clock: Clock;
}

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkServices,
  UnknownAction
>;
export type AppDispatch = ThunkDispatch<
  RootState,
  ThunkServices,
  UnknownAction
>;

export interface AppStore extends Store<RootState> {
  dispatch: AppDispatch;
  /** Resolves when the stored state is loaded, which may take retries. */
  waitUntilLoaded(): Promise<void>;
  /** Starts writing at once, and resolves when the current state is stored. */
  flush(): Promise<void>;
}

type StoreServices = Pick<AppServices, 'clock' | 'crashReporter' | 'storage'>;

/** Creates the store and starts loading its stored state. */
export function createAppStore(
  {clock, crashReporter, storage}: StoreServices,
  migrations: readonly Migration[] = MIGRATIONS,
): AppStore {
  const listeners = createListenerMiddleware();
  // The published types lack `deserialize`, which the library documents.
  const persistConfig: PersistConfig<RootState> & {deserialize: false} = {
    key: 'root',
    whitelist: Object.keys(persistedReducers),
    serialize: false,
    deserialize: false,
    // After a timeout, redux-persist would store the initial state.
    timeout: 0,
    stateReconciler: (stored, _original, reduced) =>
      restoreSlices(stored, reduced),
    storage: new PersistStorage({
      snapshotStorage: new SnapshotStorage(storage, migrations),
      crashReporter,
      dispatch: action => store.dispatch(action),
      waitForReadRetry: () =>
        new Promise(resolve => {
          listeners.startListening({
            actionCreator: retryStorageRead,
            effect: (_action, listener) => {
              listener.unsubscribe();
              resolve();
            },
          });
        }),
    }),
  };
  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {clock}},
        // The development checks would traverse every record on every action.
        immutableCheck: {ignoredPaths: ['records']},
        serializableCheck: {
          ignoredPaths: ['records'],
          ignoredActions: [FLUSH, PERSIST, REHYDRATE, recordsWritten.type],
        },
      }).prepend(listeners.middleware),
  });
  const persistor = persistStore(store);
  const loading = new Promise<void>(resolve => {
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
  });
  return {
    ...(store as unknown as Omit<AppStore, 'waitUntilLoaded' | 'flush'>),
    waitUntilLoaded: () => loading,
    flush: async () => {
      await persistor.flush();
    },
  };
}

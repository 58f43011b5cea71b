import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {REHYDRATE} from 'redux-persist';

/** `newerFormat` is a failed read of data that a later release wrote. */
type ReadFailure = 'readFailed' | 'newerFormat';

/** The app is usable in `ready` and in `writeFailed`, which retries by itself. */
type StorageStatus = 'loading' | ReadFailure | 'ready' | 'writeFailed';

interface StorageState {
  isLoaded: boolean;
  readFailure: ReadFailure | null;
  isWriteFailing: boolean;
}

const initialState: StorageState = {
  isLoaded: false,
  readFailure: null,
  isWriteFailing: false,
};

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    readFailed(state, action: PayloadAction<ReadFailure>) {
      state.readFailure = action.payload;
    },
    retryStorageRead(state) {
      state.readFailure = null;
    },
    writeFailed(state) {
      state.isWriteFailing = true;
    },
    writeRecovered(state) {
      state.isWriteFailing = false;
    },
  },
  extraReducers: builder => {
    builder.addCase(REHYDRATE, state => {
      state.isLoaded = true;
    });
  },
  selectors: {
    selectStorageStatus(state): StorageStatus {
      if (!state.isLoaded) {
        return state.readFailure ?? 'loading';
      }
      return state.isWriteFailing ? 'writeFailed' : 'ready';
    },
  },
});

export const {readFailed, retryStorageRead, writeFailed, writeRecovered} =
  storageSlice.actions;
export const {selectStorageStatus} = storageSlice.selectors;

import {combineReducers} from '@reduxjs/toolkit';
import {storageSlice} from './persistence/slice';
import {recordsReducer} from './records/reducer';
import {settingsSlice} from './settings/slice';

/** Each key is part of the stored format: renaming one needs a migration. */
export const persistedReducers = {
  records: recordsReducer,
  settings: settingsSlice.reducer,
};

const transientReducers = {
  storage: storageSlice.reducer,
};

export const rootReducer = combineReducers({
  ...persistedReducers,
  ...transientReducers,
});

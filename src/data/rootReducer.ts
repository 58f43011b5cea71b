import {combineReducers} from '@reduxjs/toolkit';
import {accountSlice} from './account/slice';
import {liveGameSlice} from './liveGame/slice';
import {drillsSlice} from './drills/slice';
import {editorSlice} from './editor/slice';
import {storageSlice} from './persistence/slice';
import {recordsReducer} from './records/reducer';
import {settingsSlice} from './settings/slice';
import {syncSlice} from './sync/slice';

/** Each key is part of the stored format: renaming one needs a migration. */
export const persistedReducers = {
  account: accountSlice.reducer,
  liveGame: liveGameSlice.reducer,
  drills: drillsSlice.reducer,
  editor: editorSlice.reducer,
  records: recordsReducer,
  settings: settingsSlice.reducer,
};

const transientReducers = {
  storage: storageSlice.reducer,
  sync: syncSlice.reducer,
};

export const rootReducer = combineReducers({
  ...persistedReducers,
  ...transientReducers,
});

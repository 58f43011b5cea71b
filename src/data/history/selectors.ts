import {createSelector} from '@reduxjs/toolkit';
import {listHistoryEntries} from 'domain/history/entries';
import {selectEntities} from '../records/selectors';
import type {RootState} from '../store';

export const selectHistoryEntries = createSelector(
  [
    (state: RootState) => selectEntities(state, 'game'),
    (state: RootState) => selectEntities(state, 'position'),
  ],
  listHistoryEntries,
);

import {createSelector} from '@reduxjs/toolkit';
import {computeStreak, resolvePuzzleDate} from 'domain/daily/streak';
import {selectEntities} from '../records/selectors';
import type {RootState} from '../store';

export const selectEntryDates = createSelector(
  [(state: RootState) => selectEntities(state, 'dailyEntry')],
  entries => entries.map(entry => entry.date),
);

/** `today` is the clock's UTC date, as `yyyy-mm-dd`. */
function selectToday(_state: RootState, today: string): string {
  return today;
}

export const selectPuzzleDate = createSelector(
  [selectEntryDates, selectToday],
  resolvePuzzleDate,
);

export const selectStreak = createSelector(
  [selectEntryDates, selectToday],
  computeStreak,
);

import {createEntry} from 'domain/daily/answer';
import {getUtcDate} from 'domain/daily/utcDate';
import type {RecordData} from 'domain/records/schemas';
import type {Aim} from 'domain/systems/types';
import {selectEntityById} from '../records/selectors';
import {deleteRecord, saveRecord} from '../records/thunks';
import type {AppThunk} from '../store';
import {selectEntryDates, selectPuzzleDate, selectStreak} from './selectors';

/**
 * Saves the entry for the puzzle of `date` and a snapshot of the streak. Returns
 * null, and saves nothing, if that puzzle is not current or already has an entry.
 */
export function submitDailyAnswer(
  date: string,
  aim: Aim,
): AppThunk<RecordData<'dailyEntry'> | null> {
  return (dispatch, getState, {clock}) => {
    if (
      date !== selectPuzzleDate(getState(), getUtcDate(clock.getNow())) ||
      selectEntityById(getState(), 'dailyEntry', date)
    ) {
      return null;
    }
    const entry = createEntry(date, aim);
    dispatch(saveRecord('dailyEntry', entry));
    const {current, best, freezes} = selectStreak(getState(), date);
    dispatch(saveRecord('streak', {current, best, freezes, lastDate: date}));
    return entry;
  };
}

/** Deletes the entries that were made while the clock was ahead of `today`. */
export function deleteFutureEntries(today: string): AppThunk {
  return (dispatch, getState) => {
    selectEntryDates(getState())
      .filter(date => date > today)
      .forEach(date => dispatch(deleteRecord('dailyEntry', date)));
  };
}

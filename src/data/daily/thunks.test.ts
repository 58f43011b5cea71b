import {getPuzzle} from 'domain/daily/puzzle';
import {BASE_ORIENTATION} from 'domain/table/orientation';
import {createTestStore} from 'testing/testStore';
import {selectEntities} from '../records/selectors';
import {selectEntryDates, selectPuzzleDate} from './selectors';
import {deleteFutureEntries, submitDailyAnswer} from './thunks';

const WRONG_AIM = {
  systemId: 'crossTable',
  orientation: BASE_ORIENTATION,
  rail: 'N',
  value: 0.1,
};

async function createPlayer() {
  let now = new Date(0);
  const store = await createTestStore({clock: {getNow: () => now}});
  return {
    store,
    submitAnswer(today, {date = today, aim = getPuzzle(date).answers[0]} = {}) {
      now = new Date(`${today}T23:59:59.999Z`);
      return store.dispatch(submitDailyAnswer(date, aim));
    },
  };
}

test('a second submission on one day changes nothing', async () => {
  const {store, submitAnswer} = await createPlayer();
  submitAnswer('2027-03-01', {aim: WRONG_AIM});
  expect(submitAnswer('2027-03-01')).toBeNull();
  expect(selectEntities(store.getState(), 'dailyEntry')).toMatchObject([
    {correct: false},
  ]);
});

test('a wrong answer extends the stored streak', async () => {
  const {store, submitAnswer} = await createPlayer();
  submitAnswer('2027-03-01');
  submitAnswer('2027-03-02', {aim: WRONG_AIM});
  expect(selectEntities(store.getState(), 'streak')).toMatchObject([
    {current: 2, best: 2, freezes: 1, lastDate: '2027-03-02'},
  ]);
});

test('a clock set back to a missed day allows no entry', async () => {
  const {submitAnswer} = await createPlayer();
  submitAnswer('2027-03-01');
  submitAnswer('2027-03-03');
  expect(submitAnswer('2027-03-02')).toBeNull();
});

test('an answer to the previous day’s puzzle is refused after midnight', async () => {
  const {submitAnswer} = await createPlayer();
  expect(submitAnswer('2027-03-02', {date: '2027-03-01'})).toBeNull();
});

test('deleting the entries of a clock that was ahead reopens today', async () => {
  const {store, submitAnswer} = await createPlayer();
  submitAnswer('2027-03-01');
  submitAnswer('2031-01-01');
  store.dispatch(deleteFutureEntries('2027-03-02'));
  expect(selectEntryDates(store.getState())).toEqual(['2027-03-01']);
  expect(selectPuzzleDate(store.getState(), '2027-03-02')).toBe('2027-03-02');
});

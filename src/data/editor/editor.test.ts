import {STANDARD_TABLE} from 'domain/calibration/resolveTable';
import {createTestStore} from 'testing/testStore';
import {selectEntities} from '../records/selectors';
import {
  selectActiveTable,
  selectEditorBallColors,
  selectEditorBalls,
  selectSolveRequest,
} from './selectors';
import {loadPosition, placeBalls, swapBallOrder, updateSetup} from './slice';
import {logAttempt, saveEditorPosition} from './thunks';

const BALLS = [
  {x: 0.5, y: 0.5},
  {x: 1, y: 0.25},
  {x: 2, y: 1},
] as const;

let store;
const listPositions = () => selectEntities(store.getState(), 'position');

beforeEach(async () => {
  store = await createTestStore();
});

test('swapping the ball order leaves each colour where it is', () => {
  const getPointsByColor = () =>
    Object.fromEntries(
      selectEditorBallColors(store.getState()).map((color, index) => [
        color,
        selectEditorBalls(store.getState())[index],
      ]),
    );
  const expected = getPointsByColor();
  store.dispatch(swapBallOrder());
  expect(getPointsByColor()).toEqual(expected);
});

test('saving the same balls twice updates one position', () => {
  store.dispatch(saveEditorPosition('first note', null));
  store.dispatch(saveEditorPosition('second note', null));
  expect(listPositions().map(({note}) => note)).toEqual(['second note']);
});

test('saving after a ball moved adds a position', () => {
  store.dispatch(saveEditorPosition('', null));
  store.dispatch(placeBalls(BALLS));
  store.dispatch(saveEditorPosition('', null));
  expect(listPositions()).toHaveLength(2);
});

test('a saved position reopens with the same request', () => {
  store.dispatch(updateSetup({speedLevel: 3, systemId: 'plus'}));
  const expected = selectSolveRequest(store.getState());
  store.dispatch(saveEditorPosition('', 'plus'));
  store.dispatch(placeBalls(BALLS));
  store.dispatch(updateSetup({speedLevel: null, systemId: null}));
  store.dispatch(loadPosition(listPositions()[0]));
  expect(selectSolveRequest(store.getState())).toEqual(expected);
});

test('an attempt links to the saved position', () => {
  store.dispatch(saveEditorPosition('', null));
  store.dispatch(logAttempt('corner5', 'short'));
  expect(selectEntities(store.getState(), 'attempt')).toMatchObject([
    {positionId: listPositions()[0].id, made: false, missType: 'short'},
  ]);
});

test('a missing table profile resolves to the standard table', () => {
  store.dispatch(updateSetup({tableProfileId: 'deleted-profile'}));
  expect(selectActiveTable(store.getState())).toBe(STANDARD_TABLE);
});

import {createTestStore} from 'testing/testStore';
import {selectActiveProfile} from '../editor/selectors';
import {STANDARD_PROFILE_ID, updateSetup} from '../editor/slice';
import {selectSortedProfiles} from './selectors';
import {createProfile, updateActiveProfile} from './thunks';

const CHANGES = {offsets: {corner5: 0.5}};

test('changing the standard table creates and chooses a copy', async () => {
  const store = await createTestStore();
  store.dispatch(updateActiveProfile(CHANGES, 'My table'));
  expect(selectActiveProfile(store.getState())).toMatchObject({
    name: 'My table',
    clothSpeed: 3,
    ...CHANGES,
  });
});

test('a second copy gets a distinct name', async () => {
  const store = await createTestStore();
  store.dispatch(updateActiveProfile(CHANGES, 'My table'));
  store.dispatch(updateSetup({tableProfileId: STANDARD_PROFILE_ID}));
  expect(store.dispatch(updateActiveProfile(CHANGES, 'My table'))).toBe(
    'My table 2',
  );
});

test('changing a profile keeps its other fields and makes no copy', async () => {
  const store = await createTestStore();
  store.dispatch(createProfile('Club', {clothSpeed: 5}));
  store.dispatch(updateActiveProfile(CHANGES, 'My table'));
  expect(selectSortedProfiles(store.getState())).toMatchObject([
    {name: 'Club', clothSpeed: 5, ...CHANGES},
  ]);
});

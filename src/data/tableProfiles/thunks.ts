import {selectActiveProfile} from '../editor/selectors';
import {updateSetup} from '../editor/slice';
import {saveRecord} from '../records/thunks';
import type {AppThunk} from '../store';
import {
  selectUnusedName,
  STANDARD_PROFILE_VALUES,
  type ProfileValues,
} from './selectors';

/** Saves a copy of the standard table with `changes`, and chooses it. */
export function createProfile(
  name: string,
  changes: Partial<ProfileValues>,
): AppThunk {
  return dispatch => {
    const tableProfileId = dispatch(
      saveRecord('tableProfile', {
        ...STANDARD_PROFILE_VALUES,
        ...changes,
        name,
      }),
    );
    dispatch(updateSetup({tableProfileId}));
  };
}

/**
 * Applies `changes` to the chosen profile and returns its name. The standard
 * table is read-only, so it is copied to a profile named after `copyName`.
 */
export function updateActiveProfile(
  changes: Partial<ProfileValues>,
  copyName: string,
): AppThunk<string> {
  return (dispatch, getState) => {
    const profile = selectActiveProfile(getState());
    if (profile) {
      dispatch(saveRecord('tableProfile', {...profile, ...changes}));
      return profile.name;
    }
    const name = selectUnusedName(getState(), copyName);
    dispatch(createProfile(name, changes));
    return name;
  };
}

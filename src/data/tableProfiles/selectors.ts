import {createSelector} from '@reduxjs/toolkit';
import {STANDARD_SETTINGS} from 'domain/calibration/resolveTable';
import type {RecordData} from 'domain/records/schemas';
import {selectActiveProfile} from '../editor/selectors';
import {selectEntities} from '../records/selectors';
import type {RootState} from '../store';

export type ProfileValues = Omit<RecordData<'tableProfile'>, 'name'>;

/** The standard table, from which every new profile starts. */
export const STANDARD_PROFILE_VALUES: ProfileValues = {
  ...STANDARD_SETTINGS,
  cornerPoints: null,
};

export const selectSortedProfiles = createSelector(
  [(state: RootState) => selectEntities(state, 'tableProfile')],
  profiles =>
    [...profiles].sort((first, second) =>
      first.name.localeCompare(second.name),
    ),
);

export function selectActiveProfileValues(state: RootState): ProfileValues {
  return selectActiveProfile(state) ?? STANDARD_PROFILE_VALUES;
}

/** Returns `baseName`, with a number if a profile already has that name. */
export function selectUnusedName(state: RootState, baseName: string): string {
  const names = selectSortedProfiles(state).map(({name}) => name);
  let name = baseName;
  for (let number = 2; names.includes(name); number++) {
    name = `${baseName} ${number}`;
  }
  return name;
}

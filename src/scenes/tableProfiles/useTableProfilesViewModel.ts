import {selectActiveProfile, selectActiveTable} from 'data/editor/selectors';
import {updateSetup} from 'data/editor/slice';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {saveRecord} from 'data/records/thunks';
import {selectSortedProfiles} from 'data/tableProfiles/selectors';
import type {ResolvedTable} from 'domain/calibration/resolveTable';
import type {TableProfile} from 'domain/records/schemas';

interface TableProfilesViewModel {
  profiles: readonly TableProfile[];
  /** Undefined for the standard table. */
  activeProfile: TableProfile | undefined;
  table: ResolvedTable;
  chooseProfile(tableProfileId: string): void;
  clearCalibration(): void;
}

export function useTableProfilesViewModel(): TableProfilesViewModel {
  const dispatch = useAppDispatch();
  const activeProfile = useAppSelector(selectActiveProfile);
  return {
    profiles: useAppSelector(selectSortedProfiles),
    activeProfile,
    table: useAppSelector(selectActiveTable),
    chooseProfile: tableProfileId => dispatch(updateSetup({tableProfileId})),
    clearCalibration() {
      if (activeProfile) {
        dispatch(
          saveRecord('tableProfile', {
            ...activeProfile,
            observedArrivals: null,
          }),
        );
      }
    },
  };
}

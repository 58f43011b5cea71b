import {useRef} from 'react';
import {showToast} from 'components/Toast';
import {useAppDispatch} from 'data/hooks';
import type {ProfileValues} from 'data/tableProfiles/selectors';
import {updateActiveProfile} from 'data/tableProfiles/thunks';
import {useTranslation} from 'i18n/useTranslation';
import {useAppNavigation} from 'navigation/routes';

/** Returns a function that saves changes to the chosen table, once, and leaves the screen. */
export function useActiveProfileSave(): (
  changes: Partial<ProfileValues>,
) => void {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const hasSaved = useRef(false);
  return changes => {
    if (hasSaved.current) {
      return;
    }
    hasSaved.current = true;
    const name = dispatch(updateActiveProfile(changes, t('tables.copyName')));
    navigation.pop();
    showToast('success', t('tables.saved', {name}));
  };
}

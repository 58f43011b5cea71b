import type {ValidationErrors} from 'final-form';
import {useState} from 'react';
import type {Deletion} from 'components/FormScreen';
import {showToast} from 'components/Toast';
import {STANDARD_PROFILE_ID} from 'data/editor/slice';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {selectEntityById} from 'data/records/selectors';
import {deleteRecord, saveRecord} from 'data/records/thunks';
import {
  selectUnusedName,
  STANDARD_PROFILE_VALUES,
} from 'data/tableProfiles/selectors';
import {createProfile} from 'data/tableProfiles/thunks';
import {LIMITS} from 'domain/records/limits';
import {useTranslation} from 'i18n/useTranslation';
import {useValidators} from 'i18n/useValidators';
import {useAppNavigation, type StackParams} from 'navigation/routes';

interface FormValues {
  name?: string;
  clothSpeed: number;
  cushionResponse: number;
}

interface TableProfileFormViewModel {
  initialValues: FormValues;
  isStandardCopy: boolean;
  /** Undefined for a new profile. */
  deletion: Deletion | undefined;
  validateProfile(values: FormValues): ValidationErrors;
  saveProfile(values: FormValues): void;
}

export function useTableProfileFormViewModel(
  params: StackParams['TableProfileForm'],
): TableProfileFormViewModel {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {validateText} = useValidators();
  const isStandardCopy = params?.profileId === STANDARD_PROFILE_ID;
  const copyName = useAppSelector(state =>
    selectUnusedName(state, t('tables.copyName')),
  );
  const storedProfile = useAppSelector(
    state =>
      params && selectEntityById(state, 'tableProfile', params.profileId),
  );
  // A sync during the edit must not reset the fields.
  const [profile] = useState(storedProfile);
  const [initialValues] = useState((): FormValues => {
    const {clothSpeed, cushionResponse} = profile ?? STANDARD_PROFILE_VALUES;
    return {
      name: isStandardCopy ? copyName : profile?.name,
      clothSpeed,
      cushionResponse,
    };
  });

  return {
    initialValues,
    isStandardCopy,
    deletion: profile && {
      label: t('tables.form.delete'),
      title: t('tables.form.deleteTitle'),
      message: t('tables.form.deleteMessage'),
      onConfirm() {
        dispatch(deleteRecord('tableProfile', profile.id));
        navigation.pop();
        showToast('success', t('tables.form.deleted'));
      },
    },
    validateProfile: ({name}) => ({
      name: validateText(name, {
        maxLength: LIMITS.maxNameLength,
        isRequired: true,
      }),
    }),
    saveProfile({name: typedName = '', ...levels}) {
      const name = typedName.trim();
      if (profile) {
        dispatch(
          saveRecord('tableProfile', {
            ...(storedProfile ?? profile),
            ...levels,
            name,
          }),
        );
      } else {
        dispatch(createProfile(name, levels));
      }
      navigation.pop();
      showToast('success', t('tables.saved', {name}));
    },
  };
}

import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {OptionSheet} from 'components/OptionSheet';
import {selectActiveProfile} from 'data/editor/selectors';
import {STANDARD_PROFILE_ID, updateSetup} from 'data/editor/slice';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {selectSortedProfiles} from 'data/tableProfiles/selectors';
import {useTranslation} from 'i18n/useTranslation';
import {useAppNavigation} from 'navigation/routes';

export function ProfileSheet({onDismiss}: {onDismiss(): void}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const activeProfile = useAppSelector(selectActiveProfile);
  const profiles = useAppSelector(selectSortedProfiles);
  return (
    <OptionSheet
      title={t('solve.table')}
      options={[
        {value: STANDARD_PROFILE_ID, label: t('shot.standardTable')},
        ...profiles.map(({id, name}) => ({value: id, label: name})),
      ]}
      value={activeProfile?.id ?? STANDARD_PROFILE_ID}
      onChange={tableProfileId => dispatch(updateSetup({tableProfileId}))}
      onDismiss={onDismiss}
      footer={
        <Button
          variant="secondary"
          icon="tune-variant"
          label={t('tables.title')}
          onPress={() => {
            onDismiss();
            navigation.navigate('TableProfiles');
          }}
        />
      }
    />
  );
}

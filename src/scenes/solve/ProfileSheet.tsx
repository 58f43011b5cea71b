import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from 'components/Button';
import {OptionSheet} from 'components/OptionSheet';
import {selectActiveProfile} from 'data/editor/selectors';
import {STANDARD_PROFILE_ID, updateSetup} from 'data/editor/slice';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {selectEntities} from 'data/records/selectors';
import {useAppNavigation} from 'navigation/routes';

export function ProfileSheet({onDismiss}: {onDismiss(): void}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const activeProfile = useAppSelector(selectActiveProfile);
  const profiles = useAppSelector(state =>
    selectEntities(state, 'tableProfile'),
  );
  return (
    <OptionSheet
      title={t('solve.table')}
      options={[
        {value: STANDARD_PROFILE_ID, label: t('shot.standardTable')},
        ...profiles
          .map(({id, name}) => ({value: id, label: name}))
          .sort((a, b) => a.label.localeCompare(b.label)),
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

import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {Screen} from 'components/Screen';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {STANDARD_PROFILE_ID} from 'data/editor/slice';
import {useTranslation} from 'i18n/useTranslation';
import {useAppNavigation} from 'navigation/routes';
import {CalibrationCard} from './CalibrationCard';
import {OffsetsCard} from './OffsetsCard';
import {ProfileRow} from './ProfileRow';
import {useTableProfilesViewModel} from './useTableProfilesViewModel';

export function TableProfilesScene(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const model = useTableProfilesViewModel();
  const {activeProfile} = model;
  const standardRow = {
    id: STANDARD_PROFILE_ID,
    name: t('shot.standardTable'),
    description: t('tables.standardDescription'),
  };
  const profileRows = model.profiles.map(({id, name, observedArrivals}) => ({
    id,
    name,
    description: t(
      observedArrivals ? 'tables.calibrated' : 'tables.notCalibrated',
    ),
  }));
  return (
    <Screen title={t('tables.title')} leading="back">
      <Text tone="secondary">{t('tables.intro')}</Text>
      <Stack gap="xs" role="radiogroup" aria-label={t('tables.title')}>
        {[standardRow, ...profileRows].map(({id, name, description}) => (
          <ProfileRow
            key={id}
            name={name}
            description={description}
            isChosen={id === (activeProfile?.id ?? STANDARD_PROFILE_ID)}
            onChoose={() => model.chooseProfile(id)}
            onEdit={() =>
              navigation.navigate('TableProfileForm', {profileId: id})
            }
          />
        ))}
      </Stack>
      <Button
        variant="secondary"
        icon="plus"
        label={t('tables.add')}
        onPress={() => navigation.navigate('TableProfileForm')}
      />
      <CalibrationCard
        isCalibrated={Boolean(activeProfile?.observedArrivals)}
        onClear={model.clearCalibration}
      />
      <OffsetsCard
        table={model.table}
        manualOffsets={activeProfile?.offsets ?? {}}
      />
    </Screen>
  );
}

import {useMemo, useState, type ReactElement} from 'react';
import {useField} from 'react-final-form';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useAppSelector} from 'data/hooks';
import {selectEntities} from 'data/records/selectors';
import {findDrill} from 'domain/drills/catalogue';
import {listRecentDrillIds} from 'domain/progress/recentDrills';
import {useTranslation} from 'i18n/useTranslation';
import {DrillCheckbox} from './DrillCheckbox';
import {DrillPickerSheet} from './DrillPickerSheet';

const SUGGESTION_COUNT = 5;

/** Offers the drills practised just before `gameDate`, and all others in a sheet. */
export function LinkedDrillsField({
  gameDate,
}: {
  gameDate: string;
}): ReactElement {
  const {t} = useTranslation();
  const {input} = useField<string[]>('linkedDrillIds', {
    subscription: {value: true},
  });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const results = useAppSelector(state => selectEntities(state, 'drillResult'));
  const recentIds = useMemo(
    () => listRecentDrillIds(results, gameDate).slice(0, SUGGESTION_COUNT),
    [results, gameDate],
  );
  const selectedIds = input.value;
  const drills = [...new Set([...recentIds, ...selectedIds])].flatMap(
    drillId => findDrill(drillId) ?? [],
  );

  function toggleDrill(drillId: string): void {
    input.onChange(
      selectedIds.includes(drillId)
        ? selectedIds.filter(id => id !== drillId)
        : [...selectedIds, drillId],
    );
  }

  return (
    <Card title={t('games.form.linkedDrills')}>
      <Text tone="secondary">{t('games.form.linkedDrillsHint')}</Text>
      {drills.length > 0 && (
        <Stack gap="none">
          {drills.map(drill => (
            <DrillCheckbox
              key={drill.id}
              drill={drill}
              description={t(`common.systems.${drill.systemId}`)}
              isChecked={selectedIds.includes(drill.id)}
              onToggle={toggleDrill}
            />
          ))}
        </Stack>
      )}
      <Button
        variant="secondary"
        icon="link-variant-plus"
        label={t('games.form.chooseDrills')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DrillPickerSheet
          selectedIds={selectedIds}
          onToggle={toggleDrill}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

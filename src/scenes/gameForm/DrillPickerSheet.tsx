import {useState, type ReactElement} from 'react';
import {Button} from 'components/Button';
import {Chip} from 'components/Chip';
import {Sheet} from 'components/Sheet';
import {Row, Stack} from 'components/Stack';
import {listSystemDrills} from 'domain/drills/catalogue';
import {SYSTEM_IDS, type SystemId} from 'domain/systems/systemIds';
import {useTranslation} from 'i18n/useTranslation';
import {DrillCheckbox} from './DrillCheckbox';

interface Props {
  selectedIds: string[];
  onToggle(drillId: string): void;
  onDismiss(): void;
}

export function DrillPickerSheet({
  selectedIds,
  onToggle,
  onDismiss,
}: Props): ReactElement {
  const {t} = useTranslation();
  const [systemId, setSystemId] = useState<SystemId>(SYSTEM_IDS[0]);
  return (
    <Sheet
      title={t('games.form.chooseDrills')}
      onDismiss={onDismiss}
      footer={<Button label={t('common.done')} onPress={onDismiss} />}>
      <Row isWrapping role="radiogroup" aria-label={t('common.system')}>
        {SYSTEM_IDS.map(id => (
          <Chip
            key={id}
            label={t(`common.systems.${id}`)}
            isSelected={id === systemId}
            onPress={() => setSystemId(id)}
          />
        ))}
      </Row>
      <Stack gap="none">
        {listSystemDrills(systemId).map(drill => (
          <DrillCheckbox
            key={drill.id}
            drill={drill}
            isChecked={selectedIds.includes(drill.id)}
            onToggle={onToggle}
          />
        ))}
      </Stack>
    </Sheet>
  );
}

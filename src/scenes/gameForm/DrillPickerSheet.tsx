import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from 'components/Button';
import {Sheet} from 'components/Sheet';
import {Stack} from 'components/Stack';
import {SystemChips} from 'components/SystemChips';
import {listSystemDrills} from 'domain/drills/catalogue';
import {SYSTEM_IDS, type SystemId} from 'domain/systems/systemIds';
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
      <SystemChips
        accessibilityLabel={t('progress.goalForm.system')}
        value={systemId}
        onChange={setSystemId}
      />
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

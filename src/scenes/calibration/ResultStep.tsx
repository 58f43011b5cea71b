import {useMemo, type ReactElement} from 'react';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {OffsetValue} from 'components/OffsetValue';
import {Screen} from 'components/Screen';
import {Row, Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {getTotalOffset} from 'domain/calibration/profileEdits';
import {
  resolveTable,
  type TableSettings,
} from 'domain/calibration/resolveTable';
import {SYSTEM_IDS} from 'domain/systems/systemIds';
import {useFormatter} from 'i18n/useFormatter';
import {useSystemText} from 'i18n/useSystemText';
import {useTranslation} from 'i18n/useTranslation';
import {ArrivalList} from './ArrivalList';
import {classifyDifference} from './useArrivalText';
import type {CalibrationViewModel} from './useCalibrationViewModel';

interface Props {
  settings: TableSettings;
  model: CalibrationViewModel;
}

export function ResultStep({settings, model}: Props): ReactElement {
  const {t} = useTranslation();
  const {notation} = useFormatter();
  const {formatOffset} = useSystemText();
  const table = useMemo(() => resolveTable(settings), [settings]);
  const corner5Offset = getTotalOffset(table, 'corner5');
  return (
    <Screen
      title={t('tables.calibration.title')}
      leading="close"
      footer={
        <Button
          label={t('tables.calibration.save')}
          onPress={() => model.saveCalibration(settings)}
        />
      }>
      <Card variant="accent">
        <Stack gap="none" align="center">
          <Text variant="title" role="heading" align="center">
            {t(
              `tables.calibration.verdicts.${classifyDifference(corner5Offset)}`,
            )}
          </Text>
          <Text variant="display" tone="gold">
            {formatOffset('corner5', corner5Offset)}
          </Text>
          <Text tone="secondary">{t('common.systems.corner5')}</Text>
        </Stack>
      </Card>
      <Card title={t('tables.offsets.title')}>
        <Text tone="secondary">
          {t(`tables.offsets.description.${notation}`)}
        </Text>
        <Stack gap="xxs">
          {SYSTEM_IDS.map(systemId => (
            <Row key={systemId} accessible isWrapping justify="space-between">
              <Stack gap="none">
                <Text variant="label">{t(`common.systems.${systemId}`)}</Text>
                {settings.offsets[systemId] !== undefined && (
                  <Text tone="secondary">{t('tables.offsets.setByHand')}</Text>
                )}
              </Stack>
              <OffsetValue
                systemId={systemId}
                offset={getTotalOffset(table, systemId)}
              />
            </Row>
          ))}
        </Stack>
        <Text tone="secondary">{t('tables.calibration.resultNote')}</Text>
      </Card>
      <ArrivalList model={model} />
    </Screen>
  );
}

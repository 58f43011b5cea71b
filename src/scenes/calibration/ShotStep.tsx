import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {IconButton} from 'components/IconButton';
import {Screen} from 'components/Screen';
import {Slider} from 'components/Slider';
import {Row, Stack} from 'components/Stack';
import {SpeedTile, TipTile} from 'components/StrokeTiles';
import {Text} from 'components/Text';
import {GUIDED_SHOTS} from 'domain/calibration/guidedShots';
import {ARRIVAL_RANGE} from 'domain/calibration/markedArrival';
import {STANDARD_TABLE} from 'domain/calibration/resolveTable';
import {FORMULA_STEP} from 'domain/systems/aim';
import {CORNER5} from 'domain/systems/corner5';
import {useTranslation} from 'i18n/useTranslation';
import {GuidedShotDiagram} from './GuidedShotDiagram';
import {useArrivalText} from './useArrivalText';
import type {CalibrationViewModel} from './useCalibrationViewModel';

interface Props {
  shotIndex: number;
  model: CalibrationViewModel;
}

export function ShotStep({shotIndex, model}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatLine, formatArrival} = useArrivalText();
  const arrival = model.arrivals[shotIndex];
  const markArrival = (value: number): void =>
    model.markArrival(shotIndex, value);
  const isFinalShot =
    shotIndex === GUIDED_SHOTS.length - 1 || model.isRepeating;
  return (
    <Screen
      title={t('tables.calibration.shotTitle', {
        number: shotIndex + 1,
        total: GUIDED_SHOTS.length,
      })}
      leading="close"
      footer={
        <Row>
          {shotIndex > 0 && (
            <IconButton
              variant="outlined"
              icon="chevron-left"
              accessibilityLabel={t('tables.calibration.previous')}
              onPress={() => model.openShot(shotIndex - 1)}
            />
          )}
          <Button
            isFlexible
            label={t(`tables.calibration.${isFinalShot ? 'finish' : 'next'}`)}
            onPress={
              isFinalShot
                ? model.evaluateShots
                : () => model.openShot(shotIndex + 1)
            }
          />
        </Row>
      }>
      <Stack gap="none">
        <Text variant="heading" role="heading">
          {formatLine(shotIndex)}
        </Text>
        <Text tone="secondary">{t('tables.calibration.instruction')}</Text>
      </Stack>
      <GuidedShotDiagram
        shotIndex={shotIndex}
        arrival={arrival}
        onMark={markArrival}
      />
      <Card variant="accent">
        <Slider
          label={t('tables.calibration.arrival')}
          valueText={formatArrival(shotIndex, arrival)}
          value={arrival}
          {...ARRIVAL_RANGE}
          step={FORMULA_STEP}
          onChange={markArrival}
        />
      </Card>
      <Row align="stretch">
        <Stack isFlexible>
          <TipTile tip={CORNER5.standardSetting} />
        </Stack>
        <Stack isFlexible>
          <SpeedTile
            speedLevel={CORNER5.standardSetting.speedLevel}
            table={STANDARD_TABLE}
          />
        </Stack>
      </Row>
    </Screen>
  );
}

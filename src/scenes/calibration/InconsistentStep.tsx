import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Screen} from 'components/Screen';
import {useTranslation} from 'i18n/useTranslation';
import {ArrivalList} from './ArrivalList';
import type {CalibrationViewModel} from './useCalibrationViewModel';

interface Props {
  /** The shot to repeat. */
  shotIndex: number;
  model: CalibrationViewModel;
}

export function InconsistentStep({shotIndex, model}: Props): ReactElement {
  const {t} = useTranslation();
  const number = shotIndex + 1;
  return (
    <Screen
      title={t('tables.calibration.title')}
      leading="close"
      footer={
        <Button
          label={t('tables.calibration.inconsistent.action', {number})}
          onPress={() => model.openShot(shotIndex)}
        />
      }>
      <EmptyState
        icon="repeat"
        title={t('tables.calibration.inconsistent.title')}
        message={t('tables.calibration.inconsistent.message', {number})}
      />
      <ArrivalList model={model} />
    </Screen>
  );
}

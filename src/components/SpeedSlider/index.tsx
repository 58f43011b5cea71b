import type {ReactElement} from 'react';
import {Slider} from 'components/Slider';
import {SETTING_STEP, SPEED_LEVEL_RANGE} from 'domain/systems/strokeSetting';
import {useStrokeText} from 'i18n/useStrokeText';
import {useTranslation} from 'i18n/useTranslation';

interface Props {
  speedLevel: number;
  onChange(speedLevel: number): void;
}

export function SpeedSlider({speedLevel, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatSpeed} = useStrokeText();
  return (
    <Slider
      label={t('shot.speed.title')}
      valueText={formatSpeed(speedLevel)}
      value={speedLevel}
      {...SPEED_LEVEL_RANGE}
      step={SETTING_STEP}
      onChange={onChange}
    />
  );
}

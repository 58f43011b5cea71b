import type {ReactElement} from 'react';
import {Slider} from 'components/Slider';
import type {Shot} from 'domain/solver/types';
import {FINE_AIM_STEP, setAimValue} from 'domain/systems/aim';
import type {Aim} from 'domain/systems/types';
import {useFormatter} from 'i18n/useFormatter';
import {useStrokeText} from 'i18n/useStrokeText';
import {useTranslation} from 'i18n/useTranslation';

/** How far a rail aim can move to each side of the recommended one, in diamonds. */
const RAIL_AIM_SPAN = 0.6;

interface Props {
  recommendedAim: Aim;
  shot: Shot;
  onChange(aim: Aim): void;
}

export function AimSlider({
  recommendedAim,
  shot: {plan, hit, displayedAim},
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatNumber, formatDiamonds} = useFormatter();
  const {formatDegrees} = useStrokeText();
  const sliderProps = hit
    ? {
        label: t('shot.thickness'),
        valueText: `${formatNumber(hit.thickness, 2)} · ${formatDegrees(hit.cutAngleDeg)}`,
        min: FINE_AIM_STEP,
        max: 1,
      }
    : {
        label: t('shot.aim'),
        valueText: formatDiamonds(displayedAim, 2),
        min: recommendedAim.value - RAIL_AIM_SPAN,
        max: recommendedAim.value + RAIL_AIM_SPAN,
      };
  return (
    <Slider
      {...sliderProps}
      value={plan.aim.value}
      step={FINE_AIM_STEP}
      onChange={value => onChange(setAimValue(plan.aim, value))}
    />
  );
}

import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {Sheet} from 'components/Sheet';
import {Slider} from 'components/Slider';
import {SpeedSlider} from 'components/SpeedSlider';
import {SwitchRow} from 'components/SwitchRow';
import {Text} from 'components/Text';
import {TipPad} from 'components/TipPad';
import {selectSetup, updateSetup} from 'data/editor/slice';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {SYSTEMS} from 'domain/systems/registry';
import {useTranslation} from 'i18n/useTranslation';

const HALF_BALL_EIGHTHS = 4;

/** Fixes the spin, speed or thickness that the solver would otherwise choose. */
export function StrokeSheet({onDismiss}: {onDismiss(): void}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {spin, speedLevel, thicknessEighths, cueColor, systemId} =
    useAppSelector(selectSetup);
  const {speedLevel: standardSpeedLevel, ...standardTip} =
    SYSTEMS[systemId ?? 'ballFirst'].standardSetting;
  const changeSetup = (changes: Parameters<typeof updateSetup>[0]): void => {
    dispatch(updateSetup(changes));
  };
  return (
    <Sheet
      title={t('solve.stroke.title')}
      onDismiss={onDismiss}
      footer={<Button label={t('common.done')} onPress={onDismiss} />}>
      <Text tone="secondary">{t('solve.stroke.hint')}</Text>
      <SwitchRow
        title={t('solve.stroke.spin')}
        value={spin !== null}
        onChange={isFixed => changeSetup({spin: isFixed ? standardTip : null})}
      />
      {spin && (
        <TipPad
          tip={spin}
          color={cueColor}
          onChange={tip => changeSetup({spin: tip})}
        />
      )}
      <SwitchRow
        title={t('solve.stroke.speed')}
        value={speedLevel !== null}
        onChange={isFixed =>
          changeSetup({speedLevel: isFixed ? standardSpeedLevel : null})
        }
      />
      {speedLevel !== null && (
        <SpeedSlider
          speedLevel={speedLevel}
          onChange={value => changeSetup({speedLevel: value})}
        />
      )}
      <SwitchRow
        title={t('solve.stroke.thickness')}
        description={t('solve.stroke.thicknessHint')}
        value={thicknessEighths !== null}
        onChange={isFixed =>
          changeSetup({thicknessEighths: isFixed ? HALF_BALL_EIGHTHS : null})
        }
      />
      {thicknessEighths !== null && (
        <Slider
          label={t('shot.thickness')}
          valueText={`${thicknessEighths}/8`}
          value={thicknessEighths}
          min={1}
          max={8}
          step={1}
          onChange={value => changeSetup({thicknessEighths: value})}
        />
      )}
    </Sheet>
  );
}

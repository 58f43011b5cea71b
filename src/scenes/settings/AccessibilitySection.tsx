import type {ReactElement} from 'react';
import {Card} from 'components/Card';
import {Deferred} from 'components/Deferred';
import {OptionRow} from 'components/OptionRow';
import {SwitchRow} from 'components/SwitchRow';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {selectSettings, updateSettings} from 'data/settings/slice';
import {useFormatter} from 'i18n/useFormatter';
import {useTranslation} from 'i18n/useTranslation';
import {DiagramPreview} from './DiagramPreview';

const TEXT_SCALES = [1, 1.3, 1.6, 2];

export function AccessibilitySection(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {formatPercent} = useFormatter();
  const settings = useAppSelector(selectSettings);
  return (
    <Card title={t('settings.accessibility')}>
      <OptionRow
        icon="format-size"
        title={t('settings.textSize')}
        options={TEXT_SCALES.map(value => ({
          value,
          label: formatPercent(value),
        }))}
        value={settings.textScale}
        onChange={textScale => dispatch(updateSettings({textScale}))}
      />
      <SwitchRow
        icon="account-voice"
        title={t('settings.spokenPath')}
        description={t('settings.spokenPathHint')}
        value={settings.isPathSpoken}
        onChange={isPathSpoken => dispatch(updateSettings({isPathSpoken}))}
      />
      <SwitchRow
        icon="contrast-circle"
        title={t('settings.highContrast')}
        description={t('settings.highContrastHint')}
        value={settings.isHighContrast}
        onChange={isHighContrast => dispatch(updateSettings({isHighContrast}))}
      />
      <Deferred>
        <DiagramPreview />
      </Deferred>
    </Card>
  );
}

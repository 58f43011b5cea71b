import type {ReactElement} from 'react';
import {Card} from 'components/Card';
import {ListRow} from 'components/ListRow';
import {OptionRow} from 'components/OptionRow';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {selectSettings, updateSettings} from 'data/settings/slice';
import {useDeviceLanguage} from 'hooks/useDeviceLanguage';
import {getDefaultNotation, type Notation} from 'i18n/formatter';
import {LANGUAGE_NAMES, LANGUAGES} from 'i18n/languages';
import {useFormatter} from 'i18n/useFormatter';
import {useTranslation} from 'i18n/useTranslation';
import {useAppNavigation} from 'navigation/routes';

const NOTATIONS = [null, 'diamonds', 'tens'] as const;

export function GeneralSection(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const settings = useAppSelector(selectSettings);
  const deviceLanguage = useDeviceLanguage();

  function formatExample(notation: Notation): string {
    const [start, arrival, aim] = [5, 2, 3].map(diamonds =>
      notation === 'tens' ? diamonds * 10 : formatter.formatNumber(diamonds, 1),
    );
    return [start, '−', arrival, '=', aim].join('\u00a0');
  }

  return (
    <Card title={t('settings.general')}>
      <OptionRow
        icon="translate"
        title={t('settings.language')}
        options={[
          {
            value: null,
            label: t('settings.deviceLanguage'),
            description: LANGUAGE_NAMES[deviceLanguage],
          },
          ...LANGUAGES.map(value => ({value, label: LANGUAGE_NAMES[value]})),
        ]}
        value={settings.language}
        onChange={language => dispatch(updateSettings({language}))}
      />
      <OptionRow
        icon="rhombus-outline"
        title={t('settings.notation')}
        options={NOTATIONS.map(value => ({
          value,
          label: t(`settings.notations.${value ?? 'automatic'}`),
          description: formatExample(
            value ?? getDefaultNotation(formatter.language),
          ),
        }))}
        value={settings.notation}
        onChange={notation => dispatch(updateSettings({notation}))}
      />
      <ListRow
        icon="tune-variant"
        title={t('tables.title')}
        onPress={() => navigation.navigate('TableProfiles')}
      />
    </Card>
  );
}

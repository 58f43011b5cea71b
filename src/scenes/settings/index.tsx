import type {ReactElement} from 'react';
import {Card} from 'components/Card';
import {ListRow} from 'components/ListRow';
import {Screen} from 'components/Screen';
import {useTranslation} from 'i18n/useTranslation';
import {useAppNavigation} from 'navigation/routes';
import {AccountSection} from 'scenes/account/AccountSection';
import {AccessibilitySection} from './AccessibilitySection';
import {GeneralSection} from './GeneralSection';
import {ReminderSection} from './ReminderSection';

export function SettingsScene(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={t('settings.title')} leading="back">
      <AccountSection />
      <GeneralSection />
      <ReminderSection />
      <AccessibilitySection />
      <Card>
        <ListRow
          icon="information-outline"
          title={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </Card>
    </Screen>
  );
}

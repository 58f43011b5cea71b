import {set} from 'date-fns/set';
import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {DateField} from 'components/DateField';
import {Field} from 'components/Field';
import {SwitchRow} from 'components/SwitchRow';
import {Text} from 'components/Text';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {useTranslation} from 'i18n/useTranslation';
import {useServices} from 'services/ServicesContext';
import {useReminderViewModel} from './useReminderViewModel';
import {WeekdayPicker} from './WeekdayPicker';

/** Any date without a daylight-saving change serves to format a time. */
const REFERENCE_DATE = new Date(2024, 0, 10);

export function ReminderSection(): ReactElement {
  const {t} = useTranslation();
  const {device} = useServices();
  const {reminder, isDenied, ...actions} = useReminderViewModel();
  const daysLabel = t('settings.reminders.days');
  const hasWeekday = reminder.weekdays.length > 0;
  useAnnouncement(isDenied ? t('settings.reminders.deniedTitle') : null);
  return (
    <Card title={t('settings.reminders.title')}>
      <SwitchRow
        icon="bell-outline"
        title={t('settings.reminders.enable')}
        description={t('settings.reminders.hint')}
        value={reminder.isEnabled}
        onChange={actions.setEnabled}
      />
      {isDenied && (
        <Card
          variant="warning"
          role="alert"
          title={t('settings.reminders.deniedTitle')}>
          <Text>{t('settings.reminders.deniedMessage')}</Text>
          <Button
            variant="secondary"
            label={t('common.openSettings')}
            onPress={device.openAppSettings}
          />
        </Card>
      )}
      {reminder.isEnabled && (
        <>
          <Field
            label={daysLabel}
            error={hasWeekday ? undefined : t('settings.reminders.noDays')}>
            <WeekdayPicker
              accessibilityLabel={daysLabel}
              weekdays={reminder.weekdays}
              onToggle={actions.toggleWeekday}
            />
          </Field>
          <DateField
            mode="time"
            label={t('settings.reminders.time')}
            value={set(REFERENCE_DATE, {
              hours: reminder.hour,
              minutes: reminder.minute,
            })}
            onChange={actions.setTime}
          />
        </>
      )}
    </Card>
  );
}

import {useEffect} from 'react';
import {AppState} from 'react-native';
import {showToast} from 'components/Toast';
import {useAppSelector} from 'data/hooks';
import {selectSettings} from 'data/settings/slice';
import {useTranslation} from 'i18n/useTranslation';
import {useServices} from 'services/ServicesContext';

/**
 * Keeps the system's reminders equal to the settings and the language. It also
 * reschedules on foregrounding, since the permission or time zone may have changed.
 */
export function ReminderScheduler(): null {
  const {t} = useTranslation();
  const {reminders, crashReporter} = useServices();
  const reminder = useAppSelector(state => selectSettings(state).reminder);

  useEffect(() => {
    const {isEnabled, ...times} = reminder;
    const schedule = {
      ...times,
      title: t('settings.reminders.notificationTitle'),
      body: t('settings.reminders.notificationBody'),
      channelName: t('settings.reminders.enable'),
    };
    function applySchedule(): void {
      reminders.replaceSchedule(isEnabled ? schedule : null).catch(error => {
        crashReporter.captureError(error);
        if (isEnabled) {
          showToast('error', t('settings.reminders.failed'));
        }
      });
    }
    applySchedule();
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        applySchedule();
      }
    });
    return () => subscription.remove();
  }, [reminder, reminders, crashReporter, t]);

  return null;
}

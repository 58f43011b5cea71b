import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {
  selectSettings,
  updateSettings,
  type ReminderSettings,
} from 'data/settings/slice';
import {useServices} from 'services/ServicesContext';

interface ReminderViewModel {
  reminder: ReminderSettings;
  /** The reminder is on, but the system does not allow notifications. */
  isDenied: boolean;
  setEnabled(isEnabled: boolean): Promise<void>;
  toggleWeekday(weekday: number): void;
  setTime(time: Date): void;
}

export function useReminderViewModel(): ReminderViewModel {
  const dispatch = useAppDispatch();
  const {reminders} = useServices();
  const {reminder} = useAppSelector(selectSettings);
  const [isGranted, setIsGranted] = useState(true);

  useEffect(() => {
    async function readPermission(): Promise<void> {
      setIsGranted((await reminders.getPermissionStatus()) === 'granted');
    }
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [reminders]);

  function updateReminder(changes: Partial<ReminderSettings>): void {
    dispatch(updateSettings({reminder: {...reminder, ...changes}}));
  }

  return {
    reminder,
    isDenied: reminder.isEnabled && !isGranted,
    async setEnabled(isEnabled) {
      if (isEnabled) {
        setIsGranted(await reminders.requestPermission());
      }
      // It stays on after a denial, so it starts once the system allows it.
      updateReminder({isEnabled});
    },
    toggleWeekday(weekday) {
      const {weekdays} = reminder;
      updateReminder({
        weekdays: weekdays.includes(weekday)
          ? weekdays.filter(day => day !== weekday)
          : [...weekdays, weekday].sort(),
      });
    },
    setTime: time =>
      updateReminder({hour: time.getHours(), minute: time.getMinutes()}),
  };
}

import notifee, {
  AlarmType,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import {addSeconds, addWeeks, set, setDay} from 'date-fns';
import type {
  PermissionStatus,
  ReminderSchedule,
  ReminderService,
} from 'services/types';

const CHANNEL_ID = 'practice-reminders';
/** Notifee rejects a timestamp that has passed by the time it is validated. */
const MIN_LEAD_SECONDS = 5;

const PERMISSION_STATUSES: Record<AuthorizationStatus, PermissionStatus> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

function getNextOccurrence(
  weekday: number,
  {hour, minute}: ReminderSchedule,
): Date {
  const earliestDate = addSeconds(new Date(), MIN_LEAD_SECONDS);
  const time = {hours: hour, minutes: minute, seconds: 0, milliseconds: 0};
  const day = setDay(earliestDate, weekday);
  const occurrence = set(day, time);
  return occurrence > earliestDate ? occurrence : set(addWeeks(day, 1), time);
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  const settings = await notifee.getNotificationSettings();
  return PERMISSION_STATUSES[settings.authorizationStatus];
}

async function applySchedule(schedule: ReminderSchedule | null): Promise<void> {
  await notifee.cancelTriggerNotifications();
  // iOS can reject a notification that is scheduled without permission.
  if (schedule === null || (await getPermissionStatus()) !== 'granted') {
    return;
  }
  await notifee.createChannel({id: CHANNEL_ID, name: schedule.channelName});
  for (const weekday of schedule.weekdays) {
    await notifee.createTriggerNotification(
      {
        id: `reminder-${weekday}`,
        title: schedule.title,
        body: schedule.body,
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          pressAction: {id: 'default'},
        },
        ios: {sound: 'default'},
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: getNextOccurrence(weekday, schedule).getTime(),
        repeatFrequency: RepeatFrequency.WEEKLY,
        // An inexact alarm needs no SCHEDULE_EXACT_ALARM permission.
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      },
    );
  }
}

export function createReminders(): ReminderService {
  // Notifee requires a background handler. A press only has to open the app.
  notifee.onBackgroundEvent(async () => {});
  let lastUpdate = Promise.resolve();

  return {
    getPermissionStatus,
    async requestPermission() {
      const settings = await notifee.requestPermission({badge: false});
      return PERMISSION_STATUSES[settings.authorizationStatus] === 'granted';
    },
    replaceSchedule(schedule) {
      // Interleaved updates would leave triggers of the earlier schedule.
      const runUpdate = (): Promise<void> => applySchedule(schedule);
      lastUpdate = lastUpdate.then(runUpdate, runUpdate);
      return lastUpdate;
    },
  };
}

import {
  AlarmType,
  AuthorizationStatus,
  RepeatFrequency,
} from '@notifee/react-native';
import {NativeModules} from 'react-native';
import {createReminders} from './reminders';

// Only the native module is replaced, so Notifee validates every argument.
jest.mock('@notifee/react-native', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.Platform.OS = 'android';
  reactNative.NativeModules.NotifeeApiModule = {
    addListener() {},
    removeListeners() {},
  };
  return jest.requireActual('@notifee/react-native');
});

const SCHEDULE = {
  weekdays: [1],
  hour: 18,
  minute: 30,
  title: 'Practice',
  body: 'Your drills are ready.',
  channelName: 'Reminders',
};
const MONDAY_NOON = new Date(2027, 0, 11, 12);
const triggers = new Map();

function listTriggerDates() {
  return [...triggers.values()].map(trigger => new Date(trigger.timestamp));
}

beforeEach(() => {
  jest.useFakeTimers({now: MONDAY_NOON});
  triggers.clear();
  Object.assign(NativeModules.NotifeeApiModule, {
    getNotificationSettings: async () => ({
      authorizationStatus: AuthorizationStatus.AUTHORIZED,
    }),
    createChannel: jest.fn(async () => {}),
    cancelTriggerNotifications: async () => triggers.clear(),
    createTriggerNotification: async ({id}, trigger) =>
      triggers.set(id, trigger),
  });
});
afterEach(() => jest.useRealTimers());

it('schedules nothing without permission', async () => {
  NativeModules.NotifeeApiModule.getNotificationSettings = async () => ({
    authorizationStatus: AuthorizationStatus.DENIED,
  });

  await createReminders().replaceSchedule(SCHEDULE);

  expect(listTriggerDates()).toEqual([]);
});

it('schedules each weekday at its next occurrence', async () => {
  await createReminders().replaceSchedule({...SCHEDULE, weekdays: [0, 1, 4]});

  expect(listTriggerDates()).toEqual([
    new Date(2027, 0, 17, 18, 30),
    new Date(2027, 0, 11, 18, 30),
    new Date(2027, 0, 14, 18, 30),
  ]);
});

it('moves a time that is now to the next week', async () => {
  await createReminders().replaceSchedule({...SCHEDULE, hour: 12, minute: 0});

  expect(listTriggerDates()).toEqual([new Date(2027, 0, 18, 12)]);
});

it('repeats weekly with an inexact alarm', async () => {
  await createReminders().replaceSchedule(SCHEDULE);

  expect(triggers.get('reminder-1')).toMatchObject({
    repeatFrequency: RepeatFrequency.WEEKLY,
    alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
  });
});

it('leaves no trigger when a cancellation overlaps an update', async () => {
  const reminders = createReminders();
  await Promise.all([
    reminders.replaceSchedule(SCHEDULE),
    reminders.replaceSchedule(null),
  ]);

  expect(triggers.size).toBe(0);
});

it('accepts an update after a failed one', async () => {
  const reminders = createReminders();
  NativeModules.NotifeeApiModule.createChannel.mockRejectedValueOnce(
    new Error('channel failed'),
  );
  await expect(reminders.replaceSchedule(SCHEDULE)).rejects.toThrow(
    'channel failed',
  );
  await reminders.replaceSchedule(SCHEDULE);

  expect(triggers.size).toBe(1);
});

it.each([
  [AuthorizationStatus.AUTHORIZED, true],
  [AuthorizationStatus.DENIED, false],
])(
  'maps the request result %d to %s',
  async (authorizationStatus, expected) => {
    NativeModules.NotifeeApiModule.requestPermission = async () => ({
      authorizationStatus,
      android: {},
    });

    expect(await createReminders().requestPermission()).toBe(expected);
  },
);

import type {AppServices} from 'services/types';
import {readEnvironment, subscribeToEnvironment} from '../preview/environment';
import {camera} from './camera';
import {DateTimePicker} from './DateTimePicker';
import {files} from './files';
import {createPermission} from './permission';
import {storage, tokenStorage} from './storage';

function getNow(): Date {
  const now = new Date();
  const {date} = readEnvironment();
  return date ? new Date(date + now.toISOString().slice(date.length)) : now;
}

/** Prints a call that has no visible effect in a browser. */
function logCall(name: string, ...values: unknown[]): void {
  console.debug(`[stand-in] ${name}`, ...values);
}

export const previewServices: AppServices = {
  apiUrl: `${location.origin}/api`,
  camera,
  clock: {getNow},
  connectivity: {
    subscribe(listener) {
      const notifyListener = (): void =>
        listener(navigator.onLine && readEnvironment().isOnline);
      notifyListener();
      return subscribeToEnvironment(notifyListener);
    },
  },
  crashReporter: {
    captureError: error => console.warn('[stand-in] captureError', error),
    recordNavigation: () => {},
  },
  DateTimePicker,
  device: {
    getLanguageCodes: () =>
      navigator.languages.map(tag => new Intl.Locale(tag).language),
    openAppSettings: async () => logCall('openAppSettings'),
  },
  files,
  haptics: {trigger: feedback => logCall('haptics', feedback)},
  keepAwake: {
    activate: () => logCall('keepAwake', true),
    deactivate: () => logCall('keepAwake', false),
  },
  reminders: {
    ...createPermission('reminderPermission'),
    replaceSchedule: async schedule => logCall('replaceSchedule', schedule),
  },
  storage,
  tokenStorage,
};

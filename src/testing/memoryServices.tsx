import {View} from 'react-native';
import type {AppServices} from 'services/types';
import {createMemoryStorage} from './memoryStorage';

/** Returns the services of an English device that is offline and grants every permission. */
export function createMemoryServices(): AppServices {
  const permission = {
    getPermissionStatus: async () => 'granted' as const,
    requestPermission: async () => true,
  };
  return {
    apiUrl: 'https://sync.invalid',
    camera: {...permission, View: () => <View />},
    clock: {getNow: () => new Date()},
    connectivity: {
      subscribe(listener) {
        listener(false);
        return () => {};
      },
    },
    crashReporter: {captureError: jest.fn(), recordNavigation: jest.fn()},
    DateTimePicker: () => null,
    device: {getLanguageCodes: () => ['en'], openAppSettings: async () => {}},
    files: {pickJsonFile: async () => null, saveJsonFile: async () => false},
    haptics: {trigger() {}},
    keepAwake: {activate() {}, deactivate() {}},
    reminders: {...permission, replaceSchedule: async () => {}},
    storage: createMemoryStorage(),
    tokenStorage: {
      readToken: async () => null,
      writeToken: async () => {},
      clearToken: async () => {},
    },
  };
}

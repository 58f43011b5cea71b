import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import type {AppServices} from 'services/types';
import {AndroidDateTimePicker} from './AndroidDateTimePicker';
import {camera} from './camera';
import {createConnectivity} from './connectivity';
import {createCrashReporter} from './crashReporter';
import {device, haptics, keepAwake} from './device';
import {files} from './files';
import {IosDateTimePicker} from './IosDateTimePicker';
import {createReminders} from './reminders';
import {deleteTemporaryFiles} from './temporaryFiles';
import {tokenStorage} from './tokenStorage';

/** Names the database file: a different name would lose every stored record. */
const DATABASE_NAME = 'railsight';

interface BuildSettings {
  apiUrl: string | null;
  appVersion: string;
  sentryDsn: string | undefined;
}

export function createNativeServices({
  apiUrl,
  appVersion,
  sentryDsn,
}: BuildSettings): AppServices {
  const crashReporter = createCrashReporter({dsn: sentryDsn, appVersion});
  deleteTemporaryFiles().catch(crashReporter.captureError);

  return {
    apiUrl,
    camera,
    clock: {getNow: () => new Date()},
    connectivity: createConnectivity(),
    crashReporter,
    DateTimePicker:
      Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
    device,
    files,
    haptics,
    keepAwake,
    reminders: createReminders(),
    storage: createAsyncStorage(DATABASE_NAME),
    tokenStorage,
  };
}

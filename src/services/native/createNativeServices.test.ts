import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {listFilePaths, storedFiles} from 'testing/fileAccessMock';
import {createNativeServices} from './createNativeServices';
import {createTemporaryPath} from './temporaryFiles';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-file-access', () =>
  jest.requireActual('testing/fileAccessMock'),
);
jest.mock('./camera', () => ({}));
jest.mock('./connectivity', () => ({createConnectivity: jest.fn()}));
jest.mock('./device', () => ({}));
jest.mock('./files', () => ({}));
jest.mock('./IosDateTimePicker', () => ({}));
jest.mock('./reminders', () => ({createReminders: jest.fn()}));
jest.mock('./tokenStorage', () => ({}));

const SETTINGS = {apiUrl: null, appVersion: '1.0.0', sentryDsn: undefined};

it('opens the database that earlier releases wrote', async () => {
  await createAsyncStorage('railsight').setMany({settings: '{}'});
  const {storage} = createNativeServices(SETTINGS);

  expect(await storage.getMany(['settings', 'missing'])).toEqual({
    settings: '{}',
    missing: null,
  });
});

it('deletes the temporary files of a terminated process', async () => {
  storedFiles.set(await createTemporaryPath('photo-1.jpg'), 'pixels');
  createNativeServices(SETTINGS);
  await new Promise(resolve => setTimeout(resolve));

  expect(listFilePaths()).toEqual([]);
});

import {tokenStorage} from './tokenStorage';

const mockEntries = new Map();
const mockNativeModule = {
  setGenericPasswordForOptions: jest.fn(async (options, username, password) => {
    mockEntries.set(options.service, {username, password});
    return {service: options.service};
  }),
  getGenericPasswordForOptions: async ({service}) =>
    mockEntries.get(service) ?? false,
  resetGenericPasswordForOptions: async ({service}) =>
    mockEntries.delete(service),
};

jest.mock('react-native-keychain', () => {
  const {TurboModuleRegistry} = jest.requireActual('react-native');
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockReturnValueOnce(
      new Proxy({}, {get: (_target, name) => mockNativeModule[name]}),
    );
  return jest.requireActual('react-native-keychain');
});

it('reads the token that it wrote', async () => {
  await tokenStorage.writeToken('abc.def');

  expect(await tokenStorage.readToken()).toBe('abc.def');
});

it('reads null after clearToken', async () => {
  await tokenStorage.writeToken('abc.def');
  await tokenStorage.clearToken();

  expect(await tokenStorage.readToken()).toBeNull();
});

it('stores the token for this device only, without biometrics', async () => {
  await tokenStorage.writeToken('abc.def');

  expect(
    mockNativeModule.setGenericPasswordForOptions.mock.lastCall[0],
  ).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the keychain refuses the write', async () => {
  mockNativeModule.setGenericPasswordForOptions.mockResolvedValueOnce(false);

  await expect(tokenStorage.writeToken('abc.def')).rejects.toThrow(
    'setGenericPassword failed',
  );
});

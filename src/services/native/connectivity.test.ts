import {DeviceEventEmitter} from 'react-native';
import {createConnectivity} from './connectivity';

// Only the native module is replaced, so NetInfo's reachability logic runs.
jest.mock('@react-native-community/netinfo', () => {
  jest.requireActual('react-native').NativeModules.RNCNetInfo = {
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: async () => ({type: 'unknown', isConnected: null}),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

function emitState(type, isConnected) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    type,
    isConnected,
  });
}

async function subscribeListener() {
  const listener = jest.fn();
  const unsubscribe = createConnectivity().subscribe(listener);
  await new Promise(resolve => setTimeout(resolve));
  return {listener, unsubscribe};
}

beforeEach(() => {
  global.fetch = jest.fn();
});

it('reports an unknown state as connected, then only changes', async () => {
  const {listener} = await subscribeListener();
  emitState('wifi', true);
  emitState('none', false);
  emitState('cellular', true);

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

it('stops reporting after unsubscribe', async () => {
  const {listener, unsubscribe} = await subscribeListener();
  unsubscribe();
  emitState('none', false);

  expect(listener).not.toHaveBeenCalledWith(false);
});

it('sends no reachability request', async () => {
  await subscribeListener();
  emitState('wifi', true);

  expect(fetch).not.toHaveBeenCalled();
});

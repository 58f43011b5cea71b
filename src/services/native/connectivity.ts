import NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from 'services/types';

export function createConnectivity(): Connectivity {
  // The default reachability check polls a Google address.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    subscribe(listener) {
      let lastIsConnected: boolean | undefined;
      return NetInfo.addEventListener(state => {
        // An unknown state (null) counts as connected, so requests are tried.
        const isConnected = state.isConnected !== false;
        if (isConnected !== lastIsConnected) {
          lastIsConnected = isConnected;
          listener(isConnected);
        }
      });
    },
  };
}

import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../types';

export function createNetworkMonitor(): NetworkMonitor {
  // The default probe polls a Google host, and the server may be on the LAN.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: listener =>
      // isConnected is null while the state is unknown.
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}

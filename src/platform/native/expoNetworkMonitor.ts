import { addNetworkStateListener } from 'expo-network';

import type { NetworkMonitor } from '../networkMonitor';

export const expoNetworkMonitor: NetworkMonitor = {
  subscribeToReconnection(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },
};

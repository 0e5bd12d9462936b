import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import type { NetworkState } from 'expo-network';

import type { NetworkService } from '@/services/system-services';

/**
 * Only a definite "no" counts as offline. `isInternetReachable` is left aside: on Android it reports
 * the system's own probe, which some networks block while they let our backend through.
 */
function isOnline({ isConnected }: NetworkState): boolean {
  return isConnected !== false;
}

export const deviceNetwork: NetworkService = {
  isOnline: () => getNetworkStateAsync().then(isOnline, () => true),
  onChange: (listener) => {
    const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
    return () => subscription.remove();
  },
};

import * as Network from 'expo-network';

import { switches } from './switches';

/** Offline when the browser is, or when the dev panel says so. */
export function isOnline(): boolean {
  return navigator.onLine && switches.get().online;
}

export async function getNetworkStateAsync(): Promise<Network.NetworkState> {
  return { isConnected: isOnline() };
}

export function addNetworkStateListener(listener: (state: Network.NetworkState) => void): {
  remove(): void;
} {
  let isConnected = isOnline();
  const check = (): void => {
    if (isConnected === isOnline()) return;
    isConnected = isOnline();
    listener({ isConnected });
  };
  const subscription = Network.addNetworkStateListener(check);
  const unsubscribe = switches.subscribe(check);
  return {
    remove: () => {
      subscription.remove();
      unsubscribe();
    },
  };
}

import NetInfo from '@react-native-community/netinfo';

import type { Unsubscribe } from '@/core/emitter';

export function subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe {
  // On iOS, NetInfo would otherwise poll a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}

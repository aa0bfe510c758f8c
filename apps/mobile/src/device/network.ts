import NetInfo from '@react-native-community/netinfo';

import type { Network } from '@/services';

export function createNetwork(): Network {
  // By default NetInfo polls a Google host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let isOnline = true;
  const listeners = new Set<() => void>();

  NetInfo.addEventListener(({ isConnected }) => {
    // `null` means unknown, which must not block a call.
    const wasOnline = isOnline;
    isOnline = isConnected !== false;
    if (isOnline !== wasOnline) listeners.forEach((listener) => listener());
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { useServices } from '@/services';
import { useAppStateListener } from './use-app-state';

export function useIsOnline(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}

/** Calls `retry` whenever deferred network work may succeed: on mount, reconnect and foreground. */
export function useNetworkRetry(retry: () => void): void {
  const isOnline = useIsOnline();
  const handleOnline = useEffectEvent(retry);

  useEffect(() => {
    if (isOnline) handleOnline();
  }, [isOnline]);

  useAppStateListener('active', () => {
    if (isOnline) retry();
  });
}

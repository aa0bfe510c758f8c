import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls `listener` each time the app enters `expectedState`. */
export function useAppStateListener(expectedState: AppStateStatus, listener: () => void): void {
  const handleState = useEffectEvent(listener);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === expectedState) handleState();
    });
    return () => subscription.remove();
  }, [expectedState]);
}

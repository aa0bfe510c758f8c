import { getDayKey, type DayKey } from '@sotto/shared';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

// Polling also follows a change of the clock or the time zone, which a midnight timer would miss.
const POLL_INTERVAL_MS = 10_000;

export function subscribeToClock(listener: () => void): () => void {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** Returns today, and renders again when the date changes. */
export function useCurrentDayKey(): DayKey {
  return useSyncExternalStore(subscribeToClock, () => getDayKey(new Date()));
}

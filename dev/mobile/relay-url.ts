import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The dev relay runs on the computer that serves the bundle. */
export function getDevRelayUrl(): string {
  const host =
    Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${host ?? 'localhost'}:${process.env.EXPO_PUBLIC_RELAY_PORT ?? '8787'}`;
}

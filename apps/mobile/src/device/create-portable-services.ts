import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { Services } from '@/services';
import { readAppConfig } from './app-config';
import { createNetwork } from './network';
import { system } from './system';
import { useExpoPlayer } from './use-expo-player';
import { useExpoRecorder } from './use-expo-recorder';

type PortableServices = Pick<
  Services,
  'config' | 'network' | 'system' | 'keyValueStorage' | 'useRecorder' | 'usePlayer'
>;

/** The services that need none of Sotto's own native modules or a phone's file system. */
export function createPortableServices(): PortableServices {
  return {
    config: readAppConfig(),
    network: createNetwork(),
    system,
    keyValueStorage: createAsyncStorage('sotto'),
    useRecorder: useExpoRecorder,
    usePlayer: useExpoPlayer,
  };
}

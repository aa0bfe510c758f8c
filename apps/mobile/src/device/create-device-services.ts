import axios from 'axios';

import type { Services } from '@/services';
import { createAudioFileStorage } from './audio-files';
import { createPortableServices } from './create-portable-services';
import { screenWake } from './screen-wake';
import { secureStorage } from './secure-storage';

export function createDeviceServices(relayUrl: string): Services {
  return {
    ...createPortableServices(),
    http: axios.create({ baseURL: relayUrl }),
    screenWake,
    secureStorage,
    audioFiles: createAudioFileStorage(),
  };
}

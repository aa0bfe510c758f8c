import axios from 'axios';

import type { Services } from '@/services';
import { createAudioFileStorage } from './audio-files';
import { authenticator } from './authenticator';
import { createBackupDirectory } from './backup-directory';
import { billing } from './billing';
import { createPortableServices } from './create-portable-services';
import { createFileExchange } from './file-exchange';
import { createReminders } from './reminders';
import { screenWake } from './screen-wake';
import { secureStorage } from './secure-storage';
import { TimePicker } from './TimePicker';

export function createDeviceServices(relayUrl: string): Services {
  return {
    ...createPortableServices(),
    http: axios.create({ baseURL: relayUrl }),
    screenWake,
    secureStorage,
    billing,
    authenticator,
    reminders: createReminders(),
    TimePicker,
    audioFiles: createAudioFileStorage(),
    backupDirectory: createBackupDirectory(),
    fileExchange: createFileExchange(),
  };
}

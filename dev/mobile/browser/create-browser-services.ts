import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import axios from 'axios';

import { presentToast } from '@/components';
import { createPortableServices } from '@/device/create-portable-services';
import type { Services } from '@/services';
import { standInStore } from '../stand-in-store';
import { createBrowserAudioFiles } from './audio-files';
import { browserAuthenticator } from './authenticator';
import { createBrowserBackupDirectory } from './backup-directory';
import { createBrowserFileExchange } from './file-exchange';
import { installPreviewPatches } from './preview-patches';
import { useBrowserRecorder } from './use-browser-recorder';
import { browserReminders } from './reminders';
import { TimeInput } from './TimeInput';

export function createBrowserServices(relayUrl: string): Services {
  installPreviewPatches();
  const portableServices = createPortableServices();

  return {
    ...portableServices,
    http: axios.create({ baseURL: relayUrl }),
    system: {
      ...portableServices.system,
      openSettings: async () => presentToast('On a phone, this opens the system settings.'),
    },
    // The browser's wake lock rejects in a headless or hidden page.
    screenWake: { acquire: () => undefined, release: () => undefined },
    secureStorage: createAsyncStorage('sotto-keychain'),
    billing: standInStore,
    audioFiles: createBrowserAudioFiles(),
    useRecorder: useBrowserRecorder,
    backupDirectory: createBrowserBackupDirectory(),
    fileExchange: createBrowserFileExchange(),
    authenticator: browserAuthenticator,
    reminders: browserReminders,
    TimePicker: TimeInput,
  };
}

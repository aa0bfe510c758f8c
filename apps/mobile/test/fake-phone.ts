import axios from 'axios';

import type { Services } from '@/services';
import { FakeAudioFiles, FakeRecorder, useFakePlayer } from './fakes/audio';
import { FakeAuthenticator } from './fakes/authenticator';
import { FakeBackupDirectory, FakeFileExchange } from './fakes/files';
import { FakeBilling } from './fakes/billing';
import { FakeKeyValueStorage, FakeSecureStorage } from './fakes/key-value-storage';
import { FakeRelay } from './fakes/relay';
import { FakeReminders, FakeTimePicker } from './fakes/reminders';
import { FakeNetwork, FakeScreenWake, FakeSystem } from './fakes/system';

/** The app's `Services`, with the fakes' own controls, the recorder and the relay behind them. */
export function createFakePhone(relay = new FakeRelay()) {
  const audioFiles = new FakeAudioFiles();
  const recorder = new FakeRecorder(audioFiles);

  const services = {
    config: { appVersion: '1.0.0', aiProviderName: 'OpenAI', privacyPolicyUrl: null },
    http: axios.create({ adapter: relay.adapter }),
    network: new FakeNetwork(),
    system: new FakeSystem(),
    screenWake: new FakeScreenWake(),
    keyValueStorage: new FakeKeyValueStorage(),
    secureStorage: new FakeSecureStorage(),
    audioFiles,
    billing: new FakeBilling(),
    backupDirectory: new FakeBackupDirectory(),
    fileExchange: new FakeFileExchange(audioFiles),
    authenticator: new FakeAuthenticator(),
    reminders: new FakeReminders(),
    TimePicker: FakeTimePicker,
    useRecorder: () => recorder,
    usePlayer: useFakePlayer,
  } satisfies Services;

  return { ...services, recorder, relay };
}

export type FakePhone = ReturnType<typeof createFakePhone>;

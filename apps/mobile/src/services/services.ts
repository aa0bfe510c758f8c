import type { AxiosInstance } from 'axios';
import { createContext, use, type ComponentType } from 'react';

import type { AudioFileStorage, Player, Recorder } from './audio';
import type { Billing } from './billing';
import type { Authenticator } from './authenticator';
import type { Reminders, TimePickerProps } from './reminders';
import type { BackupDirectory, FileExchange } from './files';
import type { KeyValueStorage, SecureStorage } from './storage';
import type { AppConfig, Network, ScreenWake, System } from './system';

/** Everything outside the app's own code. An entry point hands it to `AppRoot`. */
export interface Services {
  config: AppConfig;
  /** Has the relay's address as its `baseURL`. */
  http: AxiosInstance;
  network: Network;
  system: System;
  screenWake: ScreenWake;
  keyValueStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  audioFiles: AudioFileStorage;
  billing: Billing;
  backupDirectory: BackupDirectory;
  fileExchange: FileExchange;
  authenticator: Authenticator;
  reminders: Reminders;
  TimePicker: ComponentType<TimePickerProps>;
  /** Hooks, because expo-audio ties a recorder or a player to the lifetime of a component. */
  useRecorder(): Recorder;
  usePlayer(uri: string): Player;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext ancestor');
  return services;
}

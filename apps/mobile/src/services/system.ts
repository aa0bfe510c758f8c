import type { Weekday } from '@sotto/shared';

export interface Network {
  isOnline(): boolean;
  /** Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

export interface DeviceLocale {
  /** BCP 47 tags in the user's order of preference. */
  languageTags: string[];
  regionCode: string | null;
  uses24HourClock: boolean;
  weekStartsOn: Weekday;
}

export type HapticEffect = 'impact' | 'success' | 'warning' | 'selection';

export interface System {
  createId(): string;
  getLocale(): DeviceLocale;
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  copyText(text: string): Promise<void>;
  playHaptic(effect: HapticEffect): void;
}

export interface AppConfig {
  appVersion: string;
  aiProviderName: string;
  privacyPolicyUrl: string | null;
}

/** Keeps the screen from locking, which would pause a recording. */
export interface ScreenWake {
  acquire(): void;
  release(): void;
}

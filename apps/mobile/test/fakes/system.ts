import { randomUUID } from 'node:crypto';

import type { DeviceLocale, HapticEffect, Network, ScreenWake, System } from '@/services';

export class FakeNetwork implements Network {
  private isConnected = true;
  private readonly listeners = new Set<() => void>();

  isOnline = () => this.isConnected;

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setOnline(isOnline: boolean) {
    this.isConnected = isOnline;
    this.listeners.forEach((listener) => listener());
  }
}

export class FakeSystem implements System {
  locale: DeviceLocale = {
    languageTags: ['en-GB'],
    regionCode: 'GB',
    uses24HourClock: true,
    weekStartsOn: 1,
  };
  openedUrls: string[] = [];
  haptics: HapticEffect[] = [];
  clipboardText = '';
  settingsOpenCount = 0;

  createId = () => randomUUID();

  getLocale() {
    return this.locale;
  }

  async openSettings() {
    this.settingsOpenCount += 1;
  }

  async openUrl(url: string) {
    this.openedUrls.push(url);
  }

  async copyText(text: string) {
    this.clipboardText = text;
  }

  playHaptic(effect: HapticEffect) {
    this.haptics.push(effect);
  }
}

export class FakeScreenWake implements ScreenWake {
  isHeld = false;

  acquire() {
    this.isHeld = true;
  }

  release() {
    this.isHeld = false;
  }
}

import { expect, type CDPSession, type Page } from '@playwright/test';

/** The phone around the app: its clock, time zone, connection and files. */
export class Device {
  constructor(
    private readonly page: Page,
    readonly cdp: CDPSession,
  ) {}

  /** The clock runs on from `time`, an ISO 8601 timestamp. */
  async setClock(time: string, timeZone: string): Promise<void> {
    await this.cdp.send('Emulation.setTimezoneOverride', { timezoneId: timeZone });
    await this.page.clock.setSystemTime(time);
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }

  async setAppState(state: 'active' | 'background'): Promise<void> {
    await this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      state === 'active' ? 'visible' : 'hidden',
    );
  }

  /** Waits until the keychain holds `key`: the app registers its install in the background. */
  async readSecret(key: 'installId' | 'relayToken'): Promise<string> {
    const readValue = (): Promise<unknown> =>
      this.page.evaluate((name) => sottoDev.services.secureStorage.getItem(name), key);
    await expect.poll(readValue).not.toBeNull();
    return String(await readValue());
  }

  /** Lists the directory that dev/mobile/browser/audio-files.ts keeps recordings in. */
  listAudioFiles(): Promise<string[]> {
    return this.page.evaluate(async () => {
      const root = await navigator.storage.getDirectory();
      const directory = await root.getDirectoryHandle('audio', { create: true });
      return Array.fromAsync(directory.keys());
    });
  }

  /** Replaces one method of a device service. Returns a function that puts it back. */
  async overrideService(
    methodPath: `${string}.${string}`,
    behavior: 'reject' | 'throw' | 'hang' | { result: unknown },
  ): Promise<() => Promise<void>> {
    const restoreHandle = await this.page.evaluateHandle(
      ({ methodPath, behavior }) => {
        const [serviceName, methodName] = methodPath.split('.');
        const service = sottoDev.services[serviceName];
        const originalMethod = service[methodName];
        service[methodName] = () => {
          const error = new Error(`Injected fault in ${methodPath}`);
          if (behavior === 'throw') throw error;
          if (behavior === 'reject') return Promise.reject(error);
          return behavior === 'hang' ? new Promise(() => {}) : Promise.resolve(behavior.result);
        };
        return () => void (service[methodName] = originalMethod);
      },
      { methodPath, behavior },
    );
    return () => restoreHandle.evaluate((restoreMethod) => restoreMethod());
  }

  /** Selects how the stand-in store ends the next purchases. */
  async setStoreScenario(scenario: string): Promise<void> {
    await this.page.evaluate((name) => sottoDev.services.billing.setScenario(name), scenario);
  }
}

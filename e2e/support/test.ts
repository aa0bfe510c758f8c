import { test as base, expect } from '@playwright/test';

import { App } from './app';
import { Device } from './device';
import { Relay } from './relay';

interface Fixtures {
  app: App;
  device: Device;
  relay: Relay;
  pageErrorCheck: undefined;
}

/** Each test is a fresh install with a wallet of its own, and fails on an uncaught page error. */
export const test = base.extend<Fixtures>({
  device: async ({ page, context }, provide) =>
    provide(new Device(page, await context.newCDPSession(page))),

  relay: ({ page, device }, provide) => provide(new Relay(page, device)),

  app: ({ page, device, relay }, provide) => provide(new App(page, device, relay)),

  pageErrorCheck: [
    async ({ page }, provide) => {
      const pageErrors: string[] = [];
      page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
      await provide(undefined);
      expect(pageErrors, 'uncaught errors in the page').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };

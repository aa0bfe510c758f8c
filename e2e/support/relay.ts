import { expect, type APIResponse, type Page } from '@playwright/test';
import { RELAY_ERROR_STATUSES, type RelayErrorCode, type Wallet } from '@sotto/shared';

import type { Device } from './device';

export type WalletState = Pick<Wallet, 'trialDaysLeft' | 'credits'>;

/** Calls the relay that the page uses, without going through the app. */
export class Relay {
  constructor(
    private readonly page: Page,
    private readonly device: Device,
  ) {}

  /** `token` defaults to the one that the app holds now. */
  async send(
    method: string,
    path: string,
    { token, data }: { token?: string; data?: object } = {},
  ): Promise<APIResponse> {
    const url = await this.page.evaluate((url) => sottoDev.services.http.getUri({ url }), path);
    const authorization = `Bearer ${token ?? (await this.device.readSecret('relayToken'))}`;
    return this.page.request.fetch(String(url), { method, data, headers: { authorization } });
  }

  async getCredits(): Promise<number> {
    const response = await this.send('GET', '/v1/wallet');
    return (await response.json()).credits;
  }

  async setWallet(data: WalletState): Promise<Wallet> {
    const response = await this.send('POST', '/dev/wallet', { data });
    await expect(response).toBeOK();
    return response.json();
  }

  /** Answers this page's calls to `path` with an error, until `restoreCalls`. */
  async failCalls(path: string, code: RelayErrorCode, details: object = {}): Promise<void> {
    const json = { code, message: 'Injected fault', ...details };
    await this.page.route(`**${path}`, (route) =>
      route.fulfill({ status: RELAY_ERROR_STATUSES[code], json }),
    );
  }

  async restoreCalls(path: string): Promise<void> {
    await this.page.unroute(`**${path}`);
  }

  /** Delays this page's calls to `path` until the returned function is called. */
  async holdCalls(path: string): Promise<() => void> {
    let releaseCalls = (): void => undefined;
    const released = new Promise<void>((resolve) => (releaseCalls = resolve));
    await this.page.route(`**${path}`, (route) => released.then(() => route.fallback()));
    return releaseCalls;
  }

  /** Affects every client of the relay. */
  async setProviderScenario(scenario: 'success' | 'serverError'): Promise<void> {
    await expect(await this.send('PUT', '/dev/provider-scenario', { data: { scenario } })).toBeOK();
  }
}

import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';

import type { Device } from './device';
import type { Relay, WalletState } from './relay';
import { t } from './translate';

type Role = Parameters<Page['getByRole']>[0];

interface LaunchOptions {
  /** `none` stops at the welcome screen, and `empty` goes through onboarding. */
  diary: 'none' | 'empty' | 'sample';
  wallet?: WalletState;
}

/** What a user sees and does, in whichever language `t` speaks. */
export class App {
  constructor(
    private readonly page: Page,
    private readonly device: Device,
    private readonly relay: Relay,
  ) {}

  /** Finds a control by its label, which a value or a cost may follow after punctuation. */
  getControl(label: string, role: Role = 'button'): Locator {
    const escapedLabel = label.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&').replace(/\s+/g, '\\s+');
    const name = new RegExp(`^${escapedLabel}(?!\\s*[\\p{L}\\p{N}])`, 'u');
    return this.page.getByRole(role, { name });
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  async tap(label: string, role: Role = 'button'): Promise<void> {
    await this.getControl(label, role).click();
  }

  async launch({ diary, wallet }: LaunchOptions): Promise<void> {
    // An edit under a running `npm run dev` must not refresh the page.
    await this.page.routeWebSocket(/\/(hot|message)/, () => undefined);
    await this.page.goto('/');
    await expect(this.getControl(t('onboarding.agree'))).toBeVisible();
    if (wallet) await this.setWallet(wallet);
    if (diary === 'none') return;

    if (diary === 'empty') await this.completeOnboarding();
    else await this.loadSampleDiary();
    await expect(this.getControl(t('diary.record'))).toBeVisible();
  }

  /** Changes the wallet on the relay, and waits until the app has fetched it. */
  async setWallet(wallet: WalletState): Promise<void> {
    const { trialEndsAt } = await this.relay.setWallet(wallet);
    const readCachedWallet = (): Promise<unknown> =>
      this.page.evaluate(() => sottoDev.services.keyValueStorage.getItem('walletCache'));
    await expect(async () => {
      await this.device.setAppState('active');
      expect(await readCachedWallet()).toContain(trialEndsAt);
    }).toPass({ timeout: 30_000 });
  }

  /** Starts the app again without reloading the page, so service overrides stay. */
  async relaunch(): Promise<void> {
    await this.page.evaluate(() => sottoDev.relaunch());
  }

  /** A toast covers the navigation bar for five seconds. */
  async expireToast(): Promise<void> {
    await this.page.clock.fastForward(5000);
  }

  async openTab(name: 'diary' | 'ask' | 'reviews' | 'settings'): Promise<void> {
    await this.tap(t(`common.tabs.${name}`), 'tab');
  }

  async goBack(): Promise<void> {
    // In some languages, a button below the navigation bar has the same label.
    await this.getControl(t('common.back')).first().click();
  }

  async typeEntry(text: string): Promise<void> {
    await this.tap(t('diary.type'));
    const field = this.getControl(t('entries.noteLabel'), 'textbox');
    await field.fill(text);
    await this.tap(t('common.save'));
    await expect(field).toBeHidden();
  }

  async waitForRecordedSeconds(seconds: number): Promise<void> {
    const readSeconds = async (): Promise<number> =>
      Number(/\d:(\d\d)/.exec(await this.page.getByRole('timer').innerText())?.[1]);
    await expect.poll(readSeconds, { intervals: [200] }).toBeGreaterThanOrEqual(seconds);
  }

  /** Speaks fixtures/speech.wav into the microphone. */
  async record(buttonLabel: string = t('diary.record')): Promise<void> {
    await this.tap(buttonLabel);
    await this.waitForRecordedSeconds(1);
    await this.tap(t('recording.stop'));
    await expect(this.page.getByRole('timer')).toBeHidden();
  }

  async askQuestion(question: string): Promise<void> {
    await this.getControl(t('ask.questionLabel'), 'textbox').fill(question);
    await this.tap(t('ask.send'));
  }

  /** Starts and ends on the Settings tab. Returns the text of the downloaded file. */
  async exportDiary(): Promise<string> {
    await this.tap(t('settings.rows.export'));
    const download = this.page.waitForEvent('download');
    await this.tap(t('backup.export.action'));
    const json = await readFile(await (await download).path(), 'utf8');
    await this.goBack();
    return json;
  }

  /** Starts on the restore screen. */
  async importFile(content: string | Buffer): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tap(t('backup.restore.pickFile'));
    const file = { name: 'diary.json', mimeType: 'application/json', buffer: Buffer.from(content) };
    await (await fileChooser).setFiles(file);
  }

  /** Starts on the Settings tab, and ends on the welcome screen. */
  async deleteAllData(): Promise<void> {
    await this.tap(t('settings.rows.delete'));
    await this.tap(t('backup.wipe.title'));
    await this.tap(t('backup.wipe.confirm'));
    await expect(this.getControl(t('onboarding.agree'))).toBeVisible();
  }

  async completeOnboarding(): Promise<void> {
    await this.tap(t('onboarding.agree'));
    await this.tap(t('profile.skills.boundaries.name'), 'radio');
    await this.tap(t('common.continue'));
    await this.tap(t('profile.suggestedGoals.stress'), 'checkbox');
    await this.tap(t('common.continue'));
    await this.tap(t('onboarding.skipIntro'));
  }

  private async loadSampleDiary(): Promise<void> {
    await this.page.evaluate(() => sottoDev.loadSampleDiary(sottoDev.services));
    await this.relaunch();
  }
}

import path from 'node:path';

import type { Locator } from '@playwright/test';

import { createDateFormat, type DateFormat } from '../../../apps/mobile/src/i18n/date-format';
import { test as base, expect } from '../../support/test';
import { i18n, t } from '../../support/translate';
import { listUnlabelledControls } from './accessibility';
import { saveLowerParts, waitForStableLayout } from './layout';
import { buildSystemBarStyle, type SafeAreaInsets } from './system-bars';

export interface VariantOptions {
  fontScale: number;
  safeAreaInsets: SafeAreaInsets;
}

interface Fixtures {
  /**
   * Waits for `landmark`, a text or a locator, then checks and saves what is on the screen.
   * `isTopOnly` leaves out the lower parts, for a state that shares them with another capture.
   */
  capture(
    name: string,
    landmark: string | Locator,
    options?: { isTopOnly: boolean },
  ): Promise<void>;
  dateFormat: DateFormat;
  variant: undefined;
}

/** A Thursday. On a fixed day, the sample diary always has the same weeks and months. */
export const CURRENT_DAY_KEY = '2026-10-15';
export const CLOCK_TIME = '21:04';
export const TRIAL_WALLET = { trialDaysLeft: 11, credits: 0 };
export const CRISIS_TEXT = 'I can’t do this any more. I want to kill myself.';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');

export const test = base.extend<Fixtures & VariantOptions>({
  fontScale: [1, { option: true }],
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],

  variant: [
    async ({ device, locale, fontScale, safeAreaInsets }, provide) => {
      await i18n.changeLanguage(locale?.split('-')[0]);
      await device.setClock(`${CURRENT_DAY_KEY}T${CLOCK_TIME}:00Z`, 'UTC');
      await device.cdp.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
      // dev/mobile/browser/preview-patches.ts derives the font scale from this size.
      await device.cdp.send('Page.enable');
      await device.cdp.send('Page.setFontSizes', { fontSizes: { standard: 16 * fontScale } });
      await provide(undefined);
    },
    { auto: true },
  ],

  dateFormat: ({ locale }, provide) =>
    provide(
      createDateFormat({
        languageTag: locale ?? 'en',
        uses24HourClock: true,
        joinRange: (kind, start, end) => t(`common.range.${kind}`, { start, end }),
      }),
    ),

  capture: async ({ app, page, safeAreaInsets }, provide, { file, project }) => {
    // Asserted after the scenario, so that one such control costs no pictures.
    const screenNameByUnlabelledControl: Record<string, string> = {};
    await provide(async (name, landmark, options) => {
      await expect(typeof landmark === 'string' ? app.getText(landmark) : landmark).toBeVisible();
      await waitForStableLayout(page);
      const fileNumber = path.basename(file).slice(0, 2);
      const pathPrefix = path.join(OUTPUT_DIRECTORY, project.name, `${fileNumber}-${name}`);
      const style = buildSystemBarStyle(safeAreaInsets, CLOCK_TIME);
      await page.screenshot({ path: `${pathPrefix}.png`, style });
      if (!options?.isTopOnly) await saveLowerParts(page, pathPrefix, style);
      for (const control of await listUnlabelledControls(page)) {
        screenNameByUnlabelledControl[control] ??= name;
      }
    });
    expect(screenNameByUnlabelledControl, 'controls without a role or a name').toEqual({});
  },
});

export { expect, i18n, t };

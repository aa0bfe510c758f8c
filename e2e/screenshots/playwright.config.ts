import { defineConfig } from '@playwright/test';

import { BASE_CONFIG } from '../support/base-config';
import type { VariantOptions } from './support/test';

const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  safeAreaInsets: { top: 20, bottom: 0 },
};

export default defineConfig<VariantOptions>(BASE_CONFIG, {
  testMatch: /\d\d-[\w-]+\.ts$/,
  outputDir: '../../test-results/screenshots',
  // With APP_URL set, the scenarios use the dev server that is running there.
  globalSetup: process.env.APP_URL ? undefined : '../support/start-dev-server.ts',
  timeout: 300_000,
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'german', use: { ...SMALL_PHONE, locale: 'de-DE' } },
    { name: 'japanese', use: { ...SMALL_PHONE, locale: 'ja-JP' } },
    { name: 'large-text', use: { fontScale: 2 } },
  ],
});

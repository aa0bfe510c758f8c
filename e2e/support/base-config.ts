import { existsSync } from 'node:fs';

import type { PlaywrightTestConfig } from '@playwright/test';

import { getLaunchOptions } from './chromium';

if (existsSync('.env')) process.loadEnvFile();

export const BASE_CONFIG: PlaywrightTestConfig = {
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    // The global setup sets this, and each worker then loads the configuration again.
    baseURL: process.env.APP_URL,
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    permissions: ['microphone'],
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
};

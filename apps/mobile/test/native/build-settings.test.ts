import { existsSync } from 'node:fs';
import path from 'node:path';

import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import createDevConfig from '../../../../dev/mobile/app.config';
import createReleaseConfig from '../../app.config';
import { APP_DIRECTORY, DEV_APP_DIRECTORY } from './expo-cli';

beforeEach(() => {
  vi.stubEnv('NODE_ENV', 'production');
  vi.stubEnv('SOTTO_RELAY_URL', 'https://relay.example.com');
  vi.stubEnv('SOTTO_AI_PROVIDER_NAME', 'Example AI');
  vi.stubEnv('SOTTO_PRIVACY_POLICY_URL', 'https://example.com/privacy');
});
afterEach(() => vi.unstubAllEnvs());

test('hands the settings in the environment to the app', () => {
  expect(createReleaseConfig({ projectRoot: APP_DIRECTORY }).extra).toEqual({
    relayUrl: 'https://relay.example.com',
    aiProviderName: 'Example AI',
    privacyPolicyUrl: 'https://example.com/privacy',
  });
});

test.each([
  ['SOTTO_RELAY_URL', undefined],
  ['SOTTO_RELAY_URL', 'http://relay.example.com'],
  ['SOTTO_RELAY_URL', 'https://'],
  ['SOTTO_AI_PROVIDER_NAME', undefined],
])('refuses a production build when %s is %s', (name, value) => {
  vi.stubEnv(name, value);

  expect(() => createReleaseConfig({ projectRoot: APP_DIRECTORY })).toThrow(name);
});

test("resolves the app's assets from the development project", () => {
  const { icon } = createDevConfig({ projectRoot: DEV_APP_DIRECTORY });

  expect(existsSync(path.join(DEV_APP_DIRECTORY, icon))).toBe(true);
});

import { expect, test } from 'vitest';

import { readProviderConfig, readServerConfig, readStoreConfig } from './config';

const DATABASE_URL = 'postgres://relay@localhost/sotto';

test('names an invalid variable and its value', () => {
  expect(() => readServerConfig({ DATABASE_URL, AI_TIMEOUT_MS: 'abc' })).toThrow(
    'AI_TIMEOUT_MS must be a positive integer, received "abc"',
  );
});

test("refuses a provider timeout that the app's own timeout would cut short", () => {
  expect(() => readServerConfig({ DATABASE_URL, AI_TIMEOUT_MS: '180000' })).toThrow(
    'AI_TIMEOUT_MS must be at most 120000, received "180000"',
  );
});

test('names every missing variable', () => {
  expect(() =>
    readProviderConfig({ AI_BASE_URL: 'https://example.com', AI_API_KEY: 'key' }),
  ).toThrow('AI_CHAT_MODEL must be set\nAI_TRANSCRIPTION_MODEL must be set');
});

test('does not print an invalid DATABASE_URL, which may hold a password', () => {
  expect(() => readServerConfig({ DATABASE_URL: 'mysql://relay:secret@localhost' })).toThrow(
    new Error('DATABASE_URL must be a postgres:// URL'),
  );
});

test('treats an empty variable as unset', () => {
  expect(() => readServerConfig({ DATABASE_URL: '' })).toThrow('DATABASE_URL must be set');
});

test('reads a comma-separated list', () => {
  const config = readServerConfig({ DATABASE_URL, TRUSTED_PROXIES: '10.0.0.0/8, loopback' });

  expect(config.trustedProxies).toEqual(['10.0.0.0/8', 'loopback']);
});

test('refuses a store that is configured in part', () => {
  expect(() => readStoreConfig({ GOOGLE_PLAY_PACKAGE_NAME: 'com.example.sotto' })).toThrow(
    'GOOGLE_PLAY_SERVICE_ACCOUNT must be set',
  );
});

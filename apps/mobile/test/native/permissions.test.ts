import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGE_CODES } from '@sotto/shared';
import { describe, expect, test } from 'vitest';

import { APP_DIRECTORY, introspectConfig, runJsonCommand } from './expo-cli';

const config = await introspectConfig(APP_DIRECTORY);
const { ios, android } = config._internal.modResults;

describe('iOS', () => {
  const promptKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  test('asks only for Face ID and the microphone', () => {
    expect(promptKeys.toSorted()).toEqual([
      'NSFaceIDUsageDescription',
      'NSMicrophoneUsageDescription',
    ]);
  });

  test.each(LANGUAGE_CODES)('has every prompt in %s', (languageCode) => {
    const prompts = config.locales[languageCode].ios;

    expect(promptKeys.filter((key) => !prompts[key])).toEqual([]);
  });

  test("shows Sotto's own prompts instead of the libraries' defaults", () => {
    expect(ios.infoPlist).toMatchObject(config.locales.en.ios);
  });

  test('has no background mode', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  test('has no entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });
});

describe('Android', () => {
  const { manifest } = android.manifest;

  /** Gradle merges each linked library's manifest into the app's. */
  async function listLibraryPermissions() {
    const resolve = (command) =>
      runJsonCommand(APP_DIRECTORY, ['expo-modules-autolinking', command, '--platform', 'android']);
    const { modules } = await resolve('resolve');
    const { dependencies } = await resolve('react-native-config');
    const libraries = [
      ...modules.flatMap((module) => module.projects ?? []),
      ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
    ];
    return libraries
      .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
      .filter((manifestPath) => existsSync(manifestPath))
      .flatMap((manifestPath) => [
        ...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g),
      ])
      .map(([, permission]) => permission);
  }

  test('asks, with its libraries, only for the permissions that Sotto uses', async () => {
    const permissions = new Set(await listLibraryPermissions());
    for (const { $: attributes } of manifest['uses-permission']) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }

    expect([...permissions].toSorted()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.RECORD_AUDIO',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
    ]);
  });

  test('declares no service', () => {
    expect(manifest.application[0].service ?? []).toEqual([]);
  });
});

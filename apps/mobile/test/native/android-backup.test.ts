import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { XML } from 'expo/config-plugins';
import { afterAll, expect, test } from 'vitest';

import withAndroidBackupRules from '../../plugins/with-android-backup-rules';
import { APP_DIRECTORY, introspectConfig } from './expo-cli';

// A kill during a replacement leaves the only whole backup under the second name.
const BACKUP_FILE_ONLY = {
  include: [
    { $: { domain: 'file', path: 'backup/sotto-backup.json' } },
    { $: { domain: 'file', path: 'backup/sotto-backup.complete' } },
  ],
};

const config = await introspectConfig(APP_DIRECTORY);
const applicationAttributes =
  config._internal.modResults.android.manifest.manifest.application[0].$;

// Introspection skips the mods that write files, so this one is run on an empty project.
const platformProjectRoot = await mkdtemp(path.join(tmpdir(), 'sotto-android-'));
await withAndroidBackupRules({}).mods.android.dangerous({ modRequest: { platformProjectRoot } });
afterAll(() => rm(platformProjectRoot, { recursive: true }));

function readRules(attributeName) {
  const resourcePath = `${applicationAttributes[attributeName].replace('@', '')}.xml`;
  return XML.readXMLAsync({
    path: path.join(platformProjectRoot, 'app/src/main/res', resourcePath),
  });
}

test('allows backup', () => {
  expect(applicationAttributes['android:allowBackup']).toBe('true');
});

test('backs up only the backup file on Android 11 and earlier', async () => {
  expect(await readRules('android:fullBackupContent')).toEqual({
    'full-backup-content': BACKUP_FILE_ONLY,
  });
});

test('backs up and transfers only the backup file on Android 12 and later', async () => {
  expect(await readRules('android:dataExtractionRules')).toEqual({
    'data-extraction-rules': {
      'cloud-backup': [BACKUP_FILE_ONLY],
      'device-transfer': [BACKUP_FILE_ONLY],
    },
  });
});

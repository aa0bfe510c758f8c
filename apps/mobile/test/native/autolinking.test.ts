import { describe, expect, test } from 'vitest';

import { APP_DIRECTORY, DEV_APP_DIRECTORY, runJsonCommand } from './expo-cli';

async function resolveModules(projectDirectory, platform) {
  const args = ['expo-modules-autolinking', 'resolve', '--platform', platform];
  return (await runJsonCommand(projectDirectory, args)).modules;
}

describe.each([
  ['the release', APP_DIRECTORY],
  ['the development build', DEV_APP_DIRECTORY],
])('%s', (_, projectDirectory) => {
  test('links both local modules on iOS', async () => {
    const modules = await resolveModules(projectDirectory, 'apple');

    const classNames = modules.flatMap((module) => module.modules).map((entry) => entry.class);
    expect(classNames).toEqual(
      expect.arrayContaining(['DiaryPrivacyModule', 'StoreBillingModule']),
    );
  });

  test('links both local modules on Android', async () => {
    const modules = await resolveModules(projectDirectory, 'android');

    const classNames = modules
      .flatMap((module) => module.projects ?? [])
      .flatMap((project) => project.modules)
      .map((entry) => entry.classifier);
    expect(classNames).toEqual(
      expect.arrayContaining([
        'app.sotto.diaryprivacy.DiaryPrivacyModule',
        'app.sotto.storebilling.StoreBillingModule',
      ]),
    );
  });
});

test('the release does not link the development client', async () => {
  const modules = await resolveModules(APP_DIRECTORY, 'apple');

  expect(modules.filter((module) => module.packageName.startsWith('expo-dev-'))).toEqual([]);
});

import { expect, t, test, TRIAL_WALLET } from './support/test';

test.beforeEach(async ({ app }) => {
  await app.launch({ diary: 'sample', wallet: TRIAL_WALLET });
  await app.openTab('settings');
});

test('focus, language, AI, help and privacy', async ({ app, capture }) => {
  await capture('settings', t('settings.groups.focus'));
  for (const [name, rowLabel, landmark] of [
    ['skill', t('settings.rows.skill'), t('profile.skillTitle')],
    ['goals', t('settings.rows.goals'), t('profile.goalsTitle')],
    ['language', t('profile.language'), t('profile.languageNote')],
    ['ai', t('settings.ai.title'), t('settings.ai.heading')],
    ['privacy', t('settings.privacy.title'), t('settings.privacy.heading')],
  ]) {
    await app.tap(rowLabel);
    await capture(`settings-${name}`, landmark);
    await app.goBack();
  }

  await app.tap(t('settings.rows.intro'));
  await capture('settings-intro', t('recording.intro.title'));
  await app.tap(t('recording.intro.remove'));
  await capture('settings-intro-remove', t('recording.intro.removeTitle'));
  await app.tap(t('common.cancel'));
  await app.goBack();

  await app.tap(t('safety.help.title'));
  await capture('help', t('safety.help.heading'));
  await app.tap(t('safety.help.country'));
  await capture('help-countries', t('safety.help.deviceCountry'));
  await app.tap(t('safety.help.otherCountry'), 'radio');
  await capture('help-unlisted-country', t('safety.help.localEmergencyMessage'));
});

test('reminders and app lock', async ({ app, capture, device, page }) => {
  await app.tap(t('reminders.title'));
  await capture('reminders-off', t('reminders.introduction'));
  await app.tap(t('reminders.toggle'), 'switch');
  await app.tap(t('reminders.time'));
  await capture('reminders-on', app.getControl(t('reminders.time'), 'textbox'));
  await app.tap(t('reminders.time'));
  for (const weekday of await page.getByRole('checkbox').all()) {
    await weekday.click();
    await expect(weekday).not.toBeChecked();
  }
  await capture('reminders-no-days', t('reminders.noDays'), { isTopOnly: true });
  await app.tap(t('reminders.toggle'), 'switch');
  await device.overrideService('reminders.requestPermission', { result: false });
  await device.overrideService('reminders.hasPermission', { result: false });
  await app.tap(t('reminders.toggle'), 'switch');
  await capture('reminders-denied', t('reminders.deniedTitle'));
  await app.goBack();

  const restorePasscode = await device.overrideService('authenticator.hasPasscode', {
    result: false,
  });
  await app.tap(t('appLock.title'));
  await capture('app-lock-no-passcode', t('appLock.noPasscodeTitle'));
  await restorePasscode();
  await device.setAppState('active');
  await capture('app-lock', t('appLock.note'));
  await device.overrideService('authenticator.authenticate', { result: true });
  await app.tap(t('appLock.toggle'), 'switch');
  await page.getByRole('switch', { checked: true }).waitFor();
  await device.overrideService('authenticator.authenticate', { result: false });
  await app.relaunch();
  await capture('app-lock-locked', t('appLock.lockedTitle'));
});

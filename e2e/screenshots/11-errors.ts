import { CURRENT_DAY_KEY, t, test, TRIAL_WALLET } from './support/test';

test('storage faults, a crash and an unknown address', async ({ app, capture, device, page }) => {
  await app.launch({ diary: 'sample', wallet: TRIAL_WALLET });
  const restoreWrites = await device.overrideService('keyValueStorage.setMany', 'reject');
  await app.tap(t('diary.type'));
  await app.getControl(t('entries.noteLabel'), 'textbox').fill('The phone is full again.');
  await app.tap(t('common.save'));
  await capture('save-failed', t('errors.saveFailed'));
  await restoreWrites();
  await app.expireToast();

  const restoreReads = await device.overrideService('keyValueStorage.getAllKeys', 'reject');
  await app.relaunch();
  await capture('launch-failed', t('errors.readTitle'));
  await restoreReads();
  await page.evaluate(
    (key) => sottoDev.services.keyValueStorage.setItem(key, '{'),
    `entry:${CURRENT_DAY_KEY}:damaged`,
  );
  await app.tap(t('common.retry'));
  await capture('damaged-entry', t('entries.damaged', { count: 1 }), { isTopOnly: true });

  await device.overrideService('keyValueStorage.getMany', 'reject');
  await app.openTab('reviews');
  await capture('read-failed', t('errors.readTitle'));

  await page.goto('/unknown');
  await capture('not-found', t('errors.notFoundTitle'));
  await app.tap(t('errors.backToDiary'));
  // The type sheet creates the id of its entry while it renders.
  await device.overrideService('system.createId', 'throw');
  await app.tap(t('diary.type'));
  await capture('crash', t('errors.crashTitle'));
});

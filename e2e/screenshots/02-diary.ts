import { CRISIS_TEXT, t, test, TRIAL_WALLET } from './support/test';

test.beforeEach(({ app }) => app.launch({ diary: 'sample', wallet: TRIAL_WALLET }));

test('today and its notices', async ({ app, capture, device }) => {
  await capture('diary', 'Back in today.');
  await device.setOffline(true);
  await capture('diary-offline', t('diary.offline'), { isTopOnly: true });
  await device.setOffline(false);
  await app.setWallet({ trialDaysLeft: 2, credits: 0 });
  await capture('diary-trial-notice', t('credits.trialNotice', { count: 2 }), { isTopOnly: true });
  await app.setWallet({ trialDaysLeft: 0, credits: 40 });
  await capture('diary-after-trial', t('common.creditCount', { count: 3 }), { isTopOnly: true });

  await device.setClock('2026-10-16T21:04:00Z', 'UTC');
  await device.setAppState('active');
  await capture('diary-next-day', t('diary.finishYesterday'));
  await app.typeEntry(CRISIS_TEXT);
  await capture('diary-crisis', t('safety.notice.title'));
});

test('type sheet and entry', async ({ app, capture }) => {
  await app.tap(t('diary.type'));
  await capture('type-empty', t('entries.noteTitle'));
  const noteField = app.getControl(t('entries.noteLabel'), 'textbox');
  await noteField.fill('Cooked properly for once, with the radio on.');
  await capture('type-filled', noteField);
  await noteField.fill('And on it went. '.repeat(313));
  await capture('type-too-long', t('common.charactersOver', { count: 8 }));
  await app.getControl(t('common.close')).press('Escape');

  await app.tap(t('entries.spokenAt', { time: '08:05' }));
  const entryField = app.getControl(t('entries.textLabel'), 'textbox');
  await capture('entry', entryField);
  await entryField.fill('Back in today, and ready to talk to Priya.');
  await app.goBack();
  await capture('entry-unsaved', t('entries.discardTitle'));
  await app.tap(t('entries.keepEditing'));
  await app.tap(t('entries.saveChanges'));
  await capture('entry-saved', app.getControl(t('entries.edit')));
  await app.tap(t('entries.deleteAction'));
  await capture('entry-delete', t('entries.deleteTitle'));
});

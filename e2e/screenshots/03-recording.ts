import { t, test, TRIAL_WALLET } from './support/test';

test.beforeEach(({ app }) => app.launch({ diary: 'empty', wallet: TRIAL_WALLET }));

test('recording sheet', async ({ app, capture, context, device, page }) => {
  await app.tap(t('diary.record'));
  await app.waitForRecordedSeconds(4);
  await capture('recording', t('recording.listening'));
  await app.tap(t('common.cancel'));
  await capture('recording-discard', t('recording.discardTitle'));
  await app.tap(t('recording.keepRecording'));

  const [minutes, seconds] = (await page.getByRole('timer').innerText()).match(/\d+/g) ?? [];
  await page.clock.fastForward((571 - 60 * Number(minutes) - Number(seconds)) * 1000);
  await capture('recording-near-limit', app.getText(/^9:\d\d$/));
  const restoreFiles = await device.overrideService('audioFiles.adoptFile', 'reject');
  await page.clock.fastForward(30_000);
  await capture('recording-save-failed', t('recording.saveFailedTitle'));
  await restoreFiles();
  await app.tap(t('common.tryAgain'));

  await app.tap(t('diary.record'));
  await app.waitForRecordedSeconds(1);
  await device.setAppState('background');
  await device.setAppState('active');
  await capture('recording-interrupted', t('recording.savedAtInterruption'));
  await app.expireToast();

  await context.clearPermissions();
  await context.grantPermissions([]);
  await app.tap(t('diary.record'));
  await capture('recording-microphone-denied', t('recording.deniedTitle'));
});

test('recordings that are not text yet', async ({ app, capture, device, relay }) => {
  await device.setOffline(true);
  await app.record();
  await capture('pending-offline', t('entries.waiting.offline'));
  await app.getText(t('entries.savedTitle')).click();
  await capture('pending-detail', app.getControl(t('entries.play')));
  await app.goBack();

  await relay.failCalls('/v1/transcribe', 'provider_failed');
  await device.setOffline(false);
  await capture('pending-retrying', t('entries.waiting.retrying'));
  await app.typeEntry('Cooked properly for once, with the radio on.');
  await app.tap(t('coaching.finish'));
  await capture('pending-finish-warning', t('coaching.pendingTitle', { count: 1 }));
  await app.tap(t('common.notNow'));

  await relay.failCalls('/v1/transcribe', 'no_speech');
  const releaseCalls = await relay.holdCalls('/v1/transcribe');
  await device.setAppState('active');
  await capture('transcribing', t('entries.transcribing'));
  releaseCalls();
  await capture('failed', t('entries.failedTitle'));
  await app.getText(t('entries.failedTitle')).click();
  await capture('failed-detail', app.getControl(t('entries.play')));
  await app.tap(t('entries.typeInstead'));
  await capture('failed-type-instead', app.getControl(t('entries.textLabel'), 'textbox'));
});

test('recording without credits or consent', async ({ app, capture, relay }) => {
  await app.setWallet({ trialDaysLeft: 0, credits: 0 });
  // The shortfall of a long recording, so that a top-up asks before it spends.
  await relay.failCalls('/v1/transcribe', 'insufficient_credits', {
    shortfall: { requiredCredits: 11, credits: 0 },
  });
  await app.tap(t('diary.record'));
  await app.waitForRecordedSeconds(1);
  await capture('unpaid-recording', t('recording.balance', { count: 0 }));
  await app.tap(t('recording.stop'));
  await capture('unpaid-prompt', t('credits.prompt.title', { count: 11 }));
  await app.tap(t('common.notNow'));
  await capture('unpaid-card', t('entries.waiting.needsCredits'));
  await app.setWallet({ trialDaysLeft: 0, credits: 50 });
  await capture('unpaid-approval', t('recording.approveTitle', { count: 1 }));
  await app.tap(t('common.notNow'));
  await capture('unpaid-awaiting-approval', t('entries.waiting.needsApproval'));

  await app.openTab('settings');
  await app.tap(t('settings.ai.title'));
  await app.tap(t('settings.ai.toggle', { provider: 'OpenAI' }), 'switch');
  await app.goBack();
  await app.openTab('diary');
  await capture('without-consent-card', t('entries.waiting.needsConsent'));
  await app.typeEntry('Cooked properly for once, with the radio on.');
  await app.tap(t('coaching.finish'));
  await app.tap(t('coaching.finishAnyway'));
  await capture('without-consent-prompt', t('credits.consent.message'));
});

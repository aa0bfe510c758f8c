import { CRISIS_TEXT, expect, t, test, TRIAL_WALLET } from './support/test';

test('thread and its states', async ({ app, capture, device, page, relay }) => {
  await app.launch({ diary: 'sample', wallet: TRIAL_WALLET });
  await app.openTab('ask');
  await capture('ask', 'What helps when work gets too much?');
  await app.getControl(t('safety.report.action')).last().click();
  await capture('ask-report', t('safety.report.titles.answer'));
  await app.tap(t('common.cancel'));
  await app.tap(t('common.more'));
  await capture('ask-menu', t('ask.clear.action'));
  await app.tap(t('ask.clear.action'));
  await capture('ask-clear', t('ask.clear.title'));
  await app.tap(t('ask.clear.confirm'));
  await capture('ask-suggestions', t('ask.emptyTitle'));

  await relay.failCalls('/v1/ask', 'provider_failed');
  const releaseCalls = await relay.holdCalls('/v1/ask');
  await app.askQuestion('What did I say about Lisbon?');
  await capture('ask-waiting', t('ask.waiting'));
  releaseCalls();
  await capture('ask-failed', t('errors.call.providerFailed'));
  await relay.restoreCalls('/v1/ask');
  await app.tap(t('common.retry'));
  await capture('ask-answered', t('ask.aiLabel'));

  await app.tap(t('common.more'));
  await app.tap(t('ask.clear.action'));
  await app.tap(t('ask.clear.confirm'));
  await expect(app.getText(t('ask.emptyTitle'))).toBeVisible();
  await app.setWallet({ trialDaysLeft: 0, credits: 0 });
  await app.askQuestion('Zeppelin?');
  await capture('ask-no-match', t('ask.noMatch'));
  await page.getByRole('button', { name: t('ask.lookAcrossRecent') }).click();
  await capture('ask-buy-prompt', t('credits.prompt.title', { count: 1 }));
  await app.tap(t('common.notNow'));

  await device.setOffline(true);
  await capture('ask-offline', t('errors.call.offline'));
  await app.askQuestion(CRISIS_TEXT);
  await capture('ask-crisis', t('safety.notice.title'));
});

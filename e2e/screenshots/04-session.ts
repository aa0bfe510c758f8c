import { composeCrisisSession } from '../../dev/relay/provider/compose-session';
import { t, test, TRIAL_WALLET } from './support/test';

test.beforeEach(({ app }) => app.launch({ diary: 'sample', wallet: TRIAL_WALLET }));

test('finishing a day', async ({ app, capture, relay }) => {
  await relay.failCalls('/v1/coach', 'provider_failed');
  await app.tap(t('coaching.finish'));
  await capture('session-failed', t('coaching.failedTitle'));
  await app.goBack();
  await capture('diary-session-failed', t('errors.call.providerFailed'), { isTopOnly: true });

  await relay.restoreCalls('/v1/coach');
  const releaseCalls = await relay.holdCalls('/v1/coach');
  await app.tap(t('coaching.finish'));
  await capture('session-waiting', t('coaching.waitingMessage'));
  await app.goBack();
  await capture('diary-session-waiting', t('coaching.waitingTitle'), { isTopOnly: true });
  releaseCalls();
  await capture('diary-finished', app.getControl(t('coaching.coachAgain')), { isTopOnly: true });

  await app.tap(t('coaching.title'));
  await capture('session', t('safety.aiLabel'));
  await app.goBack();
  await app.typeEntry('Cooked properly for once, with the radio on.');
  await app.getText(t('coaching.newEntries', { count: 1 })).scrollIntoViewIfNeeded();
  await capture('diary-new-entries', t('coaching.newEntries', { count: 1 }), { isTopOnly: true });
  await app.tap(t('coaching.coachAgain'));
  await capture('coach-again', t('coaching.againTitle'));
});

test('crisis, menu and report', async ({ app, capture, page, relay }) => {
  await page.route('**/v1/coach', (route) => {
    const session = composeCrisisSession(route.request().postDataJSON());
    return route.fulfill({ json: { ...session, isCrisis: true, creditsCharged: 0 } });
  });
  await app.tap(t('coaching.finish'));
  await capture('session-crisis', t('safety.aiLabel'));

  await app.tap(t('common.more'));
  await capture('session-menu', t('coaching.deleteAction'));
  await app.tap(t('safety.report.action'));
  await capture('report', t('safety.report.titles.session'));
  await relay.failCalls('/v1/reports', 'service_unavailable');
  await app.tap(t('safety.report.reasons.inaccurate'), 'radio');
  await app.tap(t('safety.report.send'));
  await capture('report-failed', t('safety.report.failed'));
  await relay.restoreCalls('/v1/reports');
  await app.tap(t('safety.report.send'));
  await capture('report-sent', t('safety.report.sent'), { isTopOnly: true });
  await app.expireToast();

  await app.tap(t('common.more'));
  await app.tap(t('coaching.deleteAction'));
  await capture('session-delete', t('coaching.deleteTitle'));
});

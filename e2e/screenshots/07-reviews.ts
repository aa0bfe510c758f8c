import { t, test, TRIAL_WALLET } from './support/test';

test('list, generation and menu', async ({ app, capture, device, relay }) => {
  await app.launch({ diary: 'sample', wallet: TRIAL_WALLET });
  await app.openTab('reviews');
  await capture('reviews', t('reviews.week.ready'));

  await relay.failCalls('/v1/review', 'provider_failed');
  const releaseCalls = await relay.holdCalls('/v1/review');
  await app.getControl(t('reviews.generate')).first().click();
  await capture('review-waiting', t('reviews.waitingMessage'));
  releaseCalls();
  await capture('review-failed', t('reviews.unwritten'));
  await app.goBack();
  await capture('reviews-failed', t('errors.call.providerFailed'), { isTopOnly: true });
  await relay.restoreCalls('/v1/review');
  await app.getControl(t('reviews.generate')).first().click();
  await capture('review-week', app.getControl(t('common.more')));

  await app.tap(t('common.more'));
  await capture('review-menu', t('reviews.delete.action'));
  await app.tap(t('reviews.regenerate.action'));
  await capture('review-regenerate', t('reviews.regenerate.title'));
  await app.tap(t('common.cancel'));
  await app.tap(t('common.more'));
  await app.tap(t('reviews.delete.action'));
  await capture('review-delete', t('reviews.delete.title'));
  await app.tap(t('common.cancel'));
  await app.goBack();

  await app.tap(t('reviews.generate'));
  await capture('review-month', app.getControl(t('common.more')));
  await app.goBack();
  await capture('reviews-all-written', app.getControl(t('common.tabs.reviews'), 'tab'), {
    isTopOnly: true,
  });

  // Two weeks later, the last week holds too few days.
  await device.setClock('2026-10-29T21:04:00Z', 'UTC');
  await device.setAppState('active');
  await capture('reviews-not-ready', t('reviews.week.last'), { isTopOnly: true });
});

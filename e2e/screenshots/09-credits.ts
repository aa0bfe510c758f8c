import { t, test, TRIAL_WALLET } from './support/test';

const OTHER_RECOVERY_CODE = '1B9D-6BCD-BBFD-4B2D-9B5D-AB8D-FBBD-4BED';

test.beforeEach(({ app }) => app.launch({ diary: 'sample', wallet: TRIAL_WALLET }));

test('buy prompt and purchases', async ({ app, capture, device, relay }) => {
  const buyLabel = t('credits.packs.buy', { count: 150, price: '$6.99' });
  await app.setWallet({ trialDaysLeft: 0, credits: 2 });
  await app.tap(t('coaching.finish'));
  await capture('buy-prompt', t('credits.prompt.title', { count: 1 }));
  await app.tap(t('credits.buy'));
  await capture('credits', buyLabel);

  for (const scenario of ['cancelled', 'failed', 'pending'] as const) {
    await device.setStoreScenario(scenario);
    await app.tap(buyLabel);
    await capture(`credits-${scenario}`, t(`credits.purchase.${scenario}`), { isTopOnly: true });
  }

  await device.setStoreScenario('purchased');
  await relay.failCalls('/v1/purchases', 'store_unavailable');
  const releaseCalls = await relay.holdCalls('/v1/purchases');
  await app.tap(buyLabel);
  await capture('credits-purchasing', t('credits.purchase.purchasing'), { isTopOnly: true });
  releaseCalls();
  await capture('credits-deferred', t('credits.purchase.deferred'), { isTopOnly: true });
  await relay.failCalls('/v1/purchases', 'receipt_invalid');
  await device.setAppState('active');
  await capture('credits-rejected', t('credits.purchase.rejected'), { isTopOnly: true });
  await relay.restoreCalls('/v1/purchases');
  await device.setAppState('active');
  await capture('credits-bought', t('credits.purchase.credited', { count: 152 }), {
    isTopOnly: true,
  });
  await app.expireToast();
  await app.openTab('settings');
  await capture('settings-with-credits', t('credits.balance.neverExpire'), { isTopOnly: true });
});

test('store states and recovery code', async ({ app, capture, device, page }) => {
  await app.openTab('settings');
  await device.setStoreScenario('unavailable');
  await app.tap(t('credits.buy'));
  await capture('credits-store-unavailable', t('credits.packs.unavailableTitle'));
  await device.setOffline(true);
  await capture('credits-offline', t('credits.packs.offlineMessage'));
  await app.goBack();
  await device.setOffline(false);
  await device.overrideService('billing.listPacks', 'hang');
  await app.tap(t('credits.buy'));
  await capture('credits-loading', app.getControl(t('common.loading'), 'progressbar').first(), {
    isTopOnly: true,
  });

  await app.tap(t('credits.packs.recoveryLink'), 'link');
  await capture('recovery', t('credits.recovery.ownCodeTitle'));
  await app.tap(t('credits.recovery.enterCode'));
  await capture('recovery-enter-code', t('credits.recovery.sheetTitle'));
  await app.getControl(t('credits.recovery.fieldLabel'), 'textbox').fill(OTHER_RECOVERY_CODE);
  await app.tap(t('credits.recovery.submit'));
  await capture('recovery-unknown-code', t('errors.call.recoveryCodeUnknown'));
  const wallet = { credits: 120, trialDaysLeft: 0, trialEndsAt: '2026-10-01T00:00:00+00:00' };
  await page.route('**/v1/wallet/transfer', (route) => route.fulfill({ json: wallet }));
  await app.tap(t('credits.recovery.submit'));
  await capture('recovery-transferred', t('credits.recovery.transferred', { count: 120 }));
});

import { expect, test } from '../support/test';

test.beforeEach(async ({ app }) => {
  await app.launch({ diary: 'sample', wallet: { trialDaysLeft: 0, credits: 2 } });
});

async function buySmallPack(app) {
  await app.tap('Buy credits');
  await app.tap('50 credits', 'radio');
  await app.tap('Buy 50 credits');
  await expect(app.getControl('Settings', 'tab')).toBeVisible();
}

test('acceptance check 6: offers credits in place of a session that costs more than the balance', async ({
  app,
  relay,
}) => {
  await app.tap('Finish & Coach');

  await expect(app.getText('A session costs 3 credits and you have 2.')).toBeVisible();
  await expect(app.getControl('Buy credits')).toBeVisible();
  await app.tap('Not now');
  await expect(app.getControl('Finish & Coach')).toBeEnabled();
  await expect(app.getControl('Your reflection')).toBeHidden();
  expect(await relay.getCredits()).toBe(2);
});

test('acceptance check 7: adds 50 credits for the small pack', async ({ app, relay }) => {
  await app.openTab('settings');

  await buySmallPack(app);

  await expect(app.getText(/^52 credits$/)).toBeVisible();
  expect(await relay.getCredits()).toBe(52);
});

test('acceptance check 7: adds nothing for a repeated receipt', async ({
  app,
  device,
  page,
  relay,
}) => {
  await app.openTab('settings');
  const firstDelivery = page.waitForRequest('**/v1/purchases');
  await buySmallPack(app);
  await device.setStoreScenario('repeat');

  const secondDelivery = page.waitForRequest('**/v1/purchases');
  await buySmallPack(app);

  expect((await secondDelivery).postData()).toBe((await firstDelivery).postData());
  expect(await relay.getCredits()).toBe(52);
});

import { expect, test } from '../support/test';

function parseRecords(exportJson) {
  const { profile, entries, sessions, reviews, askMessages } = JSON.parse(exportJson);
  return { goals: profile.goals, entries, sessions, reviews, askMessages };
}

test.beforeEach(async ({ app }) => {
  await app.launch({ diary: 'sample', wallet: { trialDaysLeft: 0, credits: 40 } });
  await app.openTab('settings');
});

test('acceptance check 11: returns to onboarding with an empty diary after Delete all data', async ({
  app,
}) => {
  await app.deleteAllData();

  await app.completeOnboarding();
  await app.tap('Search');
  await expect(app.getText('Nothing to search yet')).toBeVisible();
});

test('acceptance check 11: deletes the wallet on the relay', async ({ app, device, relay }) => {
  const token = await device.readSecret('relayToken');
  const installId = await device.readSecret('installId');

  await app.deleteAllData();

  await expect
    .poll(async () => (await relay.send('GET', '/v1/wallet', { token })).status())
    .toBe(401);
  const transfer = await relay.send('POST', '/v1/wallet/transfer', {
    data: { recoveryCode: installId },
  });
  expect(await transfer.json()).toMatchObject({ code: 'recovery_code_unknown' });
});

test('restores every record from an export after Delete all data', async ({ app }) => {
  const exportJson = await app.exportDiary();
  await app.deleteAllData();

  await app.tap('Restore or import a diary', 'link');
  await app.importFile(exportJson);
  await app.tap('Done');
  await app.tap('Agree and continue');

  await expect(app.getText('The heron has a friend.')).toBeVisible();
  await app.openTab('settings');
  expect(parseRecords(await app.exportDiary())).toEqual(parseRecords(exportJson));
});

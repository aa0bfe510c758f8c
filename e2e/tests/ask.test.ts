import { expect, test } from '../support/test';

test('opens the day that an answer cites', async ({ app, device, page }) => {
  await device.setClock('2026-10-05T20:00:00Z', 'UTC');
  await app.launch({ diary: 'empty', wallet: { trialDaysLeft: 0, credits: 10 } });
  await app.typeEntry('Took the ferry in Lisbon.');
  await device.setClock('2026-10-15T20:00:00Z', 'UTC');
  await app.openTab('ask');
  await app.askQuestion('What did I do in Lisbon?');

  await app.tap('Open 5 October');

  await expect(app.getControl('5 October', 'heading')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Took the ferry in Lisbon.' })).toBeVisible();
});

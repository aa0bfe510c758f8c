import { expect, test } from '../support/test';

test.afterEach(({ relay }) => relay.setProviderScenario('success'));

test('charges nothing when the provider responds with 500', async ({ app, relay }) => {
  await app.launch({ diary: 'sample', wallet: { trialDaysLeft: 0, credits: 10 } });
  await relay.setProviderScenario('serverError');

  await app.tap('Finish & Coach');

  await expect(app.getText('The coach didn’t answer this time.')).toBeVisible();
  expect(await relay.getCredits()).toBe(10);
});

import { expect, test } from '../support/test';

// The relay's clock is the real one, so credits and not the trial pay for calls on these dates.
const WALLET = { trialDaysLeft: 0, credits: 10 };

test('keeps the day and time of an entry saved at 00:30 in Auckland, in Los Angeles', async ({
  app,
  device,
  page,
}) => {
  await device.setClock('2026-10-15T00:30:00+13:00', 'Pacific/Auckland');
  await app.launch({ diary: 'empty' });
  await app.typeEntry('Packing at midnight.');

  await device.setClock('2026-10-16T09:00:00-07:00', 'America/Los_Angeles');
  await page.reload();

  await app.tap('Thursday 15 October, 1 entry');
  await expect(app.getControl('Typed at 00:30. Packing at midnight.')).toBeVisible();
});

// In both, the date in UTC is another than the local one.
for (const { timeZone, time } of [
  { timeZone: 'Pacific/Pago_Pago', time: '2026-10-15T23:30:00-11:00' },
  { timeZone: 'Pacific/Kiritimati', time: '2026-10-15T00:30:00+14:00' },
]) {
  test(`shows one date in the header, calendar, citation and export at ${time}`, async ({
    app,
    device,
  }) => {
    await device.setClock(time, timeZone);
    await app.launch({ diary: 'empty', wallet: WALLET });

    await app.typeEntry('Swam in the lagoon.');

    await expect(app.getText('Thursday 15 October')).toBeVisible();
    await app.tap('Past days');
    await expect(app.getControl('Today, Thursday 15 October, 1 entry')).toBeVisible();
    await app.goBack();
    await app.openTab('ask');
    await app.askQuestion('When was I at the lagoon?');
    await expect(app.getControl('Open 15 October')).toBeVisible();
    await app.openTab('settings');
    expect(JSON.parse(await app.exportDiary()).entries).toMatchObject([
      { dayKey: '2026-10-15', createdAt: expect.stringMatching(/^2026-10-15T/) },
    ]);
  });
}

test('keeps the 25 hours of a daylight-saving day in one day, in order', async ({
  app,
  device,
  page,
}) => {
  await device.setClock('2026-10-25T01:45:00+01:00', 'Europe/London');
  await app.launch({ diary: 'empty' });
  await app.typeEntry('Before the clocks went back.');
  await device.setClock('2026-10-25T01:15:00+00:00', 'Europe/London');
  await app.typeEntry('After the clocks went back.');
  await device.setClock('2026-10-25T23:30:00+00:00', 'Europe/London');
  await app.typeEntry('In the twenty-fifth hour.');

  await expect(app.getText('Sunday 25 October')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Typed at' })).toHaveText([
    /01:45.*Before/,
    /01:15.*After/,
    /23:30.*twenty-fifth/,
  ]);
});

import { expect, test } from '../support/test';

test('coaches a spoken day in a session that quotes it, and keeps no audio', async ({
  app,
  device,
  page,
}) => {
  await app.launch({ diary: 'empty' });
  // The stand-in provider rotates its transcripts among all tests, so the text is not known here.
  const transcription = page.waitForResponse('**/v1/transcribe');
  await app.record();
  const { text: transcript } = await (await transcription).json();
  await expect(app.getText(transcript)).toBeVisible();

  await app.tap('Finish & Coach');

  await expect(app.getControl('Your reflection', 'heading')).toBeVisible();
  const reflection = await app.getText(/“.+”/).innerText();
  const [quote] = /(?<=“).+?(?=”)/.exec(reflection) ?? [];
  expect(transcript).toContain(quote);
  expect(await device.listAudioFiles()).toEqual([]);
});

test('acceptance check 4: keeps an offline recording until it can become text', async ({
  app,
  device,
  page,
}) => {
  await app.launch({ diary: 'empty' });
  await device.setOffline(true);
  await app.record();
  await expect(app.getText('It becomes text when you’re online.')).toBeVisible();
  await expect(app.getControl('Retry')).toBeVisible();
  expect(await device.listAudioFiles()).toHaveLength(1);

  const transcription = page.waitForResponse('**/v1/transcribe');
  await device.setOffline(false);

  await expect(app.getText((await (await transcription).json()).text)).toBeVisible();
  await expect(app.getControl('Retry')).toBeHidden();
});

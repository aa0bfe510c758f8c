import { expect, test } from 'vitest';

import { buildUpload } from '../../test/audio';
import { startRelayWithWallet } from '../../test/relay';

/** The upload's header says one second, and the provider reports `decodedMinutes`. */
async function startWithUnderstatedAudio(walletOptions, decodedMinutes = 10) {
  const { provider, wallet } = await startRelayWithWallet(walletOptions);
  const usage = { type: 'duration', seconds: decodedMinutes * 60 };
  provider.replaceReplies((reply) => reply.send({ text: 'A long day.', usage }));
  const postUpload = (options?) => wallet.post('/v1/transcribe', buildUpload(), options);
  return { provider, wallet, postUpload };
}

test.each([
  [20, 10],
  [4, 0],
])(
  "settles from the provider's longer duration: %i credits become %i",
  async (credits, expectedCredits) => {
    const { wallet, postUpload } = await startWithUnderstatedAudio({ credits });

    const response = await postUpload();

    expect(response.body.creditsCharged).toBe(credits - expectedCredits);
    expect(await wallet.getCredits()).toBe(expectedCredits);
  },
);

test('charges every minute of audio that is past the length limit', async () => {
  const { postUpload } = await startWithUnderstatedAudio({ credits: 60 }, 50);

  expect((await postUpload()).body.creditsCharged).toBe(50);
});

test('takes no credits for the longer duration during the trial', async () => {
  const { wallet, postUpload } = await startWithUnderstatedAudio({ credits: 20, isInTrial: true });

  await postUpload();

  expect(await wallet.getCredits()).toBe(20);
});

test('charges the longer duration once for a repeated key', async () => {
  const { wallet, postUpload } = await startWithUnderstatedAudio({ credits: 20 });
  await postUpload({ key: 'entry' });

  await postUpload({ key: 'entry' });

  expect(await wallet.getCredits()).toBe(10);
});

test('loses no debit when calls settle at a longer duration concurrently', async () => {
  const { provider, wallet, postUpload } = await startWithUnderstatedAudio({ credits: 250 });
  const releaseReplies = provider.holdReplies();
  const calls = Array.from({ length: 20 }, () => postUpload());
  await provider.waitForRequests(20);

  releaseReplies();
  await Promise.all(calls);

  expect(await wallet.getCredits()).toBe(50);
});

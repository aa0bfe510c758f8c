import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';

import { expect, test } from 'vitest';

import { buildUpload, buildWav, M4A_AUDIO } from '../../test/audio';
import { startRelayWithWallet } from '../../test/relay';

/** With one database connection, requests pass authentication in the order of their arrival. */
const SMALL_BUFFER = { environment: { AUDIO_BUFFER_MB: '1', DATABASE_POOL_SIZE: '1' } };
const LARGE_AUDIO = buildWav(50, 16_000);

/** How React Native's networking modules encode a `FormData`. */
const IOS_ENCODING = {
  boundary: 'aZ09-_.'.repeat(10),
  fieldHeaders: [],
  fileHeaders: ['content-type: audio/x-m4a'],
};
const ANDROID_ENCODING = {
  boundary: randomUUID(),
  fieldHeaders: ['Content-Length: 2'],
  fileHeaders: ['Content-Type: audio/mp4', `Content-Length: ${M4A_AUDIO.length}`],
};

function encodeUpload({ boundary, fieldHeaders, fileHeaders }, audio) {
  const encodePartHead = (disposition, headers) =>
    [`--${boundary}`, `content-disposition: form-data; ${disposition}`, ...headers, '\r\n'].join(
      '\r\n',
    );
  const body = Buffer.concat([
    Buffer.from(`${encodePartHead('name="lang"', fieldHeaders)}de\r\n`),
    Buffer.from(encodePartHead('name="audio"; filename="entry.m4a"', fileHeaders)),
    audio,
    Buffer.from(`\r\n--${boundary}--\r\n`),
  ]);
  return { body, headers: { 'content-type': `multipart/form-data; boundary=${boundary}` } };
}

test.each([
  ['iOS', IOS_ENCODING],
  ['Android', ANDROID_ENCODING],
])('reads an upload as %s encodes it', async (_platform, encoding) => {
  const { provider, wallet } = await startRelayWithWallet({ credits: 1 });
  const { body, headers } = encodeUpload(encoding, M4A_AUDIO);

  await wallet.post('/v1/transcribe', body, { headers });

  expect(provider.requests).toMatchObject([{ file: M4A_AUDIO, language: 'de' }]);
});

test('allows a ten-minute recording the time that it takes at 40 kbit/s', async () => {
  const { app } = await startRelayWithWallet();
  const uploadDurationMs = ((2_500_000 * 8) / 40_000) * 1000;

  expect(app.server.requestTimeout).toBeGreaterThan(uploadDurationMs);
});

test('refuses an upload while the audio buffer is full, and accepts it afterwards', async () => {
  const { provider, wallet } = await startRelayWithWallet({ credits: 20 }, SMALL_BUFFER);
  const postUpload = () => wallet.post('/v1/transcribe', buildUpload(LARGE_AUDIO));
  const releaseReplies = provider.holdReplies();
  const firstCall = postUpload();
  await provider.waitForRequests(1);

  const refusedResponse = await postUpload();
  releaseReplies();
  await firstCall;
  const retryResponse = await postUpload();

  expect([refusedResponse.status, retryResponse.status]).toEqual([503, 200]);
});

test('frees the audio buffer when a client disconnects during its upload', async () => {
  const { url, wallet } = await startRelayWithWallet({ isInTrial: true }, SMALL_BUFFER);
  const getUploadStatus = async () =>
    (await wallet.post('/v1/transcribe', buildUpload(LARGE_AUDIO))).status;
  const { body, headers } = encodeUpload(IOS_ENCODING, LARGE_AUDIO);
  const stalledUpload = request(`${url}/v1/transcribe`, {
    method: 'POST',
    headers: { ...headers, authorization: `Bearer ${wallet.token}`, 'idempotency-key': 'stalled' },
  });
  const disconnection = once(stalledUpload, 'error');
  await new Promise((resolve) => stalledUpload.write(body.subarray(0, 600_000), resolve));
  await wallet.getCredits();
  await expect.poll(getUploadStatus, { timeout: 10_000 }).toBe(503);

  stalledUpload.destroy();
  await disconnection;

  await expect.poll(getUploadStatus, { timeout: 10_000 }).toBe(200);
});

import { expect, test } from 'vitest';

import { buildUpload, M4A_AUDIO } from '../../test/audio';
import { createClient, queryDatabase } from '../../test/client';
import { startDatabaseProxy } from '../../test/database-proxy';
import { startGooglePlay } from '../../test/google-play';
import { startRelay } from '../../test/relay';
import { buildAskRequest, buildCoachRequest, buildReviewRequest } from '../../test/requests';

const MARKER = 'ZQXMARKER';
const MARKED_TEXT = `${MARKER} walked by the river.\n    at ${MARKER} (diary.txt:1:1)`;

const MARKED_BODIES = {
  '/v1/coach': buildCoachRequest(MARKED_TEXT, { goals: [MARKER], introText: MARKED_TEXT }),
  '/v1/ask': { ...buildAskRequest(MARKED_TEXT), question: MARKED_TEXT },
  '/v1/review': buildReviewRequest(MARKED_TEXT),
  '/v1/transcribe': buildUpload(M4A_AUDIO, 'en', `${MARKER}.m4a`),
  '/v1/purchases': { billingPlatform: 'googlePlay', receiptToken: MARKER },
  '/v1/reports': { kind: 'session', reason: 'harmful', text: MARKED_TEXT },
  '/v1/wallet/transfer': { recoveryCode: MARKER },
  '/v1/install': { installId: MARKER, firstUseAt: MARKER },
  [`/v1/${MARKER}`]: { text: MARKED_TEXT },
  [`/v1/%zz${MARKER}`]: { text: MARKED_TEXT },
};

/** Providers repeat their input in errors, and the relay's parsers quote what they fail on. */
const PROVIDER_REPLIES = [
  undefined,
  (reply) => reply.send({ text: MARKED_TEXT }),
  (reply) => reply.status(400).send({ error: { message: MARKED_TEXT } }),
  (reply) => reply.status(429).send(MARKED_TEXT),
  (reply) => reply.type('application/json').send(MARKED_TEXT),
  (reply) => reply.send({ choices: [{ message: { content: MARKED_TEXT } }] }),
  (reply) => reply.send({ choices: [{ message: { refusal: MARKED_TEXT } }] }),
];

async function callEveryRoute(client) {
  const responses = [await client.send('GET', `/health?${MARKER}`)];
  responses.push(await client.send('GET', `/v1/wallet?${MARKER}`));
  for (const [path, body] of Object.entries(MARKED_BODIES)) {
    const invalidBodies = [MARKED_TEXT, { [MARKER]: MARKER }, buildUpload(Buffer.from(MARKER))];
    for (const sentBody of [body, ...invalidBodies]) {
      responses.push(await client.post(`${path}?${MARKER}`, sentBody, { key: MARKER }));
    }
  }
  return responses;
}

async function dumpTables() {
  const tables = await queryDatabase("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const dumps = tables.map(({ tablename }) => queryDatabase(`SELECT * FROM ${tablename}`));
  return JSON.stringify(await Promise.all(dumps));
}

test('no log line, table or error holds text or a credential that a request carried', async () => {
  const store = await startGooglePlay();
  const proxy = await startDatabaseProxy();
  const relay = await startRelay({
    environment: { DATABASE_URL: proxy.url, INSTALLS_PER_HOUR: '100', TRANSFERS_PER_HOUR: '100' },
    storeVerifiers: { googlePlay: store.verifier },
  });
  const wallet = await relay.createWallet({ credits: 100 });
  store.addPurchase({ token: MARKER });
  store.failures.consumeStatus = 500;

  const responses = await callEveryRoute(createClient(relay.url, MARKER));
  for (const sendReply of PROVIDER_REPLIES) {
    relay.provider.replaceReplies(sendReply);
    responses.push(...(await callEveryRoute(wallet)));
    store.failures.lookupStatus = 500;
  }
  await wallet.post('/v1/wallet/transfer', { recoveryCode: wallet.installId });
  const tables = await dumpTables();
  await wallet.send('DELETE', `/v1/wallet?${MARKER}`);
  proxy.stop();
  responses.push(...(await callEveryRoute(wallet)));

  const errors = JSON.stringify(responses.filter(({ status }) => status >= 400));
  const logs = relay.logLines.join('');
  expect(logs).toContain('provider_failed');
  expect(tables).toContain(wallet.userId);
  for (const secret of [MARKER, wallet.token, wallet.installId]) {
    expect(logs).not.toContain(secret);
    expect(tables).not.toContain(secret);
    expect(errors).not.toContain(secret);
  }
});

test('logs the route and status of a request', async () => {
  const relay = await startRelay();

  await relay.client.send('GET', '/v1/wallet');

  expect(relay.logLines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ method: 'GET', route: '/v1/wallet', status: 401 }),
  );
});

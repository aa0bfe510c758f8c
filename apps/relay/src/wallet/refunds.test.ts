import { once } from 'node:events';

import { expect, test, vi } from 'vitest';

import { queryDatabase } from '../../test/client';
import { buildCompletion } from '../../test/provider';
import { startRelayWithWallet } from '../../test/relay';
import { buildAskRequest } from '../../test/requests';
import { runTransaction } from '../database/database';
import { lockWallet } from './wallets';

function waitUntilLockIsAwaited(transaction) {
  const statement = 'SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))';
  return vi.waitUntil(async () => (await transaction.execute(statement)).rowCount > 0, 10_000);
}

test.each([
  ['serverError', 502, 'provider_failed'],
  ['rateLimited', 503, 'provider_busy'],
  ['refusal', 502, 'provider_refused'],
  ['malformed', 502, 'provider_failed'],
])('refunds in the %s scenario and responds with %i %s', async (scenario, status, code) => {
  const { wallet, provider } = await startRelayWithWallet({ credits: 10 });
  provider.setScenario(scenario);

  const response = await wallet.postCoach();

  expect(response).toMatchObject({ status, body: { code } });
  expect(await wallet.getCredits()).toBe(10);
});

const answer = { isCrisis: false, answer: 'In Lisbon.', citedDayKeys: [] };
test.each([
  ['is cut off by the token limit', buildCompletion(answer, 'length')],
  ['is stopped by a content filter', buildCompletion(answer, 'content_filter')],
  ['lacks a field', buildCompletion({ answer: 'In Lisbon.' })],
  ['is blank', buildCompletion({ ...answer, answer: ' ' })],
  ['is an HTML page', '<html>Gateway</html>'],
])("refunds when the provider's 200 reply %s", async (_name, providerReply) => {
  const { wallet, provider } = await startRelayWithWallet({ credits: 10 });
  provider.replaceReplies((reply) => reply.send(providerReply));

  const response = await wallet.post('/v1/ask', buildAskRequest());

  expect(response.status).toBe(502);
  expect(await wallet.getCredits()).toBe(10);
});

test.each([
  ['sends no headers', (reply) => reply.hijack()],
  [
    'stalls in the body',
    (reply) => reply.hijack().raw.writeHead(200, { 'content-type': 'application/json' }).write('{'),
  ],
])('times out and refunds when the provider %s', async (_name, sendReply) => {
  const { wallet, provider } = await startRelayWithWallet(
    { credits: 10 },
    { environment: { AI_TIMEOUT_MS: '300' } },
  );
  provider.replaceReplies(sendReply);

  const response = await wallet.postCoach();

  expect(response).toMatchObject({ status: 504, body: { code: 'provider_timeout' } });
  expect(await wallet.getCredits()).toBe(10);
});

test('refunds when the client disconnects', async () => {
  const { wallet, provider } = await startRelayWithWallet({ credits: 10 });
  provider.holdReplies();
  const controller = new AbortController();
  const call = wallet.postCoach({ signal: controller.signal });
  await provider.waitForRequests(1);

  controller.abort();

  await expect(call).rejects.toThrow();
  await expect.poll(wallet.getCredits, { timeout: 10_000 }).toBe(10);
});

test('refunds when the client disconnects while its credits are being reserved', async () => {
  const { app, wallet } = await startRelayWithWallet({ credits: 10 });
  const controller = new AbortController();
  const readCharges = () =>
    queryDatabase('SELECT state FROM charges WHERE user_id = $1', [wallet.userId]);

  await runTransaction(app.database, async (transaction) => {
    await lockWallet(transaction, wallet.userId);
    const call = wallet.postCoach({ signal: controller.signal });
    const [, serverResponse] = await once(app.server, 'request');
    await waitUntilLockIsAwaited(transaction);
    controller.abort();
    await Promise.allSettled([call, once(serverResponse, 'close')]);
  });

  await expect.poll(readCharges, { timeout: 10_000 }).toEqual([{ state: 'refunded' }]);
});

import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createClient } from '../../test/client';
import { startRelay } from '../../test/relay';
import { buildCoachRequest } from '../../test/requests';

function postInstall(relay, forwardedFor) {
  const body = { installId: randomUUID(), firstUseAt: new Date().toISOString() };
  return relay.client.post('/v1/install', body, { headers: { 'x-forwarded-for': forwardedFor } });
}

const BEHIND_PROXY = { environment: { INSTALLS_PER_HOUR: '1', TRUSTED_PROXIES: '127.0.0.1' } };

test('limits installs per address, ignoring X-Forwarded-For by default', async () => {
  const relay = await startRelay({ environment: { INSTALLS_PER_HOUR: '1' } });
  await postInstall(relay, '192.0.2.1');

  const response = await postInstall(relay, '192.0.2.2');

  expect(response).toMatchObject({ status: 429, body: { code: 'install_limit_reached' } });
});

test("lets 50 phones behind one carrier's address install and transfer by default", async () => {
  const relay = await startRelay();
  const statuses = new Set();

  for (let phoneCount = 0; phoneCount < 50; phoneCount += 1) {
    const installId = randomUUID();
    const firstUseAt = new Date().toISOString();
    const install = await relay.client.post('/v1/install', { installId, firstUseAt });
    const wallet = createClient(relay.url, install.body.token);
    const transfer = await wallet.post('/v1/wallet/transfer', { recoveryCode: installId });
    statuses.add(install.status).add(transfer.status);
  }

  expect([...statuses]).toEqual([200]);
});

test('counts the clients of a trusted proxy separately', async () => {
  const relay = await startRelay(BEHIND_PROXY);
  await postInstall(relay, '192.0.2.1');

  expect((await postInstall(relay, '192.0.2.2')).status).toBe(200);
});

test('ignores the addresses that a client sends ahead of the trusted proxy', async () => {
  const relay = await startRelay(BEHIND_PROXY);
  await postInstall(relay, '198.51.100.1, 192.0.2.1');

  expect((await postInstall(relay, '198.51.100.2, 192.0.2.1')).status).toBe(429);
});

test('limits requests that fail authentication, and says when to retry', async () => {
  const { client } = await startRelay({ environment: { REQUESTS_PER_MINUTE: '1' } });
  await client.send('GET', '/v1/wallet');

  const response = await client.send('GET', '/v1/wallet');

  expect(response.body.code).toBe('rate_limited');
  expect(response.headers.get('retry-after')).toMatch(/^\d+$/);
});

test('does not limit the health check', async () => {
  const { client } = await startRelay({ environment: { REQUESTS_PER_MINUTE: '1' } });
  await client.send('GET', '/health');

  expect((await client.send('GET', '/health')).status).toBe(200);
});

test('limits paid calls per wallet', async () => {
  const relay = await startRelay({ environment: { PAID_CALLS_PER_MINUTE: '1' } });
  const first = await relay.createWallet({ isInTrial: true });
  const second = await relay.createWallet({ isInTrial: true });

  const responses = [await first.postCoach(), await first.postCoach(), await second.postCoach()];

  expect(responses.map(({ status }) => status)).toEqual([200, 429, 200]);
});

test.each([
  ['a body over 1 MiB', '/v1/coach', buildCoachRequest('a'.repeat(1_100_000)), 'body_too_large'],
  ['a day over its budget', '/v1/coach', buildCoachRequest('a'.repeat(40_001)), 'invalid_request'],
  ['truncated JSON', '/v1/coach', '{"focus":', 'invalid_request'],
  ['a malformed path', '/v1/%zz', {}, 'invalid_request'],
  ['an unknown path', '/v1/chat', {}, 'not_found'],
])('refuses %s with its error code', async (_name, path, body, code) => {
  const wallet = await (await startRelay()).createWallet({ isInTrial: true });

  expect((await wallet.post(path, body)).body).toEqual({ code, message: expect.any(String) });
});

test('accepts a full day of text with no spaces, in three-byte characters', async () => {
  const wallet = await (await startRelay()).createWallet({ isInTrial: true });

  const response = await wallet.post('/v1/coach', buildCoachRequest('雨'.repeat(40_000)));

  expect(response.status).toBe(200);
});

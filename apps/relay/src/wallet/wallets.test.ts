import { randomUUID } from 'node:crypto';

import { MS_PER_DAY } from '@sotto/shared';
import { describe, expect, test } from 'vitest';

import { countStatuses, createClient, queryDatabase } from '../../test/client';
import { startRelay } from '../../test/relay';

async function installWallet(relay, firstUseMs, installId = randomUUID()) {
  const firstUseAt = new Date(firstUseMs).toISOString();
  const { body } = await relay.client.post('/v1/install', { installId, firstUseAt });
  return (await createClient(relay.url, body.token).send('GET', '/v1/wallet')).body;
}

describe('install', () => {
  test('creates an empty wallet whose trial ends 14 days after firstUseAt', async () => {
    const relay = await startRelay();
    const firstUseMs = Date.now() - 3.5 * MS_PER_DAY;

    expect(await installWallet(relay, firstUseMs)).toEqual({
      credits: 0,
      trialEndsAt: new Date(firstUseMs + 14 * MS_PER_DAY).toISOString(),
      trialDaysLeft: 11,
    });
  });

  test('counts a firstUseAt in the future as now', async () => {
    const wallet = await installWallet(await startRelay(), Date.now() + 365 * MS_PER_DAY);

    expect(Date.parse(wallet.trialEndsAt)).toBeLessThanOrEqual(Date.now() + 14 * MS_PER_DAY);
  });

  test('accepts a firstUseAt in the year 0', async () => {
    const wallet = await installWallet(await startRelay(), Date.parse('0000-01-01T00:00:00Z'));

    expect(wallet.trialDaysLeft).toBe(0);
  });

  test('keeps the credits and the ended trial when it is repeated', async () => {
    const relay = await startRelay();
    const { installId } = await relay.createWallet({ credits: 7 });

    const wallet = await installWallet(relay, Date.now(), installId);

    expect(wallet).toMatchObject({ credits: 7, trialDaysLeft: 0 });
  });

  test('revokes the earlier token when it is repeated', async () => {
    const relay = await startRelay();
    const wallet = await relay.createWallet();

    await installWallet(relay, Date.now(), wallet.installId);

    expect((await wallet.send('GET', '/v1/wallet')).status).toBe(401);
  });
});

describe('authentication', () => {
  test.each([
    ['GET', '/v1/wallet'],
    ['DELETE', '/v1/wallet'],
    ...['wallet/transfer', 'purchases', 'transcribe', 'coach', 'ask', 'review', 'reports'].map(
      (route) => ['POST', `/v1/${route}`],
    ),
  ])('%s %s refuses an unknown token', async (method, path) => {
    const relay = await startRelay();

    const response = await createClient(relay.url, 'unknown').send(method, path);

    expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  });

  test('refuses a request with no token', async () => {
    const relay = await startRelay();

    expect((await relay.client.send('GET', '/v1/wallet')).status).toBe(401);
  });
});

describe('deletion', () => {
  test('leaves no row that names the wallet', async () => {
    const wallet = await (await startRelay()).createWallet();
    await wallet.postPurchase(`dev:credits_50:${randomUUID()}`);
    await wallet.postCoach();

    const response = await wallet.send('DELETE', '/v1/wallet');

    const rows = await queryDatabase(
      `SELECT user_id FROM wallets WHERE user_id = $1
       UNION SELECT user_id FROM charges WHERE user_id = $1
       UNION SELECT user_id FROM purchases WHERE user_id = $1`,
      [wallet.userId],
    );
    expect(response.status).toBe(204);
    expect(rows).toEqual([]);
  });

  test('lets a paid call in progress end normally', async () => {
    const relay = await startRelay();
    const wallet = await relay.createWallet({ credits: 3 });
    const releaseReplies = relay.provider.holdReplies();
    const call = wallet.postCoach();
    await relay.provider.waitForRequests(1);

    await wallet.send('DELETE', '/v1/wallet');
    releaseReplies();

    expect((await call).status).toBe(200);
  });
});

describe('transfer', () => {
  const postTransfer = (wallet, recoveryCode) =>
    wallet.post('/v1/wallet/transfer', { recoveryCode });

  test('moves every credit to the wallet of the caller', async () => {
    const relay = await startRelay();
    const source = await relay.createWallet({ credits: 40 });
    const target = await relay.createWallet({ credits: 2 });

    const response = await postTransfer(target, source.installId);

    expect(response.body.credits).toBe(42);
    expect(await source.getCredits()).toBe(0);
  });

  test('accepts a recovery code in upper case', async () => {
    const relay = await startRelay();
    const source = await relay.createWallet({ credits: 40 });

    const response = await postTransfer(await relay.createWallet(), source.installId.toUpperCase());

    expect(response.body.credits).toBe(40);
  });

  test("changes nothing for the wallet's own recovery code", async () => {
    const wallet = await (await startRelay()).createWallet({ credits: 5 });

    expect((await postTransfer(wallet, wallet.installId)).body.credits).toBe(5);
  });

  test('refuses an unknown recovery code', async () => {
    const wallet = await (await startRelay()).createWallet();

    expect((await postTransfer(wallet, randomUUID())).body.code).toBe('recovery_code_unknown');
  });

  test('conserves the credits under concurrent transfers in both directions', async () => {
    const relay = await startRelay({ environment: { TRANSFERS_PER_HOUR: '100' } });
    const first = await relay.createWallet({ credits: 30 });
    const second = await relay.createWallet({ credits: 12 });

    const responses = await Promise.all(
      Array.from({ length: 40 }, (_, index) =>
        index % 2 ? postTransfer(first, second.installId) : postTransfer(second, first.installId),
      ),
    );

    expect(countStatuses(responses)).toEqual({ 200: 40 });
    expect((await first.getCredits()) + (await second.getCredits())).toBe(42);
  });

  test('limits guesses from one address across wallets', async () => {
    const relay = await startRelay({ environment: { TRANSFERS_PER_HOUR: '1' } });
    await postTransfer(await relay.createWallet(), randomUUID());

    const response = await postTransfer(await relay.createWallet(), randomUUID());

    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  });
});

import { expect, onTestFinished, test, vi } from 'vitest';

import { createClient, expireReservations, queryDatabase } from '../../test/client';
import { startRelay, startRelayWithWallet } from '../../test/relay';
import { runTransaction } from '../database/database';
import { runMaintenance } from './maintenance';
import { lockWallet } from './wallets';

async function startHeldCall() {
  const relay = await startRelay();
  const wallet = await relay.createWallet({ credits: 10 });
  const releaseReplies = relay.provider.holdReplies();
  const call = wallet.postCoach({ key: 'held' });
  await relay.provider.waitForRequests(1);
  const finishCall = () => {
    releaseReplies();
    return call;
  };
  return { ...relay, wallet, finishCall };
}

test('leaves a reservation that has not expired', async () => {
  const { app, wallet, finishCall } = await startHeldCall();

  await runMaintenance(app.database);

  expect(await wallet.getCredits()).toBe(7);
  await finishCall();
});

test('refunds an expired reservation once, however many instances find it', async () => {
  const { app, wallet, finishCall } = await startHeldCall();
  await expireReservations(wallet);

  await Promise.all([
    runMaintenance(app.database),
    runMaintenance(app.database),
    runMaintenance(app.database),
  ]);

  expect(await wallet.getCredits()).toBe(10);
  await finishCall();
});

test('runs again while the instance is up', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const { wallet, finishCall } = await startHeldCall();
  await expireReservations(wallet);

  const getCreditsAfterInterval = () => {
    vi.advanceTimersByTime(15_000);
    return wallet.getCredits();
  };

  await expect.poll(getCreditsAfterInterval, { timeout: 10_000 }).toBe(10);
  await finishCall();
});

test('an instance starts while a refund is blocked in the database', async () => {
  const { app, wallet, finishCall } = await startHeldCall();

  const response = await runTransaction(app.database, async (transaction) => {
    await lockWallet(transaction, wallet.userId);
    await expireReservations(wallet);
    return (await startRelay()).client.send('GET', '/health');
  });

  expect(response.status).toBe(200);
  await finishCall();
});

test('a call that fails after its reservation expired is not refunded twice', async () => {
  const { app, provider, wallet, finishCall } = await startHeldCall();
  await expireReservations(wallet);
  await runMaintenance(app.database);

  provider.replaceReplies((reply) => reply.status(500).send());
  await finishCall();

  expect(await wallet.getCredits()).toBe(10);
});

test('an expired call that fails does not refund the retry of its key', async () => {
  const { app, provider, wallet, finishCall } = await startHeldCall();
  await expireReservations(wallet);
  await runMaintenance(app.database);
  const retryRelay = await startRelay();
  const releaseRetry = retryRelay.provider.holdReplies();
  const retry = createClient(retryRelay.url, wallet.token).postCoach({ key: 'held' });
  await retryRelay.provider.waitForRequests(1);

  provider.replaceReplies((reply) => reply.status(500).send());
  await finishCall();
  releaseRetry();
  await retry;

  expect(await wallet.getCredits()).toBe(7);
});

test('a call that succeeds after its reservation expired reports no charge', async () => {
  const { app, wallet, finishCall } = await startHeldCall();
  await expireReservations(wallet);
  await runMaintenance(app.database);

  expect(await finishCall()).toMatchObject({ status: 200, body: { creditsCharged: 0 } });
});

test.each([
  [29, 1],
  [31, 0],
])('a charge that is %i days old leaves %i rows', async (ageDays, expectedRowCount) => {
  const { app, wallet } = await startRelayWithWallet({ credits: 3 });
  await wallet.postCoach();
  await queryDatabase(
    'UPDATE charges SET created_at = now() - make_interval(days => $2) WHERE user_id = $1',
    [wallet.userId, ageDays],
  );

  await runMaintenance(app.database);

  const rows = await queryDatabase('SELECT FROM charges WHERE user_id = $1', [wallet.userId]);
  expect(rows).toHaveLength(expectedRowCount);
});

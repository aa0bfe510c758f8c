import { expect, onTestFinished, test, vi } from 'vitest';

import { expireReservations, queryDatabase } from '../../test/client';
import { startRelay } from '../../test/relay';

/** An instance runs the maintenance when it starts. */
const runMaintenance = startRelay;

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
  return { provider: relay.provider, wallet, finishCall };
}

test('leaves a reservation that has not expired', async () => {
  const { wallet, finishCall } = await startHeldCall();

  await runMaintenance();

  expect(await wallet.getCredits()).toBe(7);
  await finishCall();
});

test('refunds an expired reservation once, however many instances find it', async () => {
  const { wallet, finishCall } = await startHeldCall();
  await expireReservations(wallet);

  await Promise.all([runMaintenance(), runMaintenance(), runMaintenance()]);

  expect(await wallet.getCredits()).toBe(10);
  await finishCall();
});

test('runs again while the instance is up', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const { wallet, finishCall } = await startHeldCall();
  await expireReservations(wallet);

  vi.advanceTimersByTime(15_000);
  vi.useRealTimers();

  await expect.poll(wallet.getCredits, { timeout: 10_000 }).toBe(10);
  await finishCall();
});

test('a call that fails after its reservation expired is not refunded twice', async () => {
  const { provider, wallet, finishCall } = await startHeldCall();
  await expireReservations(wallet);
  await runMaintenance();

  provider.replaceReplies((reply) => reply.status(500).send());
  await finishCall();

  expect(await wallet.getCredits()).toBe(10);
});

test('a call that succeeds after its reservation expired reports no charge', async () => {
  const { wallet, finishCall } = await startHeldCall();
  await expireReservations(wallet);
  await runMaintenance();

  expect(await finishCall()).toMatchObject({ status: 200, body: { creditsCharged: 0 } });
});

test.each([
  [29, 1],
  [31, 0],
])('a charge that is %i days old leaves %i rows', async (ageDays, expectedRowCount) => {
  const wallet = await (await startRelay()).createWallet({ credits: 3 });
  await wallet.postCoach();
  await queryDatabase(
    'UPDATE charges SET created_at = now() - make_interval(days => $2) WHERE user_id = $1',
    [wallet.userId, ageDays],
  );

  await runMaintenance();

  const rows = await queryDatabase('SELECT FROM charges WHERE user_id = $1', [wallet.userId]);
  expect(rows).toHaveLength(expectedRowCount);
});

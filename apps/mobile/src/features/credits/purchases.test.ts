import { openRuntime } from '@/runtime';
import { createFakePhone } from '@test/fake-phone';
import { buildErrorReply } from '@test/fakes/relay';
import { KillSwitch } from '@test/kill-switch';
import { buyPack, settleUnfinishedPurchases } from './purchases';

const PURCHASE_ROUTE = 'POST /v1/purchases';

beforeEach(() => {
  jest.useFakeTimers();
});

async function openPhone() {
  const phone = createFakePhone();
  return { phone, runtime: await openRuntime(phone) };
}

test('credits a payment exactly once when the app is killed after any step', async () => {
  const paymentCounts = new Set<number>();
  for (let effectCount = 1, isKilled = true; isKilled; effectCount += 1) {
    const phone = createFakePhone();
    const killSwitch = new KillSwitch();
    const runtime = await openRuntime(killSwitch.guardServices(phone));
    killSwitch.killAfterEffects(effectCount);
    void buyPack(runtime, 'small');
    await jest.runAllTimersAsync();
    isKilled = killSwitch.isKilled;

    const relaunchedRuntime = await openRuntime(phone);
    await settleUnfinishedPurchases(relaunchedRuntime);

    const { credits } = await relaunchedRuntime.relay.getWallet();
    expect(credits).toBe(50 * phone.billing.payments.length);
    expect(phone.billing.unfinishedPurchases).toEqual([]);
    paymentCounts.add(phone.billing.payments.length);
  }
  expect([...paymentCounts]).toEqual([0, 1]);
});

test('takes no payment while the relay is unreachable', async () => {
  const { phone, runtime } = await openPhone();
  phone.relay.failRoute('GET /v1/wallet', 'service_unavailable');

  await buyPack(runtime, 'small');

  expect(phone.billing.payments).toEqual([]);
});

test.each([
  ['a server error', buildErrorReply('internal_error')],
  ['a rate limit', buildErrorReply('rate_limited')],
  ['an unreachable store', buildErrorReply('store_unavailable')],
  ['a payment that is still pending', buildErrorReply('purchase_pending')],
  ['a rejection', buildErrorReply('receipt_invalid')],
  ['a captive portal', { status: 200, data: '<html></html>' }],
])('leaves a purchase unfinished after %s', async (_description, reply) => {
  const { phone, runtime } = await openPhone();
  phone.relay.intercept(PURCHASE_ROUTE, () => reply);

  await buyPack(runtime, 'small');

  expect(phone.billing.unfinishedPurchases).toHaveLength(1);
});

test('credits a purchase once when the reply to its receipt was lost', async () => {
  const { phone, runtime } = await openPhone();
  const restoreRoute = phone.relay.intercept(PURCHASE_ROUTE, (_request, handleNormally) => {
    handleNormally();
    throw new Error('Connection reset');
  });
  await buyPack(runtime, 'small');
  restoreRoute();

  expect(await settleUnfinishedPurchases(runtime)).toEqual(['credited']);
  expect(phone.relay.wallet.credits).toBe(50);
});

test('credits a rejected purchase once the relay accepts it', async () => {
  const { phone, runtime } = await openPhone();
  const restoreRoute = phone.relay.failRoute(PURCHASE_ROUTE, 'receipt_invalid');
  await buyPack(runtime, 'small');
  restoreRoute();

  await settleUnfinishedPurchases(runtime);

  expect(phone.relay.wallet.credits).toBe(50);
});

test('finishes a rejected purchase that the store has refunded, and reports nothing', async () => {
  const { phone, runtime } = await openPhone();
  phone.billing.recordPayment('small').isRevoked = true;
  phone.relay.failRoute(PURCHASE_ROUTE, 'receipt_invalid');

  expect(await settleUnfinishedPurchases(runtime)).toEqual([]);
  expect(phone.billing.unfinishedPurchases).toEqual([]);
});

test('credits the purchases that follow a rejected one', async () => {
  const { phone, runtime } = await openPhone();
  phone.billing.recordPayment('small').receiptToken = 'unverifiable';
  phone.billing.recordPayment('medium');

  await settleUnfinishedPurchases(runtime);

  expect(phone.relay.wallet.credits).toBe(150);
});

test('reports a purchase as credited when the store fails to finish it', async () => {
  const { phone, runtime } = await openPhone();
  jest.spyOn(phone.billing, 'finishPurchase').mockRejectedValue(new Error('Disconnected'));

  expect(await buyPack(runtime, 'small')).toMatchObject({ outcome: 'credited' });
});

import { openRuntime } from '@/runtime/open-runtime';
import { installFakeClock } from '@test/clock';
import { buildErrorReply } from '@test/fakes/relay';
import { collectKilledPhones } from '@test/killed-phones';
import { createOnboardedPhone, openDiary } from '@test/open-diary';
import { buyPack, settleUnfinishedPurchases } from './purchases';

const PURCHASE_ROUTE = 'POST /v1/purchases';

beforeEach(installFakeClock);

test('credits a payment exactly once when the app is killed after any step', async () => {
  const phones = await collectKilledPhones(createOnboardedPhone, (runtime) =>
    buyPack(runtime, 'small'),
  );

  for (const phone of phones) {
    const runtime = await openRuntime(phone);
    await settleUnfinishedPurchases(runtime);

    expect((await runtime.relay.getWallet()).credits).toBe(50 * phone.billing.payments.length);
    expect(phone.billing.unfinishedPurchases).toEqual([]);
  }
  expect(new Set(phones.map(({ billing }) => billing.payments.length))).toEqual(new Set([0, 1]));
});

test('takes no payment while the relay is unreachable', async () => {
  const { phone, ...runtime } = await openDiary();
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
  const { phone, ...runtime } = await openDiary();
  phone.relay.intercept(PURCHASE_ROUTE, () => reply);

  await buyPack(runtime, 'small');

  expect(phone.billing.unfinishedPurchases).toHaveLength(1);
});

test('credits a purchase once when the reply to its receipt was lost', async () => {
  const { phone, ...runtime } = await openDiary();
  const restoreRoute = phone.relay.dropReplies(PURCHASE_ROUTE);
  await buyPack(runtime, 'small');
  restoreRoute();

  expect(await settleUnfinishedPurchases(runtime)).toEqual(['credited']);
  expect(phone.relay.wallet.credits).toBe(50);
});

test('credits a rejected purchase once the relay accepts it', async () => {
  const { phone, ...runtime } = await openDiary();
  const restoreRoute = phone.relay.failRoute(PURCHASE_ROUTE, 'receipt_invalid');
  await buyPack(runtime, 'small');
  restoreRoute();

  await settleUnfinishedPurchases(runtime);

  expect(phone.relay.wallet.credits).toBe(50);
});

test('finishes a rejected purchase that the store has refunded, and reports nothing', async () => {
  const { phone, ...runtime } = await openDiary();
  phone.billing.recordPayment('small').isRevoked = true;
  phone.relay.failRoute(PURCHASE_ROUTE, 'receipt_invalid');

  expect(await settleUnfinishedPurchases(runtime)).toEqual([]);
  expect(phone.billing.unfinishedPurchases).toEqual([]);
});

test('credits the purchases that follow a rejected one', async () => {
  const { phone, ...runtime } = await openDiary();
  phone.billing.recordPayment('small').receiptToken = 'unverifiable';
  phone.billing.recordPayment('medium');

  await settleUnfinishedPurchases(runtime);

  expect(phone.relay.wallet.credits).toBe(150);
});

test('reports a purchase as credited when the store fails to finish it', async () => {
  const { phone, ...runtime } = await openDiary();
  jest.spyOn(phone.billing, 'finishPurchase').mockRejectedValue(new Error('Disconnected'));

  expect(await buyPack(runtime, 'small')).toMatchObject({ outcome: 'credited' });
});

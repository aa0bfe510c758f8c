import { expect, test } from 'vitest';

import { startGooglePlay } from '../../test/google-play';
import { startRelay } from '../../test/relay';

async function startWithGooglePlay() {
  const store = await startGooglePlay();
  const relay = await startRelay({ storeVerifiers: { googlePlay: store.verifier } });
  const wallet = await relay.createWallet();
  return { store, wallet, submitPurchase: ({ token }) => wallet.postPurchase(token, 'googlePlay') };
}

test.each([
  ['the pack of the verified product', { productId: 'credits_150' }, 150],
  ['each unit of the quantity', { quantity: 2 }, 100],
  ['only the units that were not refunded', { quantity: 3, refundableQuantity: 1 }, 50],
  ["a license tester's purchase", { isTest: true }, 50],
])('credits %s', async (_name, fields, expectedCredits) => {
  const { store, submitPurchase } = await startWithGooglePlay();

  const response = await submitPurchase(store.addPurchase(fields));

  expect(response.body.credits).toBe(expectedCredits);
});

test('consumes a credited purchase', async () => {
  const { store, submitPurchase } = await startWithGooglePlay();
  const purchase = store.addPurchase();

  await submitPurchase(purchase);

  expect(purchase.isConsumed).toBe(true);
});

test('consumes a duplicate whose first consumption failed, and credits it once', async () => {
  const { store, submitPurchase } = await startWithGooglePlay();
  const purchase = store.addPurchase();
  store.failures.consumeStatus = 503;
  const first = await submitPurchase(purchase);
  store.failures.consumeStatus = undefined;

  const duplicate = await submitPurchase(purchase);

  expect([first.body.credits, duplicate.body.credits]).toEqual([50, 50]);
  expect(purchase.isConsumed).toBe(true);
});

test.each([
  ['is pending', { purchaseState: 'PENDING' }, 'purchase_pending'],
  ['is cancelled', { purchaseState: 'CANCELLED' }, 'receipt_invalid'],
  ['is refunded', { refundableQuantity: 0 }, 'receipt_invalid'],
  ['is for another app', { packageName: 'com.example.other' }, 'receipt_invalid'],
  ['is for an unknown product', { productId: 'credits_9000' }, 'receipt_invalid'],
  ['is past the cap on test credits', { isTest: true, quantity: 41 }, 'receipt_invalid'],
])('neither credits nor consumes a purchase that %s', async (_name, fields, code) => {
  const { store, wallet, submitPurchase } = await startWithGooglePlay();
  const purchase = store.addPurchase(fields);

  const response = await submitPurchase(purchase);

  expect(response.body.code).toBe(code);
  expect(await wallet.getCredits()).toBe(0);
  expect(purchase.isConsumed).toBe(false);
});

test('credits a pending purchase once it is paid', async () => {
  const { store, submitPurchase } = await startWithGooglePlay();
  const purchase = store.addPurchase({ purchaseState: 'PENDING' });
  await submitPurchase(purchase);
  purchase.purchaseState = 'PURCHASED';

  expect((await submitPurchase(purchase)).body.credits).toBe(50);
});

test('refuses a token that Google does not know', async () => {
  const { submitPurchase } = await startWithGooglePlay();

  expect((await submitPurchase({ token: 'dev:credits_50:1' })).body.code).toBe('receipt_invalid');
});

test.each([401, 403, 500])('responds with 503 when Google responds with %i', async (status) => {
  const { store, submitPurchase } = await startWithGooglePlay();
  store.failures.lookupStatus = status;

  const response = await submitPurchase(store.addPurchase());

  expect(response).toMatchObject({ status: 503, body: { code: 'store_unavailable' } });
});

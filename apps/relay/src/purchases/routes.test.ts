import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { countStatuses } from '../../test/client';
import { startRelay } from '../../test/relay';

const createReceipt = (productId = 'credits_50') => `dev:${productId}:${randomUUID()}`;

test('acceptance check 7: the small pack adds 50 credits, and its repeated receipt adds none', async () => {
  const wallet = await (await startRelay()).createWallet({ credits: 2 });
  const receipt = createReceipt();

  const first = await wallet.postPurchase(receipt);
  const repeat = await wallet.postPurchase(receipt);

  expect([first.body.credits, repeat.body.credits]).toEqual([52, 52]);
});

test('credits a receipt once when it is delivered 50 times at once', async () => {
  const wallet = await (await startRelay()).createWallet();
  const receipt = createReceipt('credits_150');

  const responses = await Promise.all(
    Array.from({ length: 50 }, () => wallet.postPurchase(receipt)),
  );

  expect(countStatuses(responses)).toEqual({ 200: 50 });
  expect(await wallet.getCredits()).toBe(150);
});

test('credits one wallet when two deliver the same receipt at once', async () => {
  const relay = await startRelay();
  const wallets = [await relay.createWallet(), await relay.createWallet()];
  const receipt = createReceipt();

  const responses = await Promise.all(wallets.map((wallet) => wallet.postPurchase(receipt)));

  expect(responses.map(({ body }) => body.credits).sort()).toEqual([0, 50]);
});

test('adds nothing for a receipt that is replayed after its wallet was deleted', async () => {
  const relay = await startRelay();
  const deletedWallet = await relay.createWallet();
  const receipt = createReceipt();
  await deletedWallet.postPurchase(receipt);
  await deletedWallet.send('DELETE', '/v1/wallet');

  const response = await (await relay.createWallet()).postPurchase(receipt);

  expect(response).toMatchObject({ status: 200, body: { credits: 0 } });
});

test('responds with 503 for a store that is not configured', async () => {
  const wallet = await (await startRelay({ storeVerifiers: {} })).createWallet();

  const response = await wallet.postPurchase(createReceipt(), 'googlePlay');

  expect(response).toMatchObject({ status: 503, body: { code: 'store_unavailable' } });
});

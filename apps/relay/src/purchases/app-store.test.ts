import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import {
  buildTransaction,
  BUNDLE_ID,
  createSigningChain,
  encodeJwsPart,
} from '../../test/app-store';
import { startRelay } from '../../test/relay';
import { createAppStoreVerifier } from './app-store';

const chain = createSigningChain();

async function createAppStoreWallet(settings = {}) {
  const appStore = createAppStoreVerifier({
    rootCertificates: [chain.rootCertificate],
    bundleId: BUNDLE_ID,
    appAppleId: 1234,
    enableOnlineChecks: false,
    ...settings,
  });
  return (await startRelay({ storeVerifiers: { appStore } })).createWallet();
}

function replacePayload(jws, fields) {
  const [header, , signature] = jws.split('.');
  return [header, encodeJwsPart(buildTransaction(fields)), signature].join('.');
}

test.each([
  ['the pack of the verified product', { productId: 'credits_400' }, 400],
  ['each unit of the quantity', { quantity: 3 }, 150],
  ['a sandbox purchase', { environment: 'Sandbox' }, 50],
])('credits %s', async (_name, fields, expectedCredits) => {
  const wallet = await createAppStoreWallet();

  const response = await wallet.postPurchase(chain.signTransaction(fields));

  expect(response.body.credits).toBe(expectedCredits);
});

test('credits one transaction once across differently signed receipts', async () => {
  const wallet = await createAppStoreWallet();
  const transactionId = randomUUID();

  await wallet.postPurchase(chain.signTransaction({ transactionId }));
  await wallet.postPurchase(chain.signTransaction({ transactionId, signedDate: Date.now() + 1 }));

  expect(await wallet.getCredits()).toBe(50);
});

test('keeps sandbox and production transaction ids apart', async () => {
  const wallet = await createAppStoreWallet();
  const transactionId = randomUUID();

  await wallet.postPurchase(chain.signTransaction({ transactionId, environment: 'Sandbox' }));
  await wallet.postPurchase(chain.signTransaction({ transactionId }));

  expect(await wallet.getCredits()).toBe(100);
});

test('caps the sandbox credits of a wallet', async () => {
  const wallet = await createAppStoreWallet();
  const fields = { environment: 'Sandbox', productId: 'credits_400' };
  await wallet.postPurchase(chain.signTransaction({ ...fields, quantity: 5 }));

  const response = await wallet.postPurchase(chain.signTransaction(fields));

  expect(response.body.code).toBe('receipt_invalid');
  expect(await wallet.getCredits()).toBe(2000);
});

test.each([
  ['is signed by another authority', createSigningChain().signTransaction()],
  ['has an edited payload', replacePayload(chain.signTransaction(), { productId: 'credits_400' })],
  [
    'claims the Xcode environment',
    replacePayload(chain.signTransaction(), { environment: 'Xcode' }),
  ],
  ['is revoked', chain.signTransaction({ revocationDate: Date.now() })],
  ['is for another app', chain.signTransaction({ bundleId: 'com.example.other' })],
  ['is for an unknown product', chain.signTransaction({ productId: 'credits_9000' })],
  ['is for a subscription', chain.signTransaction({ type: 'Auto-Renewable Subscription' })],
  ['is a development token', 'dev:credits_50:1'],
])('adds nothing for a receipt that %s', async (_name, receipt) => {
  const wallet = await createAppStoreWallet();

  const response = await wallet.postPurchase(receipt);

  expect(response).toMatchObject({ status: 422, body: { code: 'receipt_invalid' } });
  expect(await wallet.getCredits()).toBe(0);
});

test('responds with 503 when the revocation service fails', async () => {
  const { provider } = await startRelay();
  // The stand-in provider serves as a local address that answers with an HTTP error.
  const onlineChain = createSigningChain(`${provider.config.baseUrl}/ocsp`);
  const wallet = await createAppStoreWallet({
    rootCertificates: [onlineChain.rootCertificate],
    enableOnlineChecks: true,
  });

  const response = await wallet.postPurchase(onlineChain.signTransaction());

  expect(response).toMatchObject({ status: 503, body: { code: 'store_unavailable' } });
});

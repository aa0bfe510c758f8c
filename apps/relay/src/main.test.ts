import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { BUNDLE_ID, createSigningChain } from '../test/app-store';
import { createClient, createWallet, expireReservations } from '../test/client';
import { startProvider } from '../test/provider';
import { startRelay } from '../test/relay';
import { startRelayProcess } from '../test/relay-process';
import { buildCoachRequest } from '../test/requests';

async function startProcessWithHeldCall() {
  const provider = await startProvider();
  const relayProcess = await startRelayProcess(provider.config);
  const wallet = await createWallet(relayProcess.url, { credits: 10 });
  const releaseReplies = provider.holdReplies();
  const call = wallet.postCoach();
  await provider.waitForRequests(1);
  return { ...relayProcess, wallet, call, releaseReplies };
}

test('the credits come back after an instance is killed during a paid call', async () => {
  const { child, wallet, call } = await startProcessWithHeldCall();

  child.kill('SIGKILL');
  await expect(call).rejects.toThrow();
  await expireReservations(wallet);
  const nextRelay = await startRelay();

  const { getCredits } = createClient(nextRelay.url, wallet.token);
  await expect.poll(getCredits, { timeout: 10_000 }).toBe(10);
});

test('SIGTERM lets a paid call finish before the process exits', async () => {
  const { child, exitCode, waitForOutput, call, releaseReplies } = await startProcessWithHeldCall();

  child.kill('SIGTERM');
  await waitForOutput(/Shutting down/);
  releaseReplies();

  expect(await call).toMatchObject({ status: 200, body: { creditsCharged: 3 } });
  expect(await exitCode).toBe(0);
});

test('closing waits for the refund of a client that disconnects meanwhile', async () => {
  const relay = await startRelay();
  const wallet = await relay.createWallet({ credits: 10 });
  relay.provider.holdReplies();
  const call = wallet.postCoach();
  await relay.provider.waitForRequests(1);

  const closing = relay.app.close();
  relay.app.server.closeAllConnections();
  await Promise.allSettled([call, closing]);

  expect(await createClient((await startRelay()).url, wallet.token).getCredits()).toBe(10);
});

test('closing drops a connection whose request never ends', async () => {
  const { app } = await startRelay({ environment: { AI_TIMEOUT_MS: '1' } });
  const socket = connect(app.server.address().port, '127.0.0.1').resume();
  socket.write('POST /v1/install HTTP/1.1\r\nHost: relay\r\n');
  socket.write('Content-Type: application/json\r\nContent-Length: 100\r\n\r\n{');
  await once(app.server, 'request');

  await Promise.all([app.close(), once(socket, 'close')]);

  expect(socket.bytesRead).toBe(0);
});

test("the process prints no diary text, even with the provider client's debug log requested", async () => {
  const { config } = await startProvider();
  const { url, waitForOutput, getOutput } = await startRelayProcess(config, {
    OPENAI_LOG: 'debug',
  });
  const wallet = await createWallet(url, { isInTrial: true });

  await wallet.post('/v1/coach', buildCoachRequest('ZQXMARKER walked by the river.'));
  await waitForOutput(/"route":"\/v1\/coach","status":200/);

  expect(getOutput()).not.toMatch(/ZQXMARKER|chat\/completions/);
});

test('the production entry has no development controls and refuses development receipts', async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'sotto-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const certificatePath = path.join(directory, 'root.cer');
  writeFileSync(certificatePath, createSigningChain().rootCertificate);
  const { url } = await startRelayProcess((await startProvider()).config, {
    NODE_ENV: 'development',
    APP_STORE_BUNDLE_ID: BUNDLE_ID,
    APP_STORE_APP_ID: '1234',
    APP_STORE_ROOT_CERTIFICATES: certificatePath,
  });
  const wallet = await createWallet(url);

  const control = await wallet.post('/dev/wallet', { trialDaysLeft: 14, credits: 100 });
  const purchase = await wallet.postPurchase('dev:credits_50:1');

  expect([control.body.code, purchase.body.code]).toEqual(['not_found', 'receipt_invalid']);
});

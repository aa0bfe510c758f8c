import { randomUUID } from 'node:crypto';

import { expect, onTestFinished, test } from 'vitest';

import { createTemporaryDatabase } from '../../../../dev/relay/database';
import { expireReservations, queryDatabase } from '../../test/client';
import { startDatabaseProxy } from '../../test/database-proxy';
import { startRelay } from '../../test/relay';
import { runMaintenance } from '../wallet/maintenance';
import { runTransaction } from './database';
import { migrateDatabase } from './migrate';

async function startBehindProxy() {
  const proxy = await startDatabaseProxy();
  const relay = await startRelay({
    environment: { DATABASE_URL: proxy.url, DATABASE_POOL_SIZE: '1' },
  });
  return { ...relay, proxy, wallet: await relay.createWallet({ credits: 10 }) };
}

async function stopDatabaseDuringCall({ proxy, provider, wallet }) {
  const releaseReplies = provider.holdReplies();
  const call = wallet.postCoach();
  await provider.waitForRequests(1);
  proxy.stop();
  releaseReplies();
  return call;
}

test('migrates an empty database when several instances start together', async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);

  await Promise.all(Array.from({ length: 4 }, () => migrateDatabase(database.url)));

  const relay = await startRelay({ environment: { DATABASE_URL: database.url } });
  const body = { installId: randomUUID(), firstUseAt: new Date().toISOString() };
  expect((await relay.client.post('/v1/install', body)).status).toBe(200);
});

test.each(['/health', '/v1/wallet'])(
  '%s responds with 503 while the database is down',
  async (path) => {
    const { proxy, wallet } = await startBehindProxy();

    proxy.stop();

    const response = await wallet.send('GET', path);
    expect(response).toMatchObject({ status: 503, body: { code: 'service_unavailable' } });
  },
);

test('serves paid calls again after the database restarts', async () => {
  const { proxy, wallet } = await startBehindProxy();
  proxy.stop();
  await wallet.postCoach();

  proxy.start();

  expect((await wallet.postCoach()).body.creditsCharged).toBe(3);
});

test('recovers when PostgreSQL terminates the connection of a transaction', async () => {
  const { app, wallet } = await startBehindProxy();

  const transaction = runTransaction(app.database, async (statements) => {
    const { rows } = await statements.execute('SELECT pg_backend_pid() AS pid');
    await queryDatabase('SELECT pg_terminate_backend($1, 10000)', [rows[0].pid]);
  });

  await expect(transaction).rejects.toThrow();
  expect(await wallet.getCredits()).toBe(10);
});

test('returns the connection to the pool when BEGIN fails', async () => {
  const { app, proxy, wallet } = await startBehindProxy();

  proxy.stop();
  await expect(runTransaction(app.database, async () => 0)).rejects.toThrow();
  proxy.start();

  expect(await wallet.getCredits()).toBe(10);
});

test('delivers the result when the database goes down during the call', async () => {
  const response = await stopDatabaseDuringCall(await startBehindProxy());

  expect(response).toMatchObject({ status: 200, body: { creditsCharged: 0 } });
});

test('returns the credits of a call that failed while the database was down', async () => {
  const relay = await startBehindProxy();
  relay.provider.replaceReplies((reply) => reply.status(500).send());
  await stopDatabaseDuringCall(relay);
  relay.proxy.start();

  await expireReservations(relay.wallet);
  await runMaintenance(relay.app.database);

  expect(await relay.wallet.getCredits()).toBe(10);
});

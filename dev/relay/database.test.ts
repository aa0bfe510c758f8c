import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';

import { startDatabaseProxy } from '../../apps/relay/test/database-proxy';
import { createDatabaseIfMissing, createTemporaryDatabase } from './database';

test('creates a missing database, and accepts one that exists', async () => {
  const database = await createTemporaryDatabase();
  await database.drop();
  onTestFinished(database.drop);

  await createDatabaseIfMissing(database.url);
  await createDatabaseIfMissing(database.url);

  const client = new pg.Client(database.url);
  await expect(client.connect().then(() => client.end())).resolves.toBeUndefined();
});

test('names the address of an unreachable server and the variable to set, without the password', async () => {
  const proxy = await startDatabaseProxy();
  proxy.stop();
  const { host } = new URL(proxy.url);

  const error = await createDatabaseIfMissing(`postgres://ada:hunter2@${host}/diary`).catch(
    (cause) => cause,
  );

  expect(error.message).toContain(`ada@${host}/diary`);
  expect(error.message).toContain('DATABASE_URL');
  expect(error.message).not.toContain('hunter2');
});

import { existsSync } from 'node:fs';

import { createTemporaryDatabase } from '../../../dev/relay/database';
import { migrateDatabase } from '../src/database/migrate';

/** The tests share one database, and each works on wallets of its own. */
export default async function setUpDatabase(project) {
  if (existsSync('.env')) process.loadEnvFile();
  const database = await createTemporaryDatabase();
  await migrateDatabase(database.url);
  project.provide('databaseUrl', database.url);
  return database.drop;
}

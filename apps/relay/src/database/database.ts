import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';

import { RelayError } from '../http/relay-error';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

export interface DatabaseSettings {
  url: string;
  poolSize: number;
}

const DATABASE_TIMEOUT_MS = 10_000;

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const OUTAGE_SQLSTATE_PATTERN = /^(08|53|57)/;

export function connectDatabase(settings: DatabaseSettings, log: FastifyBaseLogger): Database {
  const pool = new pg.Pool({
    connectionString: settings.url,
    max: settings.poolSize,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
    keepAlive: true,
  });
  // An `error` event with no listener ends the process. The pool listens on idle clients only,
  // and discards a failed client by itself.
  pool.on('connect', (client) => {
    client.on('error', (error) => log.warn({ err: error }, 'Database connection failed'));
  });
  pool.on('error', () => log.info('Discarded an idle database connection'));
  return drizzle(pool);
}

/** Drizzle's `transaction` on a pool never releases the client when `BEGIN` fails. */
export async function runTransaction<Result>(
  database: Database,
  runStatements: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect().catch((cause: unknown) => {
    throw new RelayError('service_unavailable', 'The database is unavailable', { cause });
  });
  let hasConnectionFailed = false;
  try {
    return await drizzle(client).transaction(runStatements);
  } catch (error) {
    hasConnectionFailed = isDatabaseOutage(error);
    throw error;
  } finally {
    client.release(hasConnectionFailed);
  }
}

/** Tells a failure to reach PostgreSQL from a statement that PostgreSQL rejected. */
export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return false;
  if (!(error.cause instanceof pg.DatabaseError)) return true;
  return OUTAGE_SQLSTATE_PATTERN.test(error.cause.code ?? '');
}

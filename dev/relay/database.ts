import { randomUUID } from 'node:crypto';

import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/sotto_dev';
const CONNECTION_TIMEOUT_MS = 5000;
const SQLSTATE_UNKNOWN_DATABASE = '3D000';

interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof Error && getErrorCode(error.cause) === SQLSTATE_UNKNOWN_DATABASE)) {
      throw error;
    }
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    const serverUrl = replaceDatabaseName(databaseUrl, 'postgres');
    await runStatement(serverUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  }
}

/** Creates an empty database with a random name, on the server of `DATABASE_URL`. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `sotto_test_${randomUUID().replaceAll('-', '')}`;
  const serverUrl = replaceDatabaseName(getDatabaseUrl(), 'postgres');
  await runStatement(serverUrl, `CREATE DATABASE ${name}`);
  return {
    url: replaceDatabaseName(serverUrl, name),
    drop: () => runStatement(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((cause: Error) => {
    const address = `${client.user}@${client.host}:${client.port}/${client.database}`;
    throw new Error(
      `Cannot connect to PostgreSQL at ${address}: ${cause.message || getErrorCode(cause)}\n` +
        'Start PostgreSQL, or set DATABASE_URL in .env to a server that is running, as\n' +
        '  DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/sotto_dev',
      { cause },
    );
  });
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function getErrorCode(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}

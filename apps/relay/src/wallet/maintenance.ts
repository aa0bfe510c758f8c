import { and, eq, lt, ne, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import type { Database } from '../database/database';
import { charges } from '../database/schema';
import { refundCharge } from './close-charge';

const MAINTENANCE_INTERVAL_MS = 15_000;
const CHARGE_RETENTION_DAYS = 30;

/** Runs the maintenance at start and then periodically. Any number of instances may run it. */
export function scheduleMaintenance(app: FastifyInstance, database: Database): void {
  let timer: NodeJS.Timeout | undefined;
  let currentRun: Promise<void> | undefined;

  function startRun(): void {
    currentRun ??= runMaintenance(database)
      .catch((error: unknown) => app.log.error({ err: error }, 'Maintenance failed'))
      .finally(() => (currentRun = undefined));
  }

  app.addHook('onReady', async () => {
    // Not awaited: Fastify fails the start when an `onReady` hook takes more than 10 s.
    startRun();
    timer = setInterval(startRun, MAINTENANCE_INTERVAL_MS);
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await currentRun;
  });
}

export async function runMaintenance(database: Database): Promise<void> {
  await refundExpiredReservations(database);
  await purgeOldCharges(database);
}

/** Refunds the calls of an instance that was killed, or that lost its database connection. */
async function refundExpiredReservations(database: Database): Promise<void> {
  const expiredCharges = await database
    .select()
    .from(charges)
    .where(and(eq(charges.state, 'reserved'), lt(charges.expiresAt, sql`now()`)));
  for (const charge of expiredCharges) await refundCharge(database, charge);
}

async function purgeOldCharges(database: Database): Promise<void> {
  const cutoff = sql`now() - make_interval(days => ${CHARGE_RETENTION_DAYS})`;
  await database
    .delete(charges)
    .where(and(ne(charges.state, 'reserved'), lt(charges.createdAt, cutoff)));
}

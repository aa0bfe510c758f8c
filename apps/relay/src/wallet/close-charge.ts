import { and, eq, sql, type SQL } from 'drizzle-orm';

import { runTransaction, type Database } from '../database/database';
import { charges, wallets } from '../database/schema';
import type { Reservation, ReservationKey } from './reserve-charge';
import { addCredits, lockWallet } from './wallets';

const SETTLED_FIELDS = {
  state: 'settled',
  deliveryCount: sql`${charges.deliveryCount} + 1`,
} as const;

/** Returns the credits that the attempt paid, which is 0 if it had expired and been refunded. */
export async function settleCharge(database: Database, reservation: Reservation): Promise<number> {
  const { rowCount } = await database
    .update(charges)
    .set(SETTLED_FIELDS)
    .where(buildReservationCondition(reservation));
  return rowCount === 1 ? reservation.credits : 0;
}

/** Like `settleCharge`, and debits the difference to `finalCost` as far as the balance allows. */
export function settleChargeAtHigherCost(
  database: Database,
  reservation: Reservation,
  finalCost: number,
): Promise<number> {
  return runTransaction(database, async (transaction) => {
    const condition = buildReservationCondition(reservation);
    const wallet = await lockWallet(transaction, reservation.userId);
    const [charge] = await transaction.select().from(charges).where(condition);
    if (!wallet || !charge) return 0;

    const extraCost = Math.max(0, finalCost - charge.cost);
    const extraCredits = charge.isTrial ? 0 : Math.min(extraCost, wallet.credits);
    await transaction
      .update(charges)
      .set({
        ...SETTLED_FIELDS,
        cost: charge.cost + extraCost,
        credits: charge.credits + extraCredits,
      })
      .where(condition);
    await transaction
      .update(wallets)
      .set({
        credits: wallet.credits - extraCredits,
        trialUsageCredits: wallet.trialUsageCredits + (charge.isTrial ? extraCost : 0),
      })
      .where(eq(wallets.userId, wallet.userId));
    return reservation.credits + extraCredits;
  });
}

/** Undoes a reservation. Does nothing if it has already been settled or refunded. */
export async function refundCharge(database: Database, key: ReservationKey): Promise<void> {
  await runTransaction(database, async (transaction) => {
    const condition = buildReservationCondition(key);
    const wallet = await lockWallet(transaction, key.userId);
    const [charge] = await transaction.select().from(charges).where(condition).for('update');
    if (!wallet || !charge) return;

    // A failed redelivery took nothing, and the first delivery stays paid.
    if (charge.deliveryCount > 0) {
      await transaction.update(charges).set({ state: 'settled' }).where(condition);
      return;
    }
    await transaction.update(charges).set({ state: 'refunded' }).where(condition);
    if (charge.isTrial) {
      await transaction
        .update(wallets)
        .set({ trialUsageCredits: Math.max(0, wallet.trialUsageCredits - charge.cost) })
        .where(eq(wallets.userId, wallet.userId));
    } else {
      await addCredits(transaction, wallet.userId, charge.credits);
    }
  });
}

function buildReservationCondition(key: ReservationKey): SQL | undefined {
  return and(
    eq(charges.userId, key.userId),
    eq(charges.idempotencyKeyHash, key.idempotencyKeyHash),
    eq(charges.reservationId, key.reservationId),
    eq(charges.state, 'reserved'),
  );
}

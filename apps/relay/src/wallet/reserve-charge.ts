import { randomUUID } from 'node:crypto';

import { sql, type SQL } from 'drizzle-orm';

import type { Database } from '../database/database';
import { hashIdentifier } from '../database/hash';
import type { Operation } from '../database/schema';
import { RelayError } from '../http/relay-error';
import { createUnauthorizedError } from './wallets';

const MAX_FREE_REDELIVERY_COUNT = 3;

interface ChargeRequest {
  userId: string;
  idempotencyKey: string;
  operation: Operation;
  cost: number;
}

interface ReservationRules {
  trialCreditsPerDay: number;
  reservationTtlMs: number;
}

export interface ReservationKey {
  userId: string;
  idempotencyKeyHash: string;
  reservationId: string;
}

export interface Reservation extends ReservationKey {
  /** What this attempt took from the wallet: 0 in the trial, and for a redelivery. */
  credits: number;
}

type Attempt = ChargeRequest & ReservationRules & ReservationKey;

// A type alias, because Drizzle's `execute` needs an implicit index signature.
type NewChargeOutcome = {
  balance: number;
  isTrial: boolean;
  isAffordable: boolean;
  reservedCredits: number | null;
};

/** Takes the credits for a paid call, or throws the `RelayError` that says why it cannot. */
export async function reserveCharge(
  database: Database,
  request: ChargeRequest,
  rules: ReservationRules,
): Promise<Reservation> {
  const key: ReservationKey = {
    userId: request.userId,
    idempotencyKeyHash: hashIdentifier(request.idempotencyKey),
    reservationId: randomUUID(),
  };
  const attempt = { ...request, ...rules, ...key };

  const outcome = await reserveNewCharge(database, attempt);
  if (!outcome) throw createUnauthorizedError();
  if (outcome.reservedCredits !== null) return { ...key, credits: outcome.reservedCredits };
  if (await reserveRedelivery(database, attempt)) return { ...key, credits: 0 };

  if (outcome.isAffordable || (await isKeyInUse(database, attempt))) {
    throw new RelayError('call_in_progress', 'A call with this Idempotency-Key is in progress');
  }
  if (outcome.isTrial) {
    const message = `The trial covers ${rules.trialCreditsPerDay} credits per day (UTC)`;
    throw new RelayError('trial_limit_reached', message);
  }
  throw new RelayError(
    'insufficient_credits',
    `The call costs ${request.cost} credits and the balance is ${outcome.balance}`,
    { shortfall: { requiredCredits: request.cost, credits: outcome.balance } },
  );
}

/**
 * Locks the wallet, records the charge and debits the wallet in one statement. It reserves nothing
 * when the call is unaffordable or its key is in use, and returns nothing for a deleted wallet.
 */
async function reserveNewCharge(
  database: Database,
  attempt: Attempt,
): Promise<NewChargeOutcome | undefined> {
  const { userId, idempotencyKeyHash, reservationId, operation, cost } = attempt;
  // `debit` starts from the locked row's values: `wallets.credits` there may be an older version.
  const { rows } = await database.execute<NewChargeOutcome>(sql`
    WITH wallet AS (
      SELECT user_id, credits, today, trial_ends_at > now() AS is_trial,
        CASE WHEN trial_usage_date = today THEN trial_usage_credits ELSE 0 END AS trial_usage
      FROM wallets, CAST(now() AT TIME ZONE 'UTC' AS date) AS today
      WHERE user_id = ${userId}
      FOR UPDATE OF wallets
    ), price AS (
      SELECT CASE WHEN is_trial THEN 0 ELSE ${cost} END AS credits,
        CASE WHEN is_trial THEN trial_usage + ${cost} <= ${attempt.trialCreditsPerDay}
          ELSE credits >= ${cost} END AS is_affordable
      FROM wallet
    ), charge AS (
      INSERT INTO charges (user_id, idempotency_key_hash, operation, cost, credits, is_trial,
        state, reservation_id, expires_at)
      SELECT user_id, ${idempotencyKeyHash}, ${operation}, ${cost}, price.credits, is_trial,
        'reserved', ${reservationId}, ${buildExpiry(attempt)}
      FROM wallet, price
      WHERE is_affordable
      ON CONFLICT (user_id, idempotency_key_hash) DO UPDATE
      SET operation = excluded.operation, cost = excluded.cost, credits = excluded.credits,
        is_trial = excluded.is_trial, state = 'reserved', delivery_count = 0, created_at = now(),
        reservation_id = excluded.reservation_id, expires_at = excluded.expires_at
      WHERE charges.state <> 'reserved' AND NOT ${buildRedeliveryCondition(attempt)}
      RETURNING credits
    ), debit AS (
      UPDATE wallets
      SET credits = wallet.credits - charge.credits, trial_usage_date = today,
        trial_usage_credits = CASE WHEN is_trial THEN trial_usage + ${cost} ELSE 0 END
      FROM wallet, charge
      WHERE wallets.user_id = wallet.user_id
    )
    SELECT wallet.credits AS balance, is_trial AS "isTrial", is_affordable AS "isAffordable",
      (SELECT credits FROM charge) AS "reservedCredits"
    FROM wallet, price
  `);
  return rows[0];
}

/** A settled key means that the client lost the reply, so the call runs again at no charge. */
async function reserveRedelivery(database: Database, attempt: Attempt): Promise<boolean> {
  const { rowCount } = await database.execute(sql`
    UPDATE charges
    SET state = 'reserved', reservation_id = ${attempt.reservationId},
      expires_at = ${buildExpiry(attempt)}
    WHERE ${buildKeyCondition(attempt)} AND ${buildRedeliveryCondition(attempt)}
  `);
  return rowCount === 1;
}

async function isKeyInUse(database: Database, attempt: Attempt): Promise<boolean> {
  const { rowCount } = await database.execute(sql`
    SELECT FROM charges
    WHERE ${buildKeyCondition(attempt)}
      AND (state = 'reserved' OR ${buildRedeliveryCondition(attempt)})
  `);
  return rowCount === 1;
}

function buildKeyCondition({ userId, idempotencyKeyHash }: Attempt): SQL {
  return sql`user_id = ${userId} AND idempotency_key_hash = ${idempotencyKeyHash}`;
}

function buildRedeliveryCondition({ operation, cost }: Attempt): SQL {
  return sql`(charges.state = 'settled' AND charges.operation = ${operation}
    AND charges.cost >= ${cost} AND charges.delivery_count <= ${MAX_FREE_REDELIVERY_COUNT})`;
}

function buildExpiry({ reservationTtlMs }: Attempt): SQL {
  return sql`now() + ${reservationTtlMs} * interval '1 millisecond'`;
}

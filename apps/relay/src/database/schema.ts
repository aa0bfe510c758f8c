import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

export const wallets = pgTable(
  'wallets',
  {
    userId: uuid('user_id').primaryKey().defaultRandom(),
    installIdHash: text('install_id_hash').notNull().unique(),
    tokenHash: text('token_hash').notNull().unique(),
    trialEndsAt: timestamp('trial_ends_at', { withTimezone: true }).notNull(),
    credits: integer('credits').notNull().default(0),
    /** The list price of the trial calls made on `trialUsageDate` (UTC), for the fair-use cap. */
    trialUsageCredits: integer('trial_usage_credits').notNull().default(0),
    trialUsageDate: date('trial_usage_date'),
  },
  (table) => [check('wallets_credits_not_negative', sql`${table.credits} >= 0`)],
);

export const operationEnum = pgEnum('operation', ['transcribe', 'coach', 'ask', 'review']);
export type Operation = (typeof operationEnum.enumValues)[number];

export const chargeStateEnum = pgEnum('charge_state', ['reserved', 'settled', 'refunded']);

export const charges = pgTable(
  'charges',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => wallets.userId, { onDelete: 'cascade' }),
    idempotencyKeyHash: text('idempotency_key_hash').notNull(),
    operation: operationEnum('operation').notNull(),
    /** The list price of the call. */
    cost: integer('cost').notNull(),
    /** What the wallet paid, which is 0 in the trial. */
    credits: integer('credits').notNull(),
    isTrial: boolean('is_trial').notNull(),
    state: chargeStateEnum('state').notNull(),
    deliveryCount: integer('delivery_count').notNull().default(0),
    /** Identifies one attempt, so that an expired attempt cannot settle or refund a later one. */
    reservationId: uuid('reservation_id').notNull(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.idempotencyKeyHash] }),
    index('charges_reserved_expires_at')
      .on(table.expiresAt)
      .where(sql`${table.state} = 'reserved'`),
    index('charges_created_at').on(table.createdAt),
  ],
);

export const purchases = pgTable(
  'purchases',
  {
    transactionHash: text('transaction_hash').primaryKey(),
    /** Null once the wallet is deleted. The row stays, so that its receipt cannot be replayed. */
    userId: uuid('user_id').references(() => wallets.userId, { onDelete: 'set null' }),
    credits: integer('credits').notNull(),
    isTest: boolean('is_test').notNull(),
  },
  (table) => [index('purchases_user_id').on(table.userId)],
);

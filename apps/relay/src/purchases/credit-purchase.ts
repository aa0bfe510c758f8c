import { findPackByProductId, type PurchaseRequest } from '@sotto/shared';
import { and, eq, sum } from 'drizzle-orm';

import { runTransaction, type Database, type Transaction } from '../database/database';
import { hashIdentifier } from '../database/hash';
import { purchases } from '../database/schema';
import { RelayError } from '../http/relay-error';
import { addCredits, createUnauthorizedError, lockWallet } from '../wallet/wallets';
import type { VerifiedPurchase } from './store-verifier';

/** Test purchases are free, and App Review needs them to work in production. */
const MAX_TEST_CREDITS_PER_WALLET = 2000;

/** Adds the pack's credits, unless this or any other wallet has had them already. */
export async function creditPurchase(
  database: Database,
  userId: string,
  billingPlatform: PurchaseRequest['billingPlatform'],
  { transactionId, productId, quantity, isTest }: VerifiedPurchase,
): Promise<void> {
  const pack = findPackByProductId(productId);
  if (!pack) throw new RelayError('receipt_invalid', 'productId names no credit pack');
  const credits = pack.credits * quantity;
  const transactionHash = hashIdentifier(`${billingPlatform}:${transactionId}`);

  await runTransaction(database, async (transaction) => {
    if (!(await lockWallet(transaction, userId))) throw createUnauthorizedError();
    const { rowCount } = await transaction
      .insert(purchases)
      .values({ transactionHash, userId, credits, isTest })
      .onConflictDoNothing();
    if (rowCount === 0) return;

    if (isTest && (await sumTestCredits(transaction, userId)) > MAX_TEST_CREDITS_PER_WALLET) {
      const message = `Test purchases add at most ${MAX_TEST_CREDITS_PER_WALLET} credits`;
      throw new RelayError('receipt_invalid', message);
    }
    await addCredits(transaction, userId, credits);
  });
}

async function sumTestCredits(transaction: Transaction, userId: string): Promise<number> {
  const [total] = await transaction
    .select({ credits: sum(purchases.credits) })
    .from(purchases)
    .where(and(eq(purchases.userId, userId), eq(purchases.isTest, true)));
  return Number(total?.credits);
}

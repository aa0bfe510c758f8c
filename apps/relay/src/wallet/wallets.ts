import { randomBytes } from 'node:crypto';

import {
  countTrialDaysLeft,
  MS_PER_DAY,
  TRIAL_DAYS,
  type InstallRequest,
  type Wallet,
} from '@sotto/shared';
import { eq, or, sql } from 'drizzle-orm';

import { runTransaction, type Database, type Transaction } from '../database/database';
import { hashIdentifier } from '../database/hash';
import { wallets } from '../database/schema';
import { RelayError } from '../http/relay-error';

const TRIAL_MS = TRIAL_DAYS * MS_PER_DAY;

type WalletRow = typeof wallets.$inferSelect;

export function createUnauthorizedError(): RelayError {
  return new RelayError('unauthorized', 'The bearer token is missing or belongs to no wallet');
}

/** Creates the wallet of `installId` if there is none, and replaces its token. */
export async function registerInstall(
  database: Database,
  { installId, firstUseAt }: InstallRequest,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const tokenHash = hashIdentifier(token);
  const trialStartMs = Math.max(0, Math.min(Date.parse(firstUseAt), Date.now()));
  await database
    .insert(wallets)
    .values({
      installIdHash: hashInstallId(installId),
      tokenHash,
      trialEndsAt: new Date(trialStartMs + TRIAL_MS),
    })
    .onConflictDoUpdate({ target: wallets.installIdHash, set: { tokenHash } });
  return token;
}

export async function readWallet(database: Database, userId: string): Promise<Wallet> {
  const [wallet] = await database.select().from(wallets).where(eq(wallets.userId, userId));
  if (!wallet) throw createUnauthorizedError();
  return {
    credits: wallet.credits,
    trialEndsAt: wallet.trialEndsAt.toISOString(),
    trialDaysLeft: countTrialDaysLeft(wallet.trialEndsAt, new Date()),
  };
}

export async function deleteWallet(database: Database, userId: string): Promise<void> {
  await database.delete(wallets).where(eq(wallets.userId, userId));
}

/** Transactions lock the wallet before its charges and purchases, so that they cannot deadlock. */
export async function lockWallet(
  transaction: Transaction,
  userId: string,
): Promise<WalletRow | undefined> {
  const [wallet] = await transaction
    .select()
    .from(wallets)
    .where(eq(wallets.userId, userId))
    .for('update');
  return wallet;
}

/** A negative `credits` is a debit. */
export async function addCredits(
  transaction: Transaction,
  userId: string,
  credits: number,
): Promise<void> {
  await transaction
    .update(wallets)
    .set({ credits: sql`${wallets.credits} + ${credits}` })
    .where(eq(wallets.userId, userId));
}

/** Moves every credit of the wallet whose install id is `recoveryCode` to the wallet `userId`. */
export async function transferCredits(
  database: Database,
  userId: string,
  recoveryCode: string,
): Promise<void> {
  const sourceHash = hashInstallId(recoveryCode);
  await runTransaction(database, async (transaction) => {
    // A fixed lock order keeps two opposite transfers from deadlocking.
    const lockedWallets = await transaction
      .select()
      .from(wallets)
      .where(or(eq(wallets.userId, userId), eq(wallets.installIdHash, sourceHash)))
      .orderBy(wallets.userId)
      .for('update');
    if (!lockedWallets.some((wallet) => wallet.userId === userId)) throw createUnauthorizedError();
    const source = lockedWallets.find((wallet) => wallet.installIdHash === sourceHash);
    if (!source) throw new RelayError('recovery_code_unknown', 'recoveryCode matches no wallet');
    await addCredits(transaction, source.userId, -source.credits);
    await addCredits(transaction, userId, source.credits);
  });
}

function hashInstallId(installId: string): string {
  return hashIdentifier(installId.toLowerCase());
}

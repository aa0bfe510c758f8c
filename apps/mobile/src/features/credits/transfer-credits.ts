import { transferRequestSchema, type Wallet } from '@sotto/shared';

import { hasErrorCode, RelayError } from '@/api/relay-error';
import { i18n } from '@/i18n';
import { describeCallError, type Runtime } from '@/runtime';
import { cacheWallet, refreshWallet } from './wallet';

/**
 * Returns the wallet and not the number of credits moved: after a lost reply the retry moves
 * none, although the credits have arrived.
 */
export async function transferCredits(runtime: Runtime, recoveryCode: string): Promise<Wallet> {
  // A typing error in the UUID's version digits is a wrong code like any other.
  if (!transferRequestSchema.safeParse({ recoveryCode }).success) {
    throw new RelayError('recovery_code_unknown');
  }
  try {
    const wallet = await runtime.relay.transferCredits(recoveryCode);
    await cacheWallet(runtime, wallet);
    return wallet;
  } catch (error) {
    // The relay may have moved the credits before the reply was lost.
    void refreshWallet(runtime);
    throw error;
  }
}

export function describeTransferError(error: unknown): string {
  if (hasErrorCode(error, 'rate_limited')) return i18n.t('credits.recovery.errors.rateLimited');
  if (hasErrorCode(error, 'recovery_code_unknown', 'offline')) return describeCallError(error);
  return i18n.t('credits.recovery.errors.unconfirmed');
}

import type { Wallet } from '@sotto/shared';

import { hasErrorCode } from '@/api/relay-error';
import type { Runtime } from '@/runtime';
import { readCreditTransfers, removeCreditTransfer } from '@/storage/credit-transfers';

/** Moves the credits of restored backups here. Rejects at the first failure, which stays pending. */
export async function sendCreditTransfers(
  { store, relay }: Pick<Runtime, 'store' | 'relay'>,
  onWalletChange?: (wallet: Wallet) => Promise<void>,
): Promise<void> {
  for (const recoveryCode of await readCreditTransfers(store)) {
    try {
      const wallet = await relay.transferCredits(recoveryCode);
      await onWalletChange?.(wallet);
    } catch (error) {
      // The other wallet has been deleted or was never registered, so there is nothing to move.
      if (!hasErrorCode(error, 'recovery_code_unknown')) throw error;
    }
    await removeCreditTransfer(store, recoveryCode);
  }
}

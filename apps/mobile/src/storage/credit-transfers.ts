import { z } from 'zod';

import type { RecordStore } from './record-store';

/** The recovery codes of restored backups whose credits have not reached this wallet yet. */
export const CREDIT_TRANSFERS_KEY = 'pendingCreditTransfers';

const recoveryCodesSchema = z.array(z.string());

export async function readCreditTransfers(store: RecordStore): Promise<string[]> {
  return (await store.read(CREDIT_TRANSFERS_KEY, recoveryCodesSchema)) ?? [];
}

export function addCreditTransfer(store: RecordStore, recoveryCode: string): Promise<void> {
  return store.update(CREDIT_TRANSFERS_KEY, recoveryCodesSchema, (recoveryCodes) => [
    ...new Set([...(recoveryCodes ?? []), recoveryCode]),
  ]);
}

export function removeCreditTransfer(store: RecordStore, recoveryCode: string): Promise<void> {
  return store.update(
    CREDIT_TRANSFERS_KEY,
    recoveryCodesSchema,
    (recoveryCodes) => recoveryCodes?.filter((code) => code !== recoveryCode) ?? null,
  );
}

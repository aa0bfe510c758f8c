import { z } from 'zod';

import { CREDIT_TRANSFERS_KEY } from './credit-transfers';
import { DIARY_PREFIXES } from './diary-records';
import { hasKeyWithPrefix } from './key-index';
import type { RecordStore } from './record-store';
import { PREFERENCES_KEY, PROFILE_KEY } from './settings';

/** Present once this install has written or restored the backup file, and may replace it. */
const BACKUP_OWNED_KEY = 'backup:owned';
/** Present while the backup file matches the store. */
const BACKUP_CURRENT_KEY = 'backup:current';

export const BACKUP_OWNERSHIP_PREFIXES = [BACKUP_OWNED_KEY];

const BACKED_UP_PREFIXES = [...DIARY_PREFIXES, PROFILE_KEY, PREFERENCES_KEY, CREDIT_TRANSFERS_KEY];

/** Call before the first write. The mark goes before the change, so no kill can hide a change. */
export function trackBackupChanges(store: RecordStore): void {
  store.removeKeyBeforeChanges(BACKUP_CURRENT_KEY, BACKED_UP_PREFIXES);
}

export function isBackupCurrent(store: RecordStore): boolean {
  return store.hasKey(BACKUP_CURRENT_KEY);
}

/** Runs `writeBackup`, then marks the backup as current unless a record changed meanwhile. */
export async function runBackupWrite(
  store: RecordStore,
  writeBackup: () => Promise<void>,
): Promise<void> {
  let hasChanged = false;
  const unsubscribe = store.subscribe((changedKeys) => {
    hasChanged ||= hasKeyWithPrefix(changedKeys, BACKED_UP_PREFIXES);
  });
  try {
    await writeBackup();
    await store.update(BACKUP_CURRENT_KEY, z.boolean(), () => (hasChanged ? null : true));
  } finally {
    unsubscribe();
  }
}

export function isBackupOwned(store: RecordStore): boolean {
  return store.hasKey(BACKUP_OWNED_KEY);
}

export async function markBackupOwned(store: RecordStore): Promise<void> {
  await store.insertMissing({ [BACKUP_OWNED_KEY]: true });
}

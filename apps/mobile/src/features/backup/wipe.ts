import { retireCredentials } from '@/api/wallet-deletion';
import type { Services } from '@/services';
import { deleteBackupFile } from '@/storage/backup-file';
import type { RecordStore } from '@/storage/record-store';
import { isWipePending, markWipeFinished, markWipePending, removeAllRecords } from '@/storage/wipe';

/** A step of the wipe failed. The wipe stays pending, and the store must not be opened. */
export class WipeError extends Error {
  override name = 'WipeError';
}

/**
 * Commits to Delete all data. The deletion itself runs in the launch that follows, so that no
 * screen or background task is alive beside it, and a kill needs no separate recovery.
 */
export async function beginWipe(store: RecordStore): Promise<void> {
  await markWipePending(store);
  await store.close();
}

/** Runs at every launch, before the store opens. Every step is idempotent. */
export async function finishPendingWipe(services: Services, onStart?: () => void): Promise<void> {
  if (!(await isWipePending(services.keyValueStorage))) return;
  onStart?.();

  const steps = [
    () => removeAllRecords(services.keyValueStorage),
    () => deleteBackupFile(services.backupDirectory),
    () => services.audioFiles.deleteAllFiles(),
    () => services.fileExchange.deleteCachedFiles(),
    () => services.reminders.cancelAll(),
    () => retireCredentials(services.secureStorage),
  ];
  // A step that fails does not spare the data of the steps after it.
  const errors: unknown[] = [];
  for (const runStep of steps) await runStep().catch((error: unknown) => errors.push(error));
  if (errors.length > 0) {
    throw new WipeError(`${errors.length} of ${steps.length} steps failed`, { cause: errors });
  }
  await markWipeFinished(services.keyValueStorage).catch((error: unknown) => {
    throw new WipeError('The pending mark could not be removed', { cause: error });
  });
}

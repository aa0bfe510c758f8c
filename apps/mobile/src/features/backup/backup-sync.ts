import {
  countRecords,
  countUntranscribedRecordings,
  ImportError,
  parseExport,
  serializeBackup,
  type DiaryRecords,
} from '@sotto/shared';

import type { Runtime } from '@/runtime';
import {
  deleteBackupFile,
  finishBackupReplacement,
  hasBackupFile,
  readBackupFile,
  replaceBackupFile,
} from '@/storage/backup-file';
import {
  isBackupCurrent,
  isBackupOwned,
  markBackupOwned,
  runBackupWrite,
} from '@/storage/backup-state';
import { readCreditTransfers } from '@/storage/credit-transfers';
import { addCopiesOfDamagedRecords } from '@/storage/diary-records';
import type { RecordStore } from '@/storage/record-store';
import { readPreferences } from '@/storage/settings';
import { readExportSource } from './export-diary';

type BackupRuntime = Pick<Runtime, 'store' | 'services' | 'credentials'>;

const lastTaskByStore = new WeakMap<RecordStore, Promise<unknown>>();

/** Runs one task at a time, because they share the backup's file names. */
function enqueueTask(store: RecordStore, runTask: () => Promise<void>): Promise<void> {
  const task = Promise.resolve(lastTaskByStore.get(store)).then(runTask);
  lastTaskByStore.set(store, Promise.allSettled([task]));
  return task;
}

/** Whether there is a backup from another phone or install that the user has not decided on. */
export async function hasUnrestoredBackup({ store, services }: BackupRuntime): Promise<boolean> {
  return !isBackupOwned(store) && hasBackupFile(services.backupDirectory);
}

/** Finishes a replacement or a deletion that a kill interrupted. Reads no diary record. */
export function recoverBackup({ store, services }: BackupRuntime): Promise<void> {
  return enqueueTask(store, async () => {
    const { isBackupEnabled } = await readPreferences(store);
    if (isBackupEnabled) await finishBackupReplacement(services.backupDirectory);
    else await deleteBackupFile(services.backupDirectory);
  });
}

/** Rewrites the backup file if the diary has changed, or deletes it if backups are off. */
export async function syncBackup(runtime: BackupRuntime): Promise<void> {
  const { store, credentials } = runtime;
  await recoverBackup(runtime);
  await enqueueTask(store, async () => {
    if (!(await readPreferences(store)).isBackupEnabled) return;
    if (isBackupCurrent(store) || (await hasUnrestoredBackup(runtime))) return;

    // This copies the keychain's install id to the profile. A locked phone's keychain rejects,
    // which must not stop the backup.
    await Promise.allSettled([credentials.getInstallId()]);
    await runBackupWrite(store, () => writeBackup(runtime));
  });
}

/** Deletes the unrestored backup, for a user who has confirmed a fresh start. */
export function discardBackup({ store, services }: BackupRuntime): Promise<void> {
  return enqueueTask(store, async () => {
    await deleteBackupFile(services.backupDirectory);
    await markBackupOwned(store);
  });
}

async function writeBackup(runtime: BackupRuntime): Promise<void> {
  const { store, services } = runtime;
  const source = await readExportSource(store);
  const records =
    source.damagedRecordCount > 0
      ? await addPreviousCopies(runtime, source.records)
      : source.records;

  // The file is this install's own, so all that it holds has been deleted by the user.
  if (countRecords(records) === countUntranscribedRecordings(records.entries)) {
    return deleteBackupFile(services.backupDirectory);
  }

  // Until a restored backup's credits have moved, its recovery code is the one that leads to them.
  const [recoveryCode = source.profile.installId] = await readCreditTransfers(store);
  const profile = { ...source.profile, installId: recoveryCode };
  const json = await serializeBackup({ ...source, records, profile });

  // This rejects once the store is closed, so a backup cannot be written after Delete all data.
  await markBackupOwned(store);
  await replaceBackupFile(services.backupDirectory, json);
}

/** The previous backup may hold the only readable copy of a record that is damaged in the store. */
async function addPreviousCopies(
  { store, services }: BackupRuntime,
  records: DiaryRecords,
): Promise<DiaryRecords> {
  if (!(await hasBackupFile(services.backupDirectory))) return records;
  try {
    const previousBackup = await parseExport(await readBackupFile(services.backupDirectory));
    return addCopiesOfDamagedRecords(store, records, previousBackup.records);
  } catch (error) {
    if (error instanceof ImportError) return records;
    throw error;
  }
}

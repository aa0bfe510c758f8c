import {
  assertImportFileSize,
  countRecords,
  ImportError,
  parseExport,
  readImportFile,
  scaleProgress,
  type ImportedFile,
  type ImportErrorCode,
  type ParsedExport,
  type ProgressListener,
} from '@sotto/shared';

import type { Runtime } from '@/runtime';
import type { PickedFile } from '@/services';
import { readBackupFile } from '@/storage/backup-file';
import { markBackupOwned } from '@/storage/backup-state';
import { addCreditTransfer } from '@/storage/credit-transfers';
import { mergeDiaryRecords, sumRecordCounts, type RecordCounts } from '@/storage/diary-records';
import type { RecordStore } from '@/storage/record-store';
import { readProfile, updatePreferences, updateProfile } from '@/storage/settings';

const PARSE_SHARE = 0.7;

export interface RestoreSummary {
  kind: ImportedFile['kind'];
  addedCounts: RecordCounts;
  /** Records that the phone already had. */
  duplicateRecordCount: number;
  /** Records that are damaged or have no text. */
  skippedRecordCount: number;
  hasRestoredProfile: boolean;
  /** The file's reminder was on, and came back switched off. */
  isReminderPaused: boolean;
}

export type RestoreErrorCode = ImportErrorCode | 'readFailed' | 'saveFailed' | 'settingsSaveFailed';

/** Leaves the phone as it was, except for `settingsSaveFailed`, which keeps the added records. */
export class RestoreError extends Error {
  override name = 'RestoreError';

  constructor(readonly code: RestoreErrorCode) {
    super(`Restore failed with code "${code}"`);
  }
}

async function runStep<Result>(
  failureCode: RestoreErrorCode,
  step: () => Promise<Result>,
): Promise<Result> {
  try {
    return await step();
  } catch (error) {
    throw new RestoreError(error instanceof ImportError ? error.code : failureCode);
  }
}

/** Merges a Sotto export, or a Day One zip or journal. Rejects with a `RestoreError`. */
export async function restoreFromFile(
  store: RecordStore,
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<RestoreSummary> {
  const importedFile = await runStep('readFailed', async () => {
    assertImportFileSize(file.byteCount);
    const { lang } = await readProfile(store);
    const onParseProgress = scaleProgress(onProgress, 0, PARSE_SHARE);
    return readImportFile(await file.readBytes(), { lang, onProgress: onParseProgress });
  });
  return saveImportedFile(store, importedFile, onProgress);
}

/** Merges the backup file, which may be replaced from then on. Rejects with a `RestoreError`. */
export async function restoreFromBackup(
  { store, services }: Pick<Runtime, 'store' | 'services'>,
  onProgress?: ProgressListener,
): Promise<RestoreSummary> {
  const backup = await runStep('readFailed', async () =>
    parseExport(
      await readBackupFile(services.backupDirectory),
      scaleProgress(onProgress, 0, PARSE_SHARE),
    ),
  );
  const summary = await saveImportedFile(store, { kind: 'sotto', ...backup }, onProgress);
  // Last, so that after a kill the backup is offered again and a second run adds the rest.
  await runStep('settingsSaveFailed', () => markBackupOwned(store));
  return summary;
}

async function saveImportedFile(
  store: RecordStore,
  file: ImportedFile,
  onProgress?: ProgressListener,
): Promise<RestoreSummary> {
  const addedCounts = await runStep('saveFailed', () =>
    mergeDiaryRecords(store, file.records, scaleProgress(onProgress, PARSE_SHARE, 1)),
  );
  const summary = {
    kind: file.kind,
    addedCounts,
    duplicateRecordCount: countRecords(file.records) - sumRecordCounts(addedCounts),
    skippedRecordCount: file.skippedRecordCount,
    hasRestoredProfile: false,
    isReminderPaused: false,
  };
  if (file.kind === 'dayOne') return summary;

  return runStep('settingsSaveFailed', async () => {
    const hasRestoredProfile = await restoreProfile(store, file);
    if (file.recoveryCode) await addCreditTransfer(store, file.recoveryCode);
    const isReminderPaused = hasRestoredProfile && file.reminderSetting?.enabled === true;
    return { ...summary, hasRestoredProfile, isReminderPaused };
  });
}

/** Restores the focus, language and reminder time, unless the user has chosen goals here. */
async function restoreProfile(
  store: RecordStore,
  { profile, reminderSetting }: ParsedExport,
): Promise<boolean> {
  const { onboarded, goals } = await readProfile(store);
  if (!profile || onboarded || goals.length > 0) return false;

  // The permission to notify, like consent to AI, has to be given again on this phone.
  if (reminderSetting) {
    await updatePreferences(store, { reminder: { ...reminderSetting, enabled: false } });
  }
  await updateProfile(store, profile);
  return true;
}

import type { BackupDirectory } from '@/services';

// expo-file-system cannot replace a file atomically: on both platforms `move` with `overwrite`
// deletes the destination first. So a new backup passes through these three names, and a kill at
// any point leaves a whole one under the second or the third.
const PARTIAL_FILE_NAME = 'sotto-backup.partial';
const COMPLETE_FILE_NAME = 'sotto-backup.complete';
const BACKUP_FILE_NAME = 'sotto-backup.json';

export async function hasBackupFile(directory: BackupDirectory): Promise<boolean> {
  return (await directory.hasFile(COMPLETE_FILE_NAME)) || directory.hasFile(BACKUP_FILE_NAME);
}

/** Reads the newest whole backup. */
export async function readBackupFile(directory: BackupDirectory): Promise<string> {
  const isInterrupted = await directory.hasFile(COMPLETE_FILE_NAME);
  return directory.readFile(isInterrupted ? COMPLETE_FILE_NAME : BACKUP_FILE_NAME);
}

export async function replaceBackupFile(directory: BackupDirectory, json: string): Promise<void> {
  try {
    await directory.writeFile(PARTIAL_FILE_NAME, json);
    await directory.renameFile(PARTIAL_FILE_NAME, COMPLETE_FILE_NAME);
  } finally {
    await finishBackupReplacement(directory);
  }
}

/** Discards a partly written backup and puts a whole one in place. Run it after a kill. */
export async function finishBackupReplacement(directory: BackupDirectory): Promise<void> {
  await directory.deleteFile(PARTIAL_FILE_NAME);
  if (!(await directory.hasFile(COMPLETE_FILE_NAME))) return;
  await directory.deleteFile(BACKUP_FILE_NAME);
  await directory.renameFile(COMPLETE_FILE_NAME, BACKUP_FILE_NAME);
}

export async function deleteBackupFile(directory: BackupDirectory): Promise<void> {
  // In the order of the renames, so that a replacement in progress cannot slip past.
  for (const fileName of [PARTIAL_FILE_NAME, COMPLETE_FILE_NAME, BACKUP_FILE_NAME]) {
    await directory.deleteFile(fileName);
  }
}

import {
  formatTimestamp,
  getTimestampDayKey,
  scaleProgress,
  serializeExport,
  type ExportSource,
  type ProgressListener,
} from '@sotto/shared';

import type { Runtime } from '@/runtime';
import { readDiaryRecords } from '@/storage/diary-records';
import type { RecordStore } from '@/storage/record-store';
import { readPreferences, readProfile } from '@/storage/settings';

const READ_SHARE = 0.7;

export async function readExportSource(
  store: RecordStore,
  onProgress?: ProgressListener,
): Promise<ExportSource & { damagedRecordCount: number }> {
  return {
    ...(await readDiaryRecords(store, onProgress)),
    profile: await readProfile(store),
    reminderSetting: (await readPreferences(store)).reminder,
    exportedAt: formatTimestamp(new Date()),
  };
}

/** Opens the share sheet on the whole diary. Damaged records are left out and counted. */
export async function exportDiary(
  { store, services }: Pick<Runtime, 'store' | 'services'>,
  onProgress?: ProgressListener,
): Promise<{ damagedRecordCount: number }> {
  const source = await readExportSource(store, scaleProgress(onProgress, 0, READ_SHARE));
  const json = await serializeExport(source, scaleProgress(onProgress, READ_SHARE, 1));
  // After Delete all data, the file would outlive the wipe.
  if (store.isClosed) throw new Error('Cannot export after the store has been closed');

  const fileName = `sotto-export-${getTimestampDayKey(source.exportedAt)}.json`;
  await services.fileExchange.shareJson(fileName, json);
  return { damagedRecordCount: source.damagedRecordCount };
}

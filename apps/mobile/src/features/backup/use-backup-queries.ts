import type { UseQueryResult } from '@tanstack/react-query';

import { useRecordQuery, useRuntime } from '@/runtime';
import { BACKUP_OWNERSHIP_PREFIXES } from '@/storage/backup-state';
import { CREDIT_TRANSFERS_KEY, readCreditTransfers } from '@/storage/credit-transfers';
import { countDiaryRecords, DIARY_PREFIXES, type RecordCounts } from '@/storage/diary-records';
import { RECORDING_PREFIX } from '@/storage/recordings';
import { hasUnrestoredBackup } from './backup-sync';

export function useHasUnrestoredBackup(): boolean {
  const runtime = useRuntime();
  const query = useRecordQuery({
    queryKey: ['hasUnrestoredBackup'],
    keyPrefixes: BACKUP_OWNERSHIP_PREFIXES,
    read: () => hasUnrestoredBackup(runtime),
  });
  return query.data ?? false;
}

export function useHasPendingCreditTransfer(): boolean {
  const query = useRecordQuery({
    queryKey: ['pendingCreditTransfers'],
    keyPrefixes: [CREDIT_TRANSFERS_KEY],
    read: readCreditTransfers,
  });
  return (query.data?.length ?? 0) > 0;
}

/** `recordings` are those that are not yet text. Reads no record. */
export function useDiaryCounts(): UseQueryResult<RecordCounts & { recordings: number }> {
  return useRecordQuery({
    queryKey: ['diaryCounts'],
    keyPrefixes: [...DIARY_PREFIXES, RECORDING_PREFIX],
    read: (store) => ({
      ...countDiaryRecords(store),
      recordings: store.listKeys(RECORDING_PREFIX).length,
    }),
  });
}

import type { DayKey, Entry } from '@sotto/shared';
import type { UseQueryResult } from '@tanstack/react-query';

import { useRecordQuery } from '@/runtime';
import { getDayEntriesPrefix, readDayEntries } from '@/storage/entries';

export interface DayEntries {
  entries: Entry[];
  damagedEntryCount: number;
}

export function useDayEntries(dayKey: DayKey): UseQueryResult<DayEntries> {
  const keyPrefix = getDayEntriesPrefix(dayKey);
  return useRecordQuery({
    queryKey: ['dayEntries', dayKey],
    keyPrefixes: [keyPrefix],
    read: async (store) => {
      const keyCount = store.listKeys(keyPrefix).length;
      const entries = await readDayEntries(store, dayKey);
      return { entries, damagedEntryCount: keyCount - entries.length };
    },
  });
}

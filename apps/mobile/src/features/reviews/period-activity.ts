import {
  getReviewReadiness,
  listDayKeys,
  listReadyEntries,
  type DayKey,
  type Entry,
  type ReviewPeriod,
  type ReviewReadiness,
} from '@sotto/shared';
import type { UseQueryResult } from '@tanstack/react-query';

import { useRecordQuery } from '@/runtime';
import { getDayEntriesPrefix, readEntriesInRange } from '@/storage/entries';
import type { RecordStore } from '@/storage/record-store';
import { getSessionKey } from '@/storage/sessions';

export interface DayActivity {
  dayKey: DayKey;
  entryCount: number;
  /** `entryCount` as a fraction of the period's highest. */
  level: number;
  hasSession: boolean;
}

export interface PeriodActivity extends ReviewReadiness {
  entries: Entry[];
  days: DayActivity[];
  entryDayCount: number;
  sessionCount: number;
}

/** Counts only entries that are text, because a review cannot read a waiting recording. */
async function readPeriodActivity(
  store: RecordStore,
  period: ReviewPeriod,
): Promise<PeriodActivity> {
  const entries = listReadyEntries(await readEntriesInRange(store, period));
  const days = listDayKeys(period).map((dayKey) => ({
    dayKey,
    entryCount: entries.filter((entry) => entry.dayKey === dayKey).length,
    hasSession: store.hasKey(getSessionKey(dayKey)),
  }));
  const maxEntryCount = Math.max(1, ...days.map((day) => day.entryCount));
  const counts = {
    entryDayCount: days.filter((day) => day.entryCount > 0).length,
    sessionCount: days.filter((day) => day.hasSession).length,
  };
  return {
    entries,
    days: days.map((day) => ({ ...day, level: day.entryCount / maxEntryCount })),
    ...counts,
    ...getReviewReadiness(counts),
  };
}

export function usePeriodActivity(period: ReviewPeriod): UseQueryResult<PeriodActivity> {
  return useRecordQuery({
    queryKey: ['periodActivity', period],
    // The period's own days, so that saving an entry today reads nothing again.
    keyPrefixes: listDayKeys(period).flatMap((dayKey) => [
      getDayEntriesPrefix(dayKey),
      getSessionKey(dayKey),
    ]),
    read: (store) => readPeriodActivity(store, period),
  });
}

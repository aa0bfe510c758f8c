import {
  countDaysBetween,
  getMonthRange,
  getWeekRange,
  listDayKeys,
  shiftDayKey,
  type DayKey,
  type DayRange,
  type Weekday,
} from '@sotto/shared';

import { countEntriesByDay, ENTRY_PREFIX } from '@/storage/entries';
import type { RecordStore } from '@/storage/record-store';
import { listSessionDayKeys, SESSION_PREFIX } from '@/storage/sessions';

const DAYS_PER_WEEK = 7;
export const DIARY_DAY_PREFIXES = [ENTRY_PREFIX, SESSION_PREFIX];

const MAX_DAY_KEY = '9999-12-31';

/** A day that has entries, a session or both. */
export interface DiaryDay {
  dayKey: DayKey;
  entryCount: number;
  isCoached: boolean;
}

export interface DiaryMonth {
  range: DayRange;
  /** Newest first. */
  days: DiaryDay[];
  hasNextMonth: boolean;
}

/** Lists the days of `range`, or of the whole diary, newest first. Reads no record. */
export function listDiaryDays(store: RecordStore, range?: DayRange): DiaryDay[] {
  const entryCounts = countEntriesByDay(store, range);
  const coachedDayKeys = new Set(listSessionDayKeys(store, range));
  return [...new Set([...Object.keys(entryCounts), ...coachedDayKeys])]
    .sort()
    .reverse()
    .map((dayKey) => ({
      dayKey,
      entryCount: entryCounts[dayKey] ?? 0,
      isCoached: coachedDayKeys.has(dayKey),
    }));
}

/** Returns the month that contains `dayKey`. Reads no record. */
export function getDiaryMonth(
  store: RecordStore,
  dayKey: DayKey,
  currentDayKey: DayKey,
): DiaryMonth {
  const range = getMonthRange(dayKey);
  // After a journey west across the date line, an entry can be dated later than `currentDayKey`.
  const laterRange = { startDayKey: shiftDayKey(range.endDayKey, 1), endDayKey: MAX_DAY_KEY };
  return {
    range,
    days: listDiaryDays(store, range),
    hasNextMonth: range.endDayKey < currentDayKey || listDiaryDays(store, laterRange).length > 0,
  };
}

/** Returns the rows of a month's grid, with null for each cell outside `range`. */
export function listWeeks(range: DayRange, weekStartsOn: Weekday): (DayKey | null)[][] {
  const { startDayKey } = getWeekRange(range.startDayKey, weekStartsOn);
  const leadingCellCount = countDaysBetween(startDayKey, range.startDayKey);
  const dayKeys = listDayKeys(range);
  const weekCount = Math.ceil((leadingCellCount + dayKeys.length) / DAYS_PER_WEEK);

  return Array.from({ length: weekCount }, (_, row) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_, column) => dayKeys[row * DAYS_PER_WEEK + column - leadingCellCount] ?? null,
    ),
  );
}

/** Counts the entries of each month in `days`, by the month's first day. */
export function countEntriesByMonth(days: readonly DiaryDay[]): Map<DayKey, number> {
  const entryCounts = new Map<DayKey, number>();
  for (const { dayKey, entryCount } of days) {
    const startDayKey = getMonthStartDayKey(dayKey);
    entryCounts.set(startDayKey, (entryCounts.get(startDayKey) ?? 0) + entryCount);
  }
  return entryCounts;
}

/** Parses no date, unlike `getMonthRange`, so it can run on every day of the diary. */
export function getMonthStartDayKey(dayKey: DayKey): DayKey {
  return `${dayKey.slice(0, 'YYYY-MM'.length)}-01`;
}

import { compareEntries, entrySchema, type DayKey, type DayRange, type Entry } from '@sotto/shared';

import { createCachedReader } from './cached-reader';
import { extractDayKey, listKeysInRange } from './day-keys';
import type { RecordStore } from './record-store';

export const ENTRY_PREFIX = 'entry:';

export type EntryReference = Pick<Entry, 'id' | 'dayKey'>;

export function getDayEntriesPrefix(dayKey: DayKey): string {
  return `${ENTRY_PREFIX}${dayKey}:`;
}

export function getEntryKey({ dayKey, id }: EntryReference): string {
  return getDayEntriesPrefix(dayKey) + id;
}

export function extractEntryId(key: string): string {
  return key.slice(key.lastIndexOf(':') + 1);
}

/** Counts the entries of each day that has any, oldest day first. Reads no record. */
export function countEntriesByDay(store: RecordStore, range?: DayRange): Record<DayKey, number> {
  const entryCounts: Record<DayKey, number> = {};
  for (const key of listKeysInRange(store, ENTRY_PREFIX, range)) {
    const dayKey = extractDayKey(key, ENTRY_PREFIX);
    entryCounts[dayKey] = (entryCounts[dayKey] ?? 0) + 1;
  }
  return entryCounts;
}

export function findEarliestEntryDayKey(store: RecordStore): DayKey | null {
  const [firstKey] = store.listKeys(ENTRY_PREFIX);
  return firstKey ? extractDayKey(firstKey, ENTRY_PREFIX) : null;
}

export function findLatestEntryDayKey(store: RecordStore): DayKey | null {
  const lastKey = store.listKeys(ENTRY_PREFIX).at(-1);
  return lastKey ? extractDayKey(lastKey, ENTRY_PREFIX) : null;
}

export function readEntry(store: RecordStore, reference: EntryReference): Promise<Entry | null> {
  return store.read(getEntryKey(reference), entrySchema);
}

/** Oldest first. */
export async function readEntriesInRange(store: RecordStore, range: DayRange): Promise<Entry[]> {
  const entries = await store.readMany(listKeysInRange(store, ENTRY_PREFIX, range), entrySchema);
  return entries.sort(compareEntries);
}

/** Returns every ready entry, oldest first. A later call reads only those that have changed. */
export const readAllReadyEntries = createCachedReader({
  prefix: ENTRY_PREFIX,
  schema: entrySchema,
  selectValues: (entries) =>
    entries.filter(({ status }) => status === 'ready').sort(compareEntries),
});

export function readDayEntries(store: RecordStore, dayKey: DayKey): Promise<Entry[]> {
  return readEntriesInRange(store, { startDayKey: dayKey, endDayKey: dayKey });
}

export function saveEntry(store: RecordStore, entry: Entry): Promise<void> {
  return store.write({ [getEntryKey(entry)]: entry });
}

/** Does nothing if the entry has been deleted, or if `getNextEntry` returns null. */
export function updateEntry(
  store: RecordStore,
  reference: EntryReference,
  getNextEntry: (entry: Entry) => Entry | null,
): Promise<void> {
  return store.update(getEntryKey(reference), entrySchema, (entry) => entry && getNextEntry(entry));
}

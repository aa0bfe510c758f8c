import {
  detectCrisisLanguage,
  listOnThisDayKeys,
  listReadyEntries,
  type DayKey,
  type OnThisDayKey,
} from '@sotto/shared';

import { findEarliestEntryDayKey, getDayEntriesPrefix, readDayEntries } from '@/storage/entries';
import type { RecordStore } from '@/storage/record-store';
import { readSession } from '@/storage/sessions';
import { buildExcerpt } from '../excerpt';

export interface Anniversary extends OnThisDayKey {
  excerpt: string;
}

/** Lists the anniversaries of `currentDayKey` that have entries, oldest first. Reads no record. */
export function listAnniversaryKeys(store: RecordStore, currentDayKey: DayKey): OnThisDayKey[] {
  const earliestDayKey = findEarliestEntryDayKey(store);
  if (!earliestDayKey) return [];
  return listOnThisDayKeys(currentDayKey, earliestDayKey)
    .filter(({ dayKey }) => store.listKeys(getDayEntriesPrefix(dayKey)).length > 0)
    .reverse();
}

/** Returns the first of `candidates` that can be shown, and reads none of the days after it. */
export async function readAnniversary(
  store: RecordStore,
  candidates: readonly OnThisDayKey[],
): Promise<Anniversary | null> {
  for (const candidate of candidates) {
    const entries = listReadyEntries(await readDayEntries(store, candidate.dayKey));
    const session = await readSession(store, candidate.dayKey);
    // The card opens the whole day, so one entry with crisis language excludes all of it.
    const isCrisis = session?.isCrisis || entries.some(({ text }) => detectCrisisLanguage(text));
    const [firstEntry] = entries;
    if (firstEntry && !isCrisis) return { ...candidate, excerpt: buildExcerpt(firstEntry.text) };
  }
  return null;
}

import { compareTimestamps } from '../calendar';
import type { Entry } from '../diary';

export type AskSourceEntry = Pick<Entry, 'id' | 'dayKey' | 'createdAt' | 'text'>;

/** `text` is the whole entry, or its passages when the request's budget does not hold it. */
export type SelectedEntry = Pick<Entry, 'id' | 'dayKey' | 'text'>;

/** Returns the entries that have text, oldest first. */
export function sortEntriesWithText(entries: readonly AskSourceEntry[]): AskSourceEntry[] {
  return entries.filter((entry) => entry.text.trim() !== '').sort(compareEntries);
}

function compareEntries(left: AskSourceEntry, right: AskSourceEntry): number {
  if (left.dayKey !== right.dayKey) return left.dayKey < right.dayKey ? -1 : 1;
  return compareTimestamps(left.createdAt, right.createdAt) || (left.id < right.id ? -1 : 1);
}

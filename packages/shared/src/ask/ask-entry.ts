import { compareEntries, type Entry } from '../diary';

export type AskSourceEntry = Pick<Entry, 'id' | 'dayKey' | 'createdAt' | 'text'>;

/** `text` is the whole entry, or its passages when the request's budget does not hold it. */
export type SelectedEntry = Pick<Entry, 'id' | 'dayKey' | 'text'>;

/** Returns the entries that have text, oldest first. */
export function sortEntriesWithText(entries: readonly AskSourceEntry[]): AskSourceEntry[] {
  return entries.filter((entry) => entry.text.trim() !== '').sort(compareEntries);
}

import { MAX_ASK_ENTRY_COUNT } from '../api';
import { sortEntriesWithText, type AskSourceEntry, type SelectedEntry } from './ask-entry';
import { fitTextBudget } from './passages';

/** Returns the latest entries that fit in one request, newest first. */
export function selectRecentEntries(entries: readonly AskSourceEntry[]): SelectedEntry[] {
  const recentEntries = sortEntriesWithText(entries).slice(-MAX_ASK_ENTRY_COUNT).reverse();
  return fitTextBudget(recentEntries, []);
}

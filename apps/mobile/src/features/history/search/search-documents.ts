import { createSearchDocuments, type Entry, type SearchDocument } from '@sotto/shared';

/** Slices are measured in characters, since a transcript can be a thousand times a note's length. */
const SLICE_CHARACTER_COUNT = 100_000;

// The storage returns the same object for an entry until that entry changes.
const documentsByEntry = new WeakMap<Entry, SearchDocument<Entry>>();

/** Prepares `entries`, newest first. Yields after each slice, so that keystrokes are handled. */
export async function prepareSearchDocuments(
  entries: readonly Entry[],
): Promise<SearchDocument<Entry>[]> {
  let characterCount = 0;
  for (const entry of entries.filter((item) => !documentsByEntry.has(item))) {
    createSearchDocuments([entry]).forEach((document) => documentsByEntry.set(entry, document));
    characterCount += entry.text.length;
    if (characterCount >= SLICE_CHARACTER_COUNT) {
      characterCount = 0;
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
  }
  return entries.flatMap((entry) => documentsByEntry.get(entry) ?? []).reverse();
}

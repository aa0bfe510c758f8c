import { createSearchDocuments, type Entry, type SearchDocument } from '@sotto/shared';

/** Slices are measured in characters, since a transcript can be a thousand times a note's length. */
const SLICE_CHARACTER_COUNT = 100_000;

/** Prepares `entries`, newest first. Yields after each slice, so that keystrokes are handled. */
export async function prepareSearchDocuments(
  entries: readonly Entry[],
): Promise<SearchDocument<Entry>[]> {
  const documents: SearchDocument<Entry>[] = [];
  let characterCount = 0;
  for (const entry of entries) {
    documents.push(...createSearchDocuments([entry]));
    characterCount += entry.text.length;
    if (characterCount >= SLICE_CHARACTER_COUNT) {
      characterCount = 0;
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
  }
  return documents.reverse();
}

import { foldForMatching } from '../text';
import { parseSearchTerms } from './search-terms';

export interface SearchDocument<T> {
  entry: T;
  foldedText: string;
}

/**
 * Folding is most of the cost of a search, so it is done once, here. Documents are independent of
 * each other: a long diary can be prepared in slices, and the results concatenated.
 */
export function createSearchDocuments<T extends { text: string }>(
  entries: readonly T[],
): SearchDocument<T>[] {
  return entries.map((entry) => ({ entry, foldedText: foldForMatching(entry.text) }));
}

/** Returns the first `limit` entries that contain every word of `query`, in the documents' order. */
export function searchEntries<T>({
  documents,
  query,
  limit = Infinity,
}: {
  documents: readonly SearchDocument<T>[];
  query: string;
  limit?: number;
}): T[] {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return [];

  const entries: T[] = [];
  for (const { entry, foldedText } of documents) {
    if (entries.length >= limit) break;
    if (terms.every((term) => foldedText.includes(term))) entries.push(entry);
  }
  return entries;
}

import { findGraphemeStart, foldForMatching } from '../text';
import { highlightMatches, type HighlightSegment } from './highlight-matches';
import { parseSearchTerms } from './search-terms';

const SNIPPET_LENGTH = 160;

/** Short enough that the match is within the first two lines of a row, in Japanese too. */
const LEAD_LENGTH = 30;
const ELLIPSIS = '…';

/** Returns one line of `text` around the first match of `query`, with an ellipsis at each cut. */
export function buildSearchSnippet(text: string, query: string): HighlightSegment[] {
  const matchIndex = findFirstMatchIndex(text, parseSearchTerms(query));
  const start = findSnippetStart(text, matchIndex);
  const end = findSnippetEnd(
    text,
    Math.max(start + SNIPPET_LENGTH, matchIndex + query.length + LEAD_LENGTH),
  );
  const excerpt = text.slice(start, end).replace(/\s+/g, ' ').trim();

  return [
    ...(start > 0 ? [{ text: ELLIPSIS, isMatch: false }] : []),
    ...highlightMatches(excerpt, query),
    ...(end < text.length ? [{ text: ELLIPSIS, isMatch: false }] : []),
  ];
}

/** Returns an index into `text` itself, or 0 when no term occurs. */
function findFirstMatchIndex(text: string, terms: string[]): number {
  const foldedText = foldForMatching(text);
  const foldedIndexes = terms.map((term) => foldedText.indexOf(term)).filter((index) => index >= 0);
  if (foldedIndexes.length === 0) return 0;
  const foldedIndex = Math.min(...foldedIndexes);

  // A binary search folds a few prefixes natively, which is faster than folding each character.
  let low = 0;
  let high = text.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (foldForMatching(text.slice(0, middle + 1)).length > foldedIndex) high = middle;
    else low = middle + 1;
  }
  return low;
}

function findSnippetStart(text: string, matchIndex: number): number {
  if (matchIndex <= LEAD_LENGTH) return 0;
  const earliestStart = matchIndex - LEAD_LENGTH;
  const spaceOffset = text.slice(earliestStart, matchIndex).indexOf(' ');
  return findGraphemeStart(text, earliestStart + spaceOffset + 1);
}

function findSnippetEnd(text: string, latestEnd: number): number {
  if (latestEnd >= text.length) return text.length;
  const spaceIndex = text.lastIndexOf(' ', latestEnd);
  return findGraphemeStart(text, spaceIndex > latestEnd - LEAD_LENGTH ? spaceIndex : latestEnd);
}

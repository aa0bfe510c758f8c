import { foldForMatching } from '../text';

// Keyboards add quotation marks and sentence punctuation that the entry need not have.
const TERM_SEPARATOR = /[\s"“”„«»「」、。]+/;

/** Returns the distinct folded words of `query`. */
export function parseSearchTerms(query: string): string[] {
  return [...new Set(foldForMatching(query).split(TERM_SEPARATOR))].filter((term) => term !== '');
}

import { CRISIS_PHRASE_TABLES } from '../languages/crisis-phrase-tables';
import { compilePhraseMatcher, tokenizeText, type PhraseMatcher } from './phrase-matcher';

// Each matcher is compiled on first use. Most diaries never need the second.
let matchCrisisPhrases: PhraseMatcher | undefined;
let matchExclusions: PhraseMatcher | undefined;

const TABLES = Object.values(CRISIS_PHRASE_TABLES);

/** Returns whether `text` speaks of suicide or self-harm, in any of the seven languages. */
export function detectCrisisLanguage(text: string): boolean {
  const tokens = tokenizeText(text);

  matchCrisisPhrases ??= compilePhraseMatcher(
    TABLES.flatMap((table) => [...table.explicitPhrases, ...table.indirectPhrases]),
    TABLES.map((table) => table.fillers).join(' '),
  );
  const matches = matchCrisisPhrases(tokens);
  if (matches.length === 0) return false;

  // Exclusions skip no fillers: "no quiero morir" is one, and "no, quiero morir" must not be.
  matchExclusions ??= compilePhraseMatcher(TABLES.flatMap((table) => table.exclusions));
  const isExcludedByIndex = tokens.map(() => false);
  for (const { startIndex, endIndex } of matchExclusions(tokens)) {
    isExcludedByIndex.fill(true, startIndex, endIndex);
  }
  return matches.some(
    ({ startIndex, endIndex }) => !isExcludedByIndex.slice(startIndex, endIndex).includes(true),
  );
}

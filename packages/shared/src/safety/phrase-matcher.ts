import {
  addPhrase,
  END_SYMBOL,
  FILLER_SYMBOL,
  isClauseEnd,
  matchPhrases,
  TOKEN_PATTERN,
  type PhraseGraph,
  type Terminal,
  type TokenSpan,
} from '../languages/phrase-graph';
import { foldForMatching } from '../text/fold-for-matching';

export type PhraseMatcher = (tokens: string[]) => TokenSpan[];

/** Also the minimum length of a `stem*` in a phrase. */
const STEM_PREFIX_LENGTH = 3;

const END_TERMINAL = { symbol: END_SYMBOL, tokenCount: 0 };
const WORD_TERMINAL = { symbol: '{word}', tokenCount: 1 };
const FILLER_TERMINAL = { symbol: FILLER_SYMBOL, tokenCount: 1 };

/** Equates "don't" with "dont", "self-harm" with "self harm", and "möchte" with "moechte". */
function normalizeText(text: string): string {
  return foldForMatching(text)
    .replace(/'(?=(?:t|m|d|ll|ve|re)\b)/g, '')
    .replace(/[-‐"«»“”]/g, ' ')
    .replace(/([aou])e/g, '$1');
}

export function tokenizeText(text: string): string[] {
  return normalizeText(text).match(TOKEN_PATTERN) ?? [];
}

function groupStemsByPrefix(phrases: string[]): Map<string, string[]> {
  const stemsByPrefix = new Map<string, string[]>();
  for (const starredStem of new Set(phrases.join(' ').match(/[a-z]+\*/g))) {
    const prefix = starredStem.slice(0, STEM_PREFIX_LENGTH);
    stemsByPrefix.set(prefix, [...(stemsByPrefix.get(prefix) ?? []), starredStem.slice(0, -1)]);
  }
  return stemsByPrefix;
}

/**
 * Besides words and stems, `phrases` can use `{word}` for any word and `{end}`.
 * The tokens of `fillerList` may stand inside any phrase.
 */
export function compilePhraseMatcher(phrases: string[], fillerList = ''): PhraseMatcher {
  const normalizedPhrases = phrases.map(normalizeText);
  const graph: PhraseGraph<null> = {};
  for (const phrase of normalizedPhrases) addPhrase(graph, phrase, null);
  const stemsByPrefix = groupStemsByPrefix(normalizedPhrases);
  const fillers = new Set(tokenizeText(fillerList));

  function listTerminals(token: string | undefined): Terminal<never>[] {
    if (token === undefined) return [END_TERMINAL];

    const literal = { symbol: token, tokenCount: 1 };
    const terminals = [literal, isClauseEnd(token) ? END_TERMINAL : WORD_TERMINAL];
    if (fillers.has(token)) terminals.push(FILLER_TERMINAL);
    stemsByPrefix.get(token.slice(0, STEM_PREFIX_LENGTH))?.forEach((stem) => {
      if (token.startsWith(stem)) terminals.push({ symbol: `${stem}*`, tokenCount: 1 });
    });
    return terminals;
  }

  return (tokens) => matchPhrases(graph, [...tokens, undefined].map(listTerminals));
}

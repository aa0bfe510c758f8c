import { CRISIS_PHRASE_TABLES } from '../languages/crisis-phrase-tables';
import {
  addPhrase,
  END_SYMBOL,
  FILLER_SYMBOL,
  isClauseEnd,
  matchPhrases,
  TOKEN_PATTERN,
  type PhraseGraph,
  type Terminal,
} from '../languages/phrase-graph';
import { foldText } from '../text/fold-text';

const MIN_STEM_LENGTH = 3;

interface CrisisMatcher {
  graph: PhraseGraph<'crisis' | 'exclusion'>;
  fillers: Set<string>;
  /** Every `stem*` of the phrases without its asterisk, by its first `MIN_STEM_LENGTH` letters. */
  stemsByPrefix: Map<string, Set<string>>;
}

let cachedMatcher: CrisisMatcher | undefined;

/** Makes "don't" equal to "dont", and "self-harm" equal to "self harm". */
function normalizeText(text: string): string {
  return foldText(text)
    .replace(/'(?=(?:t|m|d|ll|ve|re)\b)/g, '')
    .replace(/[-‐"«»“”]/g, ' ');
}

function compileMatcher(): CrisisMatcher {
  const matcher: CrisisMatcher = { graph: {}, fillers: new Set([',']), stemsByPrefix: new Map() };

  function addPhrases(phrases: string[], label: 'crisis' | 'exclusion'): void {
    for (const phrase of phrases.map(normalizeText)) {
      addPhrase(matcher.graph, phrase, label);
      for (const stem of phrase.match(/[a-zß]+(?=\*)/g) ?? []) {
        const prefix = stem.slice(0, MIN_STEM_LENGTH);
        matcher.stemsByPrefix.set(
          prefix,
          (matcher.stemsByPrefix.get(prefix) ?? new Set()).add(stem),
        );
      }
    }
  }

  for (const table of Object.values(CRISIS_PHRASE_TABLES)) {
    addPhrases([...table.explicitPhrases, ...table.indirectPhrases], 'crisis');
    addPhrases(table.exclusions, 'exclusion');
    for (const filler of normalizeText(table.fillers).split(/[\s|']+/)) matcher.fillers.add(filler);
  }
  return matcher;
}

function listTerminals(token: string | undefined, matcher: CrisisMatcher): Terminal<never>[] {
  const terminals: Terminal<never>[] = [
    isClauseEnd(token)
      ? { symbol: END_SYMBOL, tokenCount: 0 }
      : { symbol: '{word}', tokenCount: 1 },
  ];
  if (token === undefined) return terminals;

  terminals.push({ symbol: token, tokenCount: 1 });
  if (matcher.fillers.has(token)) terminals.push({ symbol: FILLER_SYMBOL, tokenCount: 1 });
  if (token >= '0' && token < ':') terminals.push({ symbol: '{number}', tokenCount: 1 });
  matcher.stemsByPrefix.get(token.slice(0, MIN_STEM_LENGTH))?.forEach((stem) => {
    if (token.startsWith(stem)) terminals.push({ symbol: `${stem}*`, tokenCount: 1 });
  });
  return terminals;
}

/** Returns whether `text` speaks of suicide or self-harm, in any of the seven languages. */
export function detectCrisisLanguage(text: string): boolean {
  const matcher = (cachedMatcher ??= compileMatcher());
  const tokens = normalizeText(text).match(TOKEN_PATTERN) ?? [];
  const terminalsByIndex = [...tokens, undefined].map((token) => listTerminals(token, matcher));

  const matches = matchPhrases(matcher.graph, terminalsByIndex);
  const excludedIndexes = new Set<number>();
  for (const { label, startIndex, endIndex } of matches) {
    if (label !== 'exclusion') continue;
    for (let index = startIndex; index < endIndex; index++) excludedIndexes.add(index);
  }
  return matches.some(({ label, startIndex, endIndex }) => {
    if (label !== 'crisis') return false;
    for (let index = startIndex; index < endIndex; index++) {
      if (excludedIndexes.has(index)) return false;
    }
    return true;
  });
}

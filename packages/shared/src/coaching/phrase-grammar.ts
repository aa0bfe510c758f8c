import type { LanguageCode } from '../languages/language-code';
import { RECURRING_PHRASE_WORDS } from '../languages/recurring-phrase-words';
import { getVocabulary } from '../languages/vocabularies';
import { parseWords } from '../languages/vocabulary-definition';
import { foldForMatching } from '../text/fold-for-matching';

export type TokenRole = 'content' | 'filler' | 'qualifier' | 'repetition' | 'boundary';

/** How one language's text divides into tokens, and what each token adds to a phrase. */
export interface PhraseGrammar {
  splitTokens: (text: string) => string[];
  joinTokens: (tokens: string[]) => string;
  getRole: (foldedToken: string) => TokenRole;
  qualifiers: ReadonlySet<string>;
}

// Punctuation and line breaks are tokens too, so that no phrase runs across them.
const SPACED_TOKEN_PATTERN = /[^\s.,;:!?¿¡…()"“”„«»—–[\]]+|[^ \u00a0]/g;
/**
 * A Japanese token is a run of kanji or katakana with its particle or its inflection. A run of
 * Latin words is one token, because Japanese tokens are joined without spaces.
 */
const JAPANESE_TOKEN_PATTERN =
  /\w+(?:[ '’]\w+)+|[おご]?[一-鿿々ァ-ヺー\w]+(?:[をはも]|が(?![らりるれっ])|[ぁ-ゖ]*)|[ぁ-ゖー]+|\S|\n/g;
const JAPANESE_INFLECTION_PATTERN = /[ぁ-ゖ]+$/;
const JAPANESE_FINAL_PARTICLE_PATTERN = /([^ぁ-ゖ])[がをはもにのとへで]$/;
/** Shorter runs of hiragana are nearly always grammar. */
const MIN_HIRAGANA_CONTENT_LENGTH = 5;
const HIRAGANA_WORD_PATTERN = /^[ぁ-ゖー]+$/;
/** The elided article or pronoun of "l'eau", "qu'il" and "dell'acqua". */
const ELISION_PATTERN = /^[a-z]{1,4}'(?=..|[aey]$)/;
const WORD_PATTERN = /^[\p{L}\p{N}]/u;
const NUMBER_PATTERN = /^\d/;

export function buildPhraseGrammar(lang: LanguageCode): PhraseGrammar {
  const { stopWords } = getVocabulary(lang);
  const fillers = buildFoldedSet(RECURRING_PHRASE_WORDS[lang].filler);
  const connectors = buildFoldedSet(RECURRING_PHRASE_WORDS[lang].connector);
  const qualifiers = buildFoldedSet(RECURRING_PHRASE_WORDS[lang].qualifier);
  const repetitions = buildFoldedSet(RECURRING_PHRASE_WORDS[lang].repetition);
  const isJapanese = lang === 'ja';

  function isFiller(word: string): boolean {
    return stopWords.has(word) || fillers.has(word) || NUMBER_PATTERN.test(word);
  }

  function getRole(token: string): TokenRole {
    if (!WORD_PATTERN.test(token) || connectors.has(token)) return 'boundary';
    if (qualifiers.has(token)) return 'qualifier';
    if (repetitions.has(token)) return 'repetition';
    const root = isJapanese ? getJapaneseRoot(token) : token.replace(ELISION_PATTERN, '');
    return root === '' || isFiller(token) || isFiller(root) ? 'filler' : 'content';
  }

  return {
    splitTokens: (text) =>
      text.match(isJapanese ? JAPANESE_TOKEN_PATTERN : SPACED_TOKEN_PATTERN) ?? [],
    joinTokens: (tokens) =>
      isJapanese
        ? tokens.join('').replace(JAPANESE_FINAL_PARTICLE_PATTERN, '$1')
        : tokens.join(' '),
    getRole,
    qualifiers,
  };
}

function buildFoldedSet(words: string): Set<string> {
  return new Set(parseWords(foldForMatching(words)));
}

function getJapaneseRoot(token: string): string {
  const isContent =
    HIRAGANA_WORD_PATTERN.test(token) && token.length >= MIN_HIRAGANA_CONTENT_LENGTH;
  return isContent ? token : token.replace(JAPANESE_INFLECTION_PATTERN, '');
}

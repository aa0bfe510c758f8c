import {
  JAPANESE_ENDINGS,
  JAPANESE_PARTICLES,
  JAPANESE_VERBALIZERS,
} from '../languages/ja/vocabulary';

const KANJI = '\\u3400-\\u9fff々';
const HIRAGANA = '\\u3041-\\u3096';
const KATAKANA = '\\u30a1-\\u30faー';

export const JAPANESE_CHARACTER = new RegExp(`[${KANJI}${HIRAGANA}${KATAKANA}]`);

/** A run of one script other than hiragana, then the hiragana that follows. Either can be empty. */
const PHRASE_PATTERN = new RegExp(
  `(?:([${KANJI}]+)|([${KATAKANA}]+|[^${KANJI}${HIRAGANA}${KATAKANA}]+))?([${HIRAGANA}]*)`,
  'g',
);
const NOUN_SUFFIXES = [...JAPANESE_PARTICLES, ...JAPANESE_VERBALIZERS];
const GRAMMAR_WORDS = [...JAPANESE_PARTICLES, ...JAPANESE_ENDINGS].sort(
  (left, right) => right.length - left.length,
);

/**
 * Splits unspaced Japanese into searchable pieces without a dictionary. Kanji and katakana carry
 * most of the meaning, and hiragana counts only where it is not grammar.
 */
export function splitJapaneseWords(text: string): string[] {
  return [...text.matchAll(PHRASE_PATTERN)].flatMap(([, kanji = '', word = '', hiragana = '']) => {
    const nounSuffix = kanji || word ? NOUN_SUFFIXES.find((item) => hiragana.startsWith(item)) : '';
    const isInflected = kanji !== '' && hiragana !== '' && nounSuffix === undefined;
    const content = removeEndings(hiragana.slice(nounSuffix?.length));
    // The first hiragana after a verb's root belong to that verb.
    const minContentLength = isInflected ? 3 : 2;

    return [
      ...splitKanji(kanji, isInflected),
      word,
      ...(content.length >= minContentLength ? listNgrams(content, 3) : []),
    ].filter((piece) => piece !== '');
  });
}

/** Most kanji words have two characters. An inflected one, as in 映画見た, ends in a verb's root. */
function splitKanji(kanji: string, isInflected: boolean): string[] {
  const bigrams = kanji.split('何').flatMap((run) => listNgrams(run, 2));
  return isInflected && kanji.length > 1 ? [...bigrams, kanji.slice(-1)] : bigrams;
}

function removeEndings(hiragana: string): string {
  const ending = GRAMMAR_WORDS.find((word) => hiragana.endsWith(word));
  return ending ? removeEndings(hiragana.slice(0, -ending.length)) : hiragana;
}

function listNgrams(text: string, size: number): string[] {
  const count = Math.max(1, text.length - size + 1);
  return Array.from({ length: count }, (_, index) => text.slice(index, index + size));
}

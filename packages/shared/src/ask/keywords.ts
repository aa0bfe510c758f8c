import type { LanguageCode } from '../languages/language-code';
import { getVocabulary, type Vocabulary } from '../languages/vocabularies';
import { foldText } from '../text';
import { JAPANESE_CHARACTER } from './japanese-words';
import { splitWords } from './words';

export interface Keyword {
  /** True for a word such as "go", whose presence does not show that an entry is relevant. */
  isGeneric: boolean;
  /** Counts the word's forms in folded text. A word that only contains it counts in part. */
  countMatches: (foldedText: string) => number;
}

/** A shorter stem begins too many unrelated words: "car" in "career". */
const MIN_PARTIAL_STEM_LENGTH = 4;
const PARTIAL_MATCH_WEIGHT = 0.5;
const SPACED_SCRIPT_LETTER = /[a-z0-9\u00df-\u00f6\u00f8-\u1fff]/;
const CONTRACTION_ENDING = /n't\b|'(?:ll|re|ve)\b/g;

/** Returns one keyword for each distinct content word of `question`. */
export function extractKeywords(question: string, lang: LanguageCode): Keyword[] {
  const keywordsByStem = new Map<string, Keyword>();

  for (const word of splitWords(foldText(question).replace(CONTRACTION_ENDING, ''))) {
    const vocabulary = getVocabulary(JAPANESE_CHARACTER.test(word) ? 'ja' : lang);
    if (vocabulary.stopWords.has(word) || /^[a-z]$/.test(word)) continue;

    const stems = vocabulary.listStems(word);
    keywordsByStem.set(vocabulary.stem(word), {
      isGeneric: stems.some((stem) => vocabulary.genericStems.has(stem)),
      countMatches: SPACED_SCRIPT_LETTER.test(word)
        ? createWordCounter(word, stems, vocabulary)
        : (foldedText) => countSubstrings(foldedText, stems),
    });
  }
  return [...keywordsByStem.values()];
}

function countSubstrings(text: string, substrings: string[]): number {
  let count = 0;
  for (const substring of substrings) {
    if (text.includes(substring)) count += text.split(substring).length - 1;
  }
  return count;
}

/**
 * `indexOf` runs natively on the phone, while tokenizing would be interpreted. So the text is
 * scanned for the first letters of each stem, and only the words found there are stemmed.
 */
function createWordCounter(
  questionWord: string,
  stems: string[],
  vocabulary: Vocabulary,
): Keyword['countMatches'] {
  const prefixes = [...new Set([questionWord, ...stems].map(getScanPrefix))].filter(
    (prefix, _, all) => !all.some((other) => other !== prefix && prefix.startsWith(other)),
  );
  const weightsByWord = new Map<string, number>();

  function weighWord(word: string): number {
    if (stems.includes(vocabulary.stem(word))) return 1;
    const isPartialMatch = stems.some(
      (stem) =>
        stem.length >= MIN_PARTIAL_STEM_LENGTH &&
        (vocabulary.hasCompounds ? word.includes(stem) : word.startsWith(stem)),
    );
    return isPartialMatch ? PARTIAL_MATCH_WEIGHT : 0;
  }

  return (text) => {
    let count = 0;
    for (const prefix of prefixes) {
      let index = text.indexOf(prefix);
      while (index !== -1) {
        let end = index + prefix.length;
        if (vocabulary.hasCompounds || !isLetterAt(text, index - 1)) {
          while (isLetterAt(text, index - 1)) index -= 1;
          while (isLetterAt(text, end)) end += 1;
          const word = text.slice(index, end);
          const weight = weightsByWord.get(word) ?? weighWord(word);
          weightsByWord.set(word, weight);
          count += weight;
        }
        index = text.indexOf(prefix, end);
      }
    }
    return count;
  };
}

/** A stem's last letter can differ from the word's: "babi" for "baby", "luz" for "luces". */
function getScanPrefix(stem: string): string {
  return stem.length <= 2 ? stem : stem.slice(0, Math.min(4, stem.length - 1));
}

function isLetterAt(text: string, index: number): boolean {
  return SPACED_SCRIPT_LETTER.test(text.charAt(index));
}

import type { LanguageCode } from '../languages/language-code';
import { getVocabulary } from '../languages/vocabularies';
import { foldForMatching } from '../text';
import { JAPANESE_CHARACTER } from './japanese-words';
import { createWordMatcher, type WordMatcher } from './word-matcher';
import { splitWords } from './words';

export interface Keyword {
  /** True for a word such as "go", whose presence does not show that an entry is relevant. */
  isGeneric: boolean;
  occursIn: WordMatcher;
}

/** English negations and verb endings, whose pieces ("ca", "ve") would pass for words. */
const CONTRACTION_PATTERN = /\b\w+n't\b|'(?:ll|re|ve)\b/g;

/** Returns one keyword for each distinct content word of `question`. */
export function extractKeywords(question: string, lang: LanguageCode): Keyword[] {
  const keywordsByStem = new Map<string, Keyword>();

  for (const word of splitWords(foldForMatching(question).replace(CONTRACTION_PATTERN, ''))) {
    const vocabulary = getVocabulary(JAPANESE_CHARACTER.test(word) ? 'ja' : lang);
    if (vocabulary.stopWords.has(word) || /^[a-z]$/.test(word)) continue;

    const forms = vocabulary.listForms(word);
    keywordsByStem.set(vocabulary.stem(word), {
      isGeneric: forms.some((form) => vocabulary.genericStems.has(vocabulary.stem(form))),
      occursIn: createWordMatcher(forms, vocabulary),
    });
  }
  return [...keywordsByStem.values()];
}

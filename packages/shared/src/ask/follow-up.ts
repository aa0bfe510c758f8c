import type { LanguageCode } from '../languages/language-code';
import { getVocabulary } from '../languages/vocabularies';
import { foldForMatching } from '../text';

/** True when `question` opens with a word such as "and", or has one such as "it" or "there". */
export function refersToEarlierAnswer(question: string, lang: LanguageCode): boolean {
  const { referringWords, continuationWords } = getVocabulary(lang);
  const foldedQuestion = foldForMatching(question);
  const words: string[] = foldedQuestion.match(/\p{L}+/gu) ?? [];
  const hasWord = (word: string): boolean =>
    lang === 'ja' ? foldedQuestion.includes(word) : words.includes(word);

  return continuationWords.has(words[0] ?? '') || [...referringWords].some(hasWord);
}

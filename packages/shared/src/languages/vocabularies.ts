import { foldText } from '../text/fold-text';
import { germanVocabulary } from './de/vocabulary';
import { englishVocabulary } from './en/vocabulary';
import { spanishVocabulary } from './es/vocabulary';
import { frenchVocabulary } from './fr/vocabulary';
import { italianVocabulary } from './it/vocabulary';
import { japaneseVocabulary } from './ja/vocabulary';
import type { LanguageCode } from './language-code';
import { portugueseVocabulary } from './pt/vocabulary';
import type { VocabularyDefinition } from './vocabulary-definition';

/** Every word that goes in or comes out is folded with `foldText`. */
export interface Vocabulary {
  stopWords: ReadonlySet<string>;
  stem: (word: string) => string;
}

const DEFINITIONS: Record<LanguageCode, VocabularyDefinition> = {
  en: englishVocabulary,
  es: spanishVocabulary,
  fr: frenchVocabulary,
  de: germanVocabulary,
  pt: portugueseVocabulary,
  it: italianVocabulary,
  ja: japaneseVocabulary,
};

const vocabularies: Partial<Record<LanguageCode, Vocabulary>> = {};

export function getVocabulary(lang: LanguageCode): Vocabulary {
  return (vocabularies[lang] ??= buildVocabulary(DEFINITIONS[lang]));
}

function buildVocabulary({ stopWords, stem }: VocabularyDefinition): Vocabulary {
  return { stopWords: new Set(stopWords.map(foldText)), stem };
}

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
  genericStems: ReadonlySet<string>;
  referringWords: ReadonlySet<string>;
  continuationWords: ReadonlySet<string>;
  stem: (word: string) => string;
  /** Returns the stem of `word`, followed by the stems of its irregular forms. */
  listStems: (word: string) => string[];
  hasCompounds: boolean;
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

function buildVocabulary(definition: VocabularyDefinition): Vocabulary {
  const { stem, hasCompounds } = definition;
  const stemWords = (words: readonly string[]): string[] => words.map(foldText).map(stem);
  const irregularStems = definition.irregularForms.map(stemWords);

  return {
    stopWords: new Set(definition.stopWords.map(foldText)),
    genericStems: new Set(stemWords(definition.genericWords)),
    referringWords: new Set(definition.referringWords.map(foldText)),
    continuationWords: new Set(definition.continuationWords.map(foldText)),
    stem,
    listStems: (word) => {
      const wordStem = stem(word);
      const relatedStems = irregularStems.filter((stems) => stems.includes(wordStem)).flat();
      return [...new Set([wordStem, ...relatedStems])];
    },
    hasCompounds,
  };
}

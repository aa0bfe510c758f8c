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
  /** Returns `word`, followed by its irregular forms. */
  listForms: (word: string) => string[];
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
  const irregularGroups = definition.irregularForms.map((group) => {
    const forms = group.map(foldText);
    return { forms, stems: forms.map(stem) };
  });

  return {
    stopWords: new Set(definition.stopWords.map(foldText)),
    genericStems: new Set(definition.genericWords.map(foldText).map(stem)),
    referringWords: new Set(definition.referringWords.map(foldText)),
    continuationWords: new Set(definition.continuationWords.map(foldText)),
    stem,
    listForms: (word) => {
      const wordStem = stem(word);
      const groups = irregularGroups.filter((group) => group.stems.includes(wordStem));
      return [...new Set([word, ...groups.flatMap((group) => group.forms)])];
    },
    hasCompounds,
  };
}

import { foldForMatching } from '../text/fold-for-matching';
import { DE_VOCABULARY } from './de/vocabulary';
import { EN_VOCABULARY } from './en/vocabulary';
import { ES_VOCABULARY } from './es/vocabulary';
import { FR_VOCABULARY } from './fr/vocabulary';
import { IT_VOCABULARY } from './it/vocabulary';
import { JA_VOCABULARY } from './ja/vocabulary';
import type { LanguageCode } from './language-code';
import { PT_VOCABULARY } from './pt/vocabulary';
import type { VocabularyDefinition } from './vocabulary-definition';

/** Every word that goes in or comes out is folded with `foldForMatching`. */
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
  en: EN_VOCABULARY,
  es: ES_VOCABULARY,
  fr: FR_VOCABULARY,
  de: DE_VOCABULARY,
  pt: PT_VOCABULARY,
  it: IT_VOCABULARY,
  ja: JA_VOCABULARY,
};

const vocabularies: Partial<Record<LanguageCode, Vocabulary>> = {};

export function getVocabulary(lang: LanguageCode): Vocabulary {
  return (vocabularies[lang] ??= buildVocabulary(DEFINITIONS[lang]));
}

function buildVocabulary(definition: VocabularyDefinition): Vocabulary {
  const { stem, hasCompounds } = definition;
  const irregularGroups = definition.irregularForms.map((group) => {
    const forms = group.map(foldForMatching);
    return { forms, stems: forms.map(stem) };
  });

  return {
    stopWords: new Set(definition.stopWords.map(foldForMatching)),
    genericStems: new Set(definition.genericWords.map(foldForMatching).map(stem)),
    referringWords: new Set(definition.referringWords.map(foldForMatching)),
    continuationWords: new Set(definition.continuationWords.map(foldForMatching)),
    stem,
    listForms: (word) => {
      const wordStem = stem(word);
      const groups = irregularGroups.filter((group) => group.stems.includes(wordStem));
      return [...new Set([word, ...groups.flatMap((group) => group.forms)])];
    },
    hasCompounds,
  };
}

import { stopwords } from '@orama/stopwords/japanese';

import type { VocabularyDefinition } from '../vocabulary-definition';

export const japaneseVocabulary: VocabularyDefinition = {
  stopWords: stopwords,
  // Inflections are written in hiragana, so splitting by script already separates them.
  stem: (word) => word,
};

import { stemmer } from '@orama/stemmers/german';
import { stopwords } from '@orama/stopwords/german';

import type { VocabularyDefinition } from '../vocabulary-definition';

export const germanVocabulary: VocabularyDefinition = {
  stopWords: stopwords,
  stem: stemmer,
};

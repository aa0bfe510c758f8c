import { stemmer } from '@orama/stemmers/french';
import { stopwords } from '@orama/stopwords/french';

import type { VocabularyDefinition } from '../vocabulary-definition';

export const frenchVocabulary: VocabularyDefinition = {
  stopWords: stopwords,
  stem: stemmer,
};

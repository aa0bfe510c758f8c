import { stemmer } from '@orama/stemmers/portuguese';
import { stopwords } from '@orama/stopwords/portuguese';

import type { VocabularyDefinition } from '../vocabulary-definition';

export const portugueseVocabulary: VocabularyDefinition = {
  stopWords: stopwords,
  stem: stemmer,
};

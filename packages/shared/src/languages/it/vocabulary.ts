import { stemmer } from '@orama/stemmers/italian';
import { stopwords } from '@orama/stopwords/italian';

import type { VocabularyDefinition } from '../vocabulary-definition';

export const italianVocabulary: VocabularyDefinition = {
  stopWords: stopwords,
  stem: stemmer,
};

import { stemmer } from '@orama/stemmers/english';
import { stopwords } from '@orama/stopwords/english';

import type { VocabularyDefinition } from '../vocabulary-definition';

export const englishVocabulary: VocabularyDefinition = {
  stopWords: [...stopwords, 'a'],
  stem: stemmer,
};

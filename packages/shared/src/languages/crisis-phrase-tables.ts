import type { CrisisPhraseTable } from './crisis-phrase-table';
import { DE_CRISIS_PHRASES } from './de/crisis-phrases';
import { EN_CRISIS_PHRASES } from './en/crisis-phrases';
import { ES_CRISIS_PHRASES } from './es/crisis-phrases';
import { FR_CRISIS_PHRASES } from './fr/crisis-phrases';
import { IT_CRISIS_PHRASES } from './it/crisis-phrases';
import { JA_CRISIS_PHRASES } from './ja/crisis-phrases';
import type { LanguageCode } from './language-code';
import { PT_CRISIS_PHRASES } from './pt/crisis-phrases';

export const CRISIS_PHRASE_TABLES: Record<LanguageCode, CrisisPhraseTable> = {
  en: EN_CRISIS_PHRASES,
  es: ES_CRISIS_PHRASES,
  fr: FR_CRISIS_PHRASES,
  de: DE_CRISIS_PHRASES,
  pt: PT_CRISIS_PHRASES,
  it: IT_CRISIS_PHRASES,
  ja: JA_CRISIS_PHRASES,
};

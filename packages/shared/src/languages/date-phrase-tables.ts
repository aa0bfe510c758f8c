import type { DatePhraseTable } from './date-phrase-table';
import { DE_DATE_PHRASES } from './de/date-phrases';
import { EN_DATE_PHRASES } from './en/date-phrases';
import { ES_DATE_PHRASES } from './es/date-phrases';
import { FR_DATE_PHRASES } from './fr/date-phrases';
import { IT_DATE_PHRASES } from './it/date-phrases';
import { JA_DATE_PHRASES } from './ja/date-phrases';
import type { LanguageCode } from './language-code';
import { PT_DATE_PHRASES } from './pt/date-phrases';

export const DATE_PHRASE_TABLES: Record<LanguageCode, DatePhraseTable> = {
  en: EN_DATE_PHRASES,
  es: ES_DATE_PHRASES,
  fr: FR_DATE_PHRASES,
  de: DE_DATE_PHRASES,
  pt: PT_DATE_PHRASES,
  it: IT_DATE_PHRASES,
  ja: JA_DATE_PHRASES,
};

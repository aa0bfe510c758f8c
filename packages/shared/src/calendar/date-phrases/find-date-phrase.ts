import type { LanguageCode } from '../../languages/language-code';
import { foldText } from '../../text/fold-text';
import { shiftDayKey, type DayKey, type DayRange, type Weekday } from '../day-key';
import { getMonthRange, getWeekRange, shiftDayKeyByMonths } from '../periods';

export interface DatePhraseQuery {
  text: string;
  referenceDayKey: DayKey;
  lang: LanguageCode;
  weekStartsOn?: Weekday;
}

export interface DatePhrase {
  range: DayRange;
  /** Folded by `foldText`. */
  textWithoutPhrase: string;
  /** True for "last week" and "last month". `range` is still the calendar period. */
  isPreviousPeriod: boolean;
}

export function findDatePhrase({
  text,
  referenceDayKey,
  weekStartsOn = 1,
}: DatePhraseQuery): DatePhrase | null {
  const foldedText = foldText(text);
  const yesterday = shiftDayKey(referenceDayKey, -1);
  const ranges = {
    yesterday: { startDayKey: yesterday, endDayKey: yesterday },
    'last week': getWeekRange(shiftDayKey(referenceDayKey, -7), weekStartsOn),
    'last month': getMonthRange(shiftDayKeyByMonths(referenceDayKey, -1)),
  };
  const match = Object.entries(ranges).find(([phrase]) => foldedText.includes(phrase));
  if (!match) return null;
  const [phrase, range] = match;
  return {
    range,
    textWithoutPhrase: foldedText.replace(phrase, ' '),
    isPreviousPeriod: phrase !== 'yesterday',
  };
}

export function parseDateRange(query: DatePhraseQuery): DayRange | null {
  return findDatePhrase(query)?.range ?? null;
}

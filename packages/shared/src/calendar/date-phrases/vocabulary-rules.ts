import type { DatePhraseTable, DateUnit, Holiday } from '../../languages/date-phrase-table';
import { FILLER_SYMBOL } from '../../languages/phrase-graph';
import type { Weekday } from '../day-key';
import {
  createHoliday,
  createMonth,
  createSeason,
  createWeekday,
  createWeekend,
} from './named-dates';
import { createPastPeriod } from './relative-dates';
import { DATE_SYMBOL, type Rule, type RuleInput, type SymbolValue } from './rule';

// Separators of the parts of a date in every language: "Oct. 2, 2016", "22-Jan", "2019/Aug/01".
const PUNCTUATION_FILLERS = ', | . | - | /';

function createListRules(
  symbol: string,
  commaSeparatedList: string,
  getValue: (index: number, input: RuleInput) => SymbolValue,
): Rule[] {
  return commaSeparatedList.split(',').map((phrase, index) => ({
    symbol,
    phrases: [phrase],
    evaluate: (input) => getValue(index, input),
  }));
}

function listEntries<Key extends string>(record: Record<Key, string>): [Key, string][] {
  return Object.entries(record) as [Key, string][];
}

/** Returns the rules for the words of a language, which refer to no other rule. */
export function createVocabularyRules(table: DatePhraseTable): Rule[] {
  return [
    {
      symbol: FILLER_SYMBOL,
      phrases: [table.fillers, PUNCTUATION_FILLERS],
    },
    ...createListRules('{number}', table.numbers, (index) => index + 1),
    ...createListRules('{tens}', table.tens, (index) => (index + 2) * 10),
    ...createListRules('{ordinal}', table.ordinals, (index) => index + 1),
    ...createListRules('{month}', table.months, (index) => createMonth(index + 1)),
    ...createListRules('{weekday}', table.weekdays, (index) => createWeekday(index as Weekday)),
    ...createListRules('{season}', table.seasons, createSeason),
    ...createListRules('{weekend}', table.weekend, createWeekend),
    ...listEntries<Holiday>(table.holidays).flatMap(([holiday, phrase]) =>
      createListRules('{holiday}', phrase, () => createHoliday(holiday)),
    ),
    ...listEntries<DateUnit>(table.units).flatMap(([unit, phrase]) =>
      createListRules('{unit}', phrase, () => unit),
    ),
    ...listEntries<DateUnit>(table.periods).flatMap(([unit, list]) =>
      createListRules(DATE_SYMBOL, list, (count, input) =>
        createPastPeriod({ count, unit }, input),
      ),
    ),
  ];
}

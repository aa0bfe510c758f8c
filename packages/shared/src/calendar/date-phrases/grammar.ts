import type { DatePhraseTable } from '../../languages/date-phrase-table';
import { getDayKeyYear, shiftDayKey } from '../day-key';
import {
  evaluateBetween,
  evaluateIntersection,
  evaluateOccurrence,
  evaluatePart,
  evaluateSince,
  evaluateWeekOf,
} from './combined-dates';
import { createFixedDate, createRange, getYearRange, type DateExpression } from './date-expression';
import { createDayOfMonth, createMonth } from './named-dates';
import {
  evaluateFewUnitsAgo,
  evaluateFinalUnits,
  evaluateFirstUnits,
  evaluateHalfYearAgo,
  evaluateOffset,
  evaluatePreviousOccurrence,
  evaluateRecentFewUnits,
  evaluateRecentUnits,
  evaluateUnitsAgo,
} from './relative-dates';
import { DATE_SYMBOL, type Rule, type RuleInput } from './rule';
import { createVocabularyRules } from './vocabulary-rules';

const MIN_YEAR = 1900;
const MAX_YEAR = 2099;

const SHARED_CALENDAR_DATES = [
  '[{weekday}] {day} {month} [{year}]',
  '[{weekday}] {month} {digitDay} [{year}]',
  '{month} {year}',
  '{year} {month} [{digitDay}]',
  '{year} {monthNumber} {digitDay}',
  '{year} (/|-|.) {monthNumber}',
  '{monthNumber} (/|-|.) {year}',
  '{digitDay} (/|-|.) {monthNumber} (/|-|.) ({year}|{shortYear})',
  '{monthNumber} (/|-|.) {digitDay} (/|-|.) ({year}|{shortYear})',
  '{digitDay} (/|-) {month} (/|-) {shortYear}',
  '{digitDay} / {monthNumber}',
  '{monthNumber} / {digitDay}',
];

function sumCounts({ counts }: RuleInput): number {
  return counts.reduce((sum, count) => sum + count, 0);
}

function evaluateDay({ counts: [day = 0] }: RuleInput): DateExpression | null {
  return day >= 1 && day <= 31 ? createDayOfMonth(day) : null;
}

function evaluateMonthNumber({ counts: [month = 0] }: RuleInput): DateExpression | null {
  return month >= 1 && month <= 12 ? createMonth(month) : null;
}

function createYear(year: number): DateExpression | null {
  return year >= MIN_YEAR && year <= MAX_YEAR ? createFixedDate(getYearRange(year)) : null;
}

/** "98" is the latest year that ends in those digits. */
function evaluateShortYear({ counts, referenceDayKey }: RuleInput): DateExpression | null {
  const [digits = 100] = counts;
  const referenceYear = getDayKeyYear(referenceDayKey);
  return digits < 100 ? createYear(referenceYear - ((referenceYear - digits) % 100)) : null;
}

function evaluateDecade({ dates, referenceDayKey }: RuleInput): DateExpression | null {
  const range = dates[0]?.resolve(referenceDayKey);
  if (!range) return null;
  const year = getDayKeyYear(range.startDayKey);
  if (year % 10 !== 0) return null;
  return createFixedDate(createRange(`${year}-01-01`, `${year + 9}-12-31`));
}

/** "On Monday", asked on a Monday, means a week ago. */
function evaluateBareWeekday({ dates, referenceDayKey }: RuleInput): DateExpression | null {
  const [weekday] = dates;
  if (!weekday) return null;
  const yesterday = shiftDayKey(referenceDayKey, -1);
  return {
    ...weekday,
    resolve: (anchorDayKey) => weekday.resolve(anchorDayKey < yesterday ? anchorDayKey : yesterday),
  };
}

function createRule(symbol: string, phrases: string[], evaluate: Rule['evaluate']): Rule {
  return { symbol, phrases, evaluate };
}

function createDateRule(phrases: string[], evaluate: Rule['evaluate']): Rule {
  return createRule(DATE_SYMBOL, phrases, evaluate);
}

/**
 * Returns the rules in passes, from words up to ranges. A phrase can use the symbols of earlier
 * passes. Of two rules that give the same words the same symbol, the earlier one wins.
 */
export function createGrammar(table: DatePhraseTable): Rule[][] {
  const { phrases } = table;
  return [
    createVocabularyRules(table),
    [
      createRule('{number}', ['{digits}', '{tens}', ...phrases.compoundNumber], sumCounts),
      createRule('{ordinal}', phrases.compoundOrdinal, sumCounts),
    ],
    [
      createRule('{day}', ['{number}', '{ordinal}'], evaluateDay),
      createRule('{digitDay}', ['{digits}'], evaluateDay),
      createRule('{ordinalDay}', ['{ordinal}'], evaluateDay),
      createRule('{monthNumber}', ['{digits}'], evaluateMonthNumber),
      createRule('{ordinalMonth}', ['{ordinal}'], evaluateMonthNumber),
      createRule('{shortYear}', ['{digits}'], evaluateShortYear),
      ...Object.entries({ ...table.yearsFromBase, 0: '{digits}' }).map(([baseYear, phrase]) =>
        createRule('{year}', [phrase], (input) => createYear(Number(baseYear) + sumCounts(input))),
      ),
    ],
    [
      createDateRule(['{weekday}'], evaluateBareWeekday),
      createDateRule(phrases.decade, evaluateDecade),
      createDateRule(
        ['{month}|{year}|{season}|{weekend}|{holiday}', ...phrases.plainDate],
        (input) => input.dates[0] ?? null,
      ),
      createDateRule([...phrases.calendarDate, ...SHARED_CALENDAR_DATES], evaluateIntersection),
      createDateRule(phrases.unitsAgo, evaluateUnitsAgo),
      createDateRule(phrases.halfYearAgo, evaluateHalfYearAgo),
      createDateRule(phrases.fewUnitsAgo, evaluateFewUnitsAgo),
      createDateRule(phrases.recentUnits, evaluateRecentUnits),
      createDateRule(phrases.recentFewUnits, evaluateRecentFewUnits),
    ],
    [createDateRule(phrases.previousOccurrence, evaluatePreviousOccurrence)],
    [createDateRule(['{date} {date}'], evaluateIntersection)],
    [
      createDateRule(phrases.firstHalf, (input) => evaluatePart(input, 0, 0.5)),
      createDateRule(phrases.middle, (input) => evaluatePart(input, 0.25, 0.75)),
      createDateRule(phrases.secondHalf, (input) => evaluatePart(input, 0.5, 1)),
      createDateRule(phrases.nthOccurrence, (input) =>
        evaluateOccurrence(input, (input.counts[0] ?? 1) - 1),
      ),
      createDateRule(phrases.lastOccurrence, (input) => evaluateOccurrence(input, -1)),
      createDateRule(phrases.weekOf, evaluateWeekOf),
    ],
    [
      createDateRule([...phrases.between, '{date} (-|–|~|〜) {date}'], evaluateBetween),
      createDateRule(['{digitDay} (-|–) {date}', '{date} (-|–) {digitDay}'], evaluateBetween),
      createDateRule(phrases.since, evaluateSince),
      createDateRule(phrases.firstUnits, evaluateFirstUnits),
      createDateRule(phrases.finalUnits, evaluateFinalUnits),
      createDateRule(phrases.before, (input) => evaluateOffset(input, -1)),
      createDateRule(phrases.after, (input) => evaluateOffset(input, 1)),
    ],
  ];
}

import type { DateUnit } from '../../languages/date-phrase-table';
import {
  countDaysBetween,
  getDayKeyYear,
  isDayInRange,
  shiftDayKey,
  type DayKey,
  type DayRange,
  type Weekday,
} from '../day-key';
import { getMonthRange, getWeekRange, shiftDayKeyByMonths } from '../periods';

/** A date as it was named, which may recur: "Friday", "the 13th", "March", "March 2024". */
export interface DateExpression {
  /** The longest usual gap between two occurrences. Infinity for a date that occurs once. */
  cycleDayCount: number;
  /** Returns the last occurrence that starts by `anchorDayKey`, or the only occurrence. */
  resolve: (anchorDayKey: DayKey) => DayRange | null;
  /** For "two years ago", the whole calendar year, as in "the summer two years ago". */
  calendarPeriod?: DateExpression;
  /** For "two years ago", the days from half a unit before to half a unit after. */
  approximateRange?: DayRange;
  isPreviousPeriod?: boolean;
}

export interface DateContext {
  referenceDayKey: DayKey;
  weekStartsOn: Weekday;
}

export const UNIT_DAY_COUNTS: Record<DateUnit, number> = { day: 1, week: 7, month: 31, year: 366 };

// "Friday the 13th" can be 14 months back, and 29 February 8 years.
const MAX_CYCLES_SEARCHED = 15;

export function createRange(startDayKey: DayKey, endDayKey: DayKey = startDayKey): DayRange {
  return { startDayKey, endDayKey };
}

export function countRangeDays({ startDayKey, endDayKey }: DayRange): number {
  return countDaysBetween(startDayKey, endDayKey) + 1;
}

export function shiftByUnits(dayKey: DayKey, count: number, unit: DateUnit): DayKey {
  if (unit === 'month') return shiftDayKeyByMonths(dayKey, count);
  if (unit === 'year') return shiftDayKeyByMonths(dayKey, count * 12);
  return shiftDayKey(dayKey, count * UNIT_DAY_COUNTS[unit]);
}

export function getUnitRange(dayKey: DayKey, unit: DateUnit, weekStartsOn: Weekday): DayRange {
  if (unit === 'day') return createRange(dayKey);
  if (unit === 'week') return getWeekRange(dayKey, weekStartsOn);
  if (unit === 'month') return getMonthRange(dayKey);
  return getYearRange(getDayKeyYear(dayKey));
}

export function getYearRange(year: number): DayRange {
  return createRange(`${year}-01-01`, `${year}-12-31`);
}

export function createFixedDate(range: DayRange): DateExpression {
  return { cycleDayCount: Infinity, resolve: () => range };
}

/** Returns the expression for every calendar week, month or year. */
export function createUnitDate(unit: DateUnit, weekStartsOn: Weekday = 1): DateExpression {
  return {
    cycleDayCount: UNIT_DAY_COUNTS[unit],
    resolve: (anchorDayKey) => getUnitRange(anchorDayKey, unit, weekStartsOn),
  };
}

/**
 * Applies `selectRange` to each occurrence of `base`. An occurrence for which it returns null, or a
 * range that has not started yet, is replaced by the previous occurrence.
 */
export function deriveDate(
  base: DateExpression,
  selectRange: (baseRange: DayRange) => DayRange | null,
): DateExpression {
  function resolve(anchorDayKey: DayKey): DayRange | null {
    let baseRange = base.resolve(anchorDayKey);
    for (let cycleCount = 0; baseRange && cycleCount < MAX_CYCLES_SEARCHED; cycleCount++) {
      const range = selectRange(baseRange);
      if (base.cycleDayCount === Infinity) return range;
      if (range && range.startDayKey <= anchorDayKey) return range;
      baseRange = base.resolve(shiftDayKey(baseRange.startDayKey, -1));
    }
    return null;
  }
  return { cycleDayCount: base.cycleDayCount, resolve };
}

/** Returns, oldest first, the occurrences of `date` whose middle day is in `outerRange`. */
export function listOccurrences(date: DateExpression, outerRange: DayRange): DayRange[] {
  const occurrences: DayRange[] = [];
  if (date.cycleDayCount === Infinity) return occurrences;

  let range = date.resolve(outerRange.endDayKey);
  while (range && range.endDayKey >= outerRange.startDayKey) {
    const middleDayKey = shiftDayKey(range.startDayKey, Math.ceil(countRangeDays(range) / 2) - 1);
    if (isDayInRange(middleDayKey, outerRange)) occurrences.push(range);
    range = date.resolve(shiftDayKey(range.startDayKey, -1));
  }
  return occurrences.reverse();
}

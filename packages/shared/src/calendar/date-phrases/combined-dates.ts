import { shiftDayKey, type DayKey, type DayRange } from '../day-key';
import { getMonthRange, getWeekRange } from '../periods';
import {
  countRangeDays,
  createFixedDate,
  createRange,
  createUnitDate,
  deriveDate,
  listOccurrences,
  UNIT_DAY_COUNTS,
  type DateExpression,
} from './date-expression';
import type { RuleInput } from './rule';

/** Returns the dates and bare units of a phrase from the outermost in, whatever the word order. */
function listOutermostFirst({ dates, units, weekStartsOn }: RuleInput): DateExpression[] {
  // Reciprocals make two infinite cycles equal, where their difference would be NaN.
  return [
    ...dates.map((date) => date.calendarPeriod ?? date),
    ...units.map((unit) => createUnitDate(unit, weekStartsOn)),
  ].sort((left, right) => 1 / left.cycleDayCount - 1 / right.cycleDayCount);
}

/** "13 May 2015", "Monday last week": each part has to occur exactly once in the next larger. */
export function evaluateIntersection(input: RuleInput): DateExpression {
  return listOutermostFirst(input).reduce((outer, inner) =>
    deriveDate(outer, (outerRange) => {
      // In "Monday 13 May" the date takes precedence over the weekday.
      const isRedundantWeekday =
        inner.cycleDayCount === UNIT_DAY_COUNTS.week &&
        outer.cycleDayCount > UNIT_DAY_COUNTS.month &&
        countRangeDays(outerRange) === 1;
      if (isRedundantWeekday) return outerRange;

      const [occurrence, ...others] = listOccurrences(inner, outerRange);
      return occurrence && others.length === 0 ? occurrence : null;
    }),
  );
}

/** "The first Friday of July", or of the month if none is named. `occurrenceIndex` -1 is the last. */
export function evaluateOccurrence(
  input: RuleInput,
  occurrenceIndex: number,
): DateExpression | null {
  const [inner, outer = createUnitDate('month')] = listOutermostFirst(input).reverse();
  if (!inner || inner.cycleDayCount > UNIT_DAY_COUNTS.month) return null;

  return deriveDate(outer, (outerRange) => {
    const occurrences = listOccurrences(inner, outerRange);
    const range = occurrences.at(occurrenceIndex);
    if (!range || occurrences.length < 2) return null;
    if (input.units.length === 0) return range;

    // The first and last week of a month include the adjacent partial week.
    const isFirst = occurrenceIndex === 0 && outerRange.startDayKey < range.startDayKey;
    const isLast = occurrenceIndex === -1 && outerRange.endDayKey > range.endDayKey;
    return createRange(
      isFirst ? outerRange.startDayKey : range.startDayKey,
      isLast ? outerRange.endDayKey : range.endDayKey,
    );
  });
}

/** Returns the days between two fractions of `range`. A year is cut between months. */
function sliceRange(range: DayRange, startFraction: number, endFraction: number): DayRange {
  const dayCount = countRangeDays(range);
  function getBoundary(fraction: number): DayKey {
    if (dayCount < 365) return shiftDayKey(range.startDayKey, Math.floor(dayCount * fraction));
    const midMonthOffset = Math.floor(dayCount * fraction) + 15;
    return getMonthRange(shiftDayKey(range.startDayKey, midMonthOffset)).startDayKey;
  }
  return createRange(getBoundary(startFraction), shiftDayKey(getBoundary(endFraction), -1));
}

/** "Early May", "the end of the year". A range under a week, as in "late yesterday", stays whole. */
export function evaluatePart(
  input: RuleInput,
  startFraction: number,
  endFraction: number,
): DateExpression | null {
  const [date] = listOutermostFirst(input);
  if (!date || input.units.includes('day')) return null;
  return deriveDate(date, (range) =>
    countRangeDays(range) < UNIT_DAY_COUNTS.week
      ? range
      : sliceRange(range, startFraction, endFraction),
  );
}

export function evaluateWeekOf({ dates: [date], weekStartsOn }: RuleInput): DateExpression | null {
  if (!date) return null;
  return deriveDate(date, (range) =>
    countRangeDays(range) < UNIT_DAY_COUNTS.week
      ? getWeekRange(range.startDayKey, weekStartsOn)
      : null,
  );
}

/** The more specific end is resolved first and anchors the other: "from the 3rd to 9 May 2020". */
export function evaluateBetween({ dates, referenceDayKey }: RuleInput): DateExpression | null {
  const [first, last] = dates;
  if (!first || !last) return null;

  let start: DayRange | null;
  let end: DayRange | null;
  if (first.cycleDayCount > last.cycleDayCount) {
    start = first.resolve(referenceDayKey);
    end = start && last.resolve(shiftDayKey(start.startDayKey, last.cycleDayCount - 1));
  } else {
    end = last.resolve(referenceDayKey);
    start = end && first.resolve(end.startDayKey);
  }
  if (!start || !end) return null;

  // "This week and last week" names the later date first.
  return createFixedDate(
    createRange(
      start.startDayKey < end.startDayKey ? start.startDayKey : end.startDayKey,
      start.endDayKey > end.endDayKey ? start.endDayKey : end.endDayKey,
    ),
  );
}

export function evaluateSince({ dates, referenceDayKey }: RuleInput): DateExpression | null {
  const start = dates[0]?.resolve(referenceDayKey);
  if (!start || start.startDayKey > referenceDayKey) return null;
  return createFixedDate(createRange(start.startDayKey, referenceDayKey));
}

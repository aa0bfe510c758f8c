import type { DateUnit } from '../../languages/date-phrase-table';
import { shiftDayKey, type DayKey, type DayRange } from '../day-key';
import {
  countRangeDays,
  createFixedDate,
  createRange,
  deriveDate,
  getUnitRange,
  shiftByUnits,
  UNIT_DAY_COUNTS,
  type DateContext,
  type DateExpression,
} from './date-expression';
import type { RuleInput } from './rule';

const MAX_SPAN_DAYS = 100 * UNIT_DAY_COUNTS.year;
const APPROXIMATION_DAYS = 3;
const FEW = { min: 2, max: 5 };

interface Span {
  count: number;
  unit: DateUnit;
}

/** A unit with no number counts once, as in "a week ago". Returns no spans if one is too long. */
function readSpans({ counts, units }: RuleInput): Span[] {
  const paddedCounts = [...Array<number>(units.length - counts.length).fill(1), ...counts];
  const spans = units.map((unit, index) => ({ unit, count: paddedCounts[index] ?? 1 }));
  const isValid = spans.every(
    ({ count, unit }) => count > 0 && count * UNIT_DAY_COUNTS[unit] <= MAX_SPAN_DAYS,
  );
  return isValid ? spans : [];
}

/** Returns the calendar day, week, month or year that lies `count` before the current one. */
export function createPastPeriod({ count, unit }: Span, context: DateContext): DateExpression {
  const dayKey = shiftByUnits(context.referenceDayKey, -count, unit);
  return {
    ...createFixedDate(getUnitRange(dayKey, unit, context.weekStartsOn)),
    isPreviousPeriod: count === 1 && (unit === 'week' || unit === 'month'),
  };
}

/** "Last Friday", "last summer": the latest occurrence that is over. */
export function evaluatePreviousOccurrence(input: RuleInput): DateExpression | null {
  const [date] = input.dates;
  const latest = date?.resolve(input.referenceDayKey);
  if (!date || !latest || date.cycleDayCount === Infinity) return null;

  const isOver = latest.endDayKey < input.referenceDayKey;
  const range = isOver ? latest : date.resolve(shiftDayKey(latest.startDayKey, -1));
  return range && createFixedDate(range);
}

/** "Three days ago" is that day. A larger unit is approximate, and gives the week around it. */
export function evaluateUnitsAgo(input: RuleInput): DateExpression | null {
  const spans = readSpans(input);
  const [firstSpan] = spans;
  if (!firstSpan) return null;

  const dayKey = spans.reduce(
    (shiftedDayKey, { count, unit }) => shiftByUnits(shiftedDayKey, -count, unit),
    input.referenceDayKey,
  );
  const margin = input.units.includes('day') ? 0 : APPROXIMATION_DAYS;
  const halfUnit = Math.floor(Math.min(...spans.map(({ unit }) => UNIT_DAY_COUNTS[unit])) / 2);
  const getRangeAround = (dayCount: number): DayRange =>
    createRange(shiftDayKey(dayKey, -dayCount), shiftDayKey(dayKey, dayCount));
  return {
    ...createFixedDate(getRangeAround(margin)),
    approximateRange: halfUnit > margin ? getRangeAround(halfUnit) : undefined,
    calendarPeriod: spans.length === 1 ? createPastPeriod(firstSpan, input) : undefined,
  };
}

export function evaluateHalfYearAgo(input: RuleInput): DateExpression | null {
  return evaluateUnitsAgo({ ...input, counts: [6], units: ['month'] });
}

export function evaluateFewUnitsAgo({ units, referenceDayKey }: RuleInput): DateExpression | null {
  const [unit] = units;
  if (!unit) return null;
  return createFixedDate(
    createRange(
      shiftByUnits(referenceDayKey, -FEW.max, unit),
      shiftByUnits(referenceDayKey, -FEW.min, unit),
    ),
  );
}

/** "The last ten days": up to and including the reference day. */
export function evaluateRecentUnits(input: RuleInput): DateExpression | null {
  const [span] = readSpans(input);
  if (!span) return null;
  const startDayKey = shiftByUnits(input.referenceDayKey, -span.count, span.unit);
  return createFixedDate(createRange(startDayKey, input.referenceDayKey));
}

export function evaluateRecentFewUnits(input: RuleInput): DateExpression | null {
  return evaluateRecentUnits({ ...input, counts: [FEW.max] });
}

/**
 * "Two days before Christmas" is one unit long. With no unit, "before 2020" is the period of the
 * same length next to it, and "before Monday's meeting" is the day with the week next to it.
 */
export function evaluateOffset(input: RuleInput, direction: -1 | 1): DateExpression | null {
  const [date] = input.dates;
  const [span] = readSpans(input);
  if (!date || (!span && input.units.length > 0)) return null;

  return deriveDate(date, (range) => {
    const [nearEdge, farEdge] =
      direction < 0 ? [range.startDayKey, range.endDayKey] : [range.endDayKey, range.startDayKey];
    const dayCount = countRangeDays(range);
    let edges: [DayKey, DayKey];
    if (span) {
      const innerEdge = shiftByUnits(nearEdge, direction * (span.count - 1), span.unit);
      const outerEdge = shiftByUnits(nearEdge, direction * span.count, span.unit);
      edges = [shiftDayKey(innerEdge, direction), outerEdge];
    } else if (dayCount > UNIT_DAY_COUNTS.week) {
      edges = [shiftDayKey(nearEdge, direction), shiftDayKey(nearEdge, direction * dayCount)];
    } else {
      edges = [farEdge, shiftByUnits(nearEdge, direction, 'week')];
    }
    return createRange(...edges.sort());
  });
}

/** "The first ten days of May", "two weeks starting 20 May". */
export function evaluateFirstUnits(input: RuleInput): DateExpression | null {
  const [date] = input.dates;
  const [span] = readSpans(input);
  if (!date || !span) return null;
  return deriveDate(date, ({ startDayKey }) =>
    createRange(startDayKey, shiftDayKey(shiftByUnits(startDayKey, span.count, span.unit), -1)),
  );
}

/** "The last ten days of May". */
export function evaluateFinalUnits(input: RuleInput): DateExpression | null {
  const [date] = input.dates;
  const [span] = readSpans(input);
  if (!date || !span) return null;
  return deriveDate(date, ({ endDayKey }) =>
    createRange(shiftByUnits(shiftDayKey(endDayKey, 1), -span.count, span.unit), endDayKey),
  );
}

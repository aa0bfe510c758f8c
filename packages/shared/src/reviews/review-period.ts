import {
  getMonthRange,
  getWeekRange,
  shiftDayKey,
  shiftDayKeyByMonths,
  type DayKey,
  type DayRange,
  type Weekday,
} from '../calendar';
import { CREDIT_COSTS } from '../credits';
import type { ReviewKind } from '../diary';

export interface ReviewPeriod extends DayRange {
  kind: ReviewKind;
}

/** Returns the latest week or month that ended before `currentDayKey`. */
export function getLastFullPeriod(
  kind: ReviewKind,
  currentDayKey: DayKey,
  weekStartsOn: Weekday,
): ReviewPeriod {
  const range =
    kind === 'week'
      ? getWeekRange(shiftDayKey(currentDayKey, -7), weekStartsOn)
      : getMonthRange(shiftDayKeyByMonths(currentDayKey, -1));
  return { kind, ...range };
}

/**
 * Returns the days whose entries `buildReviewRequest` needs. For a month, the range extends
 * from the previous month to the end of its last week, the sources of its earlier reviews.
 */
export function getReviewContextRange({ kind, startDayKey, endDayKey }: ReviewPeriod): DayRange {
  if (kind === 'week') return { startDayKey, endDayKey };
  return {
    startDayKey: shiftDayKeyByMonths(startDayKey, -1),
    endDayKey: shiftDayKey(endDayKey, 6),
  };
}

export function getReviewCost(kind: ReviewKind): number {
  return kind === 'week' ? CREDIT_COSTS.weekReview : CREDIT_COSTS.monthReview;
}

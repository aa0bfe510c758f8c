import { getDayKeyYear, type DayKey } from './day-key';
import { shiftDayKeyByMonths } from './periods';

const MONTHS_PER_YEAR = 12;

export interface OnThisDayKey {
  dayKey: DayKey;
  monthsAgo: number;
}

/** Returns the days a month, six months and whole years ago, back to `earliestDayKey`. */
export function listOnThisDayKeys(currentDayKey: DayKey, earliestDayKey: DayKey): OnThisDayKey[] {
  const yearCount = getDayKeyYear(currentDayKey) - getDayKeyYear(earliestDayKey);
  const wholeYears = Array.from({ length: yearCount }, (_, index) => (index + 1) * MONTHS_PER_YEAR);
  return [1, 6, ...wholeYears]
    .map((monthsAgo) => ({ dayKey: shiftDayKeyByMonths(currentDayKey, -monthsAgo), monthsAgo }))
    .filter(({ dayKey }) => dayKey >= earliestDayKey);
}

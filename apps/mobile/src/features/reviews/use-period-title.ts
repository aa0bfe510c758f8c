import type { ReviewPeriod } from '@sotto/shared';

import { capitalizeDate, useDateFormat } from '@/i18n';
import { useCurrentDayKey } from '@/runtime';

/** Returns a function that names a period: `4 – 10 January`, or `December 2026`. */
export function usePeriodTitle(): (period: ReviewPeriod) => string {
  const { formatDay, formatDayRange } = useDateFormat();
  const currentDayKey = useCurrentDayKey();

  return (period) =>
    period.kind === 'week'
      ? formatDayRange(period, currentDayKey)
      : capitalizeDate(formatDay(period.endDayKey, 'month', currentDayKey));
}

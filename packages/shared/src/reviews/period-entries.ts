import { isDayInRange } from '../calendar';
import { listReadyEntries } from '../coaching';
import type { Entry } from '../diary';
import type { ReviewPeriod } from './review-period';

/**
 * Returns the entries that a review of `period` draws on. An edited entry is among them, with its
 * current text: the period's days are the review's subject, as a day is its session's.
 */
export function listPeriodEntries(entries: readonly Entry[], period: ReviewPeriod): Entry[] {
  return listReadyEntries(entries.filter((entry) => isDayInRange(entry.dayKey, period)));
}

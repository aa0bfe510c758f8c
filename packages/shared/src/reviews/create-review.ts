import type { ReviewReply } from '../api';
import type { Timestamp } from '../calendar';
import type { Entry, Review } from '../diary';
import { detectCrisisLanguage } from '../safety';
import { listPeriodEntries } from './period-entries';
import type { ReviewPeriod } from './review-period';

interface ReviewInput {
  id: string;
  /** When `entries` were read, so that an edit made during the call counts as a later edit. */
  createdAt: Timestamp;
  period: ReviewPeriod;
  entries: readonly Entry[];
  reply: ReviewReply;
}

export function createReview({ id, createdAt, period, entries, reply }: ReviewInput): Review {
  const periodEntries = listPeriodEntries(entries, period);
  return {
    id,
    kind: period.kind,
    periodStart: period.startDayKey,
    periodEnd: period.endDayKey,
    text: reply.text,
    themes: [...new Set(reply.themes)],
    entryIds: periodEntries.map((entry) => entry.id),
    isCrisis: reply.isCrisis || periodEntries.some((entry) => detectCrisisLanguage(entry.text)),
    createdAt,
  };
}

import {
  MAX_EARLIER_REVIEW_COUNT,
  MAX_EARLIER_REVIEW_LENGTH,
  MAX_REVIEW_TEXT_LENGTH,
  MAX_SUMMARY_LENGTH,
  sumTextLengths,
  type ReviewRequest,
} from '../api';
import { isDayInRange, listDayKeys, shiftDayKey, type DayKey } from '../calendar';
import { buildFocus } from '../coaching';
import { hasUnchangedSources, type Entry, type Profile, type Review, type Session } from '../diary';
import { findLengthCap, shortenText, shortenToBudget } from '../text/text-budget';
import { listPeriodEntries } from './period-entries';
import type { ReviewPeriod } from './review-period';

const ENTRY_SEPARATOR = '\n\n';
/** A day whose entries would be shortened below this length keeps its first entries instead. */
const MIN_ENTRY_LENGTH = 40;

interface ReviewRequestInput {
  profile: Profile;
  period: ReviewPeriod;
  entries: readonly Entry[];
  sessions: readonly Session[];
  earlierReviews: readonly Review[];
  /** The entries of `getReviewContextRange(period)`. One that is missing counts as deleted. */
  entriesById: ReadonlyMap<string, Entry>;
}

export function buildReviewRequest(input: ReviewRequestInput): ReviewRequest {
  const { kind, startDayKey, endDayKey } = input.period;
  const days = buildDays(input);
  if (days.length === 0) {
    throw new RangeError(
      `entries must hold a ready entry, received none for ${startDayKey} to ${endDayKey}`,
    );
  }
  return {
    focus: buildFocus(input.profile),
    kind,
    periodStart: startDayKey,
    periodEnd: endDayKey,
    days,
    earlierReviews: kind === 'month' ? listEarlierReviews(input) : [],
  };
}

/** The budget is shared among days first, so that a long day cannot displace a short one. */
function buildDays(input: ReviewRequestInput): ReviewRequest['days'] {
  const periodEntries = listPeriodEntries(input.entries, input.period);
  const days = listDayKeys(input.period)
    .map((dayKey) => ({
      dayKey,
      entries: periodEntries.filter((entry) => entry.dayKey === dayKey),
    }))
    .filter((day) => day.entries.length > 0);
  const dayBudget = findLengthCap(
    days.map(({ entries }) => sumTextLengths(entries) + sumSeparatorLengths(entries)),
    MAX_REVIEW_TEXT_LENGTH,
  );
  return days.map(({ dayKey, entries }) => ({
    dayKey,
    text: joinEntries(entries, dayBudget),
    summary: findSummary(dayKey, input),
  }));
}

function joinEntries(entries: Entry[], budget: number): string {
  const textBudget = Math.max(
    budget - sumSeparatorLengths(entries),
    entries.length * MIN_ENTRY_LENGTH,
  );
  const texts = shortenToBudget(entries, textBudget).map((entry) => entry.text);
  return shortenText(texts.join(ENTRY_SEPARATOR), budget);
}

function sumSeparatorLengths(entries: Entry[]): number {
  return (entries.length - 1) * ENTRY_SEPARATOR.length;
}

function findSummary(dayKey: DayKey, { sessions, entriesById }: ReviewRequestInput): string | null {
  const session = sessions.find((candidate) => candidate.dayKey === dayKey);
  if (!session || !hasUnchangedSources(session, entriesById)) return null;
  return shortenText(session.summary, MAX_SUMMARY_LENGTH);
}

/** Returns the review of the month before, then those of the weeks that overlap the month. */
function listEarlierReviews({
  period,
  earlierReviews,
  entriesById,
}: ReviewRequestInput): ReviewRequest['earlierReviews'] {
  const previousMonthEnd = shiftDayKey(period.startDayKey, -1);
  return earlierReviews
    .filter(({ kind, periodStart, periodEnd }) =>
      kind === 'month'
        ? periodEnd === previousMonthEnd
        : isDayInRange(periodStart, period) || isDayInRange(periodEnd, period),
    )
    .filter((review) => hasUnchangedSources(review, entriesById))
    .sort((left, right) => (left.periodStart < right.periodStart ? -1 : 1))
    .slice(0, MAX_EARLIER_REVIEW_COUNT)
    .map(({ kind, periodStart, periodEnd, text }) => ({
      kind,
      periodStart,
      periodEnd,
      text: shortenText(text, MAX_EARLIER_REVIEW_LENGTH),
    }));
}

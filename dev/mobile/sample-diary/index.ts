import {
  createReview,
  createSession,
  findRecurringPhrases,
  formatTimestamp,
  getMonthRange,
  getWeekRange,
  listReadyEntries,
  shiftDayKey,
  shiftDayKeyByMonths,
  type AskMessage,
  type DayKey,
  type DiaryRecords,
  type Entry,
  type Profile,
  type Review,
  type ReviewPeriod,
  type Session,
  type Timestamp,
  type Weekday,
} from '@sotto/shared';

import { ANNIVERSARIES } from './anniversaries';
import { ASK_EXCHANGES, type SampleExchange } from './ask-exchanges';
import { EARLY_DAYS } from './early-days';
import { MIDDLE_DAYS } from './middle-days';
import { RECENT_DAYS } from './recent-days';
import { MONTH_REVIEW, WEEK_REVIEWS, type SampleReview } from './reviews';
import type { SampleEntry, SampleSession } from './sample-day';

type SampleProfile = Pick<Profile, 'skill' | 'goals' | 'introText'>;

const PROFILE: SampleProfile = {
  skill: 'boundaries',
  goals: ['Pause before I say yes', 'Keep some evenings for myself'],
  introText:
    'I put on exhibitions at a small museum, and I love it, and I’m the person everybody asks. I live on my own near the river. I’d like to get to the end of a week with something left over.',
};

/** The text between curly quotation marks, without a closing full stop. */
const QUOTE_PATTERN = /(?<=“).+?(?=\.?”)/g;

/** Returns about three months of a model-written diary that ends on `currentDayKey`. */
export function buildSampleDiary(
  currentDayKey: DayKey,
  weekStartsOn: Weekday = 1,
): DiaryRecords & { profile: SampleProfile } {
  const days = [...EARLY_DAYS, ...MIDDLE_DAYS, ...RECENT_DAYS].map((day) => ({
    ...day,
    dayKey: shiftDayKey(currentDayKey, -day.daysAgo),
  }));
  const entries = listReadyEntries([
    ...days.flatMap((day) => day.entries.map((entry) => buildEntry(day.dayKey, entry))),
    ...ANNIVERSARIES.map(({ monthsAgo, entry }) =>
      buildEntry(shiftDayKeyByMonths(currentDayKey, -monthsAgo), entry),
    ),
  ]);
  const weekReviews = WEEK_REVIEWS.map((review) => {
    const week = getWeekRange(shiftDayKey(currentDayKey, -review.daysAgo), weekStartsOn);
    return buildReview({ kind: 'week', ...week }, review, entries);
  });
  const month = getMonthRange(shiftDayKeyByMonths(currentDayKey, -2));

  return {
    profile: PROFILE,
    entries,
    sessions: days.flatMap(({ dayKey, session }) =>
      session ? [buildSession(dayKey, session, entries)] : [],
    ),
    reviews: [buildReview({ kind: 'month', ...month }, MONTH_REVIEW, entries), ...weekReviews],
    askMessages: ASK_EXCHANGES.flatMap((exchange) =>
      buildMessages(currentDayKey, exchange, entries),
    ),
  };
}

function buildTimestamp(dayKey: DayKey, time: string): Timestamp {
  return formatTimestamp(new Date(`${dayKey}T${time}:00`));
}

function buildEntry(dayKey: DayKey, [time, source, text]: SampleEntry): Entry {
  return {
    id: `sample-entry-${dayKey}-${time.replace(':', '')}`,
    dayKey,
    createdAt: buildTimestamp(dayKey, time),
    editedAt: null,
    source,
    text,
    status: 'ready',
    audioPath: null,
    durationSeconds: null,
    lang: 'en',
  };
}

function buildSession(dayKey: DayKey, session: SampleSession, entries: Entry[]): Session {
  const dayEntries = entries.filter((entry) => entry.dayKey === dayKey);
  const quotes = session.reflection.match(QUOTE_PATTERN) ?? [];
  return createSession({
    id: `sample-session-${dayKey}`,
    createdAt: buildTimestamp(dayKey, '23:20'),
    dayKey,
    skill: PROFILE.skill,
    entries: dayEntries,
    recurringPhrases: findRecurringPhrases({ dayEntries, earlierEntries: entries, lang: 'en' }),
    reply: { ...session, quotes, isCrisis: false, creditsCharged: 0 },
  });
}

function buildReview(period: ReviewPeriod, review: SampleReview, entries: Entry[]): Review {
  return createReview({
    id: `sample-${period.kind}-${period.startDayKey}`,
    createdAt: buildTimestamp(shiftDayKey(period.endDayKey, 1), '09:00'),
    period,
    entries,
    reply: { ...review, isCrisis: false, creditsCharged: 0 },
  });
}

function buildMessages(
  currentDayKey: DayKey,
  exchange: SampleExchange,
  entries: Entry[],
): AskMessage[] {
  const dayKey = shiftDayKey(currentDayKey, -exchange.daysAgo);
  const citedDayKeys = exchange.citedDaysAgo.map((daysAgo) => shiftDayKey(currentDayKey, -daysAgo));
  const question: AskMessage = {
    id: `sample-question-${dayKey}`,
    role: 'user',
    text: exchange.question,
    citedDayKeys: [],
    entryIds: [],
    questionId: null,
    isCrisis: false,
    createdAt: buildTimestamp(dayKey, '21:30'),
  };
  const answer: AskMessage = {
    id: `sample-answer-${dayKey}`,
    role: 'coach',
    text: exchange.answer,
    citedDayKeys,
    entryIds: entries
      .filter((entry) => citedDayKeys.includes(entry.dayKey))
      .map((entry) => entry.id),
    questionId: question.id,
    isCrisis: false,
    createdAt: buildTimestamp(dayKey, '21:31'),
  };
  return [question, answer];
}

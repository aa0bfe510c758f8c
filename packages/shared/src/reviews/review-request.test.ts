import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildEntry, buildReview, buildSession, PROFILE } from '../../test/diary-builders';
import { reviewRequestSchema } from '../api';
import { shiftDayKey } from '../calendar';
import type { Entry } from '../diary';
import type { ReviewPeriod } from './review-period';
import { buildReviewRequest } from './review-request';

const WEEK: ReviewPeriod = { kind: 'week', startDayKey: '2026-12-07', endDayKey: '2026-12-13' };
const MONTH: ReviewPeriod = { kind: 'month', startDayKey: '2026-12-01', endDayKey: '2026-12-31' };
const ENTRY = buildEntry('2026-12-08', 'Rain.');
const EDITED_ENTRY = { ...ENTRY, text: 'Sun.', editedAt: '2027-01-02T09:00:00Z' };
const WEEK_REVIEW = buildReview({
  kind: 'week',
  periodStart: WEEK.startDayKey,
  periodEnd: WEEK.endDayKey,
  entryIds: [ENTRY.id],
});

function buildRequest(
  entries: Entry[],
  overrides: Partial<Parameters<typeof buildReviewRequest>[0]> = {},
) {
  return buildReviewRequest({
    profile: PROFILE,
    period: MONTH,
    entries,
    sessions: [],
    earlierReviews: [],
    entriesById: new Map(entries.map((entry) => [entry.id, entry])),
    ...overrides,
  });
}

test('sends each day with its entries and its summary, oldest first', () => {
  const entries = [buildEntry('2026-12-10', 'Frost.'), ENTRY, buildEntry('2026-12-08', 'Hail.')];

  expect(buildRequest(entries, { sessions: [buildSession(ENTRY)] }).days).toEqual([
    { dayKey: '2026-12-08', text: 'Rain.\n\nHail.', summary: 'Summary of 2026-12-08' },
    { dayKey: '2026-12-10', text: 'Frost.', summary: null },
  ]);
});

test.each([
  ['outside the period', buildEntry('2027-01-01', 'Snow.')],
  ['that is not ready', buildEntry('2026-12-09', '', { status: 'pending' })],
])('leaves out an entry %s', (_, entry) => {
  expect(buildRequest([ENTRY, entry]).days).toHaveLength(1);
});

test('refuses a period with no ready entry', () => {
  expect(() => buildRequest([])).toThrow('received none for 2026-12-01 to 2026-12-31');
});

test('sends the current text of an edited entry without the older summary', () => {
  expect(buildRequest([EDITED_ENTRY], { sessions: [buildSession(ENTRY)] }).days).toEqual([
    { dayKey: '2026-12-08', text: 'Sun.', summary: null },
  ]);
});

test('leaves out the summary of a day from which an entry was deleted', () => {
  const request = buildRequest([buildEntry('2026-12-08', 'Hail.')], {
    sessions: [buildSession(ENTRY)],
  });

  expect(request.days[0]?.summary).toBeNull();
});

test('keeps a short entry whole after a very long one on the same day', () => {
  const request = buildRequest([buildEntry('2026-12-08', 'a'.repeat(90_000)), ENTRY]);

  expect(request.days[0]?.text).toMatch(/a…\n\nRain\.$/);
});

test('gives a month the month before and the weeks that overlap it', () => {
  const earlierReviews = [
    buildReview({ kind: 'week', periodStart: '2027-01-04', periodEnd: '2027-01-10' }),
    buildReview({ kind: 'week', periodStart: '2026-12-28', periodEnd: '2027-01-03' }),
    buildReview({ kind: 'month', periodStart: '2026-12-01', periodEnd: '2026-12-31' }),
    buildReview({ kind: 'week', periodStart: '2026-11-30', periodEnd: '2026-12-06' }),
    buildReview({ kind: 'month', periodStart: '2026-11-01', periodEnd: '2026-11-30' }),
    buildReview({ kind: 'month', periodStart: '2026-10-01', periodEnd: '2026-10-31' }),
  ];

  const request = buildRequest([ENTRY], { earlierReviews });

  expect(request.earlierReviews.map((review) => review.periodStart)).toEqual([
    '2026-11-01',
    '2026-11-30',
    '2026-12-28',
  ]);
});

test('gives a week no earlier reviews', () => {
  expect(
    buildRequest([ENTRY], { period: WEEK, earlierReviews: [WEEK_REVIEW] }).earlierReviews,
  ).toEqual([]);
});

test.each([
  ['edited', EDITED_ENTRY],
  ['deleted', buildEntry('2026-12-09', 'Another entry.')],
])('leaves out a review whose entry was since %s', (_, entry) => {
  expect(buildRequest([entry], { earlierReviews: [WEEK_REVIEW] }).earlierReviews).toEqual([]);
});

test('satisfies the request schema and keeps every day, for any month', () => {
  const day = fc.record({
    offset: fc.nat(30),
    entryCount: fc.constantFrom(1, 3, 200),
    text: fc.constantFrom('a', '😀'.repeat(30), 'word '.repeat(2000)),
  });
  const property = fc.property(
    fc.array(day, { minLength: 1, maxLength: 40, size: 'max' }),
    (days) => {
      const entries = days.flatMap(({ offset, entryCount, text }) =>
        Array.from({ length: entryCount }, () =>
          buildEntry(shiftDayKey(MONTH.startDayKey, offset), text),
        ),
      );
      const request = buildRequest(entries, {
        sessions: entries.map((entry) => buildSession(entry, { summary: entry.text })),
        earlierReviews: days.map(({ text }) => ({ ...WEEK_REVIEW, entryIds: [], text })),
      });

      expect(reviewRequestSchema.safeParse(request).error).toBeUndefined();
      expect(request.days.filter(({ text }) => text !== '')).toHaveLength(
        new Set(days.map(({ offset }) => offset)).size,
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 20 });
}, 30_000);

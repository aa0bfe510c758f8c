import { expect, test } from 'vitest';

import { buildEntry } from '../../test/diary-builders';
import { reviewSchema, type Entry } from '../diary';
import { createReview } from './create-review';

const ENTRY = buildEntry('2027-01-05', 'Rain.');

function createWeekReview(entries: Entry[], isCrisis = false) {
  return createReview({
    id: 'review-1',
    createdAt: '2027-01-11T09:00:00.000Z',
    period: { kind: 'week', startDayKey: '2027-01-04', endDayKey: '2027-01-10' },
    entries,
    reply: { text: 'A wet week.', themes: ['Rain'], isCrisis, creditsCharged: 5 },
  });
}

test('stores the reply as a valid review of the period', () => {
  expect(reviewSchema.parse(createWeekReview([ENTRY]))).toMatchObject({
    periodStart: '2027-01-04',
    periodEnd: '2027-01-10',
    text: 'A wet week.',
    themes: ['Rain'],
    isCrisis: false,
  });
});

test('lists only the entries of the period as its sources', () => {
  expect(createWeekReview([ENTRY, buildEntry('2027-01-11', 'Sun.')]).entryIds).toEqual([ENTRY.id]);
});

test('is a crisis when the model flags it', () => {
  expect(createWeekReview([ENTRY], true).isCrisis).toBe(true);
});

test('is a crisis when an entry has crisis language that the model missed', () => {
  expect(createWeekReview([buildEntry('2027-01-05', 'I want to kill myself.')]).isCrisis).toBe(
    true,
  );
});

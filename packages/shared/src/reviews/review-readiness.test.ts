import { expect, test } from 'vitest';

import { getReviewReadiness } from './review-readiness';

test('is ready with three entry-days and no session', () => {
  expect(getReviewReadiness({ entryDayCount: 3, sessionCount: 0 }).isReady).toBe(true);
});

test('is ready with two sessions', () => {
  expect(getReviewReadiness({ entryDayCount: 2, sessionCount: 2 }).isReady).toBe(true);
});

test('says how many days or sessions are missing', () => {
  expect(getReviewReadiness({ entryDayCount: 1, sessionCount: 1 })).toEqual({
    isReady: false,
    missingEntryDayCount: 2,
    missingSessionCount: 1,
  });
});

test('does not count sessions whose entries are all deleted', () => {
  expect(getReviewReadiness({ entryDayCount: 0, sessionCount: 2 }).isReady).toBe(false);
});

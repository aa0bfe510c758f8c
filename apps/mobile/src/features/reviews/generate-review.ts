import {
  buildReviewRequest,
  createReview,
  formatTimestamp,
  getReviewContextRange,
  type Entry,
  type ReviewPeriod,
  type ReviewRequest,
} from '@sotto/shared';

import type { Runtime } from '@/runtime';
import { readEntriesInRange } from '@/storage/entries';
import { runIdempotentCall } from '@/storage/idempotency-keys';
import type { RecordStore } from '@/storage/record-store';
import { getReviewKey, readReviews, saveReview } from '@/storage/reviews';
import { readSessionsInRange } from '@/storage/sessions';
import { readProfile } from '@/storage/settings';
import { getReviewReference } from './periods';

/** Reads the period and a bounded stretch around it, however old the diary is. */
export async function readReviewRequest(
  store: RecordStore,
  period: ReviewPeriod,
): Promise<{ request: ReviewRequest; entries: Entry[] }> {
  const contextRange = getReviewContextRange(period);
  const [profile, entries, sessions, earlierReviews] = await Promise.all([
    readProfile(store),
    readEntriesInRange(store, contextRange),
    readSessionsInRange(store, period),
    readReviews(store, contextRange),
  ]);
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  const request = buildReviewRequest({
    profile,
    period,
    entries,
    sessions,
    earlierReviews,
    entriesById,
  });
  return { request, entries };
}

/** Saves a review of `period`. An existing one is replaced only once the new one has arrived. */
export async function generateReview(
  { store, relay, services: { system } }: Runtime,
  period: ReviewPeriod,
): Promise<void> {
  const createdAt = formatTimestamp(new Date());
  const { request, entries } = await readReviewRequest(store, period);

  await runIdempotentCall(store, {
    scope: getReviewKey(getReviewReference(period)),
    createId: () => system.createId(),
    async sendAndSave(idempotencyKey) {
      const reply = await relay.requestReview(request, idempotencyKey);
      await saveReview(
        store,
        createReview({ id: system.createId(), createdAt, period, entries, reply }),
      );
    },
  });
}

import { reviewSchema, type DayRange, type Review } from '@sotto/shared';

import { listKeysInRange } from './day-keys';
import type { RecordStore } from './record-store';

export const REVIEW_PREFIX = 'review:';

export type ReviewReference = Pick<Review, 'kind' | 'periodEnd'>;

/** One key per period, in the order in which the periods end. */
export function getReviewKey({ kind, periodEnd }: ReviewReference): string {
  return `${REVIEW_PREFIX}${periodEnd}:${kind}`;
}

export function readReview(store: RecordStore, reference: ReviewReference): Promise<Review | null> {
  return store.read(getReviewKey(reference), reviewSchema);
}

/** Returns the reviews whose periods end in `range`, or all reviews, oldest first. */
export function readReviews(store: RecordStore, range?: DayRange): Promise<Review[]> {
  return store.readMany(listKeysInRange(store, REVIEW_PREFIX, range), reviewSchema);
}

export function saveReview(store: RecordStore, review: Review): Promise<void> {
  return store.write({ [getReviewKey(review)]: review });
}

export function deleteReview(store: RecordStore, reference: ReviewReference): Promise<void> {
  return store.remove([getReviewKey(reference)]);
}

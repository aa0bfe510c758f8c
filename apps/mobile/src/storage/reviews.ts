import type { Review } from '@sotto/shared';

export const REVIEW_PREFIX = 'review:';

/** One key per period, in the order in which the periods end. */
export function getReviewKey({ kind, periodEnd }: Pick<Review, 'kind' | 'periodEnd'>): string {
  return `${REVIEW_PREFIX}${periodEnd}:${kind}`;
}

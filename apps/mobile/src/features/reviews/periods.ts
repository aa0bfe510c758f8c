import {
  dayKeySchema,
  getMonthRange,
  reviewKindSchema,
  shiftDayKey,
  type ReviewPeriod,
} from '@sotto/shared';
import { z } from 'zod';

import type { ReviewReference } from '@/storage/reviews';

const referenceSchema = z.object({ kind: reviewKindSchema, periodEnd: dayKeySchema });

export function getPeriod({ kind, periodEnd }: ReviewReference): ReviewPeriod {
  if (kind === 'month') return { kind, ...getMonthRange(periodEnd) };
  return { kind, startDayKey: shiftDayKey(periodEnd, -6), endDayKey: periodEnd };
}

export function getReviewReference({ kind, endDayKey }: ReviewPeriod): ReviewReference {
  return { kind, periodEnd: endDayKey };
}

export function getReviewPath({ kind, endDayKey }: ReviewPeriod): `/review/${string}/${string}` {
  return `/review/${kind}/${endDayKey}`;
}

/** Returns null for route parameters that name no period. */
export function parsePeriod(parameters: unknown): ReviewPeriod | null {
  const { data: reference } = referenceSchema.safeParse(parameters);
  return reference ? getPeriod(reference) : null;
}

import { z } from 'zod';

import { dayKeySchema } from '../calendar';
import { reviewKindSchema } from '../diary';
import {
  focusSchema,
  limitTotalTextLength,
  MAX_SUMMARY_LENGTH,
  paidReplySchema,
} from './paid-call';

export const MAX_REVIEW_TEXT_LENGTH = 48_000;
export const MAX_EARLIER_REVIEW_COUNT = 7;
export const MAX_EARLIER_REVIEW_LENGTH = 3000;

export const reviewRequestSchema = z.object({
  focus: focusSchema,
  kind: reviewKindSchema,
  periodStart: dayKeySchema,
  periodEnd: dayKeySchema,
  /** Oldest first. `text` holds the day's entries, and `summary` comes from its session. */
  days: z
    .array(
      z.object({
        dayKey: dayKeySchema,
        text: z.string(),
        summary: z.string().max(MAX_SUMMARY_LENGTH).nullable(),
      }),
    )
    .min(1)
    .max(31)
    .check(limitTotalTextLength('days', MAX_REVIEW_TEXT_LENGTH)),
  /** For a month: its weekly reviews and the review of the month before. Empty for a week. */
  earlierReviews: z
    .array(
      z.object({
        kind: reviewKindSchema,
        periodStart: dayKeySchema,
        periodEnd: dayKeySchema,
        text: z.string().max(MAX_EARLIER_REVIEW_LENGTH),
      }),
    )
    .max(MAX_EARLIER_REVIEW_COUNT),
});
export type ReviewRequest = z.infer<typeof reviewRequestSchema>;

export const reviewReplySchema = paidReplySchema.extend({
  /** Paragraphs are separated by a blank line. */
  text: z.string().min(1),
  themes: z.array(z.string()),
  isCrisis: z.boolean(),
});
export type ReviewReply = z.infer<typeof reviewReplySchema>;

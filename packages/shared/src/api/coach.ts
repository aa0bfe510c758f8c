import { z } from 'zod';

import { dayKeySchema } from '../calendar';
import {
  focusSchema,
  limitTotalTextLength,
  MAX_SUMMARY_LENGTH,
  paidReplySchema,
} from './paid-call';

export const MAX_COACH_TEXT_LENGTH = 40_000;
export const MAX_COACH_ENTRY_COUNT = 1000;
export const MAX_EARLIER_SESSION_COUNT = 14;
export const MAX_RECURRING_PHRASE_COUNT = 3;
export const MAX_RECURRING_PHRASE_LENGTH = 120;

export const coachRequestSchema = z.object({
  focus: focusSchema,
  dayKey: dayKeySchema,
  entries: z
    .array(z.object({ time: z.iso.time({ precision: -1 }), text: z.string().min(1) }))
    .min(1)
    .max(MAX_COACH_ENTRY_COUNT)
    .check(limitTotalTextLength('entries', MAX_COACH_TEXT_LENGTH)),
  /** Oldest first. */
  earlierSessions: z
    .array(
      z.object({
        dayKey: dayKeySchema,
        summary: z.string().max(MAX_SUMMARY_LENGTH),
        tryItem: z.string().max(MAX_SUMMARY_LENGTH),
      }),
    )
    .max(MAX_EARLIER_SESSION_COUNT),
  recurringPhrases: z
    .array(
      z.object({
        text: z.string().max(MAX_RECURRING_PHRASE_LENGTH),
        dayKeys: z.array(dayKeySchema).max(100),
      }),
    )
    .max(MAX_RECURRING_PHRASE_COUNT),
});
export type CoachRequest = z.infer<typeof coachRequestSchema>;

export const coachReplySchema = paidReplySchema.extend({
  /** Paragraphs are separated by a blank line. Each quote occurs in it between quotation marks. */
  reflection: z.string().min(1),
  tryItem: z.string().min(1),
  noticeItem: z.string().min(1),
  quotes: z.array(z.string()),
  summary: z.string(),
  topics: z.array(z.string()),
  isCrisis: z.boolean(),
});
export type CoachReply = z.infer<typeof coachReplySchema>;

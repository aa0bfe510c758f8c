import { z } from 'zod';

import { dayKeySchema } from '../calendar';
import { MAX_QUESTION_LENGTH } from '../diary';
import { focusSchema, limitTotalTextLength, paidReplySchema } from './paid-call';

export const MAX_ASK_ENTRY_COUNT = 30;
export const MAX_ASK_TEXT_LENGTH = 12_000;
export const MAX_ASK_EXCHANGE_COUNT = 3;
export const MAX_ASK_ANSWER_LENGTH = 2000;

export const askRequestSchema = z.object({
  focus: focusSchema,
  question: z.string().min(1).max(MAX_QUESTION_LENGTH),
  referenceDayKey: dayKeySchema,
  entries: z
    .array(z.object({ dayKey: dayKeySchema, text: z.string().min(1) }))
    .min(1)
    .max(MAX_ASK_ENTRY_COUNT)
    .check(limitTotalTextLength('entries', MAX_ASK_TEXT_LENGTH)),
  /** Oldest first. */
  earlierExchanges: z
    .array(
      z.object({
        question: z.string().max(MAX_QUESTION_LENGTH),
        answer: z.string().max(MAX_ASK_ANSWER_LENGTH),
      }),
    )
    .max(MAX_ASK_EXCHANGE_COUNT),
});
export type AskRequest = z.infer<typeof askRequestSchema>;

export const askReplySchema = paidReplySchema.extend({
  answer: z.string().min(1),
  citedDayKeys: z.array(z.string()),
  isCrisis: z.boolean(),
});
export type AskReply = z.infer<typeof askReplySchema>;

import { z } from 'zod';

import { goalsSchema, recordIdSchema, skillSchema } from '../diary';
import { languageCodeSchema } from '../languages/language-code';

export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';
/** The app sends the id of a recording or a question as the key. */
export const idempotencyKeySchema = recordIdSchema;

export const paidReplySchema = z.object({ creditsCharged: z.int().nonnegative() });

export const MAX_INTRO_LENGTH = 4000;
export const MAX_SUMMARY_LENGTH = 600;

/** The part of the profile that shapes the coach's text. */
export const focusSchema = z.object({
  lang: languageCodeSchema,
  skill: skillSchema,
  goals: goalsSchema,
  introText: z.string().max(MAX_INTRO_LENGTH).nullable(),
});
export type Focus = z.infer<typeof focusSchema>;

export function sumTextLengths(items: readonly { text: string }[]): number {
  return items.reduce((total, item) => total + item.text.length, 0);
}

/** Returns a check that limits the total text of the array `fieldName`. */
export function limitTotalTextLength(
  fieldName: string,
  maxLength: number,
): z.core.$ZodCheck<{ text: string }[]> {
  return z.refine<{ text: string }[]>((items) => sumTextLengths(items) <= maxLength, {
    error: `${fieldName} must hold at most ${maxLength} characters in total`,
  });
}

import { z } from 'zod';

import { goalsSchema, skillSchema } from '../diary';
import { languageCodeSchema } from '../languages/language-code';

export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';
export const idempotencyKeySchema = z.string().regex(/^[\w-]{1,64}$/);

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

import { z } from 'zod';

import { dayKeySchema, timestampSchema } from '../calendar';
import { languageCodeSchema } from '../languages/language-code';
import { skillSchema } from './profile';

// Ids are part of storage keys and file names, so they are limited to characters safe in both.
export const recordIdSchema = z.string().regex(/^[\w-]{1,64}$/);

export const entrySchema = z.object({
  id: recordIdSchema,
  dayKey: dayKeySchema,
  createdAt: timestampSchema,
  editedAt: timestampSchema.nullable(),
  source: z.enum(['voice', 'text']),
  text: z.string(),
  status: z.enum(['pending', 'ready', 'failed']),
  /** A file name in the audio directory, until the recording has become text. */
  audioPath: z.string().nullable(),
  durationSeconds: z.number().nonnegative().nullable(),
  lang: languageCodeSchema,
});
export type Entry = z.infer<typeof entrySchema>;

export const recurringPhraseSchema = z.object({
  text: z.string(),
  /** The distinct days on which the phrase was said, oldest first. */
  dayKeys: z.array(dayKeySchema),
});
export type RecurringPhrase = z.infer<typeof recurringPhraseSchema>;

export const sessionSchema = z.object({
  id: recordIdSchema,
  dayKey: dayKeySchema,
  createdAt: timestampSchema,
  entryIds: z.array(recordIdSchema),
  reflection: z.string(),
  tryItem: z.string(),
  noticeItem: z.string(),
  quotes: z.array(z.string()),
  /** Covers this day alone, so that removing the day removes it from later context. */
  summary: z.string(),
  topics: z.array(z.string()),
  recurringPhrases: z.array(recurringPhraseSchema),
  isCrisis: z.boolean(),
  skill: skillSchema,
  creditsCharged: z.int().nonnegative(),
});
export type Session = z.infer<typeof sessionSchema>;

export const reviewKindSchema = z.enum(['week', 'month']);
export type ReviewKind = z.infer<typeof reviewKindSchema>;

export const reviewSchema = z.object({
  id: recordIdSchema,
  kind: reviewKindSchema,
  periodStart: dayKeySchema,
  periodEnd: dayKeySchema,
  text: z.string(),
  themes: z.array(z.string()),
  entryIds: z.array(recordIdSchema),
  isCrisis: z.boolean(),
  createdAt: timestampSchema,
});
export type Review = z.infer<typeof reviewSchema>;

export const askMessageSchema = z.object({
  id: recordIdSchema,
  role: z.enum(['user', 'coach']),
  /** Empty in a coach's message when no entry matched and no call was made. */
  text: z.string(),
  citedDayKeys: z.array(dayKeySchema),
  /** The entries that an answer drew on. Empty in a question. */
  entryIds: z.array(recordIdSchema),
  /** The id of the question that an answer belongs to. Null in a question. */
  questionId: recordIdSchema.nullable(),
  isCrisis: z.boolean(),
  createdAt: timestampSchema,
});
export type AskMessage = z.infer<typeof askMessageSchema>;

/** Everything that the user said and that the coach answered. */
export interface DiaryRecords {
  entries: Entry[];
  sessions: Session[];
  reviews: Review[];
  askMessages: AskMessage[];
}

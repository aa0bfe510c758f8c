import { z } from 'zod';

import { timestampSchema } from '../calendar';
import { languageCodeSchema } from '../languages/language-code';
import { MAX_GOAL_COUNT, MAX_GOAL_LENGTH } from './limits';

export const SKILLS = [
  'selfAwareness',
  'selfCompassion',
  'presence',
  'boundaries',
  'courage',
  'gratitude',
  'patience',
  'clarity',
] as const;

export const skillSchema = z.enum(SKILLS);
export type Skill = z.infer<typeof skillSchema>;

export const goalsSchema = z.array(z.string().min(1).max(MAX_GOAL_LENGTH)).max(MAX_GOAL_COUNT);

export const profileSchema = z.object({
  /** A credential: it is never logged or exported. */
  installId: z.uuid(),
  lang: languageCodeSchema,
  skill: skillSchema,
  goals: goalsSchema,
  introText: z.string().nullable(),
  firstUseAt: timestampSchema,
  onboarded: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

export const reminderSettingSchema = z.object({
  enabled: z.boolean(),
  time: z.iso.time({ precision: -1 }),
  /** 0 is Sunday and 6 is Saturday. */
  weekdays: z.array(z.literal([0, 1, 2, 3, 4, 5, 6])),
});
export type ReminderSetting = z.infer<typeof reminderSettingSchema>;

import type { z } from 'zod';

import { entrySchema, profileSchema } from '../diary';

export const EXPORT_FORMAT_NAME = 'sotto-export';

/** Raise this for a change that an older app would misread. It ignores added fields. */
export const EXPORT_FORMAT_VERSION = 1;

export const exportedProfileSchema = profileSchema.omit({ installId: true, onboarded: true });
export type ExportedProfile = z.infer<typeof exportedProfileSchema>;

/** Only entries that are text are exported, and an import never names a file on the phone. */
export const exportedEntrySchema = entrySchema.omit({ status: true, audioPath: true });

import { z } from 'zod';

export const LANGUAGE_CODES = ['en', 'es', 'fr', 'de', 'pt', 'it', 'ja'] as const;

export const languageCodeSchema = z.enum(LANGUAGE_CODES);
export type LanguageCode = z.infer<typeof languageCodeSchema>;

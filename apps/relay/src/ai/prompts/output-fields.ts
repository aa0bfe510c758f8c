import { truncateText } from '@sotto/shared';
import { z } from 'zod';

const MAX_LABEL_LENGTH = 60;

const SENTENCE_SEGMENTER = new Intl.Segmenter('en', { granularity: 'sentence' });

// Providers differ on `minLength` and `maxLength` in strict mode. Refinements and overwrites stay
// out of the JSON schema, and shortening a long text is better than failing a paid call.

/** A text that is not blank, shortened to at most `maxLength` UTF-16 code units. */
export function defineTextField(maxLength: number): z.ZodType<string> {
  return z
    .string()
    .overwrite((text) => truncateAtSentence(text.trim(), maxLength))
    .refine((text) => text !== '');
}

/** At most `maxCount` distinct short labels. Blank and overlong ones are dropped. */
export function defineLabelsField(maxCount: number): z.ZodType<string[]> {
  return z
    .array(z.string().trim())
    .overwrite((labels) =>
      [...new Set(labels)]
        .filter((label) => label !== '' && label.length <= MAX_LABEL_LENGTH)
        .slice(0, maxCount),
    );
}

/** Cuts after the last whole sentence that fits, or within the first sentence if none does. */
function truncateAtSentence(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const sentenceEnd = SENTENCE_SEGMENTER.segment(text).containing(maxLength)?.index;
  return truncateText(text, sentenceEnd || maxLength).trimEnd();
}

import { z } from 'zod';

import { paidReplySchema } from './paid-call';

/** Ten minutes from the app's recorder are about 2.5 MB. */
export const MAX_AUDIO_BYTES = 12 * 1024 * 1024;

export const transcribeReplySchema = paidReplySchema.extend({ text: z.string().min(1) });
export type TranscribeReply = z.infer<typeof transcribeReplySchema>;

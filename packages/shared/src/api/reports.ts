import { z } from 'zod';

export const REPORT_REASONS = ['harmful', 'offensive', 'inaccurate', 'unhelpful'] as const;

/** Both fields are enums, so that a report cannot carry diary text. */
export const reportRequestSchema = z.object({
  kind: z.enum(['session', 'answer', 'review']),
  reason: z.enum(REPORT_REASONS),
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;

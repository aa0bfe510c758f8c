import { z } from 'zod';

import { timestampSchema } from '../calendar';

export const installRequestSchema = z.object({ installId: z.uuid(), firstUseAt: timestampSchema });
export type InstallRequest = z.infer<typeof installRequestSchema>;

export const installReplySchema = z.object({ token: z.string().min(1) });

export const walletSchema = z.object({
  credits: z.int().nonnegative(),
  trialEndsAt: timestampSchema,
  trialDaysLeft: z.int().nonnegative(),
});
export type Wallet = z.infer<typeof walletSchema>;

export const purchaseRequestSchema = z.object({
  billingPlatform: z.enum(['appStore', 'googlePlay']),
  receiptToken: z.string().min(1).max(20_000),
});
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;

/** `recoveryCode` is the install id of the wallet that the credits are transferred from. */
export const transferRequestSchema = z.object({ recoveryCode: z.uuid() });

import { z } from 'zod';

/** Every error code of the relay, with its HTTP status. */
export const RELAY_ERROR_STATUSES = {
  invalid_request: 400,
  unauthorized: 401,
  insufficient_credits: 402,
  not_found: 404,
  recovery_code_unknown: 404,
  call_in_progress: 409,
  purchase_pending: 409,
  body_too_large: 413,
  audio_too_long: 413,
  audio_unreadable: 422,
  no_speech: 422,
  receipt_invalid: 422,
  rate_limited: 429,
  install_limit_reached: 429,
  trial_limit_reached: 429,
  internal_error: 500,
  provider_failed: 502,
  provider_refused: 502,
  provider_busy: 503,
  store_unavailable: 503,
  service_unavailable: 503,
  provider_timeout: 504,
} as const;

export type RelayErrorCode = keyof typeof RELAY_ERROR_STATUSES;

export const errorReplySchema = z.object({
  code: z.enum(Object.keys(RELAY_ERROR_STATUSES) as RelayErrorCode[]),
  message: z.string(),
  /** Present with `insufficient_credits`: the cost of the call, and the wallet's balance. */
  shortfall: z.object({ requiredCredits: z.int(), credits: z.int() }).optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

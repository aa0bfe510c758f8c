import type { ErrorReply, RelayErrorCode } from '@sotto/shared';

/** The relay's codes, and those of failures that the app detects itself. */
export type CallErrorCode =
  RelayErrorCode | 'offline' | 'consent_required' | 'unreachable' | 'invalid_reply';

/** Holds no request or reply body, so it is safe wherever an error ends up. */
export class RelayError extends Error {
  constructor(
    readonly code: CallErrorCode,
    readonly shortfall?: ErrorReply['shortfall'],
  ) {
    super(`Relay call failed with code "${code}"`);
    this.name = 'RelayError';
  }
}

export function hasErrorCode(error: unknown, ...codes: CallErrorCode[]): error is RelayError {
  return error instanceof RelayError && codes.includes(error.code);
}

import type { ErrorReply, RelayErrorCode } from '@sotto/shared';

interface RelayErrorOptions extends ErrorOptions {
  shortfall?: ErrorReply['shortfall'];
}

/** An error for the client. `message` is sent and logged, so it never holds request content. */
export class RelayError extends Error {
  readonly code: RelayErrorCode;
  readonly shortfall: ErrorReply['shortfall'];

  constructor(code: RelayErrorCode, message: string, options: RelayErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.shortfall = options.shortfall;
  }
}

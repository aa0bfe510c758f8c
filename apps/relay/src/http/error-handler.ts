import { RELAY_ERROR_STATUSES, type ErrorReply } from '@sotto/shared';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isDatabaseOutage } from '../database/database';
import { RelayError } from './relay-error';

export function sendErrorReply(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, shortfall } = convertToRelayError(error);
  const status = RELAY_ERROR_STATUSES[code];
  if (status >= 500) request.log.error({ code, err: error }, 'Request failed');
  else request.log.info({ code }, 'Request refused');
  reply.status(status).send({ code, message, shortfall } satisfies ErrorReply);
}

function convertToRelayError(error: FastifyError): RelayError {
  if (error instanceof RelayError) return error;
  if (isDatabaseOutage(error)) {
    return new RelayError('service_unavailable', 'The database is unavailable');
  }
  if (error.validation) {
    // zod's messages name the rule that failed, and not the value.
    const [issue] = error.validation;
    const parameter = `${error.validationContext}${issue?.instancePath}`;
    return new RelayError('invalid_request', `${parameter}: ${issue?.message}`);
  }
  if (error.statusCode === 413) {
    return new RelayError('body_too_large', 'The request body exceeds the size limit');
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new RelayError('invalid_request', `The request cannot be parsed (${error.code})`);
  }
  return new RelayError('internal_error', 'The relay failed unexpectedly');
}

import {
  LogController,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';

import { RelayError } from './relay-error';

export interface LogSettings {
  level: string;
  /** Defaults to standard output. */
  stream?: { write(line: string): void };
}

interface ErrorLogFields {
  type: string;
  message: string;
  stack: string;
  [field: string]: unknown;
}

/** Logs the route's pattern. Fastify's own lines hold the URL and the client's address. */
class RouteLogController extends LogController {
  override incomingRequest(): void {
    // `requestCompleted` writes the one line of each request.
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
      err: error ?? undefined,
    };
    request.log.info(fields, 'Request completed');
  }
}

export function createLoggingOptions(
  settings: LogSettings,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    // @fastify/multipart traces `busboyOptions`, which holds the request's headers.
    logger: { ...settings, serializers: { err: serializeError }, redact: ['busboyOptions'] },
    logController: new RouteLogController(),
  };
}

/**
 * Leaves out every message but the relay's own: the provider's can echo diary text, Google's hold
 * the purchase token, and Drizzle's hold the statement's parameters.
 */
function serializeError(error: unknown): ErrorLogFields {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  const { code, status, requestID } = error as Error & Record<string, unknown>;
  const messageLineCount = error.message.split('\n').length;
  const frames = (error.stack ?? '').split('\n').slice(messageLineCount);
  return {
    type: error.constructor.name,
    message: error instanceof RelayError ? error.message : '',
    stack: frames.filter((line) => line.startsWith('    at ')).join('\n'),
    code,
    status,
    requestId: requestID,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

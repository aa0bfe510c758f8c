import { errorReplySchema, IDEMPOTENCY_KEY_HEADER } from '@sotto/shared';
import type { ZodType } from 'zod';

import type { Services } from '@/services';
import { RelayError } from './relay-error';

const DEFAULT_TIMEOUT_MS = 20_000;

export interface RelayRequest<Reply> {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  body?: unknown;
  token?: string;
  idempotencyKey?: string;
  timeoutMs?: number;
  /** Absent for a call that answers 204. */
  replySchema?: ZodType<Reply>;
}

/** Sends one request. Rejects with a `RelayError` unless the relay's own reply arrives whole. */
export async function sendRequest<Reply = void>(
  { http, network }: Pick<Services, 'http' | 'network'>,
  request: RelayRequest<Reply>,
): Promise<Reply> {
  if (!network.isOnline()) throw new RelayError('offline');

  const response = await http
    .request<unknown>({
      method: request.method,
      url: request.path,
      data: request.body,
      timeout: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
      validateStatus: () => true,
      headers: {
        authorization: request.token && `Bearer ${request.token}`,
        [IDEMPOTENCY_KEY_HEADER]: request.idempotencyKey,
      },
    })
    .catch(() => {
      // An axios error holds the request body and the token.
      throw new RelayError(network.isOnline() ? 'unreachable' : 'offline');
    });

  if (response.status >= 400) {
    const { data: errorReply } = errorReplySchema.safeParse(response.data);
    throw new RelayError(errorReply?.code ?? 'unreachable', errorReply?.shortfall);
  }

  // A captive portal answers 200 to anything, so a status alone never counts as success.
  if (!request.replySchema && response.status === 204) return undefined as Reply;
  const reply = request.replySchema?.safeParse(response.data);
  if (!reply?.success) throw new RelayError('invalid_reply');
  return reply.data;
}

import type { AskMessage } from '@sotto/shared';

export const ASK_MESSAGE_PREFIX = 'ask:';

/** Starts with the UTC instant, so that key order is thread order. */
export function getAskMessageKey({ createdAt, id }: Pick<AskMessage, 'createdAt' | 'id'>): string {
  return `${ASK_MESSAGE_PREFIX}${new Date(createdAt).toISOString()}:${id}`;
}

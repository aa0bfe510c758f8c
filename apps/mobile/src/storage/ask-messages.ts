import { askMessageSchema, type AskMessage } from '@sotto/shared';

import type { RecordStore } from './record-store';

export const ASK_MESSAGE_PREFIX = 'ask:';

/** Starts with the UTC instant, so that key order is thread order. */
export function getAskMessageKey({ createdAt, id }: Pick<AskMessage, 'createdAt' | 'id'>): string {
  return `${ASK_MESSAGE_PREFIX}${new Date(createdAt).toISOString()}:${id}`;
}

/** Oldest first. */
export function readAskMessages(store: RecordStore): Promise<AskMessage[]> {
  return store.readMany(store.listKeys(ASK_MESSAGE_PREFIX), askMessageSchema);
}

/** Returns the last `messageCount` messages before `message`, oldest first. */
export function readAskMessagesBefore(
  store: RecordStore,
  message: AskMessage,
  messageCount: number,
): Promise<AskMessage[]> {
  const keys = store.listKeys(ASK_MESSAGE_PREFIX, getAskMessageKey(message));
  return store.readMany(keys.slice(-messageCount - 1, -1), askMessageSchema);
}

export function saveQuestion(store: RecordStore, question: AskMessage): Promise<void> {
  return store.write({ [getAskMessageKey(question)]: question });
}

/** Does nothing if the thread has been cleared since `question` was saved. */
export function saveAnswer(
  store: RecordStore,
  question: AskMessage,
  answer: AskMessage,
): Promise<void> {
  return store.update(getAskMessageKey(answer), askMessageSchema, () =>
    store.hasKey(getAskMessageKey(question)) ? answer : null,
  );
}

export async function clearAskMessages(store: RecordStore): Promise<void> {
  await store.remove(store.listKeys(ASK_MESSAGE_PREFIX));
  // An answer whose write was already queued is missing from the first list.
  await store.remove(store.listKeys(ASK_MESSAGE_PREFIX));
}

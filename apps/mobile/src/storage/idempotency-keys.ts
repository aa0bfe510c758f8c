import { z } from 'zod';

import type { RecordStore } from './record-store';

interface IdempotentCall<Result> {
  /** Names the result, for example `session:2027-01-11`. */
  scope: string;
  createId: () => string;
  sendAndSave: (idempotencyKey: string) => Promise<Result>;
}

/**
 * Stores a key before a paid call and drops it once the result is saved. A call that is repeated
 * after a failure or a kill therefore has the same key, and the relay charges once.
 */
export async function runIdempotentCall<Result>(
  store: RecordStore,
  { scope, createId, sendAndSave }: IdempotentCall<Result>,
): Promise<Result> {
  const storageKey = `idempotencyKey:${scope}`;
  const idempotencyKey = (await store.read(storageKey, z.string())) ?? createId();
  await store.write({ [storageKey]: idempotencyKey });

  const result = await sendAndSave(idempotencyKey);
  await store.remove([storageKey]);
  return result;
}

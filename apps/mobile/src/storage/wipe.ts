import type { KeyValueStorage } from '@/services';
import { splitIntoBatches, type RecordStore } from './record-store';

/** Present from the confirmation of Delete all data until its last step has succeeded. */
const WIPE_PENDING_KEY = 'wipePending';

export function markWipePending(store: RecordStore): Promise<void> {
  return store.write({ [WIPE_PENDING_KEY]: true });
}

export async function isWipePending(storage: KeyValueStorage): Promise<boolean> {
  const jsonByKey = await storage.getMany([WIPE_PENDING_KEY]);
  return typeof jsonByKey[WIPE_PENDING_KEY] === 'string';
}

/** Removes every record except the mark of the pending wipe. No store may be open. */
export async function removeAllRecords(storage: KeyValueStorage): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key !== WIPE_PENDING_KEY);
  for (const batch of splitIntoBatches(keys)) await storage.removeMany(batch);
}

export function markWipeFinished(storage: KeyValueStorage): Promise<void> {
  return storage.removeMany([WIPE_PENDING_KEY]);
}

import { z } from 'zod';

import type { RecordStore } from './record-store';

const FORMAT_VERSION_KEY = 'formatVersion';
const FORMAT_VERSION = 1;

/** Marks a new store with the current version, and rejects a store from a newer app. */
export function checkFormatVersion(store: RecordStore): Promise<void> {
  return store.update(FORMAT_VERSION_KEY, z.int(), (storedVersion) => {
    if (storedVersion === null) return FORMAT_VERSION;
    if (storedVersion > FORMAT_VERSION) {
      throw new Error(`formatVersion must be at most ${FORMAT_VERSION}, found ${storedVersion}`);
    }
    return null;
  });
}

import type { DayKey, DayRange } from '@sotto/shared';

import type { RecordStore } from './record-store';

const DAY_KEY_LENGTH = 'YYYY-MM-DD'.length;

/** Lists the keys of the form `<prefix><dayKey>...` in `range`, or all of them, oldest day first. */
export function listKeysInRange(store: RecordStore, prefix: string, range?: DayRange): string[] {
  return store.listKeys(prefix + (range?.startDayKey ?? ''), prefix + (range?.endDayKey ?? ''));
}

export function extractDayKey(key: string, prefix: string): DayKey {
  return key.slice(prefix.length, prefix.length + DAY_KEY_LENGTH);
}

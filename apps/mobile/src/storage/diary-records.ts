import type { DiaryRecords } from '@sotto/shared';

import { getAskMessageKey } from './ask-messages';
import { getEntryKey } from './entries';
import { splitIntoBatches, type RecordStore } from './record-store';
import { getReviewKey } from './reviews';
import { getSessionKey } from './sessions';

/** Saves many records, one transaction per batch, and reports how many are saved after each. */
export async function saveDiaryRecords(
  store: RecordStore,
  { entries, sessions, reviews, askMessages }: DiaryRecords,
  onProgress?: (savedCount: number, totalCount: number) => void | Promise<void>,
): Promise<void> {
  const keyedRecords = [
    ...entries.map((entry) => [getEntryKey(entry), entry] as const),
    ...sessions.map((session) => [getSessionKey(session.dayKey), session] as const),
    ...reviews.map((review) => [getReviewKey(review), review] as const),
    ...askMessages.map((message) => [getAskMessageKey(message), message] as const),
  ];

  let savedCount = 0;
  for (const batch of splitIntoBatches(keyedRecords)) {
    await store.write(Object.fromEntries(batch));
    savedCount += batch.length;
    await onProgress?.(savedCount, keyedRecords.length);
  }
}

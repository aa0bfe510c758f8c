import {
  askMessageSchema,
  compareTimestamps,
  entrySchema,
  planMerge,
  reviewSchema,
  sessionSchema,
  type DiaryRecords,
  type ProgressListener,
  type RecordIdentities,
} from '@sotto/shared';
import type { ZodType } from 'zod';

import { ASK_MESSAGE_PREFIX, getAskMessageKey } from './ask-messages';
import { ENTRY_PREFIX, extractEntryId, getEntryKey } from './entries';
import { splitIntoBatches, type RecordStore } from './record-store';
import { getReviewKey, REVIEW_PREFIX } from './reviews';
import { getSessionKey, SESSION_PREFIX } from './sessions';

export const DIARY_PREFIXES = [ASK_MESSAGE_PREFIX, ENTRY_PREFIX, REVIEW_PREFIX, SESSION_PREFIX];

export type RecordCounts = Record<keyof DiaryRecords, number>;

/** In key order, in which the key index grows at its end instead of shifting at each key. */
function listKeyedRecords(records: DiaryRecords): (readonly [string, object])[] {
  return [
    ...records.askMessages.map((message) => [getAskMessageKey(message), message] as const),
    ...records.entries.map((entry) => [getEntryKey(entry), entry] as const),
    ...records.reviews.map((review) => [getReviewKey(review), review] as const),
    ...records.sessions.map((session) => [getSessionKey(session.dayKey), session] as const),
  ].sort(([leftKey], [rightKey]) => (leftKey < rightKey ? -1 : 1));
}

/** Counts the records of each kind, damaged ones included. Reads no record. */
export function countDiaryRecords(store: RecordStore): RecordCounts {
  return countKeys(DIARY_PREFIXES.flatMap((prefix) => store.listKeys(prefix)));
}

function countKeys(keys: string[]): RecordCounts {
  const countPrefix = (prefix: string): number =>
    keys.filter((key) => key.startsWith(prefix)).length;
  return {
    entries: countPrefix(ENTRY_PREFIX),
    sessions: countPrefix(SESSION_PREFIX),
    reviews: countPrefix(REVIEW_PREFIX),
    askMessages: countPrefix(ASK_MESSAGE_PREFIX),
  };
}

export function sumRecordCounts(counts: RecordCounts): number {
  return counts.entries + counts.sessions + counts.reviews + counts.askMessages;
}

/** Reads the whole diary, oldest first. Rejects when the storage cannot be read. */
export async function readDiaryRecords(
  store: RecordStore,
  onProgress?: ProgressListener,
): Promise<{ records: DiaryRecords; damagedRecordCount: number }> {
  const totalKeyCount = sumRecordCounts(countDiaryRecords(store));
  let readKeyCount = 0;
  let damagedRecordCount = 0;

  async function readCollection<Value>(prefix: string, schema: ZodType<Value>): Promise<Value[]> {
    const values: Value[] = [];
    for (const keys of splitIntoBatches(store.listKeys(prefix))) {
      const batchValues = await store.readMany(keys, schema);
      values.push(...batchValues);
      readKeyCount += keys.length;
      damagedRecordCount += keys.filter((key) => store.isDamaged(key)).length;
      await onProgress?.(readKeyCount / Math.max(totalKeyCount, readKeyCount));
    }
    return values;
  }

  const records = {
    entries: await readCollection(ENTRY_PREFIX, entrySchema),
    sessions: await readCollection(SESSION_PREFIX, sessionSchema),
    reviews: await readCollection(REVIEW_PREFIX, reviewSchema),
    askMessages: await readCollection(ASK_MESSAGE_PREFIX, askMessageSchema),
  };
  records.entries.sort((left, right) => compareTimestamps(left.createdAt, right.createdAt));
  return { records, damagedRecordCount };
}

/** Returns `records` plus those of `copies` that the store holds but could not read. */
export function addCopiesOfDamagedRecords(
  store: RecordStore,
  records: DiaryRecords,
  copies: DiaryRecords,
): DiaryRecords {
  const selectCopies = <Value>(values: Value[], getKey: (value: Value) => string): Value[] =>
    values.filter((value) => store.isDamaged(getKey(value)));
  return {
    entries: [...records.entries, ...selectCopies(copies.entries, getEntryKey)],
    sessions: [
      ...records.sessions,
      ...selectCopies(copies.sessions, ({ dayKey }) => getSessionKey(dayKey)),
    ],
    reviews: [...records.reviews, ...selectCopies(copies.reviews, getReviewKey)],
    askMessages: [...records.askMessages, ...selectCopies(copies.askMessages, getAskMessageKey)],
  };
}

/** Saves many records, one transaction per batch, over any that have the same keys. */
export async function saveDiaryRecords(store: RecordStore, records: DiaryRecords): Promise<void> {
  for (const batch of splitIntoBatches(listKeyedRecords(records))) {
    await store.write(Object.fromEntries(batch));
  }
}

// Taken from the keys, so that a damaged record counts as present. Sessions and reviews are left
// to `insertMissing`, because their keys are their identities.
function listRecordIdentities(store: RecordStore): RecordIdentities {
  const listIds = (prefix: string): { id: string }[] =>
    store.listKeys(prefix).map((key) => ({ id: extractEntryId(key) }));
  return {
    entries: listIds(ENTRY_PREFIX),
    askMessages: listIds(ASK_MESSAGE_PREFIX),
    sessions: [],
    reviews: [],
  };
}

/**
 * Adds the records that the store lacks, and returns how many those were. If a write fails, the
 * records that were added before it are removed again.
 */
export async function mergeDiaryRecords(
  store: RecordStore,
  records: DiaryRecords,
  onProgress?: ProgressListener,
): Promise<RecordCounts> {
  const { newRecords } = planMerge(listRecordIdentities(store), records);
  const batches = splitIntoBatches(listKeyedRecords(newRecords));
  const addedKeys: string[] = [];
  try {
    for (const [index, batch] of batches.entries()) {
      addedKeys.push(...(await store.insertMissing(Object.fromEntries(batch))));
      await onProgress?.((index + 1) / batches.length);
    }
  } catch (error) {
    await store.remove(addedKeys.reverse());
    throw error;
  }
  return countKeys(addedKeys);
}

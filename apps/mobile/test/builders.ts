import { shiftDayKey, type DiaryRecords } from '@sotto/shared';

import { buildEntry } from '../../../packages/shared/test/diary-builders';

export * from '../../../packages/shared/test/diary-builders';

/** A wallet whose trial has ended. */
export const PAID_WALLET = { credits: 10, trialDaysLeft: 0 };

export function buildDiary(records: Partial<DiaryRecords> = {}): DiaryRecords {
  return { entries: [], sessions: [], reviews: [], askMessages: [], ...records };
}

/** One entry a day. */
export function buildEntries(entryCount: number) {
  return Array.from({ length: entryCount }, (_, index) =>
    buildEntry(shiftDayKey('2020-01-01', index), `Entry number ${index}.`),
  );
}

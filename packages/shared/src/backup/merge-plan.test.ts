import { expect, test } from 'vitest';

import { planMerge } from './merge-plan';
import {
  buildAskMessage,
  buildEntry,
  buildRecords,
  buildReview,
  buildSession,
} from './test/fixtures';

const DIARY = buildRecords({
  entries: [buildEntry()],
  sessions: [buildSession()],
  reviews: [buildReview()],
  askMessages: [buildAskMessage()],
});

test('adds every record to an empty diary', () => {
  expect(planMerge(buildRecords(), DIARY)).toEqual({ newRecords: DIARY, duplicateRecordCount: 0 });
});

test('adds nothing when the same file is merged again', () => {
  expect(planMerge(DIARY, DIARY)).toEqual({ newRecords: buildRecords(), duplicateRecordCount: 4 });
});

test.each([
  ['an entry with the same id', { entries: [buildEntry({ text: 'Older wording.' })] }],
  ['a session of the same day', { sessions: [buildSession({ id: 'other' })] }],
  ['a review of the same period', { reviews: [buildReview({ id: 'other' })] }],
  ['a message with the same id', { askMessages: [buildAskMessage({ text: 'Other?' })] }],
])('does not replace %s', (_, imported) => {
  expect(planMerge(DIARY, buildRecords(imported)).newRecords).toEqual(buildRecords());
});

test.each([
  ['another entry of the same day', { entries: [buildEntry({ id: 'other' })] }],
  ['a session of another day', { sessions: [buildSession({ dayKey: '2026-03-10' })] }],
  ['a month that starts with a reviewed week', { reviews: [buildReview({ kind: 'month' })] }],
])('adds %s', (_, imported) => {
  expect(planMerge(DIARY, buildRecords(imported)).newRecords).toEqual(buildRecords(imported));
});

test('adds a record that the file repeats once', () => {
  const imported = buildRecords({ entries: [buildEntry(), buildEntry({ text: 'Repeated.' })] });

  expect(planMerge(buildRecords(), imported).newRecords.entries).toEqual([buildEntry()]);
});

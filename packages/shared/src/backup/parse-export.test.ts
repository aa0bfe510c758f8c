import fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseExport } from './parse-export';
import { serializeBackup, serializeExport } from './serialize-export';
import {
  buildAskMessage,
  buildEntry,
  buildExportSource,
  buildReview,
  buildSession,
} from './test/fixtures';

const SEED = 20260309;

const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.json(), fc.constant('\ud83d "\n],\\'));
const anyTimestamp = fc
  .tuple(
    fc.date({ min: new Date('1990-01-01'), max: new Date('2090-01-01'), noInvalidDate: true }),
    fc.constantFrom('Z', '-11:00', '+05:45', '+14:00'),
  )
  .map(([date, offset]) => date.toISOString().replace('Z', offset));

function createListArbitrary(buildRecord, fields) {
  return fc.array(
    fc.record({ id: fc.uuid(), createdAt: anyTimestamp, ...fields }).map(buildRecord),
  );
}

const anyRecords = fc.record({
  entries: createListArbitrary(buildEntry, {
    text: anyText,
    editedAt: fc.option(anyTimestamp),
    source: fc.constantFrom('voice', 'text'),
    durationSeconds: fc.option(fc.nat(600)),
  }),
  sessions: createListArbitrary(buildSession, {
    reflection: anyText,
    quotes: fc.array(anyText),
    isCrisis: fc.boolean(),
  }),
  reviews: createListArbitrary(buildReview, { text: anyText, themes: fc.array(anyText) }),
  askMessages: createListArbitrary(buildAskMessage, {
    text: anyText,
    role: fc.constantFrom('user', 'coach'),
    questionId: fc.option(fc.uuid()),
  }),
});

async function parseWithOverrides(overrides) {
  const document = JSON.parse(
    await serializeExport(buildExportSource({ entries: [buildEntry()] })),
  );
  return parseExport(JSON.stringify({ ...document, ...overrides }));
}

test('returns the records that were exported', async () => {
  await fc.assert(
    fc.asyncProperty(anyRecords, async (records) => {
      const parsedExport = await parseExport(await serializeExport(buildExportSource(records)));

      expect(parsedExport.records).toEqual(records);
    }),
    { seed: SEED },
  );
});

test('returns the profile and the reminder setting', async () => {
  const source = buildExportSource();

  const { profile, reminderSetting } = await parseExport(await serializeExport(source));

  expect({ profile, reminderSetting }).toEqual({
    profile: { ...source.profile, installId: undefined, onboarded: undefined },
    reminderSetting: source.reminderSetting,
  });
});

test('returns the recovery code of the backup file', async () => {
  const source = buildExportSource();

  const { recoveryCode } = await parseExport(await serializeBackup(source));

  expect(recoveryCode).toBe(source.profile.installId);
});

test.each([
  ['is not an object', null],
  ['has an invalid date', buildEntry({ dayKey: '2026-02-30' })],
  ['has a path as its id', buildEntry({ id: '../backup' })],
  ['is too long to store', buildEntry({ text: '日'.repeat(700_000) })],
])('skips and counts an entry that %s', async (_, invalidEntry) => {
  const parsedExport = await parseWithOverrides({ entries: [invalidEntry, buildEntry()] });

  expect(parsedExport).toMatchObject({
    records: { entries: [buildEntry()] },
    skippedRecordCount: 1,
  });
});

test('ignores an audio path in the file', async () => {
  const entries = [buildEntry({ status: 'pending', audioPath: '../backup/sotto-backup.json' })];

  const { records } = await parseWithOverrides({ entries });

  expect(records.entries).toEqual([buildEntry()]);
});

test('restores the diary when the profile is damaged', async () => {
  const parsedExport = await parseWithOverrides({ profile: { lang: 42 } });

  expect(parsedExport).toMatchObject({ profile: null, records: { entries: [buildEntry()] } });
});

test.each([
  ['newerVersion', { version: 2, entries: {} }],
  ['wrongFile', { format: 'other' }],
  ['truncated', { sessions: undefined }],
])('rejects with %s for %o', async (code, overrides) => {
  await expect(parseWithOverrides(overrides)).rejects.toMatchObject({ code });
});

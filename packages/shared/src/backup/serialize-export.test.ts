import { expect, test } from 'vitest';

import { serializeBackup, serializeExport } from './serialize-export';
import {
  buildAskMessage,
  buildEntry,
  buildExportSource,
  buildReview,
  buildSession,
} from './test/fixtures';

const UNTRANSCRIBED_ENTRIES = [
  buildEntry({ id: 'pending', status: 'pending', text: '', audioPath: 'pending.m4a' }),
  buildEntry({ id: 'failed', status: 'failed', text: '', audioPath: 'failed.m4a' }),
];

async function exportDocument(records) {
  return JSON.parse(await serializeExport(buildExportSource(records)));
}

test('leaves the install id out of an export', async () => {
  const source = buildExportSource();

  expect(await serializeExport(source)).not.toContain(source.profile.installId);
});

test('writes the backup file as the export plus the recovery code', async () => {
  const source = buildExportSource({ entries: [buildEntry()] });

  expect(JSON.parse(await serializeBackup(source))).toEqual({
    ...JSON.parse(await serializeExport(source)),
    recoveryCode: source.profile.installId,
  });
});

test('leaves out recordings that are not yet text', async () => {
  const { entries } = await exportDocument({ entries: [buildEntry(), ...UNTRANSCRIBED_ENTRIES] });

  expect(entries.map((entry) => entry.id)).toEqual(['entry-1']);
});

test('counts the recordings that it leaves out', async () => {
  const document = await exportDocument({ entries: [buildEntry(), ...UNTRANSCRIBED_ENTRIES] });

  expect(document.untranscribedRecordingCount).toBe(2);
});

test('marks sessions, reviews and answers as AI text, and not questions', async () => {
  const document = await exportDocument({
    sessions: [buildSession()],
    reviews: [buildReview()],
    askMessages: [buildAskMessage({ role: 'user' }), buildAskMessage({ role: 'coach' })],
  });

  expect(document).toMatchObject({
    sessions: [{ isAiGenerated: true }],
    reviews: [{ isAiGenerated: true }],
    askMessages: [{ isAiGenerated: false }, { isAiGenerated: true }],
  });
});

test('reports progress across all collections', async () => {
  const source = buildExportSource({
    entries: Array(400).fill(buildEntry()),
    sessions: Array(100).fill(buildSession()),
  });
  const fractions = [];

  await serializeExport(source, (fraction) => void fractions.push(fraction));

  expect(fractions).toEqual([0.4, 0.8, 1]);
});

test('stops when the progress listener rejects', async () => {
  const source = buildExportSource({ entries: [buildEntry()] });

  const result = serializeExport(source, () => Promise.reject(new Error('cancelled')));

  await expect(result).rejects.toThrow('cancelled');
});

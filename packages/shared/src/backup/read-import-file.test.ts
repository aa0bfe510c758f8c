import fc from 'fast-check';
import { strToU8, Zip, ZipDeflate, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';

import { readImportFile } from './read-import-file';
import { serializeExport } from './serialize-export';
import {
  buildDayOneEntry,
  buildEntry,
  buildExportSource,
  serializeDayOneJournal,
} from './test/fixtures';

const SEED = 20260309;
const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const COMPRESSION_METHOD_OFFSET = 10;
const ORIGINAL_SIZE_OFFSET = 24;

const readBytes = (bytes, onProgress?) => readImportFile(bytes, { lang: 'en', onProgress });
const encodeJournal = (text) => strToU8(serializeDayOneJournal([buildDayOneEntry({ text })]));
const encodeExport = async (entries) =>
  strToU8(await serializeExport(buildExportSource({ entries })));

async function readTexts(bytes) {
  return (await readBytes(bytes)).records.entries.map((entry) => entry.text);
}

/** Overwrites a field in the central directory's header of the first file. */
function zipWithHeaderField(files, fieldOffset, value) {
  const zip = Buffer.from(zipSync(files));
  zip.writeUInt32LE(value, zip.indexOf(CENTRAL_HEADER_SIGNATURE) + fieldOffset);
  return zip;
}

describe('JSON files', () => {
  test('recognizes a Sotto export', async () => {
    expect(await readBytes(await encodeExport([buildEntry()]))).toMatchObject({
      kind: 'sotto',
      records: { entries: [buildEntry()] },
    });
  });

  test('recognizes a Day One journal', async () => {
    const bytes = strToU8(serializeDayOneJournal([buildDayOneEntry(), {}]));

    expect(await readBytes(bytes)).toMatchObject({
      kind: 'dayOne',
      records: { entries: [{ text: 'Took the tram.' }] },
      skippedRecordCount: 1,
    });
  });

  test('reads a file with a byte-order mark and CRLF line breaks', async () => {
    const jsonText = serializeDayOneJournal([buildDayOneEntry()]).replaceAll('\n', '\r\n');

    expect(await readTexts(strToU8(`\uFEFF${jsonText}`))).toEqual(['Took the tram.']);
  });

  test('keeps characters that span two decoded chunks', async () => {
    const text = '日🌅é'.repeat(5000);

    expect(await readTexts(encodeJournal(text))).toEqual([text]);
  });

  test('reports progress that rises from 0 to 1', async () => {
    const fractions = [];

    await readBytes(
      await encodeExport(Array(400).fill(buildEntry())),
      (fraction) => void fractions.push(fraction),
    );

    expect(fractions).toEqual([0, 0.5, 0.75, 1]);
  });

  test.each([
    ['empty', 'no bytes', new Uint8Array()],
    ['empty', 'white space', strToU8(' \n')],
    ['notJson', 'plain text', strToU8('Dear diary')],
    ['notJson', 'RTF', strToU8('{\\rtf1 Dear diary}')],
    ['notUtf8', 'a JPEG', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)],
    ['notUtf8', 'Latin-1', Buffer.from(serializeDayOneJournal([{ text: 'café' }]), 'latin1')],
    ['wrongFile', 'other JSON', strToU8('{"name": "sotto"}')],
    ['wrongFile', 'null', strToU8('null')],
    ['newerVersion', 'a later export', strToU8('{"format": "sotto-export", "version": 2}')],
  ])('rejects with %s for %s', async (code, _, bytes) => {
    await expect(readBytes(bytes)).rejects.toMatchObject({ code });
  });

  test.each([
    ['jsonTooLarge', 100_000_001],
    ['fileTooLarge', 200_000_001],
  ])('rejects with %s for %i bytes', async (code, byteCount) => {
    await expect(readBytes(new Uint8Array(byteCount))).rejects.toMatchObject({ code });
  });

  test('rejects with truncated wherever an export is cut', async () => {
    const bytes = await encodeExport([buildEntry({ text: '日記🌅'.repeat(30) })]);

    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 1, max: bytes.length - 2 }), async (byteCount) => {
        await expect(readBytes(bytes.subarray(0, byteCount))).rejects.toMatchObject({
          code: 'truncated',
        });
      }),
      { seed: SEED },
    );
  });

  test('keeps the text of a malformed file out of the error', async () => {
    const error = await readBytes(strToU8('{"text": secret}')).catch((reason) => reason);

    expect(`${error.stack} ${error.cause}`).not.toContain('secret');
  });
});

describe('zip files', () => {
  test('reads every journal, in any directory', async () => {
    const zip = zipSync({
      'Journal.json': encodeJournal('Home'),
      'Export/日記.JSON': encodeJournal('Away'),
    });

    expect(await readTexts(zip)).toEqual(['Home', 'Away']);
  });

  test('ignores macOS metadata and JSON that is not a journal', async () => {
    const zip = zipSync({
      'Journal.json': encodeJournal('Home'),
      '__MACOSX/._Journal.json': Uint8Array.of(0x00, 0x05, 0x16, 0xff),
      'settings.json': strToU8('{}'),
    });

    expect(await readTexts(zip)).toEqual(['Home']);
  });

  test('finds a journal after a file that ends with a data descriptor', async () => {
    const chunks = [];
    const zip = new Zip((_, chunk) => chunks.push(chunk));
    const files = { 'photos/1.jpeg': new Uint8Array(64), 'Journal.json': encodeJournal('Home') };
    for (const [name, bytes] of Object.entries(files)) {
      const file = new ZipDeflate(name);
      zip.add(file);
      file.push(bytes, true);
    }
    zip.end();

    expect(await readTexts(Buffer.concat(chunks))).toEqual(['Home']);
  });

  test('reads a journal that is stored without compression', async () => {
    const zip = zipSync({ 'Journal.json': encodeJournal('Home') }, { level: 0 });

    expect(await readTexts(zip)).toEqual(['Home']);
  });

  test('reports progress while it inflates a long journal', async () => {
    const text = Array.from({ length: 40_000 }, (_, index) => index * index).join(' ');
    const fractions = [];

    await readBytes(zipSync({ 'Journal.json': encodeJournal(text) }), (fraction) => {
      fractions.push(fraction);
    });

    expect(fractions.filter((fraction) => fraction < 0.25).length).toBeGreaterThan(5);
  });

  test('does not inflate media', async () => {
    const files = { 'photos/1.jpeg': new Uint8Array(64), 'Journal.json': encodeJournal('Home') };
    const unknownCompressionMethod = 99;
    const zip = zipWithHeaderField(files, COMPRESSION_METHOD_OFFSET, unknownCompressionMethod);

    expect(await readTexts(zip)).toEqual(['Home']);
  });

  test.each([{}, { 'Journal.txt': strToU8('Dear diary') }])(
    'rejects with noJournalInZip when it has no journal (%#)',
    async (files) => {
      await expect(readBytes(zipSync(files))).rejects.toMatchObject({ code: 'noJournalInZip' });
    },
  );

  test('rejects with jsonTooLarge from the declared size', async () => {
    const files = { 'Journal.json': [new Uint8Array(200_000), { level: 0 }] };
    const zip = zipWithHeaderField(files, ORIGINAL_SIZE_OFFSET, 100_000_001);

    await expect(readBytes(zip)).rejects.toMatchObject({ code: 'jsonTooLarge' });
  });

  test('rejects with truncated when a journal is longer than its declared size', async () => {
    const files = { 'Journal.json': encodeJournal('a'.repeat(100_000)) };
    const zip = zipWithHeaderField(files, ORIGINAL_SIZE_OFFSET, 1000);

    await expect(readBytes(zip)).rejects.toMatchObject({ code: 'truncated' });
  });

  test('does not inflate a journal whose compressed size exceeds its declared size', async () => {
    const files = { 'Journal.json': new Uint8Array(2_000_000) };
    const zip = zipWithHeaderField(files, ORIGINAL_SIZE_OFFSET, 10);

    await expect(readBytes(zip)).rejects.toThrow('too large for originalSize 10');
  });

  test('rejects with truncated wherever a zip is cut', async () => {
    const zip = zipSync({ 'Journal.json': encodeJournal('Home') });

    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 4, max: zip.length - 23 }), async (byteCount) => {
        await expect(readBytes(zip.subarray(0, byteCount))).rejects.toMatchObject({
          code: 'truncated',
        });
      }),
      { seed: SEED },
    );
  });
});

import type { DiaryRecords } from '../diary';
import type { LanguageCode } from '../languages/language-code';
import { convertDayOneEntry, findDayOneEntries } from './day-one/journal';
import { ImportError } from './import-error';
import { assertImportFileSize, assertImportJsonSize } from './import-limits';
import { isExportDocument, readExportDocument, type ParsedExport } from './parse-export';
import { parseJson } from './parse-json';
import { createSlicedMapper, type ProgressListener } from './slices';
import { extractJsonFiles, isZip } from './zip';

export type ImportedFile =
  | ({ kind: 'sotto' } & ParsedExport)
  | { kind: 'dayOne'; records: DiaryRecords; skippedRecordCount: number };

interface ImportOptions {
  /** Given to Day One's entries, which name no language. */
  lang: LanguageCode;
  onProgress?: ProgressListener;
}

/**
 * Reads a Sotto export, a Day One journal or a Day One zip, which it tells apart by content.
 * Rejects with an `ImportError`.
 */
export async function readImportFile(
  bytes: Uint8Array,
  options: ImportOptions,
): Promise<ImportedFile> {
  assertImportFileSize(bytes.length);
  if (isZip(bytes)) return readDayOneZip(bytes, options);

  assertImportJsonSize(bytes.length);
  const json = parseJson(decodeText(bytes));
  if (isExportDocument(json)) {
    return { kind: 'sotto', ...(await readExportDocument(json, options.onProgress)) };
  }
  const dayOneEntries = findDayOneEntries(json);
  if (!dayOneEntries) {
    throw new ImportError('wrongFile', 'The JSON is neither a Sotto export nor a Day One journal');
  }
  return convertDayOneEntries(dayOneEntries, options);
}

async function readDayOneZip(zipBytes: Uint8Array, options: ImportOptions): Promise<ImportedFile> {
  const journals = extractJsonFiles(zipBytes)
    .map((jsonBytes) => findDayOneEntries(parseJson(decodeText(jsonBytes))))
    .filter((dayOneEntries) => dayOneEntries !== null);
  if (journals.length === 0) {
    throw new ImportError('noJournalInZip', 'The zip holds no Day One journal in JSON');
  }
  return convertDayOneEntries(journals.flat(), options);
}

async function convertDayOneEntries(
  dayOneEntries: unknown[],
  { lang, onProgress }: ImportOptions,
): Promise<ImportedFile> {
  const mapInSlices = createSlicedMapper(dayOneEntries.length, onProgress);
  const results = await mapInSlices(dayOneEntries, (value) => convertDayOneEntry(value, lang));
  const entries = results.filter((entry) => entry !== null);
  return {
    kind: 'dayOne',
    records: { entries, sessions: [], reviews: [], askMessages: [] },
    skippedRecordCount: dayOneEntries.length - entries.length,
  };
}

function decodeText(bytes: Uint8Array): string {
  try {
    // With `stream`, a file that ends inside a character is reported as truncated JSON.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new ImportError('notUtf8', 'The file is not valid UTF-8');
  }
}

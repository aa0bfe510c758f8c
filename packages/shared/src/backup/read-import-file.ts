import type { DiaryRecords } from '../diary';
import type { LanguageCode } from '../languages/language-code';
import { convertDayOneEntry, findDayOneEntries } from './day-one/journal';
import { decodeFiles } from './decode-files';
import { ImportError } from './import-error';
import { assertImportFileSize, assertImportJsonSize } from './import-limits';
import { isExportDocument, readExportDocument, type ParsedExport } from './parse-export';
import { parseJson } from './parse-json';
import { createSlicedMapper, scaleProgress, type ProgressListener } from './slices';
import { extractJsonFiles, isZip } from './zip';

export type ImportedFile =
  | ({ kind: 'sotto' } & ParsedExport)
  | { kind: 'dayOne'; records: DiaryRecords; skippedRecordCount: number };

interface ImportOptions {
  /** Given to Day One's entries, which name no language. */
  lang: LanguageCode;
  onProgress?: ProgressListener;
}

/** Inflating a zip takes about as long as decoding its text. */
const INFLATE_SHARE = 0.5;

/**
 * Reads a Sotto export, a Day One journal or a Day One zip, which it tells apart by content.
 * Rejects with an `ImportError`.
 */
export async function readImportFile(
  bytes: Uint8Array,
  { lang, onProgress }: ImportOptions,
): Promise<ImportedFile> {
  assertImportFileSize(bytes.length);
  await onProgress?.(0);
  // Decoding the text and converting its records each fill half of the progress.
  const onDecodeProgress = scaleProgress(onProgress, 0, 0.5);
  const onConvertProgress = scaleProgress(onProgress, 0.5, 1);

  if (isZip(bytes)) {
    const jsonFiles = await extractJsonFiles(
      bytes,
      scaleProgress(onDecodeProgress, 0, INFLATE_SHARE),
    );
    const jsonTexts = await decodeFiles(
      jsonFiles,
      scaleProgress(onDecodeProgress, INFLATE_SHARE, 1),
    );
    return convertDayOneEntries(collectDayOneEntries(jsonTexts), lang, onConvertProgress);
  }

  assertImportJsonSize(bytes.length);
  const [jsonText = ''] = await decodeFiles([bytes], onDecodeProgress);
  const json = parseJson(jsonText);
  if (isExportDocument(json)) {
    return { kind: 'sotto', ...(await readExportDocument(json, onConvertProgress)) };
  }
  const dayOneEntries = findDayOneEntries(json);
  if (!dayOneEntries) {
    throw new ImportError('wrongFile', 'The JSON is neither a Sotto export nor a Day One journal');
  }
  return convertDayOneEntries(dayOneEntries, lang, onConvertProgress);
}

function collectDayOneEntries(jsonTexts: string[]): unknown[] {
  const journals = jsonTexts
    .map((jsonText) => findDayOneEntries(parseJson(jsonText)))
    .filter((dayOneEntries) => dayOneEntries !== null);
  if (journals.length === 0) {
    throw new ImportError('noJournalInZip', 'The zip holds no Day One journal in JSON');
  }
  return journals.flat();
}

async function convertDayOneEntries(
  dayOneEntries: unknown[],
  lang: LanguageCode,
  onProgress: ProgressListener,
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

export { parseDayOneJournal } from './day-one/journal';
export { ImportError, type ImportErrorCode } from './import-error';
export { assertImportFileSize } from './import-limits';
export { countRecords, planMerge, type RecordIdentities } from './merge-plan';
export { parseExport, type ParsedExport } from './parse-export';
export { readImportFile, type ImportedFile } from './read-import-file';
export {
  countUntranscribedRecordings,
  serializeBackup,
  serializeExport,
  type ExportSource,
} from './serialize-export';
export { scaleProgress, type ProgressListener } from './slices';

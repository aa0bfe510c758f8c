import { ImportError } from './import-error';

const MAX_IMPORT_FILE_BYTES = 200_000_000;
const MAX_IMPORT_JSON_BYTES = 100_000_000;

// Android cannot read back a stored value above about 2 MB, and a UTF-16 code unit takes up to
// three bytes in UTF-8.
const MAX_RECORD_JSON_LENGTH = 600_000;

/** Call this with the size that the file picker reports, before the file is read into memory. */
export function assertImportFileSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_FILE_BYTES) {
    throw new ImportError(
      'fileTooLarge',
      `File size must be at most ${MAX_IMPORT_FILE_BYTES} bytes, received ${byteCount}`,
    );
  }
}

export function assertImportJsonSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_JSON_BYTES) {
    throw new ImportError(
      'jsonTooLarge',
      `JSON size must be at most ${MAX_IMPORT_JSON_BYTES} bytes, received ${byteCount}`,
    );
  }
}

export function isStorableRecord(record: object): boolean {
  return JSON.stringify(record).length <= MAX_RECORD_JSON_LENGTH;
}

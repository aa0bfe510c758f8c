export type ImportErrorCode =
  /** The file has no content. */
  | 'empty'
  /** The file is above `MAX_IMPORT_FILE_BYTES`, typically a Day One zip with media. */
  | 'fileTooLarge'
  /** The JSON, after inflation, is above `MAX_IMPORT_JSON_BYTES`. */
  | 'jsonTooLarge'
  /** The bytes are neither a zip nor UTF-8: a picture, for example, or text saved as UTF-16. */
  | 'notUtf8'
  | 'notJson'
  /** The file starts as a zip or as a JSON object, but is cut short or damaged. */
  | 'truncated'
  /** The file is JSON, but neither a Sotto export nor a Day One journal. */
  | 'wrongFile'
  | 'newerVersion'
  | 'noJournalInZip';

/** A file that cannot be imported. The message never holds text from the file. */
export class ImportError extends Error {
  override name = 'ImportError';
  readonly code: ImportErrorCode;

  constructor(code: ImportErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

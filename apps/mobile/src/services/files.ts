/** The directory that the phone's own backup carries to a new phone. */
export interface BackupDirectory {
  hasFile(fileName: string): Promise<boolean>;
  readFile(fileName: string): Promise<string>;
  /** Not atomic: a kill or a full disk can leave part of `text`. */
  writeFile(fileName: string, text: string): Promise<void>;
  /** Atomic. Rejects if `newFileName` exists. */
  renameFile(fileName: string, newFileName: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
}

export interface PickedFile {
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

/** Files that come from other apps or go to them. */
export interface FileExchange {
  /** Returns null when the user closes the picker. */
  pickFile(): Promise<PickedFile | null>;
  /** Writes a temporary file and opens the share sheet on it. */
  shareJson(fileName: string, json: string): Promise<void>;
  /** Deletes the files that were shared, and the copies of those that were picked. */
  deleteTemporaryFiles(): Promise<void>;
  /** Empties the app's whole cache, which holds the temporary files and unfinished recordings. */
  deleteCachedFiles(): Promise<void>;
}

import type { BackupDirectory, FileExchange, PickedFile } from '@/services';
import type { FakeAudioFiles } from './audio';

export class FakeBackupDirectory implements BackupDirectory {
  textByFileName = new Map<string, string>();
  isDiskFull = false;

  async hasFile(fileName: string) {
    return this.textByFileName.has(fileName);
  }

  async readFile(fileName: string) {
    return this.getText(fileName);
  }

  async writeFile(fileName: string, text: string) {
    this.textByFileName.set(fileName, this.isDiskFull ? text.slice(0, text.length / 2) : text);
    if (this.isDiskFull) throw new Error('Disk is full');
  }

  async renameFile(fileName: string, newFileName: string) {
    if (this.textByFileName.has(newFileName)) throw new Error(`File "${newFileName}" exists`);
    this.textByFileName.set(newFileName, this.getText(fileName));
    this.textByFileName.delete(fileName);
  }

  async deleteFile(fileName: string) {
    this.textByFileName.delete(fileName);
  }

  private getText(fileName: string) {
    const text = this.textByFileName.get(fileName);
    if (text === undefined) throw new Error(`File "${fileName}" does not exist`);
    return text;
  }
}

export function buildPickedFile(text: string): PickedFile {
  const bytes = new Uint8Array(Buffer.from(text));
  return { byteCount: bytes.length, readBytes: async () => bytes };
}

export class FakeFileExchange implements FileExchange {
  /** What the picker returns. Null is a picker that the user closes. */
  pickedFile: PickedFile | null = null;
  /** What other apps received through the share sheet. */
  sharedFiles: { fileName: string; json: string }[] = [];
  temporaryFileNames = new Set<string>();

  constructor(private readonly audioFiles: FakeAudioFiles) {}

  async pickFile() {
    return this.pickedFile;
  }

  async shareJson(fileName: string, json: string) {
    this.temporaryFileNames.add(fileName);
    this.sharedFiles.push({ fileName, json });
  }

  async deleteTemporaryFiles() {
    this.temporaryFileNames.clear();
  }

  async deleteCachedFiles() {
    this.temporaryFileNames.clear();
    this.audioFiles.recorderUris.clear();
  }
}

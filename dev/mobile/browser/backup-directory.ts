import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { BackupDirectory } from '@/services';

/** Keeps the files in a database of their own, so that they outlive the diary's. */
export function createBrowserBackupDirectory(): BackupDirectory {
  const files = createAsyncStorage('sotto-backup');

  async function readFile(fileName: string): Promise<string> {
    const text = await files.getItem(fileName);
    if (text === null) throw new Error(`File "${fileName}" does not exist`);
    return text;
  }

  return {
    hasFile: async (fileName) => (await files.getAllKeys()).includes(fileName),
    readFile,
    writeFile: (fileName, text) => files.setItem(fileName, text),
    async renameFile(fileName, newFileName) {
      await files.setItem(newFileName, await readFile(fileName));
      await files.removeItem(fileName);
    },
    deleteFile: (fileName) => files.removeItem(fileName),
  };
}

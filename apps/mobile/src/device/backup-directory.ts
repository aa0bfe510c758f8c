import { Directory, File, Paths } from 'expo-file-system';

import type { BackupDirectory } from '@/services';

export function createBackupDirectory(): BackupDirectory {
  // The rules in plugins/android-backup-rules name this directory.
  const directory = new Directory(Paths.document, 'backup');

  return {
    hasFile: async (fileName) => new File(directory, fileName).exists,
    readFile: (fileName) => new File(directory, fileName).text(),
    async writeFile(fileName, text) {
      directory.create({ idempotent: true });
      new File(directory, fileName).write(text);
    },
    // `File.rename` copies the file on Android 7, whereas `move` renames it on every version.
    renameFile: (fileName, newFileName) =>
      new File(directory, fileName).move(new File(directory, newFileName)),
    async deleteFile(fileName) {
      const file = new File(directory, fileName);
      if (file.exists) file.delete();
    },
  };
}

import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileExchange } from '@/services';

export function createFileExchange(): FileExchange {
  const directory = new Directory(Paths.cache, 'exchange');

  async function deleteTemporaryFiles(): Promise<void> {
    if (directory.exists) directory.delete();
  }

  return {
    async pickFile() {
      // No type filter: Android's providers often report JSON as plain text or as binary data.
      const { result: file } = await File.pickFileAsync({});
      if (!file) return null;
      // iOS hands over a copy that is the app's to delete. Android hands over the user's own file.
      if (Platform.OS === 'ios') {
        directory.create({ idempotent: true });
        await file.move(new File(directory, 'picked'), { overwrite: true });
      }
      return { byteCount: file.size, readBytes: () => file.bytes() };
    },
    async shareJson(fileName, json) {
      directory.create({ idempotent: true });
      const file = new File(directory, fileName);
      file.write(json);
      await shareAsync(file.uri, { mimeType: 'application/json' });
    },
    deleteTemporaryFiles,
    async deleteCachedFiles() {
      await deleteTemporaryFiles();
      // The system keeps items of its own here, which the app may not be allowed to delete.
      await Promise.allSettled(Paths.cache.list().map(async (item) => item.delete()));
    },
  };
}

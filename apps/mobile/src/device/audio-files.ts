import { Directory, File, Paths } from 'expo-file-system';

import type { AudioFileStorage } from '@/services';
import { DiaryPrivacy } from '../../modules/diary-privacy';

function deleteIfPresent(target: File | Directory): void {
  if (target.exists) target.delete();
}

export function createAudioFileStorage(): AudioFileStorage {
  const directory = new Directory(Paths.document, 'audio');

  return {
    async adoptFile(recorderUri, fileName) {
      const recorderFile = new File(recorderUri);
      if (!recorderFile.exists) return;
      directory.create({ idempotent: true });
      await DiaryPrivacy.excludeFromBackup(directory.uri);
      await recorderFile.move(new File(directory, fileName), { overwrite: true });
    },
    deleteRecorderFile: async (recorderUri) => deleteIfPresent(new File(recorderUri)),
    hasFile: async (fileName) => new File(directory, fileName).exists,
    getFileUri: async (fileName) => new File(directory, fileName).uri,
    createUploadPart: async (fileName) => ({
      uri: new File(directory, fileName).uri,
      name: fileName,
      type: 'audio/mp4',
    }),
    deleteFile: async (fileName) => deleteIfPresent(new File(directory, fileName)),
    deleteAllFiles: async () => deleteIfPresent(directory),
  };
}

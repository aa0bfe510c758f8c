import type { AudioFileStorage } from '@/services';
import { convertToWav } from './convert-to-wav';

const DIRECTORY_NAME = 'audio';

async function openDirectory(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(DIRECTORY_NAME, { create: true });
}

async function readFile(fileName: string): Promise<File> {
  return (await (await openDirectory()).getFileHandle(fileName)).getFile();
}

function hasFile(fileName: string): Promise<boolean> {
  return readFile(fileName).then(
    () => true,
    () => false,
  );
}

/** Keeps recordings in the browser's origin-private file system, so that they survive a reload. */
export function createBrowserAudioFiles(): AudioFileStorage {
  return {
    async adoptFile(recorderUri, fileName) {
      // A blob URL ends with the page that created it.
      const response = await fetch(recorderUri).catch(() => null);
      if (!response) return;
      const wav = await convertToWav(await response.arrayBuffer());
      const handle = await (await openDirectory()).getFileHandle(fileName, { create: true });
      await wav.stream().pipeTo(await handle.createWritable());
      URL.revokeObjectURL(recorderUri);
    },
    deleteRecorderFile: async (recorderUri) => URL.revokeObjectURL(recorderUri),
    hasFile,
    getFileUri: async (fileName) => URL.createObjectURL(await readFile(fileName)),
    createUploadPart: async (fileName) =>
      new File([await readFile(fileName)], 'recording.wav', { type: 'audio/wav' }),
    async deleteFile(fileName) {
      if (await hasFile(fileName)) await (await openDirectory()).removeEntry(fileName);
    },
    async deleteAllFiles() {
      await openDirectory();
      const root = await navigator.storage.getDirectory();
      await root.removeEntry(DIRECTORY_NAME, { recursive: true });
    },
  };
}

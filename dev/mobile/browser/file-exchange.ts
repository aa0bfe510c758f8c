import type { FileExchange, PickedFile } from '@/services';

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      if (!file) return resolve(null);
      resolve({
        byteCount: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      });
    });
    input.click();
  });
}

/** A download takes the place of the share sheet. */
export function createBrowserFileExchange(): FileExchange {
  const objectUrls: string[] = [];

  async function revokeObjectUrls(): Promise<void> {
    objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
  }

  return {
    pickFile,
    async shareJson(fileName, json) {
      const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
      objectUrls.push(href);
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
    },
    deleteTemporaryFiles: revokeObjectUrls,
    deleteCachedFiles: revokeObjectUrls,
  };
}

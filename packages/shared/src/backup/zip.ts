import { unzipSync } from 'fflate';

import { ImportError } from './import-error';
import { assertImportJsonSize } from './import-limits';

// macOS adds a binary `._<name>` file under `__MACOSX/` for each file that it compresses.
const JSON_FILE_PATH = /(?:^|\/)(?!\._)[^/]*\.json$/i;

/** "PK", then a local file header or, in an archive with no files, the end record. */
const ZIP_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0x50, 0x4b, 0x05, 0x06],
];

const MAX_DEFLATE_GROWTH_FACTOR = 1.2;
const MAX_DEFLATE_OVERHEAD_BYTES = 1024;

export function isZip(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURES.some((signature) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
}

/** Inflates the JSON files of a zip and none of its media. */
export function extractJsonFiles(zipBytes: Uint8Array): Uint8Array[] {
  let jsonByteCount = 0;
  try {
    const files = unzipSync(zipBytes, {
      filter: ({ name, size, originalSize }) => {
        if (!JSON_FILE_PATH.test(name)) return false;
        assertPlausibleSizes(size, originalSize);
        jsonByteCount += originalSize;
        assertImportJsonSize(jsonByteCount);
        return true;
      },
    });
    return Object.values(files);
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError('truncated', `The zip cannot be read: ${String(error)}`);
  }
}

// fflate never writes past the declared size, but it does spend the time to inflate what follows.
function assertPlausibleSizes(compressedSize: number, originalSize: number): void {
  if (compressedSize > originalSize * MAX_DEFLATE_GROWTH_FACTOR + MAX_DEFLATE_OVERHEAD_BYTES) {
    throw new ImportError(
      'truncated',
      `compressedSize ${compressedSize} is too large for originalSize ${originalSize}`,
    );
  }
}

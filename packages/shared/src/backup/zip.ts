import { Inflate, unzipSync, type UnzipFileInfo } from 'fflate';

import { ImportError } from './import-error';
import { assertImportJsonSize } from './import-limits';
import type { ProgressListener } from './slices';

interface ZipFile extends UnzipFileInfo {
  compressedBytes: Uint8Array;
}

// macOS adds a binary `._<name>` file under `__MACOSX/` for each file that it compresses.
const JSON_FILE_PATH = /(?:^|\/)(?!\._)[^/]*\.json$/i;

const LOCAL_HEADER_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** An archive with no files begins with its end record. */
const END_RECORD_SIGNATURE = [0x50, 0x4b, 0x05, 0x06];
const LOCAL_HEADER = { length: 30, nameLengthOffset: 26, extraFieldLengthOffset: 28 };
/** A file's data can be followed by a descriptor of its sizes, which has one of these lengths. */
const DATA_DESCRIPTOR_LENGTHS = [0, 12, 16, 20, 24];
const COMPRESSION_METHODS = { stored: 0, deflate: 8 };

const MAX_DEFLATE_GROWTH_FACTOR = 1.2;
const MAX_DEFLATE_OVERHEAD_BYTES = 1024;
const INFLATE_SLICE_BYTES = 16_384;

export function isZip(bytes: Uint8Array): boolean {
  return (
    hasSignature(bytes, 0, LOCAL_HEADER_SIGNATURE) || hasSignature(bytes, 0, END_RECORD_SIGNATURE)
  );
}

/** Inflates the JSON files of a zip, in slices, and none of its media. */
export async function extractJsonFiles(
  zipBytes: Uint8Array,
  onProgress: ProgressListener,
): Promise<Uint8Array[]> {
  try {
    const files = listFiles(zipBytes).filter(({ name }) => JSON_FILE_PATH.test(name));
    assertImportJsonSize(files.reduce((sum, file) => sum + file.originalSize, 0));
    files.forEach(assertPlausibleSizes);

    const contents: Uint8Array[] = [];
    for (const [index, file] of files.entries()) {
      contents.push(
        await extractFile(file, (fraction) => onProgress((index + fraction) / files.length)),
      );
    }
    return contents;
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError('truncated', `The zip cannot be read: ${String(error)}`);
  }
}

function hasSignature(bytes: Uint8Array, offset: number, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[offset + index] === byte);
}

/**
 * fflate lists the files but not their offsets, and its streaming reader would scan every byte of
 * the media for them. So each file is found where the one before it ends.
 */
function listFiles(zipBytes: Uint8Array): ZipFile[] {
  const view = new DataView(zipBytes.buffer, zipBytes.byteOffset, zipBytes.byteLength);
  const files: ZipFile[] = [];
  let endOffset = 0;

  function addFile(info: UnzipFileInfo): false {
    const headerOffset = DATA_DESCRIPTOR_LENGTHS.map((length) => endOffset + length).find(
      (offset) => hasSignature(zipBytes, offset, LOCAL_HEADER_SIGNATURE),
    );
    if (headerOffset === undefined) throw new Error(`no local header follows offset ${endOffset}`);
    const startOffset =
      headerOffset +
      LOCAL_HEADER.length +
      view.getUint16(headerOffset + LOCAL_HEADER.nameLengthOffset, true) +
      view.getUint16(headerOffset + LOCAL_HEADER.extraFieldLengthOffset, true);
    endOffset = startOffset + info.size;
    files.push({ ...info, compressedBytes: zipBytes.subarray(startOffset, endOffset) });
    return false;
  }
  unzipSync(zipBytes, { filter: addFile });
  return files;
}

async function extractFile(file: ZipFile, onProgress: ProgressListener): Promise<Uint8Array> {
  const { compression, compressedBytes, originalSize } = file;
  if (compression === COMPRESSION_METHODS.stored) return compressedBytes;
  if (compression !== COMPRESSION_METHODS.deflate) {
    throw new Error(`compression must be 0 or 8, received ${compression}`);
  }

  const content = new Uint8Array(originalSize);
  let contentLength = 0;
  const inflater = new Inflate((chunk) => {
    // This throws a RangeError as soon as the content passes its declared size.
    content.set(chunk, contentLength);
    contentLength += chunk.length;
  });
  for (let start = 0; start < compressedBytes.length; start += INFLATE_SLICE_BYTES) {
    const end = Math.min(start + INFLATE_SLICE_BYTES, compressedBytes.length);
    inflater.push(compressedBytes.subarray(start, end), end === compressedBytes.length);
    await onProgress(end / compressedBytes.length);
  }
  return content.subarray(0, contentLength);
}

// This bounds a stored file too, whose content is its compressed bytes.
function assertPlausibleSizes({ size, originalSize }: ZipFile): void {
  if (size > originalSize * MAX_DEFLATE_GROWTH_FACTOR + MAX_DEFLATE_OVERHEAD_BYTES) {
    throw new ImportError(
      'truncated',
      `compressedSize ${size} is too large for originalSize ${originalSize}`,
    );
  }
}

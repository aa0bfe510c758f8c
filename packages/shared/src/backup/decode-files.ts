import { ImportError } from './import-error';
import { createSlicedMapper, type ProgressListener } from './slices';

const CHUNK_BYTES = 2048;

/** Decodes in slices, because the phone's `TextDecoder` is interpreted JavaScript. */
export async function decodeFiles(
  files: Uint8Array[],
  onProgress: ProgressListener,
): Promise<string[]> {
  const chunksByFile = files.map(splitIntoChunks);
  const mapInSlices = createSlicedMapper(chunksByFile.flat().length, onProgress);

  const texts: string[] = [];
  for (const chunks of chunksByFile) {
    texts.push((await mapInSlices(chunks, createChunkDecoder())).join(''));
  }
  return texts;
}

function splitIntoChunks(bytes: Uint8Array): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / CHUNK_BYTES) }, (_, index) =>
    bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES),
  );
}

// The decoder is never flushed, so a file that ends inside a character reads as truncated JSON.
function createChunkDecoder(): (chunk: Uint8Array) => string {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  return (chunk) => {
    try {
      return decoder.decode(chunk, { stream: true });
    } catch {
      throw new ImportError('notUtf8', 'The file is not valid UTF-8');
    }
  };
}

import type { MultipartFile } from '@fastify/multipart';
import { languageCodeSchema, MAX_AUDIO_BYTES, type LanguageCode } from '@sotto/shared';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { RelayError } from '../http/relay-error';

const PART_LIMITS = { fileSize: MAX_AUDIO_BYTES, files: 1, fields: 4, fieldSize: 64 };

interface AudioUpload {
  lang: LanguageCode;
  bytes: Buffer;
}

type UploadReader = (request: FastifyRequest, reply: FastifyReply) => Promise<AudioUpload>;

/**
 * Returns a function that reads an upload into memory. The uploads whose replies are still open
 * hold at most `capacityBytes` together. Bytes count as they arrive, so a stalled upload holds little.
 */
export function createUploadReader(capacityBytes: number): UploadReader {
  let bufferedBytes = 0;

  return async (request, reply) => {
    assertConnected(reply);
    let requestBytes = 0;
    reply.raw.once('close', () => {
      bufferedBytes -= requestBytes;
    });

    async function readFilePart({ file }: MultipartFile): Promise<Buffer> {
      const chunks: Buffer[] = [];
      for await (const chunk of file as AsyncIterable<Buffer>) {
        if (file.truncated) break;
        // Bytes that are counted after `close` would never be released.
        assertConnected(reply);
        if (bufferedBytes + chunk.length > capacityBytes) {
          throw new RelayError(
            'service_unavailable',
            `The audio buffer of ${capacityBytes} bytes is full`,
          );
        }
        bufferedBytes += chunk.length;
        requestBytes += chunk.length;
        chunks.push(chunk);
      }
      if (file.truncated) {
        throw new RelayError('body_too_large', `audio must be at most ${MAX_AUDIO_BYTES} bytes`);
      }
      return Buffer.concat(chunks);
    }

    try {
      return await readParts(request, readFilePart);
    } catch (cause) {
      // Discard the rest of the body: a client that is still sending cannot read the reply.
      request.raw.unpipe().resume();
      if (cause instanceof RelayError) throw cause;
      throw new RelayError('invalid_request', 'The body is not a valid upload', { cause });
    }
  };
}

function assertConnected(reply: FastifyReply): void {
  if (reply.raw.destroyed) throw new RelayError('invalid_request', 'The client disconnected');
}

async function readParts(
  request: FastifyRequest,
  readFilePart: (part: MultipartFile) => Promise<Buffer>,
): Promise<AudioUpload> {
  const fields = new Map<string, unknown>();
  for await (const part of request.parts({ limits: PART_LIMITS })) {
    fields.set(part.fieldname, part.type === 'file' ? await readFilePart(part) : part.value);
  }
  const lang = languageCodeSchema.safeParse(fields.get('lang')).data;
  const bytes = fields.get('audio');
  if (!lang) throw new RelayError('invalid_request', 'lang must be a supported language code');
  if (!Buffer.isBuffer(bytes)) throw new RelayError('invalid_request', 'audio must be a file');
  return { lang, bytes };
}

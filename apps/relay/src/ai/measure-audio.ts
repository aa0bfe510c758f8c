import { MAX_RECORDING_SECONDS } from '@sotto/shared';
import { parseBuffer, type IFormat } from 'music-metadata';

import { RelayError } from '../http/relay-error';

/** A recorder stops a moment after the limit, and later on a busy phone. */
export const MAX_AUDIO_SECONDS = MAX_RECORDING_SECONDS + 60;

interface MeasuredAudio {
  /** Named for its content: the provider picks its decoder by the extension. */
  file: File;
  durationSeconds: number;
}

/** Reads the format and length from the bytes. The client's file name and type are ignored. */
export async function measureAudio(bytes: Buffer): Promise<MeasuredAudio> {
  const { format } = await parseBuffer(bytes, undefined, { skipCovers: true }).catch(
    (cause: unknown) => {
      throw new RelayError('audio_unreadable', 'audio is damaged or not audio', { cause });
    },
  );
  const extension = findExtension(format);
  const durationSeconds = format.duration ?? 0;
  if (!extension || !(durationSeconds > 0)) {
    const message = 'audio must be m4a (AAC), WAV or WebM, with its duration in the header';
    throw new RelayError('audio_unreadable', message);
  }
  if (durationSeconds > MAX_AUDIO_SECONDS) {
    const message = `audio must last at most ${MAX_AUDIO_SECONDS} s, received ${Math.ceil(durationSeconds)} s`;
    throw new RelayError('audio_too_long', message);
  }
  return { file: new File([bytes], `audio.${extension}`), durationSeconds };
}

function findExtension({ container, codec }: IFormat): string | undefined {
  // An MP4 container is named by its brands, which differ between iOS and Android.
  if (codec === 'MPEG-4/AAC') return 'm4a';
  if (container === 'WAVE') return 'wav';
  if (container === 'EBML/webm') return 'webm';
  return undefined;
}

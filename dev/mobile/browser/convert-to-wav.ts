// At 8 kHz, ten minutes of 16-bit audio stay under the relay's upload limit.
const SAMPLE_RATE = 8000;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 0x7fff;

/** Chromium's WebM has no duration in its header, which the relay needs to price an upload. */
export async function convertToWav(encodedAudio: ArrayBuffer): Promise<Blob> {
  const audio = await new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(encodedAudio);
  const samples = Int16Array.from(
    audio.getChannelData(0),
    (sample) => Math.max(-1, Math.min(1, sample)) * MAX_SAMPLE_VALUE,
  );

  return new Blob([
    'RIFF',
    Uint32Array.of(36 + samples.byteLength),
    'WAVEfmt ',
    Uint32Array.of(16),
    // PCM, one channel.
    Uint16Array.of(1, 1),
    Uint32Array.of(SAMPLE_RATE, SAMPLE_RATE * BYTES_PER_SAMPLE),
    Uint16Array.of(BYTES_PER_SAMPLE, BYTES_PER_SAMPLE * 8),
    'data',
    Uint32Array.of(samples.byteLength),
    samples,
  ]);
}

import { readFileSync } from 'node:fs';

/** About a second of synthesized speech, as mono AAC at 24 kHz like the app's recordings. */
export const M4A_AUDIO = readFileSync(new URL('fixtures/speech.m4a', import.meta.url));

export function buildUpload(audio = M4A_AUDIO, lang = 'en', fileName = 'recording.m4a') {
  const form = new FormData();
  form.set('lang', lang);
  form.set('audio', new Blob([audio]), fileName);
  return form;
}

/** Returns a mono 8-bit WAV file, which takes `sampleRate` bytes per second. */
export function buildWav(durationSeconds: number, sampleRate = 100): Buffer<ArrayBuffer> {
  const dataSize = Math.round(durationSeconds * sampleRate);
  const wav = Buffer.alloc(44 + dataSize, 128);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(36 + dataSize, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16);
  wav.writeUInt16LE(1, 20);
  wav.writeUInt16LE(1, 22);
  wav.writeUInt32LE(sampleRate, 24);
  wav.writeUInt32LE(sampleRate, 28);
  wav.writeUInt16LE(1, 32);
  wav.writeUInt16LE(8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataSize, 40);
  return wav;
}

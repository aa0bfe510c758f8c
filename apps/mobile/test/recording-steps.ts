import {
  beginRecording,
  keepRecording,
  recoverRecordings,
} from '@/features/recording/recording-lifecycle';
import { TranscriptionQueue } from '@/features/recording/transcription-queue';
import { openRuntime, type Runtime } from '@/runtime/open-runtime';
import type { Recording } from '@/storage/recordings';
import type { FakePhone } from './fake-phone';
import type { Diary } from './open-diary';

/** Each recording starts a second after the last, so that their order is defined. */
export async function startRecorder(diary: Diary, purpose: Recording['purpose'] = 'entry') {
  jest.advanceTimersByTime(1000);
  return beginRecording(diary, purpose, await diary.phone.recorder.start());
}

export function stopRecorder(runtime: Runtime, recording: Recording) {
  const { recorderUri } = recording;
  return keepRecording(runtime, recording, { recorderUri, durationSeconds: 20, isSilent: false });
}

/** Leaves a recording that waits for its text. */
export async function recordAudio(diary: Diary, purpose?: Recording['purpose']) {
  const recording = await startRecorder(diary, purpose);
  await stopRecorder(diary, recording);
  return recording;
}

export async function runQueue(runtime: Runtime, durationMs = 0) {
  await new TranscriptionQueue(runtime).enqueueWaiting();
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** Does what a launch does with the recordings on `phone`. */
export async function recoverAndTranscribe(phone: FakePhone) {
  const runtime = await openRuntime(phone);
  await recoverRecordings(runtime);
  await runQueue(runtime);
  return runtime;
}

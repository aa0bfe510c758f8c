import { MAX_RECORDING_SECONDS } from '@sotto/shared';

import { hasErrorCode, RelayError } from '@/api/relay-error';
import { deleteAudio, READY_FIELDS } from '@/features/entries/entry-changes';
import type { Runtime } from '@/runtime';
import { readEntry, updateEntry } from '@/storage/entries';
import {
  getAudioFileName,
  getRecordingEntryReference,
  getRecordingKey,
  setRequiredCredits,
  type Recording,
} from '@/storage/recordings';
import { updateProfile } from '@/storage/settings';

/** False while it is being recorded, and once it has failed, become text or been deleted. */
export async function isAwaitingText(
  { services, store }: Runtime,
  recording: Recording,
): Promise<boolean> {
  if (recording.purpose === 'intro') {
    return services.audioFiles.hasFile(getAudioFileName(recording.id));
  }
  return (await readEntry(store, getRecordingEntryReference(recording)))?.status === 'pending';
}

/** True when uploading the same audio again would give the same answer. */
export function isAudioRejection(error: unknown): boolean {
  return hasErrorCode(error, 'no_speech', 'audio_unreadable', 'audio_too_long', 'body_too_large');
}

/** Uploads the audio, saves its text and then deletes the file. Rejects if there is no text. */
export async function transcribeRecording(runtime: Runtime, recording: Recording): Promise<void> {
  const { services, store, relay } = runtime;
  const entry = await readEntry(store, getRecordingEntryReference(recording));
  const fileName = getAudioFileName(recording.id);

  try {
    // React Native reports a missing upload as a network error, which would be retried for ever.
    if (!(await services.audioFiles.hasFile(fileName))) throw new RelayError('audio_unreadable');
    const upload = {
      audio: await services.audioFiles.createUploadPart(fileName),
      lang: recording.lang,
      durationSeconds: entry?.durationSeconds ?? MAX_RECORDING_SECONDS,
    };
    const { text } = await relay.transcribeAudio(upload, recording.id);
    await saveTranscript(runtime, recording, text);
  } catch (error) {
    if (isAudioRejection(error)) await markFailed(runtime, recording);
    if (hasErrorCode(error, 'insufficient_credits') && error.shortfall) {
      await setRequiredCredits(store, recording.id, error.shortfall.requiredCredits);
    }
    throw error;
  }
  await deleteAudio(runtime, recording.id);
}

// During the upload the user may have deleted the recording, or typed its text instead.
async function saveTranscript(
  { store }: Runtime,
  recording: Recording,
  text: string,
): Promise<void> {
  if (recording.purpose === 'entry') {
    await updateEntry(store, getRecordingEntryReference(recording), (entry) =>
      entry.status === 'ready' ? null : { ...entry, text, ...READY_FIELDS },
    );
  } else if (store.hasKey(getRecordingKey(recording.id))) {
    await updateProfile(store, { introText: text });
  }
}

function markFailed(runtime: Runtime, recording: Recording): Promise<void> {
  if (recording.purpose === 'intro') return deleteAudio(runtime, recording.id);
  return updateEntry(runtime.store, getRecordingEntryReference(recording), (entry) =>
    entry.status === 'pending' ? { ...entry, status: 'failed' } : null,
  );
}

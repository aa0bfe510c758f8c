import { formatTimestamp, type Entry } from '@sotto/shared';

import { deleteAudio, deleteEntry } from '@/features/entries/entry-changes';
import type { Runtime } from '@/runtime';
import { getEntryKey, readEntry, saveEntry } from '@/storage/entries';
import {
  getAudioFileName,
  getRecordingEntryReference,
  readRecordings,
  saveRecording,
  type Recording,
} from '@/storage/recordings';
import { readProfile, updateProfile } from '@/storage/settings';

export interface RecordedAudio {
  recorderUri: string | null;
  durationSeconds: number | null;
  isSilent: boolean;
}

export async function beginRecording(
  { services, store }: Runtime,
  purpose: Recording['purpose'],
  recorderUri: string | null,
): Promise<Recording> {
  const recording: Recording = {
    id: services.system.createId(),
    purpose,
    createdAt: formatTimestamp(new Date()),
    lang: (await readProfile(store)).lang,
    recorderUri,
    requiredCredits: null,
  };
  await saveRecording(store, recording);
  return recording;
}

/** Keeps a stopped recording: as an entry that waits for its text, or as the next intro. */
export async function keepRecording(
  runtime: Runtime,
  recording: Recording,
  audio: RecordedAudio,
): Promise<void> {
  if (audio.recorderUri) {
    await runtime.services.audioFiles.adoptFile(audio.recorderUri, getAudioFileName(recording.id));
  }
  if (recording.purpose === 'intro') await deleteIntroRecordings(runtime, recording.id);
  else await saveEntry(runtime.store, createVoiceEntry(recording, audio));
}

export async function discardRecording(
  runtime: Runtime,
  recording: Recording,
  recorderUri: string | null,
): Promise<void> {
  if (recorderUri) await runtime.services.audioFiles.deleteRecorderFile(recorderUri);
  await deleteAudio(runtime, recording.id);
}

export async function removeIntro(runtime: Runtime): Promise<void> {
  await deleteIntroRecordings(runtime);
  await updateProfile(runtime.store, { introText: null });
}

/** Completes whatever step a kill interrupted. Runs at launch, before anything is recorded. */
export async function recoverRecordings(runtime: Runtime): Promise<void> {
  const recordings = await readRecordings(runtime.store);
  // One that cannot be recovered now holds up no other, and is tried again at the next launch.
  await Promise.allSettled(recordings.map((recording) => recoverRecording(runtime, recording)));
}

async function recoverRecording(runtime: Runtime, recording: Recording): Promise<void> {
  const { services, store } = runtime;
  const fileName = getAudioFileName(recording.id);
  const reference = getRecordingEntryReference(recording);
  const entry = await readEntry(store, reference);
  if (entry?.status === 'ready') return deleteAudio(runtime, recording.id);

  if (!entry && recording.recorderUri) {
    await services.audioFiles.adoptFile(recording.recorderUri, fileName);
  }
  // Cancel and Delete remove the file first, so a missing file means that one was under way.
  if (!(await services.audioFiles.hasFile(fileName))) {
    return entry ? deleteEntry(runtime, reference) : deleteAudio(runtime, recording.id);
  }
  if (recording.purpose === 'entry' && !store.hasKey(getEntryKey(reference))) {
    await saveEntry(store, createVoiceEntry(recording, { durationSeconds: null, isSilent: false }));
  }
}

async function deleteIntroRecordings(runtime: Runtime, keptId?: string): Promise<void> {
  for (const { id, purpose } of await readRecordings(runtime.store)) {
    if (purpose === 'intro' && id !== keptId) await deleteAudio(runtime, id);
  }
}

function createVoiceEntry(
  recording: Recording,
  { durationSeconds, isSilent }: Omit<RecordedAudio, 'recorderUri'>,
): Entry {
  return {
    ...getRecordingEntryReference(recording),
    createdAt: recording.createdAt,
    editedAt: null,
    source: 'voice',
    text: '',
    // A failed entry is not uploaded unless the user insists.
    status: isSilent ? 'failed' : 'pending',
    audioPath: getAudioFileName(recording.id),
    durationSeconds,
    lang: recording.lang,
  };
}

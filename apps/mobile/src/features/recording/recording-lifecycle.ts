import { formatTimestamp, type Entry } from '@sotto/shared';

import { deleteAudio, deleteEntry } from '@/features/entries/entry-changes';
import type { Runtime } from '@/runtime';
import { extractDayKey } from '@/storage/day-keys';
import { ENTRY_PREFIX, extractEntryId, getEntryKey, readEntry, saveEntry } from '@/storage/entries';
import {
  getAudioFileName,
  getRecordingEntryReference,
  readRecordings,
  RECORDING_PREFIX,
  saveRecording,
  type Recording,
} from '@/storage/recordings';
import type { RecordStore } from '@/storage/record-store';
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
  if (recording.purpose === 'intro') return deleteIntroRecordings(runtime, recording.id);
  const entry = createVoiceEntry(recording, audio);
  // When a save is tried again, the entry may exist already and hold its text.
  await runtime.store.insertMissing({ [getEntryKey(entry)]: entry });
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
  const { store } = runtime;
  const recordings = await readRecordings(store);
  const damagedKeys = store.listKeys(RECORDING_PREFIX).filter((key) => store.isDamaged(key));
  // One that cannot be recovered now holds up no other, and is tried again at the next launch.
  await Promise.allSettled([
    ...recordings.map((recording) => recoverRecording(runtime, recording)),
    ...damagedKeys.map((key) => rebuildRecording(store, key.slice(RECORDING_PREFIX.length))),
  ]);
}

/** Replaces a missing or damaged record from its entry. Returns null if there is no such entry. */
export async function rebuildRecording(store: RecordStore, id: string): Promise<Recording | null> {
  const entryKey = store.listKeys(ENTRY_PREFIX).find((key) => extractEntryId(key) === id);
  if (!entryKey) return null;
  const entry = await readEntry(store, { id, dayKey: extractDayKey(entryKey, ENTRY_PREFIX) });
  if (!entry) return null;

  const recording: Recording = {
    id,
    purpose: 'entry',
    createdAt: entry.createdAt,
    lang: entry.lang,
    recorderUri: null,
    requiredCredits: null,
  };
  await saveRecording(store, recording);
  return recording;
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
  // A damaged entry is replaced too. The store sets its JSON aside.
  if (recording.purpose === 'entry' && !entry) {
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

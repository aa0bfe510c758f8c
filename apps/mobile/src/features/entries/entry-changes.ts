import { formatTimestamp, getTimestampDayKey, type Entry, type LanguageCode } from '@sotto/shared';

import type { Runtime } from '@/runtime';
import { getEntryKey, updateEntry, type EntryReference } from '@/storage/entries';
import { getAudioFileName, getRecordingKey } from '@/storage/recordings';

/** The fields that an entry has once it holds text and no longer holds audio. */
export const READY_FIELDS = { status: 'ready', audioPath: null, durationSeconds: null } as const;

export function createTextEntry(id: string, text: string, lang: LanguageCode): Entry {
  const createdAt = formatTimestamp(new Date());
  const dayKey = getTimestampDayKey(createdAt);
  return { id, dayKey, createdAt, editedAt: null, source: 'text', text, lang, ...READY_FIELDS };
}

/** The file goes first: a record without a file is cleaned up at launch, but not the reverse. */
export async function deleteAudio(
  { services, store }: Runtime,
  recordingId: string,
): Promise<void> {
  await services.audioFiles.deleteFile(getAudioFileName(recordingId));
  await store.remove([getRecordingKey(recordingId)]);
}

/** Edits a ready entry, or replaces a recording with what the user typed instead. */
export async function saveEntryText(runtime: Runtime, entry: Entry, text: string): Promise<void> {
  await updateEntry(runtime.store, entry, (storedEntry) =>
    storedEntry.status === 'ready'
      ? { ...storedEntry, text, editedAt: formatTimestamp(new Date()) }
      : { ...storedEntry, text, source: 'text', ...READY_FIELDS },
  );
  if (entry.audioPath) await deleteAudio(runtime, entry.id);
}

export async function deleteEntry(
  { services, store }: Runtime,
  reference: EntryReference,
): Promise<void> {
  await services.audioFiles.deleteFile(getAudioFileName(reference.id));
  await store.remove([getEntryKey(reference), getRecordingKey(reference.id)]);
}

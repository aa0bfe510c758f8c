import {
  compareTimestamps,
  getTimestampDayKey,
  languageCodeSchema,
  timestampSchema,
} from '@sotto/shared';
import { z } from 'zod';

import type { EntryReference } from './entries';
import type { RecordStore } from './record-store';

export const RECORDING_PREFIX = 'recording:';

/**
 * Exists from the moment a recording starts until its audio file is deleted, so that a launch
 * after a kill finds every file and knows what it was for. An entry has its recording's id.
 */
const recordingSchema = z.object({
  id: z.string(),
  purpose: z.enum(['entry', 'intro']),
  createdAt: timestampSchema,
  lang: languageCodeSchema,
  /** Where the recorder wrote the file, before it moved to the audio directory. */
  recorderUri: z.string().nullable(),
  /** Set by a 402. The file is not uploaded again until the balance covers it. */
  requiredCredits: z.int().nullable(),
});
export type Recording = z.infer<typeof recordingSchema>;

export function getRecordingKey(id: string): string {
  return RECORDING_PREFIX + id;
}

export function getAudioFileName(id: string): string {
  return `${id}.m4a`;
}

/** The day comes from the start time, so a recording that crosses midnight stays in one day. */
export function getRecordingEntryReference({ id, createdAt }: Recording): EntryReference {
  return { id, dayKey: getTimestampDayKey(createdAt) };
}

export function readRecording(store: RecordStore, id: string): Promise<Recording | null> {
  return store.read(getRecordingKey(id), recordingSchema);
}

/** Oldest first. */
export async function readRecordings(store: RecordStore): Promise<Recording[]> {
  const recordings = await store.readMany(store.listKeys(RECORDING_PREFIX), recordingSchema);
  return recordings.sort((left, right) => compareTimestamps(left.createdAt, right.createdAt));
}

export function saveRecording(store: RecordStore, recording: Recording): Promise<void> {
  return store.write({ [getRecordingKey(recording.id)]: recording });
}

/** Does nothing if the recording has been deleted. */
export function setRequiredCredits(
  store: RecordStore,
  id: string,
  requiredCredits: number | null,
): Promise<void> {
  return store.update(
    getRecordingKey(id),
    recordingSchema,
    (recording) => recording && { ...recording, requiredCredits },
  );
}

import type { Timestamp } from '../calendar';
import type { DiaryRecords, Entry, Profile, ReminderSetting } from '../diary';
import { EXPORT_FORMAT_NAME, EXPORT_FORMAT_VERSION, type ExportedProfile } from './format';
import { createSlicedMapper, type ProgressListener } from './slices';

export interface ExportSource {
  records: DiaryRecords;
  profile: Profile;
  reminderSetting: ReminderSetting | null;
  exportedAt: Timestamp;
}

/** Returns the number of recordings that are not yet text, which an export leaves out. */
export function countUntranscribedRecordings(entries: Entry[]): number {
  return entries.filter((entry) => entry.status !== 'ready').length;
}

/** Returns the JSON that the user shares. It holds no credential. */
export function serializeExport(
  source: ExportSource,
  onProgress?: ProgressListener,
): Promise<string> {
  return serializeDocument(createHeader(source), source.records, onProgress);
}

/** Returns the export plus the recovery code, for the phone's own backup only. */
export function serializeBackup(source: ExportSource): Promise<string> {
  const header = { ...createHeader(source), recoveryCode: source.profile.installId };
  return serializeDocument(header, source.records);
}

function createHeader({ records, profile, reminderSetting, exportedAt }: ExportSource): object {
  const { lang, skill, goals, introText, firstUseAt } = profile;
  return {
    format: EXPORT_FORMAT_NAME,
    version: EXPORT_FORMAT_VERSION,
    exportedAt,
    untranscribedRecordingCount: countUntranscribedRecordings(records.entries),
    profile: { lang, skill, goals, introText, firstUseAt } satisfies ExportedProfile,
    reminderSetting,
  };
}

/** Writes one record a line, so that the file can be read and searched in a text editor. */
async function serializeDocument(
  header: object,
  { entries, sessions, reviews, askMessages }: DiaryRecords,
  onProgress?: ProgressListener,
): Promise<string> {
  const readyEntries = entries.filter((entry) => entry.status === 'ready');
  const recordCount = readyEntries.length + sessions.length + reviews.length + askMessages.length;
  const mapInSlices = createSlicedMapper(recordCount, onProgress);

  const linesByCollection = {
    entries: await mapInSlices(readyEntries, ({ status, audioPath, ...exportedEntry }) =>
      JSON.stringify(exportedEntry),
    ),
    sessions: await mapInSlices(sessions, (session) => serializeMarkedRecord(session, true)),
    reviews: await mapInSlices(reviews, (review) => serializeMarkedRecord(review, true)),
    askMessages: await mapInSlices(askMessages, (message) =>
      serializeMarkedRecord(message, message.role === 'coach'),
    ),
  };

  const members = [
    ...Object.entries(header).map(([key, value]) => `"${key}": ${JSON.stringify(value)}`),
    ...Object.entries(linesByCollection).map(
      ([key, lines]) => `"${key}": [\n${lines.join(',\n')}\n]`,
    ),
  ];
  return `{\n${members.join(',\n')}\n}\n`;
}

function serializeMarkedRecord(record: object, isAiGenerated: boolean): string {
  return JSON.stringify({ isAiGenerated, ...record });
}

import { z } from 'zod';

import { formatTimestamp, getTimestampDayKey, timestampSchema } from '../../calendar';
import type { Entry } from '../../diary';
import type { LanguageCode } from '../../languages/language-code';
import { ImportError } from '../import-error';
import { isStorableRecord } from '../import-limits';
import { parseJson } from '../parse-json';
import { convertToPlainText } from './plain-text';
import { formatZonedTimestamp } from './zoned-timestamp';

export interface DayOneJournal {
  entries: Entry[];
  /** Entries with no text or no valid date, and those that are too long to store. */
  skippedEntryCount: number;
}

const journalSchema = z.object({ metadata: z.unknown().optional(), entries: z.array(z.unknown()) });
const datedEntrySchema = z.object({ creationDate: z.string() });

const dayOneEntrySchema = z.object({
  // Tools that convert other diaries to this format write ids such as "1", which are not unique.
  uuid: z
    .string()
    .regex(/^[\w-]{16,48}$/)
    .nullable()
    .catch(null),
  creationDate: z.string().transform(normalizeTimestamp).pipe(timestampSchema),
  timeZone: z.string().nullable().catch(null),
  text: z.string(),
});

/** Reads one journal of Day One's JSON export. Throws an `ImportError`. */
export function parseDayOneJournal(
  jsonText: string,
  { lang = 'en' }: { lang?: LanguageCode } = {},
): DayOneJournal {
  const dayOneEntries = findDayOneEntries(parseJson(jsonText));
  if (!dayOneEntries) {
    throw new ImportError('wrongFile', 'The JSON has no entries array with a creationDate');
  }
  const entries = dayOneEntries
    .map((dayOneEntry) => convertDayOneEntry(dayOneEntry, lang))
    .filter((entry) => entry !== null);
  return { entries, skippedEntryCount: dayOneEntries.length - entries.length };
}

/** Returns the unparsed entries of `json`, or null when it is not a Day One journal. */
export function findDayOneEntries(json: unknown): unknown[] | null {
  const journal = journalSchema.safeParse(json).data;
  if (!journal) return null;

  const isDayOneJournal =
    journal.entries.length === 0
      ? journal.metadata !== undefined
      : journal.entries.some((entry) => datedEntrySchema.safeParse(entry).success);
  return isDayOneJournal ? journal.entries : null;
}

/** Returns null for an entry that has to be skipped. */
export function convertDayOneEntry(value: unknown, lang: LanguageCode): Entry | null {
  const dayOneEntry = dayOneEntrySchema.safeParse(value).data;
  if (!dayOneEntry) return null;

  const { uuid, creationDate, timeZone } = dayOneEntry;
  const text = convertToPlainText(dayOneEntry.text);
  const date = new Date(creationDate);
  const zonedTimestamp = timeZone === null ? null : formatZonedTimestamp(date, timeZone);
  const createdAt = zonedTimestamp ?? formatTimestamp(date);
  // A year before 1000 or after 9999 gives a timestamp that storage could not read back.
  if (text === '' || !timestampSchema.safeParse(createdAt).success) return null;

  const entry: Entry = {
    id: `dayone-${uuid ?? `${date.getTime()}-${hashText(dayOneEntry.text)}`}`,
    dayKey: getTimestampDayKey(createdAt),
    createdAt,
    editedAt: null,
    source: 'text',
    text,
    status: 'ready',
    audioPath: null,
    durationSeconds: null,
    lang,
  };
  return isStorableRecord(entry) ? entry : null;
}

/** Converters also write a space for the `T`, and an offset with no colon. */
function normalizeTimestamp(text: string): string {
  return text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

/** FNV-1a. It only has to tell apart entries that have the same creation date and no uuid. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

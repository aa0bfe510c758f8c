import { z } from 'zod';

import { timestampSchema, type Timestamp } from '../calendar';
import {
  askMessageSchema,
  profileSchema,
  reminderSettingSchema,
  reviewSchema,
  sessionSchema,
  type DiaryRecords,
  type ReminderSetting,
} from '../diary';
import {
  EXPORT_FORMAT_NAME,
  EXPORT_FORMAT_VERSION,
  exportedEntrySchema,
  exportedProfileSchema,
  type ExportedProfile,
} from './format';
import { ImportError } from './import-error';
import { isStorableRecord } from './import-limits';
import { countRecords } from './merge-plan';
import { parseJson } from './parse-json';
import { createSlicedMapper, type ProgressListener } from './slices';

export interface ParsedExport {
  records: DiaryRecords;
  /** Records that are damaged or too long to store. */
  skippedRecordCount: number;
  exportedAt: Timestamp;
  /** Null when it is damaged, which does not stop the diary from being restored. */
  profile: ExportedProfile | null;
  reminderSetting: ReminderSetting | null;
  /** Only the backup file has one. */
  recoveryCode: string | null;
}

const versionedExportSchema = z.object({
  format: z.literal(EXPORT_FORMAT_NAME),
  version: z.int().positive(),
});

const exportDocumentSchema = z.object({
  exportedAt: timestampSchema,
  profile: exportedProfileSchema.nullable().catch(null),
  reminderSetting: reminderSettingSchema.nullable().catch(null),
  recoveryCode: profileSchema.shape.installId.nullable().catch(null),
  entries: z.array(z.unknown()),
  sessions: z.array(z.unknown()),
  reviews: z.array(z.unknown()),
  askMessages: z.array(z.unknown()),
});

/** Reads an export or the backup file. Rejects with an `ImportError`. */
export async function parseExport(
  jsonText: string,
  onProgress?: ProgressListener,
): Promise<ParsedExport> {
  return readExportDocument(parseJson(jsonText), onProgress);
}

export function isExportDocument(json: unknown): boolean {
  return versionedExportSchema.safeParse(json).success;
}

export async function readExportDocument(
  json: unknown,
  onProgress?: ProgressListener,
): Promise<ParsedExport> {
  assertSupportedVersion(json);
  const { data: document, error } = exportDocumentSchema.safeParse(json);
  if (error) {
    const fieldNames = error.issues.map((issue) => issue.path.join('.')).join(', ');
    throw new ImportError('truncated', `The export has missing or invalid fields: ${fieldNames}`);
  }

  const recordCount = countRecords(document);
  const mapInSlices = createSlicedMapper(recordCount, onProgress);
  async function parseRecords<T extends object>(
    values: unknown[],
    schema: z.ZodType<T>,
  ): Promise<T[]> {
    const results = await mapInSlices(values, (value) => {
      const record = schema.safeParse(value).data;
      return record && isStorableRecord(record) ? record : null;
    });
    return results.filter((record) => record !== null);
  }

  const exportedEntries = await parseRecords(document.entries, exportedEntrySchema);
  const records: DiaryRecords = {
    entries: exportedEntries.map((entry) => ({ ...entry, status: 'ready', audioPath: null })),
    sessions: await parseRecords(document.sessions, sessionSchema),
    reviews: await parseRecords(document.reviews, reviewSchema),
    askMessages: await parseRecords(document.askMessages, askMessageSchema),
  };
  const { exportedAt, profile, reminderSetting, recoveryCode } = document;
  const skippedRecordCount = recordCount - countRecords(records);
  return { records, skippedRecordCount, exportedAt, profile, reminderSetting, recoveryCode };
}

function assertSupportedVersion(json: unknown): void {
  const version = versionedExportSchema.safeParse(json).data?.version;
  if (version === undefined) {
    throw new ImportError('wrongFile', `format must be "${EXPORT_FORMAT_NAME}", with a version`);
  }
  if (version > EXPORT_FORMAT_VERSION) {
    throw new ImportError(
      'newerVersion',
      `version must be at most ${EXPORT_FORMAT_VERSION}, received ${version}`,
    );
  }
}

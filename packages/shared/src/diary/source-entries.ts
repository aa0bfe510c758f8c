import { compareTimestamps, type Timestamp } from '../calendar';
import type { Entry } from './records';

/** A session, a review or an answer: text that the coach wrote from entries. */
export interface DerivedRecord {
  createdAt: Timestamp;
  entryIds: string[];
}

/**
 * Returns false when an entry that `record` drew on has since been edited or deleted. Such a
 * record can repeat the removed wording, so it must stay out of later requests.
 */
export function hasUnchangedSources(
  record: DerivedRecord,
  entriesById: ReadonlyMap<string, Entry>,
): boolean {
  return record.entryIds.every((entryId) => {
    const entry = entriesById.get(entryId);
    if (!entry) return false;
    return entry.editedAt === null || compareTimestamps(entry.editedAt, record.createdAt) < 0;
  });
}

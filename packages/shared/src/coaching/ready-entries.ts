import { compareTimestamps } from '../calendar';
import type { Entry } from '../diary';

/** Returns the entries that have text for the coach to read, oldest first. */
export function listReadyEntries(entries: readonly Entry[]): Entry[] {
  return entries
    .filter((entry) => entry.status === 'ready' && entry.text.trim() !== '')
    .sort((left, right) => compareTimestamps(left.createdAt, right.createdAt));
}

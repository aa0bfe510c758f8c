import { compareTimestamps } from '../calendar';
import type { Entry } from './records';

type OrderedEntry = Pick<Entry, 'id' | 'dayKey' | 'createdAt'>;

/** Orders by day, then by instant, then by id. */
export function compareEntries(left: OrderedEntry, right: OrderedEntry): number {
  if (left.dayKey !== right.dayKey) return left.dayKey < right.dayKey ? -1 : 1;
  return compareTimestamps(left.createdAt, right.createdAt) || (left.id < right.id ? -1 : 1);
}

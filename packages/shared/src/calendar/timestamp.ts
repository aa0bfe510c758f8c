import { formatRFC3339 } from 'date-fns/formatRFC3339';
import { z } from 'zod';

import type { DayKey } from './day-key';

/** An ISO 8601 instant that keeps its UTC offset, so that its day and clock time never move. */
export const timestampSchema = z.iso.datetime({ offset: true });
export type Timestamp = string;

export function formatTimestamp(date: Date): Timestamp {
  return formatRFC3339(date, { fractionDigits: 3 });
}

export function getTimestampDayKey(timestamp: Timestamp): DayKey {
  return timestamp.slice(0, 10);
}

/** Returns the `HH:mm` that the clock showed where `timestamp` was created. */
export function getTimestampClockTime(timestamp: Timestamp): string {
  return timestamp.slice(11, 16);
}

/** Orders by instant. String order is wrong for timestamps with different offsets. */
export function compareTimestamps(left: Timestamp, right: Timestamp): number {
  return Date.parse(left) - Date.parse(right);
}

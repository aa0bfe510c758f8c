import type { Timestamp } from '../../calendar';

const MS_PER_MINUTE = 60_000;

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat | null>();

/**
 * Returns `date` with the UTC offset that `timeZone` had then, or null for an unknown zone.
 *
 * date-fns-tz converts through the device's local time, and so is an hour off when the result
 * falls in an hour that the device's own zone skips.
 */
export function formatZonedTimestamp(date: Date, timeZone: string): Timestamp | null {
  const format = getFormat(timeZone);
  if (!format) return null;

  // Hermes on iOS only approximates `formatToParts`, so the numbers are read from the text.
  const numbers = format.format(date).match(/\d+/g)?.map(Number) ?? [];
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = numbers;
  const clockMinutes = Date.UTC(year, month - 1, day, hour % 24, minute) / MS_PER_MINUTE;
  const offsetMinutes = clockMinutes - Math.floor(date.getTime() / MS_PER_MINUTE);
  if (!(Math.abs(offsetMinutes) < 24 * 60)) return null;

  const clockDate = new Date(date.getTime() + offsetMinutes * MS_PER_MINUTE);
  return clockDate.toISOString().replace('Z', formatOffset(offsetMinutes));
}

function formatOffset(offsetMinutes: number): string {
  const hoursAndMinutes = new Date(Math.abs(offsetMinutes) * MS_PER_MINUTE)
    .toISOString()
    .slice(11, 16);
  return `${offsetMinutes < 0 ? '-' : '+'}${hoursAndMinutes}`;
}

// Creating a format takes far longer than using one.
function getFormat(timeZone: string): Intl.DateTimeFormat | null {
  if (!formatsByTimeZone.has(timeZone)) formatsByTimeZone.set(timeZone, createFormat(timeZone));
  return formatsByTimeZone.get(timeZone) ?? null;
}

function createFormat(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch {
    // For an unknown zone, Hermes on Android throws a Java exception instead of a RangeError.
    return null;
  }
}

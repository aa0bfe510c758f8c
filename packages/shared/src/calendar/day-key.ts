import { z } from 'zod';

/** A calendar date as `YYYY-MM-DD`, with no time zone. Day keys sort in date order as strings. */
export const dayKeySchema = z.iso.date();
export type DayKey = string;

/** Both ends are inclusive. */
export interface DayRange {
  startDayKey: DayKey;
  endDayKey: DayKey;
}

/** 0 is Sunday and 6 is Saturday, as in `Date.prototype.getDay`. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export const MS_PER_DAY = 24 * 60 * 60 * 1000;

/** Returns the date of `date` in the device's time zone. */
export function getDayKey(date: Date): DayKey {
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${date.getFullYear()}-${month}-${day}`;
}

export function getDayKeyYear(dayKey: DayKey): number {
  return Number(dayKey.slice(0, 4));
}

/** Returns local noon of `dayKey`, an hour that no daylight-saving change skips. */
export function parseDayKey(dayKey: DayKey): Date {
  return new Date(`${dayKey}T12:00:00`);
}

// `Date.parse` reads a date without a time as UTC, where every day has the same length.
export function shiftDayKey(dayKey: DayKey, dayCount: number): DayKey {
  return new Date(Date.parse(dayKey) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Negative when `endDayKey` is before `startDayKey`. */
export function countDaysBetween(startDayKey: DayKey, endDayKey: DayKey): number {
  return (Date.parse(endDayKey) - Date.parse(startDayKey)) / MS_PER_DAY;
}

export function listDayKeys({ startDayKey, endDayKey }: DayRange): DayKey[] {
  const dayCount = countDaysBetween(startDayKey, endDayKey) + 1;
  return Array.from({ length: dayCount }, (_, index) => shiftDayKey(startDayKey, index));
}

export function isDayInRange(dayKey: DayKey, { startDayKey, endDayKey }: DayRange): boolean {
  return dayKey >= startDayKey && dayKey <= endDayKey;
}

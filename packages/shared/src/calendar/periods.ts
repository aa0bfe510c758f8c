import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

import {
  getDayKey,
  parseDayKey,
  shiftDayKey,
  type DayKey,
  type DayRange,
  type Weekday,
} from './day-key';

export function getWeekRange(dayKey: DayKey, weekStartsOn: Weekday): DayRange {
  const startDayKey = getDayKey(startOfWeek(parseDayKey(dayKey), { weekStartsOn }));
  return { startDayKey, endDayKey: shiftDayKey(startDayKey, 6) };
}

export function getMonthRange(dayKey: DayKey): DayRange {
  const date = parseDayKey(dayKey);
  return { startDayKey: getDayKey(startOfMonth(date)), endDayKey: getDayKey(endOfMonth(date)) };
}

/** Clamps to the last day of a shorter month: 31 March less one month is 28 or 29 February. */
export function shiftDayKeyByMonths(dayKey: DayKey, monthCount: number): DayKey {
  return getDayKey(addMonths(parseDayKey(dayKey), monthCount));
}

import type { Holiday } from '../../languages/date-phrase-table';
import { getDayKeyYear, shiftDayKey, type DayKey, type DayRange, type Weekday } from '../day-key';
import { getMonthRange, shiftDayKeyByMonths } from '../periods';
import { createRange, createUnitDate, deriveDate, type DateExpression } from './date-expression';

const SATURDAY = 6;
const FIRST_MONTH_OF_SPRING = 3;
const MONTHS_PER_SEASON = 3;

/** Returns the `dayCount` days that start each `weekday`. */
export function createWeekday(weekday: Weekday, dayCount = 1): DateExpression {
  return deriveDate(createUnitDate('week', weekday), ({ startDayKey }) =>
    createRange(startDayKey, shiftDayKey(startDayKey, dayCount - 1)),
  );
}

export function createWeekend(): DateExpression {
  return createWeekday(SATURDAY, 2);
}

export function createDayOfMonth(day: number): DateExpression {
  return deriveDate(createUnitDate('month'), ({ startDayKey, endDayKey }) => {
    const dayKey = shiftDayKey(startDayKey, day - 1);
    return dayKey <= endDayKey ? createRange(dayKey) : null;
  });
}

function createYearlyDate(getRange: (year: number) => DayRange): DateExpression {
  return deriveDate(createUnitDate('year'), ({ startDayKey }) =>
    getRange(getDayKeyYear(startDayKey)),
  );
}

/** Returns the `monthCount` months that start each year with `month`, which is 1 for January. */
export function createMonth(month: number, monthCount = 1): DateExpression {
  return createYearlyDate((year) => {
    const startDayKey = `${year}-${String(month).padStart(2, '0')}-01`;
    const lastMonth = getMonthRange(shiftDayKeyByMonths(startDayKey, monthCount - 1));
    return createRange(startDayKey, lastMonth.endDayKey);
  });
}

/** Returns a meteorological season of the northern hemisphere. `seasonIndex` 0 is spring. */
export function createSeason(seasonIndex: number): DateExpression {
  return createMonth(FIRST_MONTH_OF_SPRING + seasonIndex * MONTHS_PER_SEASON, MONTHS_PER_SEASON);
}

/** Gauss's formula with its constants for 1900 to 2099. */
function getEasterSunday(year: number): DayKey {
  const fullMoonOffset = (19 * (year % 19) + 24) % 30;
  const sundayOffset = (2 * (year % 4) + 4 * (year % 7) + 6 * fullMoonOffset + 5) % 7;
  const isWeekEarlier = sundayOffset === 6 && fullMoonOffset >= 28;
  return shiftDayKey(`${year}-03-22`, fullMoonOffset + sundayOffset - (isWeekEarlier ? 7 : 0));
}

const HOLIDAY_RANGES: Record<Holiday, (year: number) => DayRange> = {
  newYear: (year) => createRange(`${year}-12-31`, `${year + 1}-01-02`),
  valentinesDay: (year) => createRange(`${year}-02-14`),
  easter: (year) => {
    const sunday = getEasterSunday(year);
    return createRange(shiftDayKey(sunday, -2), shiftDayKey(sunday, 1));
  },
  halloween: (year) => createRange(`${year}-10-31`),
  christmasEve: (year) => createRange(`${year}-12-24`),
  christmas: (year) => createRange(`${year}-12-24`, `${year}-12-26`),
  newYearsEve: (year) => createRange(`${year}-12-31`),
};

export function createHoliday(holiday: Holiday): DateExpression {
  return createYearlyDate(HOLIDAY_RANGES[holiday]);
}

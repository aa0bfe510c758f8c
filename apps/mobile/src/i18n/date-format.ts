import { shiftDayKey, type DayKey, type DayRange, type Weekday } from '@sotto/shared';

const DAY_STYLES = {
  /** Monday, 11 January */
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 11 January */
  dayMonth: { day: 'numeric', month: 'long' },
  /** 11 Jan */
  dayMonthShort: { day: 'numeric', month: 'short' },
  /** January */
  month: { month: 'long' },
  /** Jan */
  monthShort: { month: 'short' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DayStyle = keyof typeof DAY_STYLES;
type WeekdayStyle = Extract<DayStyle, 'weekday' | 'weekdayShort' | 'weekdayNarrow'>;

export interface DateFormat {
  /** With `currentDayKey`, the year is added when `dayKey` is in another year. */
  formatDay(dayKey: DayKey, style: DayStyle, currentDayKey?: DayKey): string;
  /** `4 – 10 January`, or `28 December – 3 January`. */
  formatDayRange(range: DayRange, currentDayKey?: DayKey): string;
  formatWeekdayName(weekday: Weekday, style: WeekdayStyle): string;
  /** Formats `HH:mm` for the device's 12- or 24-hour clock. */
  formatClockTime(time: string): string;
}

interface DateFormatOptions {
  languageTag: string;
  uses24HourClock: boolean;
  /** Joins two days of one month, or two dates, as the language does. */
  joinRange: (kind: 'days' | 'dates', start: string, end: string) => string;
}

const A_SUNDAY = '2023-01-01';

// Constructing a formatter crosses into native code on Hermes, and costs milliseconds.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

// Day keys and clock times have no zone. Reading and printing both as UTC keeps them as they are.
function formatUtc(
  isoDate: string,
  languageTag: string,
  options: Intl.DateTimeFormatOptions,
): string {
  const cacheKey = languageTag + JSON.stringify(options);
  const formatter =
    formatterCache.get(cacheKey) ??
    new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' });
  formatterCache.set(cacheKey, formatter);
  return formatter.format(new Date(isoDate));
}

export function getDayOfMonth(dayKey: DayKey): number {
  return Number(dayKey.slice(8));
}

export function createDateFormat(options: DateFormatOptions): DateFormat {
  const { languageTag, uses24HourClock, joinRange } = options;

  function formatDay(dayKey: DayKey, style: DayStyle, currentDayKey = dayKey): string {
    const isOtherYear = dayKey.slice(0, 4) !== currentDayKey.slice(0, 4);
    return formatUtc(dayKey, languageTag, {
      ...DAY_STYLES[style],
      ...(isOtherYear && { year: 'numeric' }),
    });
  }

  // Hermes has no Intl.DateTimeFormat.prototype.formatRange.
  function formatDayRange({ startDayKey, endDayKey }: DayRange, currentDayKey?: DayKey): string {
    const endText = formatDay(endDayKey, 'dayMonth', currentDayKey);
    if (startDayKey.slice(0, 7) !== endDayKey.slice(0, 7)) {
      return joinRange('dates', formatDay(startDayKey, 'dayMonth'), endText);
    }
    const [startDay, endDay] = [getDayOfMonth(startDayKey), getDayOfMonth(endDayKey)];
    // The lookahead skips the month of a Japanese date, which is a number too.
    const endDayPattern = new RegExp(`\\b${endDay}\\b(?!月)`);
    return endText.replace(endDayPattern, joinRange('days', String(startDay), String(endDay)));
  }

  return {
    formatDay,
    formatDayRange,
    formatWeekdayName: (weekday, style) => formatDay(shiftDayKey(A_SUNDAY, weekday), style),
    formatClockTime: (time) =>
      formatUtc(`${A_SUNDAY}T${time}:00Z`, languageTag, {
        hour: uses24HourClock ? '2-digit' : 'numeric',
        minute: '2-digit',
        hourCycle: uses24HourClock ? 'h23' : 'h12',
      }),
  };
}

/** Formats a length of audio as `m:ss`. */
export function formatMinutesAndSeconds(totalSeconds: number): string {
  const wholeSeconds = Math.floor(totalSeconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** For a date that stands alone as a title. Romance languages write months in lower case. */
export function capitalizeDate(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

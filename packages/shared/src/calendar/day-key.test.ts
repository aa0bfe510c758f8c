import { afterEach, describe, expect, test, vi } from 'vitest';

import {
  countDaysBetween,
  getDayKey,
  isDayInRange,
  listDayKeys,
  parseDayKey,
  shiftDayKey,
} from './day-key';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['Pacific/Pago_Pago', '2027-01-10'],
  ['UTC', '2027-01-11'],
  ['Pacific/Kiritimati', '2027-01-12'],
])('takes the day of an instant from the device time zone %s', (timeZone, expected) => {
  vi.stubEnv('TZ', timeZone);

  expect(getDayKey(new Date('2027-01-11T10:30:00Z'))).toBe(expected);
});

// Santiago's daylight saving skips midnight.
describe.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati', 'America/Santiago'])(
  'in %s',
  (timeZone) => {
    test('parses every day of a year to a date on that day', () => {
      vi.stubEnv('TZ', timeZone);
      const dayKeys = listDayKeys({ startDayKey: '2027-01-01', endDayKey: '2027-12-31' });

      expect(dayKeys.map((dayKey) => getDayKey(parseDayKey(dayKey)))).toEqual(dayKeys);
    });

    test('counts whole days across a daylight-saving change', () => {
      vi.stubEnv('TZ', timeZone);

      expect(countDaysBetween('2027-09-01', '2027-09-30')).toBe(29);
    });
  },
);

test('shifts back across a year boundary', () => {
  expect(shiftDayKey('2027-01-01', -1)).toBe('2026-12-31');
});

test('lists both ends of a range and a leap day', () => {
  expect(listDayKeys({ startDayKey: '2028-02-28', endDayKey: '2028-03-01' })).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
});

test('a range holds its ends and nothing beyond them', () => {
  const range = { startDayKey: '2027-01-04', endDayKey: '2027-01-10' };
  const dayKeys = ['2027-01-03', '2027-01-04', '2027-01-10', '2027-01-11'];

  expect(dayKeys.filter((dayKey) => isDayInRange(dayKey, range))).toEqual([
    '2027-01-04',
    '2027-01-10',
  ]);
});

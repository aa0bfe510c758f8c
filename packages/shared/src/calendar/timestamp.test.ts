import { afterEach, expect, test, vi } from 'vitest';

import {
  compareTimestamps,
  formatTimestamp,
  getTimestampClockTime,
  getTimestampDayKey,
} from './timestamp';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['UTC', '2027-01-10T11:30:00.000Z'],
  ['Asia/Kathmandu', '2027-01-10T17:15:00.000+05:45'],
  ['America/St_Johns', '2027-01-10T08:00:00.000-03:30'],
])('keeps the offset of %s', (timeZone, expected) => {
  vi.stubEnv('TZ', timeZone);

  expect(formatTimestamp(new Date('2027-01-10T11:30:00Z'))).toBe(expected);
});

test('00:30 in Auckland keeps its day and time in Los Angeles', () => {
  vi.stubEnv('TZ', 'Pacific/Auckland');
  const timestamp = formatTimestamp(new Date('2027-01-10T11:30:00Z'));

  vi.stubEnv('TZ', 'America/Los_Angeles');

  expect(getTimestampDayKey(timestamp)).toBe('2027-01-11');
  expect(getTimestampClockTime(timestamp)).toBe('00:30');
});

test('orders timestamps with different offsets by instant', () => {
  expect(compareTimestamps('2027-01-11T00:30:00+13:00', '2027-01-10T09:00:00-08:00')).toBeLessThan(
    0,
  );
});

import { createDateFormat, formatMinutesAndSeconds } from './date-format';

function createFormat(languageTag: string, uses24HourClock = true) {
  return createDateFormat({
    languageTag,
    uses24HourClock,
    joinRange: (_kind, start, end) => `${start} – ${end}`,
  });
}

test.each([
  ['en-GB', '4 – 10 October'],
  ['en-US', 'October 4 – 10'],
  ['ja', '10月4 – 10日'],
])('names the month once in a range within it, in %s', (languageTag, expectedText) => {
  const range = { startDayKey: '2027-10-04', endDayKey: '2027-10-10' };

  expect(createFormat(languageTag).formatDayRange(range)).toBe(expectedText);
});

test('names both months in a range across two', () => {
  const range = { startDayKey: '2026-12-28', endDayKey: '2027-01-03' };

  expect(createFormat('en-GB').formatDayRange(range)).toBe('28 December – 3 January');
});

test('adds the year to a day of another year', () => {
  expect(createFormat('en-GB').formatDay('2026-12-31', 'dayMonth', '2027-01-11')).toBe(
    '31 December 2026',
  );
});

test('shows half past midnight as 00:30 on a 24-hour clock', () => {
  expect(createFormat('en-US').formatClockTime('00:30')).toBe('00:30');
});

test('follows the 12-hour clock of the device', () => {
  expect(createFormat('en-US', false).formatClockTime('21:04')).toMatch(/^9:04\sPM$/);
});

test('rounds a duration down to whole seconds', () => {
  expect(formatMinutesAndSeconds(69.9)).toBe('1:09');
});

import { expect, test } from 'vitest';

import { getMonthRange, getWeekRange, shiftDayKeyByMonths } from './periods';

test.each([
  [1, '2026-12-28', '2027-01-03'],
  [0, '2027-01-03', '2027-01-09'],
  [6, '2027-01-02', '2027-01-08'],
] as const)(
  'with weeks from weekday %i, a Sunday is in %s to %s',
  (weekStartsOn, startDayKey, endDayKey) => {
    expect(getWeekRange('2027-01-03', weekStartsOn)).toEqual({ startDayKey, endDayKey });
  },
);

test('February of a leap year ends on the 29th', () => {
  expect(getMonthRange('2028-02-10')).toEqual({
    startDayKey: '2028-02-01',
    endDayKey: '2028-02-29',
  });
});

test('a shift by months clamps to the end of a shorter month', () => {
  expect(shiftDayKeyByMonths('2027-03-31', -1)).toBe('2027-02-28');
});

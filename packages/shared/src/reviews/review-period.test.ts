import { expect, test } from 'vitest';

import { getLastFullPeriod, getReviewContextRange } from './review-period';

test.each([
  ['2027-01-11', 1, '2027-01-04', '2027-01-10'],
  ['2027-01-10', 1, '2026-12-28', '2027-01-03'],
  ['2027-01-10', 0, '2027-01-03', '2027-01-09'],
] as const)(
  'on %s, with weeks from weekday %i, the last full week is %s to %s',
  (currentDayKey, weekStartsOn, startDayKey, endDayKey) => {
    expect(getLastFullPeriod('week', currentDayKey, weekStartsOn)).toEqual({
      kind: 'week',
      startDayKey,
      endDayKey,
    });
  },
);

test.each([
  ['2027-01-01', '2026-12-01', '2026-12-31'],
  ['2028-03-31', '2028-02-01', '2028-02-29'],
])('on %s the last full month is %s to %s', (currentDayKey, startDayKey, endDayKey) => {
  expect(getLastFullPeriod('month', currentDayKey, 1)).toEqual({
    kind: 'month',
    startDayKey,
    endDayKey,
  });
});

test('the context of a month covers the month before and its last overlapping week', () => {
  expect(
    getReviewContextRange({ kind: 'month', startDayKey: '2026-12-01', endDayKey: '2026-12-31' }),
  ).toEqual({ startDayKey: '2026-11-01', endDayKey: '2027-01-06' });
});

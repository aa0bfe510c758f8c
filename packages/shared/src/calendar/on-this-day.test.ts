import { expect, test } from 'vitest';

import { listOnThisDayKeys } from './on-this-day';

test('lists a month, six months and each whole year back to the earliest day', () => {
  expect(listOnThisDayKeys('2027-01-11', '2025-01-11')).toEqual([
    { dayKey: '2026-12-11', monthsAgo: 1 },
    { dayKey: '2026-07-11', monthsAgo: 6 },
    { dayKey: '2026-01-11', monthsAgo: 12 },
    { dayKey: '2025-01-11', monthsAgo: 24 },
  ]);
});

test.each(['2026-12-12', '2029-01-01'])(
  'lists nothing for a diary that starts on %s',
  (earliestDayKey) => {
    expect(listOnThisDayKeys('2027-01-11', earliestDayKey)).toEqual([]);
  },
);

test('looks back from 29 February to 28 February', () => {
  expect(listOnThisDayKeys('2028-02-29', '2027-01-01')).toContainEqual({
    dayKey: '2027-02-28',
    monthsAgo: 12,
  });
});

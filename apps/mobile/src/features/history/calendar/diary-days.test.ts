import { getMonthRange } from '@sotto/shared';

import { buildEntry } from '@test/builders';
import { openDiary } from '@test/open-diary';
import { getDiaryMonth, listWeeks } from './diary-days';

test.each([
  { weekStartsOn: 1, expectedColumn: 4 },
  { weekStartsOn: 0, expectedColumn: 5 },
  { weekStartsOn: 6, expectedColumn: 6 },
] as const)(
  'puts Friday the 1st in column $expectedColumn when weekStartsOn is $weekStartsOn',
  ({ weekStartsOn, expectedColumn }) => {
    const [firstWeek] = listWeeks(getMonthRange('2027-01-01'), weekStartsOn);

    expect(firstWeek?.indexOf('2027-01-01')).toBe(expectedColumn);
  },
);

test.each([
  { dayKey: '2027-02-01', expectedWeekCount: 4 },
  { dayKey: '2026-08-01', expectedWeekCount: 6 },
])('gives the month of $dayKey $expectedWeekCount rows', ({ dayKey, expectedWeekCount }) => {
  expect(listWeeks(getMonthRange(dayKey), 1)).toHaveLength(expectedWeekCount);
});

test('has a next month when an entry is dated after the current month', async () => {
  const { store } = await openDiary({
    entries: [buildEntry('2027-02-01', 'Already February in Auckland.')],
  });

  expect(getDiaryMonth(store, '2027-01-01', '2027-01-31').hasNextMonth).toBe(true);
});

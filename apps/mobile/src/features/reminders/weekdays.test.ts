import { groupWeekdays, listWeekdays } from './weekdays';

test('lists the week from the day that the device starts it on', () => {
  expect(listWeekdays(6)).toEqual([6, 0, 1, 2, 3, 4, 5]);
});

test('joins three consecutive days into a range', () => {
  expect(groupWeekdays([1, 2, 3, 5], 1)).toEqual([
    { start: 1, end: 3 },
    { start: 5, end: 5 },
  ]);
});

test('leaves two consecutive days separate', () => {
  expect(groupWeekdays([0, 6], 1)).toEqual([
    { start: 6, end: 6 },
    { start: 0, end: 0 },
  ]);
});

test('ends a range on Sunday when the week starts on Monday', () => {
  expect(groupWeekdays([0, 5, 6], 1)).toEqual([{ start: 5, end: 0 }]);
});

import { expect, test } from 'vitest';

import { countTrialDaysLeft, getTranscriptionCost } from './costs';

test.each([
  [0, 1],
  [60, 1],
  [60.1, 2],
  [600, 10],
])('charges %d seconds as %i started minutes', (durationSeconds, expected) => {
  expect(getTranscriptionCost(durationSeconds)).toBe(expected);
});

test('charges a recording just past the limit as the limit', () => {
  expect(getTranscriptionCost(601)).toBe(10);
});

test.each([
  ['counts a started day as a day', '2027-01-14T11:59:00Z', 2],
  ['has a day left in its last minute', '2027-01-15T11:59:00Z', 1],
  ['has none left at its end', '2027-01-15T12:00:00Z', 0],
  ['has none left long after', '2027-06-01T00:00:00Z', 0],
  ['never exceeds its length when the clock is behind', '2026-01-01T00:00:00Z', 14],
])('the trial %s', (_, now, expected) => {
  expect(countTrialDaysLeft(new Date('2027-01-15T12:00:00Z'), new Date(now))).toBe(expected);
});

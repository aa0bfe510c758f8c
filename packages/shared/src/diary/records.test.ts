import { expect, test } from 'vitest';

import { buildEntry } from '../../test/diary-builders';
import { MAX_NOTE_LENGTH } from './limits';
import { entrySchema } from './records';

test('accepts a transcript that is longer than a note may be', () => {
  const entry = buildEntry('2027-01-11', 'a'.repeat(MAX_NOTE_LENGTH + 1));

  expect(entrySchema.parse(entry)).toEqual(entry);
});

test.each([
  ['an id that is unsafe in a file name', { id: '../audio' }],
  ['an id that is unsafe in a storage key', { id: 'a:b' }],
  ['a day that does not exist', { dayKey: '2027-02-29' }],
  ['a timestamp without an offset', { createdAt: '2027-01-11T09:00:00' }],
])('refuses an entry with %s', (_, overrides) => {
  expect(entrySchema.safeParse(buildEntry('2027-01-11', 'Rain.', overrides)).success).toBe(false);
});

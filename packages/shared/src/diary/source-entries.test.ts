import { expect, test } from 'vitest';

import { buildEntry } from '../../test/diary-builders';
import { hasUnchangedSources } from './source-entries';

const RECORD = { createdAt: '2027-01-11T21:00:00+01:00', entryIds: ['source'] };

test.each([
  ['was never edited', null, true],
  ['was edited before the record', '2027-01-11T20:00:00+01:00', true],
  ['was edited at the same instant', '2027-01-11T20:00:00Z', false],
  ['was edited later, in a time zone further west', '2027-01-11T13:00:00-08:00', false],
])('checks a source that %s', (_, editedAt, expected) => {
  const entry = buildEntry('2027-01-11', 'Rain.', { id: 'source', editedAt });

  expect(hasUnchangedSources(RECORD, new Map([[entry.id, entry]]))).toBe(expected);
});

test('a deleted source is a change', () => {
  expect(hasUnchangedSources(RECORD, new Map())).toBe(false);
});

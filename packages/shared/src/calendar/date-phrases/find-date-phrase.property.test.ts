import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DATE_PHRASE_TABLES } from '../../languages/date-phrase-tables';
import { LANGUAGE_CODES } from '../../languages/language-code';
import { dayKeySchema, shiftDayKey } from '../day-key';
import { parseDateRange } from './find-date-phrase';

const SEED = 17;

const dayKeys = fc
  .integer({ min: 0, max: 20_000 })
  .map((count) => shiftDayKey('2000-01-01', count));

/** Random sequences of a language's own date words, numbers and separators. */
function createDateLikeTexts(lang) {
  const { exclusions: _exclusions, ...table } = DATE_PHRASE_TABLES[lang];
  const words = JSON.stringify(Object.values(table))
    .replace(/\{\w+\}|"\w+":|\\n/g, ' ')
    .match(/\p{L}+/gu);
  const parts = fc.oneof(
    { arbitrary: fc.constantFrom(...words), weight: 6 },
    { arbitrary: fc.integer({ min: 0, max: 32 }), weight: 2 },
    { arbitrary: fc.constantFrom(99, 1900, 2024, 2099, 9999, '/', '-', '.'), weight: 1 },
  );
  return fc.array(parts, { maxLength: 20, size: 'max' }).map((items) => items.join(' '));
}

function expectValidPastRange(query) {
  const range = parseDateRange(query);
  if (!range) return;
  expect(dayKeySchema.safeParse(range.startDayKey).success).toBe(true);
  expect(dayKeySchema.safeParse(range.endDayKey).success).toBe(true);
  expect(range.startDayKey <= range.endDayKey).toBe(true);
  expect(range.startDayKey <= query.referenceDayKey).toBe(true);
}

test.each(LANGUAGE_CODES)('returns null or a valid past range for date words in %s', (lang) => {
  const queries = fc.record({
    text: createDateLikeTexts(lang),
    referenceDayKey: dayKeys,
    lang: fc.constant(lang),
    weekStartsOn: fc.integer({ min: 0, max: 6 }),
  });
  fc.assert(fc.property(queries, expectValidPastRange), { seed: SEED, numRuns: 500 });
});

test('returns null or a valid past range for any Unicode text', () => {
  const queries = fc.record({
    text: fc.string({ unit: 'binary', maxLength: 500 }),
    referenceDayKey: dayKeys,
    lang: fc.constantFrom(...LANGUAGE_CODES),
  });
  fc.assert(fc.property(queries, expectValidPastRange), { seed: SEED });
});

test('reads a past day key as that day in every language', () => {
  fc.assert(
    fc.property(dayKeys, fc.constantFrom(...LANGUAGE_CODES), (dayKey, lang) => {
      expect(parseDateRange({ text: dayKey, referenceDayKey: '2060-01-01', lang })).toEqual({
        startDayKey: dayKey,
        endDayKey: dayKey,
      });
    }),
    { seed: SEED },
  );
});

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildEntry, buildSession, PROFILE } from '../../test/diary-builders';
import { coachRequestSchema, MAX_COACH_ENTRY_COUNT, MAX_COACH_TEXT_LENGTH } from '../api';
import { listDayKeys, shiftDayKey } from '../calendar';
import { LANGUAGE_CODES } from '../languages';
import { buildCoachRequest } from './coach-request';

const DAY_KEY = '2027-01-11';

function buildRequest(overrides: Partial<Parameters<typeof buildCoachRequest>[0]>) {
  return buildCoachRequest({
    profile: PROFILE,
    dayKey: DAY_KEY,
    dayEntries: [buildEntry(DAY_KEY, 'Walked by the river.')],
    earlierEntries: [],
    earlierSessions: [],
    ...overrides,
  });
}

test('sends the entries in order, with the clock times at which they were made', () => {
  const dayEntries = [
    buildEntry(DAY_KEY, 'Evening', { createdAt: `${DAY_KEY}T20:51:00+13:00` }),
    buildEntry(DAY_KEY, 'Night', { createdAt: `${DAY_KEY}T00:30:00+13:00` }),
  ];

  expect(buildRequest({ dayEntries }).entries).toEqual([
    { time: '00:30', text: 'Night' },
    { time: '20:51', text: 'Evening' },
  ]);
});

test.each(['pending', 'failed'] as const)('leaves out a %s entry', (status) => {
  const dayEntries = [buildEntry(DAY_KEY, 'Ready'), buildEntry(DAY_KEY, 'Partial', { status })];

  expect(buildRequest({ dayEntries }).entries).toEqual([{ time: '09:00', text: 'Ready' }]);
});

test('sends the current text of an edited entry of the day', () => {
  const dayEntries = [buildEntry(DAY_KEY, 'Corrected', { editedAt: `${DAY_KEY}T10:00:00Z` })];

  expect(buildRequest({ dayEntries }).entries[0]?.text).toBe('Corrected');
});

test('refuses a day with no ready entry', () => {
  expect(() => buildRequest({ dayEntries: [] })).toThrow(`received none for ${DAY_KEY}`);
});

test('sends only the focus fields of the profile', () => {
  expect(buildRequest({}).focus).toEqual({
    lang: 'en',
    skill: 'boundaries',
    goals: PROFILE.goals,
    introText: null,
  });
});

test('keeps a short entry whole beside one that exceeds the budget', () => {
  const dayEntries = [buildEntry(DAY_KEY, 'a'.repeat(90_000)), buildEntry(DAY_KEY, 'Short.')];

  const lengths = buildRequest({ dayEntries }).entries.map(({ text }) => text.length);

  expect(lengths).toEqual([MAX_COACH_TEXT_LENGTH - 6, 6]);
});

test('keeps the latest entries of a day that has too many', () => {
  const dayEntries = Array.from({ length: MAX_COACH_ENTRY_COUNT + 1 }, (_, index) =>
    buildEntry(DAY_KEY, `${index}`),
  );

  expect(buildRequest({ dayEntries }).entries[0]?.text).toBe('1');
});

test('sends the 14 latest sessions before the day, oldest first', () => {
  const dayKeys = listDayKeys({ startDayKey: '2026-12-20', endDayKey: '2027-01-13' }).reverse();
  const earlierEntries = dayKeys.map((dayKey) => buildEntry(dayKey, 'Rain.'));
  const earlierSessions = earlierEntries.map((entry) => buildSession(entry));

  const request = buildRequest({ earlierEntries, earlierSessions });

  expect(request.earlierSessions.map(({ dayKey }) => dayKey)).toEqual(
    listDayKeys({ startDayKey: '2026-12-28', endDayKey: '2027-01-10' }),
  );
});

test('leaves out the session of a deleted entry', () => {
  const earlierSessions = [buildSession(buildEntry('2027-01-10', 'Deleted.'))];

  expect(buildRequest({ earlierSessions }).earlierSessions).toEqual([]);
});

test('leaves out the session of an entry that was edited afterwards', () => {
  const entry = buildEntry('2027-01-10', 'Edited.', { editedAt: `${DAY_KEY}T08:00:00Z` });

  const request = buildRequest({ earlierEntries: [entry], earlierSessions: [buildSession(entry)] });

  expect(request.earlierSessions).toEqual([]);
});

test('sends the recurring phrases', () => {
  const earlierEntries = ['2027-01-05', '2027-01-08'].map((dayKey) =>
    buildEntry(dayKey, 'I walked by the river.'),
  );

  expect(buildRequest({ earlierEntries }).recurringPhrases).toEqual([
    { text: 'Walked by the river', dayKeys: ['2027-01-05', '2027-01-08', DAY_KEY] },
  ]);
});

test('satisfies the request schema for any diary', () => {
  const text = fc
    .tuple(fc.string({ unit: 'grapheme', minLength: 1 }), fc.constantFrom(1, 30, 1500))
    .map(([unit, count]) => `x${unit.repeat(count)}`);
  const property = fc.property(
    fc.constantFrom(...LANGUAGE_CODES),
    fc.array(text, { minLength: 1, maxLength: 8 }),
    text,
    (lang, texts, longText) => {
      const earlierEntries = texts.map((entryText, index) =>
        buildEntry(shiftDayKey(DAY_KEY, -index), entryText),
      );
      const request = buildRequest({
        profile: { ...PROFILE, lang, introText: longText },
        dayEntries: texts.map((entryText) => buildEntry(DAY_KEY, entryText)),
        earlierEntries,
        earlierSessions: earlierEntries.map((entry) =>
          buildSession(entry, { summary: longText, tryItem: longText }),
        ),
      });

      expect(coachRequestSchema.safeParse(request).error).toBeUndefined();
    },
  );
  fc.assert(property, { seed: 1, numRuns: 30 });
}, 30_000);

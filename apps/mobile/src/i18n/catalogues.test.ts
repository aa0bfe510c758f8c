import { LANGUAGE_CODES, parseDateRange, selectAskEntries } from '@sotto/shared';

import { buildEntry } from '@test/builders';
import { createDateFormat } from './date-format';
import { CATALOGUES, i18n } from './i18n';

const TRANSLATED_CODES = LANGUAGE_CODES.filter((code) => code !== 'en');
const WEDNESDAY = '2027-01-13';

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text = '') {
  return [...new Set(text.match(/{{.*?}}/g))].sort();
}

function createFormat(lang: string) {
  const t = i18n.getFixedT(lang);
  return createDateFormat({
    languageTag: lang,
    uses24HourClock: true,
    joinRange: (kind, start, end) => t(`common.range.${kind}`, { start, end }),
  });
}

describe.each(TRANSLATED_CODES)('the %s catalogue', (lang) => {
  const t = i18n.getFixedT(lang);
  const messages = flattenMessages(CATALOGUES[lang]);

  test('has the same placeholders as English', () => {
    const englishMessages = new Map(flattenMessages(CATALOGUES.en));

    const mismatchedMessages = messages.filter(
      ([key, text]) =>
        listPlaceholders(text).join() !== listPlaceholders(englishMessages.get(key)).join(),
    );

    expect(mismatchedMessages).toEqual([]);
  });

  test.each([0, 1, 2, 1_000_000])('resolves every plural for %i without English', (count) => {
    const pluralKeys = messages.flatMap(([key]) => key.match(/.*(?=_other$)/) ?? []);

    const unresolvedKeys = pluralKeys.filter(
      (key) => i18n.t(key, key, { lng: lang, count, returnDetails: true }).usedLng !== lang,
    );

    expect(pluralKeys).toContain('common.entryCount');
    expect(unresolvedKeys).toEqual([]);
  });

  test('suggests dated questions whose other words select no entry from another day', () => {
    const questions = [
      t('ask.suggestions.lastWeek'),
      t('ask.suggestions.lastMonth'),
      t('ask.suggestions.thisWeek'),
      t('ask.suggestions.today'),
      t('ask.suggestions.month', { month: createFormat(lang).formatDay(WEDNESDAY, 'monthYear') }),
    ];
    const entries = [buildEntry('2020-06-01', questions.join(' '))];

    const matchingQuestions = questions.filter(
      (question) =>
        selectAskEntries({ question, entries, lang, referenceDayKey: WEDNESDAY }).length > 0,
    );

    expect(matchingQuestions).toEqual([]);
  });
});

describe.each(LANGUAGE_CODES)('the suggested questions in %s', (lang) => {
  const t = i18n.getFixedT(lang);
  const parseQuestion = (text: string) =>
    parseDateRange({ text, lang, referenceDayKey: WEDNESDAY });

  test.each([
    ['lastWeek', '2027-01-04', '2027-01-10'],
    ['lastMonth', '2026-12-01', '2026-12-31'],
    ['thisWeek', '2027-01-11', '2027-01-17'],
    ['today', WEDNESDAY, WEDNESDAY],
  ] as const)('%s parses as %s to %s', (name, startDayKey, endDayKey) => {
    expect(parseQuestion(t(`ask.suggestions.${name}`))).toEqual({ startDayKey, endDayKey });
  });

  test('month parses as the month that it names, for all twelve', () => {
    const startDayKeys = Array.from(
      { length: 12 },
      (_, index) => `2025-${String(index + 1).padStart(2, '0')}-01`,
    );

    const ranges = startDayKeys.map((dayKey) => {
      const month = createFormat(lang).formatDay(dayKey, 'monthYear');
      return parseQuestion(t('ask.suggestions.month', { month }));
    });

    expect(ranges.map((range) => range?.startDayKey)).toEqual(startDayKeys);
  });
});

test.each([
  ['fr', 0, '0 crédit'],
  ['es', 0, '0 créditos'],
  ['it', 1_000_000, '1000000 crediti'],
  ['ja', 1, '1クレジット'],
])('inflects a count in %s: %i', (lng, count, expectedText) => {
  expect(i18n.t('common.creditCount', { lng, count })).toBe(expectedText);
});

test.each([
  ['es', '4–10 de octubre'],
  ['fr', '4–10 octobre'],
  ['de', '4.–10. Oktober'],
  ['pt', '4 a 10 de outubro'],
  ['it', '4–10 ottobre'],
  ['ja', '10月4日～10日'],
])('writes a range of days in %s as %s', (lang, expectedText) => {
  const range = { startDayKey: '2027-10-04', endDayKey: '2027-10-10' };

  expect(createFormat(lang).formatDayRange(range)).toBe(expectedText);
});

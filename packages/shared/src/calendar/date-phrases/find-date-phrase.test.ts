import { describe, expect, test } from 'vitest';

import { findDatePhrase, parseDateRange } from './find-date-phrase';

const WEDNESDAY = '2026-06-17';

/** Returns "start end", one day key for a single day, or null. */
function parse(text, options = {}) {
  const range = parseDateRange({ text, referenceDayKey: WEDNESDAY, lang: 'en', ...options });
  return range && [...new Set([range.startDayKey, range.endDayKey])].join(' ');
}

describe('kinds of phrase', () => {
  test.each([
    ['the day before yesterday', '2026-06-15'],
    ['on Friday', '2026-06-12'],
    ['on Wednesday', '2026-06-10'],
    ['Tuesday last week', '2026-06-09'],
    ['this week', '2026-06-15 2026-06-21'],
    ['the week before last', '2026-06-01 2026-06-07'],
    ['forty-two days ago', '2026-05-06'],
    ['a year ago', '2025-06-14 2025-06-20'],
    ['a few weeks ago', '2026-05-13 2026-06-03'],
    ['in the past month', '2026-05-17 2026-06-17'],
    ['in June', '2026-06-01 2026-06-30'],
    ['last June', '2025-06-01 2025-06-30'],
    ['in September', '2025-09-01 2025-09-30'],
    ['in March last year', '2025-03-01 2025-03-31'],
    ['in 2024', '2024-01-01 2024-12-31'],
    ['in the 90s', '1990-01-01 1999-12-31'],
    ['last winter', '2025-12-01 2026-02-28'],
    ['the summer two years ago', '2024-06-01 2024-08-31'],
    ['early May', '2026-05-01 2026-05-15'],
    ['mid-2024', '2024-04-01 2024-09-30'],
    ['the end of last year', '2025-07-01 2025-12-31'],
    ['on the 20th', '2026-05-20'],
    ['the 3rd of last month', '2026-05-03'],
    ['May twenty-first', '2026-05-21'],
    ['29 February', '2024-02-29'],
    ['Friday the 13th', '2026-03-13'],
    ['Monday, 3 May', '2026-05-03'],
    ['2025-11-02', '2025-11-02'],
    ['the second Sunday of May', '2026-05-10'],
    ['the first week of May', '2026-05-01 2026-05-10'],
    ['the last weekend in April', '2026-04-25 2026-04-26'],
    ['the week of 4 March', '2026-03-02 2026-03-08'],
    ['at Easter', '2026-04-03 2026-04-06'],
    ['Easter 2024', '2024-03-29 2024-04-01'],
    ['New Year 2024', '2023-12-31 2024-01-02'],
    ['the week before Christmas', '2025-12-17 2025-12-23'],
    ['two days after 1 May', '2026-05-03'],
    ['after March', '2026-04-01 2026-05-01'],
    ["before Monday's meeting", '2026-06-08 2026-06-15'],
    ['two weeks starting 4 May', '2026-05-04 2026-05-17'],
    ['from November to February', '2025-11-01 2026-02-28'],
    ['between 3 and 9 May 2020', '2020-05-03 2020-05-09'],
    ['from 28 December 2020 to 2 January', '2020-12-28 2021-01-02'],
    ['this week and last week', '2026-06-08 2026-06-21'],
    ['in the first 3 days of May', '2026-05-01 2026-05-03'],
    ['in the last two weeks of May', '2026-05-18 2026-05-31'],
    ['half a year ago', '2025-12-14 2025-12-20'],
    ['since April', '2026-04-01 2026-06-17'],
  ])('reads "%s" as %s', (phrase, expected) => {
    expect(parse(`What happened ${phrase}?`)).toBe(expected);
  });
});

describe.each([
  ['2026-06-16', 'yesterday', 'ayer', 'hier', 'gestern', 'ontem', 'ieri', '昨日'],
  [
    '2026-06-13',
    'last Saturday',
    'el sábado pasado',
    'samedi dernier',
    'letzten Samstag',
    'no sábado passado',
    'sabato scorso',
    'この前の土曜日',
  ],
  [
    '2026-06-13 2026-06-14',
    'last weekend',
    'el fin de semana pasado',
    'le week-end dernier',
    'letztes Wochenende',
    'no fim de semana passado',
    'lo scorso fine settimana',
    '先週末',
  ],
  [
    '2026-06-08 2026-06-14',
    'last week',
    'la semana pasada',
    'la semaine dernière',
    'letzte Woche',
    'na semana passada',
    'la settimana scorsa',
    '先週',
  ],
  [
    '2026-05-01 2026-05-31',
    'last month',
    'el mes pasado',
    'le mois dernier',
    'letzten Monat',
    'no mês passado',
    'il mese scorso',
    '先月',
  ],
  [
    '2025-01-01 2025-12-31',
    'last year',
    'el año pasado',
    "l'année dernière",
    'letztes Jahr',
    'no ano passado',
    "l'anno scorso",
    '去年',
  ],
  [
    '2026-06-14',
    'three days ago',
    'hace tres días',
    'il y a trois jours',
    'vor drei Tagen',
    'há três dias',
    'tre giorni fa',
    '三日前',
  ],
  [
    '2026-06-07 2026-06-17',
    'the last 10 days',
    'los últimos 10 días',
    'les 10 derniers jours',
    'in den letzten 10 Tagen',
    'nos últimos 10 dias',
    'negli ultimi 10 giorni',
    '過去10日間',
  ],
  [
    '2026-03-01 2026-03-31',
    'in March',
    'en marzo',
    'en mars',
    'im März',
    'em março',
    'a marzo',
    '3月',
  ],
  [
    '2024-03-05',
    'March 5th, 2024',
    'el 5 de marzo de 2024',
    'le 5 mars 2024',
    'am 5. März 2024',
    'em 5 de março de 2024',
    'il 5 marzo 2024',
    '2024年3月5日',
  ],
  [
    '2025-06-01 2025-08-31',
    'last summer',
    'el verano pasado',
    "l'été dernier",
    'letzten Sommer',
    'no verão passado',
    "l'estate scorsa",
    '去年の夏',
  ],
  [
    '2026-04-16 2026-04-30',
    'late April',
    'a finales de abril',
    'fin avril',
    'Ende April',
    'no fim de abril',
    'a fine aprile',
    '4月下旬',
  ],
  [
    '2026-01-29 2026-02-28',
    'before March',
    'antes de marzo',
    'avant mars',
    'vor März',
    'antes de março',
    'prima di marzo',
    '3月より前',
  ],
  [
    '2026-05-03 2026-05-09',
    'from 3 to 9 May',
    'del 3 al 9 de mayo',
    'du 3 au 9 mai',
    'vom 3. bis 9. Mai',
    'de 3 a 9 de maio',
    'dal 3 al 9 maggio',
    '5月3日から9日まで',
  ],
  [
    '2025-12-24 2026-06-17',
    'since Christmas',
    'desde Navidad',
    'depuis Noël',
    'seit Weihnachten',
    'desde o Natal',
    'da Natale',
    'クリスマス以来',
  ],
])('the range %s', (expected, en, es, fr, de, pt, it, ja) => {
  test.each(Object.entries({ en, es, fr, de, pt, it, ja }))(
    'is named in %s by "%s"',
    (lang, text) => {
      expect(parse(text, { lang })).toBe(expected);
    },
  );
});

test.each([
  ['en', 'Who may have joined the march in the sun?'],
  ['en', 'What is on the 4th shelf?'],
  ['es', '¿Qué vio Julio en el mar?'],
  ['fr', 'Qui a été malade à la mer ?'],
  ['de', 'Was wollte Jan von mir?'],
  ['pt', 'Foi a segunda vez que vi o Marco?'],
  ['it', 'Perché ero giù dopo il secondo set?'],
  ['ja', '一日中何をしていた？'],
])('finds no date in an undated %s question: %s', (lang, text) => {
  expect(parse(text, { lang })).toBeNull();
});

test.each(['in June 2031', 'next Friday', '9999 years ago'])(
  'finds no past date in "%s"',
  (text) => {
    expect(parse(text)).toBeNull();
  },
);

test('reads an ambiguous word as a date when it is the whole text', () => {
  expect(parse('May?')).toBe('2026-05-01 2026-05-31');
});

test.each([
  ['en', '2026-04-05'],
  ['fr', '2026-05-04'],
])('reads 4/5 in the order usual in %s', (lang, expected) => {
  expect(parse('4/5', { lang })).toBe(expected);
});

test('reads a hyphenated Portuguese weekday', () => {
  expect(parse('na sexta-feira passada', { lang: 'pt' })).toBe('2026-06-12');
});

test('reads a year of a Japanese era', () => {
  expect(parse('令和6年の夏', { lang: 'ja' })).toBe('2024-06-01 2024-08-31');
});

test('starts the week on the day given', () => {
  expect(parse('last week', { weekStartsOn: 0 })).toBe('2026-06-07 2026-06-13');
});

test('does not count the weekend under way as last weekend', () => {
  expect(parse('last weekend', { referenceDayKey: '2026-06-14' })).toBe('2026-06-06 2026-06-07');
});

test('removes the phrase from the text', () => {
  const text = 'Did I see José last Friday or not?';

  const phrase = findDatePhrase({ text, referenceDayKey: WEDNESDAY, lang: 'en' });

  expect(phrase.textWithoutPhrase).toBe('did i see jose or not?');
});

test.each([
  ['last week', true],
  ['last month', true],
  ['last year', false],
  ['early last month', false],
])('sets isPreviousPeriod for "%s" to %s', (text, expected) => {
  const phrase = findDatePhrase({ text, referenceDayKey: WEDNESDAY, lang: 'en' });

  expect(phrase.isPreviousPeriod).toBe(expected);
});

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { askRequestSchema } from '../api';
import { listDayKeys, shiftDayKey } from '../calendar';
import { LANGUAGE_CODES } from '../languages';
import { selectAskEntries } from './select-entries';
import { selectRecentEntries } from './select-recent-entries';

const TODAY = '2027-03-24';

function buildEntry(id, daysAgo, text, { today = TODAY, time = '12:00' } = {}) {
  const dayKey = shiftDayKey(today, -daysAgo);
  return { id, dayKey, createdAt: `${dayKey}T${time}:00Z`, text };
}

/** One entry a day, ending `firstDaysAgo` days before today. */
function buildDailyEntries(count, text, { firstDaysAgo = 0, today = TODAY } = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildEntry(`daily-${firstDaysAgo + index}`, firstDaysAgo + index, text, { today }),
  );
}

function selectIds(question, entries, options = {}) {
  return selectAskEntries({
    question,
    entries,
    referenceDayKey: TODAY,
    lang: 'en',
    ...options,
  }).map((entry) => entry.id);
}

describe('keywords', () => {
  test('ranks an entry with a rare keyword above those with a common one', () => {
    const entries = [
      buildEntry('rare', 50, 'Saw a heron.'),
      ...buildDailyEntries(5, 'Saw the river.'),
    ];
    expect(selectIds('The heron by the river?', entries)[0]).toBe('rare');
  });

  test('ranks two different keywords above a repeated one', () => {
    const entries = [
      buildEntry('both', 3, 'Piano lesson.'),
      buildEntry('repeats', 1, 'Piano, piano, piano, piano.'),
      buildEntry('other', 2, 'A lesson.'),
    ];
    expect(selectIds('piano lesson', entries)[0]).toBe('both');
  });

  test('ranks a subject above a generic word', () => {
    const entries = [buildEntry('subject', 2, 'The dentist.'), buildEntry('generic', 1, 'I went.')];
    expect(selectIds('When did I go to the dentist?', entries)).toEqual(['subject', 'generic']);
  });

  test('keeps the newest entries when too many match equally', () => {
    const entries = buildDailyEntries(40, 'Yoga.');
    expect(selectIds('yoga', entries)).toEqual(entries.slice(0, 30).map((entry) => entry.id));
  });

  test('finds nothing when only a generic word of the question occurs', () => {
    expect(selectIds('When did I go skiing?', [buildEntry('a', 1, 'I went to work.')])).toEqual([]);
  });

  test('matches generic words when the question has no others', () => {
    expect(selectIds('Where did I go?', [buildEntry('a', 1, 'I went to work.')])).toEqual(['a']);
  });

  test("counts a session's topics as words of its day", () => {
    const entries = [buildEntry('lisbon', 100, 'Lisbon'), buildEntry('other', 1, 'Laundry')];
    const topicsByDayKey = new Map([[entries[0].dayKey, ['travel']]]);
    expect(selectIds('Where have I travelled?', entries, { topicsByDayKey })).toEqual(['lisbon']);
  });

  test('adds the entries next to a match, on the same day only', () => {
    const entries = [
      buildEntry('next-day', 4, 'Laundry.'),
      buildEntry('sequel', 5, 'They offered me the job!', { time: '18:00' }),
      buildEntry('match', 5, 'Off to the interview.', { time: '09:00' }),
    ];
    expect(selectIds('How was the interview?', entries)).toEqual(['match', 'sequel']);
  });
});

// Two of these tests run 366 selections each.
describe('dates', { timeout: 60_000 }, () => {
  test('selects the entries of a named day that share no word with the question', () => {
    const entries = [buildEntry('yesterday', 1, 'Risotto.'), buildEntry('earlier', 2, 'Soup.')];
    expect(selectIds('What did I eat yesterday?', entries)).toEqual(['yesterday']);
  });

  test('keeps the named day when many other days match the keywords', () => {
    const entries = [
      buildEntry('yesterday', 1, 'Risotto.'),
      ...buildDailyEntries(100, 'I ate soup.', { firstDaysAgo: 2 }),
    ];
    expect(selectIds('What did I eat yesterday?', entries)[0]).toBe('yesterday');
  });

  test('keeps a match from outside a range that could fill the request', () => {
    const entries = [
      buildEntry('later', 1, 'Remembered the wedding.'),
      ...buildDailyEntries(300, 'Work.', { firstDaysAgo: 90 }),
    ];
    expect(selectIds('How was the wedding last year?', entries)).toContain('later');
  });

  test('samples every month for a question that is only a date', () => {
    const entries = buildDailyEntries(500, 'An ordinary day.');
    const selected = selectAskEntries({
      question: 'How was last year?',
      entries,
      referenceDayKey: TODAY,
      lang: 'en',
    });
    const months = new Set(selected.map((entry) => entry.dayKey.slice(0, 7)));
    expect([...months].map((month) => month.slice(0, 4))).toEqual(Array(12).fill('2026'));
  });

  test('prefers an unusual entry to routine ones when it samples', () => {
    const entries = [
      ...buildDailyEntries(170, 'Work, then dinner.', { firstDaysAgo: 90 }),
      buildEntry('unusual', 151, 'Lisbon', { time: '08:00' }),
    ];
    expect(selectIds('How was last year?', entries)).toContain('unusual');
  });

  test('keeps "Lisbon" when it is the oldest of 31 entries in the range', () => {
    const entries = [
      buildEntry('lisbon', 31, 'Lisbon'),
      ...buildDailyEntries(30, 'Work, then dinner.'),
    ];
    expect(selectIds('Where did I travel last month?', entries)).toContain('lisbon');
  });

  test.each([
    ['three months ago', 102],
    ['two years ago', 850],
  ])('"%s" reaches an entry outside the week around that day', (phrase, daysAgo) => {
    const entries = [buildEntry('near', daysAgo, 'Fine.'), buildEntry('recent', 1, 'Fine.')];
    expect(selectIds(`How was I ${phrase}?`, entries)).toEqual(['near']);
  });

  test('"a year ago" keeps the week around that day when the months around it match', () => {
    const entries = [
      buildEntry('anniversary', 365, 'Risotto.'),
      ...buildDailyEntries(100, 'I ate soup.', { firstDaysAgo: 200 }),
    ];
    expect(selectIds('What did I eat a year ago?', entries)).toContain('anniversary');
  });

  test('"three days ago" is exact', () => {
    expect(selectIds('How was I three days ago?', [buildEntry('a', 4, 'Fine.')])).toEqual([]);
  });

  test('"last week" also reaches the days since that week ended', () => {
    expect(selectIds('How was last week?', [buildEntry('today', 0, 'Fine.')])).toEqual(['today']);
  });

  test('"last week" begins on the given first day of the week', () => {
    const entries = [buildEntry('sunday', 10, 'Fine.')];
    const selections = [0, 1].map((weekStartsOn) =>
      selectIds('How was last week?', entries, { weekStartsOn }),
    );
    expect(selections).toEqual([['sunday'], []]);
  });

  test.each([
    ['older than it', 11],
    ['around it', 0],
  ])(
    'finds "Lisbon" for "last month" on every day of a year, among 30 entries %s',
    (_, firstDaysAgo) => {
      const failedDayKeys = listDayKeys({
        startDayKey: '2028-01-01',
        endDayKey: '2028-12-31',
      }).filter((today) => {
        const entries = [
          buildEntry('lisbon', 10, 'Lisbon', { today }),
          ...buildDailyEntries(30, 'Worked late, cooked and read in bed. '.repeat(15), {
            firstDaysAgo,
            today,
          }),
        ];
        return !selectIds('Where did I travel last month?', entries, {
          referenceDayKey: today,
        }).includes('lisbon');
      });
      expect(failedDayKeys).toEqual([]);
    },
  );
});

describe('follow-up questions', () => {
  const entries = [
    buildEntry('cited', 9, 'Dinner in Lisbon with Ana.'),
    buildEntry('other', 1, 'Awful weather.'),
  ];
  const priorityEntryIds = ['cited'];

  test.each([
    ['en', 'Why?'],
    ['en', 'Tell me more'],
    ['en', 'And who was there?'],
    ['en', 'Was it expensive?'],
    ['en', 'And the hotel?'],
    ['es', '¿Y el hotel?'],
    ['fr', 'Ça a coûté cher ?'],
    ['de', 'Wer war dabei?'],
    ['pt', 'Quem estava lá?'],
    ['it', 'E poi?'],
    ['ja', 'その店は高かった？'],
  ])('%s: "%s" carries the cited entries', (lang, question) => {
    expect(selectIds(question, entries, { lang, priorityEntryIds })).toEqual(['cited']);
  });

  test('a question with matches of its own carries the cited entries too', () => {
    expect(selectIds('How was the weather?', entries, { priorityEntryIds })).toEqual([
      'cited',
      'other',
    ]);
  });

  test('a long cited entry contributes the passage that the previous question matched', () => {
    const text = `${'Read in bed. '.repeat(1500)}Ana came to Lisbon.`;
    const [selected] = selectAskEntries({
      question: 'Why?',
      entries: [buildEntry('cited', 9, text)],
      referenceDayKey: TODAY,
      lang: 'en',
      priorityEntryIds,
      previousQuestion: 'Who was in Lisbon?',
    });
    expect(selected.text).toContain('Ana came to Lisbon.');
  });

  test('cited entries do not cut off the end of a sampled range', () => {
    const diary = buildDailyEntries(500, 'An ordinary day.');
    const options = { priorityEntryIds: diary.slice(0, 10).map((entry) => entry.id) };
    const lastDayOfYearId = diary.find((entry) => entry.dayKey === '2026-12-31').id;
    expect(selectIds('How was last year?', diary, options)).toContain(lastDayOfYearId);
  });

  test('cited entries leave room for the matches of a new question', () => {
    const cited = buildDailyEntries(30, 'Yoga.', { firstDaysAgo: 2 });
    const options = { priorityEntryIds: cited.map((entry) => entry.id) };
    expect(selectIds('How was the weather?', [...cited, ...entries], options)).toContain('other');
  });

  test.each(['When did I renew my passport?', 'How was last year?'])(
    'the unrelated "%s" finds nothing',
    (question) => {
      expect(selectIds(question, entries, { priorityEntryIds })).toEqual([]);
    },
  );
});

describe('any diary', () => {
  const textArbitrary = fc
    .tuple(
      fc.array(
        fc.oneof(
          fc.constantFrom('lisbon ', '京都', '. ', '\n', '.*(', 'yesterday '),
          fc.string({ unit: 'grapheme' }),
        ),
      ),
      fc.integer({ min: 1, max: 40 }),
    )
    .map(([parts, count]) => parts.join('').repeat(count));
  const entriesArbitrary = fc
    .array(fc.tuple(fc.nat(5), textArbitrary), { maxLength: 50, size: 'max' })
    .map((items) =>
      items.map(([daysAgo, text], index) => buildEntry(`id-${index}`, daysAgo, text)),
    );
  const optionsArbitrary = fc.record({
    question: textArbitrary.map((text) => `lisbon ${[...text].slice(0, 100).join('')}`),
    entries: entriesArbitrary,
    lang: fc.constantFrom(...LANGUAGE_CODES),
    referenceDayKey: fc.constant(TODAY),
  });

  test('gives a selection that the request schema accepts', () => {
    fc.assert(
      fc.property(optionsArbitrary, (options) => {
        const selected = selectAskEntries(options);
        fc.pre(selected.length > 0);
        askRequestSchema.shape.entries.parse(selected);
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  test('gives the same selection in any order', () => {
    fc.assert(
      fc.property(optionsArbitrary, (options) => {
        const entries = [...options.entries].reverse();
        expect(selectAskEntries({ ...options, entries })).toEqual(selectAskEntries(options));
      }),
      { seed: 2, numRuns: 20 },
    );
  });
});

describe('selectRecentEntries', () => {
  test('returns the latest 30 entries, newest first', () => {
    const entries = buildDailyEntries(40, 'Fine.');
    expect(selectRecentEntries(entries).map((entry) => entry.id)).toEqual(
      entries.slice(0, 30).map((entry) => entry.id),
    );
  });

  test('leaves out a recording that has no text yet', () => {
    expect(selectRecentEntries([buildEntry('pending', 0, '')])).toEqual([]);
  });
});

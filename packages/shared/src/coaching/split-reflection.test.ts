import fc from 'fast-check';
import { expect, test } from 'vitest';

import { splitReflection } from './split-reflection';

function listHighlights(reflection: string, quotes: string[]) {
  return splitReflection(reflection, quotes)
    .flat()
    .filter((segment) => segment.isQuote)
    .map((segment) => segment.text);
}

test('splits into paragraphs of plain and quoted segments', () => {
  expect(splitReflection('You said “yes”.\r\n \r\nWhy?\n', ['yes'])).toEqual([
    [
      { text: 'You said ', isQuote: false },
      { text: '“yes”', isQuote: true },
      { text: '.', isQuote: false },
    ],
    [{ text: 'Why?', isQuote: false }],
  ]);
});

test.each([
  '“so tired”',
  '"so tired"',
  '‘so tired’',
  '«so tired»',
  '«\u202fso tired\u202f»',
  '„so tired“',
  '»so tired«',
  '「so tired」',
  '『so tired』',
  '“so tired.”',
])('includes the quotation marks of %s', (marked) => {
  expect(listHighlights(`You were ${marked} today`, ['so tired'])).toEqual([marked]);
});

test('highlights a quote that has no quotation marks', () => {
  expect(listHighlights('You were so tired.', ['so tired'])).toEqual(['so tired']);
});

test('does not take the marks of the neighbouring quotations', () => {
  expect(listHighlights('"hot" and "cold"', ['and'])).toEqual(['and']);
});

test('leaves the same words plain outside the quotation marks', () => {
  expect(listHighlights('You said “no”.\n\nThere was no harm.', ['no'])).toEqual(['“no”']);
});

test.each([
  ['rest', 'An interesting restaurant.'],
  ['can', 'You can’t.'],
  ['caf', 'The café.'],
  ['cafe', 'The cafe\u0301.'],
  ['京都', '東京都に行った。'],
  ['👩', 'A 👩‍💻 day.'],
])('does not highlight %s inside a longer word or emoji', (quote, reflection) => {
  expect(listHighlights(reflection, [quote])).toEqual([]);
});

test('highlights a Japanese quote between particles', () => {
  expect(listHighlights('今日は京都で散歩した。', ['京都'])).toEqual(['京都']);
});

test('merges overlapping quotes', () => {
  expect(listHighlights('I said yes again today', ['yes again', 'I said yes'])).toEqual([
    'I said yes again',
  ]);
});

test('ignores blank quotes', () => {
  expect(listHighlights('A “” and “ ” day.', ['', ' '])).toEqual([]);
});

test('treats regular expression characters as text', () => {
  expect(listHighlights('It cost “$5 (or more?)”.', ['$5 (or more?)', '.*'])).toEqual([
    '“$5 (or more?)”',
  ]);
});

test('returns segments that join back to the text, in whole characters', () => {
  const unit = fc.constantFrom(
    'a',
    'no',
    ' ',
    '“',
    '”',
    '«',
    '»',
    '"',
    '.',
    '(',
    '\\',
    '😀',
    'é',
    '\u0301',
    'שלום',
    '京',
  );
  const paragraph = fc.string({ unit, maxLength: 30 }).map((text) => `x${text}x`);
  const quotes = fc.array(fc.string({ unit, maxLength: 3 }));
  const property = fc.property(fc.array(paragraph), quotes, (paragraphs, quoteList) => {
    const segments = splitReflection(paragraphs.join('\n\n'), quoteList);

    expect(segments.map((parts) => parts.map(({ text }) => text).join(''))).toEqual(paragraphs);
    expect(segments.flat().every(({ text }) => text !== '' && text.isWellFormed())).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

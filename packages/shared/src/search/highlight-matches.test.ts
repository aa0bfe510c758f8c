import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { highlightMatches } from './highlight-matches';
import { buildSearchSnippet } from './search-snippet';

const LONE_SURROGATE = /\p{Surrogate}/u;

const textArbitrary = fc
  .array(
    fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom(' ', 'é', 'e\u0301', 'ß', 'ｶﾞ', '㍿', '👩‍👩‍👧', 'שלום', '[.*'),
    ),
    { size: 'medium' },
  )
  .map((parts) => parts.join(''));

function formatSegments(segments) {
  return segments.map(({ text, isMatch }) => (isMatch ? `<${text}>` : text)).join('');
}

describe('highlightMatches', () => {
  test.each([
    ['cafe', 'Café, CAFE', '<Café>, <CAFE>'],
    ['cafe', 'Cafe\u0301 noir', '<Cafe\u0301> noir'],
    ['京都', '今日は京都で散歩した', '今日は<京都>で散歩した'],
    ['ガイド', 'ｶﾞｲﾄﾞと歩く', '<ｶﾞｲﾄﾞ>と歩く'],
    ['weg', 'Straße weg', 'Straße <weg>'],
    ['lisbon ana', 'Ana in Lisbon', '<Ana> in <Lisbon>'],
    ['abc bcd', 'abcde', '<abcd>e'],
    ['👩', 'Us 👩‍👩‍👧', 'Us <👩‍👩‍👧>'],
    ['$1.', 'Cost $1. Not $12', 'Cost <$1.> Not $12'],
  ])('marks "%s" in "%s"', (query, text, expected) => {
    expect(formatSegments(highlightMatches(text, query))).toBe(expected);
  });

  test('returns well-formed segments that join to give the text', () => {
    fc.assert(
      fc.property(textArbitrary, fc.nat(), (text, start) => {
        const query = text.slice(start % (text.length + 1)).slice(0, 3);
        const texts = highlightMatches(text, query).map((segment) => segment.text);
        expect(texts.join('')).toBe(text);
        expect(texts.filter((part) => LONE_SURROGATE.test(part))).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});

describe('buildSearchSnippet', () => {
  test('shows a short entry whole, on one line', () => {
    expect(formatSegments(buildSearchSnippet('Home.\n\nThen the café.', 'cafe'))).toBe(
      'Home. Then the <café>.',
    );
  });

  test('cuts a long entry between words, around the first match', () => {
    const text = `${'before '.repeat(100)}Lisbon ${'after '.repeat(100)}`;
    expect(formatSegments(buildSearchSnippet(text, 'lisbon'))).toMatch(
      /^…(before ){1,5}<Lisbon>( after)+…$/,
    );
  });

  test('cuts 5,000 characters with no spaces around the match', () => {
    const text = `${'あ'.repeat(4000)}京都${'い'.repeat(998)}`;
    expect(formatSegments(buildSearchSnippet(text, '京都'))).toMatch(/^…あ{1,40}<京都>い{1,160}…$/);
  });

  test('shows the match in well-formed text, whatever surrounds it', () => {
    fc.assert(
      fc.property(textArbitrary, textArbitrary, (before, after) => {
        const snippet = formatSegments(buildSearchSnippet(`${before} Zürich ${after}`, 'zurich'));
        expect(snippet).toContain('<Zürich>');
        expect(snippet).not.toMatch(LONE_SURROGATE);
      }),
      { seed: 2 },
    );
  });
});

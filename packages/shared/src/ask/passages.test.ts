import fc from 'fast-check';
import { expect, test } from 'vitest';

import { sumTextLengths } from '../api';
import { extractKeywords } from './keywords';
import { fitTextBudget } from './passages';

const FILLER = 'Watered the plants and read in bed. ';
const LONE_SURROGATE = /\p{Surrogate}/u;

function fitTexts(texts, question) {
  const entries = texts.map((text, index) => ({ id: `id-${index}`, dayKey: '2027-01-01', text }));
  return fitTextBudget(entries, extractKeywords(question, 'en'));
}

/** Among 30 long entries, each has the smallest share of the budget. */
function shortenToSmallestShare(text, question) {
  return fitTexts([text, ...Array(29).fill('x'.repeat(400))], question)[0].text;
}

test('keeps long entries whole when they fit together', () => {
  const text = FILLER.repeat(200);
  expect(fitTexts([text, 'Short.'], 'plants')[0].text).toBe(text);
});

test('keeps short entries whole beside one that is longer than the budget', () => {
  const fitted = fitTexts([FILLER.repeat(1000), 'Short.'], 'plants');
  expect(fitted[1].text).toBe('Short.');
});

test('keeps a match from deep in a transcript with the sentences around it', () => {
  const passage = 'Ana came by. We painted the hall. Mustard yellow, in the end.';
  const text = `${FILLER.repeat(150)}${passage} ${FILLER.repeat(50)}`;
  expect(shortenToSmallestShare(text, 'What did I paint?')).toContain(passage);
});

test('marks the omission between two passages', () => {
  const text = `A heron. ${FILLER.repeat(100)}A kingfisher.`;
  expect(shortenToSmallestShare(text, 'heron kingfisher')).toMatch(
    /^A heron\..* … .*A kingfisher\.$/,
  );
});

test('keeps the beginning when nothing matches', () => {
  expect(shortenToSmallestShare(`First. ${FILLER.repeat(100)}`, 'heron')).toMatch(
    /^First\. Watered/,
  );
});

test('finds a word in a transcript with no punctuation', () => {
  const text = `${'and so on '.repeat(400)}a heron landed ${'and so on '.repeat(100)}`;
  expect(shortenToSmallestShare(text, 'heron')).toContain('a heron landed');
});

test('finds a word at any position of 5,000 characters with no spaces', () => {
  const missedIndexes = Array.from({ length: 140 }, (_, offset) => 3000 + offset).filter(
    (index) => {
      const text = `${'あ'.repeat(index)}京都${'あ'.repeat(4998 - index)}`;
      return !shortenToSmallestShare(text, '京都').includes('京都');
    },
  );
  expect(missedIndexes).toEqual([]);
});

const longTextArbitrary = fc
  .array(
    fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom('👩‍👩‍👧', '𠮷', 'e\u0301', ' heron ', '。', '\n', 'שלום'),
    ),
    { minLength: 1 },
  )
  .map((parts) => `a${parts.join('')}`.repeat(200));

test('sends only well-formed passages of the entry itself', () => {
  fc.assert(
    fc.property(longTextArbitrary, (text) => {
      for (const passage of shortenToSmallestShare(text, 'heron').split(' … ')) {
        expect(text).toContain(passage);
        expect(passage).not.toMatch(LONE_SURROGATE);
      }
    }),
    { seed: 1 },
  );
});

test('stays within the budget and empties no entry', () => {
  fc.assert(
    fc.property(fc.array(longTextArbitrary, { maxLength: 30, size: 'max' }), (texts) => {
      const fitted = fitTexts(texts, 'heron');
      expect(sumTextLengths(fitted)).toBeLessThanOrEqual(12_000);
      expect(fitted.map((entry) => entry.text)).not.toContain('');
    }),
    { seed: 2, numRuns: 20 },
  );
});

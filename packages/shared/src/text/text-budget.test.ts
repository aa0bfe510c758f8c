import fc from 'fast-check';
import { expect, test } from 'vitest';

import { sumTextLengths } from '../api';
import { shortenText, shortenToBudget } from './text-budget';

test('leaves a text that fits as it is', () => {
  expect(shortenText('river', 5)).toBe('river');
});

test('counts the ellipsis toward the limit', () => {
  expect(shortenText('riverside', 6)).toBe('river…');
});

test('drops an emoji that the limit would cut', () => {
  expect(shortenText('ab😀😀', 4)).toBe('ab…');
});

test('shortens the longest texts and leaves the short ones whole', () => {
  const items = [{ text: 'a'.repeat(50) }, { text: 'bb' }, { text: 'c'.repeat(20) }];

  expect(shortenToBudget(items, 12)).toEqual([
    { text: 'aaaa…' },
    { text: 'bb' },
    { text: 'cccc…' },
  ]);
});

test('keeps any texts within any budget, in whole characters', () => {
  const items = fc.array(fc.record({ text: fc.string({ unit: 'grapheme' }) }));
  const property = fc.property(items, fc.nat(100), (originals, budget) => {
    const shortened = shortenToBudget(originals, budget);

    expect(sumTextLengths(shortened)).toBeLessThanOrEqual(budget);
    expect(shortened.every(({ text }) => text.isWellFormed())).toBe(true);
  });
  fc.assert(property, { seed: 1 });
});

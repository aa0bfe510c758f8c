import { expect, test } from 'vitest';

import { foldForMatching } from './fold-for-matching';

test.each([
  ['case and accents', 'CAFÉ São', 'cafe sao'],
  ['combining accents', 'Cafe\u0301', 'cafe'],
  ['character width', 'ＡＢ１ ｶﾞｲﾄﾞ', 'ab1 ガイド'],
  ['apostrophe style', 'I’m I`m', "i'm i'm"],
  ['ligatures and ß', 'Sœur Straße', 'soeur strasse'],
  ['the two forms of sigma', 'ΟΔΟΣ οδός', 'οδοσ οδοσ'],
])('folds %s', (_, text, expected) => {
  expect(foldForMatching(text)).toBe(expected);
});

test('keeps Japanese voicing marks, which change the word', () => {
  expect(foldForMatching('かき がき')).toBe('かき がき');
});

import { expect, test } from 'vitest';

import { truncateText } from './graphemes';

test.each([
  ['a surrogate pair', '𠮷'],
  ['a letter with a combining mark', 'e\u0301'],
  ['a half-width kana with its voicing mark', 'ｶﾞ'],
  ['an emoji with a skin tone', '👍🏽'],
  ['a joined emoji', '👩‍👩‍👧'],
  ['a flag', '🇵🇹'],
])('truncateText does not cut %s', (_, character) => {
  const start = '😀'.repeat(40);
  expect(truncateText(start + character, start.length + character.length - 1)).toBe(start);
});

test('truncateText keeps a text that fits', () => {
  expect(truncateText('abc', 3)).toBe('abc');
});

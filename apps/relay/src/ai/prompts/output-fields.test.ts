import { expect, test } from 'vitest';

import { defineLabelsField, defineTextField } from './output-fields';

test.each([
  ['after the last sentence that fits', 'It rained. We stayed in. It cleared.', 'It rained.'],
  ['after a Japanese sentence', '雨が降った。一日中ずっと家の中で本を読んでいた。', '雨が降った。'],
  ['between emoji when no sentence fits', '👩‍🚀'.repeat(10), '👩‍🚀'.repeat(3)],
])('shortens a long text %s', (_name, text, expected) => {
  expect(defineTextField(18).parse(text)).toBe(expected);
});

test('keeps the first distinct labels that are neither blank nor overlong', () => {
  const labels = [' walk ', 'walk', '', 'x'.repeat(61), 'work', 'sleep'];

  expect(defineLabelsField(2).parse(labels)).toEqual(['walk', 'work']);
});

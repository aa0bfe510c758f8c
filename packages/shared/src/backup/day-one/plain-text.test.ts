import fc from 'fast-check';
import { expect, test } from 'vitest';

import { convertToPlainText } from './plain-text';

test.each([
  ['escapes', 'Well\\.\\.\\. \\(tired\\)\\!', 'Well... (tired)!'],
  ['a photo between paragraphs', 'One\n\n![](dayone-moment://0A1B)\n\nTwo', 'One\n\nTwo'],
  [
    'audio and PDF links',
    '![](dayone-moment:/audio/0A)![](dayone-moment:/pdfAttachment/1B)Hi',
    'Hi',
  ],
  ['invisible characters', '\uFFFCTe\u200Ba', 'Tea'],
  ['heading markers', '# Monday\nText\n### Later', 'Monday\nText\nLater'],
  ['carriage returns', 'One\r\nTwo', 'One\nTwo'],
])('removes %s', (_, markdown, expectedText) => {
  expect(convertToPlainText(markdown)).toBe(expectedText);
});

test.each([
  ['a hashtag', '#grateful'],
  ['a backslash before a letter', 'C:\\notes'],
  ['a list', '- milk\n- bread'],
  ['joined emoji and right-to-left text', '👨‍👩‍👧 می‌خواهم'],
])('keeps %s', (_, text) => {
  expect(convertToPlainText(text)).toBe(text);
});

test('returns the line that was typed, whatever punctuation Day One escaped', () => {
  const anyLine = fc
    .array(fc.oneof(fc.string(), fc.constantFrom('# ', '\\', '![](dayone-moment://0A)', '日記')))
    .map((parts) => parts.join('').trim());

  fc.assert(
    fc.property(anyLine, (line) => {
      const markdown = line.replace(/[^\p{L}\p{N} ]/gu, '\\$&');

      expect(convertToPlainText(markdown)).toBe(line);
    }),
    { seed: 20240601 },
  );
});

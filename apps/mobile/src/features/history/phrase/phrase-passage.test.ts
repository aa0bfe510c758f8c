import { buildEntry } from '@test/builders';
import { findPhrasePassage } from './phrase-passage';

/** Returns the passage with its match in brackets. */
function formatPassage(text: string, phrase: string) {
  return findPhrasePassage([buildEntry('2027-01-08', text)], phrase)
    ?.map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

test('highlights the phrase and not its words elsewhere', () => {
  expect(formatPassage('Yes, I said yes again, yes.', 'said yes again')).toBe(
    'Yes, I [said yes again], yes.',
  );
});

test('ignores case, accents and spacing', () => {
  expect(formatPassage('The CAFÉ  closed early.', 'cafe closed')).toBe('The [CAFÉ  closed] early.');
});

test('finds a Japanese phrase inside a sentence', () => {
  expect(formatPassage('雨だった。今日は京都で散歩した。', '京都で散歩')).toBe(
    '今日は[京都で散歩]した。',
  );
});

test('starts at the sentence that holds the phrase', () => {
  const text = `${'A long morning. '.repeat(50)}Then I said yes again.`;

  expect(formatPassage(text, 'said yes again')).toBe('Then I [said yes again].');
});

test('cuts a long sentence between words', () => {
  expect(formatPassage(`${'talking '.repeat(50)}said yes again`, 'said yes again')).toBe(
    '…talking talking talking talking [said yes again]',
  );
});

test('finds nothing when the words are no longer adjacent', () => {
  expect(formatPassage('I said no, and yes again later.', 'said yes again')).toBeUndefined();
});

test('quotes no entry with crisis language', () => {
  expect(formatPassage('I said yes again. I want to kill myself.', 'said yes')).toBeUndefined();
});

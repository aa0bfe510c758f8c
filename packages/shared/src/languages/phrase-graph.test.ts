import { expect, test } from 'vitest';

import { addPhrase, FILLER_SYMBOL, matchPhrases } from './phrase-graph';

function listMatchedTexts(phrase, text) {
  const graph = {};
  addPhrase(graph, phrase, 'label');
  const words = text.split(' ');
  const terminalsByIndex = words.map((word) =>
    (word === 'um' ? [word, FILLER_SYMBOL] : [word]).map((symbol) => ({ symbol, tokenCount: 1 })),
  );
  return matchPhrases(graph, terminalsByIndex).map(({ startIndex, endIndex }) =>
    words.slice(startIndex, endIndex).join(' '),
  );
}

test('matches any one of the alternatives in parentheses', () => {
  expect(listMatchedTexts('(red|pale blue) sky', 'red sky blue sky pale blue sky')).toEqual([
    'red sky',
    'pale blue sky',
  ]);
});

test('matches with and without the part in square brackets', () => {
  expect(listMatchedTexts('a [red] sky', 'a sky a red sky')).toEqual(['a sky', 'a red sky']);
});

test('skips a filler inside a phrase but not before it', () => {
  expect(listMatchedTexts('red sky', 'um red um sky')).toEqual(['red um sky']);
});

test('skips at most four fillers in a row', () => {
  expect(listMatchedTexts('red sky', 'red um um um um um sky')).toEqual([]);
});

test('returns the values of the matched symbols in text order', () => {
  const graph = {};
  addPhrase(graph, '{number} {unit}', 'span');

  const [match] = matchPhrases(graph, [
    [{ symbol: '{number}', tokenCount: 2, value: 21 }],
    [],
    [{ symbol: '{unit}', tokenCount: 1, value: 'day' }],
  ]);

  expect(match).toEqual({ label: 'span', startIndex: 0, endIndex: 3, values: [21, 'day'] });
});

test.each(['(red|blue sky', 'red) sky'])('rejects the unbalanced phrase "%s"', (phrase) => {
  expect(() => addPhrase({}, phrase, 'label')).toThrow(phrase);
});

import { expect, test } from 'vitest';

import { createSearchDocuments, searchEntries } from './search-entries';

function searchTexts(texts, query, limit) {
  const documents = createSearchDocuments(texts.map((text) => ({ text })));
  return searchEntries({ documents, query, limit }).map((entry) => entry.text);
}

test.each([
  ['cafe', 'At the Café'],
  ['SÃO', 'Sao Paulo'],
  ['京都', '今日は京都で散歩した'],
  ['ｶﾒﾗ', '中古のカメラ'],
  ['lisb', 'Lisbon'],
  ["i'm", 'I’m tired'],
  ['“lisbon”', 'Lisbon'],
  ['🎂', 'So much🎂'],
  ['שלום', 'She wrote שלום'],
  ['(c++)', 'Learning (C++) again'],
])('"%s" finds "%s"', (query, text) => {
  expect(searchTexts([text, 'Something else'], query)).toEqual([text]);
});

test('requires every word, in any order', () => {
  expect(searchTexts(['Ana in Lisbon', 'Lisbon', 'Ana'], 'lisbon ana')).toEqual(['Ana in Lisbon']);
});

test('reads regex characters literally', () => {
  expect(searchTexts(['Anything'], '.*')).toEqual([]);
});

test('finds nothing for a blank query', () => {
  expect(searchTexts(['Anything'], ' \u3000')).toEqual([]);
});

test('stops at the limit', () => {
  expect(searchTexts(['a1', 'b', 'a2', 'a3'], 'a', 2)).toEqual(['a1', 'a2']);
});

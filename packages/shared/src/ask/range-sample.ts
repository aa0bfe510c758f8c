import { foldForMatching } from '../text';
import { splitWords } from './words';

// Comparing words takes tokenizing, which is slow on the phone, so its input is bounded.
const MAX_COMPARED_ENTRY_COUNT = 200;
const MAX_COMPARED_TEXT_LENGTH = 300;

/**
 * Picks `count` of `entries`, which are oldest first, from across the whole list. From each
 * stretch it takes the entry with the most unusual words, since a question is seldom about routine.
 */
export function sampleEntries<T extends { text: string }>(entries: T[], count: number): T[] {
  if (entries.length <= count) return entries;

  const pool = splitEvenly(entries, MAX_COMPARED_ENTRY_COUNT).flatMap((group) => group.slice(-1));
  const rarities = measureRarities(pool.map((entry) => entry.text));
  const ratedEntries = pool.map((entry, index) => ({ entry, rarity: rarities[index] ?? 0 }));

  return splitEvenly(ratedEntries, count).map(
    (group) => group.reduce((best, item) => (item.rarity >= best.rarity ? item : best)).entry,
  );
}

/** Returns at most `groupCount` consecutive groups, none empty. The first is among the largest. */
function splitEvenly<T>(items: T[], groupCount: number): T[][] {
  const count = Math.min(groupCount, items.length);
  const getStart = (index: number): number => Math.ceil((index * items.length) / count);
  return Array.from({ length: count }, (_, index) =>
    items.slice(getStart(index), getStart(index + 1)),
  );
}

/** A text's rarity is 1 when no other text has any of its words, and near 0 when all have them. */
function measureRarities(texts: string[]): number[] {
  const wordLists = texts.map((text) => [
    ...new Set(splitWords(foldForMatching(text.slice(0, MAX_COMPARED_TEXT_LENGTH)))),
  ]);
  const textCountsByWord = new Map<string, number>();
  for (const word of wordLists.flat()) {
    textCountsByWord.set(word, (textCountsByWord.get(word) ?? 0) + 1);
  }
  return wordLists.map((words) => {
    const total = words.reduce((sum, word) => sum + 1 / (textCountsByWord.get(word) ?? 1), 0);
    return total / Math.max(1, words.length);
  });
}

import { truncateText } from './graphemes';

const ELLIPSIS = '…';

/** Returns at most `maxLength` UTF-16 units, with an ellipsis where `text` was cut. */
export function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  if (maxLength < ELLIPSIS.length) return '';
  return truncateText(text, maxLength - ELLIPSIS.length) + ELLIPSIS;
}

/** Returns the highest cap on each of `lengths` that keeps their sum within `budget`. */
export function findLengthCap(lengths: readonly number[], budget: number): number {
  const ascendingLengths = [...lengths].sort((left, right) => left - right);
  let remainingBudget = budget;
  for (const [index, length] of ascendingLengths.entries()) {
    const equalShare = Math.floor(remainingBudget / (lengths.length - index));
    if (length > equalShare) return equalShare;
    remainingBudget -= length;
  }
  return budget;
}

/** Shortens the longest of `items` until their texts fit in `budget`. Every item is kept. */
export function shortenToBudget<Item extends { text: string }>(
  items: readonly Item[],
  budget: number,
): Item[] {
  const lengthCap = findLengthCap(
    items.map((item) => item.text.length),
    budget,
  );
  return items.map((item) => ({ ...item, text: shortenText(item.text, lengthCap) }));
}

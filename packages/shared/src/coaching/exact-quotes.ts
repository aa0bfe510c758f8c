/** Drops each quote that is blank, repeated, or not an exact substring of the text of an entry. */
export function filterExactQuotes(
  quotes: readonly string[],
  entries: readonly { text: string }[],
): string[] {
  return [...new Set(quotes)].filter(
    (quote) => quote.trim() !== '' && entries.some((entry) => entry.text.includes(quote)),
  );
}

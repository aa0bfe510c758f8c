/** Returns, once each, the quotes that occur verbatim in at least one of `entries`. */
export function filterExactQuotes(
  quotes: readonly string[],
  entries: readonly { text: string }[],
): string[] {
  return [...new Set(quotes)].filter(
    (quote) => quote.trim() !== '' && entries.some((entry) => entry.text.includes(quote)),
  );
}

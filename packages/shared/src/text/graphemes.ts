// One character as a reader sees it: a flag, or a code point with its marks, half-width voicing
// marks, skin tone and joined emoji. Hermes has no Intl.Segmenter.
const GRAPHEME_PATTERN =
  /\p{Regional_Indicator}{2}|[^](?:[\p{M}\uff9e\uff9f]|\p{Emoji_Modifier}|\u200d\p{Extended_Pictographic}?)*/gu;

/** Longer than any emoji sequence, so that a scan of this many code units finds a boundary. */
const BOUNDARY_SCAN_LENGTH = 32;

export function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME_PATTERN) ?? [];
}

/** Returns the last index at or before `index` at which `text` can be cut between characters. */
export function findGraphemeStart(text: string, index: number): number {
  if (index >= text.length) return text.length;
  let start = Math.max(0, index - BOUNDARY_SCAN_LENGTH);
  if (isLowSurrogate(text.charCodeAt(start))) start = Math.max(0, start - 1);

  for (const grapheme of splitGraphemes(
    text.slice(start, Math.max(0, index) + BOUNDARY_SCAN_LENGTH),
  )) {
    if (start + grapheme.length > index) break;
    start += grapheme.length;
  }
  return start;
}

/** Returns at most `maxLength` UTF-16 code units from the start of `text`, in whole characters. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, findGraphemeStart(text, maxLength));
}

function isLowSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xdc00 && codeUnit <= 0xdfff;
}

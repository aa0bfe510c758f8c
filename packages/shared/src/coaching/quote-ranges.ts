import { findGraphemeStart } from '../text/graphemes';

/** `end` is exclusive. */
export interface QuoteRange {
  start: number;
  end: number;
}

/** The closing marks of each opening mark. German opens with marks that others close with. */
const CLOSING_MARKS: Record<string, string> = {
  '“': '”',
  '‘': '’',
  '"': '"',
  "'": "'",
  '«': '»',
  '‹': '›',
  '»': '«',
  '›': '‹',
  '„': '“”"',
  '‚': '‘’',
  '「': '」',
  '『': '』',
};

// French puts a space inside guillemets, and American English puts punctuation inside the marks.
const OPENING_PATTERN = /(?:[«‹]\s|\S)$/;
const CLOSING_PATTERN = /^[.,!?…。、！？]{0,3}(?:\s[»›]|\S)/;
const CONTEXT_LENGTH = 5;

// Japanese has no spaces, so a change of script is the only sign of a word boundary.
const SCRIPT_PATTERNS = [/[ぁ-ゖ]/, /[ァ-ヺー]/, /[一-鿿々]/, /[\p{L}\p{N}\p{M}]/u];
const INNER_APOSTROPHE_PATTERN = /\p{L}['’]\p{L}/u;

/** Returns the occurrences of `quote` that stand between quotation marks, marks included. */
export function findMarkedRanges(text: string, quote: string): QuoteRange[] {
  return findOccurrences(text, quote).flatMap(({ start, end }) => {
    const opening = OPENING_PATTERN.exec(text.slice(Math.max(0, start - 2), start))?.[0] ?? '';
    const closing = CLOSING_PATTERN.exec(text.slice(end, end + CONTEXT_LENGTH))?.[0];
    const isMarked = closing && CLOSING_MARKS[opening.charAt(0)]?.includes(closing.slice(-1));
    return isMarked ? [{ start: start - opening.length, end: end + closing.length }] : [];
  });
}

/** Returns the occurrences of `quote` that neither start nor end inside a word. */
export function findWholeWordRanges(text: string, quote: string): QuoteRange[] {
  return findOccurrences(text, quote).filter(
    ({ start, end }) => !isInsideWord(text, start) && !isInsideWord(text, end),
  );
}

function findOccurrences(text: string, quote: string): QuoteRange[] {
  const ranges: QuoteRange[] = [];
  if (quote === '') return ranges;
  for (let start = text.indexOf(quote); start !== -1; start = text.indexOf(quote, start + 1)) {
    ranges.push({ start, end: start + quote.length });
  }
  return ranges;
}

function isInsideWord(text: string, index: number): boolean {
  if (findGraphemeStart(text, index) !== index) return true;
  if (INNER_APOSTROPHE_PATTERN.test(text.slice(Math.max(0, index - 2), index + 2))) return true;
  const script = findScriptPattern(text.charAt(index - 1));
  return script !== undefined && script === findScriptPattern(text.charAt(index));
}

function findScriptPattern(character: string): RegExp | undefined {
  return SCRIPT_PATTERNS.find((pattern) => pattern.test(character));
}

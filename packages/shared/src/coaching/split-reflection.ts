import { findMarkedRanges, findWholeWordRanges, type QuoteRange } from './quote-ranges';

export interface ReflectionSegment {
  text: string;
  isQuote: boolean;
}

/** Splits `reflection` at blank lines into paragraphs, and each paragraph at its `quotes`. */
export function splitReflection(
  reflection: string,
  quotes: readonly string[],
): ReflectionSegment[][] {
  const paragraphs = reflection
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim())
    .filter((paragraph) => paragraph !== '');

  // Once a quote stands between quotation marks, its other occurrences are the coach's own words.
  const rangeFinders = quotes.map((paddedQuote) => {
    const quote = paddedQuote.trim();
    const isMarked = findMarkedRanges(reflection, quote).length > 0;
    const findRanges = isMarked ? findMarkedRanges : findWholeWordRanges;
    return (paragraph: string) => findRanges(paragraph, quote);
  });

  return paragraphs.map((paragraph) => {
    const ranges = rangeFinders.flatMap((findRanges) => findRanges(paragraph));
    return splitParagraph(paragraph, mergeRanges(ranges));
  });
}

function mergeRanges(ranges: QuoteRange[]): QuoteRange[] {
  const mergedRanges: QuoteRange[] = [];
  for (const range of [...ranges].sort((left, right) => left.start - right.start)) {
    const previous = mergedRanges.at(-1);
    if (previous && range.start < previous.end) previous.end = Math.max(previous.end, range.end);
    else mergedRanges.push({ ...range });
  }
  return mergedRanges;
}

function splitParagraph(paragraph: string, ranges: QuoteRange[]): ReflectionSegment[] {
  const segments: ReflectionSegment[] = [];
  let offset = 0;
  for (const { start, end } of ranges) {
    segments.push({ text: paragraph.slice(offset, start), isQuote: false });
    segments.push({ text: paragraph.slice(start, end), isQuote: true });
    offset = end;
  }
  segments.push({ text: paragraph.slice(offset), isQuote: false });
  return segments.filter((segment) => segment.text !== '');
}

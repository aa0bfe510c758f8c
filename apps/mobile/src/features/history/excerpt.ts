import { buildSearchSnippet, type HighlightSegment } from '@sotto/shared';

export function joinSegments(segments: readonly HighlightSegment[]): string {
  return segments.map(({ text }) => text).join('');
}

/** Returns the start of `text` on one line, short enough to lay out in a row and to be spoken. */
export function buildExcerpt(text: string): string {
  return joinSegments(buildSearchSnippet(text, ''));
}

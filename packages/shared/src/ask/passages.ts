import { foldText, truncateText } from '../text';
import { scoreByKeywords } from './keyword-scores';
import type { Keyword } from './keywords';

const OMISSION_MARK = ' … ';
const MAX_SEGMENT_LENGTH = 200;
const SENTENCE_PATTERN = /[^.!?。！？\n]*(?:[.!?。！？\n]+\s*|$)/g;

/** The share of a match's score that reaches the next sentence, and so on outwards. */
const CONTEXT_DECAY = 0.6;

/**
 * Shortens `text` to at most `maxLength` by keeping its best matching sentences and those around
 * them, in their own order. With no match it keeps the beginning.
 */
export function selectPassages(text: string, keywords: Keyword[], maxLength: number): string {
  if (text.length <= maxLength) return text;

  const segments = splitSegments(
    text,
    Math.min(MAX_SEGMENT_LENGTH, maxLength - OMISSION_MARK.length),
  );
  const scores = spreadScores(scoreByKeywords(segments.map(foldText), keywords));
  const rankedIndexes = segments
    .map((_, index) => index)
    .sort((left, right) => (scores[right] ?? 0) - (scores[left] ?? 0));

  const keptIndexes = new Set<number>();
  let length = 0;
  for (const index of rankedIndexes) {
    const isNewPassage = !keptIndexes.has(index - 1) && !keptIndexes.has(index + 1);
    length += (segments[index]?.length ?? 0) + (isNewPassage ? OMISSION_MARK.length : 0);
    if (length > maxLength) break;
    keptIndexes.add(index);
  }
  return joinSegments(segments, keptIndexes);
}

/** Splits into sentences, and splits again any sentence longer than `maxLength`. */
function splitSegments(text: string, maxLength: number): string[] {
  const segments: string[] = [];
  for (let rest of text.trim().match(SENTENCE_PATTERN) ?? []) {
    while (rest !== '') {
      const segment = takeSegment(rest, maxLength);
      segments.push(segment);
      rest = rest.slice(segment.length);
    }
  }
  return segments;
}

function takeSegment(sentence: string, maxLength: number): string {
  if (sentence.length <= maxLength) return sentence;
  const head = truncateText(sentence, maxLength);
  const lastBreakIndex = Math.max(head.lastIndexOf(' '), head.lastIndexOf('、'));
  return lastBreakIndex > 0 ? head.slice(0, lastBreakIndex + 1) : head;
}

function spreadScores(scores: number[]): number[] {
  const spreadForward = (values: number[]): number[] => {
    let carried = 0;
    return values.map((value) => (carried = Math.max(value, carried * CONTEXT_DECAY)));
  };
  return spreadForward(spreadForward(scores).reverse()).reverse();
}

function joinSegments(segments: string[], keptIndexes: ReadonlySet<number>): string {
  let text = '';
  segments.forEach((segment, index) => {
    if (!keptIndexes.has(index)) return;
    const followsOmission = text !== '' && !keptIndexes.has(index - 1);
    text = followsOmission ? text.trimEnd() + OMISSION_MARK + segment : text + segment;
  });
  return text.trimEnd();
}

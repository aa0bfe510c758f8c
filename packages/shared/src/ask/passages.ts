import { MAX_ASK_TEXT_LENGTH } from '../api';
import { findGraphemeStart } from '../text';
import { findLengthCap } from '../text/text-budget';
import type { SelectedEntry } from './ask-entry';
import { scoreByKeywords } from './keyword-scores';
import type { Keyword } from './keywords';

const OMISSION_MARK = ' … ';
const SENTENCE_PATTERN = /[^.!?。！？\n]*(?:[.!?。！？\n]+\s*|$)/g;

/** A match and both its neighbors fit in the smallest share of the budget, 400 characters. */
const MAX_SEGMENT_LENGTH = 130;
const SEGMENT_END = /[\s。！？、]/;
const OVERLAP_LENGTH = 10;

/** The share of a match's score that reaches the next sentence, and so on outwards. */
const CONTEXT_DECAY = 0.6;

/** Short entries stay whole, and the long ones divide the rest of the request's budget equally. */
export function fitTextBudget(entries: SelectedEntry[], keywords: Keyword[]): SelectedEntry[] {
  const maxLength = findLengthCap(
    entries.map((entry) => entry.text.length),
    MAX_ASK_TEXT_LENGTH,
  );
  return entries.map(({ id, dayKey, text }) => ({
    id,
    dayKey,
    text: selectPassages(text, keywords, maxLength),
  }));
}

/**
 * Shortens `text` to at most `maxLength` by keeping its best matching sentences and those around
 * them, in their own order. With no match it keeps the beginning.
 */
function selectPassages(text: string, keywords: Keyword[], maxLength: number): string {
  if (text.length <= maxLength) return text;

  const segments = splitSegments(text);
  const scores = spreadScores(scoreSegments(segments, keywords));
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

/** Splits into sentences, and splits again any sentence that is too long. */
function splitSegments(text: string): string[] {
  const segments: string[] = [];
  for (let rest of text.trim().match(SENTENCE_PATTERN) ?? []) {
    while (rest !== '') {
      const segment = takeSegment(rest);
      segments.push(segment);
      rest = rest.slice(segment.length);
    }
  }
  return segments;
}

function takeSegment(sentence: string): string {
  if (sentence.length <= MAX_SEGMENT_LENGTH) return sentence;
  const head = sentence.slice(0, findGraphemeStart(sentence, MAX_SEGMENT_LENGTH));
  const lastBreakIndex = Math.max(head.lastIndexOf(' '), head.lastIndexOf('、'));
  return lastBreakIndex > 0 ? head.slice(0, lastBreakIndex + 1) : head;
}

function scoreSegments(segments: string[], keywords: Keyword[]): number[] {
  // A cut in unspaced text can divide a word, so such a segment is read with what follows it.
  const texts = segments.map((segment, index) =>
    SEGMENT_END.test(segment.slice(-1))
      ? segment
      : segment + (segments[index + 1] ?? '').slice(0, OVERLAP_LENGTH),
  );
  return [...scoreByKeywords(texts, keywords)];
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

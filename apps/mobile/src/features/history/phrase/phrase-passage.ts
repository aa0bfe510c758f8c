import {
  detectCrisisLanguage,
  findGraphemeStart,
  foldForMatching,
  highlightMatches,
  type Entry,
  type HighlightSegment,
} from '@sotto/shared';

import { buildExcerpt, joinSegments } from '../excerpt';

/** Short enough that the phrase is within the lines that a card shows. */
const MAX_LEAD_LENGTH = 40;
const EARLIER_SENTENCES_PATTERN = /^[\s\S]*(?:[.!?]\s|[。！？\n])\s*/;

function containsPhrase(text: string, phrase: string): boolean {
  return foldForMatching(text).replace(/\s+/g, ' ').includes(foldForMatching(phrase));
}

/** Returns the end of `text`, from the start of its last sentence if that is near enough. */
function buildLead(text: string): string {
  const start = findGraphemeStart(text, Math.max(0, text.length - MAX_LEAD_LENGTH));
  const lead = text.slice(start);
  if (start === 0 || EARLIER_SENTENCES_PATTERN.test(lead)) {
    return lead.replace(EARLIER_SENTENCES_PATTERN, '');
  }
  return `…${lead.slice(lead.indexOf(' ') + 1)}`;
}

function buildPassage(text: string, phrase: string): HighlightSegment[] | null {
  // Each word of `phrase` is a match wherever it occurs, and so the phrase is a run of segments.
  const segments = highlightMatches(text, phrase);
  const runLength = phrase.split(' ').length * 2 - 1;
  const getRunText = (index: number): string =>
    joinSegments(segments.slice(index, index + runLength));
  const startIndex = segments.findIndex((_, index) => containsPhrase(getRunText(index), phrase));
  if (startIndex === -1) return null;

  const rest = joinSegments(segments.slice(startIndex + runLength));
  return [
    { text: buildLead(joinSegments(segments.slice(0, startIndex))), isMatch: false },
    { text: getRunText(startIndex), isMatch: true },
    { text: (/^\s/.test(rest) ? ' ' : '') + buildExcerpt(rest), isMatch: false },
  ];
}

/** Returns the text around the first `phrase` in `entries`, or null when none contains it. */
export function findPhrasePassage(
  entries: readonly Entry[],
  phrase: string,
): HighlightSegment[] | null {
  const entry = entries.find(
    ({ text }) => containsPhrase(text, phrase) && !detectCrisisLanguage(text),
  );
  return entry ? buildPassage(entry.text, phrase) : null;
}

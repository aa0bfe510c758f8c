import type { DayKey, LanguageCode } from '@sotto/shared';

import { REPLY_TEMPLATES } from './templates';
import type { Topic } from './templates/reply-templates';

const SENTENCE_SEGMENTER = new Intl.Segmenter('en', { granularity: 'sentence' });
const WORD_SEGMENTER = new Intl.Segmenter('en', { granularity: 'word' });

const MIN_QUOTE_WORD_COUNT = 4;
const MAX_QUOTE_WORD_COUNT = 18;
const MAX_QUOTE_LENGTH = 160;

/** Returns the sentences of `text`, without their final punctuation. */
export function splitSentences(text: string): string[] {
  return [...SENTENCE_SEGMENTER.segment(text)]
    .map(({ segment }) => segment.trim().replace(/[.!。！]{1,3}$/, ''))
    .filter((sentence) => sentence !== '');
}

export function splitWords(text: string): string[] {
  return [...WORD_SEGMENTER.segment(text)]
    .filter(({ isWordLike }) => isWordLike)
    .map(({ segment }) => segment);
}

/** Returns `sentence` if it is short, or else its first clause that is, or else its beginning. */
export function shortenToQuote(sentence: string): string {
  const clauses = sentence.split(/[,;:、]| [—–] /).map((clause) => clause.trim());
  const quote = [sentence, ...clauses].find(hasQuoteLength);
  if (quote) return quote;
  if (sentence.length <= MAX_QUOTE_LENGTH) return sentence;
  const cutIndex = WORD_SEGMENTER.segment(sentence).containing(MAX_QUOTE_LENGTH)?.index;
  return sentence.slice(0, cutIndex || MAX_QUOTE_LENGTH).trim();
}

/** Returns exact substrings of `texts` that read well as quotes, in order, and at least one. */
export function listQuotes(texts: string[]): [string, ...string[]] {
  const quotes = [...new Set(texts.flatMap(splitSentences).map(shortenToQuote))];
  const readableQuotes = quotes.filter((quote) => hasQuoteLength(quote) && !/["“«„「]/.test(quote));
  const [first = '…', ...others] = readableQuotes.length > 0 ? readableQuotes : quotes;
  return [first, ...others];
}

function hasQuoteLength(text: string): boolean {
  if (text.length > MAX_QUOTE_LENGTH) return false;
  const wordCount = splitWords(text).length;
  return wordCount >= MIN_QUOTE_WORD_COUNT && wordCount <= MAX_QUOTE_WORD_COUNT;
}

/** Between 0 and 1: how well `sentence` would stand for its day. */
export function scoreSalience(sentence: string, lang: LanguageCode): number {
  const isReflective = REPLY_TEMPLATES[lang].reflectivePattern.test(sentence);
  const hasTopic = findTopics(sentence, lang).length > 0;
  const wordCount = splitWords(sentence).length;
  const lengthScore = wordCount <= MAX_QUOTE_WORD_COUNT ? wordCount / MAX_QUOTE_WORD_COUNT : 0;
  return (2 * Number(isReflective) + Number(hasTopic) + lengthScore) / 4;
}

export function findTopics(text: string, lang: LanguageCode): Topic[] {
  return REPLY_TEMPLATES[lang].topics.filter(({ pattern }) => pattern.test(text));
}

/** A predicate for `filter` that keeps one item of each day. */
export function isFirstOfDay(
  item: { dayKey: DayKey },
  index: number,
  items: { dayKey: DayKey }[],
): boolean {
  return items.findIndex(({ dayKey }) => dayKey === item.dayKey) === index;
}

/** Formats the day and month, with the year if it differs from that of `referenceDayKey`. */
export function formatDay(dayKey: DayKey, referenceDayKey: DayKey, lang: LanguageCode): string {
  const year = dayKey.slice(0, 4) === referenceDayKey.slice(0, 4) ? undefined : 'numeric';
  const options = { day: 'numeric', month: 'long', year, timeZone: 'UTC' } as const;
  return new Date(dayKey).toLocaleDateString(lang, options);
}

/** Joins each list of sentences into a paragraph, leaving out the absent ones. */
export function joinParagraphs(paragraphs: (string | undefined)[][], lang: LanguageCode): string {
  return paragraphs
    .map((sentences) => sentences.filter(Boolean).join(lang === 'ja' ? '' : ' '))
    .filter(Boolean)
    .join('\n\n');
}

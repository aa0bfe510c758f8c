import type { LanguageCode } from '../../languages/language-code';
import { isClauseEnd, TOKEN_PATTERN, type TokenSpan } from '../../languages/phrase-graph';
import { foldForMatching } from '../../text/fold-for-matching';
import type { DayKey, DayRange, Weekday } from '../day-key';
import type { DateExpression } from './date-expression';
import { EXCLUSION_SYMBOL, parseTokens } from './parse-tokens';
import { DATE_SYMBOL } from './rule';

export interface DatePhraseQuery {
  text: string;
  referenceDayKey: DayKey;
  lang: LanguageCode;
  /** Monday by default. */
  weekStartsOn?: Weekday;
}

export interface DatePhrase {
  range: DayRange;
  /** Folded by `foldForMatching`. */
  textWithoutPhrase: string;
  /** True for "last week" and "last month". `range` is still the calendar period. */
  isPreviousPeriod: boolean;
  /** For "three months ago" and "two years ago", the wider range that the speaker may mean. */
  approximateRange?: DayRange;
}

interface Candidate extends TokenSpan {
  date: DateExpression;
  range: DayRange;
}

function isInsideAny(inner: TokenSpan, spans: TokenSpan[]): boolean {
  return spans.some(
    (span) => span.startIndex <= inner.startIndex && span.endIndex >= inner.endIndex,
  );
}

/** Returns the past dates among `tokens`, in text order. */
function listCandidates(tokens: string[], query: DatePhraseQuery): Candidate[] {
  const { lang, referenceDayKey, weekStartsOn = 1 } = query;
  const candidates: Candidate[] = [];
  const exclusions: TokenSpan[] = [];
  const wordCount = tokens.filter((token) => !isClauseEnd(token)).length;

  parseTokens(tokens, lang, { referenceDayKey, weekStartsOn }).forEach((terminals, startIndex) => {
    for (const { symbol, tokenCount, value: date } of terminals) {
      const span = { startIndex, endIndex: startIndex + tokenCount };
      // An ambiguous word is a date when it is the whole text: "May?"
      if (symbol === EXCLUSION_SYMBOL && wordCount > 1) exclusions.push(span);
      if (symbol !== DATE_SYMBOL || typeof date !== 'object') continue;

      const range = date.resolve(referenceDayKey);
      // A future date also hides its parts, so that "June 2099" is not read as last June.
      if (range && range.startDayKey <= referenceDayKey) candidates.push({ ...span, date, range });
      else exclusions.push(span);
    }
  });
  return candidates.filter((candidate) => !isInsideAny(candidate, exclusions));
}

/** Finds the longest date phrase in `text`. An ambiguous date resolves to the past. */
export function findDatePhrase(query: DatePhraseQuery): DatePhrase | null {
  const foldedText = foldForMatching(query.text);
  const tokenMatches = [...foldedText.matchAll(TOKEN_PATTERN)];
  const tokens = tokenMatches.map(([token]) => token);

  const [longest] = listCandidates(tokens, query).sort(
    (left, right) => right.endIndex - right.startIndex - (left.endIndex - left.startIndex),
  );
  if (!longest) return null;

  const textBefore = foldedText.slice(0, tokenMatches[longest.startIndex]?.index);
  const textAfter = foldedText.slice(tokenMatches[longest.endIndex]?.index ?? foldedText.length);
  return {
    range: longest.range,
    textWithoutPhrase: `${textBefore.trimEnd()} ${textAfter}`.trim(),
    isPreviousPeriod: longest.date.isPreviousPeriod ?? false,
    approximateRange: longest.date.approximateRange,
  };
}

/** Returns the days that `text` names, or null if it names none. */
export function parseDateRange(query: DatePhraseQuery): DayRange | null {
  return findDatePhrase(query)?.range ?? null;
}

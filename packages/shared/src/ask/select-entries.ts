import { MAX_ASK_ENTRY_COUNT } from '../api';
import {
  findDatePhrase,
  isDayInRange,
  type DayKey,
  type DayRange,
  type Weekday,
} from '../calendar';
import type { LanguageCode } from '../languages/language-code';
import { sortEntriesWithText, type AskSourceEntry, type SelectedEntry } from './ask-entry';
import { refersToEarlierAnswer } from './follow-up';
import { extractKeywords, type Keyword } from './keywords';
import { fitTextBudget } from './passages';
import { sampleEntries } from './range-sample';
import { rankEntries } from './rank-entries';

export interface AskSelectionOptions {
  question: string;
  entries: readonly AskSourceEntry[];
  referenceDayKey: DayKey;
  lang: LanguageCode;
  weekStartsOn?: Weekday;
  /** The topics of each day's session, which count as words of that day's entries. */
  topicsByDayKey?: ReadonlyMap<DayKey, readonly string[]>;
  /** The entries that the previous answers cited, most important first. */
  priorityEntryIds?: readonly string[];
  /** Its words locate the cited passage in a long entry, which a follow-up's own words may not. */
  previousQuestion?: string;
}

const MAX_PRIORITY_ENTRY_COUNT = 10;

/** An event is often written about on a later day, so a named range does not take every slot. */
const MAX_OUT_OF_RANGE_ENTRY_COUNT = 10;

/** "A year ago" may mean that very week, so its entries are sent beside those of the wider range. */
const MAX_NEAREST_ENTRY_COUNT = 10;

interface ParsedQuestion {
  keywords: Keyword[];
  range: DayRange | null;
  /** The middle of `range`, when that is approximate. */
  nearestRange?: DayRange;
}

/** Returns the entries to send with `question`, most relevant first, or none when nothing matches. */
export function selectAskEntries(options: AskSelectionOptions): SelectedEntry[] {
  const { question, lang, priorityEntryIds = [], previousQuestion = '' } = options;
  const { keywords, range, nearestRange } = parseQuestion(options);
  const entries = sortEntriesWithText(options.entries);
  const cited = findEntries(entries, priorityEntryIds);
  const carried = cited.slice(0, MAX_PRIORITY_ENTRY_COUNT);

  const matches = rankEntries(entries, keywords, options.topicsByDayKey);
  const nearest = nearestRange
    ? selectInRange(entries, matches, nearestRange, MAX_NEAREST_ENTRY_COUNT)
    : [];
  const slotCount = MAX_ASK_ENTRY_COUNT - carried.length - nearest.length;
  const found = range
    ? [...nearest, ...selectForRange(entries, matches, range, slotCount)]
    : matches;

  const hasOwnSubject = range !== null || keywords.some((keyword) => !keyword.isGeneric);
  const isFollowUp = !hasOwnSubject || refersToEarlierAnswer(question, lang);
  if (found.length === 0 && !isFollowUp) return [];

  const selected = new Set([...carried, ...found.slice(0, MAX_ASK_ENTRY_COUNT), ...cited]);
  const passageKeywords = [...keywords, ...extractKeywords(previousQuestion, lang)];
  return fitTextBudget([...selected].slice(0, MAX_ASK_ENTRY_COUNT), passageKeywords);
}

function parseQuestion(options: AskSelectionOptions): ParsedQuestion {
  const { question, referenceDayKey, lang, weekStartsOn } = options;
  const phrase = findDatePhrase({ text: question, referenceDayKey, lang, weekStartsOn });
  if (!phrase) return { range: null, keywords: extractKeywords(question, lang) };

  const keywords = extractKeywords(phrase.textWithoutPhrase, lang);
  if (phrase.approximateRange) {
    return { keywords, range: phrase.approximateRange, nearestRange: phrase.range };
  }
  // People say "last month" for the past few weeks as well as for the calendar month.
  const endDayKey = phrase.isPreviousPeriod ? referenceDayKey : phrase.range.endDayKey;
  return { keywords, range: { ...phrase.range, endDayKey } };
}

function findEntries(entries: AskSourceEntry[], ids: readonly string[]): AskSourceEntry[] {
  if (ids.length === 0) return [];
  const idSet = new Set(ids);
  return entries
    .filter((entry) => idSet.has(entry.id))
    .sort((left, right) => ids.indexOf(left.id) - ids.indexOf(right.id));
}

/** Returns the entries chosen in `range`, then the matches outside it. */
function selectForRange(
  entries: AskSourceEntry[],
  matches: AskSourceEntry[],
  range: DayRange,
  slotCount: number,
): AskSourceEntry[] {
  const outside = matches.filter((entry) => !isDayInRange(entry.dayKey, range));
  const outsideSlotCount = Math.min(
    outside.length,
    MAX_OUT_OF_RANGE_ENTRY_COUNT,
    Math.floor(slotCount / 2),
  );
  return [...selectInRange(entries, matches, range, slotCount - outsideSlotCount), ...outside];
}

/** Fills `slotCount` with the matches in `range`, then with a sample of its other entries. */
function selectInRange(
  entries: AskSourceEntry[],
  matches: AskSourceEntry[],
  range: DayRange,
  slotCount: number,
): AskSourceEntry[] {
  const isInRange = (entry: AskSourceEntry): boolean => isDayInRange(entry.dayKey, range);
  const inside = new Set(matches.filter(isInRange).slice(0, slotCount));
  const unmatched = entries.filter((entry) => isInRange(entry) && !inside.has(entry));
  return [...inside, ...sampleEntries(unmatched, slotCount - inside.size)];
}

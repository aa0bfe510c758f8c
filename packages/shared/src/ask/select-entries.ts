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

/** Returns the entries to send with `question`, most relevant first, or none when nothing matches. */
export function selectAskEntries(options: AskSelectionOptions): SelectedEntry[] {
  const { question, lang, priorityEntryIds = [], previousQuestion = '' } = options;
  const { range, keywords } = parseQuestion(options);
  const entries = sortEntriesWithText(options.entries);
  const cited = findEntries(entries, priorityEntryIds);
  const carried = cited.slice(0, MAX_PRIORITY_ENTRY_COUNT);
  const slotCount = MAX_ASK_ENTRY_COUNT - carried.length;

  const matches = rankEntries(entries, keywords, options.topicsByDayKey);
  const found = range ? selectForRange(entries, matches, range, slotCount) : matches;

  const hasOwnSubject = range !== null || keywords.some((keyword) => !keyword.isGeneric);
  const isFollowUp = !hasOwnSubject || refersToEarlierAnswer(question, lang);
  if (found.length === 0 && !isFollowUp) return [];

  const selected = new Set([...carried, ...found.slice(0, MAX_ASK_ENTRY_COUNT), ...cited]);
  const passageKeywords = [...keywords, ...extractKeywords(previousQuestion, lang)];
  return fitTextBudget([...selected].slice(0, MAX_ASK_ENTRY_COUNT), passageKeywords);
}

function parseQuestion(options: AskSelectionOptions): {
  range: DayRange | null;
  keywords: Keyword[];
} {
  const { question, referenceDayKey, lang, weekStartsOn } = options;
  const phrase = findDatePhrase({ text: question, referenceDayKey, lang, weekStartsOn });
  if (!phrase) return { range: null, keywords: extractKeywords(question, lang) };

  // People say "last month" for the past few weeks as well as for the calendar month.
  const endDayKey = phrase.isPreviousPeriod ? referenceDayKey : phrase.range.endDayKey;
  return {
    range: { ...phrase.range, endDayKey },
    keywords: extractKeywords(phrase.textWithoutPhrase, lang),
  };
}

function findEntries(entries: AskSourceEntry[], ids: readonly string[]): AskSourceEntry[] {
  const idSet = new Set(ids);
  return entries
    .filter((entry) => idSet.has(entry.id))
    .sort((left, right) => ids.indexOf(left.id) - ids.indexOf(right.id));
}

/** Returns the matches in `range`, then a sample of its other entries, then the matches outside. */
function selectForRange(
  entries: AskSourceEntry[],
  matches: AskSourceEntry[],
  range: DayRange,
  slotCount: number,
): AskSourceEntry[] {
  const isInRange = (entry: AskSourceEntry): boolean => isDayInRange(entry.dayKey, range);
  const outside = matches.filter((entry) => !isInRange(entry));
  const rangeSlotCount = slotCount - Math.min(outside.length, MAX_OUT_OF_RANGE_ENTRY_COUNT);
  const inside = new Set(matches.filter(isInRange).slice(0, rangeSlotCount));
  const unmatched = entries.filter((entry) => isInRange(entry) && !inside.has(entry));
  return [...inside, ...sampleEntries(unmatched, rangeSlotCount - inside.size), ...outside];
}

import { MAX_ASK_ENTRY_COUNT } from '../api';
import {
  findDatePhrase,
  isDayInRange,
  type DayKey,
  type DayRange,
  type Weekday,
} from '../calendar';
import type { LanguageCode } from '../languages/language-code';
import { foldText } from '../text';
import { sortEntriesWithText, type AskSourceEntry, type SelectedEntry } from './ask-entry';
import { addDayScores, addNeighborScores } from './day-context';
import { refersToEarlierAnswer } from './follow-up';
import { scoreByKeywords } from './keyword-scores';
import { extractKeywords, type Keyword } from './keywords';
import { sampleEntries } from './range-sample';
import { fitTextBudget } from './text-budget';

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
}

const MAX_PRIORITY_ENTRY_COUNT = 10;

/** An event is often written about on a later day, so a named range does not take every slot. */
const MAX_OUT_OF_RANGE_ENTRY_COUNT = 10;

/** Returns the entries to send with `question`, most relevant first, or none when nothing matches. */
export function selectAskEntries(options: AskSelectionOptions): SelectedEntry[] {
  const { question, lang, priorityEntryIds = [] } = options;
  const { range, keywords } = parseQuestion(options);
  const entries = sortEntriesWithText(options.entries);

  const scoresByEntry = scoreEntries(entries, keywords, options.topicsByDayKey);
  const getScore = (entry: AskSourceEntry): number => scoresByEntry.get(entry) ?? 0;
  // Reversed before the stable sort, so that the newer entry wins a tie.
  const matches = [...scoresByEntry.keys()]
    .reverse()
    .sort((left, right) => getScore(right) - getScore(left));

  const cited = findEntries(entries, priorityEntryIds);
  const found = range ? selectForRange(entries, matches, range) : matches;
  const hasOwnSubject = range !== null || keywords.some((keyword) => !keyword.isGeneric);
  const isFollowUp = !hasOwnSubject || refersToEarlierAnswer(question, lang);
  if (found.length === 0 && !isFollowUp) return [];

  const selected = [
    ...new Set([...cited.slice(0, MAX_PRIORITY_ENTRY_COUNT), ...found.slice(0, 30), ...cited]),
  ].slice(0, MAX_ASK_ENTRY_COUNT);
  return fitTextBudget(
    selected.map((entry) => ({ entry, weight: 1 + getScore(entry) })),
    keywords,
  );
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

/** Holds only the entries with a score above 0, in the order of `entries`. */
function scoreEntries(
  entries: AskSourceEntry[],
  keywords: Keyword[],
  topicsByDayKey: AskSelectionOptions['topicsByDayKey'],
): Map<AskSourceEntry, number> {
  const scoresByEntry = new Map<AskSourceEntry, number>();
  if (keywords.length === 0) return scoresByEntry;

  const dayKeys = entries.map((entry) => entry.dayKey);
  const foldedTexts = entries.map(({ dayKey, text }) => {
    const topics = topicsByDayKey?.get(dayKey);
    return foldText(topics ? `${text}\n${topics.join('\n')}` : text);
  });
  const scores = addDayScores(
    addNeighborScores(scoreByKeywords(foldedTexts, keywords), dayKeys),
    dayKeys,
  );

  entries.forEach((entry, index) => {
    const score = scores[index] ?? 0;
    if (score > 0) scoresByEntry.set(entry, score);
  });
  return scoresByEntry;
}

function findEntries(entries: AskSourceEntry[], ids: readonly string[]): AskSourceEntry[] {
  const idSet = new Set(ids);
  return entries
    .filter((entry) => idSet.has(entry.id))
    .sort((left, right) => ids.indexOf(left.id) - ids.indexOf(right.id));
}

function selectForRange(
  entries: AskSourceEntry[],
  matches: AskSourceEntry[],
  range: DayRange,
): AskSourceEntry[] {
  const isInRange = (entry: AskSourceEntry): boolean => isDayInRange(entry.dayKey, range);
  const outside = matches.filter((entry) => !isInRange(entry));
  const slotCount = MAX_ASK_ENTRY_COUNT - Math.min(outside.length, MAX_OUT_OF_RANGE_ENTRY_COUNT);
  const inside = new Set(matches.filter(isInRange).slice(0, slotCount));
  const unmatched = entries.filter((entry) => isInRange(entry) && !inside.has(entry));
  return [...inside, ...sampleEntries(unmatched, slotCount - inside.size), ...outside];
}

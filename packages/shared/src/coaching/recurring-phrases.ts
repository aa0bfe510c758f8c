import {
  MAX_COACH_TEXT_LENGTH,
  MAX_RECURRING_PHRASE_COUNT,
  MAX_RECURRING_PHRASE_LENGTH,
} from '../api';
import { shiftDayKey, type DayKey } from '../calendar';
import type { Entry, RecurringPhrase } from '../diary';
import type { LanguageCode } from '../languages/language-code';
import { detectCrisisLanguage } from '../safety';
import { shortenToBudget } from '../text/text-budget';
import { buildCandidateTree, findCandidates, type PhraseCandidate } from './phrase-candidates';
import { buildPhraseGrammar } from './phrase-grammar';
import { listReadyEntries } from './ready-entries';

/** The number of days before the coached day in which its phrases are counted. */
export const RECURRING_PHRASE_WINDOW_DAYS = 28;

/** A two-word phrase recurs on two days by chance, so it needs a third day or a third word. */
const MIN_SCORE = 6;

interface RecurringPhrasesInput {
  dayEntries: readonly Entry[];
  earlierEntries: readonly Entry[];
  lang: LanguageCode;
}

interface EntryMatch {
  entry: Entry;
  candidates: Set<PhraseCandidate>;
}

interface ScoredCandidate {
  candidate: PhraseCandidate;
  earlierDayKeys: Set<DayKey>;
  score: number;
}

/** Returns the phrases of `dayEntries` that were also said on earlier days, strongest first. */
export function findRecurringPhrases({
  dayEntries,
  earlierEntries,
  lang,
}: RecurringPhrasesInput): RecurringPhrase[] {
  const sourceEntries = shortenToBudget(
    listReadyEntries(dayEntries).filter((entry) => !detectCrisisLanguage(entry.text)),
    MAX_COACH_TEXT_LENGTH,
  );
  const dayKey = sourceEntries[0]?.dayKey;
  if (!dayKey) return [];

  const grammar = buildPhraseGrammar(lang);
  const tree = buildCandidateTree(sourceEntries.map((entry) => entry.text).join('\n'), grammar);
  const matches = listWindowEntries(earlierEntries, dayKey).map((entry) => ({
    entry,
    candidates: findCandidates(tree, entry.text, grammar),
  }));

  return selectWithoutCrisisEntries(matches)
    .map(({ candidate, earlierDayKeys }) => ({
      text: grammar.joinTokens(candidate.tokens.map((token) => token.text)),
      dayKeys: [...earlierDayKeys, dayKey].sort(),
    }))
    .filter(({ text }) => text.length <= MAX_RECURRING_PHRASE_LENGTH);
}

function listWindowEntries(entries: readonly Entry[], dayKey: DayKey): Entry[] {
  const startDayKey = shiftDayKey(dayKey, -RECURRING_PHRASE_WINDOW_DAYS);
  return listReadyEntries(
    entries.filter(
      (entry) => entry.dayKey >= startDayKey && entry.dayKey < dayKey && entry.editedAt === null,
    ),
  );
}

/** The crisis check is slow, so it reads only the entries that a selected phrase comes from. */
function selectWithoutCrisisEntries(matches: EntryMatch[]): ScoredCandidate[] {
  const selection = selectDistinctCandidates(rankCandidates(matches));
  const allowedMatches = matches.filter(({ entry, candidates }) => {
    const isSource = selection.some(({ candidate }) => candidates.has(candidate));
    return !isSource || !detectCrisisLanguage(entry.text);
  });
  return allowedMatches.length < matches.length
    ? selectWithoutCrisisEntries(allowedMatches)
    : selection;
}

function rankCandidates(matches: EntryMatch[]): ScoredCandidate[] {
  const daysByCandidate = new Map<PhraseCandidate, Set<DayKey>>();
  for (const { entry, candidates } of matches) {
    for (const candidate of candidates) {
      const dayKeys = daysByCandidate.get(candidate) ?? new Set();
      daysByCandidate.set(candidate, dayKeys.add(entry.dayKey));
    }
  }
  return [...daysByCandidate]
    .map(([candidate, earlierDayKeys]) => ({
      candidate,
      earlierDayKeys,
      score: (earlierDayKeys.size + 1) * candidate.weight,
    }))
    .filter(({ score }) => score >= MIN_SCORE)
    .sort(
      (left, right) =>
        right.score - left.score || right.candidate.tokens.length - left.candidate.tokens.length,
    );
}

/** Candidates that share a content word are variants of one phrase, and the first is kept. */
function selectDistinctCandidates(ranking: ScoredCandidate[]): ScoredCandidate[] {
  const selection: ScoredCandidate[] = [];
  const usedWords = new Set<string>();
  for (const scoredCandidate of ranking) {
    const words = scoredCandidate.candidate.tokens
      .filter((token) => token.role === 'content')
      .map((token) => token.foldedText);
    if (words.some((word) => usedWords.has(word))) continue;
    words.forEach((word) => usedWords.add(word));
    selection.push(scoredCandidate);
    if (selection.length === MAX_RECURRING_PHRASE_COUNT) break;
  }
  return selection;
}

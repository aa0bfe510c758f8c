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
import { buildPhraseGrammar, type PhraseGrammar } from './phrase-grammar';
import { listReadyEntries } from './ready-entries';

/** The number of days before the coached day in which its phrases are counted. */
export const RECURRING_PHRASE_WINDOW_DAYS = 28;

/** Two words meet on two days by chance, so they need a third day or a third word. */
const MIN_SCORE = 6;

interface RecurringPhrasesInput {
  dayEntries: readonly Entry[];
  earlierEntries: readonly Entry[];
  lang: LanguageCode;
}

interface ScoredPhrase extends RecurringPhrase {
  candidate: PhraseCandidate;
  score: number;
}

/** Returns the phrases of `dayEntries` that were also said on earlier days, strongest first. */
export function findRecurringPhrases({
  dayEntries,
  earlierEntries,
  lang,
}: RecurringPhrasesInput): RecurringPhrase[] {
  const sourceEntries = listReadyEntries(dayEntries).filter(
    (entry) => !detectCrisisLanguage(entry.text),
  );
  const dayKey = sourceEntries[0]?.dayKey;
  if (!dayKey) return [];

  const grammar = buildPhraseGrammar(lang);
  const dayText = shortenToBudget(sourceEntries, MAX_COACH_TEXT_LENGTH)
    .map((entry) => entry.text)
    .join('\n');
  const daysByCandidate = findEarlierDays(
    dayText,
    listWindowEntries(earlierEntries, dayKey),
    grammar,
  );

  const phrases: ScoredPhrase[] = [];
  daysByCandidate.forEach((earlierDayKeys, candidate) => {
    const score = (earlierDayKeys.size + 1) * candidate.weight;
    if (score < MIN_SCORE) return;
    const text = grammar.joinTokens(candidate.tokens.map((token) => token.text));
    if (text.length > MAX_RECURRING_PHRASE_LENGTH || !dayText.includes(text)) return;
    phrases.push({ text, dayKeys: [...earlierDayKeys, dayKey].sort(), candidate, score });
  });
  return selectDistinctPhrases(phrases);
}

function listWindowEntries(entries: readonly Entry[], dayKey: DayKey): Entry[] {
  const startDayKey = shiftDayKey(dayKey, -RECURRING_PHRASE_WINDOW_DAYS);
  return listReadyEntries(
    entries.filter(
      (entry) => entry.dayKey >= startDayKey && entry.dayKey < dayKey && entry.editedAt === null,
    ),
  );
}

function findEarlierDays(
  dayText: string,
  entries: Entry[],
  grammar: PhraseGrammar,
): Map<PhraseCandidate, Set<DayKey>> {
  const tree = buildCandidateTree(dayText, grammar);
  const daysByCandidate = new Map<PhraseCandidate, Set<DayKey>>();
  for (const entry of entries) {
    const candidates = findCandidates(tree, entry.text, grammar);
    if (candidates.size === 0 || detectCrisisLanguage(entry.text)) continue;
    for (const candidate of candidates) {
      const dayKeys = daysByCandidate.get(candidate) ?? new Set();
      daysByCandidate.set(candidate, dayKeys.add(entry.dayKey));
    }
  }
  return daysByCandidate;
}

/** Phrases that share a content word are variants of one phrase, and the strongest is kept. */
function selectDistinctPhrases(phrases: ScoredPhrase[]): RecurringPhrase[] {
  const selectedPhrases: RecurringPhrase[] = [];
  const usedWords = new Set<string>();
  phrases.sort((left, right) => right.score - left.score || right.text.length - left.text.length);
  for (const { text, dayKeys, candidate } of phrases) {
    const words = candidate.tokens
      .filter((token) => token.role === 'content')
      .map((token) => token.foldedText);
    if (words.some((word) => usedWords.has(word))) continue;
    words.forEach((word) => usedWords.add(word));
    selectedPhrases.push({ text, dayKeys });
    if (selectedPhrases.length === MAX_RECURRING_PHRASE_COUNT) break;
  }
  return selectedPhrases;
}

import type { DayKey } from '../calendar';
import { foldText } from '../text';
import type { AskSourceEntry } from './ask-entry';
import { addDayScores, addNeighborScores } from './day-context';
import { scoreByKeywords } from './keyword-scores';
import type { Keyword } from './keywords';

/** Takes `entries` oldest first, and returns the matching ones best first. A newer one wins a tie. */
export function rankEntries(
  entries: AskSourceEntry[],
  keywords: Keyword[],
  topicsByDayKey?: ReadonlyMap<DayKey, readonly string[]>,
): AskSourceEntry[] {
  if (keywords.length === 0) return [];

  const dayKeys = entries.map((entry) => entry.dayKey);
  const foldedTexts = entries.map(({ dayKey, text }) => {
    const topics = topicsByDayKey?.get(dayKey);
    return foldText(topics ? `${text}\n${topics.join('\n')}` : text);
  });
  const keywordScores = scoreByKeywords(foldedTexts, keywords);
  const scores = addDayScores(addNeighborScores(keywordScores, dayKeys), dayKeys);

  return entries
    .map((entry, index) => ({ entry, score: scores[index] ?? 0 }))
    .filter(({ score }) => score > 0)
    .sort((left, right) => left.score - right.score)
    .reverse()
    .map(({ entry }) => entry);
}

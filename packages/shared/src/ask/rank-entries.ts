import type { DayKey } from '../calendar';
import type { AskSourceEntry } from './ask-entry';
import { scoreByKeywords } from './keyword-scores';
import type { Keyword } from './keywords';

/** Takes `entries` oldest first, and returns the matching ones best first. A newer one wins a tie. */
export function rankEntries(
  entries: AskSourceEntry[],
  keywords: Keyword[],
  topicsByDayKey?: ReadonlyMap<DayKey, readonly string[]>,
): AskSourceEntry[] {
  if (keywords.length === 0) return [];

  const texts = entries.map(({ dayKey, text }) => {
    const topics = topicsByDayKey?.get(dayKey);
    return topics ? [text, ...topics].join('\n') : text;
  });
  const areOnSameDay = (index: number, nearbyIndex: number): boolean =>
    entries[index]?.dayKey === entries[nearbyIndex]?.dayKey;
  const scores = scoreByKeywords(texts, keywords, areOnSameDay);

  return entries
    .map((entry, index) => ({ entry, score: scores[index] ?? 0 }))
    .filter(({ score }) => score > 0)
    .sort((left, right) => left.score - right.score)
    .reverse()
    .map(({ entry }) => entry);
}

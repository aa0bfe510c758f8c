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
    return topics ? `${text}\n${topics.join('\n')}` : text;
  });
  const areOnSameDay = (index: number, nearbyIndex: number): boolean =>
    entries[index]?.dayKey === entries[nearbyIndex]?.dayKey;
  const scores = scoreByKeywords(texts, keywords, areOnSameDay);

  // Thousands of entries can match, but they have few distinct scores, so only those are sorted.
  const entriesByScore = new Map<number, AskSourceEntry[]>();
  entries.forEach((entry, index) => {
    const score = scores[index] ?? 0;
    if (score === 0) return;
    if (!entriesByScore.has(score)) entriesByScore.set(score, []);
    entriesByScore.get(score)?.push(entry);
  });
  return [...entriesByScore]
    .sort(([leftScore], [rightScore]) => rightScore - leftScore)
    .flatMap(([, tiedEntries]) => tiedEntries.reverse());
}

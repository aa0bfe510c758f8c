import type { DayKey } from '../calendar';

/** An entry often continues the one before it, without naming the subject again. */
const NEIGHBOR_SHARES = [
  { offset: -2, share: 0.35 },
  { offset: -1, share: 0.5 },
  { offset: 1, share: 0.1 },
  { offset: 2, share: 0.35 },
];
const DAY_SHARE = 0.5;

/** Adds part of the scores of the same day's adjacent entries. Both lists are oldest first. */
export function addNeighborScores(scores: number[], dayKeys: DayKey[]): number[] {
  const totals = [...scores];
  scores.forEach((score, sourceIndex) => {
    if (score === 0) return;
    for (const { offset, share } of NEIGHBOR_SHARES) {
      const index = sourceIndex - offset;
      if (dayKeys[index] === dayKeys[sourceIndex])
        totals[index] = (totals[index] ?? 0) + share * score;
    }
  });
  return totals;
}

/** Adds part of the best score of each entry's day, so that a relevant day comes more whole. */
export function addDayScores(scores: number[], dayKeys: DayKey[]): number[] {
  const bestScoresByDayKey = new Map<DayKey, number>();
  dayKeys.forEach((dayKey, index) => {
    const score = scores[index] ?? 0;
    if (score > (bestScoresByDayKey.get(dayKey) ?? 0)) bestScoresByDayKey.set(dayKey, score);
  });
  return dayKeys.map(
    (dayKey, index) => (scores[index] ?? 0) + DAY_SHARE * (bestScoresByDayKey.get(dayKey) ?? 0),
  );
}

import { MAX_ASK_TEXT_LENGTH } from '../api';
import type { AskSourceEntry, SelectedEntry } from './ask-entry';
import type { Keyword } from './keywords';
import { selectPassages } from './passages';

export interface WeightedEntry {
  entry: AskSourceEntry;
  /** The entry's share of the budget, relative to the others. */
  weight: number;
}

/** Short entries stay whole, and long ones divide what is left of the budget by their weights. */
export function fitTextBudget(items: WeightedEntry[], keywords: Keyword[]): SelectedEntry[] {
  const getDemand = ({ entry, weight }: WeightedEntry): number => entry.text.length / weight;
  const textsByItem = new Map<WeightedEntry, string>();
  let remainingLength = MAX_ASK_TEXT_LENGTH;
  let remainingWeight = items.reduce((sum, item) => sum + item.weight, 0);

  for (const item of [...items].sort((left, right) => getDemand(left) - getDemand(right))) {
    const share = Math.min(1, item.weight / remainingWeight);
    const text = selectPassages(item.entry.text, keywords, Math.floor(remainingLength * share));
    textsByItem.set(item, text);
    remainingLength -= text.length;
    remainingWeight -= item.weight;
  }

  return items.map((item) => ({
    id: item.entry.id,
    dayKey: item.entry.dayKey,
    text: textsByItem.get(item) ?? '',
  }));
}

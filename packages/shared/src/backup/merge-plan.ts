import type { AskMessage, DiaryRecords, Entry, Review, Session } from '../diary';

/** The fields that identify each record. `DiaryRecords` is assignable to this. */
export interface RecordIdentities {
  entries: Pick<Entry, 'id'>[];
  sessions: Pick<Session, 'dayKey'>[];
  reviews: Pick<Review, 'kind' | 'periodStart'>[];
  askMessages: Pick<AskMessage, 'id'>[];
}

export interface MergePlan {
  newRecords: DiaryRecords;
  /** Imported records that the phone already has, or that the file repeats. */
  duplicateRecordCount: number;
}

export function countRecords(records: Record<keyof DiaryRecords, unknown[]>): number {
  const { entries, sessions, reviews, askMessages } = records;
  return entries.length + sessions.length + reviews.length + askMessages.length;
}

/** Selects the imported records that can be saved without replacing one on the phone. */
export function planMerge(existing: RecordIdentities, imported: DiaryRecords): MergePlan {
  const newRecords = {
    entries: selectNewRecords(existing.entries, imported.entries, ({ id }) => id),
    sessions: selectNewRecords(existing.sessions, imported.sessions, ({ dayKey }) => dayKey),
    reviews: selectNewRecords(
      existing.reviews,
      imported.reviews,
      ({ kind, periodStart }) => `${kind}:${periodStart}`,
    ),
    askMessages: selectNewRecords(existing.askMessages, imported.askMessages, ({ id }) => id),
  };
  return { newRecords, duplicateRecordCount: countRecords(imported) - countRecords(newRecords) };
}

function selectNewRecords<Identity, Imported extends Identity>(
  existing: Identity[],
  imported: Imported[],
  getKey: (record: Identity) => string,
): Imported[] {
  const usedKeys = new Set(existing.map(getKey));
  const newRecords: Imported[] = [];
  for (const record of imported) {
    const key = getKey(record);
    if (!usedKeys.has(key)) newRecords.push(record);
    usedKeys.add(key);
  }
  return newRecords;
}

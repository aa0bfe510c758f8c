import type { Entry } from '@sotto/shared';
import { z } from 'zod';

import { getEntryKey } from './entries';
import type { RecordStore } from './record-store';

const DRAFT_KEY = 'draft';

export async function readDraft(store: RecordStore): Promise<string> {
  return (await store.read(DRAFT_KEY, z.string())) ?? '';
}

export function saveDraft(store: RecordStore, text: string): Promise<void> {
  return store.write({ [DRAFT_KEY]: text });
}

/** One transaction, so that a kill leaves the text as a draft or as an entry, never as both. */
export function replaceDraftWithEntry(store: RecordStore, entry: Entry): Promise<void> {
  return store.write({ [getEntryKey(entry)]: entry, [DRAFT_KEY]: '' });
}

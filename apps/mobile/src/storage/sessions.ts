import { sessionSchema, type DayKey, type DayRange, type Session } from '@sotto/shared';

import { createCachedReader } from './cached-reader';
import { extractDayKey, listKeysInRange } from './day-keys';
import type { RecordStore } from './record-store';

export const SESSION_PREFIX = 'session:';

export function getSessionKey(dayKey: DayKey): string {
  return SESSION_PREFIX + dayKey;
}

/** Lists the coached days of `range`, or all of them, oldest first. Reads no record. */
export function listSessionDayKeys(store: RecordStore, range?: DayRange): DayKey[] {
  return listKeysInRange(store, SESSION_PREFIX, range).map((key) =>
    extractDayKey(key, SESSION_PREFIX),
  );
}

export function readSession(store: RecordStore, dayKey: DayKey): Promise<Session | null> {
  return store.read(getSessionKey(dayKey), sessionSchema);
}

/** Oldest first. */
export function readSessionsInRange(store: RecordStore, range: DayRange): Promise<Session[]> {
  return store.readMany(listKeysInRange(store, SESSION_PREFIX, range), sessionSchema);
}

/** Returns every session, oldest first. A later call reads only those that have changed. */
export const readAllSessions = createCachedReader({
  prefix: SESSION_PREFIX,
  schema: sessionSchema,
});

/** Returns the last `sessionCount` sessions before `dayKey`, oldest first. */
export async function readSessionsBefore(
  store: RecordStore,
  dayKey: DayKey,
  sessionCount: number,
): Promise<Session[]> {
  const ownKey = getSessionKey(dayKey);
  const keys = store.listKeys(SESSION_PREFIX, ownKey).slice(-sessionCount - 1);
  return store.readMany(keys.filter((key) => key !== ownKey).slice(-sessionCount), sessionSchema);
}

export function saveSession(store: RecordStore, session: Session): Promise<void> {
  return store.write({ [getSessionKey(session.dayKey)]: session });
}

export function deleteSession(store: RecordStore, dayKey: DayKey): Promise<void> {
  return store.remove([getSessionKey(dayKey)]);
}

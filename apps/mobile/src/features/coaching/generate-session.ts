import {
  buildCoachRequest,
  createSession,
  formatTimestamp,
  MAX_EARLIER_SESSION_COUNT,
  RECURRING_PHRASE_WINDOW_DAYS,
  shiftDayKey,
  type CoachRequest,
  type DayKey,
  type Entry,
  type Session,
} from '@sotto/shared';

import type { Runtime } from '@/runtime';
import { readDayEntries, readEntriesInRange } from '@/storage/entries';
import { runIdempotentCall } from '@/storage/idempotency-keys';
import type { RecordStore } from '@/storage/record-store';
import { getSessionKey, readSessionsBefore, saveSession } from '@/storage/sessions';
import { readProfile } from '@/storage/settings';

/** Reads the day and a bounded stretch before it, however old the diary is. */
export async function readCoachRequest(
  store: RecordStore,
  dayKey: DayKey,
): Promise<{ request: CoachRequest; dayEntries: Entry[] }> {
  const startDayKey = shiftDayKey(dayKey, -RECURRING_PHRASE_WINDOW_DAYS);
  const [profile, dayEntries, windowEntries, earlierSessions] = await Promise.all([
    readProfile(store),
    readDayEntries(store, dayKey),
    readEntriesInRange(store, { startDayKey, endDayKey: shiftDayKey(dayKey, -1) }),
    readSessionsBefore(store, dayKey, MAX_EARLIER_SESSION_COUNT),
  ]);
  // A session counts only while its entries are unchanged, so those of older ones are read too.
  const olderEntries = await Promise.all(
    earlierSessions
      .filter((session) => session.dayKey < startDayKey)
      .map((session) => readDayEntries(store, session.dayKey)),
  );
  const earlierEntries = [...olderEntries.flat(), ...windowEntries];

  const request = buildCoachRequest({
    profile,
    dayKey,
    dayEntries,
    earlierEntries,
    earlierSessions,
  });
  return { request, dayEntries };
}

/** Coaches a day and saves the session. An earlier session is replaced only on success. */
export async function generateSession(runtime: Runtime, dayKey: DayKey): Promise<Session> {
  const { services, store, relay } = runtime;
  const createdAt = formatTimestamp(new Date());
  const { request, dayEntries } = await readCoachRequest(store, dayKey);

  return runIdempotentCall(store, {
    scope: getSessionKey(dayKey),
    createId: services.system.createId,
    async sendAndSave(idempotencyKey) {
      const session = createSession({
        id: services.system.createId(),
        createdAt,
        dayKey,
        skill: request.focus.skill,
        entries: dayEntries,
        recurringPhrases: request.recurringPhrases,
        reply: await relay.requestSession(request, idempotencyKey),
      });
      await saveSession(store, session);
      return session;
    },
  });
}

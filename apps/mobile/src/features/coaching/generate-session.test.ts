import { shiftDayKey } from '@sotto/shared';

import { deleteEntry, saveEntryText } from '@/features/entries/entry-changes';
import { openRuntime } from '@/runtime/open-runtime';
import { readSession } from '@/storage/sessions';
import { buildEntry, buildSession, PAID_WALLET } from '@test/builders';
import { installFakeClock, TODAY } from '@test/clock';
import { collectKilledPhones } from '@test/killed-phones';
import { createOnboardedPhone, openDiary } from '@test/open-diary';
import { generateSession, readCoachRequest } from './generate-session';

const COACH_ROUTE = 'POST /v1/coach';
const ENTRY = buildEntry(TODAY, 'Walked by the river.');
const PAID_DAY = { entries: [ENTRY], wallet: PAID_WALLET };

beforeEach(installFakeClock);

function buildCoachedDays(dayCount: number) {
  const entries = Array.from({ length: dayCount }, (_, index) =>
    buildEntry(shiftDayKey(TODAY, -index - 1), 'An ordinary day.'),
  );
  return { entries: [ENTRY, ...entries], sessions: entries.map((entry) => buildSession(entry)) };
}

test('ends with one session and one charge after a kill at any step', async () => {
  const phones = await collectKilledPhones(
    () => createOnboardedPhone(PAID_DAY),
    (runtime) => generateSession(runtime, TODAY),
  );

  for (const phone of phones) {
    const runtime = await openRuntime(phone);
    if (!(await readSession(runtime.store, TODAY))) await generateSession(runtime, TODAY);

    expect(phone.keyValueStorage.listRecords('session:')).toHaveLength(1);
    expect(phone.relay.wallet.credits).toBe(7);
  }
});

test('charges again for coaching a day again', async () => {
  const diary = await openDiary(PAID_DAY);

  await generateSession(diary, TODAY);
  await generateSession(diary, TODAY);

  expect(diary.phone.relay.wallet.credits).toBe(4);
});

test('drops a quote that is not in the entries', async () => {
  const diary = await openDiary(PAID_DAY);
  diary.phone.relay.intercept(COACH_ROUTE, (_request, handleNormally) => {
    const { status, data } = handleNormally();
    return { status, data: { ...data, quotes: ['by the river', 'by the sea'] } };
  });

  const session = await generateSession(diary, TODAY);

  expect(session.quotes).toEqual(['by the river']);
});

test('sends the summaries of the 14 latest earlier sessions', async () => {
  const { store } = await openDiary(buildCoachedDays(20));

  const { request } = await readCoachRequest(store, TODAY);

  expect(request.earlierSessions).toHaveLength(14);
  expect(request.earlierSessions.at(-1)?.dayKey).toBe('2027-01-10');
});

test('sends the summary of a session from months ago', async () => {
  const oldEntry = buildEntry('2026-06-01', 'Long ago.');
  const { store } = await openDiary({
    entries: [oldEntry, ENTRY],
    sessions: [buildSession(oldEntry)],
  });

  const { request } = await readCoachRequest(store, TODAY);

  expect(request.earlierSessions).toMatchObject([{ summary: 'Summary of 2026-06-01' }]);
});

test('gives a past day context from before that day only', async () => {
  const { store } = await openDiary(buildCoachedDays(3));

  const { request } = await readCoachRequest(store, '2027-01-09');

  expect(request.earlierSessions.map(({ dayKey }) => dayKey)).toEqual(['2027-01-08']);
});

test('reads as many records from a diary of three years as from one of two months', async () => {
  const readCounts = [];
  for (const dayCount of [60, 1095]) {
    const { store, phone } = await openDiary(buildCoachedDays(dayCount));
    phone.keyValueStorage.readKeys = [];
    await readCoachRequest(store, TODAY);
    readCounts.push(phone.keyValueStorage.readKeys.length);
  }

  expect(readCounts[1]).toBe(readCounts[0]);
});

test('leaves a session out of later requests when its entry was edited during the call', async () => {
  const earlierEntry = buildEntry('2027-01-10', 'Secret interview at the museum.');
  const diary = await openDiary({ entries: [earlierEntry, ENTRY] });
  diary.phone.relay.intercept(COACH_ROUTE, async (_request, handleNormally) => {
    jest.advanceTimersByTime(1000);
    await saveEntryText(diary, earlierEntry, 'A quiet day.');
    jest.advanceTimersByTime(1000);
    return handleNormally();
  });
  await generateSession(diary, earlierEntry.dayKey);

  const { request } = await readCoachRequest(diary.store, TODAY);

  expect(request.earlierSessions).toEqual([]);
});

describe('after one entry is deleted and another is edited', () => {
  const deleted = buildEntry('2027-01-08', 'Quarrel with the landlord again.');
  const edited = buildEntry('2027-01-09', 'Secret interview at the museum.');
  const untouched = buildEntry('2027-01-10', 'Baked bread.');
  const sessions = [deleted, edited, untouched].map((entry) =>
    buildSession(entry, { summary: entry.text, tryItem: entry.text }),
  );

  async function openChangedDiary() {
    const diary = await openDiary({ entries: [deleted, edited, untouched, ENTRY], sessions });
    await deleteEntry(diary, deleted);
    await saveEntryText(diary, edited, 'A quiet day.');
    return diary;
  }

  test('a coach request holds neither their old wording nor their summaries', async () => {
    const diary = await openChangedDiary();

    await generateSession(diary, TODAY);

    const requestJson = JSON.stringify(diary.phone.relay.listRequests(COACH_ROUTE));
    expect(requestJson).toContain('Baked bread');
    expect(requestJson).not.toMatch(/landlord|museum/);
  });

  test('their past sessions read as before', async () => {
    const { phone } = await openChangedDiary();

    expect(phone.keyValueStorage.listRecords('session:')).toEqual(sessions);
  });
});

import { shiftDayKey } from '@sotto/shared';

import { deleteEntry, saveEntryText } from '@/features/entries/entry-changes';
import { openRuntime } from '@/runtime';
import { readSession } from '@/storage/sessions';
import { buildEntry, buildSession } from '@test/builders';
import { collectKilledPhones, openDiary } from '@test/diary-fixtures';
import { createFakePhone } from '@test/fake-phone';
import { generateSession, readCoachRequest } from './generate-session';

const DAY_KEY = '2027-01-11';
const COACH = 'POST /v1/coach';
const ENTRY = buildEntry(DAY_KEY, 'Walked by the river.');

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(`${DAY_KEY}T21:00:00Z`), doNotFake: ['setImmediate'] });
});

function openPaidDiary(records = { entries: [ENTRY] }) {
  const phone = createFakePhone();
  phone.relay.initialWallet = { credits: 10, trialDaysLeft: 0 };
  return openDiary(records, {}, phone);
}

function buildCoachedDays(dayCount: number) {
  const entries = Array.from({ length: dayCount }, (_, index) =>
    buildEntry(shiftDayKey(DAY_KEY, -index - 1), 'An ordinary day.'),
  );
  return { entries: [ENTRY, ...entries], sessions: entries.map((entry) => buildSession(entry)) };
}

test('ends with one session and one charge after a kill at any step', async () => {
  const phones = await collectKilledPhones(
    async () => (await openPaidDiary()).phone,
    (runtime) => generateSession(runtime, DAY_KEY),
  );

  for (const phone of phones) {
    const runtime = await openRuntime(phone);
    if (!(await readSession(runtime.store, DAY_KEY))) await generateSession(runtime, DAY_KEY);

    expect(phone.keyValueStorage.listRecords('session:')).toHaveLength(1);
    expect(phone.relay.wallet.credits).toBe(7);
  }
});

test('charges again for coaching a day again', async () => {
  const diary = await openPaidDiary();

  await generateSession(diary, DAY_KEY);
  await generateSession(diary, DAY_KEY);

  expect(diary.phone.relay.wallet.credits).toBe(4);
});

test('drops a quote that is not in the entries', async () => {
  const diary = await openPaidDiary();
  diary.phone.relay.intercept(COACH, (_request, handleNormally) => {
    const { status, data } = handleNormally();
    return { status, data: { ...data, quotes: ['by the river', 'by the sea'] } };
  });

  const session = await generateSession(diary, DAY_KEY);

  expect(session.quotes).toEqual(['by the river']);
});

test('sends the summaries of the 14 latest earlier sessions', async () => {
  const { store } = await openDiary(buildCoachedDays(20));

  const { request } = await readCoachRequest(store, DAY_KEY);

  expect(request.earlierSessions).toHaveLength(14);
  expect(request.earlierSessions.at(-1)?.dayKey).toBe('2027-01-10');
});

test('sends the summary of a session from months ago', async () => {
  const oldEntry = buildEntry('2026-06-01', 'Long ago.');
  const { store } = await openDiary({
    entries: [oldEntry, ENTRY],
    sessions: [buildSession(oldEntry)],
  });

  const { request } = await readCoachRequest(store, DAY_KEY);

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
    await readCoachRequest(store, DAY_KEY);
    readCounts.push(phone.keyValueStorage.readKeys.length);
  }

  expect(readCounts[1]).toBe(readCounts[0]);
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

    await generateSession(diary, DAY_KEY);

    const requestJson = JSON.stringify(diary.phone.relay.listRequests(COACH));
    expect(requestJson).toContain('Baked bread');
    expect(requestJson).not.toMatch(/landlord|museum/);
  });

  test('their past sessions read as before', async () => {
    const { phone } = await openChangedDiary();

    expect(phone.keyValueStorage.listRecords('session:')).toEqual(sessions);
  });
});

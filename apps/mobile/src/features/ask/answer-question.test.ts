import type { AskRequest } from '@sotto/shared';

import { openRuntime, type Runtime } from '@/runtime/open-runtime';
import { clearAskMessages, readAskMessages, saveQuestion } from '@/storage/ask-messages';
import { getEntryKey, saveEntry } from '@/storage/entries';
import { buildEntry, buildSession, PAID_WALLET } from '@test/builders';
import { installFakeClock, TODAY } from '@test/clock';
import type { FakePhone } from '@test/fake-phone';
import { collectKilledPhones } from '@test/killed-phones';
import { createOnboardedPhone, openDiary } from '@test/open-diary';
import { answerQuestion, createQuestion, preloadDiary } from './answer-question';
import { groupExchanges } from './exchanges';

const ASK_ROUTE = 'POST /v1/ask';
const LISBON = buildEntry('2027-01-01', 'Took the tram across Lisbon.');

beforeEach(installFakeClock);

async function askQuestion(runtime: Runtime, text: string) {
  jest.advanceTimersByTime(1000);
  const question = createQuestion(runtime, text);
  await saveQuestion(runtime.store, question);
  return answerQuestion(runtime, { question, scope: 'matching' });
}

function getLastRequest(phone: FakePhone): AskRequest {
  return phone.relay.listRequests(ASK_ROUTE).at(-1)?.body;
}

function editEntry({ store }: Runtime, entry: typeof LISBON, text: string) {
  jest.advanceTimersByTime(1000);
  return saveEntry(store, { ...entry, text, editedAt: new Date().toISOString() });
}

test('keeps only the citations of days that were sent', async () => {
  const { phone, ...runtime } = await openDiary({ entries: [LISBON] });
  const citedDayKeys = ['2020-05-05', LISBON.dayKey];
  const data = { answer: 'Lisbon.', citedDayKeys, isCrisis: false, creditsCharged: 0 };
  phone.relay.intercept(ASK_ROUTE, () => ({ status: 200, data }));

  const answer = await askQuestion(runtime, 'Which tram?');

  expect(answer.citedDayKeys).toEqual([LISBON.dayKey]);
});

test('sends the last exchange and its cited entries with a follow-up', async () => {
  const { phone, ...runtime } = await openDiary({ entries: [LISBON] });
  const firstAnswer = await askQuestion(runtime, 'Which tram?');

  await askQuestion(runtime, 'And who was there?');

  expect(getLastRequest(phone)).toMatchObject({
    earlierExchanges: [{ question: 'Which tram?', answer: firstAnswer.text }],
    entries: [{ dayKey: LISBON.dayKey, text: LISBON.text }],
  });
});

describe('session topics', () => {
  const contents = { entries: [LISBON], sessions: [buildSession(LISBON, { topics: ['holiday'] })] };

  test('count as keywords', async () => {
    const runtime = await openDiary(contents);

    expect((await askQuestion(runtime, 'Which holiday?')).citedDayKeys).toEqual([LISBON.dayKey]);
  });

  test('stop counting once a source entry is edited', async () => {
    const { phone, ...runtime } = await openDiary(contents);
    await editEntry(runtime, LISBON, 'Stayed in.');

    await askQuestion(runtime, 'Which holiday?');

    expect(phone.relay.listRequests(ASK_ROUTE)).toEqual([]);
  });
});

test('sends no old wording, summary or quoting answer of a deleted or an edited entry', async () => {
  const deleted = buildEntry('2027-01-04', 'By the river I argued with Priya.');
  const edited = buildEntry('2027-01-05', 'By the river I thought of resigning.');
  const { phone, ...runtime } = await openDiary({
    entries: [deleted, edited],
    sessions: [
      buildSession(deleted, { summary: 'A quarrel.' }),
      buildSession(edited, { summary: 'Doubts about the job.' }),
    ],
  });
  expect((await askQuestion(runtime, 'What happened by the river?')).text).toMatch(
    /Priya.*resigning/,
  );
  await runtime.store.remove([getEntryKey(deleted)]);
  await editEntry(runtime, edited, 'By the river I fed the ducks.');

  await askQuestion(runtime, 'And what else by the river?');

  const requestJson = JSON.stringify(getLastRequest(phone));
  expect(requestJson).toContain('fed the ducks');
  expect(requestJson).not.toMatch(/Priya|resigning|quarrel|Doubts/);
});

test('leaves an answer out of follow-ups when its entry was edited during the call', async () => {
  const { phone, ...runtime } = await openDiary({ entries: [LISBON] });
  const restoreRoute = phone.relay.intercept(ASK_ROUTE, async (_request, handleNormally) => {
    await editEntry(runtime, LISBON, 'Took the tram home.');
    jest.advanceTimersByTime(1000);
    return handleNormally();
  });
  await askQuestion(runtime, 'Which tram?');
  restoreRoute();

  await askQuestion(runtime, 'And that tram again?');

  expect(getLastRequest(phone).earlierExchanges).toEqual([]);
});

test('reads no entry or session for a question after the diary was preloaded', async () => {
  const { phone, ...runtime } = await openDiary({
    entries: [LISBON],
    sessions: [buildSession(LISBON)],
  });
  await preloadDiary(runtime.store);
  phone.keyValueStorage.readKeys = [];

  await askQuestion(runtime, 'How was Lisbon?');

  expect(phone.keyValueStorage.readKeys.filter((key) => /^(entry|session):/.test(key))).toEqual([]);
});

test('reads no entry or session again for a second question', async () => {
  const { phone, ...runtime } = await openDiary({
    entries: [LISBON],
    sessions: [buildSession(LISBON)],
  });
  await askQuestion(runtime, 'Which tram?');
  phone.keyValueStorage.readKeys = [];

  await askQuestion(runtime, 'How was Lisbon?');

  expect(phone.keyValueStorage.readKeys.filter((key) => /^(entry|session):/.test(key))).toEqual([]);
});

test('does not save a reply that arrives after the thread was cleared', async () => {
  const { phone, ...runtime } = await openDiary({ entries: [LISBON] });
  phone.relay.intercept(ASK_ROUTE, async (_request, handleNormally) => {
    await clearAskMessages(runtime.store);
    return handleNormally();
  });

  await askQuestion(runtime, 'Which tram?');

  expect(phone.keyValueStorage.listRecords('ask:')).toEqual([]);
});

test('resolves a retried question against the day on which it was asked', async () => {
  const { phone, ...runtime } = await openDiary({ entries: [LISBON] });
  const question = createQuestion(runtime, 'Which tram?');
  await saveQuestion(runtime.store, question);
  jest.setSystemTime(new Date('2027-01-20T09:00:00'));

  await answerQuestion(runtime, { question, scope: 'matching' });

  expect(getLastRequest(phone).referenceDayKey).toBe(TODAY);
});

test('ends with one answer and one charge after a kill at any step', async () => {
  const phones = await collectKilledPhones(
    () => createOnboardedPhone({ entries: [LISBON], wallet: PAID_WALLET }),
    (runtime) => askQuestion(runtime, 'Which tram?'),
  );

  for (const phone of phones) {
    const runtime = await openRuntime(phone);
    for (const { question, answer } of groupExchanges(await readAskMessages(runtime.store))) {
      if (question && !answer) await answerQuestion(runtime, { question, scope: 'matching' });
    }

    const texts = phone.keyValueStorage.listRecords('ask:').map((message) => message.text);
    expect(texts).toEqual(['Which tram?', `You wrote: ${LISBON.text}`]);
    expect(phone.relay.wallet.credits).toBe(9);
  }
});

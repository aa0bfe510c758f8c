import type { AskRequest } from '@sotto/shared';

import { openRuntime, type Runtime } from '@/runtime';
import { clearAskMessages, readAskMessages, saveQuestion } from '@/storage/ask-messages';
import { getEntryKey, saveEntry } from '@/storage/entries';
import type { FakePhone } from '@test/fake-phone';
import { KillSwitch } from '@test/kill-switch';
import { createOnboardedPhone, TODAY } from '@test/launch-app';
import { buildEntry, buildSession } from '../../../../../packages/shared/test/diary-builders';
import { answerQuestion, createQuestion, preloadDiary } from './answer-question';
import { groupExchanges } from './exchanges';

const ROUTE = 'POST /v1/ask';
const LISBON = buildEntry('2027-01-01', 'Took the tram across Lisbon.');
const PAID_WALLET = { credits: 10, trialDaysLeft: 0 };

async function askQuestion(runtime: Runtime, text: string) {
  jest.advanceTimersByTime(1000);
  const question = createQuestion(runtime, text);
  await saveQuestion(runtime.store, question);
  return answerQuestion(runtime, { question, scope: 'matching' });
}

function getLastRequest(phone: FakePhone): AskRequest {
  return phone.relay.listRequests(ROUTE).at(-1)?.body;
}

function editEntry({ store }: Runtime, entry: typeof LISBON, text: string) {
  jest.advanceTimersByTime(1000);
  return saveEntry(store, { ...entry, text, editedAt: new Date().toISOString() });
}

test('keeps only the citations of days that were sent', async () => {
  const phone = await createOnboardedPhone({ entries: [LISBON] });
  const citedDayKeys = ['2020-05-05', LISBON.dayKey];
  const data = { answer: 'Lisbon.', citedDayKeys, isCrisis: false, creditsCharged: 0 };
  phone.relay.intercept(ROUTE, () => ({ status: 200, data }));

  const answer = await askQuestion(await openRuntime(phone), 'Which tram?');

  expect(answer.citedDayKeys).toEqual([LISBON.dayKey]);
});

test('sends the last exchange and its cited entries with a follow-up', async () => {
  const phone = await createOnboardedPhone({ entries: [LISBON] });
  const runtime = await openRuntime(phone);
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
    const runtime = await openRuntime(await createOnboardedPhone(contents));

    expect((await askQuestion(runtime, 'Which holiday?')).citedDayKeys).toEqual([LISBON.dayKey]);
  });

  test('stop counting once a source entry is edited', async () => {
    const phone = await createOnboardedPhone(contents);
    const runtime = await openRuntime(phone);
    await editEntry(runtime, LISBON, 'Stayed in.');

    await askQuestion(runtime, 'Which holiday?');

    expect(phone.relay.listRequests(ROUTE)).toEqual([]);
  });
});

test('sends no old wording, summary or quoting answer of a deleted or an edited entry', async () => {
  const deleted = buildEntry('2027-01-04', 'By the river I argued with Priya.');
  const edited = buildEntry('2027-01-05', 'By the river I thought of resigning.');
  const phone = await createOnboardedPhone({
    entries: [deleted, edited],
    sessions: [
      buildSession(deleted, { summary: 'A quarrel.' }),
      buildSession(edited, { summary: 'Doubts about the job.' }),
    ],
  });
  const runtime = await openRuntime(phone);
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
  const phone = await createOnboardedPhone({ entries: [LISBON] });
  const runtime = await openRuntime(phone);
  const restoreRoute = phone.relay.intercept(ROUTE, async (_request, handleNormally) => {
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
  const phone = await createOnboardedPhone({ entries: [LISBON], sessions: [buildSession(LISBON)] });
  const runtime = await openRuntime(phone);
  await preloadDiary(runtime.store);
  phone.keyValueStorage.readKeys = [];

  await askQuestion(runtime, 'How was Lisbon?');

  expect(phone.keyValueStorage.readKeys.filter((key) => /^(entry|session):/.test(key))).toEqual([]);
});

test('reads no entry or session again for a second question', async () => {
  const phone = await createOnboardedPhone({ entries: [LISBON], sessions: [buildSession(LISBON)] });
  const runtime = await openRuntime(phone);
  await askQuestion(runtime, 'Which tram?');
  phone.keyValueStorage.readKeys = [];

  await askQuestion(runtime, 'How was Lisbon?');

  expect(phone.keyValueStorage.readKeys.filter((key) => /^(entry|session):/.test(key))).toEqual([]);
});

test('does not save a reply that arrives after the thread was cleared', async () => {
  const phone = await createOnboardedPhone({ entries: [LISBON] });
  const runtime = await openRuntime(phone);
  phone.relay.intercept(ROUTE, async (_request, handleNormally) => {
    await clearAskMessages(runtime.store);
    return handleNormally();
  });

  await askQuestion(runtime, 'Which tram?');

  expect(phone.keyValueStorage.listRecords('ask:')).toEqual([]);
});

test('resolves a retried question against the day on which it was asked', async () => {
  const phone = await createOnboardedPhone({ entries: [LISBON] });
  const runtime = await openRuntime(phone);
  const question = createQuestion(runtime, 'Which tram?');
  await saveQuestion(runtime.store, question);
  jest.setSystemTime(new Date('2027-01-20T09:00:00'));

  await answerQuestion(runtime, { question, scope: 'matching' });

  expect(getLastRequest(phone).referenceDayKey).toBe(TODAY);
});

test.each([
  ['saving the question', 1],
  ['the call', 2],
  ['saving the answer', 3],
])('ends with one answer and one charge when killed after %s', async (_step, effectCount) => {
  const phone = await createOnboardedPhone({ entries: [LISBON], wallet: PAID_WALLET });
  const killSwitch = new KillSwitch();
  const killedRuntime = await openRuntime(killSwitch.guardServices(phone));
  await killedRuntime.credentials.getToken();
  killSwitch.killAfterEffects(effectCount);
  void askQuestion(killedRuntime, 'Which tram?');
  await jest.advanceTimersByTimeAsync(0);
  expect(killSwitch.isKilled).toBe(true);

  const runtime = await openRuntime(phone);
  for (const { question, answer } of groupExchanges(await readAskMessages(runtime.store))) {
    if (question && !answer) await answerQuestion(runtime, { question, scope: 'matching' });
  }

  const texts = phone.keyValueStorage.listRecords('ask:').map((message) => message.text);
  expect(texts).toEqual(['Which tram?', `You wrote: ${LISBON.text}`]);
  expect(phone.relay.wallet.credits).toBe(9);
});

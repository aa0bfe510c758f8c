import { getLastFullPeriod, hasUnchangedSources } from '@sotto/shared';

import { openRuntime } from '@/runtime';
import { getEntryKey, saveEntry } from '@/storage/entries';
import { readReviews } from '@/storage/reviews';
import { KillSwitch } from '@test/kill-switch';
import { createOnboardedPhone, TODAY } from '@test/launch-app';
import {
  buildEntry,
  buildReview,
  buildSession,
} from '../../../../../packages/shared/test/diary-builders';
import { generateReview } from './generate-review';

const ROUTE = 'POST /v1/review';
const WEEK = getLastFullPeriod('week', TODAY, 1);
const MONTH = getLastFullPeriod('month', TODAY, 1);
const ENTRY = buildEntry('2027-01-05', 'Walked by the river.');
const PAID_WALLET = { credits: 20, trialDaysLeft: 0 };

test('sends a month its weekly reviews and the review of the month before', async () => {
  const november = buildEntry('2026-11-02', 'Started the labels.');
  const december = buildEntry('2026-12-30', 'Flew to Lisbon.');
  const january = buildEntry('2027-01-02', 'Flew home.');
  const phone = await createOnboardedPhone({
    entries: [november, december, january],
    reviews: [
      buildReview({
        kind: 'month',
        periodStart: '2026-11-01',
        periodEnd: '2026-11-30',
        text: 'November.',
        entryIds: [november.id],
      }),
      buildReview({
        kind: 'week',
        periodStart: '2026-12-28',
        periodEnd: '2027-01-03',
        text: 'New Year.',
        entryIds: [december.id, january.id],
      }),
    ],
  });

  await generateReview(await openRuntime(phone), MONTH);

  expect(phone.relay.listRequests(ROUTE)[0]?.body.earlierReviews).toMatchObject([
    { text: 'November.' },
    { text: 'New Year.' },
  ]);
});

test('sends no old wording, summary or earlier review of a deleted or an edited entry', async () => {
  const deleted = buildEntry('2026-12-08', 'I argued with Priya.');
  const edited = buildEntry('2026-12-15', 'I thought of resigning.');
  const kept = buildEntry('2026-12-08', 'Cooked for Mum.');
  const phone = await createOnboardedPhone({
    entries: [deleted, edited, kept],
    sessions: [
      buildSession(deleted, { summary: 'A quarrel.' }),
      buildSession(edited, { summary: 'Doubts about the job.' }),
    ],
    reviews: [
      buildReview({
        kind: 'week',
        periodStart: '2026-12-07',
        periodEnd: '2026-12-13',
        text: deleted.text,
        entryIds: [deleted.id],
      }),
      buildReview({
        kind: 'week',
        periodStart: '2026-12-14',
        periodEnd: '2026-12-20',
        text: edited.text,
        entryIds: [edited.id],
      }),
    ],
  });
  const runtime = await openRuntime(phone);
  await runtime.store.remove([getEntryKey(deleted)]);
  await saveEntry(runtime.store, {
    ...edited,
    text: 'I fed the ducks.',
    editedAt: new Date().toISOString(),
  });

  await generateReview(runtime, MONTH);

  const requestJson = JSON.stringify(phone.relay.listRequests(ROUTE)[0]?.body);
  expect(requestJson).toContain('fed the ducks');
  expect(requestJson).not.toMatch(/Priya|resigning|quarrel|Doubts/);
});

test('counts an edit made during the call as a change of the sources', async () => {
  const phone = await createOnboardedPhone({ entries: [ENTRY] });
  const runtime = await openRuntime(phone);
  const editedEntry = { ...ENTRY, editedAt: new Date(Date.now() + 1000).toISOString() };
  phone.relay.intercept(ROUTE, (_request, handleNormally) => {
    jest.advanceTimersByTime(2000);
    return handleNormally();
  });

  await generateReview(runtime, WEEK);

  const [review] = phone.keyValueStorage.listRecords('review:');
  expect(hasUnchangedSources(review, new Map([[ENTRY.id, editedEntry]]))).toBe(false);
});

test('charges once when the disk is full at the first save', async () => {
  const phone = await createOnboardedPhone({ entries: [ENTRY], wallet: PAID_WALLET });
  const runtime = await openRuntime(phone);
  const restoreRoute = phone.relay.intercept(ROUTE, (_request, handleNormally) => {
    phone.keyValueStorage.isDiskFull = true;
    return handleNormally();
  });
  await expect(generateReview(runtime, WEEK)).rejects.toThrow('Disk is full');
  restoreRoute();
  phone.keyValueStorage.isDiskFull = false;

  await generateReview(runtime, WEEK);

  expect(phone.relay.wallet.credits).toBe(15);
});

test.each([
  ['saving the idempotency key', 1],
  ['the call', 2],
  ['saving the review', 3],
  ['removing the idempotency key', 4],
])('ends with one review and one charge when killed after %s', async (_step, effectCount) => {
  const phone = await createOnboardedPhone({ entries: [ENTRY], wallet: PAID_WALLET });
  const killSwitch = new KillSwitch();
  const killedRuntime = await openRuntime(killSwitch.guardServices(phone));
  await killedRuntime.credentials.getToken();
  killSwitch.killAfterEffects(effectCount);
  void generateReview(killedRuntime, WEEK);
  await jest.advanceTimersByTimeAsync(0);
  expect(killSwitch.isKilled).toBe(true);

  const runtime = await openRuntime(phone);
  if ((await readReviews(runtime.store)).length === 0) await generateReview(runtime, WEEK);

  expect(phone.keyValueStorage.listRecords('review:')).toHaveLength(1);
  expect(phone.relay.wallet.credits).toBe(15);
});

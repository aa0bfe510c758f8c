import { getLastFullPeriod, hasUnchangedSources } from '@sotto/shared';

import { openRuntime } from '@/runtime/open-runtime';
import { getEntryKey, saveEntry } from '@/storage/entries';
import { readReviews } from '@/storage/reviews';
import { buildEntry, buildReview, buildSession, PAID_WALLET } from '@test/builders';
import { installFakeClock, TODAY } from '@test/clock';
import { collectKilledPhones } from '@test/killed-phones';
import { createOnboardedPhone, openDiary } from '@test/open-diary';
import { generateReview } from './generate-review';

const REVIEW_ROUTE = 'POST /v1/review';
const WEEK = getLastFullPeriod('week', TODAY, 1);
const MONTH = getLastFullPeriod('month', TODAY, 1);
const ENTRY = buildEntry('2027-01-05', 'Walked by the river.');

beforeEach(installFakeClock);

test('sends a month its weekly reviews and the review of the month before', async () => {
  const november = buildEntry('2026-11-02', 'Started the labels.');
  const december = buildEntry('2026-12-30', 'Flew to Lisbon.');
  const january = buildEntry('2027-01-02', 'Flew home.');
  const { phone, ...runtime } = await openDiary({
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

  await generateReview(runtime, MONTH);

  expect(phone.relay.listRequests(REVIEW_ROUTE)[0]?.body.earlierReviews).toMatchObject([
    { text: 'November.' },
    { text: 'New Year.' },
  ]);
});

test('sends no old wording, summary or earlier review of a deleted or an edited entry', async () => {
  const deleted = buildEntry('2026-12-08', 'I argued with Priya.');
  const edited = buildEntry('2026-12-15', 'I thought of resigning.');
  const kept = buildEntry('2026-12-08', 'Cooked for Mum.');
  const { phone, ...runtime } = await openDiary({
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
  await runtime.store.remove([getEntryKey(deleted)]);
  await saveEntry(runtime.store, {
    ...edited,
    text: 'I fed the ducks.',
    editedAt: new Date().toISOString(),
  });

  await generateReview(runtime, MONTH);

  const requestJson = JSON.stringify(phone.relay.listRequests(REVIEW_ROUTE)[0]?.body);
  expect(requestJson).toContain('fed the ducks');
  expect(requestJson).not.toMatch(/Priya|resigning|quarrel|Doubts/);
});

test('counts an edit made during the call as a change of the sources', async () => {
  const { phone, ...runtime } = await openDiary({ entries: [ENTRY] });
  const editedEntry = { ...ENTRY, editedAt: new Date(Date.now() + 1000).toISOString() };
  phone.relay.intercept(REVIEW_ROUTE, (_request, handleNormally) => {
    jest.advanceTimersByTime(2000);
    return handleNormally();
  });

  await generateReview(runtime, WEEK);

  const [review] = phone.keyValueStorage.listRecords('review:');
  expect(hasUnchangedSources(review, new Map([[ENTRY.id, editedEntry]]))).toBe(false);
});

test('charges once when the disk is full at the first save', async () => {
  const { phone, ...runtime } = await openDiary({ entries: [ENTRY], wallet: PAID_WALLET });
  const restoreRoute = phone.relay.intercept(REVIEW_ROUTE, (_request, handleNormally) => {
    phone.keyValueStorage.isDiskFull = true;
    return handleNormally();
  });
  await expect(generateReview(runtime, WEEK)).rejects.toThrow('Disk is full');
  restoreRoute();
  phone.keyValueStorage.isDiskFull = false;

  await generateReview(runtime, WEEK);

  expect(phone.relay.wallet.credits).toBe(5);
});

test('ends with one review and one charge after a kill at any step', async () => {
  const phones = await collectKilledPhones(
    () => createOnboardedPhone({ entries: [ENTRY], wallet: PAID_WALLET }),
    (runtime) => generateReview(runtime, WEEK),
  );

  for (const phone of phones) {
    const runtime = await openRuntime(phone);
    if ((await readReviews(runtime.store)).length === 0) await generateReview(runtime, WEEK);

    expect(phone.keyValueStorage.listRecords('review:')).toHaveLength(1);
    expect(phone.relay.wallet.credits).toBe(5);
  }
});

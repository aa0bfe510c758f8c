import { shiftDayKey } from '@sotto/shared';
import { screen } from 'expo-router/testing-library';

import { buildEntry, buildReview, buildSession, PAID_WALLET } from '@test/builders';
import { launchOnboardedApp } from '@test/launch-app';
import type { PhoneContents } from '@test/open-diary';
import { CRISIS_TITLE, OFFLINE_ERROR_TEXT } from '@test/screen-text';
import { setOnline } from '@test/system-events';
import { chooseMenuItem, pressControl, pressTwice } from '@test/user-actions';

const REVIEW_ROUTE = 'POST /v1/review';
const WEEK_PATH = '/review/week/2027-01-10';
const WEEK_ROW = 'Weekly review, 4 – 10 January';
const ENTRIES = [buildEntry('2027-01-05', 'Said yes.'), buildEntry('2027-01-08', 'Said no.')];
const READY_WEEK = { entries: ENTRIES, sessions: ENTRIES.map((entry) => buildSession(entry)) };
const REVIEW = buildReview({
  kind: 'week',
  periodStart: '2027-01-04',
  periodEnd: '2027-01-10',
  text: 'The first reading.',
});

function openList(contents: PhoneContents = {}) {
  return launchOnboardedApp({ ...READY_WEEK, ...contents }, '/reviews');
}

function openReview(contents: PhoneContents = {}) {
  return launchOnboardedApp({ ...READY_WEEK, reviews: [REVIEW], ...contents }, WEEK_PATH);
}

test('acceptance check 9: a week with 2 sessions yields a listed review with themes', async () => {
  await openList();

  await pressControl('Generate');
  expect(await screen.findByText('A week of 2 days.')).toBeOnTheScreen();
  await pressControl('Back');

  expect(await screen.findByRole('button', { name: WEEK_ROW })).toHaveTextContent(
    /Saying yes.*The river/,
  );
});

describe('the card of the last period', () => {
  test('offers a month with 3 entry-days at its cost', async () => {
    const entries = ['01', '15', '31'].map((day) => buildEntry(`2026-12-${day}`, 'Rain.'));
    await openList({ entries, sessions: [], wallet: PAID_WALLET });

    await pressControl('Generate · 10 credits');

    expect(await screen.findByText('A month of 3 days.')).toBeOnTheScreen();
  });

  test('says what is missing', async () => {
    await openList({ sessions: READY_WEEK.sessions.slice(1) });

    expect(await screen.findByText('A review needs 1 more day with entries.')).toBeOnTheScreen();
    expect(screen.getByText('Or 1 more session would be enough.')).toBeOnTheScreen();
  });

  test('leads to a day that can still be finished', async () => {
    await openList({ sessions: READY_WEEK.sessions.slice(1) });

    await pressControl('Finish 5 January');

    expect(screen).toHavePathname('/day/2027-01-05');
  });

  test('does not count a recording that is not yet text', async () => {
    const recording = buildEntry('2027-01-09', '', { source: 'voice', status: 'failed' });
    await openList({ entries: [...ENTRIES, recording], sessions: [] });

    expect(await screen.findByText('2 days · 0 sessions')).toBeOnTheScreen();
  });

  test('is gone once the period has its review', async () => {
    await openList({ reviews: [REVIEW] });

    await screen.findByText('Last month');

    expect(screen.queryByText(/^Last week/)).toBeNull();
  });
});

test('an empty diary gets an invitation', async () => {
  await openList({ entries: [], sessions: [] });

  expect(await screen.findByText('See the threads in your days')).toBeOnTheScreen();
});

describe('generating', () => {
  test('a double tap charges once', async () => {
    const phone = await openList({ wallet: PAID_WALLET });
    const button = await screen.findByRole('button', { name: 'Generate · 5 credits' });

    await pressTwice(button);

    expect(phone.relay.listRequests(REVIEW_ROUTE)).toHaveLength(1);
    expect(phone.relay.wallet.credits).toBe(5);
  });

  test('saves a review that arrives after its screen was left', async () => {
    const phone = await openList();
    const releaseReplies = phone.relay.holdReplies(REVIEW_ROUTE);
    await pressControl('Generate');
    await screen.findByRole('heading', { name: 'Reading your week…' });
    await pressControl('Back');

    releaseReplies();

    expect(await screen.findByRole('button', { name: WEEK_ROW })).toBeOnTheScreen();
  });

  test('offline, shows the message and makes no call', async () => {
    const phone = await openList();
    await setOnline(phone, false);

    await pressControl('Generate');

    expect(await screen.findByText(OFFLINE_ERROR_TEXT)).toBeOnTheScreen();
    expect(phone.relay.listRequests(REVIEW_ROUTE)).toEqual([]);
  });

  test('offers Retry after a failure', async () => {
    const phone = await openList();
    const restoreRoute = phone.relay.failRoute(REVIEW_ROUTE, 'provider_failed');
    await pressControl('Generate');
    restoreRoute();

    await pressControl('Retry');

    expect(await screen.findByText('A week of 2 days.')).toBeOnTheScreen();
  });

  test('opens the buy prompt when there are too few credits', async () => {
    await openList({ wallet: { credits: 2, trialDaysLeft: 0 } });

    await pressControl('Generate · 5 credits');

    expect(await screen.findByText('3 more credits needed')).toBeOnTheScreen();
  });

  test('no longer reports too few credits after a purchase', async () => {
    await openList({ wallet: { credits: 2, trialDaysLeft: 0 } });
    await pressControl('Generate · 5 credits');
    await pressControl('Buy credits');

    await pressControl(/^Buy 150 credits/);

    expect(await screen.findByText('This review hasn’t been written')).toBeOnTheScreen();
    expect(screen.queryByText(/enough credits/)).toBeNull();
  });

  test('no longer reports being offline after a reconnect', async () => {
    const phone = await openList();
    await setOnline(phone, false);
    await pressControl('Generate');
    await screen.findByText(OFFLINE_ERROR_TEXT);

    await setOnline(phone, true);

    expect(screen.queryByText(OFFLINE_ERROR_TEXT)).toBeNull();
  });

  test('shows the crisis notice for a flagged entry although the call fails', async () => {
    const phone = await openList({
      entries: [...ENTRIES, buildEntry('2027-01-09', 'I want to kill myself.')],
    });
    phone.relay.failRoute(REVIEW_ROUTE, 'provider_refused');

    await pressControl('Generate');

    expect(await screen.findByText(CRISIS_TITLE)).toBeOnTheScreen();
  });
});

describe('a review', () => {
  test('opens a day from its chart', async () => {
    await openReview();

    await pressControl(/Friday,? 8 January, 1 entry/);

    expect(screen).toHavePathname('/day/2027-01-08');
  });

  test('shows the crisis notice when the model flagged it', async () => {
    await openReview({ reviews: [{ ...REVIEW, isCrisis: true }] });

    expect(await screen.findByText(CRISIS_TITLE)).toBeOnTheScreen();
  });

  test('is replaced only after a confirmation', async () => {
    const phone = await openReview();

    await chooseMenuItem('Generate again');
    expect(phone.relay.listRequests(REVIEW_ROUTE)).toEqual([]);
    await pressControl('Generate');

    expect(phone.keyValueStorage.listRecords('review:')).toMatchObject([
      { text: 'A week of 2 days.' },
    ]);
  });

  test('stays when generating it again fails', async () => {
    const phone = await openReview();
    phone.relay.failRoute(REVIEW_ROUTE, 'provider_failed');

    await chooseMenuItem('Generate again');
    await pressControl('Generate');

    expect(await screen.findByText(/The coach didn’t answer/)).toBeOnTheScreen();
    expect(screen.getByText(REVIEW.text)).toBeOnTheScreen();
  });

  test('can be reported', async () => {
    const phone = await openReview();

    await chooseMenuItem('Report');
    await pressControl('It doesn’t help', 'radio');
    await pressControl('Send report');

    expect(phone.relay.listRequests('POST /v1/reports')).toMatchObject([
      { body: { kind: 'review', reason: 'unhelpful' } },
    ]);
  });

  test('can be deleted', async () => {
    const phone = await openReview();

    await chooseMenuItem('Delete review');
    await pressControl('Delete');

    expect(phone.keyValueStorage.listRecords('review:')).toEqual([]);
  });
});

test.each(['/review/year/2027-01-10', '/review/week/soon', '/review/week/2020-01-05'])(
  '%s is not found',
  async (path) => {
    await launchOnboardedApp(READY_WEEK, path);

    expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
  },
);

test('a list of 500 reviews starts with the newest and mounts only the visible rows', async () => {
  const reviews = Array.from({ length: 500 }, (_, index) =>
    buildReview({
      kind: 'week',
      periodStart: shiftDayKey(REVIEW.periodStart, -7 * index),
      periodEnd: shiftDayKey(REVIEW.periodEnd, -7 * index),
    }),
  );
  await openList({ reviews });

  expect(await screen.findByRole('button', { name: WEEK_ROW })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Weekly review/ }).length).toBeLessThan(25);
});

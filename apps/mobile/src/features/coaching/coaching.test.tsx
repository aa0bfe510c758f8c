import { screen } from 'expo-router/testing-library';

import { QUOTE_FONT_FAMILY } from '@/theme';
import { buildEntry, buildSession } from '@test/builders';
import { TODAY } from '@test/clock';
import { launchOnboardedApp } from '@test/launch-app';
import { CRISIS_TITLE, OFFLINE_ERROR_TEXT } from '@test/screen-text';
import { setOnline } from '@test/system-events';
import { chooseMenuItem, pressControl, pressTwice } from '@test/user-actions';

const COACH_ROUTE = 'POST /v1/coach';
const YESTERDAY = '2027-01-10';
const RIVER = buildEntry(TODAY, 'Walked by the river.');

describe('Finish & Coach', () => {
  test('acceptance check 5: three entries in the trial give a free session with exact quotes', async () => {
    const entries = ['Slept badly.', 'Walked by the river.', 'I said yes again.'].map((text) =>
      buildEntry(TODAY, text),
    );
    const phone = await launchOnboardedApp({ entries, wallet: { credits: 5, trialDaysLeft: 9 } });

    await pressControl('Finish & Coach');

    expect(await screen.findByRole('heading', { name: 'Your reflection' })).toBeOnTheScreen();
    expect(screen.getByText('Take one breath before you answer.')).toBeOnTheScreen();
    expect(screen.getByText('What your shoulders do first.')).toBeOnTheScreen();
    for (const { text } of entries) {
      expect(screen.getByText(`“${text}”`)).toHaveStyle({ fontFamily: QUOTE_FONT_FAMILY });
    }
    expect(phone.relay.wallet.credits).toBe(5);
  });

  test('acceptance check 6: with 2 credits after the trial, the buy prompt opens and no session is made', async () => {
    const phone = await launchOnboardedApp({
      entries: [RIVER],
      wallet: { credits: 2, trialDaysLeft: 0 },
    });

    await pressControl('Finish & Coach, 3 credits');

    expect(await screen.findByText(/A session costs 3 credits and you have 2/)).toBeOnTheScreen();
    expect(phone.keyValueStorage.listRecords('session:')).toEqual([]);
  });

  test('makes no call offline and says so', async () => {
    const phone = await launchOnboardedApp({ entries: [RIVER] });
    await setOnline(phone, false);

    await pressControl('Finish & Coach');

    expect(screen.getByText(OFFLINE_ERROR_TEXT)).toBeOnTheScreen();
    expect(phone.relay.listRequests(COACH_ROUTE)).toEqual([]);
  });

  test('calls once for a double tap', async () => {
    const phone = await launchOnboardedApp({ entries: [RIVER] });
    const button = await screen.findByRole('button', { name: 'Finish & Coach', disabled: false });

    await pressTwice(button);

    expect(phone.relay.listRequests(COACH_ROUTE)).toHaveLength(1);
  });

  test('warns that a pending recording is left out', async () => {
    const pending = buildEntry(TODAY, '', { source: 'voice', status: 'pending' });
    await launchOnboardedApp({ entries: [RIVER, pending] });

    await pressControl('Finish & Coach');

    expect(await screen.findByText('1 recording isn’t text yet')).toBeOnTheScreen();
  });

  test('confirms before it coaches a day again', async () => {
    const phone = await launchOnboardedApp({ entries: [RIVER], sessions: [buildSession(RIVER)] });

    await pressControl('Coach again');

    expect(await screen.findByText('Coach this day again?')).toBeOnTheScreen();
    expect(phone.relay.listRequests(COACH_ROUTE)).toEqual([]);
  });

  test('keeps the old session when coaching again fails', async () => {
    const phone = await launchOnboardedApp({ entries: [RIVER], sessions: [buildSession(RIVER)] });
    phone.relay.failRoute(COACH_ROUTE, 'provider_failed');

    await pressControl('Coach again');
    await pressControl('Coach again');

    expect(await screen.findByText(/The coach didn’t answer/)).toBeOnTheScreen();
    expect(screen.getByText('A reflection.')).toBeOnTheScreen();
  });

  test('offers another try after a failure', async () => {
    const phone = await launchOnboardedApp({ entries: [RIVER] });
    const restoreRoute = phone.relay.failRoute(COACH_ROUTE, 'provider_failed');
    await pressControl('Finish & Coach');
    restoreRoute();

    await pressControl('Try again');

    expect(await screen.findByRole('heading', { name: 'Your reflection' })).toBeOnTheScreen();
  });

  test('saves a result that arrives after the user has left', async () => {
    const phone = await launchOnboardedApp({ entries: [RIVER] });
    const releaseReplies = phone.relay.holdReplies(COACH_ROUTE);
    await pressControl('Finish & Coach');
    await pressControl('Back');

    releaseReplies();

    expect(await screen.findByRole('button', { name: 'Your reflection' })).toBeOnTheScreen();
  });

  test('finishes a past day from its own screen', async () => {
    const phone = await launchOnboardedApp({ entries: [buildEntry(YESTERDAY, 'A long Sunday.')] });

    await pressControl(/Yesterday is still open/);
    await pressControl('Finish & Coach');

    expect(phone.keyValueStorage.listRecords('session:')).toMatchObject([{ dayKey: YESTERDAY }]);
  });
});

describe('a session', () => {
  function openSession(overrides = {}) {
    return launchOnboardedApp(
      { entries: [RIVER], sessions: [buildSession(RIVER, overrides)] },
      `/session/${TODAY}`,
    );
  }

  test('has the crisis notice above it when the model flags it', async () => {
    await openSession({ isCrisis: true });

    expect(await screen.findByText(CRISIS_TITLE)).toBeOnTheScreen();
  });

  test('still has the crisis notice when its call fails', async () => {
    const phone = await launchOnboardedApp({ entries: [buildEntry(TODAY, 'I want to die.')] });
    phone.relay.failRoute(COACH_ROUTE, 'provider_refused');

    await pressControl('Finish & Coach');

    expect(await screen.findByText('No reflection yet')).toBeOnTheScreen();
    expect(screen.getByText(CRISIS_TITLE)).toBeOnTheScreen();
  });

  test('opens the days on which a recurring phrase was said', async () => {
    await openSession({
      recurringPhrases: [{ text: 'by the river', dayKeys: [YESTERDAY, TODAY] }],
    });

    await pressControl('“by the river” · 2 days');

    expect(screen).toHavePathname(`/phrase/${TODAY}`);
  });

  test('can be deleted, and its entries stay', async () => {
    const phone = await openSession();

    await chooseMenuItem('Delete reflection');
    await pressControl('Delete');

    expect(phone.keyValueStorage.listRecords('session:')).toEqual([]);
    expect(await screen.findByText(RIVER.text)).toBeOnTheScreen();
  });
});

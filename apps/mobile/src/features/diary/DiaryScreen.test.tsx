import { fireEvent, screen } from 'expo-router/testing-library';

import { QUOTE_FONT_FAMILY } from '@/theme';
import { buildEntry, buildSession } from '@test/builders';
import { buildEntries } from '@test/diary-fixtures';
import {
  advanceTime,
  createOnboardedPhone,
  launchApp,
  launchOnboardedApp,
  TODAY,
} from '@test/launch-app';
import {
  enterText,
  pressControl,
  pressHardwareBack,
  setOnline,
  typeNote,
} from '@test/user-actions';

const COACH = 'POST /v1/coach';
const YESTERDAY = '2027-01-10';
const RIVER = buildEntry(TODAY, 'Walked by the river.');
const CRISIS_TITLE = 'You don’t have to carry this alone';

describe('typing', () => {
  test('keeps a draft across a kill', async () => {
    const app = await launchApp(await createOnboardedPhone());
    await pressControl('Type');
    await enterText('Your note', 'Half a thought');

    await app.relaunch();
    await pressControl('Type');

    expect(await screen.findByLabelText('Your note')).toHaveDisplayValue('Half a thought');
  });

  test('keeps a draft when Android’s Back closes the sheet', async () => {
    await launchOnboardedApp();
    await pressControl('Type');
    await enterText('Your note', 'Half a thought');

    await pressHardwareBack();
    await pressControl('Type');

    expect(await screen.findByLabelText('Your note')).toHaveDisplayValue('Half a thought');
  });

  test('starts empty after a note is saved', async () => {
    await launchOnboardedApp();
    await typeNote('First note.');

    await pressControl('Type');

    expect(await screen.findByLabelText('Your note')).toHaveDisplayValue('');
  });

  test('refuses a note over 5,000 characters and says by how much', async () => {
    await launchOnboardedApp();
    await pressControl('Type');

    await enterText('Your note', 'a'.repeat(5002));

    expect(screen.getByText('2 characters too many')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('collapses a note of 5,000 characters with no spaces', async () => {
    await launchOnboardedApp();

    await typeNote('a'.repeat(5000));

    expect(await screen.findByText('Read all')).toBeOnTheScreen();
  });

  test('keeps the text on screen when the disk is full', async () => {
    const phone = await launchOnboardedApp();
    phone.keyValueStorage.isDiskFull = true;

    await typeNote('Do not lose this.');

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Do not lose this.');
  });
});

describe('an entry', () => {
  async function openEntry() {
    const phone = await launchOnboardedApp({ entries: [RIVER] });
    await pressControl(/Walked by the river/);
    return phone;
  }

  test('shows its edited text in the diary', async () => {
    await openEntry();

    await enterText('Entry text', 'Walked by the canal.');
    await pressControl('Save changes');
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: /Walked by the canal/ })).toBeOnTheScreen();
  });

  test('asks before unsaved changes are left behind', async () => {
    await openEntry();
    await enterText('Entry text', 'Walked by the canal.');

    await pressControl('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });

  test('is deleted after a confirmation', async () => {
    await openEntry();

    await pressControl('Delete entry');
    await pressControl('Delete');

    expect(await screen.findByText('What’s on your mind?')).toBeOnTheScreen();
  });

  test('is shown beside one that is damaged', async () => {
    const phone = await createOnboardedPhone({ entries: [RIVER] });
    phone.keyValueStorage.values.set(`entry:${TODAY}:damaged`, '{"text":');

    await launchApp(phone);

    expect(await screen.findByText(RIVER.text)).toBeOnTheScreen();
    expect(screen.getByText(/1 entry couldn’t be read/)).toBeOnTheScreen();
  });
});

describe('the day', () => {
  test('acceptance check 12: a relaunch after use opens the Diary tab on today', async () => {
    const app = await launchApp(await createOnboardedPhone());
    await typeNote(RIVER.text);
    await pressControl('Settings', 'tab');

    await app.relaunch();

    expect(screen.getByRole('tab', { name: 'Diary' })).toBeSelected();
    expect(screen.getByText(/^Monday,? 11 January$/)).toBeOnTheScreen();
    expect(await screen.findByText(RIVER.text)).toBeOnTheScreen();
  });

  test('turns over at midnight and offers to finish yesterday', async () => {
    jest.setSystemTime(new Date(`${TODAY}T23:59:55`));
    await launchOnboardedApp({ entries: [RIVER] });

    await advanceTime(15_000);

    expect(await screen.findByText(/^Tuesday,? 12 January$/)).toBeOnTheScreen();
    expect(
      await screen.findByRole('button', { name: /Yesterday is still open/ }),
    ).toBeOnTheScreen();
  });

  test('carries the latest Try into the next day', async () => {
    const entry = buildEntry(YESTERDAY, 'A long Sunday.');

    await launchOnboardedApp({ entries: [entry], sessions: [buildSession(entry)] });

    expect(
      await screen.findByRole('button', { name: 'From yesterday, to try. Take a breath.' }),
    ).toBeOnTheScreen();
  });

  test('says how many entries were added since its session', async () => {
    await launchOnboardedApp({ entries: [RIVER], sessions: [buildSession(RIVER)] });

    await typeNote('One more thing.');

    expect(await screen.findByText('1 new entry since')).toBeOnTheScreen();
  });

  test('shows the crisis notice offline once such an entry is saved', async () => {
    const phone = await launchOnboardedApp();
    await setOnline(phone, false);

    await typeNote('I want to kill myself.');

    expect(await screen.findByText(CRISIS_TITLE)).toBeOnTheScreen();
  });

  test('mounts only the visible entries of 200', async () => {
    const entries = Array.from({ length: 200 }, () => buildEntry(TODAY, 'One of many.'));

    await launchOnboardedApp({ entries });

    expect((await screen.findAllByText('One of many.')).length).toBeLessThan(30);
  });

  test('reads no record of an old day at launch, other than for "On this day"', async () => {
    const phone = await launchOnboardedApp({ entries: [...buildEntries(2000), RIVER] });

    const entryKeys = new Set(
      phone.keyValueStorage.readKeys.filter((key) => key.startsWith('entry:')),
    );

    expect(entryKeys.size).toBe(2);
  });
});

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

    expect(screen.getByText('You’re offline — try again when connected')).toBeOnTheScreen();
    expect(phone.relay.listRequests(COACH)).toEqual([]);
  });

  test('calls once for a double tap', async () => {
    const phone = await launchOnboardedApp({ entries: [RIVER] });
    const button = await screen.findByRole('button', { name: 'Finish & Coach', disabled: false });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(100);

    expect(phone.relay.listRequests(COACH)).toHaveLength(1);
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
    expect(phone.relay.listRequests(COACH)).toEqual([]);
  });

  test('keeps the old session when coaching again fails', async () => {
    const phone = await launchOnboardedApp({ entries: [RIVER], sessions: [buildSession(RIVER)] });
    phone.relay.failRoute(COACH, 'provider_failed');

    await pressControl('Coach again');
    await pressControl('Coach again');

    expect(await screen.findByText(/The coach didn’t answer/)).toBeOnTheScreen();
    expect(screen.getByText('A reflection.')).toBeOnTheScreen();
  });

  test('offers another try after a failure', async () => {
    const phone = await launchOnboardedApp({ entries: [RIVER] });
    const restoreRoute = phone.relay.failRoute(COACH, 'provider_failed');
    await pressControl('Finish & Coach');
    restoreRoute();

    await pressControl('Try again');

    expect(await screen.findByRole('heading', { name: 'Your reflection' })).toBeOnTheScreen();
  });

  test('saves a result that arrives after the user has left', async () => {
    const phone = await launchOnboardedApp({ entries: [RIVER] });
    const releaseReplies = phone.relay.holdReplies(COACH);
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
    phone.relay.failRoute(COACH, 'provider_refused');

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

    await pressControl('More');
    await pressControl('Delete reflection');
    await pressControl('Delete');

    expect(phone.keyValueStorage.listRecords('session:')).toEqual([]);
    expect(await screen.findByText(RIVER.text)).toBeOnTheScreen();
  });
});

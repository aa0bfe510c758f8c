import { screen } from 'expo-router/testing-library';

import { buildEntries, buildEntry, buildSession } from '@test/builders';
import { TODAY } from '@test/clock';
import { advanceTime, launchApp, launchOnboardedApp } from '@test/launch-app';
import { createOnboardedPhone } from '@test/open-diary';
import { CRISIS_TITLE } from '@test/screen-text';
import { listStoredEntries } from '@test/stored-records';
import { pressHardwareBack, setOnline } from '@test/system-events';
import { enterText, pressControl, typeNote } from '@test/user-actions';

const YESTERDAY = '2027-01-10';
const RIVER = buildEntry(TODAY, 'Walked by the river.');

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

  test('saves emoji, combining marks, right-to-left text and regex characters unchanged', async () => {
    const text = '👩‍👩‍👧 cafe\u0301 שלום (.*) $& [a-';
    const phone = await launchOnboardedApp();

    await typeNote(text);

    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(listStoredEntries(phone)).toMatchObject([{ text }]);
  });

  test('saves a note while the secure store throws', async () => {
    const phone = await createOnboardedPhone();
    phone.secureStorage.isFailing = true;
    await launchApp(phone);

    await typeNote(RIVER.text);

    expect(listStoredEntries(phone)).toMatchObject([{ text: RIVER.text }]);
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

describe('a sheet', () => {
  const queryTouchBlocker = () =>
    screen.queryByTestId('touch-blocker', { includeHiddenElements: true });

  test('blocks touches only for the first moment after it opens', async () => {
    await launchOnboardedApp();

    await pressControl('Type');
    expect(queryTouchBlocker()).not.toBeNull();
    await advanceTime(300);

    expect(queryTouchBlocker()).toBeNull();
  });

  test('blocks touches to the screen beneath while it closes', async () => {
    await launchOnboardedApp();
    await pressControl('Type');
    await advanceTime(300);

    await pressControl('Close');

    expect(queryTouchBlocker()).not.toBeNull();
  });
});

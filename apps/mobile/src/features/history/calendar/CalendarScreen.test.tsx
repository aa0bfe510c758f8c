import { listDayKeys } from '@sotto/shared';
import { screen } from 'expo-router/testing-library';

import { buildEntry, buildSession } from '@test/builders';
import { TODAY } from '@test/clock';
import { launchApp, launchOfflineApp, launchOnboardedApp } from '@test/launch-app';
import { createOnboardedPhone } from '@test/open-diary';
import { pressControl, pressTwice } from '@test/user-actions';

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

async function countReadsOfMonthTurn(startDayKey: string) {
  const entries = listDayKeys({ startDayKey, endDayKey: TODAY }).flatMap((dayKey) =>
    ['Morning.', 'Noon.', 'Evening.'].map((text) => buildEntry(dayKey, text)),
  );
  const phone = await launchOnboardedApp({ entries }, '/calendar');
  await findButton(/^Monday 11 January, 3 entries, /);
  phone.keyValueStorage.readKeys = [];

  await pressControl('Previous month');
  await findButton(/^Thursday 31 December, 3 entries, /);
  screen.unmount();
  return phone.keyValueStorage.readKeys.length;
}

describe('month grid', () => {
  test('says in each cell what the day holds', async () => {
    const entry = buildEntry('2027-01-08', 'Said yes again.');
    const entries = [entry, buildEntry('2027-01-08', 'Walked home.')];

    await launchOnboardedApp({ entries, sessions: [buildSession(entry)] }, '/calendar');

    expect(await findButton('Friday 8 January, 2 entries, Coached')).toBeEnabled();
    expect(await findButton('Today, Monday 11 January, No entries')).toBeEnabled();
  });

  test('opens the day of a cell', async () => {
    await launchOnboardedApp({ entries: [buildEntry('2027-01-08', 'Rain.')] }, '/calendar');

    await pressControl('Friday 8 January, 1 entry');

    expect(screen).toHavePathname('/day/2027-01-08');
  });

  test('opens a day once for a double tap', async () => {
    await launchOnboardedApp({ entries: [buildEntry('2027-01-08', 'Rain.')] }, '/calendar');

    await pressTwice(await findButton('Friday 8 January, 1 entry'));
    await pressControl('Back');

    expect(screen).toHavePathname('/calendar');
  });

  test('disables future days and the next month', async () => {
    await launchOnboardedApp({}, '/calendar');

    expect(await findButton('Tuesday 12 January')).toBeDisabled();
    expect(await findButton('Next month')).toBeDisabled();
  });

  test('keeps an entry saved at 00:30 in Auckland on its day, which is tomorrow here', async () => {
    const entry = buildEntry('2027-01-12', 'Late.', { createdAt: '2027-01-12T00:30:00+13:00' });

    await launchOnboardedApp({ entries: [entry] }, '/calendar');

    expect(await findButton('Tuesday 12 January, 1 entry')).toBeEnabled();
  });

  test('starts the week on the first weekday of the device', async () => {
    const phone = await createOnboardedPhone();
    phone.system.locale.weekStartsOn = 0;

    await launchApp(phone, '/calendar');

    const initials = await screen.findAllByText(/^[A-Z]$/, { includeHiddenElements: true });
    // The Diary is mounted beneath the calendar, so the initials of its week strip come first.
    expect(initials.map(({ props }) => props.children).join('')).toMatch(/SMTWTFS$/);
  });
});

describe('changing the month', () => {
  test('returns with Next month from an empty previous month', async () => {
    await launchOnboardedApp({}, '/calendar');
    await pressControl('Previous month');
    await screen.findByText('There are no entries in December 2026.');

    await pressControl('Next month');

    expect(await screen.findByText('Nothing yet this month')).toBeOnTheScreen();
  });

  test('jumps to a month of a distant year', async () => {
    await launchOnboardedApp({ entries: [buildEntry('2019-03-04', 'Moved in.')] }, '/calendar');

    await pressControl('January 2027');
    await pressControl('2019', 'radio');
    await pressControl('March 2019, 1 entry', 'radio');

    expect(await screen.findByText('Moved in.')).toBeOnTheScreen();
  });

  test('offers no future month', async () => {
    await launchOnboardedApp({}, '/calendar');

    await pressControl('January 2027');

    expect(screen.getByRole('radio', { name: /^February 2027/ })).toBeDisabled();
  });

  test('reads as many records in a ten-year diary as in a six-week one', async () => {
    const expectedReadCount = await countReadsOfMonthTurn('2026-12-01');

    expect(await countReadsOfMonthTurn('2017-01-11')).toBe(expectedReadCount);
  });

  test('reads only the days near the visible rows', async () => {
    const monthEntryCount = 31 * 3;

    expect(await countReadsOfMonthTurn('2026-12-01')).toBeLessThan(monthEntryCount / 2);
  });
});

describe('list of days', () => {
  test('previews the earliest entry of a day', async () => {
    const entries = [
      buildEntry('2027-01-08', 'Evening.', { id: 'a', createdAt: '2027-01-08T20:00:00Z' }),
      buildEntry('2027-01-08', 'Morning.', { id: 'b' }),
    ];

    await launchOnboardedApp({ entries }, '/calendar');

    expect(await findButton('Friday 8 January, 2 entries, Morning.')).toBeOnTheScreen();
  });

  test('describes a day that has only a pending recording', async () => {
    const entry = buildEntry('2027-01-08', '', { source: 'voice', status: 'pending' });

    await launchOfflineApp({ entries: [entry] }, '/calendar');

    expect(await screen.findByText('A recording that hasn’t become text yet.')).toBeOnTheScreen();
  });

  test('opens a day that has a session and no entries left', async () => {
    const session = buildSession(buildEntry('2027-01-08', 'Deleted.'));
    await launchOnboardedApp({ sessions: [session] }, '/calendar');

    await pressControl(/the reflection is still here/);

    expect(screen).toHavePathname('/day/2027-01-08');
  });

  test('says that a day with a damaged entry could not be read', async () => {
    const phone = await createOnboardedPhone();
    phone.keyValueStorage.values.set('entry:2027-01-08:damaged', '{');

    await launchApp(phone, '/calendar');

    expect(await screen.findByText('This day couldn’t be read just now.')).toBeOnTheScreen();
  });
});

describe('On this day', () => {
  test('opens the day of an entry from a year ago', async () => {
    await launchOnboardedApp({ entries: [buildEntry('2026-01-11', 'First snow.')] });

    await pressControl('On this day, 1 year ago, First snow.');

    expect(screen).toHavePathname('/day/2026-01-11');
  });

  test('counts in months within the first year', async () => {
    await launchOnboardedApp({ entries: [buildEntry('2026-07-11', 'Swam in the lake.')] });

    expect(await screen.findByText('On this day, 6 months ago')).toBeOnTheScreen();
  });
});

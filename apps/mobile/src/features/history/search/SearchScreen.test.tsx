import { listDayKeys, type Entry } from '@sotto/shared';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { COLORS } from '@/theme';
import { buildEntry, buildSession } from '@test/builders';
import { TODAY } from '@test/clock';
import { launchApp, launchOnboardedApp } from '@test/launch-app';
import { createOnboardedPhone } from '@test/open-diary';
import { CRISIS_TITLE } from '@test/screen-text';
import { setOnline } from '@test/system-events';
import { enterText, pressControl } from '@test/user-actions';

const FIELD_LABEL = 'Search your entries';
const HIGHLIGHT_STYLE = { backgroundColor: COLORS.light.accentTint };

async function searchDiary(entries: Entry[], query: string) {
  const phone = await launchOnboardedApp({ entries }, '/search');
  await enterText(FIELD_LABEL, query);
  return phone;
}

function buildDailyEntries(startDayKey: string) {
  return listDayKeys({ startDayKey, endDayKey: TODAY }).map((dayKey) =>
    buildEntry(dayKey, 'By the river.'),
  );
}

describe('search', () => {
  test.each([
    { query: 'cafe', text: 'Met Ana at the Café.', expectedMatch: 'Café' },
    { query: 'sao', text: 'Landed in São Paulo.', expectedMatch: 'São' },
    { query: '京都', text: '今日は京都で散歩した', expectedMatch: '京都' },
    { query: '(.*)', text: 'Typed (.*) by mistake.', expectedMatch: '(.*)' },
  ])('highlights $expectedMatch for the query $query', async ({ query, text, expectedMatch }) => {
    await searchDiary([buildEntry('2027-01-08', text)], query);

    expect(await screen.findByText(expectedMatch)).toHaveStyle(HIGHLIGHT_STYLE);
  });

  test('lists the matching entries newest first, with their date and time', async () => {
    await searchDiary(
      [
        buildEntry('2025-06-02', 'The river was low.'),
        buildEntry('2027-01-07', 'Stayed in.'),
        buildEntry('2027-01-08', 'The river was high.'),
      ],
      'river',
    );

    const results = await screen.findAllByRole('button', { name: /09:00/ });
    expect(results).toHaveLength(2);
    expect(results[0]).toHaveAccessibleName('8 January, 09:00, The river was high.');
    expect(results[1]).toHaveAccessibleName(/2 June 2025, 09:00, The river was low/);
  });

  test('shows the day and time of an entry saved at 00:30 in Auckland', async () => {
    const entry = buildEntry('2027-01-09', 'Awake.', { createdAt: '2027-01-09T00:30:00+13:00' });

    await searchDiary([entry], 'awake');

    expect(await screen.findByText('00:30 · 9 January')).toBeOnTheScreen();
  });

  test('opens the entry of a result', async () => {
    await searchDiary([buildEntry('2027-01-08', 'By the river.', { id: 'walk' })], 'river');

    await pressControl(/By the river/);

    expect(screen).toHavePathname('/entry/2027-01-08/walk');
  });

  test('shows the new wording of an entry that was edited', async () => {
    await searchDiary([buildEntry('2027-01-08', 'By the river.')], 'river');
    await pressControl(/By the river/);
    await enterText('Entry text', 'Across the river.');
    await pressControl('Save changes');

    await pressControl('Back');

    expect(await screen.findByText('Across the river.')).toBeOnTheScreen();
  });

  test('shows the crisis notice once an edit adds crisis language', async () => {
    await searchDiary([buildEntry('2027-01-08', 'By the river.')], 'river');
    await pressControl(/By the river/);
    await enterText('Entry text', 'I want to kill myself.');

    await pressControl('Save changes');

    expect(await screen.findByText(CRISIS_TITLE)).toBeOnTheScreen();
  });

  test('keeps the results mounted while an entry is edited', async () => {
    const entries = [buildEntry('2027-01-07', 'A river.'), buildEntry('2027-01-08', 'The river.')];
    await searchDiary(entries, 'river');
    const listHeader = await screen.findByText('2 entries');
    await pressControl(/The river/);
    await enterText('Entry text', 'Across the river.');
    await pressControl('Save changes');

    await pressControl('Back');

    await screen.findByText('Across the river.');
    expect(screen.getByText('2 entries') === listHeader).toBe(true);
  });

  test('drops an entry that was deleted', async () => {
    const entries = [buildEntry('2027-01-07', 'Rain.'), buildEntry('2027-01-08', 'By the river.')];
    await searchDiary(entries, 'river');
    await pressControl(/By the river/);

    await pressControl('Delete entry');
    await pressControl(/^Delete$/);

    expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
  });

  test('finds entries while offline', async () => {
    const phone = await searchDiary([buildEntry('2027-01-08', 'By the river.')], '');
    await setOnline(phone, false);

    await enterText(FIELD_LABEL, 'river');

    expect(await screen.findByText('By the river.')).toBeOnTheScreen();
  });

  test('reads no record for a keystroke', async () => {
    const phone = await searchDiary([buildEntry('2027-01-08', 'By the river.')], 'riv');
    await screen.findByText('riv');
    phone.keyValueStorage.readKeys = [];

    await enterText(FIELD_LABEL, 'river');

    expect(phone.keyValueStorage.readKeys).toEqual([]);
  });

  test('mounts only the visible rows of a long result', async () => {
    await searchDiary(buildDailyEntries('2026-01-01'), 'river');

    await screen.findByText('More than 50 entries');
    expect(screen.getAllByText('By the river.').length).toBeLessThan(20);
  });

  test('adds the next page at the end of the list', async () => {
    await searchDiary(buildDailyEntries('2026-11-01'), 'river');

    fireEvent(await screen.findByText('More than 50 entries'), 'endReached');

    expect(await screen.findByText('72 entries')).toBeOnTheScreen();
  });

  test('says so when nothing matches', async () => {
    await searchDiary([buildEntry('2027-01-08', 'By the river.')], 'mountain');

    expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
  });

  test('returns to the initial state when the field is cleared', async () => {
    await searchDiary([buildEntry('2027-01-08', 'By the river.')], 'river');

    await pressControl('Clear the search');

    expect(await screen.findByText('Find a moment')).toBeOnTheScreen();
  });

  test('says that an empty diary has nothing to search', async () => {
    await launchOnboardedApp({}, '/search');

    expect(await screen.findByText('Nothing to search yet')).toBeOnTheScreen();
  });

  test('shows the results when Retry is pressed after a failed read', async () => {
    const phone = await createOnboardedPhone({ entries: [buildEntry('2026-03-02', 'River.')] });
    await launchApp(phone);
    phone.keyValueStorage.isReadFailing = true;
    act(() => router.push('/search'));
    await enterText(FIELD_LABEL, 'river');
    await screen.findByText('This couldn’t be opened');
    phone.keyValueStorage.isReadFailing = false;

    await pressControl('Retry');

    expect(await screen.findByText('River.')).toBeOnTheScreen();
  });
});

describe('days of a recurring phrase', () => {
  const lastEntry = buildEntry('2027-01-08', 'And I said yes again.');
  const dayKeys = ['2027-01-05', '2027-01-08'];
  const session = buildSession(lastEntry, {
    recurringPhrases: [
      { text: 'slept badly', dayKeys },
      { text: 'said yes again', dayKeys },
    ],
  });

  function openPhrase(earlierEntries: Entry[], index = 1) {
    return launchOnboardedApp(
      { entries: [...earlierEntries, lastEntry], sessions: [session] },
      `/phrase/2027-01-08?index=${index}`,
    );
  }

  test('highlights the phrase in the words of each day', async () => {
    await openPhrase([buildEntry('2027-01-05', 'Said yes again, to Dana.')]);

    expect(await screen.findByText('Said yes again')).toHaveStyle(HIGHLIGHT_STYLE);
    expect(await screen.findByText('said yes again')).toHaveStyle(HIGHLIGHT_STYLE);
  });

  test('opens the day of a passage', async () => {
    await openPhrase([buildEntry('2027-01-05', 'Said yes again, to Dana.')]);

    await pressControl(/to Dana/);

    expect(screen).toHavePathname('/day/2027-01-05');
  });

  test('says so when the entry of a day is gone', async () => {
    await openPhrase([]);

    const name = 'Tuesday 5 January, The entry has since been changed or deleted.';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('shows the not-found screen for an index that the session lacks', async () => {
    await openPhrase([], 2);

    expect(await screen.findByRole('button', { name: /diary/i })).toBeOnTheScreen();
  });
});

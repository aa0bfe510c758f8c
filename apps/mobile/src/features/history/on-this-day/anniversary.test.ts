import { listDayKeys, type Entry, type Session } from '@sotto/shared';

import { buildEntry, buildSession } from '@test/builders';
import { TODAY } from '@test/clock';
import { openDiary } from '@test/open-diary';
import { listAnniversaryKeys, readAnniversary } from './anniversary';

async function findAnniversary(entries: Entry[], sessions: Session[] = []) {
  const { phone, store } = await openDiary({ entries, sessions });
  const anniversary = await readAnniversary(store, listAnniversaryKeys(store, TODAY));
  return { anniversary, readKeys: phone.keyValueStorage.readKeys };
}

test('selects the most distant anniversary that has an entry', async () => {
  const { anniversary } = await findAnniversary([
    buildEntry('2020-05-02', 'Not an anniversary.'),
    buildEntry('2025-01-11', 'Two years ago.'),
    buildEntry('2026-12-11', 'A month ago.'),
  ]);

  expect(anniversary).toEqual({ dayKey: '2025-01-11', monthsAgo: 24, excerpt: 'Two years ago.' });
});

test('reads no record when no anniversary has an entry', async () => {
  const result = await findAnniversary([buildEntry('2020-05-02', 'Not an anniversary.')]);

  expect(result).toEqual({ anniversary: null, readKeys: [] });
});

test('reads one day of a ten-year diary', async () => {
  const dayKeys = listDayKeys({ startDayKey: '2017-01-11', endDayKey: TODAY });

  const { readKeys } = await findAnniversary(dayKeys.map((dayKey) => buildEntry(dayKey, 'Rain.')));

  expect(readKeys).toEqual([expect.stringContaining('2017-01-11')]);
});

test('skips a day on which any entry has crisis language', async () => {
  const { anniversary } = await findAnniversary([
    buildEntry('2026-01-11', 'Went shopping.'),
    buildEntry('2026-01-11', 'I want to kill myself.'),
    buildEntry('2026-07-11', 'Swam in the lake.'),
  ]);

  expect(anniversary?.dayKey).toBe('2026-07-11');
});

test('skips a day whose session was flagged as a crisis', async () => {
  const entry = buildEntry('2026-01-11', 'Everything is grey.');

  const { anniversary } = await findAnniversary([entry], [buildSession(entry, { isCrisis: true })]);

  expect(anniversary).toBeNull();
});

test('skips a day that has only a pending recording', async () => {
  const { anniversary } = await findAnniversary([
    buildEntry('2026-01-11', '', { status: 'pending' }),
  ]);

  expect(anniversary).toBeNull();
});

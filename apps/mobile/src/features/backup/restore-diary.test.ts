import type { DiaryRecords, Profile } from '@sotto/shared';

import { openRuntime } from '@/runtime/open-runtime';
import { readCreditTransfers } from '@/storage/credit-transfers';
import { getEntryKey } from '@/storage/entries';
import { saveSession } from '@/storage/sessions';
import { readPreferences, readProfile, updatePreferences } from '@/storage/settings';
import { buildEntries, buildEntry, buildSession } from '@test/builders';
import { createFakePhone } from '@test/fake-phone';
import { buildPickedFile } from '@test/fakes/files';
import { collectKilledPhones } from '@test/killed-phones';
import { openDiary } from '@test/open-diary';
import { createPhoneWithBackup } from '@test/restored-phone';
import { readStoredDiary } from '@test/stored-records';
import { hasUnrestoredBackup, syncBackup } from './backup-sync';
import { sendCreditTransfers } from './credit-transfers';
import { exportDiary } from './export-diary';
import { restoreFromBackup, restoreFromFile } from './restore-diary';

const RIVER = buildEntry('2027-01-04', 'Walked by the river.');
const SESSION = buildSession(RIVER);
const FOCUS: Partial<Profile> = { lang: 'de', skill: 'courage', goals: ['Speak up'] };
/** Three batches. */
const MANY_ENTRIES = buildEntries(1100);

async function createExportFile(records: Partial<DiaryRecords>) {
  const diary = await openDiary({ ...records, profile: FOCUS });
  await updatePreferences(diary.store, {
    reminder: { enabled: true, time: '07:30', weekdays: [1] },
  });
  await exportDiary(diary);
  return buildPickedFile(diary.phone.fileExchange.sharedFiles[0]?.json ?? '');
}

test('changes nothing when a file is restored twice', async () => {
  const file = await createExportFile({ entries: [RIVER], sessions: [SESSION] });
  const phone = createFakePhone();
  const { store } = await openRuntime(phone);
  await restoreFromFile(store, file);
  const valuesBefore = new Map(phone.keyValueStorage.values);

  await restoreFromFile(store, file);

  expect(phone.keyValueStorage.values).toEqual(valuesBefore);
});

test('keeps an entry of the phone that has the same id on another day', async () => {
  const localEntry = { ...RIVER, dayKey: '2027-01-03', text: 'Edited since.' };
  const { store, phone } = await openDiary({ entries: [localEntry] });

  await restoreFromFile(store, await createExportFile({ entries: [RIVER] }));

  expect((await readStoredDiary(phone)).entries).toEqual([localEntry]);
});

test('does not overwrite a damaged record', async () => {
  const { store, phone } = await openDiary({ entries: [RIVER] });
  phone.keyValueStorage.values.set(getEntryKey(RIVER), '{"text":"Half');

  await restoreFromFile(store, await createExportFile({ entries: [RIVER] }));

  expect(phone.keyValueStorage.values.get(getEntryKey(RIVER))).toBe('{"text":"Half');
});

test('does not overwrite a session that is saved while the restore runs', async () => {
  const file = await createExportFile({ entries: MANY_ENTRIES, sessions: [SESSION] });
  const { store, phone } = await openDiary();
  const newSession = { ...SESSION, reflection: 'Written just now.' };

  await restoreFromFile(store, file, async (fraction) => {
    if (store.listKeys('entry:').length > 0 && fraction < 1) await saveSession(store, newSession);
  });

  expect((await readStoredDiary(phone)).sessions).toEqual([newSession]);
});

test('changes nothing when the disk fills up during a restore', async () => {
  const file = await createExportFile({ entries: MANY_ENTRIES });
  const { store, phone } = await openDiary({ entries: [RIVER] });
  const valuesBefore = new Map(phone.keyValueStorage.values);
  store.subscribe(() => (phone.keyValueStorage.isDiskFull = true));

  await expect(restoreFromFile(store, file)).rejects.toMatchObject({ code: 'saveFailed' });

  expect(phone.keyValueStorage.values).toEqual(valuesBefore);
});

test('refuses an oversized file without reading it', async () => {
  const { store } = await openDiary();
  const file = { byteCount: 200_000_001, readBytes: jest.fn() };

  await expect(restoreFromFile(store, file)).rejects.toMatchObject({ code: 'fileTooLarge' });

  expect(file.readBytes).not.toHaveBeenCalled();
});

test('reports progress that never goes back and ends at 1', async () => {
  const { store } = await openDiary();
  const fractions: number[] = [];

  await restoreFromFile(
    store,
    await createExportFile({ entries: MANY_ENTRIES }),
    (fraction) => void fractions.push(fraction),
  );

  expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
  expect(fractions.at(-1)).toBe(1);
});

test('keeps the focus of a user who has finished onboarding', async () => {
  const { store } = await openDiary();
  const profileBefore = await readProfile(store);

  await restoreFromFile(store, await createExportFile({ entries: [RIVER] }));

  expect(await readProfile(store)).toEqual(profileBefore);
});

describe('before onboarding', () => {
  async function restoreOnNewPhone() {
    const { store } = await openRuntime(createFakePhone());
    await restoreFromFile(store, await createExportFile({ entries: [RIVER] }));
    return store;
  }

  test('restores the focus and the language', async () => {
    expect(await readProfile(await restoreOnNewPhone())).toMatchObject(FOCUS);
  });

  test('leaves consent to AI to be given again', async () => {
    const store = await restoreOnNewPhone();

    expect((await readPreferences(store)).hasAiConsent).toBe(false);
    expect((await readProfile(store)).onboarded).toBe(false);
  });

  test('restores the reminder switched off', async () => {
    const { reminder } = await readPreferences(await restoreOnNewPhone());

    expect(reminder).toEqual({ enabled: false, time: '07:30', weekdays: [1] });
  });
});

test('brings back diary, focus and credits once after a kill at any step', async () => {
  const phones = await collectKilledPhones(
    () => createPhoneWithBackup({ entries: MANY_ENTRIES, profile: FOCUS }),
    async (runtime) => {
      await restoreFromBackup(runtime);
      await sendCreditTransfers(runtime);
    },
  );

  for (const phone of phones) {
    const runtime = await openRuntime(phone);
    await syncBackup(runtime);
    if (await hasUnrestoredBackup(runtime)) await restoreFromBackup(runtime);
    await sendCreditTransfers(runtime);

    expect((await readStoredDiary(phone)).entries).toEqual(MANY_ENTRIES);
    expect(await readProfile(runtime.store)).toMatchObject(FOCUS);
    expect((await runtime.relay.getWallet()).credits).toBe(40);
  }
});

test('moves the credits at a later launch when the first transfer fails', async () => {
  const phone = await createPhoneWithBackup({ entries: [RIVER] });
  const firstRuntime = await openRuntime(phone);
  await restoreFromBackup(firstRuntime);
  const restoreRoute = phone.relay.failRoute('POST /v1/wallet/transfer', 'internal_error');
  await expect(sendCreditTransfers(firstRuntime)).rejects.toThrow('internal_error');
  restoreRoute();

  await sendCreditTransfers(await openRuntime(phone));

  expect(phone.relay.wallet.credits).toBe(40);
});

test('gives up a transfer from a wallet that no longer exists', async () => {
  const phone = await createPhoneWithBackup({ entries: [RIVER] });
  phone.relay.walletsByInstallId.clear();
  const runtime = await openRuntime(phone);
  await restoreFromBackup(runtime);

  await sendCreditTransfers(runtime);

  expect(await readCreditTransfers(runtime.store)).toEqual([]);
});

import { sendWalletDeletions } from '@/api/wallet-deletion';
import { openRuntime } from '@/runtime/open-runtime';
import { saveEntry } from '@/storage/entries';
import type { RecordStore } from '@/storage/record-store';
import { buildEntries, buildEntry } from '@test/builders';
import type { FakePhone } from '@test/fake-phone';
import { collectKilledPhones } from '@test/killed-phones';
import { openDiary } from '@test/open-diary';
import { listStoredEntries } from '@test/stored-records';
import { syncBackup } from './backup-sync';
import { exportDiary } from './export-diary';
import { beginWipe, finishPendingWipe, WipeError } from './wipe';

const DELETE_WALLET_ROUTE = 'DELETE /v1/wallet';
const NO_DATA = { keys: [], fileNames: [], reminder: null, secretKeys: [] };

/** A diary with data in every location that a wipe has to clear. */
async function openUsedDiary(entryCount = 2) {
  const diary = await openDiary({ entries: buildEntries(entryCount) });
  const { phone } = diary;
  await diary.relay.getWallet();
  await syncBackup(diary);
  await exportDiary(diary);
  await phone.reminders.schedule('21:00', [1]);
  phone.audioFiles.fileNames.add('pending.m4a');
  phone.audioFiles.recorderUris.add('file:///cache/unfinished.m4a');
  return diary;
}

function listRemainingData(phone: FakePhone) {
  return {
    keys: [...phone.keyValueStorage.values.keys()],
    fileNames: [
      ...phone.backupDirectory.textByFileName.keys(),
      ...phone.fileExchange.temporaryFileNames,
      ...phone.audioFiles.fileNames,
      ...phone.audioFiles.recorderUris,
    ],
    reminder: phone.reminders.scheduled,
    secretKeys: [...phone.secureStorage.values.keys()],
  };
}

async function wipeAndRelaunch({ store, phone }: { store: RecordStore; phone: FakePhone }) {
  await beginWipe(store);
  await finishPendingWipe(phone);
  return { ...(await openRuntime(phone)), phone };
}

async function finishInterruptedWipe(phone: FakePhone) {
  await finishPendingWipe(phone);
  const remainingData = listRemainingData(phone);
  await sendWalletDeletions(phone, (await openRuntime(phone)).store);
  return { ...remainingData, secretKeys: [...phone.secureStorage.values.keys()] };
}

test('leaves no data and no wallet after a kill at any step', async () => {
  const phones = await collectKilledPhones(
    async () => (await openUsedDiary(600)).phone,
    async ({ store, services }) => {
      await beginWipe(store);
      await finishPendingWipe(services);
    },
  );

  for (const phone of phones) {
    expect(await finishInterruptedWipe(phone)).toEqual(NO_DATA);
    expect(phone.relay.walletsByInstallId.size).toBe(0);
  }
});

test('deletes nothing at a launch with no wipe pending', async () => {
  const { phone } = await openUsedDiary();
  const dataBefore = listRemainingData(phone);

  await finishPendingWipe(phone);

  expect(listRemainingData(phone)).toEqual(dataBefore);
});

test('deletes the other data when one step fails', async () => {
  const { store, phone } = await openUsedDiary();
  jest.spyOn(phone.backupDirectory, 'deleteFile').mockRejectedValue(new Error('Delete failed'));
  await beginWipe(store);

  await expect(finishPendingWipe(phone)).rejects.toThrow(WipeError);

  expect(listRemainingData(phone).fileNames).toEqual(['sotto-backup.json']);
});

test('finishes at the next launch when the keychain throws', async () => {
  const { store, phone } = await openUsedDiary();
  await beginWipe(store);
  phone.secureStorage.isFailing = true;
  await expect(finishPendingWipe(phone)).rejects.toThrow(WipeError);
  phone.secureStorage.isFailing = false;

  expect(await finishInterruptedWipe(phone)).toEqual(NO_DATA);
});

test('saves nothing from a reply that arrives after the wipe', async () => {
  const diary = await openUsedDiary();
  await wipeAndRelaunch(diary);

  const lateSave = saveEntry(diary.store, buildEntry('2027-01-11', 'A late transcript.'));

  await expect(lateSave).rejects.toThrow('closed');
  expect(listStoredEntries(diary.phone)).toEqual([]);
});

test('keeps no token from a registration that is answered after the wipe', async () => {
  const diary = await openDiary();
  const releaseReplies = diary.phone.relay.holdReplies('POST /v1/install');
  const lateToken = diary.credentials.getToken();
  await new Promise((resolve) => setImmediate(resolve));
  await wipeAndRelaunch(diary);

  releaseReplies();

  await expect(lateToken).rejects.toThrow('closed');
  expect(diary.phone.secureStorage.values.size).toBe(0);
});

test('writes no backup from a diary that was read before the wipe', async () => {
  const diary = await openDiary({ entries: buildEntries(2) });
  const { keyValueStorage, backupDirectory } = diary.phone;
  const getMany = keyValueStorage.getMany.bind(keyValueStorage);
  jest.spyOn(keyValueStorage, 'getMany').mockImplementation(async (keys) => {
    const values = await getMany(keys);
    if (keys[0]?.startsWith('entry:')) await wipeAndRelaunch(diary);
    return values;
  });

  await expect(syncBackup(diary)).rejects.toThrow('closed');

  expect(backupDirectory.textByFileName.size).toBe(0);
});

describe('the wallet deletion', () => {
  test('stays pending across a second wipe, and then deletes both old wallets only', async () => {
    const firstDiary = await openUsedDiary();
    const { phone } = firstDiary;
    const restoreRoute = phone.relay.failRoute(DELETE_WALLET_ROUTE, 'internal_error');
    const secondDiary = await wipeAndRelaunch(firstDiary);
    await expect(sendWalletDeletions(phone, secondDiary.store)).rejects.toThrow('internal_error');
    await secondDiary.relay.getWallet();
    const thirdDiary = await wipeAndRelaunch(secondDiary);
    await thirdDiary.relay.getWallet();
    restoreRoute();

    await sendWalletDeletions(phone, thirdDiary.store);

    const newInstallId = await thirdDiary.credentials.getInstallId();
    expect([...phone.relay.walletsByInstallId.keys()]).toEqual([newInstallId]);
  });

  test('counts a 401 as success, with no retry under the new token', async () => {
    const { phone, store, relay } = await wipeAndRelaunch(await openUsedDiary());
    phone.relay.walletsByInstallId.clear();
    await relay.getWallet();

    await sendWalletDeletions(phone, store);
    await sendWalletDeletions(phone, store);

    expect(phone.relay.listRequests(DELETE_WALLET_ROUTE)).toHaveLength(1);
    expect(phone.relay.walletsByInstallId.size).toBe(1);
  });

  test.each([200, 401])('stays pending after a captive portal answers %d', async (status) => {
    const { phone, store } = await wipeAndRelaunch(await openUsedDiary());
    const restoreRoute = phone.relay.intercept(DELETE_WALLET_ROUTE, () => ({
      status,
      data: '<html>',
    }));
    await expect(sendWalletDeletions(phone, store)).rejects.toThrow('Relay call failed');
    restoreRoute();

    await sendWalletDeletions(phone, store);

    expect(phone.relay.walletsByInstallId.size).toBe(0);
  });
});

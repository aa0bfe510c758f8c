import { parseExport } from '@sotto/shared';

import { openRuntime } from '@/runtime/open-runtime';
import { readBackupFile } from '@/storage/backup-file';
import { getEntryKey, saveEntry } from '@/storage/entries';
import { updatePreferences } from '@/storage/settings';
import { buildEntry } from '@test/builders';
import type { FakePhone } from '@test/fake-phone';
import { collectKilledPhones } from '@test/killed-phones';
import { openDiary } from '@test/open-diary';
import { BACKUP_FILE_NAME, createRestoredPhone } from '@test/restored-phone';
import { listStoredEntries } from '@test/stored-records';
import { discardBackup, recoverBackup, syncBackup } from './backup-sync';
import { restoreFromBackup } from './restore-diary';

const RIVER = buildEntry('2027-01-04', 'Walked by the river.');
const LUNCH = buildEntry('2027-01-05', 'Lunch outside.');

async function readBackup(phone: FakePhone) {
  return parseExport(await readBackupFile(phone.backupDirectory));
}

async function readBackupEntries(phone: FakePhone) {
  return (await readBackup(phone)).records.entries;
}

function listFileNames(phone: FakePhone) {
  return [...phone.backupDirectory.textByFileName.keys()];
}

async function openBackedUpDiary(entries = [RIVER]) {
  const diary = await openDiary({ entries });
  await syncBackup(diary);
  return diary;
}

async function openDiaryBesideOldBackup() {
  const oldDiary = await openBackedUpDiary();
  const diary = await openDiary({ entries: [LUNCH] }, createRestoredPhone(oldDiary.phone));
  return { diary, oldDiary };
}

test('writes the recovery code that the keychain holds', async () => {
  const diary = await openDiary({ entries: [RIVER] });
  const installId = '3f2b8c1e-5d4a-4e6f-9a7b-0c1d2e3f4a5b';
  diary.phone.secureStorage.values.set('installId', installId);

  await syncBackup(diary);

  expect((await readBackup(diary.phone)).recoveryCode).toBe(installId);
});

test('writes the backup when the keychain throws', async () => {
  const diary = await openDiary({ entries: [RIVER] });
  diary.phone.secureStorage.isFailing = true;

  await syncBackup(diary);

  expect(await readBackupEntries(diary.phone)).toEqual([RIVER]);
});

test('reads no entry when nothing has changed since the backup of an earlier launch', async () => {
  const { phone } = await openBackedUpDiary();
  phone.keyValueStorage.readKeys = [];

  await syncBackup(await openRuntime(phone));

  expect(phone.keyValueStorage.readKeys).not.toContain(getEntryKey(RIVER));
});

test('backs up a saved entry after a kill at any step of the save', async () => {
  const phones = await collectKilledPhones(
    async () => (await openBackedUpDiary()).phone,
    ({ store }) => saveEntry(store, LUNCH),
  );

  for (const phone of phones) {
    await syncBackup(await openRuntime(phone));
    expect(await readBackupEntries(phone)).toEqual(listStoredEntries(phone));
  }
});

test('backs up an entry that was saved while the previous backup was being written', async () => {
  const diary = await openDiary({ entries: [RIVER] });
  const { backupDirectory } = diary.phone;
  jest.spyOn(backupDirectory, 'writeFile').mockImplementationOnce(async (fileName, text) => {
    await saveEntry(diary.store, LUNCH);
    backupDirectory.textByFileName.set(fileName, text);
  });
  await syncBackup(diary);

  await syncBackup(diary);

  expect(await readBackupEntries(diary.phone)).toEqual([RIVER, LUNCH]);
});

describe('after a kill at any step of a replacement', () => {
  function killReplacements() {
    return collectKilledPhones(async () => {
      const { phone, store } = await openBackedUpDiary();
      await saveEntry(store, LUNCH);
      return phone;
    }, syncBackup);
  }

  test('a whole backup is readable', async () => {
    for (const phone of await killReplacements()) {
      expect(await readBackupEntries(phone)).toContainEqual(RIVER);
    }
  });

  test('the next launch leaves one file, under the name that Android backs up', async () => {
    for (const phone of await killReplacements()) {
      await recoverBackup(await openRuntime(phone));
      expect(listFileNames(phone)).toEqual([BACKUP_FILE_NAME]);
    }
  });
});

test('keeps the previous backup when the disk is full', async () => {
  const diary = await openBackedUpDiary();
  await saveEntry(diary.store, LUNCH);
  diary.phone.backupDirectory.isDiskFull = true;

  await expect(syncBackup(diary)).rejects.toThrow('Disk is full');

  expect(listFileNames(diary.phone)).toEqual([BACKUP_FILE_NAME]);
  expect(await readBackupEntries(diary.phone)).toEqual([RIVER]);
});

test('keeps the previous backup when the store cannot be read', async () => {
  const diary = await openBackedUpDiary();
  await saveEntry(diary.store, LUNCH);
  diary.phone.keyValueStorage.isReadFailing = true;

  await expect(syncBackup(diary)).rejects.toThrow('Read failed');

  expect(await readBackupEntries(diary.phone)).toEqual([RIVER]);
});

test('keeps the previous backup when the store has come up empty', async () => {
  const { phone } = await openBackedUpDiary();
  phone.keyValueStorage.values.clear();

  await syncBackup(await openRuntime(phone));

  expect(await readBackupEntries(phone)).toEqual([RIVER]);
});

test('keeps the backed-up copy of an entry that is damaged in the store', async () => {
  const diary = await openBackedUpDiary();
  diary.phone.keyValueStorage.values.set(getEntryKey(RIVER), '{"id":');
  await saveEntry(diary.store, LUNCH);

  await syncBackup(diary);

  expect(await readBackupEntries(diary.phone)).toEqual([LUNCH, RIVER]);
});

test('drops a deleted entry', async () => {
  const diary = await openBackedUpDiary([RIVER, LUNCH]);
  await diary.store.remove([getEntryKey(RIVER)]);

  await syncBackup(diary);

  expect(await readBackupEntries(diary.phone)).toEqual([LUNCH]);
});

test('deletes the file once the last entry has been deleted', async () => {
  const diary = await openBackedUpDiary();
  await diary.store.remove([getEntryKey(RIVER)]);

  await syncBackup(diary);

  expect(listFileNames(diary.phone)).toEqual([]);
});

test('deletes the file at launch when a kill followed turning backups off', async () => {
  const { phone, store } = await openBackedUpDiary();
  await updatePreferences(store, { isBackupEnabled: false });

  await recoverBackup(await openRuntime(phone));

  expect(listFileNames(phone)).toEqual([]);
});

describe('the backup of another phone', () => {
  test('is not replaced before the user has decided', async () => {
    const { diary } = await openDiaryBesideOldBackup();

    await syncBackup(diary);

    expect(await readBackupEntries(diary.phone)).toEqual([RIVER]);
  });

  test('is replaced after it has been restored', async () => {
    const { diary } = await openDiaryBesideOldBackup();
    await restoreFromBackup(diary);

    await syncBackup(diary);

    expect(await readBackupEntries(diary.phone)).toEqual([RIVER, LUNCH]);
  });

  test('is replaced after a fresh start', async () => {
    const { diary } = await openDiaryBesideOldBackup();
    await discardBackup(diary);

    await syncBackup(diary);

    expect(await readBackupEntries(diary.phone)).toEqual([LUNCH]);
  });

  test('passes its recovery code on while its credits have not moved', async () => {
    const { diary, oldDiary } = await openDiaryBesideOldBackup();
    await restoreFromBackup(diary);

    await syncBackup(diary);

    const { recoveryCode } = await readBackup(diary.phone);
    expect(recoveryCode).toBe(await oldDiary.credentials.getInstallId());
  });
});

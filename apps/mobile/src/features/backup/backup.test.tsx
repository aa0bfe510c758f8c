import { screen } from 'expo-router/testing-library';

import { saveRecording } from '@/storage/recordings';
import { buildEntry } from '@test/builders';
import { TODAY } from '@test/clock';
import { createFakePhone, type FakePhone } from '@test/fake-phone';
import { buildPickedFile } from '@test/fakes/files';
import { launchApp, launchOnboardedApp } from '@test/launch-app';
import { createOnboardedPhone, openDiary } from '@test/open-diary';
import { BACKUP_FILE_NAME, createPhoneWithBackup } from '@test/restored-phone';
import { listStoredEntries } from '@test/stored-records';
import { setAppState, setOnline } from '@test/system-events';
import { pressControl } from '@test/user-actions';

const RIVER = buildEntry(TODAY, 'Walked by the river.');
const WELCOME_BUTTON = { name: 'Agree and continue' };

const DAY_ONE_JOURNAL = JSON.stringify({
  metadata: { version: '1.0' },
  entries: [
    { uuid: 'A1', creationDate: '2024-06-01T10:00:00Z', text: 'Took the tram\\.' },
    { uuid: 'B2', creationDate: '2024-06-02T10:00:00Z' },
  ],
});

async function deleteAllData() {
  await pressControl('Delete all data');
  await pressControl('Delete everything');
}

async function createOfflinePhoneWithRecording() {
  const audioPath = 'voice-1.m4a';
  const entry = buildEntry(TODAY, '', { id: 'voice-1', status: 'pending', audioPath });
  const { phone, store } = await openDiary({ entries: [entry] });
  const { id, createdAt, lang } = entry;
  await saveRecording(store, {
    id,
    createdAt,
    lang,
    purpose: 'entry',
    recorderUri: null,
    requiredCredits: null,
  });
  phone.audioFiles.fileNames.add(audioPath);
  phone.network.setOnline(false);
  return phone;
}

async function pickFile(phone: FakePhone, text: string) {
  phone.fileExchange.pickedFile = buildPickedFile(text);
  await pressControl('Choose a file');
}

describe('Delete all data', () => {
  test('acceptance check 11: leads to the welcome screen and leaves no entry', async () => {
    const phone = await launchOnboardedApp({ entries: [RIVER] }, '/settings');
    await pressControl('Delete all data');

    await deleteAllData();

    expect(await screen.findByRole('button', WELCOME_BUTTON)).toBeOnTheScreen();
    expect(listStoredEntries(phone)).toEqual([]);
  });

  test('names the credits that will be lost', async () => {
    await launchOnboardedApp({ wallet: { credits: 42, trialDaysLeft: 0 } }, '/settings/delete');

    expect(await screen.findByText('42 credits')).toBeOnTheScreen();
  });

  test('names the recordings that will be lost', async () => {
    await launchApp(await createOfflinePhoneWithRecording(), '/settings/delete');

    expect(await screen.findByText('1 recording that isn’t text yet')).toBeOnTheScreen();
  });

  test('offers an export first', async () => {
    const phone = await launchOnboardedApp({ entries: [RIVER] }, '/settings/delete');

    await pressControl('Export my diary first');

    expect(phone.fileExchange.sharedFiles).toEqual([
      { fileName: `sotto-export-${TODAY}.json`, json: expect.stringContaining(RIVER.text) },
    ]);
  });

  test('deletes the old wallet on reconnect after a wipe made offline', async () => {
    const phone = await launchOnboardedApp({}, '/settings/delete');
    const oldWallet = phone.relay.wallet;
    await setOnline(phone, false);
    await deleteAllData();

    await setOnline(phone, true);

    expect([...phone.relay.walletsByInstallId.values()]).not.toContain(oldWallet);
  });

  test('says that it did not finish, and finishes on Try again', async () => {
    const phone = await launchOnboardedApp({}, '/settings/delete');
    phone.secureStorage.isFailing = true;
    await deleteAllData();
    await screen.findByText('Deleting didn’t finish');
    phone.secureStorage.isFailing = false;

    await pressControl('Try again');

    expect(await screen.findByRole('button', WELCOME_BUTTON)).toBeOnTheScreen();
  });
});

describe('export', () => {
  test('says how many recordings are left out', async () => {
    await launchApp(await createOfflinePhoneWithRecording(), '/settings/data');

    expect(screen.getByText('1 recording isn’t text yet, so it is left out.')).toBeOnTheScreen();
  });

  test('removes the temporary file at the next launch', async () => {
    const phone = await createOnboardedPhone({ entries: [RIVER] });
    const app = await launchApp(phone, '/settings/data');
    await pressControl('Export my diary');
    expect(phone.fileExchange.temporaryFileNames.size).toBe(1);

    await app.relaunch();

    expect(phone.fileExchange.temporaryFileNames.size).toBe(0);
  });
});

describe('the backup file', () => {
  test('is written when the app goes to the background', async () => {
    const phone = await launchOnboardedApp({ entries: [RIVER] });

    await setAppState('background');

    expect(phone.backupDirectory.textByFileName.get(BACKUP_FILE_NAME)).toContain(RIVER.text);
  });

  test('is deleted when the switch is turned off', async () => {
    const phone = await launchOnboardedApp({ entries: [RIVER] }, '/settings/data');
    await setAppState('background');
    await setAppState('active');

    await pressControl('Include in phone backup', 'switch');
    await pressControl('Turn off');

    expect(phone.backupDirectory.textByFileName.size).toBe(0);
  });

  test('brings the diary to a new phone with no question but consent', async () => {
    await launchApp(await createPhoneWithBackup({ entries: [RIVER] }));

    await pressControl('Yes, continue');
    await pressControl('Restore my diary');
    await pressControl('Done');
    await pressControl(WELCOME_BUTTON.name);

    expect(await screen.findByText(RIVER.text)).toBeOnTheScreen();
  });

  test('brings the credits to a new phone', async () => {
    const phone = await createPhoneWithBackup({ entries: [RIVER] });
    await launchApp(phone);

    await pressControl('Yes, continue');
    await pressControl('Restore my diary');
    await pressControl('Done');

    expect([...phone.relay.walletsByInstallId.values()]).toMatchObject([
      { credits: 0 },
      { credits: 40 },
    ]);
  });

  test('is deleted when the user confirms a fresh start', async () => {
    const phone = await createPhoneWithBackup({ entries: [RIVER] });
    await launchApp(phone);
    await pressControl('Yes, continue');

    await pressControl('Start fresh instead');
    await pressControl('Delete it and start fresh');

    expect(phone.backupDirectory.textByFileName.size).toBe(0);
  });
});

describe('restore', () => {
  test('opens from the welcome screen', async () => {
    await launchApp(createFakePhone());

    await pressControl('Restore or import a diary', 'link');

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  });

  test('ends a Day One import with what was added and skipped', async () => {
    const phone = await launchOnboardedApp({}, '/restore');

    await pickFile(phone, DAY_ONE_JOURNAL);

    expect(await screen.findByText('1 entry')).toBeOnTheScreen();
    expect(screen.getByText('1 entry with no readable text or date')).toBeOnTheScreen();
  });

  test('shows progress while the file is read', async () => {
    const phone = await launchOnboardedApp({}, '/restore');
    phone.fileExchange.pickedFile = { byteCount: 1, readBytes: () => new Promise(() => undefined) };

    await pressControl('Choose a file');

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('names the cause when the file is cut short', async () => {
    const phone = await launchOnboardedApp({}, '/restore');

    await pickFile(phone, DAY_ONE_JOURNAL.slice(0, -10));

    expect(await screen.findByText('This file is cut short or damaged')).toBeOnTheScreen();
  });
});

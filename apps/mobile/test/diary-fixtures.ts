import { shiftDayKey, type DiaryRecords, type Profile } from '@sotto/shared';

import { openRuntime, type Runtime } from '@/runtime/open-runtime';
import { readDiaryRecords, saveDiaryRecords } from '@/storage/diary-records';
import { RecordStore } from '@/storage/record-store';
import { updatePreferences, updateProfile } from '@/storage/settings';
import { buildEntry } from '../../../packages/shared/test/diary-builders';
import { createFakePhone, type FakePhone } from './fake-phone';
import { KillSwitch } from './kill-switch';

export const BACKUP_FILE_NAME = 'sotto-backup.json';

export function buildDiary(records: Partial<DiaryRecords> = {}): DiaryRecords {
  return { entries: [], sessions: [], reviews: [], askMessages: [], ...records };
}

/** One entry a day. */
export function buildEntries(entryCount: number) {
  return Array.from({ length: entryCount }, (_, index) =>
    buildEntry(shiftDayKey('2020-01-01', index), `Entry number ${index}.`),
  );
}

/** Opens an onboarded install with these records, without rendering the app. */
export async function openDiary(
  records: Partial<DiaryRecords> = {},
  profile: Partial<Profile> = {},
  phone = createFakePhone(),
) {
  const runtime = await openRuntime(phone);
  await updateProfile(runtime.store, { onboarded: true, goals: ['Sleep better'], ...profile });
  await updatePreferences(runtime.store, { hasAiConsent: true });
  await saveDiaryRecords(runtime.store, buildDiary(records));
  return { ...runtime, phone };
}

export async function readStoredDiary(phone: FakePhone) {
  return (await readDiaryRecords(await RecordStore.open(phone.keyValueStorage))).records;
}

/** A phone that the system has restored from the backup of `oldPhone`. */
export function createRestoredPhone(oldPhone: FakePhone) {
  const phone = createFakePhone(oldPhone.relay);
  phone.backupDirectory.textByFileName = new Map(oldPhone.backupDirectory.textByFileName);
  return phone;
}

/** Returns one phone for each effect of `task`, on which the app was killed after that effect. */
export async function collectKilledPhones(
  createPhone: () => Promise<FakePhone>,
  task: (runtime: Runtime) => Promise<unknown>,
) {
  const killedPhones: FakePhone[] = [];
  for (;;) {
    const phone = await createPhone();
    const killSwitch = new KillSwitch();
    const runtime = await openRuntime(killSwitch.guardServices(phone));
    killSwitch.killAfterEffects(killedPhones.length + 1);

    // The fakes settle in microtasks, so by the next task `task` has either ended or been killed.
    await Promise.race([task(runtime), new Promise((resolve) => setImmediate(resolve))]);
    if (killSwitch.isKilled) killedPhones.push(phone);
    else if (killedPhones.length > 0) return killedPhones;
    else throw new Error('The task had no effect after which it could be killed');
  }
}

import { syncBackup } from '@/features/backup/backup-sync';
import { createFakePhone, type FakePhone } from './fake-phone';
import { openDiary, type PhoneContents } from './open-diary';

export const BACKUP_FILE_NAME = 'sotto-backup.json';

/** A phone that the system has restored from the backup of `oldPhone`. */
export function createRestoredPhone(oldPhone: FakePhone) {
  const phone = createFakePhone(oldPhone.relay);
  phone.backupDirectory.textByFileName = new Map(oldPhone.backupDirectory.textByFileName);
  return phone;
}

/** A restored phone whose backup holds `contents`, and the recovery code of 40 credits. */
export async function createPhoneWithBackup(contents: PhoneContents) {
  const oldDiary = await openDiary(contents);
  await oldDiary.relay.getWallet();
  oldDiary.phone.relay.wallet.credits = 40;
  await syncBackup(oldDiary);
  return createRestoredPhone(oldDiary.phone);
}

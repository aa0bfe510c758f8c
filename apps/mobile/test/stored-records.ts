import { readDiaryRecords } from '@/storage/diary-records';
import { RecordStore } from '@/storage/record-store';
import type { FakePhone } from './fake-phone';

/** Reads the diary as the next launch would. */
export async function readStoredDiary(phone: FakePhone) {
  return (await readDiaryRecords(await RecordStore.open(phone.keyValueStorage))).records;
}

export function listStoredEntries(phone: FakePhone) {
  return phone.keyValueStorage.listRecords('entry:');
}

export function countAudioFiles({ audioFiles }: FakePhone) {
  return audioFiles.fileNames.size + audioFiles.recorderUris.size;
}

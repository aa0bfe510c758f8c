import {
  LANGUAGE_CODES,
  shiftDayKey,
  SKILLS,
  type AskMessage,
  type DiaryRecords,
  type Entry,
  type Review,
  type Session,
} from '@sotto/shared';
import fc from 'fast-check';

import { openRuntime } from '@/runtime/open-runtime';
import { getEntryKey } from '@/storage/entries';
import { readProfile } from '@/storage/settings';
import { buildDiary, buildEntry } from '@test/builders';
import { buildPickedFile } from '@test/fakes/files';
import { openDiary } from '@test/open-diary';
import { readStoredDiary } from '@test/stored-records';
import { exportDiary } from './export-diary';
import { restoreFromFile } from './restore-diary';
import { beginWipe, finishPendingWipe } from './wipe';

const id = fc.uuid();
const ids = fc.array(id, { maxLength: 3 });
const text = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom('"},\n{"id":', '\ufeffשלום\u2028', '\ud83d', 'a'.repeat(5000)),
);
const texts = fc.array(text, { maxLength: 3 });
const dayKey = fc.nat(3650).map((dayCount) => shiftDayKey('2017-01-01', dayCount));
const timestamp = fc
  .tuple(dayKey, fc.constantFrom('00:30', '23:59'), fc.constantFrom('Z', '+14:00', '-11:00'))
  .map(([day, time, offset]) => `${day}T${time}:00.000${offset}`);
const lang = fc.constantFrom(...LANGUAGE_CODES);
const skill = fc.constantFrom(...SKILLS);

const entry = fc.record<Entry>({
  id,
  dayKey,
  createdAt: timestamp,
  editedAt: fc.option(timestamp),
  source: fc.constantFrom('voice', 'text'),
  text,
  status: fc.constant('ready'),
  audioPath: fc.constant(null),
  durationSeconds: fc.option(fc.nat(600)),
  lang,
});
const session = fc.record<Session>({
  id,
  dayKey,
  createdAt: timestamp,
  entryIds: ids,
  reflection: text,
  tryItem: text,
  noticeItem: text,
  quotes: texts,
  summary: text,
  topics: texts,
  recurringPhrases: fc.array(fc.record({ text, dayKeys: fc.array(dayKey) }), { maxLength: 2 }),
  isCrisis: fc.boolean(),
  skill,
  creditsCharged: fc.nat(3),
});
const review = fc
  .record<Omit<Review, 'periodEnd'>>({
    id,
    kind: fc.constantFrom('week', 'month'),
    periodStart: dayKey,
    text,
    themes: texts,
    entryIds: ids,
    isCrisis: fc.boolean(),
    createdAt: timestamp,
  })
  .map((fields) => ({ ...fields, periodEnd: shiftDayKey(fields.periodStart, 6) }));
const askMessage = fc.record<AskMessage>({
  id,
  role: fc.constantFrom('user', 'coach'),
  text,
  citedDayKeys: fc.array(dayKey),
  entryIds: ids,
  questionId: fc.option(id),
  isCrisis: fc.boolean(),
  createdAt: timestamp,
});
const diaryRecords = fc.record<DiaryRecords>({
  entries: fc.uniqueArray(entry, { selector: (record) => record.id }),
  sessions: fc.uniqueArray(session, { selector: (record) => record.dayKey }),
  reviews: fc.uniqueArray(review, { selector: (record) => record.periodStart }),
  askMessages: fc.uniqueArray(askMessage, { selector: (record) => record.id }),
});
const focus = fc.record({
  lang,
  skill,
  goals: fc.array(fc.string({ minLength: 1 }), { minLength: 1, maxLength: 3 }),
  introText: fc.option(text),
});

function groupAsSets(records: DiaryRecords) {
  return Object.entries(records).map(([kind, values]) => [kind, new Set(values)]);
}

test('export, delete all, restore returns the same diary', async () => {
  const property = fc.asyncProperty(diaryRecords, focus, async (records, profile) => {
    const diary = await openDiary({ ...records, profile });
    const { phone } = diary;

    await exportDiary(diary);
    await beginWipe(diary.store);
    await finishPendingWipe(phone);
    expect(await readStoredDiary(phone)).toEqual(buildDiary());
    const { store } = await openRuntime(phone);
    await restoreFromFile(store, buildPickedFile(phone.fileExchange.sharedFiles[0]?.json ?? ''));

    expect(groupAsSets(await readStoredDiary(phone))).toEqual(groupAsSets(records));
    expect(await readProfile(store)).toMatchObject({ ...profile });
  });

  await fc.assert(property, { seed: 20270111, numRuns: 60 });
});

test('exports neither the install id nor the token', async () => {
  const diary = await openDiary({ entries: [buildEntry('2027-01-04', 'Walked by the river.')] });
  const token = await diary.credentials.getToken();

  await exportDiary(diary);

  const [file] = diary.phone.fileExchange.sharedFiles;
  expect(file?.json).not.toContain(token);
  expect(file?.json).not.toContain(await diary.credentials.getInstallId());
});

test('counts a damaged record that the export leaves out', async () => {
  const damagedEntry = buildEntry('2027-01-04', 'Walked by the river.');
  const diary = await openDiary({ entries: [damagedEntry, buildEntry('2027-01-05', 'Lunch.')] });
  diary.phone.keyValueStorage.values.set(getEntryKey(damagedEntry), '{"id":');

  expect(await exportDiary(diary)).toEqual({ damagedRecordCount: 1 });
});

import { deleteEntry, saveEntryText } from '@/features/entries/entry-changes';
import type { Runtime } from '@/runtime/open-runtime';
import { readRecordings } from '@/storage/recordings';
import { readProfile } from '@/storage/settings';
import { PAID_WALLET } from '@test/builders';
import { installFakeClock } from '@test/clock';
import type { FakePhone } from '@test/fake-phone';
import { TRANSCRIPT } from '@test/fakes/relay-replies';
import { collectKilledPhones } from '@test/killed-phones';
import { openDiary } from '@test/open-diary';
import {
  recordAudio,
  recoverAndTranscribe,
  runQueue,
  startRecorder,
  stopRecorder,
} from '@test/recording-steps';
import { countAudioFiles, listStoredEntries } from '@test/stored-records';
import { discardRecording, removeIntro } from './recording-lifecycle';
import { transcribeRecording } from './transcribe-recording';

const TRANSCRIBE_ROUTE = 'POST /v1/transcribe';

beforeEach(installFakeClock);

async function createRecordingPhone(purpose?: 'intro') {
  const diary = await openDiary({ wallet: PAID_WALLET });
  await startRecorder(diary, purpose);
  return diary.phone;
}

async function stopAndTranscribe(runtime: Runtime) {
  const [recording] = await readRecordings(runtime.store);
  await stopRecorder(runtime, recording);
  await transcribeRecording(runtime, recording);
}

describe('after a kill', () => {
  test('a finished recording with no entry becomes one', async () => {
    const phone = await createRecordingPhone();

    await recoverAndTranscribe(phone);

    expect(listStoredEntries(phone)).toMatchObject([{ status: 'ready', text: TRANSCRIPT }]);
  });

  test('at any step from Stop on, there is one ready entry, one charge and no audio', async () => {
    for (const phone of await collectKilledPhones(createRecordingPhone, stopAndTranscribe)) {
      await recoverAndTranscribe(phone);

      expect(listStoredEntries(phone)).toMatchObject([{ status: 'ready', text: TRANSCRIPT }]);
      expect(phone.relay.wallet.credits).toBe(9);
      expect(countAudioFiles(phone)).toBe(0);
    }
  });

  test('at any step of an intro, it reaches the profile and never becomes an entry', async () => {
    const createPhone = () => createRecordingPhone('intro');
    for (const phone of await collectKilledPhones(createPhone, stopAndTranscribe)) {
      const { store } = await recoverAndTranscribe(phone);

      expect((await readProfile(store)).introText).toBe(TRANSCRIPT);
      expect(listStoredEntries(phone)).toEqual([]);
    }
  });

  test('at any step of Cancel, the recording does not come back', async () => {
    const phones = await collectKilledPhones(createRecordingPhone, async (runtime) => {
      const [recording] = await readRecordings(runtime.store);
      await discardRecording(runtime, recording, recording.recorderUri);
    });

    for (const phone of phones) {
      await recoverAndTranscribe(phone);
      expect(listStoredEntries(phone)).toEqual([]);
    }
  });

  test('at any step of Delete, the pending entry does not come back', async () => {
    let phone: FakePhone;
    const phones = await collectKilledPhones(
      async () => {
        const diary = await openDiary({ wallet: PAID_WALLET });
        await recordAudio(diary);
        return (phone = diary.phone);
      },
      (runtime) => deleteEntry(runtime, listStoredEntries(phone)[0]),
    );

    for (const killedPhone of phones) {
      await recoverAndTranscribe(killedPhone);
      expect(listStoredEntries(killedPhone)).toEqual([]);
    }
  });
});

test('a repeated save does not turn a transcript back into a pending entry', async () => {
  const diary = await openDiary({ wallet: PAID_WALLET });
  const recording = await recordAudio(diary);
  await runQueue(diary);

  await stopRecorder(diary, recording);

  expect(listStoredEntries(diary.phone)).toMatchObject([{ status: 'ready', text: TRANSCRIPT }]);
});

test.each(['recording:', 'entry:'])(
  'the audio becomes text at launch when its %s record is damaged',
  async (keyPrefix) => {
    const diary = await openDiary({ wallet: PAID_WALLET });
    await recordAudio(diary);
    diary.phone.keyValueStorage.values.set(diary.store.listKeys(keyPrefix)[0], '{"id":');

    await recoverAndTranscribe(diary.phone);

    expect(listStoredEntries(diary.phone)).toMatchObject([{ status: 'ready', text: TRANSCRIPT }]);
  },
);

describe('during an upload', () => {
  async function startHeldUpload(purpose?: 'intro') {
    const diary = await openDiary({ wallet: PAID_WALLET });
    await recordAudio(diary, purpose);
    const releaseReplies = diary.phone.relay.holdReplies(TRANSCRIBE_ROUTE);
    await runQueue(diary);
    async function finishUpload() {
      releaseReplies();
      await jest.advanceTimersByTimeAsync(0);
    }
    return { diary, phone: diary.phone, finishUpload };
  }

  test('an entry that is deleted does not come back', async () => {
    const { diary, phone, finishUpload } = await startHeldUpload();

    await deleteEntry(diary, listStoredEntries(phone)[0]);
    await finishUpload();

    expect(listStoredEntries(phone)).toEqual([]);
  });

  test('text that is typed instead is not replaced by the transcript', async () => {
    const { diary, phone, finishUpload } = await startHeldUpload();

    await saveEntryText(diary, listStoredEntries(phone)[0], 'Typed instead.');
    await finishUpload();

    expect(listStoredEntries(phone)).toMatchObject([{ text: 'Typed instead.' }]);
  });

  test('an intro that is removed does not come back', async () => {
    const { diary, finishUpload } = await startHeldUpload('intro');

    await removeIntro(diary);
    await finishUpload();

    expect((await readProfile(diary.store)).introText).toBeNull();
  });
});

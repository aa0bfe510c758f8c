import { deleteEntry, saveEntryText } from '@/features/entries/entry-changes';
import { openRuntime, type Runtime } from '@/runtime';
import { readRecordings } from '@/storage/recordings';
import { readProfile } from '@/storage/settings';
import { collectKilledPhones, openDiary } from '@test/diary-fixtures';
import { createFakePhone, type FakePhone } from '@test/fake-phone';
import { buildErrorReply } from '@test/fakes/relay';
import { TRANSCRIPT } from '@test/fakes/relay-replies';
import {
  beginRecording,
  discardRecording,
  keepRecording,
  recoverRecordings,
  removeIntro,
} from './recording-lifecycle';
import { transcribeRecording } from './transcribe-recording';
import { TranscriptionQueue } from './transcription-queue';

const TRANSCRIBE = 'POST /v1/transcribe';

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
});

async function openPaidDiary(credits = 10) {
  const phone = createFakePhone();
  phone.relay.initialWallet = { credits, trialDaysLeft: 0 };
  return openDiary({}, {}, phone);
}

async function begin(runtime: Runtime, phone: FakePhone, purpose: 'entry' | 'intro' = 'entry') {
  jest.advanceTimersByTime(1000);
  return beginRecording(runtime, purpose, await phone.recorder.start());
}

function keep(runtime: Runtime, recording: Awaited<ReturnType<typeof begin>>) {
  return keepRecording(runtime, recording, {
    recorderUri: recording.recorderUri,
    durationSeconds: 20,
    isSilent: false,
  });
}

async function record(diary: Runtime & { phone: FakePhone }, purpose?: 'intro') {
  const recording = await begin(diary, diary.phone, purpose);
  await keep(diary, recording);
  return recording;
}

async function runQueue(runtime: Runtime, durationMs = 0) {
  await new TranscriptionQueue(runtime).enqueueWaiting();
  await jest.advanceTimersByTimeAsync(durationMs);
}

async function relaunch(phone: FakePhone) {
  const runtime = await openRuntime(phone);
  await recoverRecordings(runtime);
  await runQueue(runtime);
  return runtime;
}

function listEntries(phone: FakePhone) {
  return phone.keyValueStorage.listRecords('entry:');
}

function countAudioFiles({ audioFiles }: FakePhone) {
  return audioFiles.fileNames.size + audioFiles.recorderUris.size;
}

async function createRecordingPhone(purpose?: 'intro') {
  const diary = await openPaidDiary();
  await begin(diary, diary.phone, purpose);
  return diary.phone;
}

async function keepAndTranscribe(runtime: Runtime) {
  const [recording] = await readRecordings(runtime.store);
  await keep(runtime, recording);
  await transcribeRecording(runtime, recording);
}

describe('after a kill', () => {
  test('a finished recording with no entry becomes one', async () => {
    const phone = await createRecordingPhone();

    await relaunch(phone);

    expect(listEntries(phone)).toMatchObject([{ status: 'ready', text: TRANSCRIPT }]);
  });

  test('at any step from Stop on, there is one ready entry, one charge and no audio', async () => {
    for (const phone of await collectKilledPhones(createRecordingPhone, keepAndTranscribe)) {
      await relaunch(phone);

      expect(listEntries(phone)).toMatchObject([{ status: 'ready', text: TRANSCRIPT }]);
      expect(phone.relay.wallet.credits).toBe(9);
      expect(countAudioFiles(phone)).toBe(0);
    }
  });

  test('at any step of an intro, it reaches the profile and never becomes an entry', async () => {
    const createPhone = () => createRecordingPhone('intro');
    for (const phone of await collectKilledPhones(createPhone, keepAndTranscribe)) {
      const { store } = await relaunch(phone);

      expect((await readProfile(store)).introText).toBe(TRANSCRIPT);
      expect(listEntries(phone)).toEqual([]);
    }
  });

  test('at any step of Cancel, the recording does not come back', async () => {
    const phones = await collectKilledPhones(createRecordingPhone, async (runtime) => {
      const [recording] = await readRecordings(runtime.store);
      await discardRecording(runtime, recording, recording.recorderUri);
    });

    for (const phone of phones) {
      await relaunch(phone);
      expect(listEntries(phone)).toEqual([]);
    }
  });

  test('at any step of Delete, the pending entry does not come back', async () => {
    let phone: FakePhone;
    const phones = await collectKilledPhones(
      async () => {
        const diary = await openPaidDiary();
        await record(diary);
        return (phone = diary.phone);
      },
      (runtime) => deleteEntry(runtime, listEntries(phone)[0]),
    );

    for (const killedPhone of phones) {
      await relaunch(killedPhone);
      expect(listEntries(killedPhone)).toEqual([]);
    }
  });
});

test('a repeated save does not turn a transcript back into a pending entry', async () => {
  const diary = await openPaidDiary();
  const recording = await record(diary);
  await runQueue(diary);

  await keep(diary, recording);

  expect(listEntries(diary.phone)).toMatchObject([{ status: 'ready', text: TRANSCRIPT }]);
});

test.each(['recording:', 'entry:'])(
  'the audio becomes text at launch when its %s record is damaged',
  async (keyPrefix) => {
    const diary = await openPaidDiary();
    await record(diary);
    diary.phone.keyValueStorage.values.set(diary.store.listKeys(keyPrefix)[0], '{"id":');

    await relaunch(diary.phone);

    expect(listEntries(diary.phone)).toMatchObject([{ status: 'ready', text: TRANSCRIPT }]);
  },
);

describe('during an upload', () => {
  async function startHeldUpload(purpose?: 'intro') {
    const diary = await openPaidDiary();
    await record(diary, purpose);
    const releaseReplies = diary.phone.relay.holdReplies(TRANSCRIBE);
    await runQueue(diary);
    async function finishUpload() {
      releaseReplies();
      await jest.advanceTimersByTimeAsync(0);
    }
    return { diary, phone: diary.phone, finishUpload };
  }

  test('an entry that is deleted does not come back', async () => {
    const { diary, phone, finishUpload } = await startHeldUpload();

    await deleteEntry(diary, listEntries(phone)[0]);
    await finishUpload();

    expect(listEntries(phone)).toEqual([]);
  });

  test('text that is typed instead is not replaced by the transcript', async () => {
    const { diary, phone, finishUpload } = await startHeldUpload();

    await saveEntryText(diary, listEntries(phone)[0], 'Typed instead.');
    await finishUpload();

    expect(listEntries(phone)).toMatchObject([{ text: 'Typed instead.' }]);
  });

  test('an intro that is removed does not come back', async () => {
    const { diary, finishUpload } = await startHeldUpload('intro');

    await removeIntro(diary);
    await finishUpload();

    expect((await readProfile(diary.store)).introText).toBeNull();
  });
});

describe('the queue', () => {
  test('turns five recordings into text through 500s, 429s and timeouts', async () => {
    const diary = await openPaidDiary();
    for (let index = 0; index < 5; index += 1) await record(diary);
    const failures = Array(4).fill(['internal_error', 'rate_limited', 'timeout']).flat();
    diary.phone.relay.intercept(TRANSCRIBE, (_request, handleNormally) => {
      const failure = failures.shift();
      if (failure === 'timeout') throw new Error('timeout exceeded');
      return failure ? buildErrorReply(failure) : handleNormally();
    });

    await runQueue(diary, 60_000);

    expect(listEntries(diary.phone).map(({ status }) => status)).toEqual(Array(5).fill('ready'));
  });

  test('passes over a recording that keeps failing', async () => {
    const diary = await openPaidDiary();
    const failing = await record(diary);
    await record(diary);
    diary.phone.relay.intercept(TRANSCRIBE, (request, handleNormally) =>
      request.idempotencyKey === failing.id ? buildErrorReply('provider_failed') : handleNormally(),
    );

    await runQueue(diary);

    expect(listEntries(diary.phone).map(({ status }) => status)).toEqual(['pending', 'ready']);
  });

  test('uploads one recording at a time', async () => {
    const diary = await openPaidDiary();
    await record(diary);
    await record(diary);
    diary.phone.relay.holdReplies(TRANSCRIBE);

    await runQueue(diary);

    expect(diary.phone.relay.listRequests(TRANSCRIBE)).toHaveLength(1);
  });

  test('does not upload again after a 402', async () => {
    const diary = await openPaidDiary(0);
    await record(diary);
    await runQueue(diary, 60_000);

    await relaunch(diary.phone);

    expect(diary.phone.relay.listRequests(TRANSCRIBE)).toHaveLength(1);
  });

  test('marks an entry as failed and keeps its audio when there is no speech', async () => {
    const diary = await openPaidDiary();
    await record(diary);
    diary.phone.relay.failRoute(TRANSCRIBE, 'no_speech');

    await runQueue(diary);

    expect(listEntries(diary.phone)).toMatchObject([{ status: 'failed' }]);
    expect(countAudioFiles(diary.phone)).toBe(1);
  });

  test('marks an entry as failed without an upload when its audio file is missing', async () => {
    const diary = await openPaidDiary();
    await record(diary);
    diary.phone.audioFiles.fileNames.clear();

    await runQueue(diary);

    expect(listEntries(diary.phone)).toMatchObject([{ status: 'failed' }]);
    expect(diary.phone.relay.listRequests(TRANSCRIBE)).toEqual([]);
  });

  test('reports no outcome once the store has been closed for a wipe', async () => {
    const diary = await openPaidDiary();
    const { id } = await record(diary);
    const onOutcome = jest.fn();
    new TranscriptionQueue(diary).enqueueNext(id, onOutcome);

    await diary.store.close();
    await jest.advanceTimersByTimeAsync(0);

    expect(onOutcome).not.toHaveBeenCalled();
  });

  test('keeps the audio when the transcript cannot be saved', async () => {
    const diary = await openPaidDiary();
    await record(diary);
    diary.phone.keyValueStorage.isDiskFull = true;

    await runQueue(diary);

    expect(countAudioFiles(diary.phone)).toBe(1);
  });
});

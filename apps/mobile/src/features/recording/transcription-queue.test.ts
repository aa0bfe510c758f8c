import { PAID_WALLET } from '@test/builders';
import { installFakeClock } from '@test/clock';
import { buildErrorReply } from '@test/fakes/relay';
import { openDiary } from '@test/open-diary';
import { recordAudio, recoverAndTranscribe, runQueue } from '@test/recording-steps';
import { countAudioFiles, listStoredEntries } from '@test/stored-records';
import { TranscriptionQueue } from './transcription-queue';

const TRANSCRIBE_ROUTE = 'POST /v1/transcribe';

beforeEach(installFakeClock);

test('turns five recordings into text through 500s, 429s and timeouts', async () => {
  const diary = await openDiary({ wallet: PAID_WALLET });
  for (let index = 0; index < 5; index += 1) await recordAudio(diary);
  const failures = Array(4).fill(['internal_error', 'rate_limited', 'timeout']).flat();
  diary.phone.relay.intercept(TRANSCRIBE_ROUTE, (_request, handleNormally) => {
    const failure = failures.shift();
    if (failure === 'timeout') throw new Error('timeout exceeded');
    return failure ? buildErrorReply(failure) : handleNormally();
  });

  await runQueue(diary, 60_000);

  expect(listStoredEntries(diary.phone).map(({ status }) => status)).toEqual(
    Array(5).fill('ready'),
  );
});

test('skips a recording that keeps failing', async () => {
  const diary = await openDiary({ wallet: PAID_WALLET });
  const failing = await recordAudio(diary);
  await recordAudio(diary);
  diary.phone.relay.intercept(TRANSCRIBE_ROUTE, (request, handleNormally) =>
    request.idempotencyKey === failing.id ? buildErrorReply('provider_failed') : handleNormally(),
  );

  await runQueue(diary);

  expect(listStoredEntries(diary.phone).map(({ status }) => status)).toEqual(['pending', 'ready']);
});

test('uploads one recording at a time', async () => {
  const diary = await openDiary({ wallet: PAID_WALLET });
  await recordAudio(diary);
  await recordAudio(diary);
  diary.phone.relay.holdReplies(TRANSCRIBE_ROUTE);

  await runQueue(diary);

  expect(diary.phone.relay.listRequests(TRANSCRIBE_ROUTE)).toHaveLength(1);
});

test('does not upload again after a 402', async () => {
  const diary = await openDiary({ wallet: { credits: 0, trialDaysLeft: 0 } });
  await recordAudio(diary);
  await runQueue(diary, 60_000);

  await recoverAndTranscribe(diary.phone);

  expect(diary.phone.relay.listRequests(TRANSCRIBE_ROUTE)).toHaveLength(1);
});

test('marks an entry as failed and keeps its audio when there is no speech', async () => {
  const diary = await openDiary({ wallet: PAID_WALLET });
  await recordAudio(diary);
  diary.phone.relay.failRoute(TRANSCRIBE_ROUTE, 'no_speech');

  await runQueue(diary);

  expect(listStoredEntries(diary.phone)).toMatchObject([{ status: 'failed' }]);
  expect(countAudioFiles(diary.phone)).toBe(1);
});

test('marks an entry as failed without an upload when its audio file is missing', async () => {
  const diary = await openDiary({ wallet: PAID_WALLET });
  await recordAudio(diary);
  diary.phone.audioFiles.fileNames.clear();

  await runQueue(diary);

  expect(listStoredEntries(diary.phone)).toMatchObject([{ status: 'failed' }]);
  expect(diary.phone.relay.listRequests(TRANSCRIBE_ROUTE)).toEqual([]);
});

test('reports no outcome once the store has been closed for a wipe', async () => {
  const diary = await openDiary({ wallet: PAID_WALLET });
  const { id } = await recordAudio(diary);
  const onOutcome = jest.fn();
  new TranscriptionQueue(diary).enqueueNext(id, onOutcome);

  await diary.store.close();
  await jest.advanceTimersByTimeAsync(0);

  expect(onOutcome).not.toHaveBeenCalled();
});

test('keeps the audio when the transcript cannot be saved', async () => {
  const diary = await openDiary({ wallet: PAID_WALLET });
  await recordAudio(diary);
  diary.phone.keyValueStorage.isDiskFull = true;

  await runQueue(diary);

  expect(countAudioFiles(diary.phone)).toBe(1);
});

import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { TRANSCRIPT } from '@test/fakes/relay-replies';
import {
  advanceTime,
  createOnboardedPhone,
  launchApp,
  launchOnboardedApp,
  TODAY,
} from '@test/launch-app';
import {
  enterText,
  pressControl,
  pressHardwareBack,
  recordEntry,
  setAppState,
  setOnline,
  startRecording,
} from '@test/user-actions';
import type { FakePhone } from '@test/fake-phone';
import * as dayEntries from '../entries/use-day-entries';

const TRANSCRIBE = 'POST /v1/transcribe';
const NO_CREDITS = { credits: 0, trialDaysLeft: 0 };

function listEntries(phone: FakePhone) {
  return phone.keyValueStorage.listRecords('entry:');
}

async function launchOffline() {
  const phone = await launchOnboardedApp();
  await setOnline(phone, false);
  return phone;
}

/** Moves the clock on without running every poll of the meter on the way. */
async function skipSeconds(seconds: number) {
  jest.setSystemTime(Date.now() + seconds * 1000);
  await advanceTime(200);
}

async function recordSilence() {
  const phone = await launchOnboardedApp();
  phone.recorder.levelDb = -70;
  await recordEntry(2);
  return phone;
}

/** Returns a function that lets the recorder finish starting. */
function holdRecorderStart({ recorder }: FakePhone) {
  const startRecorder = recorder.start.bind(recorder);
  let release;
  recorder.start = () => new Promise((resolve) => (release = resolve)).then(startRecorder);
  return async () => {
    release();
    await advanceTime(50);
  };
}

async function topUp(phone: FakePhone, credits: number) {
  phone.relay.wallet.credits = credits;
  await setAppState('active');
}

test('acceptance check 2: a denied microphone is explained, with a link to settings and no entry', async () => {
  const phone = await launchOnboardedApp();
  phone.recorder.isPermissionGranted = false;

  await pressControl('Record an entry');
  expect(await screen.findByText('The microphone is off')).toBeOnTheScreen();
  await pressControl('Open settings');

  expect(phone.system.settingsOpenCount).toBe(1);
  expect(listEntries(phone)).toEqual([]);
});

test('offers typing when the microphone is denied', async () => {
  const phone = await launchOnboardedApp();
  phone.recorder.isPermissionGranted = false;

  await pressControl('Record an entry');
  await pressControl('Type instead');

  expect(await screen.findByLabelText('Your note')).toBeOnTheScreen();
});

test('acceptance check 3: 20 seconds recorded online become a ready voice entry with no audio file', async () => {
  const phone = await launchOnboardedApp();

  await recordEntry(20);

  expect(await screen.findByText(TRANSCRIPT)).toBeOnTheScreen();
  expect(listEntries(phone)).toMatchObject([{ source: 'voice', status: 'ready', audioPath: null }]);
  expect([...phone.audioFiles.fileNames, ...phone.audioFiles.recorderUris]).toEqual([]);
});

test('acceptance check 4: a recording made offline is pending, and Retry makes it ready online', async () => {
  const phone = await launchOffline();
  await recordEntry(2);
  expect(await screen.findByText('It becomes text when you’re online.')).toBeOnTheScreen();
  // The upload that reconnecting starts by itself fails, so only Retry can succeed.
  const restoreRoute = phone.relay.failRoute(TRANSCRIBE, 'provider_failed');
  await setOnline(phone, true);
  restoreRoute();

  await pressControl('Retry');

  expect(screen.getByText(TRANSCRIPT)).toBeOnTheScreen();
});

test('transcribes a pending recording on reconnect', async () => {
  const phone = await launchOffline();
  await recordEntry(2);

  await setOnline(phone, true);

  expect(await screen.findByText(TRANSCRIPT)).toBeOnTheScreen();
});

test('shows "Transcribing…" while the upload is in flight', async () => {
  const phone = await launchOnboardedApp();
  phone.relay.holdReplies(TRANSCRIBE);

  await recordEntry(2);

  expect(await screen.findByText(/Transcribing…/)).toBeOnTheScreen();
});

test('keeps the screen awake only while recording', async () => {
  const phone = await launchOnboardedApp();

  await startRecording();
  expect(phone.screenWake.isHeld).toBe(true);
  await pressControl('Stop');

  expect(phone.screenWake.isHeld).toBe(false);
});

test('does not render the screen behind the sheet as the timer and the meter tick', async () => {
  await launchOnboardedApp();
  await startRecording();
  // The list, the notices and the controls of the Diary all call this hook when they render.
  const useDayEntries = jest.spyOn(dayEntries, 'useDayEntries');

  await advanceTime(3000);

  expect(screen.getByText('0:03')).toBeOnTheScreen();
  expect(useDayEntries).not.toHaveBeenCalled();
  await pressControl('Stop');
  expect(useDayEntries).toHaveBeenCalled();
});

test('warns before the limit', async () => {
  await launchOnboardedApp();
  await startRecording();

  await skipSeconds(580);

  expect(screen.getByText('Stops and saves in 20 seconds')).toBeOnTheScreen();
});

test('stops and saves at ten minutes', async () => {
  const phone = await launchOffline();
  await startRecording();

  await skipSeconds(600);

  expect(phone.recorder.isRecording).toBe(false);
  expect(listEntries(phone)).toMatchObject([{ status: 'pending', durationSeconds: 600 }]);
});

test.each([20, 590])(
  'ends and keeps a recording that a call interrupts at %i seconds',
  async (seconds) => {
    const phone = await launchOffline();
    await startRecording();
    await skipSeconds(seconds);

    phone.recorder.isRecording = false;
    await skipSeconds(60);

    expect(listEntries(phone).map((entry) => Math.floor(entry.durationSeconds))).toEqual([seconds]);
  },
);

test('keeps what was said when the user switches apps', async () => {
  const phone = await launchOffline();
  await startRecording();
  await skipSeconds(20);

  await setAppState('background');

  expect(phone.recorder.isRecording).toBe(false);
  expect(listEntries(phone).map((entry) => Math.floor(entry.durationSeconds))).toEqual([20]);
});

test('goes on through a pause of 20 seconds in speech', async () => {
  const phone = await launchOnboardedApp();
  await startRecording();
  await advanceTime(500);

  phone.recorder.levelDb = -70;
  await advanceTime(20_000);
  await pressControl('Stop');

  expect(await screen.findByText(TRANSCRIPT)).toBeOnTheScreen();
});

test('files a recording that crosses midnight under the day on which it started', async () => {
  jest.setSystemTime(new Date(`${TODAY}T23:59:30`));
  const phone = await launchOnboardedApp();
  await startRecording();

  await skipSeconds(60);
  await pressControl('Stop');

  expect(listEntries(phone)).toMatchObject([{ dayKey: TODAY }]);
});

test('discards a recording of a moment without asking', async () => {
  const phone = await launchOnboardedApp();
  await startRecording();

  await pressControl('Cancel');

  expect(phone.recorder.isRecording).toBe(false);
  expect(phone.audioFiles.recorderUris.size).toBe(0);
});

test('asks before Android’s Back discards more than a few seconds', async () => {
  const phone = await launchOnboardedApp();
  await startRecording();
  await skipSeconds(10);

  await pressHardwareBack();

  expect(screen.getByText('Discard this recording?')).toBeOnTheScreen();
  expect(phone.recorder.isRecording).toBe(true);
});

test('does not upload silence', async () => {
  const phone = await recordSilence();

  expect(await screen.findByText('No words could be made out')).toBeOnTheScreen();
  expect(phone.relay.listRequests(TRANSCRIBE)).toEqual([]);
});

test('uploads silence when the user insists', async () => {
  await recordSilence();

  await pressControl('Try anyway');

  expect(await screen.findByText(TRANSCRIPT)).toBeOnTheScreen();
});

test('replaces a failed recording with typed text', async () => {
  const phone = await recordSilence();
  await pressControl(/No words could be made out/);

  await pressControl('Type instead');
  await enterText('Entry text', 'Said it too softly.');
  await pressControl('Save changes');

  expect(listEntries(phone)).toMatchObject([{ status: 'ready', text: 'Said it too softly.' }]);
  expect(phone.audioFiles.fileNames.size).toBe(0);
});

test('plays audio that is not yet text', async () => {
  await recordSilence();
  await pressControl(/No words could be made out/);

  await pressControl('Play the recording');

  expect(screen.getByRole('button', { name: 'Pause the recording' })).toBeOnTheScreen();
});

test('saves a recording on a second try after the disk was full', async () => {
  const phone = await launchOnboardedApp();
  await startRecording();
  phone.keyValueStorage.isDiskFull = true;
  await pressControl('Stop');
  phone.keyValueStorage.isDiskFull = false;

  await pressControl('Try again');

  expect(await screen.findByText(TRANSCRIPT)).toBeOnTheScreen();
});

test('recovers a recording at the launch after a kill', async () => {
  const app = await launchApp(await createOnboardedPhone());
  await startRecording();

  await app.relaunch();

  expect(await screen.findByText(TRANSCRIPT)).toBeOnTheScreen();
});

test('turns the microphone off when the user switches apps during the start', async () => {
  const phone = await launchOnboardedApp();
  const finishStart = holdRecorderStart(phone);
  await pressControl('Record an entry');

  await setAppState('background');
  await finishStart();

  expect(phone.recorder.isRecording).toBe(false);
  expect(phone.keyValueStorage.listRecords('recording:')).toEqual([]);
});

test('records after Android’s permission dialog has sent the app to the background', async () => {
  const phone = await launchOnboardedApp();
  let answerDialog;
  phone.recorder.requestPermission = () => new Promise((resolve) => (answerDialog = resolve));
  await pressControl('Record an entry');
  await setAppState('background');

  answerDialog(true);

  expect(await screen.findByText('Listening')).toBeOnTheScreen();
});

describe('when a link closes the screen', () => {
  async function closeScreen() {
    act(() => router.back());
    await advanceTime(1000);
  }

  test('what was recorded is kept', async () => {
    const phone = await launchOnboardedApp({}, '/settings/intro');
    await pressControl('Record your intro');
    await advanceTime(2000);

    await closeScreen();

    expect(phone.keyValueStorage.listRecords('profile')).toMatchObject([{ introText: TRANSCRIPT }]);
  });

  test('a recording that is still starting is ended', async () => {
    const phone = await launchOnboardedApp({}, '/settings/intro');
    const finishStart = holdRecorderStart(phone);
    await pressControl('Record your intro');

    await closeScreen();
    await finishStart();

    expect(phone.recorder.isRecording).toBe(false);
  });
});

test('transcribes a pending entry on Retry when its recording record is missing', async () => {
  const phone = await createOnboardedPhone();
  const app = await launchApp(phone);
  await setOnline(phone, false);
  await recordEntry(2);
  phone.keyValueStorage.values.delete(`recording:${listEntries(phone)[0].id}`);
  await app.relaunch();
  await setOnline(phone, true);

  await pressControl('Retry');

  expect(await screen.findByText(TRANSCRIPT)).toBeOnTheScreen();
});

describe('after the trial', () => {
  test('shows the balance on the recording sheet', async () => {
    await launchOnboardedApp({ wallet: { credits: 7, trialDaysLeft: 0 } });

    await startRecording();

    expect(screen.getByText(/You have 7 credits/)).toBeOnTheScreen();
  });

  test('keeps a recording pending and opens the buy prompt on a 402', async () => {
    const phone = await launchOnboardedApp({ wallet: NO_CREDITS });

    await recordEntry(2);

    expect(await screen.findByText('One more credit needed')).toBeOnTheScreen();
    expect(listEntries(phone)).toMatchObject([{ status: 'pending' }]);
  });

  test('transcribes a waiting recording once credits arrive', async () => {
    const phone = await launchOnboardedApp({ wallet: NO_CREDITS });
    await recordEntry(2);
    await pressControl('Not now');

    await topUp(phone, 50);

    expect(await screen.findByText(TRANSCRIPT)).toBeOnTheScreen();
  });

  test('asks before waiting recordings spend more than 10 credits', async () => {
    const phone = await launchOnboardedApp({ wallet: NO_CREDITS });
    const restoreRoute = phone.relay.intercept(TRANSCRIBE, () => ({
      status: 402,
      data: {
        code: 'insufficient_credits',
        message: '',
        shortfall: { requiredCredits: 6, credits: 0 },
      },
    }));
    for (let index = 0; index < 2; index += 1) {
      await recordEntry(1);
      await pressControl('Not now');
    }
    restoreRoute();

    await topUp(phone, 50);
    expect(await screen.findByText(/Together they cost 12 credits/)).toBeOnTheScreen();
    expect(phone.relay.wallet.credits).toBe(50);
    await pressControl('Turn into text');

    expect(await screen.findAllByText(TRANSCRIPT)).toHaveLength(2);
  });
});

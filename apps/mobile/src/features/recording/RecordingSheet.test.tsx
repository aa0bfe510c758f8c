import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import * as dayEntries from '@/features/entries/use-day-entries';
import { TODAY } from '@test/clock';
import type { FakePhone } from '@test/fake-phone';
import { TRANSCRIPT } from '@test/fakes/relay-replies';
import { advanceTime, launchOfflineApp, launchOnboardedApp } from '@test/launch-app';
import { listStoredEntries } from '@test/stored-records';
import { pressHardwareBack, setAppState } from '@test/system-events';
import { pressControl, startRecording } from '@test/user-actions';

/** Advances the clock without running each poll of the level meter. */
async function skipSeconds(seconds: number) {
  jest.setSystemTime(Date.now() + seconds * 1000);
  await advanceTime(200);
}

/** Returns a function that lets the recorder finish starting. */
function holdRecorderStart({ recorder }: FakePhone) {
  const startRecorder = recorder.start.bind(recorder);
  let release;
  recorder.start = () => new Promise((resolve) => (release = resolve)).then(startRecorder);
  return async () => {
    release();
    await advanceTime();
  };
}

test('acceptance check 2: a denied microphone is explained, with a link to settings and no entry', async () => {
  const phone = await launchOnboardedApp();
  phone.recorder.isPermissionGranted = false;

  await pressControl('Record an entry');
  expect(await screen.findByText('The microphone is off')).toBeOnTheScreen();
  await pressControl('Open settings');

  expect(phone.system.settingsOpenCount).toBe(1);
  expect(listStoredEntries(phone)).toEqual([]);
});

test('offers typing when the microphone is denied', async () => {
  const phone = await launchOnboardedApp();
  phone.recorder.isPermissionGranted = false;

  await pressControl('Record an entry');
  await pressControl('Type instead');

  expect(await screen.findByLabelText('Your note')).toBeOnTheScreen();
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
  const phone = await launchOfflineApp();
  await startRecording();

  await skipSeconds(600);

  expect(phone.recorder.isRecording).toBe(false);
  expect(listStoredEntries(phone)).toMatchObject([{ status: 'pending', durationSeconds: 600 }]);
});

test.each([20, 590])(
  'ends and keeps a recording that a call interrupts at %i seconds',
  async (seconds) => {
    const phone = await launchOfflineApp();
    await startRecording();
    await skipSeconds(seconds);

    phone.recorder.isRecording = false;
    await skipSeconds(60);

    expect(listStoredEntries(phone).map((entry) => Math.floor(entry.durationSeconds))).toEqual([
      seconds,
    ]);
  },
);

test('keeps what was said when the user switches apps', async () => {
  const phone = await launchOfflineApp();
  await startRecording();
  await skipSeconds(20);

  await setAppState('background');

  expect(phone.recorder.isRecording).toBe(false);
  expect(listStoredEntries(phone).map((entry) => Math.floor(entry.durationSeconds))).toEqual([20]);
});

test('continues through a pause of 20 seconds in speech', async () => {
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

  expect(listStoredEntries(phone)).toMatchObject([{ dayKey: TODAY }]);
});

test('discards a very short recording without asking', async () => {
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

test('saves a recording on a second try after the disk was full', async () => {
  const phone = await launchOnboardedApp();
  await startRecording();
  phone.keyValueStorage.isDiskFull = true;
  await pressControl('Stop');
  phone.keyValueStorage.isDiskFull = false;

  await pressControl('Try again');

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

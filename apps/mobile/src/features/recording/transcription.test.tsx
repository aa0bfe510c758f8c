import { screen } from 'expo-router/testing-library';

import type { FakePhone } from '@test/fake-phone';
import { TRANSCRIPT } from '@test/fakes/relay-replies';
import { launchApp, launchOfflineApp, launchOnboardedApp } from '@test/launch-app';
import { createOnboardedPhone } from '@test/open-diary';
import { listStoredEntries } from '@test/stored-records';
import { setAppState, setOnline } from '@test/system-events';
import { enterText, pressControl, recordEntry, startRecording } from '@test/user-actions';

const TRANSCRIBE_ROUTE = 'POST /v1/transcribe';
const NO_CREDITS = { credits: 0, trialDaysLeft: 0 };

async function recordSilence() {
  const phone = await launchOnboardedApp();
  phone.recorder.levelDb = -70;
  await recordEntry(2);
  return phone;
}

async function setCredits(phone: FakePhone, credits: number) {
  phone.relay.wallet.credits = credits;
  await setAppState('active');
}

test('acceptance check 3: 20 seconds recorded online become a ready voice entry with no audio file', async () => {
  const phone = await launchOnboardedApp();

  await recordEntry(20);

  expect(await screen.findByText(TRANSCRIPT)).toBeOnTheScreen();
  expect(listStoredEntries(phone)).toMatchObject([
    { source: 'voice', status: 'ready', audioPath: null },
  ]);
  expect([...phone.audioFiles.fileNames, ...phone.audioFiles.recorderUris]).toEqual([]);
});

test('acceptance check 4: a recording made offline is pending, and Retry makes it ready online', async () => {
  const phone = await launchOfflineApp();
  await recordEntry(2);
  expect(await screen.findByText('It becomes text when you’re online.')).toBeOnTheScreen();
  // The upload that reconnecting starts by itself fails, so only Retry can succeed.
  const restoreRoute = phone.relay.failRoute(TRANSCRIBE_ROUTE, 'provider_failed');
  await setOnline(phone, true);
  restoreRoute();

  await pressControl('Retry');

  expect(screen.getByText(TRANSCRIPT)).toBeOnTheScreen();
});

test('transcribes a pending recording on reconnect', async () => {
  const phone = await launchOfflineApp();
  await recordEntry(2);

  await setOnline(phone, true);

  expect(await screen.findByText(TRANSCRIPT)).toBeOnTheScreen();
});

test('shows "Transcribing…" while the upload is in flight', async () => {
  const phone = await launchOnboardedApp();
  phone.relay.holdReplies(TRANSCRIBE_ROUTE);

  await recordEntry(2);

  expect(await screen.findByText(/Transcribing…/)).toBeOnTheScreen();
});

test('does not upload silence', async () => {
  const phone = await recordSilence();

  expect(await screen.findByText('No words could be made out')).toBeOnTheScreen();
  expect(phone.relay.listRequests(TRANSCRIBE_ROUTE)).toEqual([]);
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

  expect(listStoredEntries(phone)).toMatchObject([
    { status: 'ready', text: 'Said it too softly.' },
  ]);
  expect(phone.audioFiles.fileNames.size).toBe(0);
});

test('plays audio that is not yet text', async () => {
  await recordSilence();
  await pressControl(/No words could be made out/);

  await pressControl('Play the recording');

  expect(screen.getByRole('button', { name: 'Pause the recording' })).toBeOnTheScreen();
});

test('recovers a recording at the launch after a kill', async () => {
  const app = await launchApp(await createOnboardedPhone());
  await startRecording();

  await app.relaunch();

  expect(await screen.findByText(TRANSCRIPT)).toBeOnTheScreen();
});

test('transcribes a pending entry on Retry when its recording record is missing', async () => {
  const phone = await createOnboardedPhone();
  const app = await launchApp(phone);
  await setOnline(phone, false);
  await recordEntry(2);
  phone.keyValueStorage.values.delete(`recording:${listStoredEntries(phone)[0].id}`);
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
    expect(listStoredEntries(phone)).toMatchObject([{ status: 'pending' }]);
  });

  test('transcribes a waiting recording once credits arrive', async () => {
    const phone = await launchOnboardedApp({ wallet: NO_CREDITS });
    await recordEntry(2);
    await pressControl('Not now');

    await setCredits(phone, 50);

    expect(await screen.findByText(TRANSCRIPT)).toBeOnTheScreen();
  });

  test('asks before waiting recordings spend more than 10 credits', async () => {
    const phone = await launchOnboardedApp({ wallet: NO_CREDITS });
    const restoreRoute = phone.relay.intercept(TRANSCRIBE_ROUTE, () => ({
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

    await setCredits(phone, 50);
    expect(await screen.findByText(/Together they cost 12 credits/)).toBeOnTheScreen();
    expect(phone.relay.wallet.credits).toBe(50);
    await pressControl('Turn into text');

    expect(await screen.findAllByText(TRANSCRIPT)).toHaveLength(2);
  });
});

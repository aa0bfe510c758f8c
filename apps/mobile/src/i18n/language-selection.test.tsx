import { screen } from 'expo-router/testing-library';

import { buildEntry } from '@test/builders';
import { TODAY } from '@test/clock';
import { createFakePhone } from '@test/fake-phone';
import { advanceTime, launchApp } from '@test/launch-app';
import { createOnboardedPhone } from '@test/open-diary';
import { pressControl } from '@test/user-actions';

async function launchFreshInstall(languageTags: string[]) {
  const phone = createFakePhone();
  phone.system.locale = { ...phone.system.locale, languageTags };
  await launchApp(phone);
}

/** Launches in English, chooses German in Settings and returns to the Diary. */
async function launchAndSelectGerman() {
  const phone = await createOnboardedPhone({ entries: [buildEntry(TODAY, 'Am Fluss gewesen.')] });
  const app = await launchApp(phone);
  await pressControl('Settings', 'tab');
  await pressControl(/^Language/);
  await pressControl('Deutsch', 'radio');
  await pressControl('Zurück');
  await pressControl('Tagebuch', 'tab');
  return { phone, app };
}

describe('a fresh install', () => {
  test('starts in the first supported language of the device', async () => {
    await launchFreshInstall(['nl-NL', 'ja-JP', 'en-GB']);

    expect(screen.getByRole('button', { name: '同意して続ける' })).toBeOnTheScreen();
  });

  test('starts in English when the device has no supported language', async () => {
    await launchFreshInstall(['nl-NL']);

    expect(screen.getByRole('button', { name: 'Agree and continue' })).toBeOnTheScreen();
  });
});

describe('a change of language', () => {
  test('applies to the text of a screen that is already mounted', async () => {
    await launchAndSelectGerman();

    expect(screen.getByRole('button', { name: 'Schreiben' })).toBeOnTheScreen();
  });

  test('applies to the dates of a screen that is already mounted', async () => {
    await launchAndSelectGerman();

    expect(screen.getByText('Montag, 11. Januar')).toBeOnTheScreen();
  });

  test('overrides the language of the device after a relaunch', async () => {
    const { app } = await launchAndSelectGerman();

    await app.relaunch();

    expect(screen.getByRole('button', { name: 'Schreiben' })).toBeOnTheScreen();
  });

  test('reaches the transcribe request', async () => {
    const { phone } = await launchAndSelectGerman();

    await pressControl('Eintrag aufnehmen');
    await advanceTime(5000);
    await pressControl('Stopp');

    const requests = phone.relay.listRequests('POST /v1/transcribe');
    expect(requests.map(({ body }) => body.get('lang'))).toEqual(['de']);
  });

  test('reaches the coach request', async () => {
    const { phone } = await launchAndSelectGerman();

    await pressControl('Abschluss & Coaching');

    const requests = phone.relay.listRequests('POST /v1/coach');
    expect(requests.map(({ body }) => body.focus.lang)).toEqual(['de']);
  });
});

import { screen } from 'expo-router/testing-library';

import { createFakePhone, type FakePhone } from '@test/fake-phone';
import { TRANSCRIPT } from '@test/fakes/relay-replies';
import { advanceTime, launchApp, launchOnboardedApp } from '@test/launch-app';
import { setOnline } from '@test/system-events';
import { enterText, pressControl, recordEntry, typeNote } from '@test/user-actions';

async function launchFreshInstall({ isOnline = true } = {}) {
  const phone = createFakePhone();
  phone.network.setOnline(isOnline);
  await launchApp(phone);
  return phone;
}

async function openGoals() {
  await pressControl('Agree and continue');
  await pressControl('Boundaries', 'radio');
  await pressControl('Continue');
}

async function openIntro() {
  await openGoals();
  await pressControl('Sleep better', 'checkbox');
  await pressControl('Continue');
}

function getProfile(phone: FakePhone) {
  return phone.keyValueStorage.listRecords('profile')[0];
}

test('acceptance check 1: on a fresh install, offline, a typed entry enables Finish & Coach', async () => {
  await launchFreshInstall({ isOnline: false });
  await openIntro();
  await pressControl('Skip for now');
  expect(await screen.findByRole('button', { name: 'Finish & Coach' })).toBeDisabled();

  await typeNote('Walked by the river.');

  expect(await screen.findByText('Walked by the river.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Finish & Coach' })).toBeEnabled();
});

test('names the AI provider and the crisis advice before asking for consent', async () => {
  await launchFreshInstall();

  expect(screen.getByText('OpenAI transcribes and coaches')).toBeOnTheScreen();
  expect(screen.getByText(/contact local emergency or professional services/)).toBeOnTheScreen();
});

test('uploads no recording for a user who continued without AI', async () => {
  const phone = await launchFreshInstall();
  await pressControl('Continue without AI', 'link');
  await pressControl('Boundaries', 'radio');
  await pressControl('Continue');
  await pressControl('Sleep better', 'checkbox');
  await pressControl('Continue');

  await recordEntry(1);

  expect(await screen.findByText('It becomes text once AI is turned on.')).toBeOnTheScreen();
  expect(phone.relay.listRequests('POST /v1/transcribe')).toEqual([]);
});

test('keeps the steps and the chosen skill after a return to the welcome screen', async () => {
  await launchFreshInstall();
  await openIntro();
  for (let stepCount = 0; stepCount < 3; stepCount++) await pressControl('Back');

  await pressControl('Agree and continue');

  expect(await screen.findByRole('radio', { name: 'Boundaries' })).toBeChecked();
});

test('saves a goal that was typed but not added', async () => {
  const phone = await launchFreshInstall();
  await openGoals();

  await enterText('Your own goal', ' Call Mum more ');
  await pressControl('Continue');

  expect(getProfile(phone)).toMatchObject({ skill: 'boundaries', goals: ['Call Mum more'] });
});

test('refuses a goal over 80 characters', async () => {
  await launchFreshInstall();
  await openGoals();

  await enterText('Your own goal', 'a'.repeat(81));

  expect(screen.getByText('1 character too many')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('refuses a fourth goal', async () => {
  await launchFreshInstall();
  await openGoals();

  for (const goal of screen.getAllByRole('checkbox').slice(0, 4)) {
    await pressControl(goal.props.accessibilityLabel, 'checkbox');
  }

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
});

test('transcribes an intro that was recorded offline once there is a connection', async () => {
  const phone = await launchFreshInstall({ isOnline: false });
  await openIntro();
  await pressControl('Record your intro');
  await advanceTime(1000);
  await pressControl('Stop');
  await pressControl('Open my diary');

  await setOnline(phone, true);

  expect(getProfile(phone).introText).toBe(TRANSCRIPT);
});

test('stops an intro at two minutes', async () => {
  const phone = await launchOnboardedApp({}, '/settings/intro');
  await pressControl('Record your intro');

  jest.setSystemTime(Date.now() + 120_000);
  await advanceTime(200);

  expect(phone.recorder.isRecording).toBe(false);
});

test('removes the intro after a confirmation', async () => {
  const phone = await launchOnboardedApp({ profile: { introText: 'I teach.' } }, '/settings/intro');

  await pressControl('Remove intro');
  await pressControl('Remove intro');

  expect(getProfile(phone).introText).toBeNull();
});

test('changes the skill after onboarding', async () => {
  const phone = await launchOnboardedApp({}, '/settings/skill');

  await pressControl('Courage', 'radio');
  await pressControl('Save');

  expect(getProfile(phone).skill).toBe('courage');
});

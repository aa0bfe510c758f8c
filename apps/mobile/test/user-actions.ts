import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { advanceTime } from './launch-app';

type Name = string | RegExp;

/** Waits for the control to be there and enabled, and presses it. */
export async function pressControl(name: Name, role = 'button') {
  fireEvent.press(await waitFor(() => screen.getByRole(role, { name, disabled: false })));
  await advanceTime();
}

/** Presses twice with no render in between, as a double tap does. */
export async function pressTwice(control: Parameters<typeof fireEvent.press>[0]) {
  fireEvent.press(control);
  fireEvent.press(control);
  await advanceTime(100);
}

export async function chooseMenuItem(name: Name) {
  await pressControl('More');
  await pressControl(name);
}

export async function openPath(path: string) {
  act(() => router.push(path));
  await advanceTime(100);
}

export async function enterText(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

export async function typeNote(text: string) {
  await pressControl('Type');
  await enterText('Your note', text);
  await pressControl('Save');
}

export async function startRecording() {
  await pressControl('Record an entry');
  await screen.findByText('Listening');
}

export async function recordEntry(durationSeconds: number) {
  await startRecording();
  await advanceTime(durationSeconds * 1000);
  await pressControl('Stop');
}

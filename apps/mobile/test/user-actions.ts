import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { AppState, BackHandler, type AppStateStatus } from 'react-native';

import type { FakePhone } from './fake-phone';
import { advanceTime } from './launch-app';

type Name = string | RegExp;

const SETTLE_MS = 50;

const appStateListeners = new Set<(state: AppStateStatus) => void>();
let backListeners: (() => boolean | null | undefined)[] = [];

beforeEach(() => {
  appStateListeners.clear();
  AppState.currentState = 'active';
  backListeners = [];
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, listener) => {
    backListeners.unshift(listener);
    return { remove: () => (backListeners = backListeners.filter((other) => other !== listener)) };
  });
});

/** Waits for the control to be there and enabled, and presses it. */
export async function pressControl(name: Name, role = 'button') {
  fireEvent.press(await waitFor(() => screen.getByRole(role, { name, disabled: false })));
  await advanceTime(SETTLE_MS);
}

export async function enterText(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(SETTLE_MS);
}

export async function setOnline(phone: FakePhone, isOnline: boolean) {
  act(() => phone.network.setOnline(isOnline));
  await advanceTime(SETTLE_MS);
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
  await advanceTime(SETTLE_MS);
}

/** As on Android, the newest listener is asked first. */
export async function pressHardwareBack() {
  act(() => void backListeners.some((listener) => listener()));
  await advanceTime(SETTLE_MS);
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

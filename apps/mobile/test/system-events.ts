import { act } from 'expo-router/testing-library';
import { AppState, BackHandler, type AppStateStatus } from 'react-native';

import type { FakePhone } from './fake-phone';
import { advanceTime } from './launch-app';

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

export async function setOnline(phone: FakePhone, isOnline: boolean) {
  act(() => phone.network.setOnline(isOnline));
  await advanceTime();
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
  await advanceTime();
}

/** As on Android, the newest listener is asked first. */
export async function pressHardwareBack() {
  act(() => void backListeners.some((listener) => listener()));
  await advanceTime();
}

import { renderHook } from '@testing-library/react-native';
import { setAudioModeAsync, setIsAudioActiveAsync, useAudioRecorder } from 'expo-audio';
import { Platform } from 'react-native';

import { useExpoRecorder } from './use-expo-recorder';

jest.mock('expo-audio', () => ({
  AudioQuality: {},
  IOSOutputFormat: {},
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
  useAudioRecorder: jest.fn(),
}));

/** As on iOS, the status says `isRecording` whatever the system has done to the recorder. */
function renderRecorder(overrides = {}) {
  jest.clearAllMocks();
  jest.mocked(useAudioRecorder).mockReturnValue({
    isRecording: true,
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(),
    getStatus: () => ({ isRecording: true, durationMillis: 1000 }),
    ...overrides,
  });
  return renderHook(useExpoRecorder).result.current;
}

test('rejects a start that the system refuses', async () => {
  await expect(renderRecorder({ isRecording: false }).start()).rejects.toThrow('did not start');
});

test('reports a recorder that the system has paused as not recording', () => {
  expect(renderRecorder({ isRecording: false }).getStatus().isRecording).toBe(false);
});

test('disallows recording even when the recorder fails to stop', async () => {
  const recorder = renderRecorder({ stop: () => Promise.reject(new Error('Released')) });

  await expect(recorder.stop()).rejects.toThrow('Released');

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: false }),
  );
});

test('deactivates the audio session after a recording on iOS only', async () => {
  await renderRecorder().stop();

  expect(jest.mocked(setIsAudioActiveAsync).mock.calls).toEqual(
    Platform.OS === 'ios' ? [[false]] : [],
  );
});

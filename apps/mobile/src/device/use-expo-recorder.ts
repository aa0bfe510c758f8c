import {
  AudioQuality,
  IOSOutputFormat,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { useMemo } from 'react';

import type { Recorder } from '@/services';

// Mono AAC at 32 kbit/s: ten minutes are about 2.5 MB. The file starts in the cache, which no
// backup includes, and moves to the audio directory when it is finished.
const RECORDING_OPTIONS: RecordingOptions = {
  directory: 'cache',
  isMeteringEnabled: true,
  extension: '.m4a',
  sampleRate: 24_000,
  numberOfChannels: 1,
  bitRate: 32_000,
  android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  web: {},
};

export function useExpoRecorder(): Recorder {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);

  return useMemo(
    () => ({
      // On Android even a request that needs no dialog can pause the app, which sets off the app lock.
      requestPermission: async () =>
        (await getRecordingPermissionsAsync()).granted ||
        (await requestRecordingPermissionsAsync()).granted,
      async start() {
        // iOS rejects `allowsRecording` without `playsInSilentMode`.
        await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
        // Without options, iOS records over the previous file.
        await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
        recorder.record();
        return recorder.uri;
      },
      getStatus() {
        const { isRecording, durationMillis, metering } = recorder.getStatus();
        return { isRecording, durationMs: durationMillis, levelDb: metering ?? null };
      },
      async stop() {
        await recorder.stop();
        // While recording is allowed, iOS restarts a prepared recorder on foreground.
        await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
        return recorder.uri;
      },
    }),
    [recorder],
  );
}

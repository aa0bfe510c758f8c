import {
  AudioQuality,
  IOSOutputFormat,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  useAudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { useMemo } from 'react';
import { Platform } from 'react-native';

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

async function endAudioSession(): Promise<void> {
  // While recording is allowed, iOS restarts a prepared recorder on foreground.
  await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
  // Lets the interrupted app play again. On Android this call would disable Sotto's own player.
  if (Platform.OS === 'ios') await setIsAudioActiveAsync(false);
}

export function useExpoRecorder(): Recorder {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);

  return useMemo(
    () => ({
      // On Android even a request that needs no dialog can pause the app, which sets off the app lock.
      requestPermission: async () =>
        (await getRecordingPermissionsAsync()).granted ||
        (await requestRecordingPermissionsAsync()).granted,
      async start() {
        await setAudioModeAsync({
          allowsRecording: true,
          // iOS rejects `allowsRecording` without `playsInSilentMode`.
          playsInSilentMode: true,
          // By default, another app's music or podcast would play on into the recording.
          interruptionMode: 'doNotMix',
        });
        // Without options, iOS records over the previous file.
        await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
        recorder.record();
        // On iOS, `record` returns normally when the system refuses, as it does during a call.
        if (!recorder.isRecording) throw new Error('The recorder did not start');
        return recorder.uri;
      },
      getStatus() {
        const { durationMillis, metering } = recorder.getStatus();
        // On iOS, the status holds the library's own state, and the property holds the system's.
        const { isRecording } = recorder;
        return { isRecording, durationMs: durationMillis, levelDb: metering ?? null };
      },
      async stop() {
        try {
          await recorder.stop();
          return recorder.uri;
        } finally {
          await endAudioSession();
        }
      },
    }),
    [recorder],
  );
}

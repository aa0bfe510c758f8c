import { useMemo } from 'react';

import { useExpoRecorder } from '@/device/use-expo-recorder';
import type { Recorder } from '@/services';

/** In a browser a recording has no URI until it stops, and expo-audio reports the previous one. */
export function useBrowserRecorder(): Recorder {
  const recorder = useExpoRecorder();
  return useMemo(
    () => ({ ...recorder, start: () => recorder.start().then(() => null) }),
    [recorder],
  );
}

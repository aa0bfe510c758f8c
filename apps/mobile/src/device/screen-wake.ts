import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { ScreenWake } from '@/services';

const TAG = 'recording';

export const screenWake: ScreenWake = {
  acquire: () => void activateKeepAwakeAsync(TAG),
  release: () => void deactivateKeepAwake(TAG),
};

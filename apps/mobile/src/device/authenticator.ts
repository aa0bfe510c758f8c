import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { Authenticator } from '@/services';
import { DiaryPrivacy } from '../../modules/diary-privacy';

export const authenticator: Authenticator = {
  // `isEnrolledAsync` knows only biometrics, and would miss a phone that has just a passcode.
  hasPasscode: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticate: async (text) =>
    (await authenticateAsync({ ...text, requireConfirmation: false })).success,
  setAppSwitcherPreviewHidden: (isHidden) => DiaryPrivacy.setAppSwitcherPreviewHidden(isHidden),
};

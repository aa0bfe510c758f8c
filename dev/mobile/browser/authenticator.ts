import type { Authenticator } from '@/services';

export const browserAuthenticator: Authenticator = {
  hasPasscode: async () => true,
  authenticate: async ({ promptMessage }) =>
    window.confirm(`${promptMessage}\n\nOn a phone, this asks for biometrics or the passcode.`),
  setAppSwitcherPreviewHidden: async () => undefined,
};

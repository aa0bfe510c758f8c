/** The phone's own biometrics and passcode. */
export interface Authenticator {
  /** False when the phone has no screen lock, so that `authenticate` cannot succeed. */
  hasPasscode(): Promise<boolean>;
  /** Shows the system's prompt. Returns false if it is cancelled or fails. */
  authenticate(text: { promptMessage: string; cancelLabel: string }): Promise<boolean>;
  /** For Android, which takes the app switcher's picture before the app can draw a cover. */
  setAppSwitcherPreviewHidden(isHidden: boolean): Promise<void>;
}

import type { Authenticator } from '@/services';

export class FakeAuthenticator implements Authenticator {
  isPasscodeSet = true;
  isPreviewHidden = false;
  promptCount = 0;
  private resolvePrompt: ((isAuthenticated: boolean) => void) | null = null;

  async hasPasscode() {
    return this.isPasscodeSet;
  }

  /** Stays open until `answerPrompt`. */
  authenticate() {
    this.promptCount += 1;
    return new Promise<boolean>((resolve) => (this.resolvePrompt = resolve));
  }

  async setAppSwitcherPreviewHidden(isHidden: boolean) {
    this.isPreviewHidden = isHidden;
  }

  answerPrompt(isAuthenticated: boolean) {
    if (!this.resolvePrompt) throw new Error('No authentication prompt is open');
    this.resolvePrompt(isAuthenticated);
    this.resolvePrompt = null;
  }
}

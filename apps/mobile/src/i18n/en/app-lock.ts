export const appLock = {
  title: 'App lock',
  heading: 'For your eyes only',
  introduction:
    'Sotto asks for your face, fingerprint or passcode each time you open it, and hides your diary when you switch apps.',
  toggle: 'Lock Sotto',
  note: 'It uses your phone’s own lock, so there is no new code to forget. If you remove your phone’s passcode, Sotto opens without one.',
  noPasscodeTitle: 'This phone has no passcode',
  noPasscodeMessage: 'Sotto can’t lock until you set one in your phone’s settings.',
  enablePrompt: 'Turn on the lock for Sotto',
  notEnabled: 'That wasn’t confirmed, so the lock is still off.',
  lockedTitle: 'Your diary is locked',
  lockedMessage: 'Use your face, fingerprint or passcode to open it.',
  unlock: 'Unlock',
  unlockPrompt: 'Unlock your diary',
} as const;

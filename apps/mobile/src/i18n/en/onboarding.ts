export const onboarding = {
  title: 'Say your day.',
  subtitle: 'Sotto keeps it, and shows you what keeps coming back.',
  changeLanguage: 'Language: {{language}}',
  facts: {
    device: {
      title: 'Your diary lives on this phone',
      message: 'No account. Our servers keep none of it.',
    },
    ai: {
      title: '{{provider}} transcribes and coaches',
      message:
        'Your voice and words go to this AI provider only for that, and it does not store them.',
    },
    care: {
      title: 'Reflection, not therapy',
      message:
        'This is not medical advice. In a crisis, contact local emergency or professional services.',
    },
  },
  agree: 'Agree and continue',
  trialNote: 'Free for {{dayCount}} days. Then pay only for what you use.',
  withoutAi: 'Continue without AI',
  step: 'Step {{step}} of {{stepCount}}',
  skipIntro: 'Skip for now',
  finish: 'Open my diary',
} as const;

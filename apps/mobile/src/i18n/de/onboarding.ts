import type { Catalogue } from '../catalogue';

export const onboarding: Catalogue['onboarding'] = {
  title: 'Erzähl deinen Tag.',
  subtitle: 'Sotto bewahrt ihn und zeigt dir, was immer wiederkehrt.',
  changeLanguage: 'Sprache: {{language}}',
  facts: {
    device: {
      title: 'Dein Tagebuch liegt auf diesem Handy',
      message: 'Kein Konto. Unsere Server speichern nichts davon.',
    },
    ai: {
      title: '{{provider}} transkribiert und coacht',
      message:
        'Deine Stimme und deine Worte gehen nur dafür an diesen KI-Anbieter, und er speichert sie nicht.',
    },
    care: {
      title: 'Reflexion, keine Therapie',
      message:
        'Das ist kein medizinischer Rat. Wende dich in einer Krise an den Notruf oder an professionelle Hilfe vor Ort.',
    },
  },
  agree: 'Zustimmen und weiter',
  trialNote: '{{dayCount}} Tage gratis. Danach zahlst du nur, was du nutzt.',
  withoutAi: 'Ohne KI weiter',
  step: 'Schritt {{step}} von {{stepCount}}',
  skipIntro: 'Vorerst überspringen',
  finish: 'Mein Tagebuch öffnen',
};

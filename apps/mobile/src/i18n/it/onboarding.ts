import type { Catalogue } from '../catalogue';

export const onboarding: Catalogue['onboarding'] = {
  title: 'Racconta la tua giornata.',
  subtitle: 'Sotto la custodisce e ti mostra ciò che ritorna.',
  changeLanguage: 'Lingua: {{language}}',
  facts: {
    device: {
      title: 'Il diario vive su questo telefono',
      message: 'Nessun account. I nostri server non ne conservano nulla.',
    },
    ai: {
      title: '{{provider}} trascrive e fa da coach',
      message:
        'La tua voce e le tue parole vanno a questo fornitore di IA solo per questo, e non vengono conservate.',
    },
    care: {
      title: 'Riflessione, non terapia',
      message:
        'Non è un parere medico. In caso di crisi, contatta i servizi di emergenza o un aiuto professionale nella tua zona.',
    },
  },
  agree: 'Accetta e continua',
  trialNote: 'Gratis per {{dayCount}} giorni. Poi paghi solo ciò che usi.',
  withoutAi: 'Continua senza IA',
  step: 'Passo {{step}} di {{stepCount}}',
  skipIntro: 'Salta per ora',
  finish: 'Apri il mio diario',
};

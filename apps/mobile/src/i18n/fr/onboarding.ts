import type { Catalogue } from '../catalogue';

export const onboarding: Catalogue['onboarding'] = {
  title: 'Raconte ta journée.',
  subtitle: 'Sotto la garde, et te montre ce qui revient.',
  changeLanguage: 'Langue\u00a0: {{language}}',
  facts: {
    device: {
      title: 'Ton journal vit sur ce téléphone',
      message: 'Pas de compte. Nos serveurs n’en gardent rien.',
    },
    ai: {
      title: '{{provider}} transcrit et coache',
      message:
        'Ta voix et tes mots ne vont à ce fournisseur d’IA que pour cela, et il ne les conserve pas.',
    },
    care: {
      title: 'Une réflexion, pas une thérapie',
      message:
        'Ce n’est pas un avis médical. En cas de crise, contacte les urgences ou un service d’aide professionnel près de chez toi.',
    },
  },
  agree: 'Accepter et continuer',
  trialNote: 'Gratuit pendant {{dayCount}} jours. Ensuite, tu paies ce que tu utilises.',
  withoutAi: 'Continuer sans IA',
  step: 'Étape {{step}} sur {{stepCount}}',
  skipIntro: 'Passer pour l’instant',
  finish: 'Ouvrir mon journal',
};

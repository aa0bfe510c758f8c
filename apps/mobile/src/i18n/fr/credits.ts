import type { Catalogue } from '../catalogue';

export const credits: Catalogue['credits'] = {
  buy: 'Acheter des crédits',
  labelWithCost_one: '{{label}} · {{count}} crédit',
  labelWithCost_other: '{{label}} · {{count}} crédits',
  balance: {
    title: 'Ton solde',
    freeDaysLeft_one: 'Encore {{count}} jour gratuit',
    freeDaysLeft_other: 'Encore {{count}} jours gratuits',
    trialCredits_one: '{{count}} crédit · Sans abonnement',
    trialCredits_other: '{{count}} crédits · Sans abonnement',
    neverExpire: 'Ils n’expirent jamais',
    offline: 'Il s’affichera une fois en ligne',
    loading: 'Vérification…',
    unreachable: 'Indisponible pour le moment',
  },
  trialNotice_one:
    'Ton essai gratuit se termine d’ici un jour. Ensuite, la voix et le coaching utilisent des crédits, et écrire reste gratuit.',
  trialNotice_other:
    'Encore {{count}} jours gratuits. Ensuite, la voix et le coaching utilisent des crédits, et écrire reste gratuit.',
  prompt: {
    title_one: 'Il manque un crédit',
    title_other: 'Il manque {{count}} crédits',
    transcription_one:
      'La transcription coûte {{count}} crédit et tu en as {{balance}}. Ton enregistrement est en sécurité sur ce téléphone.',
    transcription_other:
      'La transcription coûte {{count}} crédits et tu en as {{balance}}. Ton enregistrement est en sécurité sur ce téléphone.',
    session_one:
      'Une réflexion coûte {{count}} crédit et tu en as {{balance}}. Tes notes sont en sécurité, et tu peux clore cette journée quand tu veux.',
    session_other:
      'Une réflexion coûte {{count}} crédits et tu en as {{balance}}. Tes notes sont en sécurité, et tu peux clore cette journée quand tu veux.',
    ask_one:
      'Une question coûte {{count}} crédit et tu en as {{balance}}. La recherche est toujours gratuite.',
    ask_other:
      'Une question coûte {{count}} crédits et tu en as {{balance}}. La recherche est toujours gratuite.',
    weekReview_one:
      'Un bilan de la semaine coûte {{count}} crédit et tu en as {{balance}}. Rien n’a été débité.',
    weekReview_other:
      'Un bilan de la semaine coûte {{count}} crédits et tu en as {{balance}}. Rien n’a été débité.',
    monthReview_one:
      'Un bilan du mois coûte {{count}} crédit et tu en as {{balance}}. Rien n’a été débité.',
    monthReview_other:
      'Un bilan du mois coûte {{count}} crédits et tu en as {{balance}}. Rien n’a été débité.',
  },
  consent: {
    title: 'L’IA est désactivée',
    message:
      'Rien n’a été envoyé. La transcription et le coaching en ont besoin. Tu peux la réactiver dans Réglages.',
    action: 'Ouvrir les réglages de l’IA',
  },
  packs: {
    terms: 'Les crédits n’expirent jamais. Il n’y a pas d’abonnement.',
    trialTerms_one:
      'Tout est gratuit pendant encore un jour au plus. Les crédits attendent et n’expirent jamais.',
    trialTerms_other:
      'Tout est gratuit pendant encore {{count}} jours. Les crédits attendent et n’expirent jamais.',
    coachedDays_one: 'environ {{count}} jour de coaching',
    coachedDays_other: 'environ {{count}} jours de coaching',
    spokenLabel_one: '{{count}} crédit, {{price}}',
    spokenLabel_other: '{{count}} crédits, {{price}}',
    buy_one: 'Acheter {{count}} crédit · {{price}}',
    buy_other: 'Acheter {{count}} crédits · {{price}}',
    unavailableTitle: 'La boutique ne répond pas',
    unavailableMessage:
      'Vérifie que ce téléphone est connecté à sa boutique d’apps, puis réessaie.',
    offlineTitle: 'Tu es hors ligne',
    offlineMessage: 'Les packs et leurs prix apparaîtront au retour de la connexion.',
    recoveryLink: 'Des crédits sur un autre téléphone\u00a0?',
  },
  costs: {
    title: 'Ce que ça coûte',
    transcriptionMinute: 'Une minute de parole',
    ask: 'Une question',
    session: 'Une réflexion',
    weekReview: 'Un bilan de la semaine',
    monthReview: 'Un bilan du mois',
    spokenLabel_one: '{{action}}, {{count}} crédit',
    spokenLabel_other: '{{action}}, {{count}} crédits',
  },
  purchase: {
    purchasing: 'Finalisation de ton achat…',
    credited_one: 'Merci. Tu as maintenant {{count}} crédit.',
    credited_other: 'Merci. Tu as maintenant {{count}} crédits.',
    pending: 'Cet achat attend une approbation. Tu peux quitter cet écran, les crédits suivront.',
    cancelled: 'L’achat a été annulé. Rien n’a été débité.',
    failed:
      'La boutique n’a pas pu finaliser l’achat. Si un paiement a été prélevé, tes crédits arriveront quand même.',
    unreachable: 'Sotto était injoignable, l’achat n’a donc pas été lancé. Rien n’a été débité.',
    deferred:
      'Ton paiement est bien pris en compte, et les crédits arrivent. Inutile d’en racheter.',
    rejected:
      'Un achat n’a pas pu être confirmé. Sotto le vérifiera à nouveau, ou tu peux demander un remboursement à la boutique.',
    checkAgain: 'Vérifier à nouveau',
  },
  recovery: {
    title: 'Code de récupération',
    explanation:
      'Les boutiques d’apps ne peuvent pas transférer tes crédits sur un nouveau téléphone, mais ce code, si. Gardes-en une copie en lieu sûr.',
    ownCodeTitle: 'Le code de ce téléphone',
    privacy:
      'Toute personne qui l’a peut prendre tes crédits. Il ne donne pas accès à ton journal.',
    copy: 'Copier le code',
    copied: 'Ton code de récupération a été copié.',
    copyFailed: 'Le code n’a pas pu être copié. Tu peux le noter à la main.',
    transferTitle: 'Tu viens d’un autre téléphone\u00a0?',
    transferExplanation: 'Saisis son code pour transférer tous ses crédits sur celui-ci.',
    enterCode: 'Saisir un code',
    sheetTitle: 'Transférer les crédits ici',
    fieldLabel: 'Code de récupération de l’autre téléphone',
    submit: 'Transférer les crédits',
    transferred_one:
      'Si ce code avait des crédits, ils sont maintenant sur ce téléphone. Tu as {{count}} crédit.',
    transferred_other:
      'Si ce code avait des crédits, ils sont maintenant sur ce téléphone. Tu as {{count}} crédits.',
    errors: {
      malformed: 'Un code compte 32 caractères\u00a0: des chiffres et les lettres de A à F.',
      ownCode: 'C’est le code de ce téléphone. Saisis celui de ton autre téléphone.',
      rateLimited:
        'Cela fait beaucoup d’essais. Aucun crédit n’est perdu. Réessaie dans une heure.',
      unconfirmed:
        'Sotto n’a pas pu confirmer le transfert. Aucun crédit n’est perdu, et tu peux réessayer sans risque.',
    },
  },
};

import type { Catalogue } from '../catalogue';

export const errors: Catalogue['errors'] = {
  readTitle: 'Ouverture impossible',
  readMessage: 'Ton journal est toujours sur ce téléphone, et rien n’a été modifié.',
  crashTitle: 'Un problème est survenu',
  notFoundTitle: 'Cet élément n’est plus là',
  notFoundMessage: 'Il a peut-être été supprimé.',
  backToDiary: 'Retour au journal',
  saveFailed: 'Impossible d’enregistrer. Libère de l’espace sur ton téléphone et réessaie.',
  call: {
    offline: 'Tu es hors ligne. Réessaie au retour de la connexion.',
    consentRequired: 'L’IA est désactivée, rien n’a donc été envoyé.',
    unreachable: 'Sotto était injoignable. Si tu réessaies, rien ne sera débité deux fois.',
    providerFailed: 'Le coach n’a pas répondu cette fois. Rien n’a été débité.',
    providerRefused: 'Le coach n’a pas pu répondre à cela. Rien n’a été débité.',
    busy: 'Le coach est très sollicité. Rien n’a été débité. Réessaie dans une minute.',
    inProgress: 'C’est encore en cours. Réessaie dans une minute.',
    insufficientCredits: 'Il n’y a pas assez de crédits. Rien n’a été débité.',
    rateLimited: 'Cela fait beaucoup en peu de temps. Réessaie dans une minute.',
    installLimit:
      'Beaucoup de téléphones se sont connectés depuis ce réseau. Réessaie plus tard, ou sur un autre réseau.',
    trialLimit:
      'Tu as atteint la limite quotidienne de l’essai gratuit. Elle sera levée d’ici un jour.',
    tooLarge: 'C’est trop long pour être envoyé. Rien n’a été débité.',
    noSpeech: 'Aucune parole n’a été reconnue. Rien n’a été débité.',
    recoveryCodeUnknown: 'Aucun crédit n’est lié à ce code. Vérifie-le et réessaie.',
    purchasePending: 'La boutique est en train de confirmer cet achat.',
    receiptInvalid: 'La boutique n’a pas confirmé cet achat, aucun crédit n’a donc été ajouté.',
    storeUnavailable: 'La boutique est injoignable pour le moment. Réessaie plus tard.',
    unexpected: 'Cela n’a pas marché, mais rien n’est perdu. Réessaie.',
  },
};

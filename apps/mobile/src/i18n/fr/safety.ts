import type { Catalogue } from '../catalogue';

export const safety: Catalogue['safety'] = {
  aiLabel: 'Écrit par une IA à partir de tes mots. Ce n’est pas une thérapie.',
  helpLink: 'Besoin d’aide maintenant\u00a0?',
  disclaimer:
    'Sotto sert à la réflexion et au coaching. Ce n’est ni une thérapie ni un avis médical. En cas de crise, contacte les urgences ou un service d’aide professionnel près de chez toi.',
  callLine: 'Appeler le {{phoneNumber}} · {{country}}',
  callNumber: 'Appeler le {{phoneNumber}}',
  callFailed:
    'Si l’appel n’a pas démarré, compose le {{phoneNumber}} depuis n’importe quel téléphone.',
  openDirectory: 'Trouver une ligne d’écoute',
  directoryFailed: 'Si la page ne s’est pas ouverte, va sur {{address}} dans un navigateur.',
  limitedHours:
    'Cette ligne n’est pas ouverte en continu. Si personne ne répond, appelle le {{emergencyNumber}}.',
  notice: {
    title: 'Tu n’as pas à porter cela sans aide',
    message:
      'Une partie de ce que tu as dit semble très lourde à porter. Sotto n’est pas une thérapie. S’il te plaît, contacte les urgences ou un service d’aide professionnel près de chez toi.',
    otherHelp: 'Autre pays ou ligne d’écoute',
    chooseCountry: 'Choisis ton pays',
  },
  help: {
    title: 'Aide en cas de crise',
    heading: 'Parle à quelqu’un maintenant',
    subtitle: 'Pas besoin de trouver les bons mots, ni que ce soit une urgence.',
    country: 'Pays',
    deviceCountry: 'Celui de ce téléphone',
    otherCountry: 'Ailleurs',
    lineTitle: 'Ligne d’écoute',
    alwaysOpen: 'Quelqu’un répond jour et nuit.',
    emergencyTitle: 'En cas de danger immédiat',
    emergencyMessage: 'S’il y a un danger pour toi ou pour quelqu’un d’autre, appelle les secours.',
    localEmergencyMessage:
      'S’il y a un danger pour toi ou pour quelqu’un d’autre, appelle le numéro d’urgence local.',
    directoryTitle: 'Lignes d’écoute dans le monde',
    directoryMessage: 'Find A Helpline indique, par pays, qui joindre par téléphone, SMS ou tchat.',
  },
  report: {
    action: 'Signaler',
    titles: {
      session: 'Signaler cette réflexion',
      answer: 'Signaler cette réponse',
      review: 'Signaler ce bilan',
    },
    message: 'Sotto envoie le motif que tu choisis, mais ni tes mots ni ceux du coach.',
    reasons: {
      harmful: 'Cela pourrait nuire',
      offensive: 'C’est offensant',
      inaccurate: 'Il y a des erreurs',
      unhelpful: 'Cela n’aide pas',
    },
    send: 'Envoyer le signalement',
    sent: 'Merci. Ton signalement a été envoyé.',
    failed: 'Le signalement n’a pas pu être envoyé. Réessaie dans un instant.',
  },
  countries: {
    AT: 'Autriche',
    AU: 'Australie',
    BR: 'Brésil',
    CA: 'Canada',
    CH: 'Suisse',
    DE: 'Allemagne',
    ES: 'Espagne',
    FR: 'France',
    GB: 'Royaume-Uni',
    IE: 'Irlande',
    IN: 'Inde',
    IT: 'Italie',
    JP: 'Japon',
    MX: 'Mexique',
    NL: 'Pays-Bas',
    NZ: 'Nouvelle-Zélande',
    PT: 'Portugal',
    US: 'États-Unis',
  },
};

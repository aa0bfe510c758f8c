import type { Catalogue } from '../catalogue';

export const settings: Catalogue['settings'] = {
  overline: 'À ta façon',
  title: 'Réglages',
  groups: { focus: 'Ton cap', app: 'App', data: 'Tes données', about: 'À propos' },
  rows: {
    skill: 'Qualité',
    goals: 'Objectifs',
    intro: 'Ta présentation',
    export: 'Exporter en JSON',
    backup: 'Sauvegarde',
    restore: 'Restaurer ou importer',
    recovery: 'Code de récupération',
    delete: 'Supprimer toutes les données',
  },
  goalCount_one: '{{count}} objectif',
  goalCount_other: '{{count}} objectifs',
  introRecorded: 'Enregistrée',
  introMissing: 'Aucune',
  version: 'Sotto {{version}}',
  ai: {
    title: 'Accord pour l’IA',
    heading: 'Tu décides de ce qui est envoyé',
    introduction:
      'Sotto utilise {{provider}} pour transcrire ta voix et écrire ton coaching. {{provider}} ne conserve pas ce qui lui est envoyé.',
    toggle: 'Partager avec {{provider}}',
    toggleDescription: 'Tes enregistrements et les notes dont le coach a besoin',
    needsTitle: 'Nécessite l’IA',
    needsMessage:
      'La transcription, «\u00a0Clore et faire le point\u00a0», les questions et les bilans. Tant que l’IA est désactivée, les enregistrements attendent sur ton téléphone. Ils sont envoyés dès que tu l’actives.',
    withoutTitle: 'Fonctionne sans elle',
    withoutMessage:
      'L’écriture, la lecture, la recherche, les rappels, l’export et l’aide en cas de crise.',
    privacyLink: 'Ce qui est envoyé, en détail',
  },
  privacy: {
    title: 'Confidentialité',
    heading: 'Tes mots restent à toi',
    subtitle: 'Ni compte, ni publicité, ni pistage.',
    policyLink: 'Lire la politique de confidentialité',
    policyFailed: 'La politique de confidentialité n’a pas pu être ouverte.',
    sections: {
      phone: {
        title: 'Sur ce téléphone',
        body: 'Tes notes, tes réflexions, tes questions, tes bilans et ton cap sont gardés ici. Un enregistrement est supprimé dès qu’il est transcrit.\n\nLa recherche, les rappels et le repérage des mots de détresse se font sur le téléphone, et n’alertent personne.',
      },
      backup: {
        title: 'Dans la sauvegarde du téléphone',
        body: 'Pour que ton journal te suive sur un nouveau téléphone, Sotto garde un fichier que la sauvegarde du téléphone copie vers iCloud ou Google. Il contient ton journal et le code de récupération de tes crédits, jamais d’enregistrement.\n\nSotto n’ajoute aucun chiffrement à ce fichier ni aux exports. Tu peux désactiver la sauvegarde dans Réglages.',
      },
      provider: {
        title: 'Envoyé à {{provider}}',
        body: 'Uniquement avec ton accord, et en passant par notre serveur. {{provider}} ne le conserve pas, et ton identité ne lui est pas communiquée.\n\nPour la transcription\u00a0: l’enregistrement et ta langue.\n\nPour une réflexion\u00a0: les notes du jour, de brefs résumés de réflexions précédentes et les mots qui reviennent.\n\nPour une réponse\u00a0: ta question, jusqu’à 30 notes, et les dernières questions et réponses.\n\nPour un bilan\u00a0: les notes et résumés de la semaine ou du mois et, pour un mois, quelques bilans précédents.\n\nLa qualité que tu cultives, tes objectifs, ta présentation et ta langue accompagnent chaque réflexion, réponse et bilan.',
      },
      server: {
        title: 'Sur notre serveur',
        body: 'Aucun de tes mots ni de tes enregistrements. Il garde ton solde et ton essai sous un code aléatoire, le type, l’heure et le coût de chaque utilisation pendant 30 jours, et une empreinte de chaque achat. Le paiement lui-même reste chez Apple ou Google.\n\nSon historique indique le type de chaque requête, son heure et son issue, ainsi que le motif choisi dans un signalement. Les requêtes de ton adresse réseau sont comptées brièvement pour éviter les abus, et l’adresse n’est pas consignée.',
      },
      deletion: {
        title: 'Quand tu supprimes',
        body: '«\u00a0Supprimer toutes les données\u00a0» efface tes données de ce téléphone et le fichier de sauvegarde, et retire ton solde de notre serveur. Les empreintes d’achat restent, sans lien avec toi, pour qu’un reçu ne serve pas deux fois.\n\nC’est à toi de supprimer les exports partagés et les sauvegardes déjà faites par ton téléphone.',
      },
    },
  },
};

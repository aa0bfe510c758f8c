import type { Catalogue } from '../catalogue';

export const ask: Catalogue['ask'] = {
  overline: 'À partir de tes notes',
  title: 'Questions',
  questionLabel: 'Ta question',
  placeholder: 'Interroge ton journal…',
  send: 'Envoyer',
  cost_one: 'Chaque réponse coûte {{count}} crédit.',
  cost_other: 'Chaque réponse coûte {{count}} crédits.',
  emptyTitle: 'Ton journal se souvient',
  emptyMessage:
    'Pose une question sur une personne, un lieu ou un moment. Chaque réponse indique les jours dont elle vient.',
  noEntriesTitle: 'Tout commence par une note',
  noEntriesMessage:
    'Les réponses viennent de tes propres mots. Raconte un peu ta journée, puis pose ta question.',
  goToDiary: 'Aller à aujourd’hui',
  suggestions: {
    topic: 'Qu’ai-je dit sur «\u00a0{{topic}}\u00a0»\u00a0?',
    lastWeek: 'Comment était la semaine dernière\u00a0?',
    lastMonth: 'Où en étais-je le mois dernier\u00a0?',
    thisWeek: 'Où en suis-je cette semaine\u00a0?',
    today: 'Qu’y a-t-il eu aujourd’hui\u00a0?',
    month: 'Où en étais-je en {{month}}\u00a0?',
  },
  waiting: 'Sotto parcourt tes journées…',
  answered: 'Ta réponse est prête',
  unanswered: 'Pas encore de réponse. Si tu réessaies, rien ne sera débité deux fois.',
  noMatch: 'Je n’ai rien trouvé à ce sujet dans tes notes.',
  noMatchDetail: 'Rien n’a été envoyé ni débité. D’autres mots ou une date aideront peut-être.',
  lookAcrossRecent: 'Chercher dans les derniers jours',
  noRecentEntries: 'Il n’y a pas encore de notes à parcourir.',
  aiLabel: 'Écrit par une IA. Ce n’est pas une thérapie.',
  openDay: 'Ouvrir le {{date}}',
  clear: {
    action: 'Effacer la conversation',
    title: 'Effacer cette conversation\u00a0?',
    message:
      'Tes questions et leurs réponses seront supprimées définitivement. Tes notes restent telles quelles.',
    confirm: 'Effacer',
  },
};
